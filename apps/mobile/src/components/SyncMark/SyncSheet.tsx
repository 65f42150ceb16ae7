import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { useKeeping } from '@/platform/storage/keeping';
import { Banner, Button, Sheet } from '@/ui';
import { useWorkspace } from '../client';
import { WaysToKeep } from '../keeping';
import { DamagedWork } from './DamagedWork';
import { isFault, syncState } from './syncState';
import { UnsentWork } from './UnsentWork';

export const SyncSheet = observer(function SyncSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [busy, setBusy] = useState(false);
  const { mayBeErased } = useKeeping();
  const state = syncState(workspace);
  const isAtRisk = workspace.userId === null && mayBeErased;

  function signIn() {
    onClose();
    router.push('/sign-in');
  }

  async function syncNow() {
    setBusy(true);
    await workspace.sync.syncNow();
    void workspace.photos.confirm();
    setBusy(false);
  }

  const action =
    workspace.userId === null || workspace.sync.obstacle === 'unauthorized' ? (
      <Button variant={isAtRisk ? 'text' : 'primary'} label={t('sync.signIn')} onPress={signIn} />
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
      {isAtRisk && <WaysToKeep onLeave={onClose} />}
      {workspace.userId !== null && <UnsentWork onLeave={onClose} />}
    </Sheet>
  );
});
