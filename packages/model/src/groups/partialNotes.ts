import { cleanText } from '../text';
import type { GroupNote } from './feed';

/**
 * What a device takes of one group unasked, in characters. Long notes stop first, so that one
 * member's books do not crowd out everyone's pages.
 */
export const groupCacheLimits = { withLongNotes: 8e6, inAll: 20e6, longNote: 20_000 } as const;

const opening = { characters: 300, references: 10 };
const referenceSize = 70;

export function cachedSizeOf({ body, references, dismissedReferences }: GroupNote): number {
  return body.length + references.length * referenceSize + dismissedReferences.join().length;
}

/** The size past which a device that holds `held` wants only a note's opening. Null for any size. */
export function longestWanted(held: number): number | null {
  if (held < groupCacheLimits.withLongNotes) return null;
  return held < groupCacheLimits.inAll ? groupCacheLimits.longNote : opening.characters;
}

export function cutLongNotes<Page extends { items: GroupNote[] }>(
  page: Page,
  longest?: number,
): Page {
  return longest === undefined
    ? page
    : { ...page, items: page.items.map((note) => cutIfLonger(longest, note)) };
}

function cutIfLonger(longest: number, note: GroupNote): GroupNote {
  if (cachedSizeOf(note) <= longest) return note;
  return {
    ...note,
    partial: true,
    body: cleanText(note.body.slice(0, opening.characters).replace(/\s\S*$/, '')),
    references: note.references.slice(0, opening.references),
    dismissedReferences: note.dismissedReferences.slice(0, opening.references),
  };
}
