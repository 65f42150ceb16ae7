import {
  chaptersOf,
  findBook,
  referenceSpan,
  type GroupNote,
  type List,
  type ListItem,
  type Note,
  type Reference,
} from '@notebook/model';
import { computed, makeObservable } from 'mobx';
import type { Replica } from '../../replica';
import type { GroupNoteIndex } from './indexes/GroupNoteIndex';
import { distanceBetween } from './matching/matchesQuery';
import type { NoteIndex } from './indexes/NoteIndex';
import type { Searchable } from './matching/Searchable';

export interface ListedItem {
  list: List;
  item: ListItem;
}

/** Everything on one passage, each kind in the order of a search for it. */
export interface OnPassage {
  noteIds: string[];
  groupNotes: Searchable<GroupNote>[];
  listItems: ListedItem[];
  /** Just after a launch: some of its notes are still being read from storage. */
  isPartial: boolean;
}

export interface CountedPassage {
  passage: Reference;
  notes: number;
}

export interface Tally {
  /** The user's own and those shared in groups. */
  notes: number;
  listItems: number;
}

/** What has been written on each book, chapter and passage. All of it is observable. */
export class PassageStore {
  constructor(
    private readonly replica: Replica,
    private readonly notes: NoteIndex,
    private readonly groupNotes: GroupNoteIndex,
  ) {
    makeObservable<this, 'listItemsByBook'>(this, { listItemsByBook: computed });
  }

  inBook(bookCode: string): Tally {
    return { notes: this.countNotes(bookCode), listItems: this.listItemsIn(bookCode).length };
  }

  /** By chapter, from the first, for the most chapters that any edition has. */
  byChapter(bookCode: string): Tally[] {
    const tallies = Array.from({ length: findBook(bookCode)?.maxChapters ?? 0 }, (_, at) => ({
      notes: this.countNotes(bookCode, at + 1),
      listItems: 0,
    }));
    for (const { item } of this.listItemsIn(bookCode)) {
      for (const chapter of chaptersOf(item.reference)) tallies[chapter - 1]!.listItems++;
    }
    return tallies;
  }

  on(passage: Reference): OnPassage {
    const span = referenceSpan(passage);
    return {
      noteIds: notesOn(this.notes, passage).map(({ note }) => note.id),
      groupNotes: notesOn(this.groupNotes, passage),
      listItems: lowestFirst(this.listItemsIn(passage.bookCode), ({ item }) =>
        distanceBetween([span], [referenceSpan(item.reference)]),
      ),
      isPartial:
        !this.replica.loaded && this.notes.idsNear(passage).some((id) => !this.notes.entry(id)),
    };
  }

  /** The user's own notes that cite it, in no order. */
  ownNotesOn(passage: Reference): Note[] {
    return citing(this.notes, passage).map(({ note }) => note);
  }

  /** Those that the user has written on come first. */
  withNoteCounts(passages: readonly Reference[]): CountedPassage[] {
    const counted = passages.map((passage) => ({
      passage,
      notes: citing(this.notes, passage).length,
    }));
    return lowestFirst(counted, ({ notes }) => (notes > 0 ? 0 : 1));
  }

  private countNotes(bookCode: string, chapter?: number): number {
    return (
      this.notes.chapters.countIn(bookCode, chapter) +
      this.groupNotes.chapters.countIn(bookCode, chapter)
    );
  }

  private listItemsIn(bookCode: string): ListedItem[] {
    return this.listItemsByBook.get(bookCode) ?? [];
  }

  private get listItemsByBook(): Map<string, ListedItem[]> {
    const byBook = new Map<string, ListedItem[]>();
    for (const list of this.replica.all('lists')) {
      for (const item of list.items) {
        const { bookCode } = item.reference;
        if (!byBook.has(bookCode)) byBook.set(bookCode, []);
        byBook.get(bookCode)!.push({ list, item });
      }
    }
    return byBook;
  }
}

type Index<N extends Note | GroupNote> = Pick<NoteIndex, 'idsNear'> & {
  entry(id: string): Searchable<N> | undefined;
};

function citing<N extends Note | GroupNote>(index: Index<N>, passage: Reference): Searchable<N>[] {
  const wanted = [referenceSpan(passage)];
  const near = index.idsNear(passage).flatMap((id) => index.entry(id) ?? []);
  return near.filter(({ spans }) => distanceBetween(wanted, spans) < Infinity);
}

function notesOn<N extends Note | GroupNote>(index: Index<N>, passage: Reference): Searchable<N>[] {
  const wanted = [referenceSpan(passage)];
  const found = citing(index, passage);
  found.sort((a, b) => (a.note.updatedAt < b.note.updatedAt ? 1 : -1));
  return lowestFirst(found, (entry) => entry.rankFor(wanted));
}

/** Leaves out those of infinite rank. */
function lowestFirst<T>(items: readonly T[], rankOf: (item: T) => number): T[] {
  return items
    .map((item, at) => ({ item, at, rank: rankOf(item) }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank || a.at - b.at)
    .map(({ item }) => item);
}
