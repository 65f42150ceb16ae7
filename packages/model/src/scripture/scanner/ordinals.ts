import type { Entry } from '../names/lexicon';
import { anchored, foldWord, letters, someSpace, space, spaces, wordBefore } from './characters';
import { ordinal, titleWord } from './connectives';
import type { Scan } from './Scan';
import { countingLabels, months } from './words';

const titles = `(?:(?<![${letters}\\d])(?:${titleWord})${space}){0,7}`;
const ordinalAndTitles = anchored(
  `(?<=(?<![${letters}\\d]|\\d[:./])((?:${ordinal})([.*_${spaces}]{0,7})(${titles})))`,
  'i',
);
const namesALetter = new RegExp(`^(?:|de${someSpace}|.*(?:carta|ep[ií]st|letter).*)$`, 'i');

/** The ordinal that belongs to the name at `nameStart`, however it is written. */
export function ordinalBefore(
  scan: Scan,
  entry: Entry,
  nameStart: number,
): { value: number; start: number } | null {
  const match = ordinalAndTitles(scan.text, nameStart);
  if (!match) return null;
  const typed = (match[2] ?? match[3] ?? match[4])!;
  const [gap, between] = [match[5]!, match[6]!];
  const start = nameStart - match[1]!.length;
  if (start < scan.floor) return null;
  const isBareDigit = typed.length === 1 && typed <= '3';
  const isBookWithout = entry.books[0] !== undefined;
  if (isBookWithout) {
    // "1. João 15:5" is an item of a list, and "segundo João" is "according to John".
    if (isBareDigit && ((gap.length > 1 && gap[0] === '.') || !namesALetter.test(between)))
      return null;
    if (typed.toLowerCase() === 'segundo' && entry.books[3]) return null;
  }
  if (isBareDigit && gap !== '' && (isBookWithout || entry.ambiguity === 'word')) {
    // "Day 1 John 1", "Part 2 ch 3"
    const label = foldWord(wordBefore(scan.text, start)?.[1] ?? '');
    if (countingLabels.has(label) || months.has(label)) return null;
  }
  return { value: match[2] ? 1 : match[3] ? 2 : 3, start };
}
