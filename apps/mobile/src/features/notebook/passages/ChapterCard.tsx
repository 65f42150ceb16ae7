import { booksOfCanon, chaptersOf, type Book, type Reference } from '@notebook/model';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Card, IconButton, NumberGrid, Text } from '@/ui';
import { allBooks, useSetPlace } from '../place';
import { ChapterCell, shadeOf } from './ChapterCell';
import { describeTally, totalOf } from './tally';

const rowLength = 7;
const foldedRows = 3;

export const ChapterCard = observer(function ChapterCard({
  book,
  passage,
}: {
  book: Book;
  passage: Reference | null;
}): ReactNode {
  const { t } = useTranslation();
  const { passages, preferences } = useWorkspace();
  const setPlace = useSetPlace();
  const language = useLanguage();
  const chosen = passage ? chaptersOf(passage) : [];
  const all = passages
    .byChapter(book.code)
    .map((tally, at) => ({ chapter: at + 1, tally, total: totalOf(tally) }));
  const inCanon =
    booksOfCanon(preferences.values.canonSize).find(({ code }) => code === book.code) ?? book;
  // A chapter that only other editions have appears once something cites it.
  const cited = all.filter(({ chapter, total }) => total > 0 || chosen.includes(chapter));
  const cells = all.slice(0, Math.max(inCanon.chapters, cited.at(-1)?.chapter ?? 0));
  const shown = rowsAround(cells, chosen[0]);
  const most = Math.max(...cells.map(({ total }) => total));
  const { notes } = passages.inBook(book.code);
  const spread = {
    count: cells.length,
    written: cells.filter(({ tally }) => tally.notes > 0).length,
  };
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          size={20}
          label={t('notebook.allBooks')}
          onPress={() => setPlace(allBooks)}
          style={styles.back}
        />
        <Text role="heading" variant="heading" style={styles.name}>
          {book.names[language]}
        </Text>
        <Text variant="caption" color="muted" style={styles.count}>
          {t('common.notes', { count: notes })}
          {notes > 0 && cells.length > 1 && ` ${t('notebook.inChapters', spread)}`}
        </Text>
      </View>
      <NumberGrid>
        {shown.map(({ chapter, tally, total }) => (
          <ChapterCell
            key={chapter}
            bookCode={book.code}
            chapter={chapter}
            tally={describeTally(tally, t)}
            shade={shadeOf(total, most)}
            selected={chosen.includes(chapter)}
          />
        ))}
      </NumberGrid>
      {shown.length < cells.length && (
        <Button
          variant="text"
          label={t('notebook.allChapters', { count: cells.length })}
          onPress={() => setPlace(book.code)}
          style={styles.unfold}
        />
      )}
    </Card>
  );
});

/** A long book folds to the rows around the chosen chapter, so that its notes stay in sight. */
function rowsAround<T>(cells: T[], chapter: number | undefined): T[] {
  const rows = Math.ceil(cells.length / rowLength);
  if (chapter === undefined || rows <= foldedRows + 1) return cells;
  const firstRow = Math.max(0, Math.min(Math.ceil(chapter / rowLength) - 2, rows - foldedRows));
  return cells.slice(firstRow * rowLength, (firstRow + foldedRows) * rowLength);
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginTop: 12, paddingTop: 6, gap: 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingBottom: 2 },
  back: { marginLeft: -14, marginRight: -4 },
  name: { flexGrow: 1, flexShrink: 1, paddingRight: 8 },
  count: { paddingVertical: 4 },
  unfold: { marginBottom: -12 },
});
