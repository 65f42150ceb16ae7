import { shortLists, type Db } from '../../../foundations/db';
import { ApiError } from '../../../foundations/http';
import { readCounter, writesAt, writesOfOps } from './writeLogQueries';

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

export async function knownRevs(db: Db, ownerId: string, revs: string[]): Promise<string[]> {
  const seqs = revs.flatMap((rev) => seqOf(rev) ?? []);
  const known = new Set<string>();
  for (const some of shortLists(seqs)) {
    for (const { rev } of await writesAt(db, ownerId, some)) known.add(rev);
  }
  return revs.filter((rev) => known.has(rev));
}

/** The target of each of these ops that has been applied. */
export async function knownOps(
  db: Db,
  ownerId: string,
  opIds: string[],
): Promise<Map<string, string>> {
  const targets = new Map<string, string>();
  for (const some of shortLists(opIds)) {
    for (const write of await writesOfOps(db, ownerId, some))
      targets.set(write.op_id!, write.target!);
  }
  return targets;
}

export async function requireKnownHead(
  db: Db,
  ownerId: string,
  current: Position,
  head: string | null,
): Promise<void> {
  if (head === null || head === current.head) return;
  if ((await knownRevs(db, ownerId, [head])).length === 0) throw unknownHead();
}

export function unknownHead(): ApiError {
  return new ApiError(409, 'unknown-head', 'The server was restored from an earlier backup');
}
