import { passageQuery } from '@notebook/client';
import type { Book, Reference } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { RecycledList } from '@/components/RecycledList';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Text } from '@/ui';
import { useNewNote } from '../useNewNote';
import { ChapterCard } from './ChapterCard';
import { PassageHeading } from './PassageHeading';
import { PassageRow, rowsOf } from './PassageRow';

/** A book's chapters, and under them all that was written on the chosen passage. */
export const BookPassages = observer(function BookPassages({
  book,
  passage,
}: {
  book: Book;
  passage: Reference | null;
}): ReactNode {
  const { t } = useTranslation();
  const { passages } = useWorkspace();
  const newNote = useNewNote();
  const found = passage && passages.on(passage);
  const sought = useMemo(() => passageQuery(passage ? [passage] : []), [passage]);
  return (
    <RecycledList
      subject={`${passage?.chapter}`}
      data={found ? rowsOf(found) : []}
      keyExtractor={(row) => row.key}
      drawDistance={200}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <PassageRow row={item} sought={sought} />}
      ListHeaderComponent={
        <>
          <ChapterCard book={book} passage={passage} />
          {found && <PassageHeading passage={passage} found={found} />}
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {passage ? (
            <Button
              variant="text"
              label={t('notebook.writeOnPassage')}
              onPress={() => newNote([passage])}
            />
          ) : (
            <Text variant="small" color="muted" center>
              {t('notebook.chooseChapter')}
            </Text>
          )}
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({ footer: { padding: 16, alignItems: 'center' } });
