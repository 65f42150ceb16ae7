import type { GroupNote } from '@notebook/model';
import { ChapterIndex } from './ChapterIndex';
import { Searchable } from './Searchable';
import type { Slicer } from './Slicer';

/** The passages of other people's notes, by share id. */
export class GroupNoteIndex {
  readonly chapters = new ChapterIndex();
  private entries = new Map<string, Searchable<GroupNote>>();

  constructor(private readonly slicer: Slicer) {}

  entry(shareId: string): Searchable<GroupNote> | undefined {
    return this.entries.get(shareId);
  }

  /** A note that is no longer shared goes at once. The rest are scanned in slices. */
  replace(notes: readonly GroupNote[]): void {
    const old = this.entries;
    const entries = new Map(
      notes.map((note) => {
        const known = old.get(note.shareId);
        return [note.shareId, known?.note === note ? known : new Searchable(note)];
      }),
    );
    this.entries = entries;
    for (const shareId of old.keys()) if (!entries.has(shareId)) this.chapters.set(shareId, []);
    const waiting = entries.values();
    this.slicer.now(() => {
      const { value: entry } = waiting.next();
      if (!entry || this.entries !== entries) return false;
      this.chapters.set(entry.note.shareId, entry.references);
      return true;
    });
  }
}
