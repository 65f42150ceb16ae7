import type { ReferencedText } from '@notebook/model';
import { Searchable } from './Searchable';

/** One `Searchable` for each version of a note, so that no two searches derive the same thing. */
export class Searchables {
  private readonly known = new WeakMap<ReferencedText, Searchable>();

  of<N extends ReferencedText>(note: N): Searchable<N> {
    let entry = this.known.get(note) as Searchable<N> | undefined;
    if (!entry) this.known.set(note, (entry = new Searchable(note)));
    return entry;
  }
}
