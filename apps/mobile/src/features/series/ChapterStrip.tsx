import { bookName, type BookCoverage } from '@notebook/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Text, textSize, useColorStyles } from '@/ui';

/** A book's chapters, with those that the series has been in filled. */
export function ChapterStrip({ bookCode, chapters }: BookCoverage): ReactNode {
  const { t } = useTranslation();
  const { ground } = useColorStyles();
  const book = bookName(bookCode, useLanguage());
  const covered = chapters.filter(Boolean).length;
  const words = t('notebook.series.coverage', { book, covered, count: chapters.length });
  return (
    <View role="img" aria-label={words} style={styles.book}>
      <View style={styles.strip}>
        {chapters.map((isCovered, at) => (
          <View key={at} style={[styles.cell, isCovered ? ground.reference : ground.sunken]}>
            <Text
              variant="chip"
              color={isCovered ? 'surface' : 'muted'}
              maxFontSizeMultiplier={1.3}
              style={styles.number}
            >
              {at + 1}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted">
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  book: { paddingTop: 12, gap: 4 },
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  cell: {
    minWidth: 18,
    paddingHorizontal: 2,
    paddingVertical: 3,
    borderRadius: 5,
    alignItems: 'center',
  },
  number: textSize(11, 16),
});
