import { includesRevision, isSameContent } from '@notebook/model';
import type { CollectionName, Documents, PersonalDocument, Refill } from '@notebook/model';
import { ancestorsIn, isAncestor, withAncestor } from './lineage';
import {
  copyIn,
  withCopy,
  type RecordOf,
  type ReplicaRecord,
  type ServerCopy,
} from './ReplicaRecord';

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
  const isCopy = !lostBase.isErased && isSameContent(collection, payload, lostBase.doc);
  return {
    includes: [...new Set([...ancestorsIn(lineage), lostBase.rev])],
    copyOf: isCopy ? lostBase.rev : null,
  };
}

/** Whether a copy with this past has taken in the record's lost base. */
export function includesLostBase({ lostBase }: ReplicaRecord, past: Refill | undefined): boolean {
  return lostBase !== undefined && includesRevision(past?.includes ?? [], lostBase.rev);
}

/** The latest copy that both sides have taken in. It is `agreed` unless their pasts know better. */
export function commonPast<T extends PersonalDocument>(
  record: ReplicaRecord<T>,
  { rev, doc, refill }: ServerCopy<T>,
  agreed: T | null,
): T | null {
  const { lostBase, lineage } = record;
  if (lostBase && !lostBase.isErased && includesLostBase(record, refill)) return lostBase.doc;
  const isOwnPast = (past: string) => isAncestor(lineage, past);
  return rev === null || isOwnPast(rev) || isOwnPast(refill?.copyOf ?? rev) ? doc : agreed;
}
