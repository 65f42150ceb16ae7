import type { Note } from '@notebook/model';
import { action, computed, makeObservable, observable } from 'mobx';
import type { Replica } from '../../../replica';
import type { NoteSearch } from '../NoteSearch';

/** The notes that are ticked in the Notebook's list. */
export class NoteSelection {
  isActive = false;
  private readonly ticked = observable.set<string>();
  private lastTicked: string | undefined;

  constructor(
    private readonly replica: Replica,
    private readonly search: NoteSearch,
  ) {
    makeObservable(this, {
      isActive: observable,
      ids: computed,
      begin: action,
      toggle: action,
      extendTo: action,
      toggleAll: action,
      end: action,
    });
  }

  /** Only those that the list shows, so that nothing is done to a note that a filter hides. */
  get ids(): string[] {
    return this.ticked.size === 0 ? [] : this.search.results.filter((id) => this.has(id));
  }

  get notes(): Note[] {
    return this.ids.flatMap((id) => this.replica.get('notes', id) ?? []);
  }

  get isAll(): boolean {
    return this.ids.length > 0 && this.ids.length === this.search.results.length;
  }

  has(id: string): boolean {
    return this.ticked.has(id);
  }

  begin(): void {
    this.isActive = true;
  }

  toggle(id: string): void {
    this.begin();
    if (!this.ticked.delete(id)) this.ticked.add(id);
    this.lastTicked = id;
  }

  /** Ticks every note from the last one ticked to this one. */
  extendTo(id: string): void {
    const { results } = this.search;
    const [from, to] = [results.indexOf(this.lastTicked ?? id), results.indexOf(id)];
    const run = from < 0 ? [id] : results.slice(Math.min(from, to), Math.max(from, to) + 1);
    this.begin();
    for (const each of run) this.ticked.add(each);
    this.lastTicked = id;
  }

  toggleAll(): void {
    this.ticked.replace(this.isAll ? [] : [...this.search.results]);
  }

  end(): void {
    this.isActive = false;
    this.ticked.clear();
    this.lastTicked = undefined;
  }
}
