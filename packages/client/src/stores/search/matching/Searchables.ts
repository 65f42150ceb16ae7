import { NoteScanner, type ReferencedText } from '@notebook/model';
import { Searchable, type Digest } from './Searchable';

type AnyNote = ReferencedText & { id?: string };

/** One `Searchable` for each version of a note, so that no two searches derive the same thing. */
export class Searchables {
  private readonly known = new WeakMap<ReferencedText, Searchable>();
  private lastId: string | undefined;
  /** For a note that comes twice in a row, as the one being written does. It rereads only changed lines. */
  private readonly scanner = new NoteScanner();

  constructor(private readonly digestOf: (note: AnyNote) => Digest | undefined) {}

  of<N extends AnyNote>(note: N): Searchable<N> {
    let entry = this.known.get(note) as Searchable<N> | undefined;
    if (entry) return entry;
    const isAgain = note.id !== undefined && note.id === this.lastId;
    this.lastId = note.id;
    entry = new Searchable(note, isAgain ? this.scanner : undefined, this.digestOf(note));
    this.known.set(note, entry);
    return entry;
  }

  /** For a pass over many notes. Nothing is kept for those that have a digest. */
  once<N extends AnyNote>(note: N): Searchable<N> {
    const digest = this.digestOf(note);
    return digest ? new Searchable(note, undefined, digest) : this.of(note);
  }

  /** For a note that has gained a digest. */
  forget(note: AnyNote): void {
    this.known.delete(note);
  }
}
