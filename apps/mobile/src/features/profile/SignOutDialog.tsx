import { SignOutCheck, type AccountStore } from '@notebook/client';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useExport } from '@/components/account/useExport';
import { useClient, useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Dialog, Text } from '@/ui';

interface SignOutDialogProps {
  account: AccountStore;
  onClose(): void;
}

const mostRepliesShown = 3;

/** Tries once more to send what is waiting, and is the plain question only if the server has it all. */
export const SignOutDialog = observer(function SignOutDialog({
  account,
  onClose,
}: SignOutDialogProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useClient();
  const workspace = useWorkspace();
  const { sync, photos, notebook } = workspace;
  const exporting = useExport();
  const { busy, run } = useAccountAction();
  const [check] = useState(() => new SignOutCheck(workspace));
  const isBlocked = sync.obstacle !== null;
  useEffect(() => void check.run(), [check, isBlocked]);
  const isCancelled = useRef(false);

  function close() {
    isCancelled.current = true;
    onClose();
  }

  // The answer on show may be minutes old.
  async function signOutIfSafe() {
    if ((await check.run()) && !isCancelled.current) await session.signOut();
  }

  const trashWarning = notebook.hasDeleted && (
    <Text color="muted">{t('account.signOut.trash')}</Text>
  );

  if (!check.isRisky && account.standing === 'valid') {
    return (
      <Dialog
        title={t('account.signOut.title')}
        message={t(`account.signOut.${check.server === 'confirmed' ? 'message' : 'checking'}`)}
        actions={[{ label: t('account.signOut.action'), busy, onPress: () => run(signOutIfSafe) }]}
        onClose={close}
      >
        {trashWarning}
      </Dialog>
    );
  }

  const count = sync.unsentCount;
  const { replies } = check;
  const isExpired = account.standing === 'expired';
  const hasUnsent = count + photos.unsentCount + replies.length > 0;
  const reasons = [
    count > 0 && t('account.signOut.unsent', { count }),
    photos.unsentCount > 0 && t('sync.storage.signOut', { count: photos.unsentCount }),
    (account.standing !== 'valid' || check.server === 'unconfirmed') &&
      t('account.signOut.unconfirmed'),
    isExpired && t('account.signOut.signInFirst'),
    replies.length > 0 && t('account.signOut.replies', { count: replies.length }),
  ];
  const question =
    account.standing === 'gone'
      ? { title: t('account.gone.eraseTitle'), message: t('account.gone.eraseMessage') }
      : {
          title: t(`account.signOut.${hasUnsent ? 'unsentTitle' : 'unconfirmedTitle'}`),
          message: reasons.filter(Boolean).join('\n\n'),
        };
  const signIn = () => {
    close();
    router.push('/sign-in');
  };

  return (
    <Dialog
      {...question}
      actions={[
        ...(isExpired ? [{ label: t('account.signIn.action'), onPress: signIn }] : []),
        exporting,
        {
          label: t('account.signOut.discard'),
          variant: 'dangerText',
          busy,
          onPress: () => run(() => session.signOut()),
        },
      ]}
      closeLabel={t(isExpired ? 'common.notNow' : 'account.signOut.stay')}
      onClose={close}
    >
      {replies.slice(0, mostRepliesShown).map((body, index) => (
        <Text key={index} numberOfLines={2}>{`“${body}”`}</Text>
      ))}
      {trashWarning}
    </Dialog>
  );
});
