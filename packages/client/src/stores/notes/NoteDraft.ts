import {
  cleanText,
  followConflicts,
  mergeText,
  noteLimits,
  openConflicts,
  settleConflict,
} from '@notebook/model';
import type { ConflictChoice, Note, NoteConflict } from '@notebook/model';
import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import { continueElsewhere } from './continueElsewhere';
import { Sitting } from './history/Sitting';
import type { HistoryStore } from './HistoryStore';

/** `missing` is a note that never was, or that has been deleted, here or on another device. */
export type DraftState = 'loading' | 'ready' | 'missing';

export type NoteFields = Partial<Omit<Note, 'id' | 'updatedAt' | 'sharedGroupIds' | 'deletedAt'>>;

const storeEveryMs = 300;
const uploadAfterMs = 1000;

/** An open note. It takes every keystroke, and decides when to store and when to upload. */
export class NoteDraft {
  state: DraftState = 'loading';
  /** A merge can change these two while the note is open. */
  title = '';
  body = '';
  /** As last stored, so its text may be a moment behind. Blank until the state is `ready`. */
  note: Note;
  /** Nothing has been entered yet. Closed now, the note is not kept. */
  isNew: boolean;
  private returns = 0;
  private hasUnstoredText = false;
  private isStoring = false;
  private wasReady = false;
  private cancelStore: (() => void) | null = null;
  private cancelUpload: (() => void) | null = null;
  private readonly sitting: Sitting;

  constructor(
    private readonly workspace: Pick<WorkspaceCore, 'replica' | 'sync' | 'ports'>,
    private readonly history: HistoryStore,
    start: { note: Note; isNew: boolean },
    /** To be called once for each `open`. */
    readonly close: () => void,
  ) {
    this.note = start.note;
    this.isNew = start.isNew;
    this.sitting = new Sitting(history, workspace.ports);
    if (start.isNew) this.show(start.note);
    else history.keepAtHand(start.note.id);
    makeObservable<this, 'type' | 'returns'>(this, {
      returns: observable,
      state: observable,
      title: observable,
      body: observable,
      note: observableRef,
      isNew: observable,
      conflicts: computed,
      type: action,
      update: action,
      settle: action,
      prefill: action,
      store: action,
      refresh: action,
      continueInNewNote: action,
    });
  }

  get id(): string {
    return this.note.id;
  }

  get isBeingTyped(): boolean {
    return this.cancelUpload !== null;
  }

  /** How many characters are past each limit. They are kept, but cannot be uploaded. */
  get overflow(): { title: number; body: number } {
    return {
      title: Math.max(0, this.title.length - noteLimits.title),
      body: Math.max(0, this.body.length - noteLimits.body),
    };
  }

  /**
   * Changes when deleted text returns by another way than undo, as by restoring a version or
   * choosing the other form in a conflict. The editor's undo steps must then be given up, or they
   * would put that text in a second time.
   */
  get undoEpoch(): number {
    return this.returns + this.history.restoresOf(this.id);
  }

  /** What merges have left for the writer to settle, on this device or another. */
  get conflicts(): NoteConflict[] {
    return openConflicts(this.note);
  }

  settle(conflict: NoteConflict, choice: ConflictChoice): void {
    this.store();
    const { body } = this;
    this.update({ conflicts: [], ...settleConflict(this.note, conflict, choice) });
    if (this.body !== body) this.returns++;
    this.flush();
  }

  setTitle(title: string): void {
    this.type('title', title);
  }

  setBody(body: string): void {
    this.type('body', body);
  }

  /** Stored at once, with whatever was typed. */
  update({ title, body, ...fields }: NoteFields): void {
    if (this.state !== 'ready') return;
    if (title !== undefined) this.setTitle(title);
    if (body !== undefined) this.setBody(body);
    this.note = { ...this.note, ...fields };
    const isEntry = Object.values(fields).some((value) => Array.isArray(value) && value.length > 0);
    if (!this.isNew || isEntry || this.hasUnstoredText) this.save();
  }

  /** As `update`, for what the app puts there. That is no entry, so a new note is still not kept. */
  prefill(fields: NoteFields): void {
    if (this.isNew && !this.hasUnstoredText) this.show({ ...this.note, ...fields });
    else this.update(fields);
  }

  /** For blur, background and navigation: stores now, and lets the note go up. */
  flush(): void {
    this.store();
    if (!this.cancelUpload) return;
    this.cancelUpload();
    this.cancelUpload = null;
    this.workspace.sync.wake();
  }

  /** Moves what is past the limits on: the title's to the body, the body's to new notes. */
  continueInNewNote(): string | undefined {
    this.flush();
    return this.state === 'ready' ? continueElsewhere(this.workspace, this.note) : undefined;
  }

  /** Puts what was typed into the note's record. */
  store(): void {
    if (this.hasUnstoredText) this.save();
  }

  /** Takes over what the replica has, after a merge or a change made outside the editor. */
  refresh(): void {
    if (this.isStoring) return;
    const stored = this.workspace.replica.get('notes', this.id);
    if (!stored) {
      if (!this.isNew) this.state = 'missing';
      return;
    }
    if (stored === this.note && this.state === 'ready') return;
    this.isNew = false;
    this.show(stored);
  }

  private show(note: Note) {
    const isFirst = this.state !== 'ready';
    if (isFirst || note.title !== this.note.title) this.title = note.title;
    if (isFirst || note.body !== this.note.body) {
      const isSettled = (note.conflicts?.length ?? 0) < (this.note.conflicts?.length ?? 0);
      if (isSettled || this.sitting.bringsBack(this.note.body, note.body)) this.returns++;
      // Sync stores the draft before it merges, but another store may write without asking.
      const local = this.hasUnstoredText ? this.body : this.note.body;
      this.body = mergeText({ base: this.note.body, local, remote: note.body });
    }
    this.note = note;
    this.state = 'ready';
    this.wasReady = true;
  }

  private type(field: 'title' | 'body', text: string) {
    if (!this.wasReady || text === this[field]) return;
    const { ports } = this.workspace;
    // Words that are deleted before they were ever stored could not be had back from History.
    if (text.length < this[field].length && this[field].length > this.note[field].length) {
      this.store();
    }
    this[field] = text;
    this.hasUnstoredText = true;
    this.cancelStore ??= ports.clock.after(storeEveryMs, () => this.store());
    this.cancelUpload?.();
    this.cancelUpload = ports.clock.after(uploadAfterMs, () => this.flush());
  }

  private save() {
    const { replica } = this.workspace;
    this.cancelStore?.();
    this.cancelStore = null;
    const typed = { title: cleanText(this.title), body: cleanText(this.body) };
    const edited = followConflicts(this.note, { ...this.note, ...typed });
    if (this.isNew) this.sitting.begin();
    else if (this.hasUnstoredText) this.sitting.beforeStoring(this.note, edited);
    this.hasUnstoredText = false;
    this.isStoring = true;
    try {
      replica.save('notes', edited);
    } finally {
      this.isStoring = false;
    }
    this.note = replica.get('notes', this.id)!;
    this.isNew = false;
    // A keystroke that was already on its way when the note was deleted brings it back.
    this.state = 'ready';
  }
}
