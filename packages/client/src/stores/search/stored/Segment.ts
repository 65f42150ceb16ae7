import type { Note, Span } from '@notebook/model';
import type { Digest } from '../matching/Searchable';
import { everyMark, positionOf, unpackSpans, wordsIn, type StoredSegment } from './segmentFormat';

const termsRemembered = 32;

interface Candidates {
  marks: string;
  /** The term is one word or part of one, so they all hold it. */
  areSure: boolean;
}

/** Answers for those of its notes that are still as they were when it was written. */
export class Segment {
  readonly slots: readonly Slot[];
  currentCount = 0;
  private readonly candidatesByTerm = new Map<string, Candidates>();
  private readonly marksByBook = new Map<string, string[]>();
  private readonly marksByLabels = new WeakMap<ReadonlySet<string>, string>();

  constructor(
    readonly key: string,
    readonly stored: StoredSegment,
  ) {
    this.slots = stored.ids.map((id, at) => new Slot(this, at, id, stored.editions[at]!));
  }

  get outdatedIds(): string[] {
    if (this.currentCount === this.slots.length) return [];
    return this.slots.filter((slot) => !slot.isCurrent).map(({ id }) => id);
  }

  /** Without a chapter, those anywhere in the book. */
  countIn(bookCode: string, chapter?: number): number {
    const isWhole = this.currentCount === this.slots.length;
    return (isWhole ? this.marksIn(bookCode, chapter) : this.idsIn(bookCode, chapter)).length;
  }

  idsIn(bookCode: string, chapter?: number): string[] {
    const ids = [];
    for (const mark of this.marksIn(bookCode, chapter)) {
      const slot = this.slots[positionOf(mark)]!;
      if (slot.isCurrent) ids.push(slot.id);
    }
    return ids;
  }

  candidatesFor(term: string): Candidates {
    const known = this.candidatesByTerm.get(term);
    if (known) return known;
    const parts = wordsIn(term);
    let marks = everyMark;
    for (const part of parts) {
      const holders = this.marksOfWordsWith(part);
      marks = holders ? marks.filter((mark) => holders.includes(mark)) : [];
    }
    const candidates = { marks: marks.join(''), areSure: parts[0] === term };
    if (this.candidatesByTerm.size === termsRemembered) this.candidatesByTerm.clear();
    this.candidatesByTerm.set(term, candidates);
    return candidates;
  }

  marksWithAny(labelIds: ReadonlySet<string>): string {
    if (!this.marksByLabels.has(labelIds)) {
      const marks = this.stored.labels.map(([id, own]) => (labelIds.has(id) ? own : ''));
      this.marksByLabels.set(labelIds, marks.join(''));
    }
    return this.marksByLabels.get(labelIds)!;
  }

  private marksOfWordsWith(part: string): string {
    const { words } = this.stored;
    let marks = '';
    for (let at = words.indexOf(part); at >= 0;) {
      const space = words.indexOf(' ', at);
      const end = words.indexOf('\n', at);
      // Where it was marks that spelled it, the line's space is already behind.
      if (space > at && space < end) marks += words.slice(space + 1, end);
      at = words.indexOf(part, end);
    }
    return marks;
  }

  private marksIn(bookCode: string, chapter?: number): string {
    const places = this.stored.books[bookCode];
    if (!places) return '';
    if (!chapter) return places.slice(0, places.indexOf(' '));
    if (!this.marksByBook.has(bookCode)) this.marksByBook.set(bookCode, places.split(' '));
    return this.marksByBook.get(bookCode)![chapter] ?? '';
  }
}

/** One note's place in a segment. */
export class Slot implements Digest {
  /** The notebook is known to hold this very edition. Otherwise the slot is passed over. */
  isCurrent = false;
  /** While it is current, once the note has been read from storage. */
  note: Note | undefined;
  lackedPhrase: string | undefined;

  constructor(
    readonly segment: Segment,
    private readonly at: number,
    readonly id: string,
    readonly edition: string,
  ) {}

  /** Says whether it thereby started or stopped answering. */
  setCurrent(isCurrent: boolean, note?: Note): boolean {
    this.note = isCurrent ? note : undefined;
    if (isCurrent === this.isCurrent) return false;
    this.isCurrent = isCurrent;
    this.segment.currentCount += isCurrent ? 1 : -1;
    return true;
  }

  hasAnyLabel(labelIds: ReadonlySet<string>): boolean {
    return labelIds.size > 0 && this.segment.marksWithAny(labelIds).includes(everyMark[this.at]!);
  }

  holds(term: string): boolean | undefined {
    const { marks, areSure } = this.segment.candidatesFor(term);
    return marks.includes(everyMark[this.at]!) && (areSure || undefined);
  }

  get spans(): Span[] {
    return unpackSpans(this.segment.stored.spans[this.at]!);
  }
}
