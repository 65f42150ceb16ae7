import { linkSentences, type Link, type Range } from './linkSentences';
import { sides, type Side } from './Piece';
import type { Sentence } from './splitSentences';

/** Where each version has one sentence. A side that deleted it has no range. */
export type Row = Partial<Record<Side | 'base', Range>>;

/** A row for each old sentence, in order. Sentences that a side joined share one. */
export function alignVersions(
  base: readonly Sentence[] | undefined,
  edited: Record<Side, readonly Sentence[]>,
): Row[] {
  if (!base) {
    const links = linkSentences(edited.remote, edited.local);
    return links.map(({ before, after }) => ({ remote: before, local: after }));
  }
  const linksAt = (side: Side) => {
    const links = new Array<Link | undefined>(base.length).fill(undefined);
    for (const link of linkSentences(base, edited[side])) links.fill(link, ...link.before);
    return links;
  };
  const links = { local: linksAt('local'), remote: linksAt('remote') };
  const rows: Row[] = [];
  for (let index = 0; index < base.length;) {
    const range: Range = [index, index + 1];
    const row: Row = { base: range };
    for (; index < range[1]; index++) {
      for (const side of sides) {
        const link = links[side][index];
        if (!link) continue;
        range[1] = Math.max(range[1], link.before[1]);
        row[side] = [(row[side] ?? link.after)[0], link.after[1]];
      }
    }
    rows.push(row);
  }
  return rows;
}
