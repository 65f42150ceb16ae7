import { checksum, fieldChanges, parseJson, withFieldChanges } from '@notebook/model';
import type { FieldChanges, PersonalDocument } from '@notebook/model';
import type { StorageWrite, StoredEntry } from '../../ports';
import { copyIn, type ReplicaRecord } from '../ReplicaRecord';
import { editsKeyOf, encodeRecord } from './storedFormat';

interface StoredEdits {
  /** The checksum of the stored record that they follow. */
  of: string;
  /** The record as it now is, with each document as its changes from the stored one's copy. */
  record: ReplicaRecord<FieldChanges>;
}

interface Snapshot {
  key: string;
  text: string;
  copy: PersonalDocument;
  checksum?: string;
  /** How much has been written as edits since. */
  spent: number;
}

/** A record is written whole again once its edits have cost this many times its size. */
const mostSpent = 4;

/**
 * While a note is typed, what is stored is not its record but how that differs from the stored one.
 * That is one value too, so the record still changes atomically.
 */
export class RecordEdits {
  private snapshot: Snapshot | null = null;
  private readonly foundAtLaunch: Map<string, string>;
  /** The keys under which storage may hold edits. */
  private readonly used: Set<string>;

  constructor(stored: readonly StoredEntry[]) {
    this.foundAtLaunch = new Map(stored);
    this.used = new Set(this.foundAtLaunch.keys());
  }

  /** Those that the last launch left for a record. */
  leftFor(key: string): string | undefined {
    return this.foundAtLaunch.size > 0 ? this.foundAtLaunch.get(editsKeyOf(key)) : undefined;
  }

  /** The writes are counted on to land. Call `failed` if they may not have. */
  writesFor(key: string, record: ReplicaRecord): StorageWrite[] {
    const { snapshot } = this;
    const copy = copyIn(record);
    if (copy && snapshot?.key === key && snapshot.spent < snapshot.text.length * mostSpent) {
      const edits = encodeEdits(snapshot, record);
      if (edits.length < snapshot.text.length) {
        snapshot.spent += edits.length;
        this.used.add(editsKeyOf(key));
        return [[editsKeyOf(key), edits]];
      }
    }
    const text = encodeRecord(record);
    const writes = this.replacing(key, text);
    if (copy) this.snapshot = { key, text, copy, spent: 0 };
    return writes;
  }

  /** The edits go last. If a kill leaves them, they name a record that is no longer there. */
  replacing(key: string, value: string | null): StorageWrite[] {
    if (this.snapshot?.key === key) this.snapshot = null;
    const editsKey = editsKeyOf(key);
    return this.used.has(editsKey)
      ? [
          [key, value],
          [editsKey, null],
        ]
      : [[key, value]];
  }

  failed(): void {
    this.snapshot = null;
  }
}

/** A stored record once its edits are made. Undefined if they are damaged. */
export function withEdits(stored: string, storedEdits: string): string | undefined {
  const edits = parseJson<StoredEdits>(storedEdits);
  if (typeof edits?.of !== 'string') return undefined;
  if (edits.of !== checksum(stored)) return stored;
  try {
    const copy = copyIn<PersonalDocument>(JSON.parse(stored))!;
    return JSON.stringify(mapCopies(edits.record, (changes) => withFieldChanges(copy, changes)));
  } catch {
    return undefined;
  }
}

function encodeEdits(snapshot: Snapshot, record: ReplicaRecord): string {
  const changed = mapCopies(record, (doc) => fieldChanges(snapshot.copy, doc));
  return `{"of":"${(snapshot.checksum ??= checksum(snapshot.text))}","record":${encodeRecord(changed)}}`;
}

/** A copy that is the very `local` stays so, which is what lets it be left out. */
function mapCopies<From, To>(record: ReplicaRecord<From>, convert: (copy: From) => To) {
  const { base, pending, lostBase, displaced } = record;
  const local = record.local && convert(record.local);
  const map = (copy: From | null) => (copy === record.local ? local : copy && convert(copy));
  return {
    ...record,
    base: map(base),
    local,
    pending: pending && { ...pending, payload: map(pending.payload) },
    lostBase: lostBase && { ...lostBase, doc: map(lostBase.doc) },
    displaced: displaced && { ...displaced, doc: map(displaced.doc) },
  } as ReplicaRecord<To>;
}
