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
    ? { recent: [...recent, rev].slice(-kept.recent), lasting }
    : { recent, lasting: [...lasting, rev].slice(-kept.lasting) };
}

export function isAncestor(lineage: Lineage | undefined, rev: string): boolean {
  return lineage !== undefined && (lineage.recent.includes(rev) || lineage.lasting.includes(rev));
}
