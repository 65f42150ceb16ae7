import {
  compareTimes,
  newestFirst,
  newVersions,
  timestampOf,
  versionsKeptPerNote,
} from '@notebook/model';
import type { Note, NoteVersion } from '@notebook/model';
import { action, makeObservable, observable, runInAction } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import { NoteHistory } from './history/NoteHistory';
import { VersionPrefetch } from './history/VersionPrefetch';

/**
 * The versions on this device. One is a record until it is sent, which without an account is
 * never, and then moves to the shelf.
 */
export class HistoryStore {
  /** The unsent ones, oldest first. */
  private readonly byNote = observable.map<string, readonly NoteVersion[]>([], { deep: false });
  private readonly unsent = new Map<string, NoteVersion>();
  private readonly restores = observable.map<string, number>();
  private readonly refilling = new Set<string>();
  private readonly prefetch: VersionPrefetch;

  constructor(private readonly workspace: WorkspaceCore) {
    makeObservable<this, 'restore'>(this, { restore: action, review: action });
    const { replica } = workspace;
    this.prefetch = new VersionPrefetch(workspace);
    const stopListening = replica.onChange((collection, id) => {
      if (collection === 'noteVersions') this.index(id);
      if (collection === 'notes') this.review(id);
    });
    workspace.onClose(stopListening);
    runInAction(() => replica.all('noteVersions').forEach(({ id }) => this.index(id)));
    void replica.whenLoaded().then(() => {
      for (const noteId of [...this.byNote.keys(), ...replica.shelf.noteIds]) this.review(noteId);
    });
  }

  /** Starts reading the shelf, and fetching the server's versions. */
  of(noteId: string): NoteHistory {
    const { replica, sync } = this.workspace;
    return new NoteHistory({
      unsent: () => this.byNote.get(noteId) ?? [],
      shelved: () => replica.whenLoaded().then(() => replica.shelf.read(noteId)),
      fetch: sync.service && (() => this.prefetch.fetch(noteId)),
      restore: (version) => this.restore(version),
    });
  }

  /** For a note in use: its versions should be here when the signal is not. */
  keepAtHand(noteId: string): void {
    this.prefetch.want(noteId);
  }

  /** How often a version of the note has been restored since the launch. Observable. */
  restoresOf(noteId: string): number {
    return this.restores.get(noteId) ?? 0;
  }

  /** `fields` may name an `id`, to write that version anew. */
  keep(note: Note, reason: NoteVersion['reason'], fields?: Partial<NoteVersion>): void {
    const { replica, ports } = this.workspace;
    const now = timestampOf(ports.clock.now());
    newVersions(note, reason, now, ports.newId).forEach((version, part) => {
      replica.save('noteVersions', part === 0 ? { ...version, ...fields } : version);
    });
  }

  /** History follows its note: into Recently deleted, back to the server, or out of existence. */
  review(noteId: string): void {
    const { replica } = this.workspace;
    if (!replica.loaded) return;
    if (replica.get('notes', noteId)) {
      if (replica.shelf.isOnlyCopy(noteId)) void this.refill(noteId);
    } else if (!replica.hasCopy('notes', noteId) && !replica.trash.get(noteId)) {
      for (const version of this.byNote.get(noteId) ?? []) this.drop(version);
      replica.shelf.forget(noteId);
    }
  }

  private restore({ noteId, title, body }: NoteVersion) {
    const { replica } = this.workspace;
    replica.flushDrafts();
    const note = replica.get('notes', noteId);
    if (!note || (note.title === title && note.body === body)) return;
    this.keep(note, 'restore');
    replica.save('notes', { ...note, title, body });
    this.restores.set(noteId, this.restoresOf(noteId) + 1);
  }

  /** The shelf says `isOnlyCopy` until this is done, so a kill or a failed read only delays it. */
  private async refill(noteId: string) {
    if (this.refilling.has(noteId)) return;
    const { replica } = this.workspace;
    this.refilling.add(noteId);
    const shelved = await replica.shelf.read(noteId).catch(() => null);
    if (shelved && replica.get('notes', noteId)) {
      const all = newestFirst([...(this.byNote.get(noteId) ?? []), ...shelved]);
      // Oldest first, since the server keeps those that arrived last.
      for (const version of all.slice(0, versionsKeptPerNote).reverse()) {
        replica.save('noteVersions', version, { keepUpdatedAt: true });
      }
      if ((await replica.isStored()) && replica.get('notes', noteId)) {
        replica.shelf.add(noteId, [], false);
      }
    }
    this.refilling.delete(noteId);
  }

  private index(id: string) {
    const { replica } = this.workspace;
    const [earlier, version] = [this.unsent.get(id), replica.get('noteVersions', id)];
    if (earlier) this.unlist(earlier);
    if (version) this.list(version);
    // One that was dropped is no longer listed, so this one has been sent.
    else if (earlier) replica.shelf.add(earlier.noteId, [earlier]);
  }

  private list(version: NoteVersion) {
    const versions = [...(this.byNote.get(version.noteId) ?? []), version];
    versions.sort((a, b) => compareTimes(a.updatedAt, b.updatedAt));
    this.unsent.set(version.id, version);
    this.byNote.set(version.noteId, versions);
    // Never the one just kept, whatever the clock says.
    const oldest = versions.find((other) => other !== version);
    if (oldest && versions.length > versionsKeptPerNote) this.drop(oldest);
  }

  private unlist({ id, noteId }: NoteVersion) {
    const others = (this.byNote.get(noteId) ?? []).filter((other) => other.id !== id);
    this.unsent.delete(id);
    if (others.length > 0) this.byNote.set(noteId, others);
    else this.byNote.delete(noteId);
  }

  private drop(version: NoteVersion) {
    this.unlist(version);
    this.workspace.replica.remove('noteVersions', version.id);
  }
}
