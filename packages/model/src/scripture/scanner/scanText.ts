import { versesIn } from '../canon';
import { referenceProblem, type Reference } from '../reference';
import { compareReferences } from '../referenceSpan';
import type { Scan } from './Scan';
import { candidatesIn } from './candidates';
import { anchored, dashes, letters, someSpace, space } from './characters';
import { ofWord, rangeWord, verseWord } from './connectives';
import { isListedTime, isProse } from './prose/isProse';
import { openingAt, type Opening } from './openings';
import { NumberReader, type Passage } from './NumberReader';

export interface FoundReference {
  start: number;
  end: number;
  reference: Reference;
}

const rangeGap = new RegExp(`^${someSpace}(?:[${dashes}]|${rangeWord})${someSpace}$`, 'i');
const versesBefore = anchored(
  `(?<=(?<![${letters}])((?:${verseWord})\\.?${someSpace}(\\d{1,3})` +
    `(?:${someSpace}(?:[${dashes}]|${rangeWord})${someSpace}(\\d{1,3}))?${space}(?:${ofWord})${space}))`,
  'i',
);

/** A lenient scan also returns passages that do not exist, so that the caller can say why. */
export function scanText(scan: Scan): FoundReference[] {
  const found: FoundReference[] = [];
  for (const { word, gap, at } of candidatesIn(scan.text)) {
    const opening = at < scan.floor ? null : openingAt(scan, word, gap, at);
    if (opening) readOpening(scan, opening, found);
  }
  return found;
}

function readOpening(scan: Scan, opening: Opening, found: FoundReference[]): void {
  const { mention, step, nameEnd } = opening;
  let reader = new NumberReader(scan, mention.book);
  let passage: Passage | null = reader.first(step);
  if (mention.rival && !exists(passage.reference)) {
    const rivalReader = new NumberReader(scan, mention.rival);
    const rival = rivalReader.first(step);
    const isBetter = exists(rival.reference) || referenceProblem(passage.reference) !== null;
    if (isBetter) [reader, passage] = [rivalReader, rival];
  }
  if (!scan.lenient && (referenceProblem(passage.reference) || isProse(scan, mention, passage)))
    return;

  const first = { start: mention.start, end: passage.last.end, reference: passage.reference };
  if (first.reference.verseStart === null) takeVersesBefore(scan, first);
  if (!joinRange(scan.text, found.at(-1), first)) found.push(first);
  while ((passage = reader.next(passage))) {
    if (!scan.lenient && (referenceProblem(passage.reference) || isListedTime(scan, passage)))
      break;
    found.push({ start: passage.first.start, end: passage.last.end, reference: passage.reference });
  }
  const last = found.at(-1)!;
  scan.floor = last.end = Math.max(last.end, nameEnd ?? 0);
}

/** Verse counts choose between two books of one abbreviation, and never reject. */
function exists({
  bookCode,
  chapter,
  verseStart,
  verseEnd,
  chapterEnd = chapter,
}: Reference): boolean {
  return (
    (verseStart ?? 1) <= (versesIn(bookCode, chapter) ?? 0) &&
    (verseEnd ?? 1) <= (versesIn(bookCode, chapterEnd) ?? 0)
  );
}

/** "verse 16 of John 3" */
function takeVersesBefore({ text, floor }: Scan, found: FoundReference): void {
  const match = versesBefore(text, found.start);
  if (!match || found.reference.chapterEnd || found.start - match[1]!.length < floor) return;
  const reference = {
    ...found.reference,
    verseStart: +match[2]!,
    verseEnd: match[3] ? +match[3] : null,
  };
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
