import type { AccountStore } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useExport } from '@/components/account/useExport';
import { useClient, useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Dialog, Text } from '@/ui';

interface SignOutDialogProps {
  account: AccountStore;
  onClose(): void;
}

/** Tries once more to send what is waiting, and turns into the plain question if that works. */
export const SignOutDialog = observer(function SignOutDialog({
  account,
  onClose,
}: SignOutDialogProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useClient();
  const { sync, replica } = useWorkspace();
  const exporting = useExport();
  const { busy, run } = useAccountAction();
  useEffect(() => void sync.syncNow(), [sync]);

  const signOut = {
    // Until the notebook has loaded, nobody knows what is unsent.
    busy: busy || (!replica.loaded && !replica.storageFailure),
    onPress: () => run(() => session.signOut()),
  };
  const count = sync.unsentCount;
  const question =
    account.standing === 'gone'
      ? { title: t('account.gone.eraseTitle'), message: t('account.gone.eraseMessage') }
      : count > 0 && {
          title: t('account.signOut.unsentTitle'),
          message: t('account.signOut.unsent', { count }),
        };
  const trashWarning = replica.trash.entries().length > 0 && (
    <Text color="muted">{t('account.signOut.trash')}</Text>
  );

  return question ? (
    <Dialog
      {...question}
      actions={[
        exporting,
        { ...signOut, label: t('account.signOut.discard'), variant: 'dangerText' },
      ]}
      closeLabel={t('account.signOut.stay')}
      onClose={onClose}
    >
      {trashWarning}
    </Dialog>
  ) : (
    <Dialog
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      actions={[{ ...signOut, label: t('account.signOut.action') }]}
      onClose={onClose}
    >
      {trashWarning}
    </Dialog>
  );
});
