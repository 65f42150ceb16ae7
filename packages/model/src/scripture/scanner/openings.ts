import { findBook, versesIn } from '../canon';
import { bookGuessedFrom, bookNamedBy, type BookMention } from './bookMention';
import type { Scan } from './Scan';
import { anchored, letter, letters, someSpace, space, spaces } from './characters';
import { chapterWord, ofWord, ordinal, titleWord, verseWord } from './connectives';
import { followingOf, opensNextBook } from './following';
import { firstStep, stepAfter, type Step } from './steps';

/** A book and the first number that belongs to it. */
export interface Opening {
  mention: BookMention;
  step: Step;
  /** Where a name ends that comes after its numbers, as in "chapter 3 of John". */
  nameEnd?: number;
}

const isChapterWord = new RegExp(`^(?:${chapterWord})$`, 'i');
const isUnitWord = new RegExp(`^(?:${chapterWord}|${verseWord}|n|no|nr|n[uú]mero|number)$`, 'i');
const nameBeforeUnit = anchored(
  `(?<=(${letter}{1,20})([.,:*_(${spaces}\\-–—]{1,5}(?:(?:in|at|no|nos|en el|en|el|em seu|en su)${space})?))`,
  'i',
);
const nameAfter = anchored(
  `,?${space}(?:${ofWord})${space}(?:(?:${titleWord})${space}){0,6}` +
    `(?:(?:${ordinal})\\.?${someSpace}(?:(?:${titleWord})${space}){0,7})?(${letter}{2,20})(?![${letters}]|\\.?${someSpace}\\d)`,
  'i',
);
const nthPsalmAt = anchored(`\\d{1,3}(?:st|nd|rd|th)${space}(Psalm)(?![${letters}])`);
const verseMarkAt = anchored('\\d{1,3}([:.,])\\d');
const romanNumeral = /^c?(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})$/i;
const romanDigits: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };
const nameBeforeNumeral = anchored(`(?<=(${letter}{2,20})(\\.?,?${space}|\\.))`);
const plainGap = new RegExp(`^[${spaces}*_]*$`);
const psalms = findBook('PSA')!;

/** `word`, then `gap`, stand just before the number at `at`. */
export function openingAt(scan: Scan, word: string, gap: string, at: number): Opening | null {
  const wordStart = at - gap.length - word.length;
  if (wordStart < scan.floor) return null;
  if (word === 'the' || word === 'The') return numberedPsalmAt(scan, at);
  const roman = romanNumeral.test(word) && romanChapterAt(scan, word, wordStart);
  if (roman) return roman;
  const mention =
    bookNamedBy(scan, word, wordStart) ??
    (isWorthGuessing(scan, word, at) ? bookGuessedFrom(scan, word, wordStart) : null);
  if (!mention) return isUnitWord.test(word) ? spelledOutAt(scan, word, wordStart, at) : null;
  const step = firstStep(scan.text, at);
  if (!step || !(gap === ' ' || allowsGap(scan, mention, gap, step))) return null;
  // In "Mark 1 Cor 13:4" the number is the next book's. In "Genesis 1 John 1" it is not.
  const isShared =
    step.value <= 3 &&
    opensNextBook(scan, step, mention.ambiguity === 'none' || mention.ambiguity === 'person');
  return isShared ? null : { mention, step };
}

/** Only a chapter and verse can vouch for a short word. */
function isWorthGuessing({ text, language }: Scan, word: string, at: number): boolean {
  if (word.length < 3 || isUnitWord.test(word)) return false;
  const mark = verseMarkAt(text, at)?.[1];
  const isCapital = word[0] !== word[0]!.toLowerCase();
  if (mark === ':') return isCapital || word.length > 5;
  return isCapital && (word.length > 8 || (mark !== undefined && language !== 'en'));
}

/** "Zac. VIII, 3" and "Isa. liii. 5". Without a verse it would be a king or a pope. */
function romanChapterAt(scan: Scan, numeral: string, start: number): Opening | null {
  const [, name, gap] = nameBeforeNumeral(scan.text, start) ?? [];
  const nameStart = name ? start - name.length - gap!.length : -1;
  const mention = nameStart >= scan.floor ? bookNamedBy(scan, name!, nameStart) : null;
  if (!mention || mention.book.maxChapters === 1 || name === name!.toLowerCase()) return null;
  if (numeral === 'v' && !gap!.includes('.')) return null;
  const digits = [...numeral.toLowerCase()].map((digit) => romanDigits[digit]!);
  const value = digits.reduce(
    (sum, each, at) => sum + (each < (digits[at + 1] ?? 0) ? -each : each),
    0,
  );
  const end = start + numeral.length;
  const step: Step = {
    joint: 'space',
    loose: true,
    unit: null,
    value,
    start,
    digitsEnd: end,
    end,
    glued: false,
  };
  const verse = stepAfter(scan.text, step);
  if (!verse || !':.,'.includes(verse.joint)) return null;
  step.next = { ...verse, unit: 'verse' };
  return verse.value <= (versesIn(mention.book.code, value) ?? 0) ? { mention, step } : null;
}

