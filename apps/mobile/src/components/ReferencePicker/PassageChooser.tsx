import {
  findBook,
  inNumbering,
  readPassage,
  suggestBooks,
  suggestPassages,
  type Book,
  type Reference,
} from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button, SearchField, Text, useWide } from '@/ui';
import { useWorkspace } from '../client';
import { usePsalms, useReferenceLabel } from '../references/useReferenceLabel';
import { useLanguage } from '../useLanguage';
import { BookList } from './BookList';
import { describeProblem } from './describeProblem';
import { NamedPassages } from './NamedPassages';
import { NoSuchBook } from './NoSuchBook';
import { NumbersStep } from './NumbersStep';
import { blankNumbers, readNumbers, type TypedNumbers } from './typedNumbers';

const mostNamed = 8;

export interface PassageAction {
  label: string;
  onPress(references: Reference[]): void;
}

interface PassageChooserProps {
  /** The first is the main one, which Enter takes. */
  actions: [PassageAction, ...PassageAction[]];
  autoFocus?: boolean;
  /** It starts among the verses of this passage's chapter, with the field for another above them. */
  near?: Reference | null;
}

/** Book, chapter and optional verses by tapping, or the whole reference by typing. */
export const PassageChooser = observer(function PassageChooser({
  actions,
  autoFocus,
  near,
}: PassageChooserProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const referenceLabel = useReferenceLabel();
  const psalms = usePsalms();
  const { canonSize } = useWorkspace().preferences.values;
  const [typed, setTyped] = useState('');
  const [book, setBook] = useState<Book | null>(near ? findBook(near.bookCode)! : null);
  const [numbers, setNumbers] = useState<TypedNumbers>({
    ...blankNumbers,
    chapter: near ? `${inNumbering(near, psalms).chapter}` : '',
  });

  const reading = book ? readNumbers(book, numbers, psalms) : readPassage(typed, language, psalms);
  const references = reading.kind === 'references' ? reading.references : [];
  const problem =
    reading.kind === 'problem' ? describeProblem(reading, { t, language, canonSize }) : null;
  const books = references.length > 0 || problem ? null : suggestBooks(typed, language, canonSize);
  const named = books ? suggestPassages(typed, language, canonSize).slice(0, mostNamed) : [];

  function chooseBook(chosen: Book | null) {
    setBook(chosen);
    setNumbers(chosen?.chapters === 1 ? { ...blankNumbers, chapter: '1' } : blankNumbers);
  }

  // On a phone the keyboard would cover the verses.
  const wide = useWide();

  function type(text: string) {
    setTyped(text);
    chooseBook(null);
  }

  const chooseNamed = (reference: Reference) => type(referenceLabel(reference));

  function submit() {
    if (references.length > 0) actions[0].onPress(references);
    else if (!book && typed.trim() !== '' && books?.[0]) chooseBook(books[0]);
    else if (!book && named[0]) chooseNamed(named[0].references[0]!);
  }

  return (
    <>
      {(!book || near) && (
        <View style={styles.search}>
          <SearchField
            autoFocus={autoFocus && (!near || wide)}
            label={t('scripture.picker.search')}
            value={typed}
            onChangeText={type}
            onSubmitEditing={submit}
          />
        </View>
      )}
      {book ? (
        <NumbersStep
          book={book}
          numbers={numbers}
          problem={problem}
          onChange={setNumbers}
          onSubmit={submit}
          onBack={() => chooseBook(null)}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.books}
        >
          {problem && <Banner tone="danger" message={problem} />}
          {books?.length === 0 && named.length === 0 && <NoSuchBook typed={typed} />}
          {books && <BookList books={books} grouped={typed.trim() === ''} onChoose={chooseBook} />}
          {named.length > 0 && <NamedPassages passages={named} onChoose={chooseNamed} />}
        </ScrollView>
      )}
      {(book || references.length > 0) && (
        <View style={styles.footer}>
          <Text role="status" variant="heading" color="reference" numberOfLines={3}>
            {references.map((reference) => referenceLabel(reference)).join('; ')}
          </Text>
          <View style={styles.actions}>
            {actions.map(({ label, onPress }, index) => (
              <Button
                key={label}
                label={label}
                variant={index === 0 ? 'primary' : 'secondary'}
                disabled={references.length === 0}
                onPress={() => onPress(references)}
                style={styles.action}
              />
            ))}
          </View>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: 16, paddingVertical: 4 },
  books: { padding: 16, paddingTop: 8, gap: 8 },
  footer: { padding: 16, paddingTop: 8, gap: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
