import type { Language } from '../text';
import { referenceKey, type Reference } from './reference';
import { findReferences } from './scanner/findReferences';

export interface ReferencedText {
  title: string;
  body: string;
  language: Language;
  references: readonly Reference[];
  dismissedReferences?: readonly string[];
}

/** The picked references, then the typed ones that were not dismissed, each once. */
export function noteReferences(note: ReferencedText): Reference[] {
  const byKey = new Map(note.references.map((picked) => [referenceKey(picked), picked]));
  const dismissed = new Set(note.dismissedReferences);
  for (const text of [note.title, note.body]) {
    for (const { reference } of findReferences(text, note.language)) {
      const key = referenceKey(reference);
      if (!byKey.has(key) && !dismissed.has(key)) byKey.set(key, reference);
    }
  }
  return [...byKey.values()];
}
