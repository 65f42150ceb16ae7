import { anchored, dashes, someSpace, space } from '../characters';
import {
  closesPhrase,
  followingOf,
  namesDocument,
  opensNextBook,
  type Following,
} from '../following';
import { stepAfter, type Step } from '../steps';
import { isWithinCode } from './machineText';
import type { Suspect } from './Suspect';
import { clockSuffixAt, timeOfDayAt } from './times';

const score = `${someSpace}[x×${dashes}]${someSpace}\\d`;
const phoneNumber = `${space}(?:\\d{3}|\\(\\d{2,3}\\) ?\\d)|(?:${space}\\d+){2}`;
const moreDigitsAt = anchored(`${score}|${phoneNumber}|,? (?:19|20)\\d\\d(?!\\d)`);
const acronym = /^[A-Z]{2,3}$/;

/** A name and a bare number are weak evidence, the weaker the more else the name can mean. */
export function isAmount(suspect: Suspect): boolean {
  const { scan, mention, passage } = suspect;
  const following = followingOf(scan, lastOfPair(suspect, passage.last));
  if (
    following === 'unit' ||
    isOtherKindOfNumber(suspect) ||
    suspect.leadIn === 'place' ||
    isCode(suspect)
  )
    return true;
  if (mention.ambiguity === 'none') return isPlainNameCounting(suspect, following);
  if (mention.ambiguity === 'particle') return isParticle(suspect, following);
  if (suspect.leadIn === 'reading') return suspect.isLowerCase && following === 'things';
  if (mention.ambiguity === 'calendar') return true;
  const isIntroduced =
    suspect.leadIn === 'study' || (suspect.leadIn === 'pointer' && !mention.isAbbreviation);
  if (isIntroduced && !suspect.isLowerCase) return false;
  if (mention.ambiguity === 'label' || suspect.leadIn === 'person') return true;
  return (
    isItemOfOtherList(suspect) || countsWhatFollows(suspect, following) || isEverydayWord(suspect)
  );
}

/** "Daniel 8, Ester 5" after the first was a person, "Brasil 500, Ap. 12" and "Ex. 1: o pai" */
function isItemOfOtherList({ scan, mention, passage, leadIn }: Suspect): boolean {
  if (mention.ambiguity === 'person') return mention.start - (scan.personEnd ?? -9) <= 2;
  if (mention.ambiguity !== 'word' || !mention.isAbbreviation) return false;
  const isExample = /^ex$/i.test(mention.word) && scan.text[passage.last.end] === ':';
  return (
    (isExample && passage.last.value < 6) || (leadIn === 'number' && /^apt?$/i.test(mention.word))
  );
}

/** In "Mark 2 or 3 pages" the words after the 3 speak for both numbers. */
function lastOfPair({ scan }: Suspect, step: Step): Step {
  const next = stepAfter(scan.text, step);
  const isPair =
    (next?.joint === 'and' || next?.joint === 'range') && next.value === step.value + 1;
  return isPair && !/[-–—]/.test(scan.text.slice(step.end, next.start)) ? next : step;
}

/** "Mateus 18h30", "Juan 4 pm", "Lucas 11-5555", and "Mark 3b", since only verses and psalms have parts. */
function isOtherKindOfNumber({ scan, mention, passage, runsIntoLongerNumber }: Suspect): boolean {
  const { first } = passage;
  const hasPart = /^[a-e]+$|^s$/i.test(scan.text.slice(first.digitsEnd, first.end));
  const { maxChapters, code } = mention.book;
  if (first.glued || (hasPart && maxChapters > 1 && code !== 'PSA')) return true;
  return runsIntoLongerNumber || clockSuffixAt(scan.text, first.end) !== null;
}

/** "PS5" and "mark12", but not "Ps23". */
function isCode(suspect: Suspect): boolean {
  const { scan, mention, passage } = suspect;
  if (!scan.text.endsWith(mention.word, passage.first.start)) return false;
  if (isWithinCode(scan.text, mention.start, passage.first.digitsEnd)) return true;
  const isHandle = suspect.isLowerCase && mention.ambiguity !== 'none';
  return (isHandle || acronym.test(mention.word)) && passage.first.value < 20 && !suspect.isCued;
}

/** "PS 2 more things", "os romanos 3 legiões" */
function isPlainNameCounting(suspect: Suspect, following: Following): boolean {
  const { word, isAbbreviation } = suspect.mention;
  const isDoubtful = suspect.isLowerCase
    ? isAbbreviation || suspect.leadIn === 'determiner'
    : word === 'PS';
  return isDoubtful && following === 'things' && !suspect.isCued;
}

/** "os 12 discípulos" and "Is 3 enough?", but not "The servant in Is 53". */
function isParticle(suspect: Suspect, following: Following): boolean {
  if (suspect.isLowerCase || following === 'things' || following === 'unsure') return true;
  if (suspect.opensQuestion) return true;
  const capitalIsChosen = suspect.leadIn !== 'opening' && !acronym.test(suspect.mention.word);
  // Otherwise only a number too high to count people or hours makes it a book.
  return !capitalIsChosen && suspect.passage.first.value <= (following === 'nothing' ? 12 : 39);
}

/** "Marcos 2 pizzas", "Ex. 4 on the worksheet", "Santiago 2 - 1", "Tiago 5 da tarde" */
function countsWhatFollows(suspect: Suspect, following: Following): boolean {
  const { scan, mention, passage } = suspect;
  const { ambiguity } = mention;
  if (ambiguity === 'noun' && !suspect.isLowerCase && suspect.leadIn !== 'opening') return false;
  if (following === 'things' && suspect.leadIn !== 'clause' && !isHeading(suspect)) return true;
  // A name that opens a clause is its subject, so a verb follows. But "Mark" may be the verb.
  const isSubject =
    suspect.leadIn === 'clause' || (suspect.leadIn === 'opening' && ambiguity !== 'word');
  if (following === 'unsure' && !isSubject) return true;
  if (ambiguity === 'word' && namesDocument(scan.text, passage.last)) return true;
  if (moreDigitsAt(scan.text, passage.last.end) && !startsSomethingNew(suspect)) return true;
  return timeOfDayAt(scan.text, passage.last.end) !== null;
}

/** "Daniel 1–6 stories", "Ap 21 novos céus": few amounts are so wide or so high. */
function isHeading({ mention, passage, isLowerCase }: Suspect): boolean {
  const { first, last } = passage;
  const isHigh = mention.isAbbreviation && mention.ambiguity === 'word' && first.value > 12;
  return !isLowerCase && (last.value - first.value > 2 || isHigh);
}

/** After "John 3", neither "- 2 lessons" nor "- 1 John 4" is the rest of a score. */
function startsSomethingNew({ scan, passage }: Suspect): boolean {
  const next = stepAfter(scan.text, passage.last);
  if (!next?.loose) return false;
  return opensNextBook(scan, next) || followingOf(scan, next) !== 'nothing';
}

/** "los hechos 2 y 3", "handout rev 2", but not "in numbers 6" or "sal 23". */
function isEverydayWord(suspect: Suspect): boolean {
  const { scan, mention, passage, leadIn } = suspect;
  if (!suspect.isLowerCase || mention.ambiguity === 'person') return false;
  if (mention.ambiguity === 'noun') return leadIn === 'determiner';
  if (!mention.isAbbreviation && suspect.isCued) return false;
  const standsOut = mention.isAbbreviation ? passage.first.value > 20 : leadIn === 'opening';
  return !(standsOut && closesPhrase(scan.text, passage.last));
}
