import { versesBeside } from '../psalms/psalmNumbering';
import { referenceExists, referenceProblem } from '../reference';
import { compareReferences } from '../referenceSpan';
import type { Scan } from './Scan';
import { candidatesIn } from './candidates';
import { anchored, dashes, letters, someSpace, space } from './characters';
import { ofWord, rangeWord, verseWord } from './connectives';
import { isListedTime, isProse } from './prose/isProse';
import { leadInOf } from './prose/leadIn';
import { openingAt, type Opening } from './openings';
import { NumberReader, type Passage } from './NumberReader';
import { markRuns, type ListedReference } from './runs';

export interface FoundReference extends ListedReference {
  start: number;
  /** The rest of the note made it a reference, as with "v. 22". */
  inContext?: true;
}

const rangeGap = new RegExp(`^${someSpace}(?:[${dashes}]|${rangeWord})${someSpace}$`, 'i');
const versesBefore = anchored(
  `(?<=(?<![${letters}])((?:${verseWord})\\.?${someSpace}(\\d{1,3})` +
    `(?:${someSpace}(?:[${dashes}]|${rangeWord})${someSpace}(\\d{1,3}))?${space}(?:${ofWord})${space}))`,
  'i',
);

/** A lenient scan also returns passages that do not exist, so that the caller can say why. */
export function scanText(scan: Scan, doubted?: FoundReference[]): FoundReference[] {
  const found: FoundReference[] = [];
  for (const { word, gap, at } of candidatesIn(scan.text)) {
    const opening = at < scan.floor ? null : openingAt(scan, word, gap, at);
    if (opening) readOpening(scan, opening, found, doubted);
  }
  return found;
}

function readOpening(
  scan: Scan,
  opening: Opening,
  found: FoundReference[],
  doubted?: FoundReference[],
): void {
  const { step, nameEnd } = opening;
  let { mention } = opening;
  let reader = new NumberReader(scan, mention.book);
  let passage: Passage | null = reader.first(step);
  if (mention.rival && !referenceExists(passage.reference)) {
    const rivalReader = new NumberReader(scan, mention.rival.book);
    const rival = rivalReader.first(step);
    const isSameName = mention.rival.start === mention.start;
    const isBetter = isSameName
      ? referenceExists(rival.reference) || referenceProblem(passage.reference)
      : referenceExists(rival.reference) &&
        referenceProblem(passage.reference) &&
        isAfterLabel(scan, mention.start);
    if (isBetter) [mention, reader, passage] = [mention.rival, rivalReader, rival];
  }
  const first = { start: mention.start, end: passage.last.end, reference: passage.reference };
  if (!scan.lenient && referenceProblem(passage.reference)) return;
  if (!scan.lenient && isProse(scan, mention, passage)) {
    if (mention.ambiguity === 'person') scan.personEnd = first.end;
    doubted?.push(first);
    return;
  }

  if (first.reference.verseStart === null) takeVersesBefore(scan, first);
  if (!joinRange(scan.text, found.at(-1), first)) found.push(first);
  const listStart = found.length - 1;
  while ((passage = reader.next(passage))) {
    if (!scan.lenient && (referenceProblem(passage.reference) || isListedTime(scan, passage)))
      break;
    found.push({ start: passage.first.start, end: passage.last.end, reference: passage.reference });
  }
  if (found.length > listStart + 1) markRuns(scan.text, found.slice(listStart));
  const last = found.at(-1)!;
  scan.floor = last.end = Math.max(last.end, nameEnd ?? 0);
}

/** "Reason 2 John 10:10", but not "Read 2 John 10:10", which is a slip. */
function isAfterLabel(scan: Scan, start: number): boolean {
  return (
    start > 0 && scan.text[start - 1] === ' ' && !/reading|pointer/.test(leadInOf(scan, start))
  );
}

/** "verse 16 of John 3" */
function takeVersesBefore({ text, floor, psalms }: Scan, found: FoundReference): void {
  const match = versesBefore(text, found.start);
  if (!match || found.reference.chapterEnd || found.start - match[1]!.length < floor) return;
  const verses = {
    ...found.reference,
    verseStart: +match[2]!,
    verseEnd: match[3] ? +match[3] : null,
  };
  const reference = versesBeside(found.reference, verses, psalms);
  if (!referenceProblem(reference))
    Object.assign(found, { reference, start: found.start - match[1]!.length });
}

/** "Job 1:1-Job 1:3" is one passage. */
function joinRange(
  text: string,
  previous: FoundReference | undefined,
  next: FoundReference,
): boolean {
  if (previous?.reference.bookCode !== next.reference.bookCode || next.start - previous.end > 12)
    return false;
  const [from, to] = [previous.reference, next.reference];
  const arePoints = [from, to].every((end) => end.verseEnd === null && !end.chapterEnd);
  const areAlike = (from.verseStart === null) === (to.verseStart === null);
  if (!arePoints || !areAlike || compareReferences(from, to) >= 0) return false;
  if (!rangeGap.test(text.slice(previous.end, next.start))) return false;
  from.verseEnd = to.verseStart;
  if (to.chapter > from.chapter) from.chapterEnd = to.chapter;
  previous.end = next.end;
  return true;
}
