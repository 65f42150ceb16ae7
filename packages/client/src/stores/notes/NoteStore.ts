import { calendarDateOf, fitsNote, timestampOf, type Note, type Refusal } from '@notebook/model';
import type { Notice } from '../../replica';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import { continueElsewhere } from './continueElsewhere';
import type { HistoryStore } from './HistoryStore';
import { NoteDraft, type NoteFields } from './NoteDraft';
import type { Trash } from './Trash';

export type NoteStatus =
  | { kind: 'saved' | 'on-device' }
  | { kind: 'refused'; refusal: Refusal }
  // While the device cannot store: the account has the note, is about to, or nothing has.
  | { kind: 'in-account' | 'sending' | 'storage-failing' };

/** Creating, opening and deleting notes. Lists of them come from the search stores. */
export class NoteStore {
  /** New notes in which nothing has been entered. They exist only here. */
  private readonly untouched = new Map<string, Note>();
  private readonly opened = new Map<string, { draft: NoteDraft; users: number }>();
  private readonly stopListening: (() => void)[];

  constructor(
    private readonly workspace: WorkspaceCore,
    private readonly history: HistoryStore,
    private readonly trash: Trash,
  ) {
    this.stopListening = [
      workspace.replica.onChange((collection, id) => {
        if (collection !== 'notes') return;
        this.untouched.delete(id);
        this.opened.get(id)?.draft.refresh();
        this.fitUnlessOpen(workspace.replica.get('notes', id));
      }),
      workspace.ports.lifecycle.subscribe((event) => {
        if (event === 'background') this.opened.forEach(({ draft }) => draft.flush());
      }),
    ];
    for (const note of workspace.replica.all('notes')) this.fitUnlessOpen(note);
  }

  /** Returns its id. Without a body the note is only a start, and is kept once something is entered. */
  create(fields: NoteFields = {}): string {
    const note = { ...this.blank(this.workspace.ports.newId()), ...fields };
    if (note.body === '') this.untouched.set(note.id, note);
    else this.workspace.replica.save('notes', note);
    return note.id;
  }

  /** Everyone who opens a note shares one draft. Each closes it once. */
  open(id: string): NoteDraft {
    const entry = this.opened.get(id) ?? { draft: this.newDraft(id), users: 0 };
    entry.users++;
    this.opened.set(id, entry);
    return entry.draft;
  }

  /** Pinning is no writing, so the note keeps its date. */
  setPinned(id: string, pinned: boolean): void {
    const { replica } = this.workspace;
    const draft = this.opened.get(id)?.draft;
    if (draft?.isNew) return draft.update({ pinned });
    draft?.store();
    const note = replica.get('notes', id);
    if (note) replica.save('notes', { ...note, pinned }, { keepUpdatedAt: true });
  }

  /** The trash has the undo. */
  remove(id: string): void {
    this.opened.get(id)?.draft.flush();
    this.trash.add(id);
  }

  /** Observable. */
  statusOf(id: string): NoteStatus {
    const { replica, sync } = this.workspace;
    const refusal = sync.outbox.refusalOf('notes', id);
    const { base, local } = replica.records.get('notes', id);
    const isInAccount = base && local === undefined;
    if (!replica.storageFailure) {
      return refusal ? { kind: 'refused', refusal } : { kind: isInAccount ? 'saved' : 'on-device' };
    }
    if (isInAccount) return { kind: 'in-account' };
    const canGo = local && !refusal && fitsNote(local.title, local.body) && sync.isGettingThrough;
    return { kind: canGo ? 'sending' : 'storage-failing' };
  }

  /** Observable. It stays until it is dismissed. */
  noticeOf(id: string): Notice | undefined {
    return this.workspace.replica.noticeOf('notes', id);
  }

  dismissNotice(id: string): void {
    this.workspace.replica.setNotice('notes', id, undefined);
  }

  close(): void {
    for (const stop of this.stopListening) stop();
    this.opened.forEach(({ draft }) => draft.flush());
  }

  /** A note past its limits can outlive its draft: through a kill, or by coming back from a delete. */
  private fitUnlessOpen(note: Note | undefined) {
    if (!note || fitsNote(note.title, note.body)) return;
    const { replica } = this.workspace;
    void replica.whenLoaded().then(() => {
      const current = replica.get('notes', note.id);
      if (current && !this.opened.has(note.id)) continueElsewhere(this.workspace, current);
    });
  }

  private newDraft(id: string): NoteDraft {
    const { replica } = this.workspace;
    const untouched = this.untouched.get(id);
    const start = { note: untouched ?? this.blank(id), isNew: untouched !== undefined };
    const draft = new NoteDraft(this.workspace, this.history, start, () => this.release(draft));
    replica.reconciler.drafts.set(id, () => draft.store());
    const refresh = () => draft.refresh();
    if (untouched || replica.loaded || replica.get('notes', id)) refresh();
    else replica.fetch('notes', id).then(refresh, () => replica.whenLoaded().then(refresh));
    return draft;
  }

  private release(draft: NoteDraft) {
    const entry = this.opened.get(draft.id);
    draft.flush();
    if (entry?.draft !== draft || --entry.users > 0) return;
    draft.continueInNewNote();
    if (draft.isNew) this.untouched.set(draft.id, draft.note);
    this.opened.delete(draft.id);
    this.workspace.replica.reconciler.drafts.delete(draft.id);
  }

  private blank(id: string): Note {
    const { preferences, ports } = this.workspace;
    const now = ports.clock.now();
    return {
      id,
      title: '',
      body: '',
      language: preferences.language,
      studyDate: calendarDateOf(now),
      speakerIds: [],
      tagIds: [],
      references: [],
      dismissedReferences: [],
      theme: preferences.values.noteThemeDefault,
      pinned: false,
      sharedGroupIds: [],
      createdAt: timestampOf(now),
      updatedAt: timestampOf(now),
      deletedAt: null,
    };
  }
}
