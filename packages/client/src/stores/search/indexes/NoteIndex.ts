import { labelIdsOf, type LabelCollection, type Note } from '@notebook/model';
import { makeObservable, observable, when } from 'mobx';
import type { Steps } from '../../../scheduler';
import type { WorkspaceCore } from '../../../workspace/WorkspaceCore';
import { ChapterIndex } from './ChapterIndex';
import { EditTimes } from '../list/EditTimes';
import { sortKey, usualOrder } from '../noteOrder';
import type { Searchable } from '../matching/Searchable';
import type { Searchables } from '../matching/Searchables';
import { SortedIds } from './SortedIds';

type Source = Pick<WorkspaceCore, 'replica' | LabelCollection | 'device' | 'ports' | 'onClose'>;

/** What is derived from the user's own notes, kept up to date one note at a time. */
export class NoteIndex {
  /** False until `chapters` covers every note. Observable. */
  isComplete = false;
  readonly chapters: ChapterIndex;
  /** Every note: pinned first, then the last updated. */
  readonly recent: SortedIds;
  readonly editTimes: EditTimes;
  private readonly entries = new Map<string, Searchable<Note>>();
  private readonly unindexed = new Set<string>();

  constructor(
    private readonly source: Source,
    private readonly searchables: Searchables,
  ) {
    makeObservable(this, { isComplete: observable });
    const { replica, onClose } = source;
    const { scheduler } = source.ports;
    this.chapters = new ChapterIndex(scheduler);
    this.editTimes = new EditTimes(source.ports.clock, source.device);
    this.recent = new SortedIds(scheduler);
    for (const note of replica.all('notes')) this.update(note.id);
    onClose(replica.onChange((collection, id) => collection === 'notes' && this.update(id)));
    // Reading the notes from storage comes first. A search derives what it needs by itself.
    onClose(
      when(
        () => replica.loaded,
        () => onClose(scheduler.spawn('idle', this.catchUp())),
      ),
    );
  }

  entry(id: string): Searchable<Note> | undefined {
    return this.entries.get(id);
  }

  countOnChapter(bookCode: string, chapter: number): number {
    return this.chapters.idsIn(bookCode, chapter).size;
  }

  /** How many notes each label has. Observable. */
  countsByLabel(collection: LabelCollection): Map<string, number> {
    // Notes share few combinations of labels, so each combination is resolved once.
    const combinations = new Map<string, number>();
    for (const note of this.source.replica.all('notes')) {
      const ids = labelIdsOf(note, collection).join();
      combinations.set(ids, (combinations.get(ids) ?? 0) + 1);
    }
    const counts = new Map<string, number>();
    for (const [ids, notes] of combinations) {
      for (const { id } of this.source[collection].resolveAll(ids.split(',')))
        counts.set(id, (counts.get(id) ?? 0) + notes);
    }
    return counts;
  }

  /** Puts a note where it belongs among the recent ones. */
  place(id: string): void {
    const entry = this.entries.get(id);
    this.recent.set(id, entry ? sortKey(entry, this.editTimes.of(entry.note), usualOrder) : null);
  }

  private update(id: string) {
    const note = this.source.replica.get('notes', id);
    const entry = note && this.searchables.of(note);
    const isNew = !this.entries.has(id);
    if (entry) this.entries.set(id, entry);
    else this.entries.delete(id);
    this.place(id);
    if (this.isComplete) this.index(id, isNew);
    else this.unindexed.add(id);
  }

  private *catchUp(): Steps {
    if (this.unindexed.size > 0) yield 'pause';
    for (const id of this.unindexed) {
      this.unindexed.delete(id);
      yield this.index(id, true);
    }
    this.isComplete = true;
  }

  /** A note being written changes too often for its text to be folded ahead of a search. */
  private index(id: string, foldAhead: boolean) {
    const entry = this.entries.get(id);
    this.chapters.set(id, entry?.references ?? []);
    if (foldAhead) void entry?.text;
  }
}
