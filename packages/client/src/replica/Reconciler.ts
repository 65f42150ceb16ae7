import {
  collections,
  historyOf,
  isSameContent,
  mergeDocuments,
  timestampOf,
  type CollectionName,
  type Documents,
  type DocumentVersions,
  type FindDocument,
} from '@notebook/model';
import isEqual from 'fast-deep-equal';
import type { Ports } from '../ports';
import type { Drafts } from './Draft';
import { isAncestor, withAncestor } from './lineage';
import type { RecordStore } from './RecordStore';
import { commonPast, includesLostBase, refillOf, withBaseLost } from './refill';
import {
  copyIn,
  emptyRecord,
  isWaiting,
  withCopy,
  type Notice,
  type RecordOf,
  type ServerCopy,
} from './ReplicaRecord';

/** Every merge goes through here. Nothing in it awaits, so no keystroke can fall in between. */
export class Reconciler {
  /** An op was refused whose answer was to bring a change. Only pulling from the start finds it. */
  hasMissedChange = false;
  private readonly lastCombinedAt = new Map<string, number>();

  constructor(
    private readonly records: RecordStore,
    private readonly drafts: Drafts,
    private readonly ports: Pick<Ports, 'clock' | 'newId'>,
  ) {}

  pulled<C extends CollectionName>(collection: C, id: string, current: ServerCopy<Documents[C]>) {
    const record = this.records.get(collection, id);
    const { pending, lostBase, base, baseRev } = record;
    // A refill is yet to be sent.
    if (lostBase || (baseRev === current.rev && isEqual(base, current.doc))) return;
    // Only its answer says what a pending op's record is to be merged against.
    if (!pending) this.takeIn(collection, id, current);
    else if (!record.isBehind) this.records.put(collection, id, { ...record, isBehind: true });
  }

  answered<C extends CollectionName>(
    collection: C,
    id: string,
    current: ServerCopy<Documents[C]>,
    applied: boolean,
  ): void {
    if (!collections[collection].history) return this.takeIn(collection, id, current, applied);
    // A version is a record only until it is sent. One that was written anew meanwhile goes again.
    const { local, pending } = this.records.get(collection, id);
    const isRewritten = local && local !== pending?.payload;
    this.records.put(collection, id, isRewritten ? { ...emptyRecord, local } : emptyRecord);
  }

  freeze<C extends CollectionName>(collection: C, id: string, payload: Documents[C] | null): void {
    const record = this.records.get(collection, id);
    const refill = refillOf(collection, record, payload);
    const pending = { opId: this.ports.newId(), baseRev: record.baseRev, payload, refill };
    this.records.put(collection, id, { ...record, pending });
  }

  refused(collection: CollectionName, id: string): void {
    const { pending: _, isBehind, ...record } = this.records.get(collection, id);
    if (isBehind) this.hasMissedChange = true;
    this.records.put(collection, id, withCopy(collection, record, copyIn(record)));
  }

  /** Adds the record of another replica, whose past this one's server may never have known. */
  join<C extends CollectionName>(collection: C, id: string, other: RecordOf<C>): void {
    const record = this.freshRecord(collection, id);
    const joining = withBaseLost(collection, other);
    const { lostBase } = joining;
    // The server can tell which copy is the later, and sends its own again with the answer.
    if ((lostBase || other.pending) && !isWaiting(record)) {
      // Sent again under its id, an op says whether the server's copy is this one's own upload.
      const pending = other.pending && {
        ...other.pending,
        baseRev: null,
        refill: refillOf(collection, joining, other.pending.payload),
      };
      const { base: doc, baseRev: rev } = record;
      const displaced = rev === null ? joining.displaced : { rev, doc };
      return this.records.put(collection, id, { ...joining, pending, displaced });
    }
    const base = lostBase && isAncestor(record.lineage, lostBase.rev) ? lostBase.doc : null;
    const versions = { base, local: copyIn(joining), remote: copyIn(record) };
    this.storeMerge(collection, id, record, versions);
  }

