import type { GroupNote } from '@notebook/model';
import type { BulkWork } from '../../replica';
import { ChapterIndex } from './ChapterIndex';
import type { Searchable } from './Searchable';
import type { Searchables } from './Searchables';
import type { Slicer } from './Slicer';

/** The passages of other people's notes, by share id. */
export class GroupNoteIndex {
  readonly chapters: ChapterIndex;
  private entries = new Map<string, Searchable<GroupNote>>();

  constructor(
    private readonly slicer: Slicer,
    private readonly searchables: Searchables,
    private readonly bulk: BulkWork,
  ) {
    this.chapters = new ChapterIndex(bulk);
  }

  entry(shareId: string): Searchable<GroupNote> | undefined {
    return this.entries.get(shareId);
  }

  /** A note that is no longer shared goes at once. The rest are scanned in slices. */
  replace(notes: readonly GroupNote[]): void {
    const old = this.entries;
    const entries = new Map(notes.map((note) => [note.shareId, this.searchables.of(note)]));
    this.entries = entries;
    for (const shareId of old.keys()) if (!entries.has(shareId)) this.chapters.set(shareId, []);
    const waiting = entries.values();
    this.slicer.now(() => {
      const { value: entry } = waiting.next();
      if (this.entries !== entries) return false;
      if (entry) this.bulk.step(() => this.chapters.set(entry.note.shareId, entry.references));
      else this.bulk.finish();
      return entry !== undefined;
    });
  }
}
