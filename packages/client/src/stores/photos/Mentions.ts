import { photoIdsIn } from '@notebook/model';
import { createAtom, reaction } from 'mobx';
import type { Replica } from '../../replica';
import type { Scheduler } from '../../scheduler';

/** Where a text that names a photo can be on a device. */
const places = ['notes', 'noteVersions', 'trash'] as const;
type Place = (typeof places)[number];

interface Listener {
  /** A note names other photos than it did. */
  onChange(): void;
  /** Nothing names it any more. */
  onDropped(id: string): void;
  onErased(id: string): void;
}

/** Which photos this device's texts name. */
export class Mentions {
  private readonly idsIn = {
    notes: new Map(),
    noteVersions: new Map(),
    trash: new Map(),
  } as Record<Place, Map<string, string[]>>;
  private readonly counts = new Map<string, Record<Place, number>>();
  /** By note, all that it or its history has named since the launch. */
  private readonly everIn = new Map<string, Set<string>>();
  private readonly changed = createAtom('photos in notes');
  private readonly stops: (() => void)[] = [];

  constructor(
    private readonly replica: Replica,
    private readonly listener: Listener,
  ) {}

  /** For a replica that has loaded. Nothing is known before this resolves. */
  async start(scheduler: Scheduler): Promise<void> {
    const { replica } = this;
    this.stops.push(
      replica.onChange((collection, id) => {
        if (collection === 'notes' || collection === 'noteVersions') this.read(collection, id);
      }),
      reaction(
        () => replica.trash.entries(),
        () => this.readTrash(),
        { fireImmediately: true },
      ),
    );
    const task = scheduler.start('idle');
    for (const collection of ['notes', 'noteVersions'] as const) {
      await task.each<{ id: string }>(replica.all(collection), ({ id }) =>
        this.read(collection, id),
      );
    }
    task.finish();
  }

  stop(): void {
    for (const stop of this.stops) stop();
  }

  /** Observable. */
  isInNote(id: string): boolean {
    this.changed.reportObserved();
    return (this.counts.get(id)?.notes ?? 0) > 0;
  }

  /** By a note, by one in Recently deleted, or by a version that has not been sent. */
  isNamed(id: string): boolean {
    return this.counts.has(id);
  }

  inNotes(): string[] {
    return [...this.counts.keys()].filter((id) => this.isInNote(id));
  }

  private read(collection: 'notes' | 'noteVersions', id: string) {
    const doc = this.replica.get(collection, id);
    const noteId = doc && 'noteId' in doc ? doc.noteId : id;
    this.set(collection, id, noteId, doc?.body ?? '');
  }

  private readTrash() {
    const { replica } = this;
    const kept = new Map(replica.trash.entries());
    for (const [id, note] of kept) this.set('trash', id, id, note.body);
    for (const id of [...this.idsIn.trash.keys()].filter((id) => !kept.has(id))) {
      this.set('trash', id, id, '');
      this.idsIn.trash.delete(id);
      if (replica.get('notes', id)) continue;
      for (const photoId of this.everIn.get(id) ?? []) {
        if (!this.isNamed(photoId)) this.listener.onErased(photoId);
      }
    }
  }

  private set(place: Place, key: string, noteId: string, text: string) {
    const [before, after] = [this.idsIn[place].get(key) ?? [], photoIdsIn(text)];
    // A deleted note is listed even without photos, since its history may have some.
    if (after.length > 0 || place === 'trash') this.idsIn[place].set(key, after);
    else this.idsIn[place].delete(key);
    if (before.join() === after.join()) return;
    this.everIn.set(noteId, new Set([...(this.everIn.get(noteId) ?? []), ...after]));
    for (const id of after) this.count(id, place, 1);
    for (const id of before) this.count(id, place, -1);
    this.changed.reportChanged();
    this.listener.onChange();
  }

  private count(id: string, place: Place, by: number) {
    const counts = this.counts.get(id) ?? { notes: 0, noteVersions: 0, trash: 0 };
    counts[place] += by;
    if (places.some((each) => counts[each] > 0)) return void this.counts.set(id, counts);
    this.counts.delete(id);
    this.listener.onDropped(id);
  }
}
