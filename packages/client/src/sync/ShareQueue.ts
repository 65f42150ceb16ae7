import { notesPerErasure, type Note, type Refusal } from '@notebook/model';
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

// Two commands that concern all of a note's groups are stored in the place of a group's id.
/** False withdraws the note and keeps its replies. True undoes that. */
const allGroups = '*';
/** Erases the replies that the server keeps for a deleted note. */
const keptReplies = '*replies';

/** Sharing and unsharing are commands, never edits: a stale edit must not share a note again. */
export class ShareQueue {
  /** Shares that the server turned down, until they are dismissed. Observable. */
  readonly refused = observable.array<RefusedShare>([], { deep: false });
  /** These stay pending until a pull has brought the note's `sharedGroupIds` up to date. */
  private readonly sent = new Set<string>();
  /** A command changes its note on the server, so the note's next share waits for a pull. */
  private readonly changedNoteIds = new Set<string>();
  private readonly withdrawnNoteIds = new Set<string>();

  constructor(
    private readonly replica: Replica,
    private readonly wake: () => void,
  ) {
    makeObservable(this, { pending: computed });
  }

  /** Without those that come with a deletion, which already counts as unsent. Observable. */
  get pending(): ShareCommand[] {
    return this.commands().filter(({ groupId }) => isGroup(groupId));
  }

  /** By group id, whether the note is to be shared. Observable. */
  pendingOf(noteId: string): Map<string, boolean> {
    const wishes = Object.entries(this.replica.shares.get(noteId) ?? {});
    return new Map(wishes.filter(([groupId]) => isGroup(groupId)));
  }

  /** What waits to be done in all the note's groups. Observable. */
  withdrawalOf(noteId: string): 'withdraw' | 'undo' | null {
    const shared = this.replica.shares.get(noteId)?.[allGroups];
    return shared === undefined ? null : shared ? 'undo' : 'withdraw';
  }

  set(noteId: string, groupId: string, shared: boolean): void {
    const command = { noteId, groupId, shared };
    this.sent.delete(keyOf(command));
    this.dismiss(command);
    this.replica.shares.set(noteId, { ...this.replica.shares.get(noteId), [groupId]: shared });
    this.wake();
  }

  /** A deletion stays on the device while it can be undone. This goes ahead of it. */
  withdraw({ id, sharedGroupIds }: Note): void {
    this.withdrawnNoteIds.delete(id);
    if (sharedGroupIds.length === 0 && !this.replica.shares.get(id)) return;
    this.withdrawnNoteIds.add(id);
    this.set(id, allGroups, false);
  }

  /** Takes the note as it was when it was deleted, which may have been before this launch. */
  undoWithdrawal({ id, sharedGroupIds }: Note): void {
    if (this.withdrawnNoteIds.delete(id) || sharedGroupIds.length > 0)
      this.set(id, allGroups, true);
  }

  /** For every erased note of an account: it may have been shared from another device. */
  eraseReplies(noteId: string): void {
    if (this.replica.position.head !== null) this.set(noteId, keptReplies, false);
  }

  dismiss(command: ShareCommand): void {
    const others = this.refused.filter((other) => keyOf(other) !== keyOf(command));
    if (others.length < this.refused.length) runInAction(() => this.refused.replace(others));
  }

  /** Sends one unshare, or else one share or the erasures. Says whether there was anything. */
  async sendNext(service: SyncService, shared: boolean): Promise<boolean> {
    const command = this.commands().find((next) => next.shared === shared && this.isDue(next));
    if (!command) return shared && this.sendErasures(service);
    const { noteId, groupId } = command;
    this.changedNoteIds.add(noteId);
    const refusal = await refusalOf(this.send(service, command));
    if (refusal?.code === 'stale-share') return true;
    // A refused unshare has nothing left to do: the note is not in that group.
    if (refusal && shared && isGroup(groupId)) {
      runInAction(() => this.refused.push({ ...command, refusal }));
    }
    if (this.replica.shares.get(noteId)?.[groupId] === shared) this.sent.add(keyOf(command));
    return true;
  }

  /** Called when a pull has reached the end. */
  settle(): void {
    this.changedNoteIds.clear();
    const isGone = ({ noteId, groupId }: ShareCommand) => {
      const { base, local } = this.replica.records.get('notes', noteId);
      const isAbsent = base === null && local === undefined;
      return isAbsent && groupId !== keptReplies && !this.replica.drafts.notes?.has(noteId);
    };
    const settled = this.commands().filter((one) => this.sent.has(keyOf(one)) || isGone(one));
    this.sent.clear();
    runInAction(() => settled.forEach((command) => this.remove(command)));
  }

  private commands(): ShareCommand[] {
    return this.replica.shares
      .entries()
      .flatMap(([noteId, wishes]) =>
        Object.entries(wishes).map(([groupId, shared]) => ({ noteId, groupId, shared })),
      );
  }

  private send(service: SyncService, { noteId, groupId, shared }: ShareCommand) {
    const { head } = this.replica.position;
    if (groupId === allGroups) {
      return shared ? service.undoWithdrawal(noteId, head) : service.withdraw(noteId);
    }
    return shared ? service.share(noteId, groupId, head) : service.unshare(noteId, groupId);
  }

  /** Each follows its note's deletion, since the server keeps the replies of a note that exists. */
  private async sendErasures(service: SyncService) {
    const erasures = this.commands()
      .filter(
        ({ noteId, groupId }) => groupId === keptReplies && !this.replica.isUnsent('notes', noteId),
      )
      .slice(0, notesPerErasure);
    if (erasures.length === 0) return false;
    await refusalOf(service.eraseReplies(erasures.map(({ noteId }) => noteId)));
    runInAction(() => erasures.forEach((command) => this.remove(command)));
    return true;
  }

  private remove({ noteId, groupId }: ShareCommand) {
    const { [groupId]: _, ...others } = this.replica.shares.get(noteId) ?? {};
    if (Object.keys(others).length > 0) this.replica.shares.set(noteId, others);
    else this.replica.shares.delete(noteId);
  }

  private isDue(command: ShareCommand): boolean {
    const { noteId, groupId, shared } = command;
    if (groupId === keptReplies || this.sent.has(keyOf(command))) return false;
    if (!shared) return true;
    // A group must never see words that the writer took out before sharing.
    const { base } = this.replica.records.get('notes', noteId);
    return (
      base !== null && !this.replica.isUnsent('notes', noteId) && !this.changedNoteIds.has(noteId)
    );
  }
}

function isGroup(groupId: string): boolean {
  return groupId !== allGroups && groupId !== keptReplies;
}

function keyOf({ noteId, groupId }: ShareCommand): string {
  return `${noteId} ${groupId}`;
}

/** Rejects when asking again may help. */
async function refusalOf(request: Promise<void>): Promise<Refusal | null> {
  try {
    await request;
    return null;
  } catch (error) {
    if (!isFinal(error)) throw error;
    return { ...error, message: error.message };
  }
}

export function isFinal(error: unknown): error is RefusedError {
  return error instanceof RefusedError && error.status < 500 && ![401, 429].includes(error.status);
}
