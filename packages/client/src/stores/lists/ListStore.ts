import {
  admitReferences,
  cleanText,
  compareNames,
  listLimits,
  orderedItems,
  timestampOf,
  withItems,
  type Admission,
  type List,
  type ListItem,
  type Reference,
} from '@notebook/model';
import { computed, makeObservable } from 'mobx';
import type { Ports } from '../../ports';
import type { Replica } from '../../replica';

export class ListStore {
  constructor(
    private readonly replica: Replica,
    private readonly ports: Pick<Ports, 'clock' | 'newId'>,
  ) {
    makeObservable(this, { all: computed });
  }

  /** By name, so that a list stays where it was while it is being edited. */
  get all(): List[] {
    return [...this.replica.all('lists')].sort((a, b) => compareNames(a.name, b.name));
  }

  find(id: string): List | undefined {
    return this.replica.get('lists', id);
  }

  create(
    name: string,
    references: readonly Reference[] = [],
    sourceThemeId: string | null = null,
  ): List {
    const empty: List = {
      id: this.ports.newId(),
      name: cleanText(name.trim()),
      sourceThemeId,
      items: [],
      updatedAt: timestampOf(this.ports.clock.now()),
    };
    const list = withItems(empty, this.newItems(admitReferences([], references).fresh));
    this.replica.save('lists', list);
    return list;
  }

  rename(id: string, name: string): void {
    const list = this.find(id);
    if (list) this.replica.save('lists', { ...list, name: cleanText(name.trim()) });
  }

  /** Returns the way to undo. */
  remove(id: string): () => void {
    const list = this.find(id);
    this.replica.remove('lists', id);
    return () => {
      // Another device's edit may have brought it back already.
      if (list && !this.find(id)) this.replica.save('lists', list);
    };
  }

  /** Appends those that the list lacks and has room for, and says what became of the rest. */
  add(id: string, references: readonly Reference[]): Admission & { undo(): void } {
    const admission = admitReferences(this.find(id)?.items ?? [], references);
    const added = this.newItems(admission.fresh);
    if (added.length > 0) this.changeItems(id, (items) => [...items, ...added]);
    const ids = new Set(added.map((item) => item.id));
    // An item that has been given a note since holds the user's words.
    const stays = (item: ListItem) => !ids.has(item.id) || item.note !== '';
    return { ...admission, undo: () => this.changeItems(id, (items) => items.filter(stays)) };
  }

  /** False, and nothing is stored, for a note past the limit: it is never cut. */
  setNote(id: string, itemId: string, note: string): boolean {
    if (note.length > listLimits.itemNote) return false;
    this.changeItems(id, (items) =>
      items.map((item) => (item.id === itemId ? { ...item, note: cleanText(note) } : item)),
    );
    return true;
  }

  move(id: string, itemId: string, toIndex: number): void {
    this.changeItems(id, (items) => {
      const item = items.find((candidate) => candidate.id === itemId);
      return item ? withItemAt(items, item, toIndex) : items;
    });
  }

  /** Returns the way to undo, which is false if the list has filled up meanwhile. */
  removeItem(id: string, itemId: string): () => boolean {
    const list = this.find(id);
    const before = list ? orderedItems(list) : [];
    const index = before.findIndex((item) => item.id === itemId);
    this.changeItems(id, (items) => items.filter((item) => item.id !== itemId));
    return () => {
      const item = before[index];
      const items = this.find(id)?.items;
      if (!item || !items || items.length >= listLimits.items) return false;
      // If another device's edit brought it back, that copy is the newer one.
      if (items.some((other) => other.id === itemId)) return true;
      this.changeItems(id, (ordered) => withItemAt(ordered, item, index));
      return true;
    };
  }

  private newItems(references: readonly Reference[]): ListItem[] {
    return references.map((reference) => ({
      id: this.ports.newId(),
      reference,
      note: '',
      position: 0,
    }));
  }

  private changeItems(id: string, change: (items: ListItem[]) => ListItem[]) {
    const list = this.find(id);
    if (list) this.replica.save('lists', withItems(list, change(orderedItems(list))));
  }
}

function withItemAt(items: ListItem[], item: ListItem, index: number): ListItem[] {
  const others = items.filter((other) => other.id !== item.id);
  others.splice(Math.max(0, index), 0, item);
  return others;
}
