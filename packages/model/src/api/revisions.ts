/**
 * A server's revision is `<number>-<run>`. The writes of one run follow each other with no restore
 * in between, so a document's later revision in a run grew out of its earlier ones.
 */
const revisionPattern = /^(\d+)-(\w+)$/;

/** Whether a copy that holds one of a document's revisions `revs` has also taken in `rev`. */
export function includesRevision(revs: readonly string[], rev: string): boolean {
  const [, number, run] = revisionPattern.exec(rev) ?? [];
  return revs.some((other) => {
    if (other === rev) return true;
    const match = revisionPattern.exec(other);
    return match !== null && match[2] === run && Number(match[1]) > Number(number);
  });
}

/** The newest `limit` of a list, once `rev` has joined it and replaced those that it includes. */
export function withRevision(revs: readonly string[], rev: string, limit: number): string[] {
  return [...revs.filter((other) => !includesRevision([rev], other)), rev].slice(-limit);
}
