import type { Reference } from '@notebook/model';
import { action, computed, makeObservable, observableRef } from 'mobx';
import type { CommandName, EditorRequest, EditorSettings, EditorStatus, Sought } from './messages';

const atRest: EditorStatus = { focused: false, canUndo: false, canRedo: false, styles: [] };

/** A note's text as the screen around it sees it: what is going on in it, and what it can be told. */
export class Surface {
  /** Observable. It changes only when one of its fields does, and not with each key. */
  status = atRest;
  /** Observable. What is being looked for, or null. */
  sought: Sought | null = null;
  settings: EditorSettings | undefined;
  private send: ((request: EditorRequest) => void) | null = null;
  private wantsFocus = false;

  constructor(readonly noteId: string) {
    makeObservable(this, {
      status: observableRef,
      sought: observableRef,
      isFocused: computed,
      isFinding: computed,
      find: action,
      report: action,
      connect: action,
    });
  }

  /** Observable. True while the text has the caret, and so the keyboard. */
  get isFocused(): boolean {
    return this.status.focused;
  }

  /** Observable. */
  get isFinding(): boolean {
    return this.sought !== null;
  }

  /** Asked for before the editor has started, it takes effect then. */
  focus(): void {
    this.wantsFocus = !this.send;
    this.send?.({ type: 'focus' });
  }

  /** Puts the keyboard away. */
  blur(): void {
    this.wantsFocus = false;
    this.send?.({ type: 'blur' });
  }

  run(name: CommandName): void {
    this.send?.({ type: 'command', name });
  }

  forgetUndo(): void {
    this.send?.({ type: 'forgetUndo' });
  }

  insert(words: string): void {
    this.send?.({ type: 'insert', words });
  }

  /** Writes the passage in place of the inferred reference at the caret. */
  correct(meant: Reference): void {
    this.send?.({ type: 'correct', meant });
  }

  /** Marks the matches and shows the first. Null ends finding. */
  find(sought: Sought | null): void {
    this.sought = sought;
    this.send?.({ type: 'find', sought });
  }

  configure(settings: EditorSettings): void {
    this.settings = settings;
    this.send?.({ type: 'settings', settings });
  }

  report(status: EditorStatus): void {
    this.status = status;
  }

  /** For `SharedEditor`, when the editor has opened this note, or has left it. */
  connect(send: ((request: EditorRequest) => void) | null): void {
    this.send = send;
    if (!send) this.status = atRest;
    if (this.sought) this.find(this.sought);
    if (this.wantsFocus) this.focus();
  }
}
