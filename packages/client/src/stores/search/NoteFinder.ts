import type { Reference, ReferencedText } from '@notebook/model';
import { action, makeObservable, observable, observableRef, reaction } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { SearchStores } from './createSearchStores';
import { foldForSearch, parseQuery, type Query } from './matching/query';
import { sweep } from './sweep';

export interface Found<N> {
  notes: readonly N[];
  /** Null when nothing is searched for. */
  query: Query | null;
}

type Surroundings = Pick<WorkspaceCore & SearchStores, 'preferences' | 'ports' | 'searchables'>;

/** A search box over a list of notes, by words or passage. The list keeps its order. */
export class NoteFinder<N extends ReferencedText> {
  text = '';
  /** While a search runs, its first results, or until it has any those of the one before. */
  found: Found<N>;
  /** True while more results may come. */
  isRunning = false;
  private cancelSweep?: () => void;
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
    makeObservable(this, {
      text: observable,
      found: observableRef,
      isRunning: observable,
      setText: action,
    });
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
      this.cancelSweep?.();
      this.isRunning = false;
    });
  }

  private search(all: readonly N[], text: string) {
    const { preferences, ports, searchables } = this.workspace;
    this.cancelSweep?.();
    if (!text) return this.settle({ notes: all, query: null }, text);
    const query = parseQuery(text, preferences.language, preferences.psalms);
    // When only the notes changed, cutting the list back to its start would lose the reader's place.
    const isNew = text !== this.settledText;
    const notes: N[] = [];
    this.isRunning = true;
    const steps = sweep({
      candidates: all,
      mayPause: true,
      judge: (some) =>
        notes.push(...some.filter((note) => searchables.once(note).matches(query, this.isNamed))),
      showFirst: () => {
        const shown = this.found.query === query ? this.found.notes.length : 0;
        if (!isNew || notes.length === shown) return shown;
        this.found = { notes: [...notes], query };
        this.settledText = null;
        return notes.length;
      },
      showAll: () => this.settle({ notes, query }, text),
    });
    this.cancelSweep = ports.scheduler.spawn('input', steps);
  }

  private settle(found: Found<N>, text: string) {
    this.found = found;
    this.settledText = text;
    this.isRunning = false;
  }

  private readonly isNamed = (term: string, note: N): boolean => {
    const names = this.namesOn(note).join('\n');
    if (!this.foldedNames.has(names)) this.foldedNames.set(names, foldForSearch(names));
    return this.foldedNames.get(names)!.includes(term);
  };
}
