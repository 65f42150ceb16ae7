import { cleanText, templateLimit, templateProblem } from '@notebook/model';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Dialog, TextField } from '@/ui';
import { useWorkspace } from '../client';

interface CustomLinkDialogProps {
  onSaved(): void;
  onClose(): void;
}

export function CustomLinkDialog({ onSaved, onClose }: CustomLinkDialogProps): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks, preferences } = useWorkspace();
  const [typed, setTyped] = useState(() => preferences.values.customUrlTemplate ?? '');
  const [error, setError] = useState<string | null>(null);
  const template = cleanText(typed.trim());

  function isUsable(): boolean {
    const problem = templateProblem(template);
    setError(problem && t(`scripture.custom.${problem}`));
    return !problem && template.length <= templateLimit;
  }

  function save() {
    if (!isUsable()) return;
    preferences.update({ customUrlTemplate: template });
    onSaved();
  }

  async function tryIt() {
    if (isUsable() && !(await bibleLinks.tryTemplate(template)))
      setError(t('scripture.custom.didNotOpen'));
  }

  return (
    <Dialog
      title={t('scripture.custom.title')}
      message={t('scripture.custom.hint')}
      actions={[
        { label: t('common.save'), onPress: save },
        { label: t('scripture.custom.try'), onPress: tryIt },
      ]}
      onClose={onClose}
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        label={t('scripture.custom.label')}
        placeholder={t('scripture.custom.example')}
        limit={templateLimit}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
