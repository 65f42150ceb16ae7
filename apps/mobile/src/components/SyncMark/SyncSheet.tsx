import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button, Sheet } from '@/ui';
import { useWorkspace } from '../client';
import { DamagedWork } from './DamagedWork';
import { isFault, syncState } from './syncState';
import { UnsentWork } from './UnsentWork';

export const SyncSheet = observer(function SyncSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [busy, setBusy] = useState(false);
  const state = syncState(workspace);

  function signIn() {
    onClose();
    router.push('/sign-in');
  }

  async function syncNow() {
    setBusy(true);
    await workspace.sync.syncNow();
    setBusy(false);
  }

  const action =
    workspace.userId === null || workspace.sync.obstacle === 'unauthorized' ? (
      <Button label={t('sync.signIn')} onPress={signIn} />
    ) : (
      <Button variant="secondary" label={t('sync.syncNow')} busy={busy} onPress={syncNow} />
    );
  return (
    <Sheet title={t('sync.title')} footer={action} onClose={onClose}>
      <Banner
        tone={isFault(state) ? 'danger' : state === 'idle' ? 'accent' : 'neutral'}
        message={t(`sync.state.${state}`)}
      />
      <DamagedWork onLeave={onClose} />
      {workspace.userId !== null && <UnsentWork onLeave={onClose} />}
    </Sheet>
  );
});
