import {
  chaptersOf,
  findBook,
  referenceSpan,
  type GroupNote,
  type List,
  type ListItem,
  type Note,
  type Reference,
  type Span,
} from '@notebook/model';
import { computed, makeObservable } from 'mobx';
import type { Replica } from '../../replica';
import type { GroupNoteIndex } from './GroupNoteIndex';
import type { NoteIndex } from './NoteIndex';
import { distanceBetween, type Searchable } from './Searchable';

export interface ListedItem {
  list: List;
  item: ListItem;
}

/** Everything on one passage, each kind closest first. */
export interface OnPassage {
  noteIds: string[];
  groupNotes: Searchable<GroupNote>[];
  listItems: ListedItem[];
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
      listItems: closestFirst(this.listItemsIn(passage.bookCode), span, ({ item }) => [
        referenceSpan(item.reference),
      ]),
    };
  }

  private countNotes(bookCode: string, chapter?: number): number {
    return (
      this.notes.chapters.idsIn(bookCode, chapter).size +
      this.groupNotes.chapters.idsIn(bookCode, chapter).size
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

function notesOn<N extends Note | GroupNote>(
  index: Pick<NoteIndex, 'chapters'> & { entry(id: string): Searchable<N> | undefined },
  passage: Reference,
): Searchable<N>[] {
  const near = index.chapters.idsNear([passage]).flatMap((id) => index.entry(id) ?? []);
  near.sort((a, b) => (a.note.updatedAt < b.note.updatedAt ? 1 : -1));
  return closestFirst(near, referenceSpan(passage), (entry) => entry.spans);
}

function closestFirst<T>(items: readonly T[], wanted: Span, spansOf: (item: T) => Span[]): T[] {
  return items
    .map((item, at) => ({ item, at, distance: distanceBetween([wanted], spansOf(item)) }))
    .filter(({ distance }) => distance < Infinity)
    .sort((a, b) => a.distance - b.distance || a.at - b.at)
    .map(({ item }) => item);
}
