import { includesRevision, isSameContent } from '@notebook/model';
import type { CollectionName, Documents, Refill } from '@notebook/model';
import { ancestorsIn, withAncestor } from './lineage';
import { copyIn, withCopy, type RecordOf, type ReplicaRecord } from './ReplicaRecord';

/** The record for a server that does not know its base: after a restore, or in another account. */
export function withBaseLost<C extends CollectionName>(
  collection: C,
  { pending: _, ...record }: RecordOf<C>,
): RecordOf<C> {
  if (record.baseRev === null) return record;
  const lostBase = { rev: record.baseRev, doc: record.base };
  const lineage = withAncestor(record.lineage, record.baseRev, Infinity);
  const baseless = { ...record, base: null, baseRev: null, lineage, lostBase };
  const waiting = withCopy(collection, baseless, copyIn(record));
  // As one object, an unchanged copy is stored once.
  const copy = copyIn(waiting);
  if (!isSameContent(collection, copy, record.base)) return waiting;
  return { ...waiting, lostBase: { ...lostBase, doc: copy } };
}

/** What an op tells the server of its past, for the other devices that hold lost revisions. */
export function refillOf<C extends CollectionName>(
  collection: C,
  { lostBase, lineage }: RecordOf<C>,
  payload: Documents[C] | null,
): Refill | undefined {
  if (!lostBase) return undefined;
  return {
    includes: [...new Set([...ancestorsIn(lineage), lostBase.rev])],
    copyOf: isSameContent(collection, payload, lostBase.doc) ? lostBase.rev : null,
  };
}

/** Whether a copy with this past has taken in the record's lost base. */
export function includesLostBase({ lostBase }: ReplicaRecord, past: Refill | undefined): boolean {
  return lostBase !== undefined && includesRevision(past?.includes ?? [], lostBase.rev);
}