/** "the 23rd Psalm" */
function numberedPsalmAt(scan: Scan, at: number): Opening | null {
  const match = nthPsalmAt(scan.text, at);
  if (!match) return null;
  const nameEnd = at + match[0].length;
  const mention = { ...bookNamedBy(scan, match[1]!, nameEnd - match[1]!.length)!, start: at };
  return {
    mention,
    step: { ...firstStep(scan.text, at)!, unit: 'chapter', glued: false, next: null },
    nameEnd,
  };
}

/** A full stop may end a sentence, and a comma or a colon may follow anyone's name. */
function allowsGap(scan: Scan, mention: BookMention, gap: string, step: Step): boolean {
  if (scan.lenient || plainGap.test(gap)) return true;
  if (gap.includes('.') && mention.isAbbreviation && !gap.includes('(')) return true;
  if (mention.book === psalms && /[#:]/.test(gap)) return true;
  const verse = stepAfter(scan.text, step);
  if (!verse) return false;
  if (verse.joint === ',' && /[,(]/.test(gap)) {
    // "Lucas, 9, 23" and "Isaías (47, 1)"
    const hasVerse = verse.value <= (versesIn(mention.book.code, step.value) ?? 0);
    const endsThere = verse.loose
      ? /nothing|sentence/.test(followingOf(scan, verse))
      : mention.ambiguity !== 'person' || verse.value > 9 || gap.includes('(');
    return scan.language !== 'en' && hasVerse && endsThere && !isEverydayWord(mention);
  }
  if (verse.loose) return false;
  if (gap.includes('(')) {
    const isTime = mention.ambiguity !== 'none' && step.value <= 24 && verse.value % 15 === 0;
    const isSingle = stepAfter(scan.text, verse)?.joint !== 'range';
    const isPlain = mention.ambiguity === 'none' || !mention.isAbbreviation;
    return (
      ':.'.includes(verse.joint) &&
      isPlain &&
      !(isTime && isSingle) &&
      mention.word !== mention.word.toLowerCase()
    );
  }
  if (gap === '.') return verse.joint === '.' || verse.joint === ':';
  return (
    verse.joint === ':' && (mention.ambiguity === 'none' || gap[0] === '.' || verse.value % 5 > 0)
  );
}

/** "John chapter 3", "Judas, versículo 3", "Salmo nº 23" and "chapter 3 of John". */
function spelledOutAt(scan: Scan, word: string, wordStart: number, at: number): Opening | null {
  const step = firstStep(scan.text, at);
  if (!step) return null;
  const isChapter = isChapterWord.test(word);
  step.unit = isChapter ? 'chapter' : /^v/i.test(word) ? 'verse' : null;
  const before = nameBeforeUnit(scan.text, wordStart);
  const nameStart = before ? wordStart - before[1]!.length - before[2]!.length : -1;
  const mention = nameStart >= scan.floor ? bookNamedBy(scan, before![1]!, nameStart) : null;
  if (mention && !isEverydayWord(mention)) {
    const fits =
      isChapter || (step.unit ? mention.book.maxChapters === 1 : mention.book === psalms);
    if (fits) return { mention, step };
  }
  return step.unit ? namedAfter(scan, step, wordStart) : null;
}

/** "Homework is chapter 3" names no book. */
function isEverydayWord({ ambiguity, word, isAbbreviation }: BookMention): boolean {
  return (
    ambiguity === 'particle' ||
    (isAbbreviation && ambiguity !== 'none' && word === word.toLowerCase())
  );
}

function namedAfter(scan: Scan, step: Step, start: number): Opening | null {
  let last: Step | null = step;
  for (let count = 0; last && count < 6; count++, last = stepAfter(scan.text, last)) {
    const match = nameAfter(scan.text, last.end);
    if (!match) continue;
    const word = match[4]!;
    const nameEnd = last.end + match[0].length;
    const mention = bookNamedBy({ ...scan, floor: last.end }, word, nameEnd - word.length);
    if (!mention || isEverydayWord(mention) || /^['’]s/.test(scan.text.slice(nameEnd, nameEnd + 2)))
      return null;
    if (step.unit === 'verse' && mention.book.maxChapters > 1) return null;
    return { mention: { ...mention, start }, step, nameEnd };
  }
  return null;
}
