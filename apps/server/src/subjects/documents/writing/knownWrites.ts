import { shortLists, type Db } from '../../../foundations/db';
import { ApiError } from '../../../foundations/http';
import { readCounter, readRuns } from './writeLogQueries';

export interface Position {
  seq: number;
  head: string | null;
}

export async function positionOf(db: Db, ownerId: string): Promise<Position> {
  return (await readCounter(db, ownerId))[0] ?? { seq: 0, head: null };
}

/** The place in the change feed at which a revision was made, if it has the form of one. */
export function seqOf(rev: string): number | undefined {
  return /^\d{1,15}(?=-)/.exec(rev)?.map(Number)[0];
}

export function runOf(rev: string): string {
  return rev.slice(rev.indexOf('-') + 1);
}

/** A run never forks, so one that got as far as a revision holds it. */
export async function knownRevs(
  db: Db,
  ownerId: string,
  { seq, head }: Position,
  revs: string[],
): Promise<string[]> {
  const ends = new Map(head === null ? [] : [[runOf(head), seq]]);
  const others = [...new Set(revs.map(runOf))].filter((run) => !ends.has(run));
  for (const some of shortLists(others)) {
    for (const { run, last_seq } of await readRuns(db, ownerId, some)) {
      ends.set(run, Math.min(last_seq, seq));
    }
  }
  return revs.filter((rev) => (seqOf(rev) ?? Infinity) <= (ends.get(runOf(rev)) ?? -1));
}

export async function requireKnownHead(
  db: Db,
  ownerId: string,
  current: Position,
  head: string | null,
): Promise<void> {
  if (head === null || head === current.head) return;
  if ((await knownRevs(db, ownerId, current, [head])).length === 0) throw unknownHead();
}

export function unknownHead(): ApiError {
  return new ApiError(409, 'unknown-head', 'The server was restored from an earlier backup');
}
