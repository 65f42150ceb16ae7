import { deletionWords, isDeletionWord } from '@notebook/model';
import { useState, type ReactNode } from 'react';
import { problemWords } from '@/components/account/problemWords';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useExport } from '@/components/account/useExport';
import { useClient } from '@/components/client';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Dialog, TextField } from '@/ui';

export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useClient();
  const word = deletionWords[useLanguage()];
  const exporting = useExport();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const { busy, run } = useAccountAction((error) => setProblem(problemWords(error, t)));
  const disabled = !isDeletionWord(typed);
  const onPress = () => run(() => session.deleteAccount(), t('account.deletion.done'));
  return (
    <Dialog
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      actions={[
        { label: t('account.deletion.confirm'), variant: 'danger', disabled, busy, onPress },
        exporting,
      ]}
      onClose={onClose}
    >
      <TextField
        label={t('account.deletion.field', { word })}
        value={typed}
        error={problem}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Dialog>
  );
}
