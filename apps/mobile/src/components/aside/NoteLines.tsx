import type { Note } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Text } from '@/ui';
import { useWorkspace } from '../client';
import { useDateFormats } from '../dateFormats';
import { useReferenceLabel } from '../references/useReferenceLabel';

interface NoteLinesProps {
  notes: readonly Note[];
  /** More may come, so an empty list says nothing yet. */
  isPartial?: boolean;
  onPick(note: Note): void;
}

/** Notes to choose one from: the title, the main passage and the date. */
export function NoteLines({ notes, isPartial, onPick }: NoteLinesProps): ReactNode {
  const { t } = useTranslation();
  const none = (
    <Text color="muted" style={{ padding: 16 }}>
      {t('links.none')}
    </Text>
  );
  return (
    <FlatList
      data={notes}
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <NoteLine note={item} onPress={() => onPick(item)} />}
      ListEmptyComponent={isPartial ? null : none}
    />
  );
}

const NoteLine = observer(function NoteLine({
  note,
  onPress,
}: {
  note: Note;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const referenceLabel = useReferenceLabel();
  const [passage] = useWorkspace().noteIndex.entry(note.id)?.references ?? [];
  const facts = [passage && referenceLabel(passage), useDateFormats().near(note.studyDate)];
  return (
    <Row
      label={note.title.trim() || t('common.untitled')}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
});
