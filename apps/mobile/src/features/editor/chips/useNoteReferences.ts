import {
  findReferences,
  referenceKey,
  type Language,
  type Note,
  type Reference,
} from '@notebook/model';
import { useMemo } from 'react';

/** The note's picked and typed references. It is saved often, so only changed lines are scanned. */
export function useNoteReferences(note: Note): Reference[] {
  const scan = useMemo(() => lineScanner(note.language), [note.language]);
  return useMemo(() => {
    const dismissed = new Set(note.dismissedReferences);
    const typed = scan(`${note.title}\n${note.body}`).filter(({ key }) => !dismissed.has(key));
    const picked = note.references.map(keyed);
    const byKey = new Map([...picked, ...typed].map(({ key, reference }) => [key, reference]));
    return [...byKey.values()];
  }, [scan, note]);
}

function keyed(reference: Reference) {
  return { key: referenceKey(reference), reference };
}

function lineScanner(language: Language) {
  let known = new Map<string, ReturnType<typeof keyed>[]>();
  return (text: string) => {
    const previous = known;
    known = new Map();
    return text.split('\n').flatMap((line) => {
      const found =
        previous.get(line) ??
        findReferences(line, language).map(({ reference }) => keyed(reference));
      known.set(line, found);
      return found;
    });
  };
}
