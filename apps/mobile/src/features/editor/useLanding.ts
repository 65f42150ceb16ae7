import type { NoteDraft } from '@notebook/client';
import { referenceLabel } from '@notebook/model';
import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useWorkspace } from '@/components/client';
import type { Surface } from './surface';

/** Opens a search's result at its match, also when the note was open beside the list already. */
export function useLanding(draft: NoteDraft, surface: Surface): void {
  const { landing, preferences } = useWorkspace();
  useEffect(() => {
    function land() {
      const found = landing.take(draft.id, { ...draft.note, body: draft.body });
      if (!found) return;
      const { query, matches } = found;
      const passages = query.passages.map((each) => referenceLabel(each, preferences.language));
      const label = [query.words, ...passages].filter(Boolean).join(' ');
      surface.find(matches.length > 0 ? { ranges: matches, label } : null);
    }
    return reaction(() => landing.aim, land, { fireImmediately: true });
  }, [landing, preferences, draft, surface]);
}
