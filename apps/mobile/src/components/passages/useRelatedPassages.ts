import type { Reference } from '@notebook/model';
import { useMemo } from 'react';
import { useOnDemand } from '../useOnDemand';

const loadRelated = () => import('@notebook/model/related');

/** The cross-references are large, so they are loaded when first asked for. */
export function useRelatedPassages(passage: Reference): {
  related: Reference[] | 'loading' | 'failed';
  retry(): void;
} {
  const { loaded, retry } = useOnDemand(loadRelated);
  const related = useMemo(
    () => (typeof loaded === 'string' ? loaded : loaded.relatedPassages(passage)),
    [loaded, passage],
  );
  return { related, retry };
}
