import type { BookMention, Scan } from './bookMention';
import { anchored, dashes, letter, someSpace, space, wordEnd } from './characters';
import { closesPhrase, followingOf, namesDocument, opensNextBook } from './following';
import { leadInOf, type LeadIn } from './leadIn';
import { isMachineText, isWithinCode } from './machineText';
import { isTranslationAt, type Passage } from './readNumbers';
import { stepAfter, type Step } from './steps';

const untilHour = `(?:(?:[${dashes}]|(?<=[:.]\\d[05])${someSpace}(?:[${dashes}]|to|until|a|às|até)${someSpace})\\d\\d?(?:[:.h]\\d\\d)?)?`;
const clockSuffixAt = anchored(
  `${untilHour}${someSpace}(?:a\\.? ?m(?! I\\b)|p\\.? ?m|h(?:rs?|s|oras?)?|o['’]clock)${wordEnd}|:\\d\\d(?!\\d|:)`,
  'i',
);
const timeOfDayAt = anchored(
  `${untilHour}${space}(?:d[ae] (?:la )?(?:manh[aã]|ma[nñ]ana|tarde|noite|noche)|in the (?:morning|afternoon|evening)|sharp|en punto|em ponto|[ECMP][SD]T|GMT|UTC)${wordEnd}`,
  'i',
);
const longerNumberAt = anchored(`[.${dashes}]\\d{4}|\\.\\d+\\.\\d{4}`);
const moreDigitsAt = anchored(
  `${someSpace}[x×${dashes}]${someSpace}\\d|${space}(?:\\d{3}|\\(\\d{2,3}\\) ?\\d)|(?:${space}\\d+){2}|,? (?:19|20)\\d\\d(?!\\d)`,
);
const questionAt = anchored(`(?:${space}${letter}{1,20}){0,8}\\?`);
const shouted = /^(?:[A-Z]{2,3})$/;

/** Whether what looks like a book and a passage is an amount, a time, an address or a code. */
export function isProse(scan: Scan, mention: BookMention, passage: Passage): boolean {
  if (isMachineText(scan, mention.start, passage.last.end)) return true;
  if (passage.verse?.unit || (passage.first.unit && !passage.first.glued)) return false;
  if (passage.verse) return isProseWithVerse(scan, mention, passage, passage.verse);
  return isProseWithoutVerse(scan, mention, passage);
}

/** "John 3:16, 10:30 am" */
export function isListedTime({ text }: Scan, { first, verse }: Passage): boolean {
  return first.value <= 24 && clockSuffixAt(text, (verse ?? first).digitsEnd) !== null;
}

function isProseWithVerse(
  scan: Scan,
  mention: BookMention,
  passage: Passage,
  verse: Step,
): boolean {
  const { text } = scan;
  const { ambiguity } = mention;
  const hour = passage.first.value;
  const isClock =
    hour <= 24 && verse.value < 60 && verse.digitsEnd - verse.start === 2 && !verse.loose;
  const isDecimal = verse.joint !== ':';
  if (isClock && clockSuffixAt(text, verse.digitsEnd)) return true;
  if (verse.glued && !isTranslationAt(text, verse) && (isDecimal || ambiguity !== 'none'))
    return true;
  if (isDecimal && !verse.loose && passage.last === verse) {
    if (followingOf(scan, verse) === 'unit' || longerNumberAt(text, verse.end)) return true;
  }
  if (ambiguity === 'none') return false;

  const leadIn = leadInOf(scan, mention.start);
  const isLowerCase = mention.word === mention.word.toLowerCase();
  const isRoundTime = isClock && verse.value % 15 === 0;
  if (leadIn === 'reading') return ambiguity === 'particle' && isLowerCase && isRoundTime;
  if (isClock && verse.value % 5 === 0 && timeOfDayAt(text, verse.digitsEnd)) return true;
  if (leadIn === 'person' && (isDecimal || (isClock && verse.value % 5 === 0))) return true;
  if (leadIn === 'place' && isDecimal) return true;
  switch (ambiguity) {
    case 'calendar':
      return isRoundTime || verse.loose || (isClock && leadIn === 'number');
    case 'particle':
      if (!isLowerCase)
        return isClock && verse.value % 5 === 0 && questionAt(text, verse.end) !== null;
      if (hour > 24 && !isDecimal) return false;
      return isRoundTime || (leadIn !== 'pointer' && leadIn !== 'opening');
    case 'word':
    case 'label':
    case 'noun':
      if (!isLowerCase || isCue(leadIn)) return false;
      if (leadIn === 'determiner') return isDecimal || isRoundTime;
      // "rev 2.1", "sal 2,5"
      return (
        isDecimal &&
        ambiguity !== 'noun' &&
        hour <= 12 &&
        verse.value < 10 &&
        passage.last === verse
      );
    default:
      return false;
  }
}

