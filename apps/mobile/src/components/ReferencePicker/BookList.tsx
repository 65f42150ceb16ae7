import type { Book } from '@notebook/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Text, Touchable, touchTarget, useColors, useTextLength } from '@/ui';
import { useLanguage } from '../useLanguage';

interface BookListProps {
  books: Book[];
  /** By testament. Matches of a search keep their order instead. */
  grouped: boolean;
  onChoose(book: Book): void;
}

export function BookList({ books, grouped, onChoose }: BookListProps): ReactNode {
  const { t } = useTranslation();
  if (!grouped) return <BookGrid books={books} onChoose={onChoose} />;
  return (['old', 'new'] as const).map((testament) => (
    <View key={testament} style={styles.testament}>
      <Text role="heading" variant="chip" color="muted">
        {t(`scripture.picker.${testament}`)}
      </Text>
      <BookGrid
        books={books.filter((book) => (book.section === 'new') === (testament === 'new'))}
        onChoose={onChoose}
      />
    </View>
  ));
}

function BookGrid({ books, onChoose }: Omit<BookListProps, 'grouped'>): ReactNode {
  const language = useLanguage();
  const colors = useColors();
  // Room for the longest word, "Tessalonicenses".
  const flexBasis = useTextLength(105);
  return (
    <View style={styles.grid}>
      {books.map((book) => (
        <Touchable
          key={book.code}
          onPress={() => onChoose(book)}
          style={[styles.book, { flexBasis, backgroundColor: colors.sunken }]}
        >
          <Text variant="caption" center>
            {book.names[language]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  testament: { gap: 8, paddingBottom: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  book: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: touchTarget,
    paddingHorizontal: 1,
    borderRadius: 8,
    justifyContent: 'center',
  },
});
