import type { GroupStore } from '@notebook/client';
import type { GroupNote } from '@notebook/model';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { NotLoaded } from '@/components/community';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Screen, ScreenContent } from '@/ui';
import { SharedNoteText } from './SharedNoteText';

interface NoteOpeningProps {
  group: GroupStore;
  note: GroupNote;
}

/** Until the rest has come. It offers no actions, so that nobody copies half a note. */
export const NoteOpening = observer(function NoteOpening({
  group,
  note,
}: NoteOpeningProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useWorkspace().community.link.state === 'offline';
  const parent = `/groups/${group.id}`;
  const retry = { label: t('common.tryAgain'), onPress: group.catchUp };
  return (
    <Screen ground="surface">
      <DetailHeader parent={parent} onBack={() => router.dismissTo(parent)} />
      <ScreenContent>
        <SharedNoteText note={{ ...note, body: `${note.body}…` }} />
        {isOffline ? (
          <Banner icon={CloudOff} message={t('groups.note.partial')} action={retry} />
        ) : (
          <NotLoaded />
        )}
      </ScreenContent>
    </Screen>
  );
});
