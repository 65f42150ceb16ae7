import type { Reference } from '@notebook/model';
import { useEffect, useMemo, useState } from 'react';

type Source = typeof import('@notebook/model/related');

/** The cross-references are large, so they are loaded when first asked for. */
export function useRelatedPassages(passage: Reference): {
  related: Reference[] | 'loading' | 'failed';
  retry(): void;
} {
  const [source, setSource] = useState<Source | 'loading' | 'failed'>('loading');
  useEffect(() => {
    if (source !== 'loading') return;
    import('@notebook/model/related').then(setSource, () => setSource('failed'));
  }, [source]);
  const related = useMemo(
    () => (typeof source === 'string' ? source : source.relatedPassages(passage)),
    [source, passage],
  );
  return { related, retry: () => setSource('loading') };
}
