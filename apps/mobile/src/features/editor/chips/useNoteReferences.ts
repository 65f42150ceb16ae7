import type { NoteDraft } from '@notebook/client';
import { findReferences, referenceKey, type Language, type Reference } from '@notebook/model';
import { compareStructural, computed } from 'mobx';
import { useMemo } from 'react';
import { useNoteField } from '../useNoteField';

/** The note's picked and typed references. It is saved often, so only changed lines are scanned. */
export function useNoteReferences(draft: NoteDraft): Reference[] {
  const language = useNoteField(draft, 'language');
  return useMemo(() => {
    const scan = lineScanner(language);
    function list() {
      const { title, body, references, dismissedReferences } = draft.note;
      const dismissed = new Set(dismissedReferences);
      const typed = scan(`${title}\n${body}`).filter(({ key }) => !dismissed.has(key));
      const all = [...references.map(keyed), ...typed];
      return [...new Map(all.map(({ key, reference }) => [key, reference])).values()];
    }
    return computed(list, { equals: compareStructural });
  }, [draft, language]).get();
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
