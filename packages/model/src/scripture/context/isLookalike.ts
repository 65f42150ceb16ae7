import type { Scan } from '../scanner/Scan';
import { followingOf } from '../scanner/following';
import { isListedTime } from '../scanner/prose/isProse';
import { leadInOf } from '../scanner/prose/leadIn';
import { isMachineText } from '../scanner/prose/machineText';
import { timeOfDayAt } from '../scanner/prose/times';
import { stepAfter } from '../scanner/steps';
import * as clues from './clues';
import type { Mention } from './Mention';

const ofSomething = /^[*_)]* (?:of|from|de|del|do|da|deste|desse) (.{1,24})/;
const outlineItem = /^\s*(?:#|[-*•+] |\*\*|(?:\d{1,2}|[ivx]{1,4}|[a-z])[.)] )/i;
const afterTitle = /[*_"”»],? \(?$/;

/** Whether its own line shows the mention to be a hymn's verse, a time, a score or a version. */
export function isLookalike(scan: Scan, mention: Mention): boolean {
  const { start, end, label, isVerse, first } = mention;
  if (isMachineText(scan, start, end) || isListedTime(scan, first)) return true;
  const before = clues.wordsBefore(scan.text, start);
  const after = clues.wordsAfter(scan.text, end);
  const owner = ofSomething.exec(after)?.[1];
  if (owner && !clues.scripture.test(owner)) return true;
  if (/^vers[ií]c/.test(label)) return false;
  if (!label && followingOf(scan, first.last) === 'unit') return true;
  if (!label && (afterTitle.test(before) || clues.otherWork.test(before))) {
    // An outline's points are often in bold.
    if (!/\*\* \($/.test(before)) return true;
  }
  if (!isVerse) {
    return label && !first.verse
      ? clues.otherWork.test(`${before} ${after}`) ||
          (afterTitle.test(before) && !/\*\*/.test(before))
      : !label && isOtherPair(scan, mention, before, after);
  }
  if (!label) return !isOutlineRange(scan.text, before, after);
  if (mayBeSung(mention) && clues.song.test(`${before} ${after}`)) return true;
  return isVersionOrMatch(scan, mention, before);
}

/** No hymn has a ninth verse. */
export function mayBeSung({ label, first }: Mention): boolean {
  return first.last.value <= 8 && !/^vers[ií]c/.test(label);
}

/** "6:30" may be a time, while "6:3", "45:15" and "6:30-34" are none. */
export function mayBeTime({ label, first: { first, verse, last } }: Mention): boolean {
  if (label || !verse || first.value > 24 || verse.value > 59) return false;
  const endsAsTime = last === verse || last.joint !== 'range';
  return verse.end - verse.start === 2 && verse.digitsEnd === verse.end && endsAsTime;
}

/** "deck v3", "v2.5", "5 vs 5", and "ver 3", which is "see 3". */
function isVersionOrMatch(scan: Scan, { label, first }: Mention, before: string): boolean {
  if (label === 'ver') return scan.language !== 'en';
  if (!/^vs?\.?$/.test(label)) return false;
  const next = stepAfter(scan.text, first.first);
  if (next?.joint === '.' && !next.loose && !label.endsWith('.')) return true;
  if (/(?:^|\s)\d+ ?$/.test(before)) return true;
  if (label === 'v') return clues.version.test(clues.lastWords(before, 4));
  return /[a-z] $/.test(before) && /^(?:things|unit)$/.test(followingOf(scan, first.last));
}

/** A time, a ratio or a decimal. */
function isOtherPair(scan: Scan, mention: Mention, before: string, after: string): boolean {
  const { verse, last } = mention.first;
  if (!verse || timeOfDayAt(scan.text, last.end)) return true;
  const isBracketed = /\((?:[a-z]{2,7}\.? )?$/.test(before);
  if (verse.joint !== ':') {
    const isWhole = isBracketed && /^[);,]/.test(after);
    return !isWhole || (scan.language === 'en' && last === verse);
  }
  if (mayBeTime(mention)) {
    if (/\b(?:at|by|as|las?|until|ate|hasta) $/.test(before)) return true;
    if (clues.clock.test(verse.value % 5 ? clues.lastWords(before, 3) : `${before} ${after}`))
      return true;
  }
  if (isBracketed || last !== verse) return false;
  return !/^(?:opening|pointer|reading|study)$/.test(leadInOf(scan, mention.start));
}

/** "II. Use the equipment (13-17)" */
function isOutlineRange(text: string, before: string, after: string): boolean {
  if (!outlineItem.test(text.slice(0, 20)) || !after.startsWith(')')) return false;
  return !clues.tally.test(clues.lastWords(before, 2));
}
