import { booksOfCanon, type Book } from '@notebook/model';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Icon, Loading, ScreenContent, Text, Touchable, useColors } from '@/ui';
import { useSetPlace } from '../place';
import { useNewNote } from '../useNewNote';
import { describeTally, totalOf } from './tally';

/** The books on which something was written. A note may cite any of the 73, whatever the setting. */
export const BookIndex = observer(function BookIndex(): ReactNode {
  const { t } = useTranslation();
  const { passages, noteIndex, sync } = useWorkspace();
  const newNote = useNewNote();
  const rows = booksOfCanon(73)
    .map((book) => ({ book, tally: passages.inBook(book.code) }))
    .filter(({ tally }) => totalOf(tally) > 0);
  if (rows.length === 0) {
    if (!noteIndex.isComplete || sync.awaitingFirstPull) return <Loading />;
    return (
      <ScreenContent>
        <EmptyState
          icon={BookOpen}
          title={t('notebook.noPassages.title')}
          message={t('notebook.noPassages.message')}
        >
          <Button
            label={t('notebook.empty.create')}
            variant="secondary"
            onPress={() => newNote()}
          />
        </EmptyState>
      </ScreenContent>
    );
  }
  const most = Math.max(...rows.map(({ tally }) => totalOf(tally)));
  return (
    // So few rows need no recycling, which would draw and measure the first ones two at a time.
    <FlatList
      data={rows}
      windowSize={5}
      keyExtractor={({ book }) => book.code}
      renderItem={({ item: { book, tally } }) => (
        <BookRow book={book} tally={describeTally(tally, t)} share={totalOf(tally) / most} />
      )}
    />
  );
});

interface BookRowProps {
  book: Book;
  /** What was written on it, in words. */
  tally: string;
  share: number;
}

const BookRow = memo(function BookRow({ book, tally, share }: BookRowProps): ReactNode {
  const setPlace = useSetPlace();
  const colors = useColors();
  return (
    <Touchable
      onPress={() => setPlace(book.code)}
      style={[styles.row, { borderColor: colors.line }]}
    >
      <View style={styles.main}>
        <View style={styles.words}>
          <Text variant="heading">{book.names[useLanguage()]}</Text>
          <Text variant="caption" color="muted">
            {tally}
          </Text>
        </View>
        <View style={[styles.bar, { backgroundColor: colors.sunken }]}>
          <View
            style={[
              styles.bar,
              { width: `${share * 100}%`, backgroundColor: `${colors.reference}99` },
            ]}
          />
        </View>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderBottomWidth: 1,
  },
  main: { flex: 1, gap: 6 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  bar: { height: 4, minWidth: 4, borderRadius: 2 },
});
