import { compareTimes, timestampOf, type Note } from '@notebook/model';
import { action, computed, makeObservable, observable } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import { daysLeftInTrash } from './daysLeftInTrash';
import type { HistoryStore } from './HistoryStore';

export const undoMs = 5000;

/**
 * "Recently deleted". A deleted note first only gets a `deletedAt`, which hides it and keeps it
 * from being uploaded. Once the undo has passed it is removed, and only the copy here is left,
 * with its history.
 */
export class Trash {
  /** By note id, oldest first: the way to cancel the removal that ends the undo. */
  private readonly undoTimers = observable.map<string, () => void>([], { deep: false });

  constructor(
    private readonly workspace: WorkspaceCore,
    private readonly history: HistoryStore,
  ) {
    makeObservable<this, 'review' | 'expire' | 'finishDeleting'>(this, {
      notes: computed,
      undoable: computed,
      undoableIds: computed,
      addAll: action,
      restoreAll: action,
      expire: action,
      restore: action,
      erase: action,
      eraseAll: action,
      review: action,
      finishDeleting: action,
    });
    const { replica, ports, onClose } = workspace;
    onClose(replica.onNoteChange((id) => this.review(id)));
    onClose(ports.lifecycle.subscribe((event) => event === 'foreground' && this.reviewAll()));
    onClose(() => this.undoTimers.forEach((cancel) => cancel()));
    if (replica.loaded) this.reviewAll();
    else void replica.whenLoaded().then(() => this.reviewAll());
  }

  /** The latest deletion first. Observable. */
  get notes(): Note[] {
    return this.workspace.replica.trash
      .entries()
      .map(([, note]) => note)
      .sort((a, b) => compareTimes(b.deletedAt!, a.deletedAt!));
  }

  /** The note deleted last, while its undo lasts, across a restart too. Observable. */
  get undoable(): Note | null {
    const id = [...this.undoTimers.keys()].at(-1);
    return (id && this.workspace.replica.trash.get(id)) || null;
  }

  daysLeft(note: Note): number {
    return daysLeftInTrash(note.deletedAt!, this.workspace.ports.clock.now());
  }

  /** The notes that went with `undoable`, and it. Observable. */
  get undoableIds(): string[] {
    return this.undoable ? this.awaitingUndo(this.undoable.deletedAt!) : [];
  }

  /** Notes that are deleted together share their time, and so one undo. */
  addAll(ids: readonly string[]): void {
    const { replica, ports, sync } = this.workspace;
    const deletedAt = timestampOf(ports.clock.now());
    for (const id of ids) {
      const note = replica.get('notes', id);
      if (!note) continue;
      const deleted = { ...note, deletedAt };
      replica.trash.set(id, deleted);
      replica.save('notes', deleted, { keepUpdatedAt: true });
      sync.shares.withdraw(note);
    }
  }

  restoreAll(ids: readonly string[]): void {
    for (const id of ids) this.restore(id);
  }

  /** Undoes too. Only an undo shares the note again by itself. */
  restore(id: string): void {
    const { replica, sync } = this.workspace;
    // Drops the copy here if the note has come back, so that it cannot replace a newer one.
    if (replica.get('notes', id)) this.review(id);
    const note = replica.trash.get(id);
    if (!note) return;
    if (this.undoTimers.has(id)) sync.shares.undoWithdrawal(note);
    replica.save('notes', { ...note, deletedAt: null }, { keepUpdatedAt: true });
  }

  erase(id: string): void {
    this.finishDeleting(id);
    this.workspace.sync.shares.eraseReplies(id);
    this.workspace.replica.trash.delete(id);
    this.history.review(id);
  }

  eraseAll(): void {
    for (const { id } of this.notes) this.erase(id);
  }

  private reviewAll() {
    const { replica } = this.workspace;
    for (const id of replica.unsentIds('notes')) {
      if (this.isHidden(id) && !replica.trash.get(id))
        replica.trash.set(id, replica.unsentCopy('notes', id)!);
    }
    for (const { id } of this.notes) this.review(id);
  }

  /** Works from what is stored alone, so it picks up wherever a kill left off. */
  private review(id: string) {
    const { replica, ports } = this.workspace;
    const deleted = replica.trash.get(id);
    if (!deleted) return;
    const returned = replica.get('notes', id);
    if (returned) {
      // Another device's edit brought it back, perhaps without words that were only here.
      if (!returned.body.includes(deleted.body)) this.history.keep(deleted, 'deletion');
      this.endUndo(id);
      replica.trash.delete(id);
    } else if (this.daysLeft(deleted) === 0) {
      this.erase(id);
    } else if (this.isHidden(id) && !this.undoTimers.has(id)) {
      const left = Math.min(undoMs, undoMs - this.ageOf(deleted));
      if (left <= 0) return this.finishDeleting(id);
      const cancel = ports.clock.after(left, () => this.expire(id, deleted.deletedAt!));
      this.undoTimers.set(id, cancel);
    }
  }

  /** Ends the undo of all that went together at once, so that lists redraw once. */
  private expire(id: string, deletedAt: string) {
    for (const each of new Set([id, ...this.awaitingUndo(deletedAt)])) this.finishDeleting(each);
  }

  private awaitingUndo(deletedAt: string): string[] {
    const { trash } = this.workspace.replica;
    return [...this.undoTimers.keys()].filter((id) => trash.get(id)?.deletedAt === deletedAt);
  }

  private finishDeleting(id: string) {
    this.endUndo(id);
    if (this.isHidden(id)) this.workspace.replica.remove('notes', id);
  }

  private isHidden(id: string): boolean {
    return Boolean(this.workspace.replica.unsentCopy('notes', id)?.deletedAt);
  }

  private endUndo(id: string) {
    this.undoTimers.get(id)?.();
    this.undoTimers.delete(id);
  }

  private ageOf(note: Note): number {
    return this.workspace.ports.clock.now() - Date.parse(note.deletedAt!);
  }
}
