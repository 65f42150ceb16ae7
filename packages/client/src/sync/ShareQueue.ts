import type { Refusal } from '@notebook/model';
import { computed, makeObservable, observable, runInAction } from 'mobx';
import { RefusedError, type SyncService } from '../ports';
import type { Replica } from '../replica';

export interface ShareCommand {
  noteId: string;
  groupId: string;
  shared: boolean;
}

export interface RefusedShare extends ShareCommand {
  refusal: Refusal;
}

/** Sharing and unsharing are commands, never edits: a stale edit must not share a note again. */
export class ShareQueue {
  /** Shares that the server turned down, until they are dismissed. Observable. */
  readonly refused = observable.array<RefusedShare>([], { deep: false });
  /** These stay pending until a pull has brought the note's `sharedGroupIds` up to date. */
  private sent: ShareCommand[] = [];
  /** A command changes its note on the server, so the note's next share waits for a pull. */
  private readonly changedNoteIds = new Set<string>();

  constructor(
    private readonly replica: Replica,
    private readonly wake: () => void,
  ) {
    makeObservable(this, { pending: computed });
  }

  /** Observable. */
  get pending(): ShareCommand[] {
    return this.replica.shares
      .entries()
      .flatMap(([noteId, wishes]) =>
        Object.entries(wishes).map(([groupId, shared]) => ({ noteId, groupId, shared })),
      );
  }

  /** By group id, whether the note is to be shared. Observable. */
  pendingOf(noteId: string): Map<string, boolean> {
    return new Map(Object.entries(this.replica.shares.get(noteId) ?? {}));
  }

  set(noteId: string, groupId: string, shared: boolean): void {
    const command = { noteId, groupId, shared };
    this.sent = this.sent.filter((other) => !isSameShare(other, command));
    this.dismiss(command);
    this.replica.shares.set(noteId, { ...this.replica.shares.get(noteId), [groupId]: shared });
    this.wake();
  }

  dismiss(command: ShareCommand): void {
    const others = this.refused.filter((other) => !isSameShare(other, command));
    if (others.length < this.refused.length) runInAction(() => this.refused.replace(others));
  }

  /** Sends one unshare, or one share. Says whether there was one. */
  async sendNext(service: SyncService, shared: boolean): Promise<boolean> {
    const command = this.pending.find((next) => next.shared === shared && this.isDue(next));
    if (!command) return false;
    const { noteId, groupId } = command;
    this.changedNoteIds.add(noteId);
    try {
      await (shared
        ? service.share(noteId, groupId, this.replica.position.head)
        : service.unshare(noteId, groupId));
    } catch (error) {
      if (!isFinal(error)) throw error;
      if (error.code === 'stale-share') return true;
      // A refused unshare has nothing left to do: the note is not in that group.
      const refusal = { status: error.status, code: error.code, message: error.message };
      if (shared) runInAction(() => this.refused.push({ ...command, refusal }));
    }
    if (this.pendingOf(noteId).get(groupId) === shared) this.sent.push(command);
    return true;
  }

  /** Called when a pull has reached the end. */
  settle(): void {
    this.changedNoteIds.clear();
    const isGone = ({ noteId }: ShareCommand) => {
      const { base, local } = this.replica.records.get('notes', noteId);
      return base === null && local === undefined && !this.replica.reconciler.drafts.has(noteId);
    };
    for (const { noteId, groupId } of [...this.sent.splice(0), ...this.pending.filter(isGone)]) {
      const { [groupId]: _, ...others } = this.replica.shares.get(noteId) ?? {};
      if (Object.keys(others).length > 0) this.replica.shares.set(noteId, others);
      else this.replica.shares.delete(noteId);
    }
  }

  private isDue(command: ShareCommand): boolean {
    if (this.sent.some((other) => isSameShare(other, command))) return false;
    if (!command.shared) return true;
    // A group must never see words that the writer took out before sharing.
    const { base, local } = this.replica.records.get('notes', command.noteId);
    return base !== null && local === undefined && !this.changedNoteIds.has(command.noteId);
  }
}

function isSameShare(a: ShareCommand, b: ShareCommand): boolean {
  return a.noteId === b.noteId && a.groupId === b.groupId;
}

function isFinal(error: unknown): error is RefusedError {
  return error instanceof RefusedError && error.status < 500 && ![401, 429].includes(error.status);
}