  /** For a copy that was saved before storage had been searched for its id. */
  joinStored<C extends CollectionName>(collection: C, id: string, stored: RecordOf<C>): void {
    const local = copyIn(this.freshRecord(collection, id));
    this.storeMerge(collection, id, stored, { base: null, local, remote: copyIn(stored) });
  }

  /** For a base that a restored server no longer has: the device's copy will refill it. */
  forgetBase<C extends CollectionName>(collection: C, id: string): void {
    const { displaced, ...stored } = this.freshRecord(collection, id);
    const record = withBaseLost(collection, stored);
    if (!displaced) return this.records.put(collection, id, record);
    const { rev, doc } = displaced;
    const isOwnUpload = isSameContent(collection, stored.pending?.payload ?? null, doc);
    const refill = { includes: [rev], copyOf: null };
    const base = isOwnUpload ? doc : commonPast(record, { rev, doc, refill }, null);
    this.storeMerge(collection, id, record, { base, local: copyIn(record), remote: doc });
  }

  private takeIn<C extends CollectionName>(
    collection: C,
    id: string,
    current: ServerCopy<Documents[C]>,
    applied = false,
  ) {
    const { pending, displaced: _, isBehind: __, ...record } = this.freshRecord(collection, id);
    const { rev, doc, refill } = current;
    const base = commonPast(record, current, applied && pending ? pending.payload : record.base);
    const isRefilled = includesLostBase(record, applied ? pending?.refill : refill);
    const lostBase = isRefilled ? undefined : record.lostBase;
    const lineage = rev === null ? undefined : lineageAfter(record, { rev, doc });
    const agreed = { ...record, base: doc, baseRev: rev, lineage, lostBase };
    this.storeMerge(collection, id, agreed, { base, local: copyIn(record), remote: doc });
  }

  private freshRecord<C extends CollectionName>(collection: C, id: string) {
    this.drafts[collection]?.get(id)?.store();
    return this.records.get(collection, id);
  }

  private storeMerge<C extends CollectionName>(
    collection: C,
    id: string,
    record: RecordOf<C>,
    versions: DocumentVersions<Documents[C]>,
  ) {
    const find: FindDocument = (name, wanted) => this.records.tables[name].doc(wanted);
    const { doc, outcome } = mergeDocuments(collection, versions, find);
    let notice: Notice | undefined = doc ? record.notice : undefined;
    if (outcome !== 'plain' && outcome !== 'overflow') this.keepOriginals(collection, versions);
    if (outcome === 'returned') notice = { kind: 'returned' };
    if (outcome === 'overflow') {
      const second = { ...versions.local!, id: this.ports.newId() };
      const fresh = { ...emptyRecord, notice: { kind: 'split', otherId: id } as const };
      this.records.put(collection, second.id, withCopy(collection, fresh, second));
      notice = { kind: 'split', otherId: second.id };
    }
    this.records.put(collection, id, withCopy(collection, { ...record, notice }, doc));
  }

  private keepOriginals<C extends CollectionName>(
    collection: C,
    { base, local, remote }: DocumentVersions<Documents[C]>,
  ) {
    if (!local || !remote) return;
    const [now, key] = [this.ports.clock.now(), `${collection}/${local.id}`];
    const sinceLastMs = now - (this.lastCombinedAt.get(key) ?? -Infinity);
    const kept = collections[collection].originals?.(
      { base: base ?? undefined, local, remote },
      { at: timestampOf(now), sinceLastMs, newId: this.ports.newId },
    );
    if (kept) this.lastCombinedAt.set(key, now);
    for (const version of kept ?? []) {
      this.records.put(historyOf(collection)!, version.id, { ...emptyRecord, local: version });
    }
  }
}

function lineageAfter<C extends CollectionName>(
  { base, baseRev, lineage }: RecordOf<C>,
  { rev, doc }: ServerCopy<Documents[C]>,
) {
  if (baseRev === null || baseRev === rev) return lineage;
  const stoodMs = base && doc ? Date.parse(doc.updatedAt) - Date.parse(base.updatedAt) : Infinity;
  return withAncestor(lineage, baseRev, stoodMs);
}
