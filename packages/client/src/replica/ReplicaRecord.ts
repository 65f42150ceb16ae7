import {
  collections,
  isSameContent,
  type CollectionName,
  type Documents,
  type PersonalDocument,
  type Refill,
} from '@notebook/model';
import isEqual from 'fast-deep-equal';
import type { Lineage } from './lineage';

/** Frozen when first sent, and resent unchanged until it is answered. A null payload deletes. */
export interface PendingOp<T = PersonalDocument> {
  opId: string;
  baseRev: string | null;
  payload: T | null;
  refill?: Refill;
}

/** No merge makes `combined`, but one stored by an earlier release is still shown. */
export type Notice = { kind: 'combined' | 'returned' } | { kind: 'split'; otherId: string };

/** A document as the server has it now. A null `rev` is one that it never had. */
export interface ServerCopy<T> {
  rev: string | null;
  doc: T | null;
  refill?: Refill;
}

export interface LostBase<T> {
  rev: string;
  doc: T | null;
  /** The user deleted the document, so `doc` was dropped: without an account it would stay for good. */
  isErased?: true;
}

/** All that the device knows of one document. It is one stored value, so it changes atomically. */
export interface ReplicaRecord<T = PersonalDocument> {
  /** Of a note: names what `copyIn` gives. Absent while that is as release 0.1.0 stored it. */
  readonly edition?: string;
  /** The last copy agreed with the server. Null with a `baseRev` is an agreed deletion. */
  readonly base: T | null;
  readonly baseRev: string | null;
  /** The user's copy while the server lacks it. Null is a deletion. */
  readonly local?: T | null;
  readonly pending?: PendingOp<T>;
  /** A pull passed over a change, which the pending op's answer is to bring. */
  readonly isBehind?: true;
  readonly lineage?: Lineage;
  /** A base that the server forgot. The record waits until the server's copy has taken it in. */
  readonly lostBase?: LostBase<T>;
  /** The account's copy that a joining one replaced, until the server has answered for it. */
  readonly displaced?: { rev: string; doc: T | null };
  readonly notice?: Notice;
}

export type RecordOf<C extends CollectionName> = ReplicaRecord<Documents[C]>;

export const emptyRecord: ReplicaRecord<never> = { base: null, baseRev: null };

export function copyIn<T>(record: ReplicaRecord<T>): T | null {
  return record.local === undefined ? record.base : record.local;
}

export function isWaiting(record: ReplicaRecord): boolean {
  return record.local !== undefined;
}

/** Says nothing that a missing record does not, so it need not be kept. */
export function isEmpty(record: ReplicaRecord): boolean {
  return record.baseRev === null && !isWaiting(record);
}

/** The record with `copy` as the user's. */
export function withCopy<C extends CollectionName>(
  collection: C,
  record: RecordOf<C>,
  copy: Documents[C] | null,
): RecordOf<C> {
  const { local: _, ...rest } = record;
  // A pending op may yet move the base, and a restored server may hold what was deleted here.
  const isBaseSure =
    !record.pending && !record.lostBase && (record.baseRev !== null || !record.lineage);
  if (isBaseSure && isSameContent(collection, copy, record.base)) return rest;
  if (!copy && rest.lostBase?.doc) {
    return {
      ...rest,
      lostBase: { rev: rest.lostBase.rev, doc: null, isErased: true },
      local: null,
    };
  }
  return { ...rest, local: copy && withServerFields(collection, copy, record.base) };
}

function withServerFields<C extends CollectionName>(
  collection: C,
  copy: Documents[C],
  base: Documents[C] | null,
): Documents[C] {
  const { serverFields } = collections[collection];
  if (!serverFields) return copy;
  const fields = Object.keys(serverFields) as (keyof Documents[C])[];
  const source = base ?? serverFields;
  if (fields.every((field) => isEqual(copy[field], source[field]))) return copy;
  return { ...copy, ...Object.fromEntries(fields.map((field) => [field, source[field]])) };
}
