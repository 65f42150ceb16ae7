import type { Timestamp } from '../calendar';
import type { Versions } from '../merge';
import type { Note } from './note';
import { newVersions, type NoteVersion } from './noteVersion';

export interface MergeOccasion {
  at: Timestamp;
  /** Since the same note's text was last combined. */
  sinceLastMs: number;
  newId(): string;
}

/** Merges that follow each other this closely are one run, and keep one pair of versions. */
const mergeRunMs = 5 * 60_000;

/** History gets both sides' text, if both had changed it. */
export function mergeOriginals(
  { base, local, remote }: Versions<Note>,
  { at, sinceLastMs, newId }: MergeOccasion,
): NoteVersion[] | null {
  if (isSameText(remote, base) || isSameText(local, base) || isSameText(local, remote)) return null;
  const losesTitle = new Set([base?.title, local.title, remote.title]).size === 3;
  if (sinceLastMs < mergeRunMs && !losesTitle) return [];
  return [remote, local].flatMap((original) => newVersions(original, 'merge', at, newId));
}

function isSameText(a: Note, b: Note | undefined): boolean {
  return a.title === b?.title && a.body === b.body;
}
