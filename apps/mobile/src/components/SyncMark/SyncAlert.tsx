import type { Workspace } from '@notebook/client';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { observer } from 'mobx-react-lite';
import { computed } from 'mobx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton } from '@/ui';
import { useSessionNotice } from '../account/useSessionNotice';
import { useWorkspace } from '../client';
import { SyncSheet } from './SyncSheet';
import { isFault, syncState, type SyncState } from './syncState';

// Fewer than this go up in a moment, and a mark for them would only flicker.
const backlog = 10;

function stateToShow(workspace: Workspace): SyncState | null {
  const state = syncState(workspace);
  const quiet =
    state === 'idle' ||
    state === 'no-account' ||
    (state === 'sending' && workspace.sync.unsentCount + workspace.photos.unsentCount < backlog);
  return quiet ? null : state;
}

/** The mark outside the editor. It shows only while work is held up. */
export const SyncAlert = observer(function SyncAlert(): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [open, setOpen] = useState(false);
  // Derived, or the mark would be redrawn for every note of an import.
  const state = computed(() => stateToShow(workspace)).get();
  const saidElsewhere = useSessionNotice() && state === 'unauthorized';
  return (
    <>
      {state && !saidElsewhere && (
        <IconButton
          icon={isFault(state) ? CloudAlert : state === 'sending' ? CloudUpload : CloudOff}
          color={isFault(state) ? 'danger' : 'muted'}
          size={20}
          label={t('sync.mark.label', { state: t(`sync.state.${state}`) })}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <SyncSheet onClose={() => setOpen(false)} />}
    </>
  );
});
