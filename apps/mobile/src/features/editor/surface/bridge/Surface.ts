import type { LinkTarget, Reference } from '@notebook/model';
import { action, computed, makeObservable, observableRef } from 'mobx';
import type { ShownPhoto } from '@/components/photos';
import type { DraftLink } from './DraftLink';
import type {
  CommandName,
  EditorReport,
  EditorRequest,
  EditorSettings,
  EditorStatus,
  LinkOffer,
  OutsideEdit,
  Sought,
  WantedPhoto,
} from './messages';

interface PhotoListener {
  onOpen(index: number): void;
  /** Pasted or dropped. */
  onPicture(address: string): void;
}

const atRest: EditorStatus = { focused: false, canUndo: false, canRedo: false, styles: [] };

/** A note's text as the screen around it sees it: what is going on in it, and what it can be told. */
export class Surface {
  /** Observable. It changes only when one of its fields does, and not with each key. */
  status = atRest;
  /** Observable. What is being looked for, or null. */
  sought: Sought | null = null;
  settings: EditorSettings | undefined;
  /** In the stored text. Undefined until the text has had the caret. */
  caret: number | undefined;
  /** Observable. Those that the editor has in view. */
  wantedPhotos: readonly WantedPhoto[] = [];
  private photoListener: PhotoListener | undefined;
  private link: DraftLink | undefined;
  private send: ((request: EditorRequest) => void) | null = null;
  private wantsFocus = false;
  private wantsRevealed: number | undefined;

  constructor(readonly noteId: string) {
    makeObservable(this, {
      status: observableRef,
      sought: observableRef,
      wantedPhotos: observableRef,
      hear: action,
      isFocused: computed,
      hasCaret: computed,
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

  /** Observable. From the first focus until writing is done, also while a menu has the focus. */
  get hasCaret(): boolean {
    return this.status.hasCaret ?? false;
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

  linkTo(note: LinkTarget): void {
    this.send?.({ type: 'link', note });
  }

  offerLink(offer: LinkOffer | null): void {
    this.send?.({ type: 'offerLink', offer });
  }

  /** Writes the passage in place of the inferred reference at the caret. */
  correct(meant: Reference): void {
    this.send?.({ type: 'correct', meant });
  }

  /** Scrolls this place in the stored text to the top. The caret stays where it is. */
  reveal(position: number): void {
    this.wantsRevealed = this.send ? undefined : position;
    this.send?.({ type: 'reveal', position });
  }

  /** Marks the matches and shows the first. Null ends finding. */
  find(sought: Sought | null): void {
    this.sought = sought;
    this.send?.({ type: 'find', sought });
  }

  /** False when the editor is not on this note. */
  edit(edit: OutsideEdit): boolean {
    this.caret = edit.caret ?? this.caret;
    this.link?.edit(edit);
    return this.link !== undefined;
  }

  listenForPhotos(listener: PhotoListener): void {
    this.photoListener = listener;
  }

  showPhoto(id: string, shown: ShownPhoto): void {
    this.send?.({ type: 'photo', id, shown });
  }

  configure(settings: EditorSettings): void {
    this.settings = settings;
    this.send?.({ type: 'settings', settings });
  }

  report(status: EditorStatus): void {
    this.status = status;
  }

  hear(report: EditorReport): void {
    if (report.type === 'caret') this.caret = report.position;
    else if (report.type === 'wantPhotos') this.wantedPhotos = report.photos;
    else if (report.type === 'openPhoto') this.photoListener?.onOpen(report.index);
    else if (report.type === 'picture') this.photoListener?.onPicture(report.address);
  }

  /** For `SharedEditor`, when the editor has opened this note, or has left it. */
  connect(send: ((request: EditorRequest) => void) | null, link?: DraftLink): void {
    this.send = send;
    this.link = link;
    if (!send) [this.status, this.wantedPhotos] = [atRest, []];
    if (this.sought) this.find(this.sought);
    if (this.wantsRevealed !== undefined) this.reveal(this.wantsRevealed);
    if (this.wantsFocus) this.focus();
  }
}
