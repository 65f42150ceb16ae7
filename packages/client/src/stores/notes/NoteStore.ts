import {
  calendarDateOf,
  fitsNote,
  noteLimits,
  numberingOf,
  timestampOf,
  type Note,
  type Refusal,
} from '@notebook/model';
import { runInAction } from 'mobx';
import type { Notice } from '../../replica';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { TemplateStore } from '../templates';
import { continueElsewhere } from './continueElsewhere';
import type { PhotoStore } from '../photos';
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
  private readonly opened = new Map<string, NoteDraft>();
  private readonly users = new Map<NoteDraft, number>();

  constructor(
    private readonly workspace: WorkspaceCore & { photos: PhotoStore },
    private readonly history: HistoryStore,
    private readonly trash: Trash,
    private readonly templates: TemplateStore,
  ) {
    const { replica, ports, onClose } = workspace;
    const flushAll = () => this.opened.forEach((draft) => draft.flush());
    replica.drafts.notes = this.opened;
    onClose(
      replica.onChange((collection, id) => {
        if (collection !== 'notes') return;
        this.untouched.delete(id);
        this.opened.get(id)?.refresh();
        this.fitUnlessOpen(replica.get('notes', id));
      }),
    );
    onClose(ports.lifecycle.subscribe((event) => event === 'background' && flushAll()));
    onClose(flushAll);
    for (const note of replica.all('notes')) this.fitUnlessOpen(note);
  }

  /** Returns its id. Without a body the note is only a start, and is kept once something is entered. */
  create(fields: NoteFields = {}): string {
    const note = { ...this.blank(this.workspace.ports.newId()), ...fields };
    if (note.body === '') this.untouched.set(note.id, { ...note, ...this.templates.startOf(note) });
    else this.workspace.replica.save('notes', note);
    return note.id;
  }

  /** Everyone who opens a note shares one draft. Each closes it once. */
  open(id: string): NoteDraft {
    const draft = this.opened.get(id) ?? this.newDraft(id);
    this.opened.set(id, draft);
    this.users.set(draft, (this.users.get(draft) ?? 0) + 1);
    return draft;
  }

  setPinned(id: string, pinned: boolean): void {
    this.file(id, () => ({ pinned }));
  }

  setAllPinned(ids: readonly string[], pinned: boolean): void {
    runInAction(() => ids.forEach((id) => this.setPinned(id, pinned)));
  }

  /** Gives each note the tag or takes it away. A note with no room for another stays as it is. */
  setAllTagged(ids: readonly string[], tagId: string, tagged: boolean): void {
    const isIt = (own: string) => this.workspace.tags.resolve(own)?.id === tagId;
    const retag = ({ tagIds }: Note) => {
      if (tagIds.some(isIt) === tagged || (tagged && tagIds.length >= noteLimits.tags)) return null;
      return { tagIds: tagged ? [...tagIds, tagId] : tagIds.filter((own) => !isIt(own)) };
    };
    this.fileAll(ids, retag);
  }

  /** For changes that are no writing, so the notes keep their dates. */
  fileAll(ids: readonly string[], changesOf: (note: Note) => NoteFields | null): void {
    runInAction(() => ids.forEach((id) => this.file(id, changesOf)));
  }

  /** Returns the id of a copy that is private, unpinned and dated today. `titled` names it. */
  duplicate(id: string, titled: (title: string) => string): string | undefined {
    const { replica, ports } = this.workspace;
    this.opened.get(id)?.flush();
    const note = replica.get('notes', id);
    if (!note) return undefined;
    const { conflicts: _conflicts, answerTo: _answerTo, ...content } = note;
    const { id: newId, studyDate, pinned, sharedGroupIds, createdAt } = this.blank(ports.newId());
    const title = titled(note.title);
    const own = { id: newId, studyDate, pinned, sharedGroupIds, createdAt };
    replica.save('notes', { ...content, ...own, ...(fitsNote(title, '') && { title }) });
    return newId;
  }

  /** The trash has the undo. */
  remove(id: string): void {
    this.removeAll([id]);
  }

  removeAll(ids: readonly string[]): void {
    for (const id of ids) this.opened.get(id)?.flush();
    this.trash.addAll(ids);
  }

  /** Observable. */
  statusOf(id: string): NoteStatus {
    const { replica, sync, photos } = this.workspace;
    const refusal = sync.outbox.refusalOf('notes', id);
    const local = replica.unsentCopy('notes', id);
    const isInAccount = replica.hasCopy('notes', id) && !local;
    if (!replica.storageFailure) {
      if (refusal) return { kind: 'refused', refusal };
      const isWhole = isInAccount && !photos.hasUnsentIn(replica.get('notes', id)?.body ?? '');
      return { kind: isWhole ? 'saved' : 'on-device' };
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

  private file(id: string, changesOf: (note: Note) => NoteFields | null) {
    const { replica } = this.workspace;
    const draft = this.opened.get(id);
    if (draft?.isNew) return draft.update(changesOf(draft.note) ?? {});
    draft?.store();
    const note = replica.get('notes', id);
    const changes = note && changesOf(note);
    if (changes) replica.save('notes', { ...note, ...changes }, { keepUpdatedAt: true });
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
    const refresh = () => draft.refresh();
    if (untouched || replica.loaded || replica.get('notes', id)) refresh();
    else replica.fetch('notes', id).then(refresh, () => replica.whenLoaded().then(refresh));
    return draft;
  }

  private release(draft: NoteDraft) {
    draft.flush();
    const users = this.users.get(draft) ?? 0;
    if (users > 1) this.users.set(draft, users - 1);
    if (users !== 1) return;
    draft.continueInNewNote();
    if (draft.isNew) this.untouched.set(draft.id, draft.note);
    this.opened.delete(draft.id);
    this.users.delete(draft);
  }

  private blank(id: string): Note {
    const { preferences, ports } = this.workspace;
    const now = ports.clock.now();
    return {
      id,
      title: '',
      body: '',
      language: preferences.language,
      ...numberingOf(preferences.values),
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
