import { labelIdsOf, type LabelCollection, type Note, type Reference } from '@notebook/model';
import { action, makeObservable, observable, runInAction } from 'mobx';
import { unlessCancelled, type Steps, type Task } from '../../../scheduler';
import type { WorkspaceCore } from '../../../workspace/WorkspaceCore';
import { ChapterIndex } from './ChapterIndex';
import { EditTimes } from '../list/EditTimes';
import { usualKey } from '../noteOrder';
import type { Searchable } from '../matching/Searchable';
import { Searchables } from '../matching/Searchables';
import type { Slot } from '../stored/Segment';
import { fewestPacked, SegmentPacker } from '../stored/SegmentPacker';
import { SegmentShelf } from '../stored/SegmentShelf';
import { SortedIds } from './SortedIds';

type Source = Pick<
  WorkspaceCore,
  'replica' | 'area' | LabelCollection | 'device' | 'ports' | 'onClose'
>;

/**
 * What is derived from the user's own notes, kept up to date one note at a time. What an earlier
 * launch stored is believed for a note whose record still has the edition that was read, and until
 * that record is loaded, for a note that the replica's checkpoint says has not changed.
 */
export class NoteIndex {
  /** False until `chapters` covers every note. Observable. */
  isComplete = false;
  readonly chapters: ChapterIndex;
  /** Every note: pinned first, then the last updated. */
  readonly recent: SortedIds;
  readonly editTimes: EditTimes;
  readonly searchables: Searchables;
  readonly packer: SegmentPacker;
  /** The notes that no segment answers for. */
  readonly looseIds = new Set<string>();
  private readonly unscanned = new Set<string>();
  private readonly requested = new Set<string>();
  private readonly shelf: SegmentShelf;

  constructor(private readonly source: Source) {
    makeObservable(this, { isComplete: observable, review: action });
    const { replica, onClose } = source;
    const { scheduler } = source.ports;
    this.shelf = new SegmentShelf(source.area, source.ports.newId);
    this.chapters = new ChapterIndex(scheduler, this.shelf.segments);
    this.editTimes = new EditTimes(source.ports.clock, source.device);
    this.recent = new SortedIds(scheduler);
    this.searchables = new Searchables((note) => this.slotFor(note));
    this.packer = new SegmentPacker(source, this.shelf, this.searchables, this);
    for (const note of replica.all('notes')) this.update(note.id, note);
    onClose(replica.onNoteChange((id, note) => this.update(id, note)));
    const [reading, scanning] = [scheduler.start('input'), scheduler.start('idle')];
    onClose(() => [reading, scanning].forEach((task) => task.cancel()));
    void this.catchUp(reading, scanning).catch(unlessCancelled);
  }

  entry(id: string): Searchable<Note> | undefined {
    const note = this.source.replica.peek('notes', id);
    return note && this.searchables.of(note);
  }

  /** Those that share a chapter with it. Any that are not loaded yet are sent for. Observable. */
  idsNear(passage: Reference): string[] {
    const ids = this.chapters.idsNear([passage]);
    if (!this.source.replica.loaded) void this.request(ids);
    return ids;
  }

  /** Once `isComplete`, these stand for every note that is not loaded yet. A segment at a time. */
  *unloaded(): Generator<Slot[]> {
    for (const { slots } of this.shelf.segments) {
      yield slots.filter((slot) => slot.isCurrent && !slot.note);
    }
  }

  countOnChapter(bookCode: string, chapter: number): number {
    return this.chapters.countIn(bookCode, chapter);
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
  place(id: string, note = this.source.replica.peek('notes', id)): void {
    this.recent.set(id, note ? usualKey(note, this.editTimes.of(note)) : null);
  }

  /** For notes that may have gained or lost a slot. */
  review(ids: readonly string[]): void {
    for (const id of ids) {
      const note = this.source.replica.peek('notes', id);
      this.index(id, note);
      if (note && !this.looseIds.has(id)) this.searchables.forget(note);
    }
  }

  private slotFor(note: { id?: string }): Slot | undefined {
    const slot = this.shelf.slotOf(note.id ?? '');
    return slot?.note === note ? slot : undefined;
  }

  private update(id: string, note: Note | undefined) {
    this.index(id, note);
    this.place(id, note);
  }

  private index(id: string, note: Note | undefined) {
    const { chapters, looseIds } = this;
    const slot = this.shelf.slotOf(id);
    const isStored = !!note && slot?.edition === this.source.replica.editionOf(id);
    if (slot?.setCurrent(isStored, note)) chapters.reportChanged();
    if (note && !isStored) {
      looseIds.add(id);
      if (this.isComplete) this.scan(id);
      else this.unscanned.add(id);
    } else if (looseIds.delete(id)) {
      this.unscanned.delete(id);
      chapters.set(id, []);
    }
    if (this.isComplete && (note ? looseIds.size >= fewestPacked : slot)) this.packer.packSoon();
  }

  /** Segments are read ahead of the notes, or a search begun at launch would read each one's text. */
  private async catchUp(reading: Task, scanning: Task) {
    const { replica } = this.source;
    const isEmpty = replica.loaded && this.looseIds.size === 0;
    runInAction(() => (this.isComplete = isEmpty));
    await this.shelf.read(reading);
    const changed = replica.loaded ? undefined : replica.checkpoint.changedSince(this.shelf.name);
    if (changed) this.shelf.believeAllBut([...changed, ...this.looseIds]);
    await reading.each([...this.looseIds], (id) => this.review([id]));
    const isCovered = changed && (await replica.loadAhead('notes', [...changed], reading));
    reading.finish();
    if (isCovered) await reading.run(this.scanTheRest(reading));
    await replica.whenLoaded();
    await scanning.pace();
    // Their records turned out to be damaged or gone.
    for (const slots of this.unloaded()) this.review(slots.map(({ id }) => id));
    await scanning.run(this.scanTheRest(scanning));
    this.packer.packSoon();
  }

  private async request(ids: readonly string[]) {
    const { replica, ports } = this.source;
    const missing = ids.filter((id) => !this.requested.has(id) && !replica.peek('notes', id));
    if (missing.length === 0) return;
    for (const id of missing) this.requested.add(id);
    const task = ports.scheduler.start('input');
    await replica.loadAhead('notes', missing, task);
    task.finish();
    this.chapters.reportChanged();
  }

  private *scanTheRest(task: Task): Steps {
    for (const id of this.unscanned) {
      this.unscanned.delete(id);
      yield this.scan(id);
    }
    this.chapters.reportChanged();
    task.finish();
    this.isComplete = true;
  }

  private scan(id: string) {
    this.chapters.set(id, this.entry(id)!.references);
  }
}
