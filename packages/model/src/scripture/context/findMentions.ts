import type { Book } from '../canon';
import { NumberReader, type Passage } from '../scanner/NumberReader';
import type { Scan } from '../scanner/Scan';
import { anchored, letters, someSpace, space } from '../scanner/characters';
import { chapterWord, ofWord, verseWord } from '../scanner/connectives';
import { isListedTime } from '../scanner/prose/isProse';
import type { FoundReference } from '../scanner/scanText';
import { firstStep, stepAfter, type Step } from '../scanner/steps';
import { isLookalike } from './isLookalike';
import type { Mention } from './Mention';

const unitBefore = anchored(
  `(?<=(?<![${letters}\\d/=#@-])((?:(${verseWord})|(${chapterWord}))\\.?${someSpace}))`,
  'i',
);
const ofChapterAt = anchored(`${space}(?:${ofWord})${space}(?:${chapterWord})\\.? ?(\\d+)`, 'i');
const bareStartAt = anchored(`(?<![^\\s(*_[])(?:\\d{1,3}[:.,]\\d|(?<=\\()\\d{1,3}[a-c]?[-–)])`);

/** Numbers are read before their book is known. Having no `chapters`, it takes "3; 7" for verses. */
const someBook = { code: '', chapters: 0, maxChapters: 150 } as Book;

/** The references without a book in one line, outside the stretches that have one. */
export function findMentions(
  scan: Scan,
  numberStarts: number[],
  named: FoundReference[],
  doubted: FoundReference[],
): Mention[] {
  const stretches = doubted[0] ? [...named, ...doubted].sort((a, b) => a.start - b.start) : named;
  const mentions: Mention[] = [];
  let next = 0;
  for (const at of numberStarts) {
    while (stretches[next] && stretches[next]!.end <= at) next++;
    const floor = Math.max(stretches[next - 1]?.end ?? 0, mentions.at(-1)?.end ?? 0);
    const ceiling = stretches[next]?.start ?? Infinity;
    const mention = at >= floor && at < ceiling && mentionAt({ ...scan, floor }, at, ceiling);
    if (mention) mentions.push(mention);
  }
  return mentions;
}

function mentionAt(scan: Scan, at: number, ceiling: number): Mention | null {
  const { text } = scan;
  const [, label = '', verseLabel, chapterLabel] = unitBefore(text, at) ?? [];
  const start = at - label.length;
  const step = start >= scan.floor && (label || bareStartAt(text, at)) && firstStep(text, at);
  if (!step || step.glued) return null;
  const reader = new NumberReader(scan, someBook);
  const isVerse = !chapterLabel && !comesBeforeVerse(text, step, verseLabel !== undefined);
  const first = isVerse ? reader.verses(step) : reader.first(step);
  if (first.last.end > ceiling || first.last.glued) return null;
  const mention: Mention = {
    start,
    end: first.last.end,
    label: label.trim().toLowerCase(),
    isVerse,
    first,
    items: [{ start, end: first.last.end, reference: first.reference }],
  };
  if (isLookalike(scan, mention)) return null;
  for (let item: Passage | null = first; (item = reader.next(item));) {
    if (item.last.end > ceiling || isListedTime(scan, item)) break;
    mention.end = item.last.end;
    mention.items.push({ start: item.first.start, end: mention.end, reference: item.reference });
  }
  if (isVerse) takeChapterAfter(text, mention);
  return mention;
}

function comesBeforeVerse(text: string, step: Step, isCalledVerse: boolean): boolean {
  const next = stepAfter(text, step);
  if (!next || next.loose) return false;
  return next.joint === ':' || (!isCalledVerse && next.joint !== 'range');
}

/** "verse 16 of chapter 3" */
function takeChapterAfter(text: string, mention: Mention): void {
  const match = ofChapterAt(text, mention.end);
  if (!match) return;
  for (const { reference } of mention.items) reference.chapter ||= +match[1]!;
  mention.isVerse = false;
  mention.items.at(-1)!.end = mention.end += match[0].length;
}
