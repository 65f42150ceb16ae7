import { referenceExists } from '../../reference';
import { closesPhrase, followingOf } from '../following';
import { isTranslationAt } from '../NumberReader';
import type { Step } from '../steps';
import type { Suspect } from './Suspect';
import { clockSuffixAt, timeOfDayAt } from './times';

/** What else a chapter and verse could be. */
interface Shape {
  isDecimal: boolean;
  isClock: boolean;
  /** Such as people make appointments for: ten past, half past. */
  isRoundTime: boolean;
  isQuarterHour: boolean;
}

/** Two joined numbers are good evidence of a reference, so it takes a clear sign to reject them. */
export function isTimeOrDecimal(suspect: Suspect, verse: Step): boolean {
  const { scan, mention, passage } = suspect;
  const shape = shapeOf(passage.first, verse);
  if (mention.isGuess && isWeakGuess(suspect, shape)) return true;
  const isPlainName = mention.ambiguity === 'none';
  // "Dan 5:30pm", "Lucas 2,5kg", "Lucas 10,50 reais"
  if (shape.isClock && clockSuffixAt(scan.text, verse.digitsEnd)) return true;
  if (verse.glued && !isTranslationAt(scan.text, verse) && (shape.isDecimal || !isPlainName))
    return true;
  if (shape.isDecimal && !verse.loose && passage.last === verse) {
    if (followingOf(scan, verse) === 'unit' || suspect.runsIntoLongerNumber) return true;
  }
  if (isPlainName) return false;
  if (verse.joint === 'range' || verse.joint === 'space') {
    if (isScoreOrDate(suspect, verse)) return true;
  }
  if (suspect.leadIn === 'reading') {
    // "the reading is 10:30"
    return mention.ambiguity === 'particle' && suspect.isLowerCase && shape.isQuarterHour;
  }
  return isAppointmentOrPrice(suspect, verse, shape) || hasItsOtherMeaning(suspect, verse, shape);
}

/** "Joe 2:30" and "Daniela 10:15" are appointments, whatever books they resemble. */
function isWeakGuess(suspect: Suspect, { isRoundTime, isDecimal }: Shape): boolean {
  const { mention, passage, leadIn } = suspect;
  if (!referenceExists(passage.reference) || leadIn === 'person' || leadIn === 'place') return true;
  const isNumbered = mention.book.code[0]! <= '3';
  const isLong = mention.word.length > 5 && mention.ambiguity !== 'person';
  const isRange = passage.last !== passage.verse && passage.last.joint === 'range';
  const isNoWord = !/.[aeiouyáéíóúãê]/i.test(mention.word);
  const isVouchedFor =
    isNumbered || isLong || isNoWord || isRange || suspect.isCued || suspect.isSetOff;
  return !isVouchedFor && (isRoundTime || (isDecimal && passage.verse!.value % 5 === 0));
}

function shapeOf(chapter: Step, verse: Step): Shape {
  const hasTwoDigits = verse.digitsEnd - verse.start === 2;
  const isClock = chapter.value <= 24 && verse.value < 60 && hasTwoDigits && !verse.loose;
  return {
    isDecimal: verse.joint !== ':',
    isClock,
    isRoundTime: isClock && verse.value % 5 === 0,
    isQuarterHour: isClock && verse.value % 15 === 0,
  };
}

/** "John 21-15 in the second set", "Juan 14-10", "call john 3 16 now" */
function isScoreOrDate(suspect: Suspect, verse: Step): boolean {
  const { scan, leadIn, isCued, mention } = suspect;
  if (isCued) return false;
  if (leadIn === 'person' || leadIn === 'place') return true;
  const isName =
    mention.ambiguity === 'person' || mention.ambiguity === 'noun' || mention.ambiguity === 'word';
  if (verse.joint === 'space') return !isName && !closesPhrase(scan.text, verse);
  const isMonth =
    verse.value <= 12 &&
    leadIn !== 'opening' &&
    /\w $/.test(scan.text.slice(mention.start - 2, mention.start));
  // English has scores in this form, and hardly any references.
  const standsAlone = suspect.isSetOff || (leadIn === 'opening' && closesPhrase(scan.text, verse));
  return !isName || isMonth || (scan.language === 'en' && !standsAlone);
}

/** "Marcos 6:30 de la tarde", "Lunch with John 12:30", "Paguei ao Daniel 10,50", "Draft Rev 2.1" */
function isAppointmentOrPrice(
  { scan, leadIn, passage }: Suspect,
  verse: Step,
  shape: Shape,
): boolean {
  if (shape.isRoundTime && (leadIn === 'person' || timeOfDayAt(scan.text, verse.digitsEnd)))
    return true;
  const isPrice = verse.value % 5 === 0 || !referenceExists(passage.reference);
  return shape.isDecimal && (leadIn === 'place' || (leadIn === 'person' && isPrice));
}

function hasItsOtherMeaning(suspect: Suspect, verse: Step, shape: Shape): boolean {
  const { mention, passage, leadIn, isLowerCase } = suspect;
  const { isDecimal, isQuarterHour } = shape;
  const chapter = passage.first.value;
  if (mention.ambiguity === 'person') return false;
  if (mention.ambiguity === 'calendar') {
    // "Jue 19:30", "Mar 5, 6", "12 Mar 10:20"
    if (!referenceExists(passage.reference) || clockSuffixAt(suspect.scan.text, verse.digitsEnd))
      return true;
    if (leadIn !== 'occasion' && (suspect.isCued || suspect.isSetOff))
      return shape.isClock && verse.value === 30;
    const isRange = passage.last !== verse;
    return isQuarterHour || (verse.loose && !isRange) || (shape.isClock && leadIn === 'number');
  }
  if (mention.ambiguity === 'particle') {
    // "Is 10:30 ok?" and "the ratio is 3:1", but "like is 40:31" can be no time.
    if (!isLowerCase) return shape.isRoundTime && suspect.opensQuestion;
    if (chapter > 24 && !isDecimal) return false;
    return isQuarterHour || (leadIn !== 'pointer' && leadIn !== 'opening');
  }
  if (!isLowerCase || suspect.isCued) return false;
  // "the numbers 3,5", "rev 2.1"
  if (leadIn === 'determiner') return isDecimal || isQuarterHour;
  const isSmallDecimal = isDecimal && chapter <= 12 && verse.value < 10 && passage.last === verse;
  return isSmallDecimal && mention.ambiguity !== 'noun';
}
