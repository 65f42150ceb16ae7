import type { BookMention } from '../bookMention';
import type { Passage } from '../NumberReader';
import type { Scan } from '../Scan';
import { isAmount } from './isAmount';
import { isTimeOrDecimal } from './isTimeOrDecimal';
import { isMachineText } from './machineText';
import { Suspect } from './Suspect';
import { clockSuffixAt } from './times';

/** Whether what looks like a book and a passage is an amount, a time, an address or a code. */
export function isProse(scan: Scan, mention: BookMention, passage: Passage): boolean {
  const { first, verse, last } = passage;
  if (isMachineText(scan, mention.start, last.end)) return true;
  const isSpelledOut = verse?.unit || (first.unit && !first.glued);
  if (isSpelledOut) return false;
  const suspect = new Suspect(scan, mention, passage);
  if (mention.isGuess && !verse && mention.ambiguity !== 'none') return true;
  return verse ? isTimeOrDecimal(suspect, verse) : isAmount(suspect);
}

/** The second item of "John 3:16, 10:30 am". */
export function isListedTime({ text }: Scan, { first, verse }: Passage): boolean {
  return first.value <= 24 && clockSuffixAt(text, (verse ?? first).digitsEnd) !== null;
}
