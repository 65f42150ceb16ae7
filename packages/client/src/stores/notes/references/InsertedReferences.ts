import {
  dismissedExcept,
  isWrittenIn,
  noteLimits,
  notePassages,
  NoteScanner,
  referenceKey,
  unreadIn,
  type Reference,
} from '@notebook/model';
import { reaction } from 'mobx';
import type { NoteDraft } from '../NoteDraft';

/**
 * Keeps what the picker wrote into an open note's text a reference. Only one that the scanner would
 * take for prose is also stored as picked, so that the others' chips go when their text does.
 */
export class InsertedReferences {
  private inserted: Reference[] = [];
  private picked: Reference[] = [];
  private readonly scanner = new NoteScanner();

  constructor(private readonly draft: NoteDraft) {}

  /** Before their text goes in. */
  add(references: Reference[]): void {
    const { draft } = this;
    this.inserted.push(...references);
    const dismissedReferences = dismissedExcept(draft.note, references);
    if (dismissedReferences.length < draft.note.dismissedReferences.length)
      draft.update({ dismissedReferences });
  }

  /** Returns the way to stop. */
  watch(): () => void {
    return reaction(
      () => this.draft.note.body,
      () => this.review(),
    );
  }

  private review() {
    const { note } = this.draft;
    if (this.inserted.length === 0) return;
    const isWritten = (each: Reference) => isWrittenIn(note, each);
    const erased = this.picked.filter((each) => !isWritten(each)).map(referenceKey);
    const { main } = notePassages(note, this.scanner);
    const kept = note.references.filter((each) => !erased.includes(referenceKey(each)));
    const room = noteLimits.references - kept.length;
    const unread = unreadIn(note, this.inserted, this.scanner).slice(0, room);
    if (unread.length + erased.length === 0) return;
    this.picked = [...this.picked.filter(isWritten), ...unread];
    const references = [...kept, ...unread];
    // The first picked reference would take the main passage's place.
    const next = notePassages({ ...note, references }, this.scanner).main;
    const isDisplaced = unread.length > 0 && main && referenceKey(main) !== referenceKey(next!);
    this.draft.update({ references, ...(isDisplaced && { mainPassage: main }) });
  }
}
