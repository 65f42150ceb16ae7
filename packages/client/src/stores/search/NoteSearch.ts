import type { Note } from '@notebook/model';
import {
  action,
  computed,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
  when,
} from 'mobx';
import { unlessCancelled, type Task } from '../../scheduler';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { NoteIndex } from './indexes/NoteIndex';
import { noFilters, noteMatcher, type NoteFilters, type NoteMatcher } from './matching/noteMatcher';
import {
  closestFirstKey,
  sectionOf,
  sortKey,
  type NoteOrder,
  type NoteSection,
  type NoteSort,
} from './noteOrder';
import { parseQuery, type Query } from './matching/query';
import { SortedIds } from './indexes/SortedIds';
import { sweep } from './sweep';

interface Run {
  query: Query;
  order: NoteOrder;
  matcher: NoteMatcher;
  found: SortedIds;
}

/** The Notebook's list. A search visits the newest notes first. */
export class NoteSearch {
  text = '';
  /** While a search runs, its first results. */
  private firstResults: readonly string[] | null = null;
  private chosenFilters = noFilters;
  /** Null while the list is simply every note, the last updated first. */
  private run: Run | null = null;
  private cancelSweep?: () => void;
  private loading?: Task;
  /** Though the notebook is still loading, every note that may match has been. */
  private hasCandidates = false;

  constructor(
    private readonly workspace: WorkspaceCore,
    private readonly index: NoteIndex,
  ) {
    makeObservable<this, 'chosenFilters' | 'run' | 'firstResults' | 'hasCandidates'>(this, {
      hasCandidates: observable,
      isFinal: computed,
      text: observable,
      firstResults: observableRef,
      isRunning: computed,
      chosenFilters: observableRef,
      run: observableRef,
      query: computedStruct,
      filters: computedStruct,
      order: computedStruct,
      isNarrowed: computed,
      setText: action,
      setFilters: action,
      clear: action,
    });
    const { replica, onClose } = workspace;
    onClose(() => this.cancel());
    onClose(
      reaction(
        () => this.plan(),
        (run) => this.start(run),
        { fireImmediately: true },
      ),
    );
    onClose(replica.onNoteChange((id, note) => this.rejudge(id, note)));
  }

  get query(): Query {
    const { language, psalms } = this.workspace.preferences;
    return parseQuery(this.text, language, psalms);
  }

  /** A chosen label that was merged stands for the one it became, and a deleted one for none. */
  get filters(): NoteFilters {
    const { tags, speakers } = this.workspace;
    const { tagIds, speakerId } = this.chosenFilters;
    return {
      ...this.chosenFilters,
      tagIds: tags.resolveAll(tagIds).map((tag) => tag.id),
      speakerId: (speakerId && speakers.resolve(speakerId)?.id) ?? null,
    };
  }

  get order(): NoteOrder {
    const { device } = this.workspace;
    return { sort: device.get('noteSort'), reversed: device.get('noteSortReversed') };
  }

  get hasUsualOrder(): boolean {
    return this.order.sort === 'updated' && !this.order.reversed;
  }

  get isFiltered(): boolean {
    const { tagIds, speakerId, from, to } = this.filters;
    return tagIds.length > 0 || (speakerId ?? from ?? to) !== null;
  }

  get isNarrowed(): boolean {
    return this.isFiltered || this.query.terms.length + this.query.passages.length > 0;
  }

  /** Note ids, in the order shown. */
  get results(): readonly string[] {
    return this.firstResults ?? (this.run?.found ?? this.index.recent).ids;
  }

  /** True while the notes that are loaded are being searched. */
  get isRunning(): boolean {
    return this.firstResults !== null;
  }

  /** Every note on the device has been searched. */
  get isFinal(): boolean {
    return !this.isRunning && (this.hasCandidates || this.workspace.replica.loaded);
  }

  setText(text: string): void {
    this.text = text;
  }

  setFilters(changes: Partial<NoteFilters>): void {
    this.chosenFilters = { ...this.filters, ...changes };
  }

  toggleTag(id: string): void {
    const { tagIds } = this.filters;
    this.setFilters({
      tagIds: tagIds.includes(id) ? tagIds.filter((other) => other !== id) : [...tagIds, id],
    });
  }

