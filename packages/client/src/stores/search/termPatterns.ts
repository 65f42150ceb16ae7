import type { ReferencedText } from '@notebook/model';
import type { StoredTest } from '../../replica';
import { foldForSearch } from './query';

const accentedLetters = [...'àáâãäåçèéêëìíîïñòóôõöùúûüýÿ'];
const plainTerm = /^[a-z\d' -]+$/;
// Every other character that folds to part of a plain term, or to nothing, is among these.
const unusualLetter = /[\u0100-\u1eff\u212a\u212b]/;

/** Finds folded terms in decomposed text, whatever its case and accents. */
export function anyTermPattern(terms: readonly string[]): RegExp {
  const sources = terms.map((term) =>
    [...term].map((letter) => `${letterSource(letter)}[\\u0300-\\u036f]*`).join(''),
  );
  return new RegExp(`(${sources.join('|')})`, 'i');
}

/**
 * A quick guess at whether a stored note holds every term. It knows only the usual accents, so it
 * may decide which notes are searched first and never which are found.
 */
export function likelyToHold(terms: readonly string[]): StoredTest {
  const patterns = terms.map(usualSpellings);
  return (stored) => patterns.every((pattern) => pattern.test(stored));
}

/** Whether a note's text holds a term once folded, or undefined if only folding it can tell. */
export type Glance = (note: Pick<ReferencedText, 'title' | 'body'>) => boolean | undefined;

/** A glance takes half as long as folding, and leaves no copy of the text behind. */
export function glanceFor(term: string): Glance {
  if (!plainTerm.test(term)) return () => undefined;
  const pattern = usualSpellings(term);
  return ({ title, body }) => {
    if (pattern.test(title) || pattern.test(body)) return true;
    return unusualLetter.test(title) || unusualLetter.test(body) ? undefined : false;
  };
}

function usualSpellings(term: string): RegExp {
  const sourceOf = (letter: string) => {
    const accented = accentedLetters.filter((each) => foldForSearch(each) === letter);
    return accented.length > 0 ? `[${letter}${accented.join('')}]` : letterSource(letter);
  };
  return new RegExp([...term].map(sourceOf).join(''), 'i');
}

function letterSource(letter: string): string {
  return letter === "'" ? "['’]" : letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}
