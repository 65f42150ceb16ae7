import type { NoteDraft } from '@notebook/client';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useLanding } from '@/components/finding';
import { useSendOut } from '@/components/SendOut';
import { ShareSheet } from '@/components/ShareSheet';
import { useColumnsCollapsed } from '@/components/layout/useColumnsCollapsed';
import { useTranslation } from '@/i18n/useTranslation';
import { afterPaint, AppearanceProvider, Screen, useAppearance, useWide } from '@/ui';
import { FindShortcut } from './bar/FindShortcut';
import { useFolded } from './head/useFolded';
import { NoteAside } from './links/NoteAside';
import { NoteToolbar } from './NoteToolbar';
import { PhotoTools } from './photos/PhotoTools';
import { PostBar } from './PostBar';
import { ReadingView } from './reading/ReadingView';
import { useReadingPlace } from './reading/useReadingPlace';
import { Surface } from './surface';
import { useNoteField } from './useNoteField';
import { WritingView } from './WritingView';

interface OpenNoteProps {
  draft: NoteDraft;
  onDelete(): void;
}

export const OpenNote = observer(function OpenNote({ draft, onDelete }: OpenNoteProps): ReactNode {
  const { t } = useTranslation();
  const { shareNote, printNote, saveAsWord } = useSendOut();
  const appAppearance = useAppearance();
  const light = useNoteField(draft, 'theme') === 'light';
  const inFront = useIsFocused();
  const collapsed = useColumnsCollapsed();
  const fillsScreen = !useWide() || collapsed;
  const reading = useLocalSearchParams().view === 'reading';
  const [sharing, setSharing] = useState(false);
  const [surface] = useState(() => new Surface(draft.id));
  const place = useReadingPlace(draft, reading);
  useLanding(
    draft.id,
    () => ({ ...draft.note, body: draft.body }),
    (landed) => surface.find(landed),
  );
  const folded = useFolded(surface.isFocused || surface.isFinding);

  const find = () => surface.find({ terms: [] });

  function stopTyping() {
    draft.flush();
    surface.find(null);
    surface.blur();
    Keyboard.dismiss();
  }

  function read() {
    stopTyping();
    router.setParams({ view: 'reading' });
  }

  function edit() {
    router.setParams({ view: undefined });
    // The editor can scroll only once it is in sight.
    afterPaint(() => surface.reveal(Math.max(0, Math.floor(place.position))));
  }

  function share() {
    draft.flush();
    setSharing(true);
  }

  const ways = [
    { label: t('transfer.shareText'), icon: Send, onPress: () => shareNote(draft.note) },
    { label: t('transfer.print'), icon: Printer, onPress: () => printNote(draft.note) },
    { label: t('transfer.saveWord'), icon: FileDown, onPress: () => saveAsWord(draft.note) },
  ].map((way) => ({ ...way, disabled: draft.isNew }));

  return (
    <AppearanceProvider value={light ? 'light' : appAppearance}>
      <PhotoTools draft={draft} surface={surface}>
        <Screen testID="note" ground="surface">
          {light && inFront && fillsScreen && <StatusBar style="dark" />}
          {reading && (
            <ReadingView
              draft={draft}
              place={place}
              awake={inFront}
              onShare={share}
              onEdit={edit}
            />
          )}
          {/* Hidden rather than removed, so that the caret and undo outlast a look at the reading view. */}
          <View style={reading ? styles.hidden : styles.shown}>
            <NoteToolbar
              draft={draft}
              folded={folded}
              onDone={stopTyping}
              onShare={share}
              onRead={read}
              onFind={find}
              onDelete={onDelete}
            />
            <PostBar draft={draft} onDone={stopTyping} />
            <WritingView draft={draft} surface={surface} folded={folded} onShare={share} />
          </View>
          {!reading && <FindShortcut onFind={find} />}
          {inFront && <NoteAside surface={surface} />}
          {sharing && (
            <ShareSheet noteId={draft.id} ways={ways} onClose={() => setSharing(false)} />
          )}
        </Screen>
      </PhotoTools>
    </AppearanceProvider>
  );
});

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