  setSort(sort: NoteSort): void {
    this.workspace.device.set('noteSort', sort);
  }

  setReversed(reversed: boolean): void {
    this.workspace.device.set('noteSortReversed', reversed);
  }

  /** Its heading in the list. Observable. */
  sectionOf(id: string): NoteSection | undefined {
    const entry = this.workspace.replica.get('notes', id) && this.index.entry(id);
    if (!entry) return undefined;
    const { rankedBy } = this.query;
    if (rankedBy.length > 0) return { kind: entry.isOn(rankedBy) ? 'on' : 'mention' };
    return sectionOf(entry, this.index.editTimes.of(entry.note), this.order.sort);
  }

  /** Writing in this note does not move it, until what is returned is called. */
  holdPlaceOf(id: string): () => void {
    const { index } = this;
    index.editTimes.hold(index.entry(id)?.note);
    return action(() => {
      index.editTimes.hold(undefined);
      index.place(id);
      this.rejudge(id, this.workspace.replica.peek('notes', id));
    });
  }

  clear(): void {
    this.text = '';
    this.chosenFilters = noFilters;
  }

  /** The next or previous note in the list. From a note that is not in it, the first. */
  neighbourOf(id: string | undefined, direction: 1 | -1): string | undefined {
    const at = id === undefined ? -1 : this.results.indexOf(id);
    return this.results[at < 0 ? 0 : at + direction];
  }

  /** Every note found, once the whole notebook has been searched. */
  async allFound(): Promise<Note[]> {
    await when(() => this.isFinal);
    return this.results.map((id) => this.workspace.replica.peek('notes', id)!);
  }

  private plan(): Run | null {
    const { query, filters, order } = this;
    if (!this.isNarrowed && this.hasUsualOrder) return null;
    return {
      query,
      order,
      matcher: noteMatcher(query, filters, this.workspace),
      found: new SortedIds(this.workspace.ports.scheduler),
    };
  }

  private start(run: Run | null) {
    this.cancel();
    this.run = run;
    this.hasCandidates = false;
    this.firstResults = run && [];
    const { replica, ports } = this.workspace;
    if (!run) return;
    const { passages } = run.query;
    const { index } = this;
    const ids =
      passages.length > 0 && index.isComplete ? index.chapters.idsNear(passages) : index.recent.ids;
    const steps = sweep({
      candidates: run.order.reversed ? [...ids].reverse() : ids,
      // Passages are ranked, so their first screenful is known only at the end.
      mayPause: passages.length === 0,
      judge: (some) => some.forEach((id) => this.judge(run, id, replica.peek('notes', id))),
      showFirst: () => (this.firstResults = run.found.ids).length,
      showAll: () => (this.firstResults = null),
    });
    this.cancelSweep = ports.scheduler.spawn('input', steps);
    if (replica.loaded || !this.isNarrowed) return;
    this.loading = ports.scheduler.start('input');
    void this.loadCandidates(run, this.loading).catch(unlessCancelled);
  }

  /** Each is judged as it arrives, like any note that changes. */
  private async loadCandidates(run: Run, task: Task) {
    await when(() => this.index.isComplete);
    for (const slots of this.index.unloaded()) {
      await task.pace();
      const ids = slots.filter(run.matcher.mayMatch).map(({ id }) => id);
      if (!(await this.workspace.replica.loadAhead('notes', ids, task))) return task.finish();
    }
    runInAction(() => {
      task.finish();
      this.hasCandidates ||= this.run === run;
    });
  }

  private cancel() {
    this.cancelSweep?.();
    this.loading?.cancel();
  }

  private rejudge(id: string, note: Note | undefined) {
    const { run } = this;
    if (run) this.judge(run, id, note);
  }

  private judge({ query, order, matcher, found }: Run, id: string, note: Note | undefined) {
    const entry = note && this.index.searchables.once(note);
    if (!entry || !matcher.matches(entry)) return found.set(id, null);
    const key = sortKey(entry, this.index.editTimes.of(entry.note), order);
    found.set(
      id,
      query.rankedBy.length > 0 ? closestFirstKey(entry.rankFor(query.rankedBy), key) : key,
    );
  }
}
