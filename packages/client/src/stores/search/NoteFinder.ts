import type { Reference, ReferencedText } from '@notebook/model';
import { action, makeObservable, observable, observableRef, reaction } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { SearchStores } from './createSearchStores';
import { foldForSearch, parseQuery, type Query } from './query';
import { sweep } from './sweep';

export interface Found<N> {
  notes: readonly N[];
  /** Null when nothing is searched for. */
  query: Query | null;
}

type Surroundings = Pick<WorkspaceCore & SearchStores, 'preferences' | 'slicer' | 'searchables'>;

/** A search box over a list of notes, by words or passage. The list keeps its order. */
export class NoteFinder<N extends ReferencedText> {
  text = '';
  /** While a search runs, its first results, or until it has any those of the one before. */
  found: Found<N>;
  /** Of the search that is under way. */
  private running: object | null = null;
  /** The text whose results are all in `found`. */
  private settledText: string | null = null;
  private readonly foldedNames = new Map<string, string>();

  /** `namesOn` a note, such as its author's, are searched as if it held them. */
  constructor(
    private readonly workspace: Surroundings,
    private readonly source: () => readonly N[],
    private readonly namesOn: (note: N) => string[] = () => [],
  ) {
    this.found = { notes: source(), query: null };
    makeObservable<this, 'running'>(this, {
      text: observable,
      found: observableRef,
      running: observableRef,
      setText: action,
    });
  }

  /** True while more results may come. Observable. */
  get isRunning(): boolean {
    return this.running !== null;
  }

  setText(text: string): void {
    this.text = text;
  }

  referencesOf(note: N): Reference[] {
    return this.workspace.searchables.of(note).references;
  }

  /** Keeps `found` up to date. Returns the way to stop. */
  start(): () => void {
    const stop = reaction(
      () => ({ all: this.source(), text: this.text.trim() }),
      ({ all, text }) => this.search(all, text),
      { fireImmediately: true },
    );
    return action(() => {
      stop();
      this.running = null;
    });
  }

  private search(all: readonly N[], text: string) {
    const { preferences, slicer, searchables } = this.workspace;
    if (!text) return this.settle({ notes: all, query: null }, text);
    const query = parseQuery(text, preferences.language);
    // When only the notes changed, cutting the list back to its start would lose the reader's place.
    const isNew = text !== this.settledText;
    const notes: N[] = [];
    this.running = query;
    sweep(slicer, {
      candidates: all,
      mayPause: true,
      isCurrent: () => this.running === query,
      judge: (some) =>
        notes.push(...some.filter((note) => searchables.of(note).matches(query, this.isNamed))),
      showFirst: () => {
        const shown = this.found.query === query ? this.found.notes.length : 0;
        if (!isNew || notes.length === shown) return shown;
        this.found = { notes: [...notes], query };
        this.settledText = null;
        return notes.length;
      },
      showAll: () => this.settle({ notes, query }, text),
    });
  }

  private settle(found: Found<N>, text: string) {
    this.found = found;
    this.settledText = text;
    this.running = null;
  }

  private readonly isNamed = (term: string, note: N): boolean => {
    const names = this.namesOn(note).join('\n');
    if (!this.foldedNames.has(names)) this.foldedNames.set(names, foldForSearch(names));
    return this.foldedNames.get(names)!.includes(term);
  };
}
