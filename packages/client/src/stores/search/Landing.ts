import { referenceLabel, type ScannedNote, type TextRange } from '@notebook/model';
import { action, makeObservable, observableRef } from 'mobx';
import type { PreferencesStore } from '../preferences';
import { matchesIn } from './matching/highlight';
import type { Query } from './matching/query';

/** Where a note holds what was searched for. */
export interface Landed {
  ranges: readonly TextRange[];
  /** The one to open at. */
  first: number;
  /** What was searched for. */
  label: string;
}

/** Carries a search from the result that was chosen to the note that opens. */
export class Landing {
  /** Observable. The id is a note's, or the share's for a group's note. */
  aim: { id: string; query: Query } | null = null;

  constructor(private readonly preferences: PreferencesStore) {
    makeObservable(this, { aim: observableRef, aimAt: action, take: action });
  }

  aimAt(id: string, query: Query | null): void {
    this.aim = query && { id, query };
  }

  /** Once, for the note that was aimed at, and otherwise undefined. Null when its body has no match. */
  take(id: string, note: ScannedNote): Landed | null | undefined {
    if (this.aim?.id !== id) return undefined;
    const { query } = this.aim;
    this.aim = null;
    const { ranges, best } = matchesIn(note, query);
    if (ranges.length === 0) return null;
    const { language, psalms } = this.preferences;
    const passages = query.passages.map((each) => referenceLabel(each, language, psalms));
    return { ranges, first: Math.max(best, 0), label: [query.words, ...passages].join(' ').trim() };
  }
}
