import type { Scan } from './Scan';
import { anchored, dashes, foldWord, letter, someSpace, space, wordEnd } from './characters';
import { chapterWord, titleWord } from './connectives';
import type { Step } from './steps';
import { countedWords, documents, followers, months, objectWords, units } from './words';

/** What the words after a number make of it. */
export type Following =
  /** The clause ends, or a name or a title begins. */
  | 'nothing'
  /** "3 times", "10 reais", "5 de março" */
  | 'unit'
  /** "2 boxes", "12 discípulos", "3 of us" */
  | 'things'
  /** An English word in "s" that may be a plural or a verb. */
  | 'unsure'
  /** The sentence goes on as it would after a reference. */
  | 'sentence';

const wordsAt = anchored(
  `(?:${someSpace}([%€$£])|(?:${space}|-)(${letter}{1,20})(?:${space}(${letter}{1,20}|\\d{1,4}))?)`,
);
const numbersNext = /^(?:pag|vers|cap|chap)/;
const plural = /[^su']s$/;
const verbForm = /(?:[aei]mos|ly|ed)$/;
const partOfMany = /^(?:l[oa]s|ell[oa]s|nos|nosotros|sus|seus|suas|mis|cada)$/;

export function followingOf({ text, language }: Scan, step: Step): Following {
  const match = wordsAt(text, step.end);
  if (!match) return 'nothing';
  if (match[1]) return 'unit';
  const typed = match[2]!;
  const word = foldWord(typed);
  const second = match[3] ? foldWord(match[3]) : '';
  const isCapital = typed[0] !== typed[0]!.toLowerCase();
  // In "John 3 verses 1 to 8" and "Psalm 23 page 4" the word belongs to the next number.
  if (second !== '' && second[0]! <= '9') {
    const isDate = second.length === 4 && (months.has(word) || word === 'mar');
    return isDate || word === 'x' || (units.has(word) && !numbersNext.test(word))
      ? 'unit'
      : 'nothing';
  }
  // A heading goes on in capitals: "Matthew 24 May Have Two Parts", "Genesis 1 Days of Creation".
  if (typed === 'May') return second === '' || followers.has(second) ? 'unit' : 'nothing';
  if (months.has(word) || (units.has(word) && !(isCapital && second))) return 'unit';
  if (word === 'de' || word === 'of') {
    if (months.has(second)) return 'unit';
    return word === 'of' || partOfMany.test(second) ? 'things' : 'sentence';
  }
  if (followers.has(word) || verbForm.test(word)) return 'sentence';
  if (isCapital) return 'nothing';
  if (countedWords.has(word)) return 'things';
  if (step.value === 1) return 'sentence';
  if (!plural.test(word)) return 'sentence';
  if (
    language !== 'en' ||
    second === '' ||
    countedWords.has(word.replace(/(?<=x|[cs]h)es$|s$/, ''))
  )
    return 'things';
  return objectWords.has(second) ? 'sentence' : 'unsure';
}

const laterWordsAt = anchored(`,?(?:${space}(?:${letter}{1,20}|\\d{1,3})){1,6}`);

/** "Ex. 4 on the worksheet", "Numbers 4 and 5 on the list" */
export function namesDocument(text: string, step: Step): boolean {
  const later = laterWordsAt(text, step.end)?.[0] ?? '';
  return later.split(' ').some((word) => documents.has(foldWord(word)));
}

const bookAt = anchored(
  `\\.?${someSpace}(?:(?:${titleWord})${space}){0,7}?(?!(?:${titleWord})${space}${letter})(${letter}{1,20})` +
    `(?:\\.?${someSpace}(\\d{1,3})([:.,]\\d)?|[.,]?${someSpace}((?:${chapterWord})${wordEnd}))?`,
  'i',
);
const ordinalSuffixAt = anchored(
  `(?:\\.?[ªº°]|(?:st|nd|rd|er[ao]?|r[ao]|d[ao]|a|o)${wordEnd})?`,
  'i',
);

/**
 * Whether the number opens the next book's name, as the 2 does in "Rom 8:1, 2 Cor 5:17".
 * With `onlyIfNeeded`, a name that is a book without it, such as John, does not take it.
 */
export function opensNextBook({ text, lexicon }: Scan, step: Step, onlyIfNeeded = false): boolean {
  if (step.value > 3) return false;
  const match = bookAt(text, step.digitsEnd + ordinalSuffixAt(text, step.digitsEnd)![0].length);
  const entry = match && lexicon.get(foldWord(match[1]!));
  const book = entry?.books[step.value];
  if (!match || !entry || !book || (onlyIfNeeded && entry.books[0])) return false;
  if (!match[2] && !match[4]) return !onlyIfNeeded && !entry.isAbbreviation && !entry.books[0];
  return (
    !entry.books[0] ||
    book.maxChapters >= (match[3] || book.chapters > 1 ? Number(match[2] ?? 1) : 1)
  );
}

const closingAt = anchored(
  `${someSpace}(?:$|[\\r\\n;,)\\]*_"”»]|\\.(?!${space}\\S)|[${dashes}]${someSpace}\\d)`,
);

/** Whether nothing but punctuation or the rest of a range comes after the number. */
export function closesPhrase(text: string, step: Step): boolean {
  return closingAt(text, step.end) !== null;
}
