import { foldText } from './foldText';

/** Where any of the terms stands in the text, whatever its case and accents, in order. */
export function findTerms(
  text: string,
  terms: readonly string[],
): { start: number; end: number }[] {
  const sources = terms
    .map((term) => [...fold(foldText(term.trim()))].map(letterSource).join(''))
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
  if (sources.length === 0) return [];
  const found = fold(text).matchAll(new RegExp(sources.join('|'), 'gi'));
  return Array.from(found, ({ 0: words, index }) => ({ start: index, end: index + words.length }));
}

/** Letter for letter, so that offsets hold. */
function fold(text: string): string {
  return text.replace(/[^ -~]/g, (letter) => {
    const folded = letter === '’' ? "'" : letter === '\u00a0' ? ' ' : foldText(letter);
    return folded.length === 1 ? folded : letter;
  });
}

function letterSource(letter: string): string {
  return `${letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&')}[\\u0300-\\u036f]*`;
}
