import { parseJson, type CollectionName } from '@notebook/model';
import type { ReplicaRecord } from '../ReplicaRecord';

export const formatVersion = 2;

export const keys = {
  format: 'replica/format',
  device: 'replica/device',
  edits: 'replica/edits/',
  head: 'replica/head',
  cursor: 'replica/cursor',
  checkpoint: 'replica/checkpoint',
  firstNotes: 'replica/first-notes',
  trash: 'replica/trash/',
  deletedLabels: 'replica/deleted-labels/',
  histories: 'replica/histories/',
  versions: 'replica/versions/',
  shares: 'replica/shares/',
  damaged: 'replica/damaged/',
  damageNotices: 'replica/damage-notices/',
  records: (collection: CollectionName) => `replica/records/${collection}/`,
};

export function editsKeyOf(recordKey: string): string {
  return recordKey.replace('replica/', keys.edits);
}

/** A newer app wrote this storage. It is left as it is, since this one could only spoil it. */
export class NewerFormatError extends Error {
  constructor(readonly found: number) {
    super(`The stored notebook has format ${found}; this app reads format ${formatVersion}.`);
  }
}

/** A copy that is the same as `local` is left out. */
export function encodeRecord(record: ReplicaRecord<unknown>): string {
  const { pending, lostBase, local } = record;
  return JSON.stringify({
    // First, since how a damaged record ends tells whether it held unsent work.
    edition: record.edition,
    ...record,
    pending: pending && pending.payload === local ? { ...pending, payload: undefined } : pending,
    lostBase: lostBase && lostBase.doc === local ? { ...lostBase, doc: undefined } : lostBase,
  });
}

/** Undefined for a damaged value. */
export function decodeRecord(id: string, value: string): ReplicaRecord | undefined {
  const record = parseJson<ReplicaRecord>(value);
  if (!record || (record.baseRev !== null && typeof record.baseRev !== 'string')) return undefined;
  const { base, local = null, pending, lostBase } = record;
  if (![base, local].every((copy) => copy === null || copy?.id === id)) return undefined;
  if (pending && pending.payload === undefined) pending.payload = local;
  if (lostBase && lostBase.doc === undefined) lostBase.doc = local;
  return record;
}
