import type { NoteDraft } from '@notebook/client';
import { applyChange, toggleCheckbox } from '@notebook/model';
import Presentation from 'lucide-react-native/icons/presentation';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { OpenLinkedNote } from '@/components/FormattedText';
import { useSendOut } from '@/components/SendOut';
import { useTranslation } from '@/i18n/useTranslation';
import {
  Button,
  FloatingButton,
  floatingButtonClearance,
  IconButton,
  Text,
  usePageInsets,
} from '@/ui';
import { ReferenceChips } from '../chips/ReferenceChips';
import { BacklinkCount } from '../links/BacklinkCount';
import { NoteHeader } from '../NoteHeader';
import { usePhotoTools } from '../photos/PhotoTools';
import { KeepAwake } from './KeepAwake';
import { Pulpit } from './Pulpit';
import { ReadingPage } from './ReadingPage';
import type { ReadingPlace } from './ReadingPlace';
import { Sermon } from './Sermon';
import { TextSizeButtons } from './TextSizeButtons';

interface ReadingViewProps {
  draft: NoteDraft;
  place: ReadingPlace;
  /** False while another screen covers this one. */
  awake: boolean;
  onShare(): void;
  onEdit(): void;
}

/** The note without its markup, for reading or preaching from. */
export const ReadingView = observer(function ReadingView({
  draft,
  place,
  awake,
  onShare,
  onEdit,
}: ReadingViewProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const { aside, device, speakers, ports } = useWorkspace();
  const { printNote } = useSendOut();
  const { open } = usePhotoTools();
  const { bottom } = usePageInsets();
  const [sermon] = useState(() => new Sermon(draft.id, device, ports.clock));
  const { note } = draft;
  const byline = [
    dates.full(note.studyDate),
    ...speakers.resolveAll(note.speakerIds).map(({ name }) => name),
  ].join(' · ');

  const openLinked = useCallback((id: string) => aside.open({ kind: 'note', id }), [aside]);
  const toggleItem = useCallback(
    (position: number) => {
      const change = toggleCheckbox(draft.body, position);
      if (change) draft.setBody(applyChange(draft.body, change));
    },
    [draft],
  );

  return (
    <>
      {awake && <KeepAwake />}
      <NoteHeader>
        <View style={styles.space} />
        <TextSizeButtons />
        <IconButton icon={Share} label={t('editor.share')} onPress={onShare} />
        <IconButton icon={Printer} label={t('transfer.print')} onPress={() => printNote(note)} />
        <Button variant="text" label={t('editor.reading.edit')} onPress={onEdit} />
      </NoteHeader>
      {awake && sermon.isOpen ? (
        <Pulpit draft={draft} place={place} sermon={sermon} />
      ) : (
        <OpenLinkedNote value={openLinked}>
          <ReadingPage
            draft={draft}
            place={place}
            roomBelow={floatingButtonClearance + bottom}
            onToggleItem={toggleItem}
            onOpenPhoto={open}
          >
            <Text variant="small" color="muted">
              {byline}
            </Text>
            <ReferenceChips draft={draft} />
            <BacklinkCount id={draft.id} />
          </ReadingPage>
        </OpenLinkedNote>
      )}
      <FloatingButton icon={Presentation} label={t('pulpit.enter')} onPress={() => sermon.open()} />
    </>
  );
});

const styles = StyleSheet.create({ space: { flex: 1 } });
