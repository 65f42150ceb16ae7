import {
  bookReference,
  findNamedReferences,
  foldText,
  readPassage,
  referenceSpan,
  type Language,
  type PassageReading,
  type Reference,
  type Span,
} from '@notebook/model';

/** What was typed in a search box. */
export interface Query {
  /** Folded words and quoted phrases. A note must hold every one. */
  terms: string[];
  /** A note must overlap at least one. */
  passages: Reference[];
  spans: Span[];
  /** The terms spell a book's name, so notes on that book match without them. */
  book: Span | null;
  /** Why what looks like a passage is none. */
  problem: Extract<PassageReading, { kind: 'problem' }> | null;
}

// Shorter abbreviations are on the way to too many words: "am", "is", "so".
const shortestBookName = 3;
const phraseOrWord = /["“]([^"“”]+)(?:["”]|$)|[^\s"“”]+/g;
const punctuationAround = /^[,.;:!?¡¿()]+|[,.;:!?()]+$/g;

export function parseQuery(text: string, language: Language): Query {
  const reading = readPassage(text, language);
  if (reading.kind === 'references') return queryOf([], reading.references);
  if (reading.kind === 'problem') return { ...queryOf(termsOf(text), []), problem: reading };
  if (reading.kind === 'book' && text.trim().length >= shortestBookName) {
    return { ...queryOf(termsOf(text), []), book: referenceSpan(bookReference(reading.bookCode)) };
  }
  // Quotes ask for the very words, even those that spell a reference.
  const found = /["“]/.test(text) ? [] : findNamedReferences(text, language);
  const rest = [...found, null].map((next, at) => text.slice(found[at - 1]?.end, next?.start));
  return queryOf(
    termsOf(rest.join(' ')),
    found.map(({ reference }) => reference),
  );
}

/** As `foldText`, with phones' curly apostrophes straight, and without marks that nobody sees. */
export function foldForSearch(text: string): string {
  return foldText(text).replace(/[’*~\\]|==/g, (mark) => (mark === '’' ? "'" : ''));
}

function queryOf(terms: string[], passages: Reference[]): Query {
  return { terms, passages, spans: passages.map(referenceSpan), book: null, problem: null };
}

function termsOf(text: string): string[] {
  const terms = [...foldForSearch(text).matchAll(phraseOrWord)].map(
    ([word, phrase]) => phrase ?? word.replace(punctuationAround, ''),
  );
  // The longest is likely the rarest, and so rules a note out soonest.
  return [...new Set(terms)]
    .filter((term) => term.trim() !== '')
    .sort((a, b) => b.length - a.length);
}
