import type { ScannedNote, TextRange } from '@notebook/model';
import { action, makeObservable, observableRef } from 'mobx';
import { matchesIn } from './matching/highlight';
import type { Query } from './matching/query';

/** Carries a search from the result that was chosen to the note that opens. */
export class Landing {
  /** Observable. */
  aim: { noteId: string; query: Query } | null = null;

  constructor() {
    makeObservable(this, { aim: observableRef, aimAt: action, take: action });
  }

  aimAt(noteId: string, query: Query): void {
    this.aim = { noteId, query };
  }

  /** Once, for the note that was aimed at: the search, and where the note holds it. */
  take(noteId: string, note: ScannedNote): { query: Query; matches: TextRange[] } | null {
    if (this.aim?.noteId !== noteId) return null;
    const { query } = this.aim;
    this.aim = null;
    return { query, matches: matchesIn(note, query) };
  }
}
