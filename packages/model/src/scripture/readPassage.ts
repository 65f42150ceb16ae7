import type { Language } from '../text';
import type { Reference, ReferenceProblem } from './reference';
import { findReferences } from './scanner/findReferences';

export type PassageReading =
  | { kind: 'references'; references: Reference[] }
  | { kind: 'book'; bookCode: string }
  | { kind: 'problem'; bookCode: string; problem: ReferenceProblem }
  | { kind: 'none' };

export function readPassage(text: string, language: Language): PassageReading {
  const { references } = readReferenceList(text, language);
  return references.length > 0 ? { kind: 'references', references } : { kind: 'none' };
}

export function readReferenceList(
  text: string,
  language: Language,
): { references: Reference[]; unread: string[] } {
  return { references: findReferences(text, language).map((found) => found.reference), unread: [] };
}
