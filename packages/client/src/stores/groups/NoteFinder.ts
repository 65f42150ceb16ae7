import type { Reference, ReferencedText } from '@notebook/model';
import { action, makeObservable, observable, observableRef, reaction } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import { parseQuery, type Query } from '../search/query';
import { Searchable } from '../search/Searchable';
import { Slicer } from '../search/Slicer';

export interface Found<N> {
  notes: readonly N[];
  /** Null when nothing is searched for. */
  query: Query | null;
}

/** A search box over a list of notes, by words or passage. A long list is searched in slices. */
export class NoteFinder<N extends ReferencedText> {
  text = '';
  /** While a search runs, this is the result of the one before. */
  found: Found<N>;
  private readonly known = new WeakMap<N, Searchable<N>>();

  constructor(
    private readonly workspace: Pick<WorkspaceCore, 'ports' | 'preferences'>,
    private readonly source: () => readonly N[],
    private readonly namesOn: (note: N) => string[] = () => [],
  ) {
    this.found = { notes: source(), query: null };
    makeObservable(this, { text: observable, found: observableRef, setText: action });
  }

  setText(text: string): void {
    this.text = text;
  }

  referencesOf(note: N): Reference[] {
    return this.searchable(note).references;
  }

  /** Keeps `found` up to date. Returns the way to stop. */
  start(): () => void {
    const slicer = new Slicer(this.workspace.ports.clock);
    let latest: object;
    const stop = reaction(
      () => ({ all: this.source(), text: this.text.trim() }),
      (search) => {
        latest = search;
        const query = search.text
          ? parseQuery(search.text, this.workspace.preferences.language)
          : null;
        const waiting = (query ? search.all : []).values();
        const notes: N[] = [];
        slicer.now(() => {
          if (latest !== search) return false;
          const { value: note } = waiting.next();
          if (!note) this.found = { notes: query ? notes : search.all, query };
          else if (this.searchable(note).matches(query!)) notes.push(note);
          return note !== undefined;
        });
      },
      { fireImmediately: true },
    );
    return () => {
      stop();
      slicer.close();
    };
  }

  private searchable(note: N) {
    if (!this.known.has(note)) {
      this.known.set(note, new Searchable(note, this.namesOn(note).join('\n')));
    }
    return this.known.get(note)!;
  }
}
