import { includesRevision, withRevision } from '@notebook/model';

/**
 * Earlier revisions that the device's copy grew out of. When a restored server offers one of them,
 * it is the copy's past and not a rival, so deleted lines and notes do not come back.
 */
export interface Lineage {
  recent: string[];
  /** Those that stood for a while, which are the ones that a backup is likely to hold. */
  lasting: string[];
}

const kept = { recent: 24, lasting: 24 };
const lastingMs = 10 * 60_000;

export function withAncestor(lineage: Lineage | undefined, rev: string, stoodMs: number): Lineage {
  const { recent = [], lasting = [] } = lineage ?? {};
  return stoodMs < lastingMs
    ? { recent: withRevision(recent, rev, kept.recent), lasting }
    : { recent, lasting: withRevision(lasting, rev, kept.lasting) };
}

export function ancestorsIn(lineage: Lineage | undefined): string[] {
  return lineage ? [...lineage.recent, ...lineage.lasting] : [];
}

export function isAncestor(lineage: Lineage | undefined, rev: string): boolean {
  return includesRevision(ancestorsIn(lineage), rev);
}
