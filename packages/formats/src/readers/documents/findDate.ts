import { findNamedReferences, languages } from '@notebook/model';
import { readDate } from '../../notes/readDate';

const year = String.raw`(?:19[5-9]\d|20\d\d)`;
const day = String.raw`\d\d?(?:st|nd|rd|th|\.?[º°]|ˢᵗ|ⁿᵈ|ʳᵈ|ᵗʰ)?`;
const month = '[a-zç]{3,10}';
const gap = '[ ,._-]{1,3}(?:(?:del?|of)[ _])?';

/** With whether its first number might be a chapter, as in "Psalm 23 March 2019" or "John 3.16.18". */
const spellings = (
  [
    [String.raw`${year}([-._/ ])\d\d?\1\d\d?`, false],
    [String.raw`${year}[01]\d[0-3]\d`, false],
    [String.raw`\d\d?([-._/])\d\d?\1${year}`, false],
    [`${month}${gap}${day}${gap}${year}`, false],
    [`${day}(?:${gap})?${month}(?:${gap})?${year}`, true],
    [String.raw`\d\d?([-._/])\d\d?\1\d\d`, true],
  ] as const
).map(([source, mayBeChapter]) => ({
  pattern: new RegExp(String.raw`(?<![\d:])${source}(?!\d)`, 'gi'),
  mayBeChapter,
}));

/** The whole date that stands among the words of a short text, as it is written there. */
export function findDate(text: string): string | undefined {
  for (const { pattern, mayBeChapter } of spellings) {
    for (const { 0: written, index } of text.matchAll(pattern)) {
      if (!readDate(written, 'day-first')) continue;
      if (!mayBeChapter || !endsInBook(text.slice(0, index))) return written;
    }
  }
  return undefined;
}

function endsInBook(text: string): boolean {
  const cited = `${text.replaceAll('_', ' ')}1:1`;
  return languages.some((language) =>
    findNamedReferences(cited, language).some(
      ({ start, end }) =>
        end === cited.length && !/\D\d/.test(text.slice(start)) && start < text.length,
    ),
  );
}
