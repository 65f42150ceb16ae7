import {
  collectionNames,
  collections,
  isDeleted,
  quotaExceeded,
  serverFull,
} from '@notebook/model';
import type { CollectionName, PersonalDocument, Refusal } from '@notebook/model';
import { computed, makeObservable, observable, runInAction } from 'mobx';
import type { Replica } from '../replica';

export interface UnsentDocument {
  collection: CollectionName;
  id: string;
  /** What it says, or for a deletion what it said. */
  doc: PersonalDocument | null;
  isDeletion: boolean;
  refusal?: Refusal;
}

/** History is a safety net, not work that the user is waiting for. */
const workCollections = collectionNames.filter((name) => !collections[name].history);

/** The documents that the server lacks, and which of them may be sent now. Observable. */
export class Outbox {
  /** Not stored, so every launch tries a refused document once more. */
  private readonly parked = observable.map<string, { copy: unknown; refusal: Refusal }>([], {
    deep: false,
  });

  constructor(private readonly replica: Replica) {
    makeObservable(this, { count: computed, documents: computed, refused: computed });
  }

  get count(): number {
    return workCollections.reduce((sum, name) => sum + this.replica.unsentIds(name).size, 0);
  }

  get documents(): UnsentDocument[] {
    return workCollections.flatMap((collection) =>
      [...this.replica.unsentIds(collection)].map((id) => this.describe(collection, id)),
    );
  }

  get refused(): UnsentDocument[] {
    return [...this.parked.keys()].flatMap((key) => {
      const [collection, id] = JSON.parse(key) as [CollectionName, string];
      const isShown = !collections[collection].history && this.refusalOf(collection, id);
      return isShown ? this.describe(collection, id) : [];
    });
  }

  /** A refusal lasts until the document is edited. */
  refusalOf(collection: CollectionName, id: string): Refusal | undefined {
    const parked = this.parked.get(keyOf(collection, id));
    const { local } = this.replica.records.get(collection, id);
    return parked && parked.copy === local ? parked.refusal : undefined;
  }

  park(collection: CollectionName, id: string, copy: unknown, refusal: Refusal): void {
    runInAction(() => this.parked.set(keyOf(collection, id), { copy, refusal }));
  }

  /** Once there may be room again. */
  unparkOverQuota(): void {
    runInAction(() => {
      for (const [key, { refusal }] of this.parked) {
        if ([quotaExceeded, serverFull].includes(refusal.code)) this.parked.delete(key);
      }
    });
  }

  unparkAll(): void {
    runInAction(() => this.parked.clear());
  }

  /** Tags and speakers first, and a note before its history. */
  *due(): Generator<[CollectionName, string]> {
    for (const collection of collectionNames) {
      for (const id of this.replica.unsentIds(collection)) {
        if (this.isDue(collection, id)) yield [collection, id];
      }
    }
  }

  private isDue(collection: CollectionName, id: string): boolean {
    const { records, drafts } = this.replica;
    const { local, pending } = records.get(collection, id);
    if (pending) return true;
    if (this.parked.size > 0 && this.refusalOf(collection, id)) return false;
    if (!local) return !this.replica.awaitsHistory(collection, id);
    const { history } = collections[collection];
    if (history) {
      // The server drops the versions of a document that it has been told to delete.
      const owner = records.get(history.of, local[history.idField as keyof typeof local]);
      return owner.base !== null && owner.pending?.payload !== null;
    }
    // A document stays here while it is being typed, and while its deletion can be undone.
    return !drafts[collection]?.get(id)?.isBeingTyped && !isDeleted(local);
  }

  private describe(collection: CollectionName, id: string): UnsentDocument {
    const { local, base } = this.replica.records.get(collection, id);
    const refusal = this.refusalOf(collection, id);
    return { collection, id, doc: local ?? base, isDeletion: isDeleted(local), refusal };
  }
}

function keyOf(collection: CollectionName, id: string): string {
  return JSON.stringify([collection, id]);
}
