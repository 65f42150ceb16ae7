import type { NoteDraft } from '@notebook/client';
import type { Template } from '@notebook/model';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useUndoToast } from '@/components/useUndoToast';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section, Sheet } from '@/ui';
import { TemplateMenu } from './TemplateMenu';
import { TemplateNameDialog } from './TemplateNameDialog';

interface TemplatesSheetProps {
  draft: NoteDraft;
  onClose(): void;
}

export const TemplatesSheet = observer(function TemplatesSheet({
  draft,
  onClose,
}: TemplatesSheetProps): ReactNode {
  const { t } = useTranslation();
  const { templates } = useWorkspace();
  const offerUndo = useUndoToast();
  const [isSaving, setSaving] = useState(false);
  const { language } = draft.note;

  function apply(template: Template) {
    const undo = templates.apply(draft, template);
    if (undo) offerUndo(t('editor.templates.appended', { name: template.name }), undo);
    onClose();
  }

  function save(name: string) {
    const message = t(
      templates.named(name) ? 'editor.templates.replaced' : 'editor.templates.saved',
      { name },
    );
    offerUndo(message, templates.save(name, { body: draft.body, language }));
    onClose();
  }

  return (
    <Sheet title={t('editor.templates.title')} onClose={onClose}>
      <Section>
        <Row
          icon={FilePlus}
          label={t('editor.templates.save')}
          disabled={!templates.canSave(draft.body)}
          onPress={() => setSaving(true)}
        />
      </Section>
      <Section>
        {' '}
        {templates.all(language).map((template) => (
          <Row
            key={template.id}
            label={template.name}
            detail={
              template.id === templates.defaultId ? t('editor.templates.isDefault') : undefined
            }
            trailing={<TemplateMenu template={template} onDeleted={onClose} />}
            onPress={() => apply(template)}
          />
        ))}
      </Section>
      {isSaving && (
        <TemplateNameDialog
          title={t('editor.templates.save')}
          message={t('editor.templates.saveDetail')}
          name={draft.title}
          onSubmit={save}
          onClose={() => setSaving(false)}
        />
      )}
    </Sheet>
  );
});
