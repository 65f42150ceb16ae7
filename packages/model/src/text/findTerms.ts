import { foldText } from './foldText';

const hiddenMarks = '[*_~=`\\\\]{0,8}';

/** Where any of the terms stands in the text, whatever its case, accents and emphasis, in order. */
export function findTerms(
  text: string,
  terms: readonly string[],
): { start: number; end: number }[] {
  const sources = terms
    .map((term) => [...fold(foldText(term.trim()))])
    .filter((letters) => letters.length > 0)
    .sort((a, b) => b.length - a.length)
    .map((letters) => letters.map(letterSource).join(''));
  if (sources.length === 0) return [];
  const found = fold(text).matchAll(new RegExp(sources.join('|'), 'gi'));
  return Array.from(found, ({ 0: words, index }) => ({ start: index, end: index + words.length }));
}

/** Letter for letter, so that offsets hold. */
function fold(text: string): string {
  return text.replace(/[^\n -~]/g, (letter) => {
    const folded = letter === '’' ? "'" : /\s/.test(letter) ? ' ' : foldText(letter);
    return folded.length === 1 ? folded : letter;
  });
}

/** What may be skipped never overlaps the letter after it, so that no pattern backtracks far. */
function letterSource(letter: string, at: number, letters: string[]): string {
  if (letter === ' ' && letters[at - 1] === ' ') return '';
  const skipped = at > 0 && !'*_~=`\\'.includes(letter) ? hiddenMarks : '';
  if (letter === ' ') return `${skipped} +`;
  return `${skipped}${letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&')}[\\u0300-\\u036f]*`;
}
