import type { Note } from '@notebook/model';
import type { Clock } from '../../ports';
import type { HistoryStore } from './HistoryStore';

/** A note left open this long without an edit starts a new sitting. */
const breakMs = 30 * 60_000;
/** A deletion is large from this many characters, or from half of a note that is not tiny. */
const large = { always: 200, ifHalf: 20 };

/** Watches one open note's edits, and keeps a version before those worth going back on. */
export class Sitting {
  private lastEditAt = -Infinity;
  private lastBody = '';
  /** Holding the delete key is one deletion, however many saves it spans. */
  private deletion: { from: Note; length: number; isKept: boolean } | null = null;

  constructor(
    private readonly history: HistoryStore,
    private readonly clock: Clock,
  ) {}

  /** For a new note, which has no earlier state to keep. */
  begin(): void {
    this.lastEditAt = this.clock.now();
  }

  beforeStoring(stored: Note, edited: Note): void {
    const isNewSitting = this.clock.now() - this.lastEditAt > breakMs;
    this.begin();
    if (isNewSitting) this.history.keep(stored, 'sitting');

    const removed = removedLength(stored.body, edited.body);
    // A merge or a restore in between may have brought words too.
    if (isNewSitting || stored.body !== this.lastBody) this.deletion = null;
    this.lastBody = edited.body;
    const deletion = (this.deletion ??= { from: stored, length: 0, isKept: isNewSitting });
    deletion.length += removed;
    const least = Math.min(large.always, Math.max(large.ifHalf, deletion.from.body.length / 2));
    if (!deletion.isKept && deletion.length >= least) {
      deletion.isKept = true;
      this.history.keep(deletion.from, 'deletion');
    }
    // New words end it, since the version from before it began does not have them.
    if (edited.body.length > stored.body.length - removed) this.deletion = null;
  }
}

/** The length of the old text between what the two texts start with and what they end with. */
function removedLength(before: string, after: string): number {
  const shorter = Math.min(before.length, after.length);
  const head = longest(shorter, (from, to) => before.slice(from, to) === after.slice(from, to));
  const fromEnd = (text: string, from: number, to: number) =>
    text.slice(text.length - to, text.length - from);
  const tail = longest(
    shorter - head,
    (from, to) => fromEnd(before, from, to) === fromEnd(after, from, to),
  );
  return before.length - head - tail;
}

/** Bisects, so that the engine compares whole slices: a loop over characters is slow on a phone. */
function longest(most: number, isSame: (from: number, to: number) => boolean): number {
  let same = 0;
  while (same < most) {
    const middle = Math.ceil((same + most) / 2);
    if (isSame(same, middle)) same = middle;
    else most = middle - 1;
  }
  return same;
}
