import { calendarDateOf, type Note, type Timestamp } from '@notebook/model';
import type { Searchable } from './matching/Searchable';

export const noteSorts = ['updated', 'studyDate', 'bible'] as const;
export type NoteSort = (typeof noteSorts)[number];

const beyondAnySpan = 999_999_999;

/** A key that is higher for a lower number, since `SortedIds` puts the highest first. */
function ascending(number: number): string {
  return `${beyondAnySpan - number}`.padStart(9, '0');
}

export interface NoteOrder {
  sort: NoteSort;
  reversed: boolean;
}

/** Pinned notes first, then the last edited. */
export function usualKey({ pinned, updatedAt, id }: Note, editedAt: Timestamp): string {
  return (pinned ? '1' : '0') + editedAt + updatedAt + id;
}

/** What a note stands under in the list. A month is `YYYY-MM`. */
export type NoteSection =
  | { kind: 'pinned' | 'noPassage' | 'on' | 'mention'; value?: undefined }
  | { kind: 'edited' | 'studied' | 'book'; value: string };

/** Either way round, pinned notes come first, and in Bible order those on no passage come last. */
export function sortKey(
  entry: Searchable<Note>,
  editedAt: Timestamp,
  { sort, reversed }: NoteOrder,
): string {
  const { pinned, studyDate, updatedAt, id } = entry.note;
  const main = sort === 'bible' ? entry.spans[0] : undefined;
  const first = main ? ascending(main.from) : sort === 'studyDate' ? studyDate : '';
  const rank = first + editedAt + updatedAt;
  const turned = reversed ? rank.replace(/\d/g, (digit) => `${9 - Number(digit)}`) : rank;
  return `${pinned ? 1 : 0}${main ? 1 : 0}${turned}${id}`;
}

export function sectionOf(
  entry: Searchable<Note>,
  editedAt: Timestamp,
  sort: NoteSort,
): NoteSection {
  const { pinned, studyDate } = entry.note;
  if (pinned) return { kind: 'pinned' };
  if (sort === 'studyDate') return { kind: 'studied', value: studyDate.slice(0, 7) };
  if (sort === 'updated')
    return { kind: 'edited', value: calendarDateOf(new Date(editedAt)).slice(0, 7) };
  const { main } = entry.passages;
  return main ? { kind: 'book', value: main.bookCode } : { kind: 'noPassage' };
}

export function closestFirstKey(distance: number, tieBreak: string): string {
  return ascending(distance) + tieBreak;
}
