import {
  bookReference,
  findNamedReferences,
  findPassageName,
  foldText,
  readPassage,
  referenceSpan,
  type Language,
  type PassageReading,
  type PsalmNumbering,
  type Reference,
  type Span,
} from '@notebook/model';

/** What was typed in a search box. */
export interface Query {
  /** Folded words and quoted phrases. A note must hold every one. */
  terms: string[];
  /** The same, as they were typed. */
  words: string;
  /** A note must overlap at least one. */
  passages: Reference[];
  spans: Span[];
  /** These terms name a book or a story, so the notes on it match without them. */
  named: { terms: string[]; passages: Reference[]; spans: Span[] } | null;
  /** The notes on these come first, then those that cite them. Empty for the list's own order. */
  rankedBy: Span[];
  /** Why what looks like a passage is none. */
  problem: Extract<PassageReading, { kind: 'problem' }> | null;
}

// Shorter abbreviations are on the way to too many words: "am", "is", "so".
const shortestBookName = 3;
const phraseOrWord = /["“]([^"“”]+)(?:["”]|$)|[^\s"“”]+/g;
const quoted = /["“][^"“”]*(?:["”]|$)/g;
const plain: Record<string, string> = { '’': "'", '\t': ' ', '\u00a0': ' ', '\u202f': ' ' };
const punctuationAround = /^[,.;:!?¡¿()]+|[,.;:!?()]+$/g;

export function parseQuery(text: string, language: Language, psalms?: PsalmNumbering): Query {
  const reading = readPassage(text, language, psalms);
  if (reading.kind === 'references') return passageQuery(reading.references);
  if (reading.kind === 'problem') return { ...wordQuery(text), problem: reading };
  if (reading.kind === 'book' && text.trim().length >= shortestBookName) {
    const query = wordQuery(text);
    return { ...query, named: nameOf(query.terms, [bookReference(reading.bookCode)]) };
  }
  // Quotes ask for the very words, even those that spell a reference or a name.
  const phrases = text.match(quoted) ?? [];
  const unquoted = text.replace(quoted, ' ').trim();
  const whole = phrases.length > 0 ? readPassage(unquoted, language, psalms) : reading;
  const [passages, words] =
    whole.kind === 'references' ? [whole.references, ''] : takePassages(unquoted, language, psalms);
  const name = findPassageName(termsOf(words), language);
  const named = name && nameOf(name.words, name.references);
  const spans = passages.map(referenceSpan);
  return {
    ...wordQuery([words, ...phrases].join(' ')),
    passages,
    spans,
    named,
    rankedBy: spans.length > 0 ? spans : (named?.spans ?? []),
  };
}

/** What a note may have been found for, besides words. */
export function soughtPassages({ passages, named }: Query): Reference[] {
  return [...passages, ...(named?.passages ?? [])];
}

/** As `foldText`, with plain apostrophes and single plain spaces, and without marks that nobody sees. */
export function foldForSearch(text: string): string {
  const folded = foldText(text).replace(/[’*_~`\\\t\u00a0\u202f]|==/g, (mark) => plain[mark] ?? '');
  return folded.includes('  ') ? folded.replace(/ {2,}/g, ' ') : folded;
}

export function passageQuery(passages: Reference[]): Query {
  const spans = passages.map(referenceSpan);
  return { terms: [], words: '', passages, spans, named: null, rankedBy: spans, problem: null };
}

function wordQuery(text: string): Query {
  // The longest is likely the rarest, and so rules a note out soonest.
  const terms = [...new Set(termsOf(text))].sort((a, b) => b.length - a.length);
  return {
    ...passageQuery([]),
    terms,
    words: text.replace(/["“”]/g, '').replace(/\s+/g, ' ').trim(),
  };
}

function nameOf(terms: string[], passages: Reference[]): Query['named'] {
  return { terms, passages, spans: passages.map(referenceSpan) };
}

function takePassages(
  text: string,
  language: Language,
  psalms?: PsalmNumbering,
): [passages: Reference[], rest: string] {
  const found = findNamedReferences(text, language, psalms);
  const rest = [...found, null].map((next, at) => text.slice(found[at - 1]?.end, next?.start));
  return [found.map(({ reference }) => reference), rest.join(' ')];
}

function termsOf(text: string): string[] {
  return [...foldForSearch(text).matchAll(phraseOrWord)]
    .map(([word, phrase]) => phrase ?? word.replace(punctuationAround, ''))
    .filter((term) => term.trim() !== '');
}
