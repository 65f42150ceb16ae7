import type { GroupNote } from '@notebook/model';
import type { Feed } from './Feed';

/** The notes on screen, which come whole even once the group's cache is full. */
export class WantedNotes {
  private readonly wishes = new Set<{ shareId: string }>();

  constructor(
    private readonly feed: Feed,
    private readonly fetch: (shareId: string) => Promise<GroupNote | undefined>,
  ) {}

  /** Returns the way to take it back. */
  add(shareId: string): () => void {
    const wish = { shareId };
    this.wishes.add(wish);
    return () => void this.wishes.delete(wish);
  }

  get missing(): GroupNote[] {
    return [...this.wishes]
      .flatMap(({ shareId }) => this.feed.find(shareId) ?? [])
      .filter((note) => note.partial);
  }

  /** Before they are stored, so that a reply never cuts short the note that is being read. */
  complete(notes: GroupNote[]): Promise<GroupNote[]> {
    const wanted = [...this.wishes].map(({ shareId }) => shareId);
    return Promise.all(
      notes.map(async (note) =>
        note.partial && wanted.includes(note.shareId)
          ? ((await this.fetch(note.shareId)) ?? note)
          : note,
      ),
    );
  }
}
