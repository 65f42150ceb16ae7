import { isDeleted, type PersonalDocument } from '@notebook/model';
import { createAtom, observable, untracked } from 'mobx';
import { copyIn, emptyRecord, isEmpty, isWaiting, type ReplicaRecord } from './ReplicaRecord';

/** One collection in memory. */
export class RecordTable<T extends PersonalDocument> {
  /** How many records the server is known to hold. */
  agreedCount = 0;
  private readonly records = observable.map<string, ReplicaRecord<T>>([], { deep: false });
  private readonly waitingIds = new Set<string>();
  private shownDocs: readonly T[] | null = null;
  /** Apart from the records, since sending a document changes its record twice and it not at all. */
  private readonly shown = observable.map<string, T>([], { deep: false });
  private readonly docsAtom = createAtom('documents');
  private readonly waitingAtom = createAtom('waiting');

  record(id: string): ReplicaRecord<T> {
    return this.records.get(id) ?? emptyRecord;
  }

  doc(id: string): T | undefined {
    return this.shown.get(id);
  }

  docs(): readonly T[] {
    this.docsAtom.reportObserved();
    return (this.shownDocs ??= untracked(() => [...this.shown.values()]));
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
    this.agreedCount += Number(record.baseRev !== null) - Number(before.baseRev !== null);
    // Once answered, a record that still waits goes to the back, so that none holds up the rest.
    if (before.pending && !record.pending && this.waitingIds.delete(id)) this.waitingIds.add(id);
    if (isWaiting(record) !== isWaiting(before)) {
      if (isWaiting(record)) this.waitingIds.add(id);
      else this.waitingIds.delete(id);
      this.waitingAtom.reportChanged();
    }
    const doc = shownIn(record);
    if (doc === shownIn(before)) return false;
    this.shownDocs = null;
    if (doc) this.shown.set(id, doc);
    else this.shown.delete(id);
    this.docsAtom.reportChanged();
    return true;
  }
}

function shownIn<T extends PersonalDocument>(record: ReplicaRecord<T>): T | undefined {
  const copy = copyIn(record);
  return isDeleted(copy) ? undefined : copy!;
}
