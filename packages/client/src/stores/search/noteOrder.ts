import type { Note } from '@notebook/model';
import type { Searchable } from './Searchable';

export const noteSorts = ['updated', 'studyDate', 'bible'] as const;
export type NoteSort = (typeof noteSorts)[number];

const beyondAnySpan = 999_999_999;

/** A key that is higher for a lower number, since `SortedIds` puts the highest first. */
function ascending(number: number): string {
  return `${beyondAnySpan - number}`.padStart(9, '0');
}

/** Pinned notes come first. In Bible order a note goes by its first reference, and last without one. */
export function sortKey(entry: Searchable<Note>, sort: NoteSort): string {
  const { pinned, studyDate, updatedAt, id } = entry.note;
  const first =
    sort === 'updated'
      ? ''
      : sort === 'studyDate'
        ? studyDate
        : ascending(entry.spans[0]?.from ?? beyondAnySpan);
  return `${pinned ? 1 : 0}${first}${updatedAt}${id}`;
}

export function closestFirstKey(distance: number, tieBreak: string): string {
  return ascending(distance) + tieBreak;
}
