import { foldText, type Language } from '../../text';
import { books } from '../canon';
import { widerLexiconOf, type Entry } from './lexicon';

interface Known {
  word: string;
  entry: Entry;
  /** It is the book's name in the note's language. */
  isOwnName: boolean;
}

const byInitial: Partial<Record<Language, Map<string, Known[]>>> = {};

function knownWords(language: Language): Map<string, Known[]> {
  const ownNames = new Set(books.map(({ names }) => foldText(names[language]).replace(/^\d /, '')));
  const known = new Map<string, Known[]>();
  for (const [word, entry] of widerLexiconOf(language)) {
    if (entry.books.length === 0) continue;
    if (!known.has(word[0]!)) known.set(word[0]!, []);
    known.get(word[0]!)!.push({ word, entry, isOwnName: ownNames.has(word) });
  }
  return known;
}

/** In order of trust: another language's abbreviation, a name cut short, a slip, a name squeezed. */
const likenesses: ((typed: string, known: Known) => boolean)[] = [
  (typed, { word }) => word === typed,
  (typed, { word, isOwnName }) => isOwnName && word.startsWith(typed),
  (typed, { word, entry }) =>
    entry.isAbbreviation || word.length < 5
      ? word.length > 3 && isSwapOf(typed, word)
      : isSlipOf(typed, word, word.length > 8 ? 2 : 1),
  (typed, { word }) => typed === `${word}s` && !/.[aeiou]/.test(word),
  (typed, { word, isOwnName }) => isOwnName && isSqueezeOf(typed, word),
];

/** What a folded word that is in no list most likely names, if only one book comes close. */
export function guessEntry(typed: string, language: Language): Entry | undefined {
  const candidates = (byInitial[language] ??= knownWords(language)).get(typed[0]!) ?? [];
  for (const isLike of likenesses) {
    const like = candidates.filter((known) => isLike(typed, known)).map(({ entry }) => entry);
    if (like.length === 0) continue;
    return like.every((entry) => entry.books.at(-1) === like[0]!.books.at(-1))
      ? like[0]
      : undefined;
  }
  return undefined;
}

function isSwapOf(typed: string, word: string): boolean {
  return isSlipOf(typed, word, 1) && `${[...typed].sort()}` === `${[...word].sort()}`;
}

/** Whether so many letters added, dropped, changed or swapped turn one into the other. */
function isSlipOf(a: string, b: string, slips: number): boolean {
  if (a === b) return true;
  if (slips === 0 || Math.abs(a.length - b.length) > slips) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  const rest = (fromA: number, fromB: number) =>
    isSlipOf(a.slice(at + fromA), b.slice(at + fromB), slips - 1);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at];
  return rest(1, 1) || rest(1, 0) || rest(0, 1) || (isSwap && rest(2, 2));
}

/** "Jzs" for Juízes: its start, then some of its consonants. */
function isSqueezeOf(typed: string, word: string): boolean {
  let at = 0;
  return [...typed].every((letter, index) => {
    at = word.indexOf(letter, at) + 1;
    return at === index + 1 || (at > 0 && !'aeiou'.includes(letter));
  });
}
