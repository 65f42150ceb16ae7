import type { Query } from '@notebook/client';
import type { Note } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { SearchField } from '@/ui';
import { NoteLines } from './NoteLines';
import { useNoteChoices } from './useNoteChoices';

const mostShown = 50;

interface NoteChooserProps {
  text: string;
  onChangeText(text: string): void;
  onPick(note: Note, query: Query | undefined): void;
}

/** A search box over the other notes. */
export const NoteChooser = observer(function NoteChooser({
  text,
  onChangeText,
  onPick,
}: NoteChooserProps): ReactNode {
  const { t } = useTranslation();
  const choices = useNoteChoices(text);
  const notes = choices.best(mostShown);
  const pick = (note?: Note) => note && onPick(note, choices.found.query ?? undefined);
  return (
    <>
      <View style={{ paddingHorizontal: 16, paddingVertical: 4 }}>
        <SearchField
          autoFocus={text === ''}
          label={t('links.search')}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={() => choices.isRunning || pick(notes[0])}
        />
      </View>
      <NoteLines notes={notes} isPartial={choices.isRunning} onPick={pick} />
    </>
  );
});
