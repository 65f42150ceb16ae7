import { NoteScanner, type ReferencedText } from '@notebook/model';
import { Searchable } from './Searchable';

/** One `Searchable` for each version of a note, so that no two searches derive the same thing. */
export class Searchables {
  private readonly known = new WeakMap<ReferencedText, Searchable>();
  private lastId: string | undefined;
  /** For a note that comes twice in a row, as the one being written does. It rereads only changed lines. */
  private readonly scanner = new NoteScanner();

  of<N extends ReferencedText & { id?: string }>(note: N): Searchable<N> {
    let entry = this.known.get(note) as Searchable<N> | undefined;
    if (entry) return entry;
    const isAgain = note.id !== undefined && note.id === this.lastId;
    this.lastId = note.id;
    this.known.set(note, (entry = new Searchable(note, isAgain ? this.scanner : undefined)));
    return entry;
  }
}
