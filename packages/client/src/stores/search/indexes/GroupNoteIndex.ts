import type { GroupNote, Reference } from '@notebook/model';
import type { Scheduler, Steps } from '../../../scheduler';
import { ChapterIndex } from './ChapterIndex';
import type { Searchable } from '../matching/Searchable';
import type { Searchables } from '../matching/Searchables';

/** The passages of other people's notes, by share id. */
export class GroupNoteIndex {
  readonly chapters: ChapterIndex;
  private entries = new Map<string, Searchable<GroupNote>>();
  private cancelScan?: () => void;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly searchables: Searchables,
  ) {
    this.chapters = new ChapterIndex(scheduler);
  }

  entry(shareId: string): Searchable<GroupNote> | undefined {
    return this.entries.get(shareId);
  }

  idsNear(passage: Reference): string[] {
    return this.chapters.idsNear([passage]);
  }

  /** A note that is no longer shared goes at once. The rest are scanned in slices. */
  replace(notes: readonly GroupNote[]): void {
    const old = this.entries;
    const entries = new Map(notes.map((note) => [note.shareId, this.searchables.of(note)]));
    this.entries = entries;
    for (const shareId of old.keys()) if (!entries.has(shareId)) this.chapters.set(shareId, []);
    this.cancelScan?.();
    this.cancelScan = this.scheduler.spawn('awaited', this.scan());
  }

  private *scan(): Steps {
    for (const [shareId, entry] of this.entries) yield this.chapters.set(shareId, entry.references);
  }
}
