import type { Scan } from '../scanner/Scan';
import { anchored, foldWord } from '../scanner/characters';
import { followingOf } from '../scanner/following';
import { isListedTime } from '../scanner/prose/isProse';
import { leadInOf } from '../scanner/prose/leadIn';
import { isMachineText } from '../scanner/prose/machineText';
import { timeOfDayAt } from '../scanner/prose/times';
import { stepAfter } from '../scanner/steps';
import * as clues from './clues';
import type { Mention } from './Mention';

// "Cap. 2 de muerte a vida" has no owner, since no article or title follows its "de".
const ownerAt = anchored(
  `[*_)]* (?:of|from|del|d[oa]|des[ts]e|de(?= (?:[^a-zà-ú]|(?:l[ao]s?|um|una?|sua?|seu|est?[ea]) ))) (.{1,24})`,
);
/** "Silent Night, verse 1", unless it is a point of an outline. */
const titleBefore = /(?:[A-Z][a-z]+ )(?:[a-z]{1,3} ){0,2}[A-Z][a-z]+(?:,|:) $/;
const outlinePoint = /^\s*(?:#|\*\*|(?:\d{1,2}|[ivx]{1,4}|[a-z])[.)] )/i;
const afterTitle = /[*_"”»],? \(?$/;

/** Whether its own line shows the mention to be a hymn's verse, a time, a score or a version. */
export function isLookalike(scan: Scan, mention: Mention): boolean {
  const { start, end, label, isVerse, first } = mention;
  if (isMachineText(scan, start, end) || isListedTime(scan, first)) return true;
  const before = clues.wordsBefore(scan.text, start);
  const after = clues.wordsAfter(scan.text, end);
  const owner = ownerAt(scan.text, end)?.[1];
  if (owner && !clues.scripture.test(foldWord(owner))) return true;
  if (/^vers[ií]c/.test(label)) return false;
  if (!label && followingOf(scan, first.last) === 'unit') return true;
  if (!label && (afterTitle.test(before) || clues.otherWork.test(before))) {
    // An outline's points are often in bold.
    if (!/\*\* \($/.test(before)) return true;
  }
  if (label && !first.verse && (!isVerse || mayBeSung(mention)) && followsTitle(scan.text, start))
    return true;
  if (!isVerse) {
    return label && !first.verse
      ? clues.otherWork.test(`${before} ${after}`) ||
          (afterTitle.test(before) && !/\*\*/.test(before))
      : !label && isOtherPair(scan, mention, before, after);
  }
  // "Use the equipment (13-17)"
  if (!label)
    return (
      !after.startsWith(')') ||
      clues.tally.test(before) ||
      clues.counted.test(clues.lastWords(before, 2))
    );
  if (mayBeSung(mention) && clues.song.test(`${before} ${after}`)) return true;
  return isVersionOrMatch(scan, mention, before);
}

function followsTitle(text: string, at: number): boolean {
  return (
    titleBefore.test(text.slice(Math.max(0, at - 50), at)) && !outlinePoint.test(text.slice(0, 20))
  );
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
    const isWhole = isBracketed
      ? /^[);,]/.test(after)
      : /\b(?:e[mn]|cf\.) $/.test(before) && verse.joint === '.';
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
