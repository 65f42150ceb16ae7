import type { StoredTest } from '../../../replica';
import { foldForSearch } from './query';

const accentedLetters = [...'àáâãäåçèéêëìíîïñòóôõöùúûüý'];

/**
 * A quick guess at whether a stored note holds every term. It knows only the usual accents, so it
 * may decide which notes are searched first and never which are found.
 */
export function likelyToHold(terms: readonly string[]): StoredTest {
  const sourceOf = (letter: string) => {
    const accented = accentedLetters.filter((each) => foldForSearch(each) === letter);
    return accented.length > 0 ? `[${letter}${accented.join('')}]` : letterSource(letter);
  };
  const patterns = terms.map((term) => new RegExp([...term].map(sourceOf).join(''), 'i'));
  return (stored) => patterns.every((pattern) => pattern.test(stored));
}

function letterSource(letter: string): string {
  if (letter === ' ') return '[^a-z]+';
  return letter === "'" ? "['’]" : letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}
