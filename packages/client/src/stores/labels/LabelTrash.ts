import {
  compareTimes,
  labelIdsOf,
  timestampOf,
  type Documents,
  type LabelCollection,
  type Note,
  type Timestamp,
} from '@notebook/model';
import type { Clock } from '../../ports';
import type { Replica } from '../../replica';
import { daysLeftInTrash } from '../notes/daysLeftInTrash';

export type DeletedLabel<C extends LabelCollection = LabelCollection> = Documents[C] & {
  deletedAt: Timestamp;
  withdrawn?: true;
};

/** Deleted labels of one kind. Notes keep their ids, so one that is restored has its notes again. */
export class LabelTrash<C extends LabelCollection> {
  constructor(
    private readonly collection: C,
    private readonly replica: Replica,
    private readonly clock: Clock,
    private readonly holderOf: (name: string) => Documents[C] | undefined,
  ) {
    void replica.whenLoaded().then(() => {
      for (const label of this.stored) if (!this.isKept(label)) this.erase(label.id);
      if (this.stored.some((label) => label.withdrawn)) {
        for (const note of replica.all('notes')) this.recallFor(note);
      }
      replica.onChange((changed, id) => {
        const note = changed === 'notes' && replica.get('notes', id);
        if (note) this.recallFor(note);
      });
    });
  }

  /** The latest deletion first. Observable. */
  get labels(): DeletedLabel<C>[] {
    return this.stored
      .filter((label) => this.isKept(label) && !label.withdrawn)
      .sort((a, b) => compareTimes(b.deletedAt, a.deletedAt));
  }

  daysLeft({ deletedAt }: DeletedLabel): number {
    return daysLeftInTrash(deletedAt, this.clock.now());
  }

  /** How many notes it would return to. Observable. */
  noteCountOf(id: string): number {
    const { replica, collection } = this;
    const ids = new Set([id]);
    // A set also visits what is added on the way, which finds every label merged into this one.
    for (const target of ids) {
      for (const label of replica.all(collection))
        if (label.mergedInto === target) ids.add(label.id);
    }
    return replica
      .all('notes')
      .filter((note) => labelIdsOf(note, collection).some((own) => ids.has(own))).length;
  }

  /**
   * A `withdrawn` label went only because its notes did. It is not listed, and returns by itself
   * with any of them, as when another device's edit beats the note's deletion.
   */
  add(id: string, options?: { withdrawn: true }): void {
    const label = this.replica.get(this.collection, id);
    if (!label) return;
    const deletedAt = timestampOf(this.clock.now());
    this.replica.deletedLabels.set(this.keyOf(id), { ...label, deletedAt, ...options });
    this.replica.remove(this.collection, id);
  }

  /** If its name has been given to another since, its notes go to that one. */
  restore(id: string): void {
    const deleted = this.labels.find((label) => label.id === id);
    if (deleted) this.bringBack(deleted);
  }

  erase(id: string): void {
    this.replica.deletedLabels.delete(this.keyOf(id));
  }

  private recallFor(note: Note) {
    for (const id of labelIdsOf(note, this.collection)) this.recall(id);
  }

  private recall(id: string) {
    const deleted = this.replica.deletedLabels.get(this.keyOf(id)) as DeletedLabel<C> | undefined;
    if (!deleted?.withdrawn || this.replica.get(this.collection, id)) return;
    this.bringBack(deleted);
    if (deleted.mergedInto) this.recall(deleted.mergedInto);
  }

  private bringBack({ deletedAt: _, withdrawn: __, ...label }: DeletedLabel<C>) {
    const mergedInto = label.mergedInto ?? this.holderOf(label.name)?.id ?? null;
    this.replica.save(this.collection, { ...label, mergedInto } as unknown as Documents[C]);
    this.erase(label.id);
  }

  private get stored(): DeletedLabel<C>[] {
    return this.replica.deletedLabels
      .entries()
      .flatMap(([key, label]) => (key === this.keyOf(label.id) ? (label as DeletedLabel<C>) : []));
  }

  /** Another device's edit may have brought it back. */
  private isKept(label: DeletedLabel): boolean {
    return this.daysLeft(label) > 0 && !this.replica.get(this.collection, label.id);
  }

  private keyOf(id: string): string {
    return `${this.collection}/${id}`;
  }
}
