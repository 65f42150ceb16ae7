import { firstVerseOf, lastVerseOf, versesIn, type Book } from '@notebook/model';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, IconButton, NumberCell, NumberGrid, Text, TextField, useTextLength } from '@/ui';
import { usePsalms } from '../references/useReferenceLabel';
import { useLanguage } from '../useLanguage';
import { blankNumbers, withVerseTapped, type TypedNumbers } from './typedNumbers';

interface NumbersStepProps {
  book: Book;
  numbers: TypedNumbers;
  problem: string | null;
  onChange(numbers: TypedNumbers): void;
  onSubmit(): void;
  onBack(): void;
}

const fields = ['chapter', 'verseStart', 'verseEnd'] as const;

function upTo(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

export function NumbersStep({
  book,
  numbers,
  problem,
  onChange,
  onSubmit,
  onBack,
}: NumbersStepProps): ReactNode {
  const { t } = useTranslation();
  const flexBasis = useTextLength(76);
  const chapter = Number(numbers.chapter);
  const psalms = usePsalms();
  const inCanon = book.verses[chapter - 1] ?? versesIn(book.code, chapter);
  const verses =
    inCanon === undefined
      ? undefined
      : book.code === 'PSA'
        ? upTo(lastVerseOf(chapter, psalms)).slice(firstVerseOf(chapter, psalms) - 1)
        : upTo(inCanon);
  const [first, last] = [
    Number(numbers.verseStart),
    Number(numbers.verseEnd || numbers.verseStart),
  ];
  const backToChapters = verses !== undefined && book.chapters > 1;
  return (
    <>
      <View style={styles.book}>
        <IconButton
          icon={ChevronLeft}
          label={t(backToChapters ? 'scripture.picker.otherChapter' : 'scripture.picker.otherBook')}
          onPress={backToChapters ? () => onChange(blankNumbers) : onBack}
        />
        <Text role="heading" variant="heading" style={styles.grow}>
          {book.names[useLanguage()]}
        </Text>
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.fields}>
          {fields.map((field) => (
            <View key={field} style={{ flexGrow: 1, flexBasis }}>
              <TextField
                label={t(`scripture.picker.${field}`)}
                inputMode="numeric"
                selectTextOnFocus
                value={numbers[field]}
                onChangeText={(text) => onChange({ ...numbers, [field]: text })}
                onSubmitEditing={onSubmit}
              />
            </View>
          ))}
        </View>
        {problem && <Banner tone="danger" message={problem} />}
        <Text variant="caption" color="muted">
          {t(verses ? 'scripture.picker.chooseVerses' : 'scripture.picker.chooseChapter')}
        </Text>
        <NumberGrid>
          {verses
            ? verses.map((number) => (
                <NumberCell
                  key={number}
                  number={number}
                  aria-label={t('scripture.picker.verseNumber', { number })}
                  selected={number >= first && number <= last}
                  onPress={() => onChange(withVerseTapped(numbers, number))}
                />
              ))
            : upTo(book.chapters).map((number) => (
                <NumberCell
                  key={number}
                  number={number}
                  aria-label={t('scripture.picker.chapterNumber', { number })}
                  onPress={() => onChange({ ...blankNumbers, chapter: `${number}` })}
                />
              ))}
        </NumberGrid>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  book: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  grow: { flex: 1 },
  content: { padding: 16, paddingTop: 4, gap: 12 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: 8 },
});
