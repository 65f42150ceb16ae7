import type { Reference } from '../reference';
import { referencesOverlap } from '../referenceSpan';
import packed from './crossReferences.json';
import { unpackLink, verseNumbers } from './packedLinks';

const linksPerVerse = 5;
const mostRelated = 30;

/** By verse number: its links, the best first. From OpenBible.info, CC BY 4.0. */
const linksByVerse = (packed as string).split(',');

/** The passages that its verses point to most, none of them overlapping it or one another. */
export function relatedPassages(passage: Reference): Reference[] {
  const [first, last] = verseNumbers(passage);
  const weights = new Map<string, number>();
  for (const links of linksByVerse.slice(first, last + 1).filter(Boolean)) {
    links
      .split(' ')
      .forEach((link, rank) => weights.set(link, (weights.get(link) ?? 0) + linksPerVerse - rank));
  }
  const taken = [passage];
  for (const [link] of [...weights].sort((a, b) => b[1] - a[1])) {
    const related = unpackLink(link);
    if (!taken.some((other) => referencesOverlap(other, related))) taken.push(related);
    if (taken.length > mostRelated) break;
  }
  return taken.slice(1);
}
