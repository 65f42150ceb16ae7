import { anchored, dashes, letter, letters, markup, someSpace, space, wordEnd } from './characters';
import { andWord, chapterWord, fromWord, rangeWord, verseWord } from './connectives';
import { numberWord, valueOfNumberWords } from './numberWords';

export type Joint = ':' | '.' | ',' | ';' | '(' | 'range' | 'and' | 'space';

/** One number of a reference, and how it is joined to the one before. */
export interface Step {
  joint: Joint;
  /** Whether a space or a word stands between the two numbers. */
  loose: boolean;
  /** What the text calls the number, as in "verse 16". */
  unit: 'chapter' | 'verse' | null;
  value: number;
  start: number;
  /** Where its digits end. */
  digitsEnd: number;
  /** Where it ends with a suffix such as the "a" of "16a". */
  end: number;
  /** Letters, or more of a date or an amount, are stuck to it: "18h30", "3rd", "12/05". */
  glued: boolean;
  next?: Step | null;
}

const isVerse = `(?<=:\\d{1,3}(?:[-–,/]\\d{1,3}){0,4})`;
const part = `[a-e]{1,3}|[fs]|${isVerse}[ªºgi-l]| [a-d](?=[-–]\\d|[).,;]|$)`;
const suffix = `(?:(?:${part}|${someSpace}(?:ff|ss|sgs?|sigs?))(?![${letters}\\d]))?`;
const inner = `(?:v{1,2}\\.?|a)\\d`;
const glue = `(?=((?!${inner})${letter}|[%ªº°@€$]|['’]\\d|(?!${isVerse})/\\d|[.,]\\d{3}(?!\\d)(?<=[.,](?:0..|[2-9]..)))?)`;
const number = `(\\d{1,3})(?!\\d)(${suffix})${glue}`;

const numberAt = anchored(number, 'i');
const tightStepAt = anchored(`(${markup}([:.,;/\\-–])${markup})${number}`, 'i');
const looseStepAt = anchored(
  `((?:(?<=\\(\\d{1,3}[-–]\\d{1,3})\\)|,(?= ?\\())?${someSpace}([:：.,;(~${dashes}]|--)?${someSpace}` +
    `(?:(?:(${andWord})|(${rangeWord})|(${fromWord}))${wordEnd}${someSpace})?${markup}` +
    `(?:(?:(${verseWord})|(${chapterWord}))\\.?${someSpace}(?:(?:${fromWord})${space})?)?)` +
    `(?:${number}|(${numberWord}))`,
  'i',
);
const numberWordsAt = anchored(numberWord, 'i');

export function firstStep(text: string, start: number): Step | null {
  const match = numberAt(text, start);
  if (match) return digitStep('space', true, null, start, match, 1);
  const words = numberWordsAt(text, start);
  return words && wordStep('space', null, start, words[0]);
}

/** Steps are read only as far as someone asks, and each once. */
export function stepAfter(text: string, step: Step): Step | null {
  if (step.next === undefined) step.next = step.glued ? null : readStep(text, step.end);
  return step.next;
}

function readStep(text: string, at: number): Step | null {
  const tight = tightStepAt(text, at);
  if (tight) return digitStep(jointOf(tight[2]!), false, null, at + tight[1]!.length, tight, 3);
  const match = looseStepAt(text, at);
  if (!match) return null;
  const between = match[1]!;
  const unit = match[7] ? 'chapter' : match[6] || match[5] ? 'verse' : null;
  const mark = match[2];
  const isAside = mark === '(' && !match[6];
  if (isAside && !rangeInBracketsAt(text, at + between.length)) return null;
  const joint = match[4]
    ? 'range'
    : match[3]
      ? 'and'
      : isAside
        ? '('
        : mark
          ? jointOf(mark)
          : 'space';
  const start = at + between.length;
  if (match[11]) return match[6] || match[7] ? wordStep(joint, unit, start, match[11]) : null;
  const step = digitStep(joint, between !== mark, unit, start, match, 8);
  // "João 4. No versículo 4" starts a new sentence.
  if (mark === '.' && (match[3] ?? match[4] ?? match[5])) return null;
  // In "1:27 vs 2:7" the word is "versus".
  if (match[6] && /^vs$/i.test(match[6]) && text[step.end] === ':' && tightStepAt(text, step.end))
    return { ...step, joint: 'and', unit: null };
  // "del 1 al 16" gives verses, but "at 7" and "del 5 de mayo" do not.
  const isBareFrom = match[5] && !match[6] && !match[7];
  return isBareFrom && (/^(?:at|el|nos?|en el)$/i.test(match[5]!) || !rangeWordAt(text, step.end))
    ? null
    : step;
}

const rangeInBracketsAt = anchored(`(?<=\\()\\d{1,3}[a-e]?[${dashes}]\\d{1,3}[a-e]?\\)`);
const rangeWordAt = anchored(`${space}(?:${rangeWord})${space}\\d`, 'i');

function jointOf(mark: string): Joint {
  if (mark === ':' || mark === '.' || mark === ',' || mark === ';') return mark;
  if (mark === '/') return 'and';
  return mark === '：' ? ':' : mark === '(' ? 'space' : 'range';
}

function digitStep(
  joint: Joint,
  loose: boolean,
  unit: Step['unit'],
  start: number,
  match: RegExpExecArray,
  group: number,
): Step {
  const digits = match[group]!;
  const digitsEnd = start + digits.length;
  const end = digitsEnd + match[group + 1]!.length;
  const glued = match[group + 2] !== undefined;
  return { joint, loose, unit, value: +digits, start, digitsEnd, end, glued, next: undefined };
}

function wordStep(joint: Joint, unit: Step['unit'], start: number, words: string): Step {
  const end = start + words.length;
  return {
    joint,
    loose: true,
    unit,
    value: valueOfNumberWords(words),
    start,
    digitsEnd: end,
    end,
    glued: false,
    next: undefined,
  };
}
