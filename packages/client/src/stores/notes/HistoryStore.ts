import { newVersions, timestampOf, versionsKeptPerNote } from '@notebook/model';
import type { Note, NoteVersion } from '@notebook/model';
import { observable, runInAction } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import { NoteHistory } from './NoteHistory';

/** The versions on this device: those not yet sent, which without an account is all of them. */
export class HistoryStore {
  /** Oldest first. */
  private readonly byNote = observable.map<string, readonly NoteVersion[]>([], { deep: false });
  private readonly noteIdOf = new Map<string, string>();
  readonly close: () => void;

  constructor(private readonly workspace: Pick<WorkspaceCore, 'replica' | 'sync' | 'ports'>) {
    const { replica } = workspace;
    this.close = replica.onChange((collection, id) => {
      if (collection === 'noteVersions') this.index(id);
      if (collection === 'notes' && replica.loaded) this.forgetIfGone(id);
    });
    runInAction(() => replica.all('noteVersions').forEach(({ id }) => this.index(id)));
    void replica.whenLoaded().then(() => {
      for (const noteId of [...this.byNote.keys()]) this.forgetIfGone(noteId);
    });
  }

  /** Starts fetching the server's versions. */
  of(noteId: string): NoteHistory {
    return new NoteHistory(noteId, this.workspace.sync.service, {
      unsent: () => this.byNote.get(noteId) ?? [],
      restore: (version) => this.restore(version),
    });
  }

  keep(note: Note, reason: NoteVersion['reason']): void {
    const { replica, ports } = this.workspace;
    const now = timestampOf(ports.clock.now());
    for (const version of newVersions(note, reason, now, ports.newId)) {
      replica.save('noteVersions', version);
    }
  }

  /** A note's history goes with it, once the undo has passed. */
  forgetIfGone(noteId: string): void {
    const { replica } = this.workspace;
    const versions = this.byNote.get(noteId);
    if (!versions || replica.hasCopy('notes', noteId)) return;
    for (const { id } of versions) replica.remove('noteVersions', id);
  }

  private restore({ noteId, title, body }: NoteVersion) {
    const { replica } = this.workspace;
    replica.flushDrafts();
    const note = replica.get('notes', noteId);
    if (!note || (note.title === title && note.body === body)) return;
    this.keep(note, 'restore');
    replica.save('notes', { ...note, title, body });
  }

  private index(id: string) {
    const { replica } = this.workspace;
    const version = replica.get('noteVersions', id);
    const noteId = version?.noteId ?? this.noteIdOf.get(id);
    if (noteId === undefined) return;
    const versions = (this.byNote.get(noteId) ?? []).filter((other) => other.id !== id);
    if (version) {
      this.noteIdOf.set(id, noteId);
      versions.push(version);
      versions.sort((a, b) => a.updatedAt.localeCompare(b.updatedAt));
    } else {
      this.noteIdOf.delete(id);
    }
    if (versions.length > 0) this.byNote.set(noteId, versions);
    else this.byNote.delete(noteId);
    // Never the one just kept, whatever the clock says.
    const oldest = versions.find((other) => other !== version);
    if (oldest && versions.length > versionsKeptPerNote) replica.remove('noteVersions', oldest.id);
  }
}
