import { isDeleted, type PersonalDocument } from '@notebook/model';
import { createAtom } from 'mobx';
import { KeyedAtoms } from './KeyedAtoms';
import { copyIn, emptyRecord, isEmpty, isWaiting, type ReplicaRecord } from './ReplicaRecord';

/** One collection in memory. */
export class RecordTable<T extends PersonalDocument> {
  /** How many records the server is known to hold. */
  agreedCount = 0;
  /** Hear of each change to what readers see. */
  readonly listeners = new Set<(id: string, doc: T | undefined) => void>();
  private readonly records = new Map<string, ReplicaRecord<T>>();
  private readonly recordAtoms = new KeyedAtoms();
  private readonly waitingIds = new Set<string>();
  private shownDocs: readonly T[] | null = null;
  /** Apart from the records, since sending a document changes its record twice and it not at all. */
  private readonly shown = new Map<string, T>();
  private readonly docAtoms = new KeyedAtoms();
  private readonly docsAtom = createAtom('documents');
  private readonly waitingAtom = createAtom('waiting');

  record(id: string): ReplicaRecord<T> {
    this.recordAtoms.reportObserved(id);
    return this.records.get(id) ?? emptyRecord;
  }

  doc(id: string): T | undefined {
    this.docAtoms.reportObserved(id);
    return this.shown.get(id);
  }

  peek(id: string): T | undefined {
    return this.shown.get(id);
  }

  edition(id: string): string {
    return this.records.get(id)?.edition ?? '';
  }

  docs(): readonly T[] {
    this.docsAtom.reportObserved();
    return (this.shownDocs ??= [...this.shown.values()]);
  }

  ids(): string[] {
    return [...this.records.keys()];
  }

  /** The records that the server has yet to hear of, oldest first. */
  get waiting(): ReadonlySet<string> {
    this.waitingAtom.reportObserved();
    return this.waitingIds;
  }

  /** Says whether the document that readers see has changed. */
  set(id: string, record: ReplicaRecord<T>): boolean {
    const before = this.records.get(id) ?? emptyRecord;
    if (isEmpty(record)) this.records.delete(id);
    else this.records.set(id, record);
    if (record !== before) this.recordAtoms.reportChanged(id);
    if (record.baseRev !== null) this.agreedCount++;
    if (before.baseRev !== null) this.agreedCount--;
    // Once answered, a record that still waits goes to the back, so that none holds up the rest.
    if (before.pending && !record.pending && this.waitingIds.delete(id)) this.waitingIds.add(id);
    const waits = isWaiting(record);
    if (waits !== isWaiting(before)) {
      if (waits) this.waitingIds.add(id);
      else this.waitingIds.delete(id);
      this.waitingAtom.reportChanged();
    }
    const doc = shownIn(record);
    if (doc === this.shown.get(id)) return false;
    if (doc) this.shown.set(id, doc);
    else this.shown.delete(id);
    this.docAtoms.reportChanged(id);
    // Otherwise nobody has looked since they were last told.
    if (this.shownDocs) this.docsAtom.reportChanged();
    this.shownDocs = null;
    for (const listener of this.listeners) listener(id, doc);
    return true;
  }
}

function shownIn<T extends PersonalDocument>(record: ReplicaRecord<T>): T | undefined {
  const copy = copyIn(record);
  return isDeleted(copy) ? undefined : copy!;
}
