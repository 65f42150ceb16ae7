import { findBook } from '../canon';
import { bookNamedBy, type BookMention } from './bookMention';
import type { Scan } from './Scan';
import { anchored, letter, letters, someSpace, space, spaces } from './characters';
import { chapterWord, ofWord, ordinal, titleWord, verseWord } from './connectives';
import { opensNextBook } from './following';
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
const plainGap = new RegExp(`^[${spaces}*_]*$`);
const psalms = findBook('PSA')!;

/** `word`, then `gap`, stand just before the number at `at`. */
export function openingAt(scan: Scan, word: string, gap: string, at: number): Opening | null {
  const wordStart = at - gap.length - word.length;
  if (wordStart < scan.floor) return null;
  if (word === 'the' || word === 'The') return numberedPsalmAt(scan, at);
  const mention = bookNamedBy(scan, word, wordStart);
  if (!mention) return isUnitWord.test(word) ? spelledOutAt(scan, word, wordStart, at) : null;
  const step = firstStep(scan.text, at);
  if (!step || !(gap === ' ' || allowsGap(scan, mention, gap, step))) return null;
  // In "Mark 1 Cor 13:4" the number is the next book's. In "Genesis 1 John 1" it is not.
  const isShared =
    step.value <= 3 &&
    opensNextBook(scan, step, mention.ambiguity === 'none' || mention.ambiguity === 'person');
  return isShared ? null : { mention, step };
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
  if (gap.includes('.') && mention.isAbbreviation) return true;
  if (mention.book === psalms && /[#:]/.test(gap)) return true;
  const verse = stepAfter(scan.text, step);
  if (!verse || verse.loose) return false;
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