function isProseWithoutVerse(scan: Scan, mention: BookMention, { first, last }: Passage): boolean {
  const { text } = scan;
  const { ambiguity, word, isAbbreviation } = mention;
  const isVerse = mention.book.maxChapters === 1;
  const hasSuffix =
    first.end > first.digitsEnd && !/f|ss/.test(text.slice(first.digitsEnd, first.end));
  if (first.glued || (hasSuffix && !isVerse)) return true;
  if (clockSuffixAt(text, first.end) || longerNumberAt(text, last.end)) return true;
  const following = followingOf(scan, lastOfAmount(scan, last));
  if (following === 'unit') return true;

  const leadIn = leadInOf(scan, mention.start);
  if (leadIn === 'place') return true;
  const isLowerCase = word === word.toLowerCase();
  if (text.startsWith(word, first.start - word.length)) {
    if (isWithinCode(text, mention.start, last.end)) return true;
    const isHandle = isLowerCase && ambiguity !== 'none';
    if ((isHandle || shouted.test(word)) && first.value < 20 && !isCue(leadIn)) return true;
  }
  if (ambiguity === 'none') {
    // "PS 2 more things", "os romanos 3 legiões"
    const isDoubtful = isLowerCase ? isAbbreviation || leadIn === 'determiner' : word === 'PS';
    return isDoubtful && following === 'things' && !isCue(leadIn);
  }

  if (ambiguity === 'particle') {
    if (
      isLowerCase ||
      following === 'things' ||
      following === 'unsure' ||
      questionAt(text, last.end)
    )
      return true;
    // Where a sentence starts, the capital says nothing.
    const isInside = leadIn !== 'opening' && !shouted.test(word);
    return !isInside && first.value <= 12
      ? true
      : !isInside && following !== 'nothing' && first.value < 40;
  }
  if (leadIn === 'reading') return isLowerCase && following === 'things';
  if (ambiguity === 'calendar') return true;
  if (leadIn === 'study' && !isLowerCase) return false;
  if (leadIn === 'pointer' && !isAbbreviation && !isLowerCase) return false;
  if (ambiguity === 'label' || leadIn === 'person') return true;
  // A heading's words may be plural too, and few amounts are a wide range or follow an abbreviation.
  const isHeading =
    !isLowerCase &&
    (last.value - first.value > 2 || (isAbbreviation && ambiguity === 'word' && first.value > 12));
  if (following === 'things' && !isHeading) return true;
  // A name that opens a clause is its subject, so a verb follows. But "Mark" may be the verb.
  if (following === 'unsure' && (leadIn !== 'opening' || ambiguity === 'word')) return true;
  if (ambiguity !== 'person' && namesDocument(text, last)) return true;
  if (moreDigitsAt(text, last.end) && !startsTitle(scan, last)) return true;
  if (timeOfDayAt(text, last.end)) return true;
  if (!isLowerCase || ambiguity === 'person') return false;
  if (ambiguity === 'noun') return leadIn === 'determiner';
  if (!isAbbreviation && isCue(leadIn)) return false;
  return !(closesPhrase(text, last) && (isAbbreviation ? first.value > 20 : leadIn === 'opening'));
}

function isCue(leadIn: LeadIn): boolean {
  return leadIn === 'reading' || leadIn === 'study' || leadIn === 'pointer';
}

/** In "Mark 2 or 3 pages" the words after the 3 speak for both numbers. */
function lastOfAmount(scan: Scan, step: Step): Step {
  const next = stepAfter(scan.text, step);
  const isPair =
    (next?.joint === 'and' || next?.joint === 'range') && next.value === step.value + 1;
  return isPair && !/[-–—]/.test(scan.text.slice(step.end, next.start)) ? next : step;
}

/** After "John 3", both "- 2 lessons" and "- 1 John 4" start something new, and are no score. */
function startsTitle(scan: Scan, step: Step): boolean {
  const next = stepAfter(scan.text, step);
  return (
    next !== null &&
    next.loose &&
    (opensNextBook(scan, next) || followingOf(scan, next) !== 'nothing')
  );
}
