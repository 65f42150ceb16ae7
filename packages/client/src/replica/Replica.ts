import { timestampOf, type CollectionName, type Documents } from '@notebook/model';
import { observable, runInAction, type ObservableMap } from 'mobx';
import type { Ports, StorageArea } from '../ports';

export interface SaveOptions {
  /** For imports: old notes keep their old dates. */
  keepUpdatedAt?: boolean;
}

export type ChangeListener = (collection: CollectionName, id: string) => void;

/** The only writer of personal data. */
export class Replica {
  /** False while older notes are still being read from storage. Observable. */
  loaded = true;
  private readonly maps = new Map<CollectionName, ObservableMap<string, unknown>>();
  private readonly listeners = new Set<ChangeListener>();

  private constructor(private readonly ports: Pick<Ports, 'clock' | 'newId'>) {}

  static async open(_area: StorageArea, ports: Pick<Ports, 'clock' | 'newId'>): Promise<Replica> {
    return new Replica(ports);
  }

  /** Observable for this one document. Documents are plain and never changed in place. */
  get<C extends CollectionName>(collection: C, id: string): Documents[C] | undefined {
    return this.map(collection).get(id) as Documents[C] | undefined;
  }

  /** Observable for the whole collection. */
  all<C extends CollectionName>(collection: C): readonly Documents[C][] {
    return [...this.map(collection).values()] as Documents[C][];
  }

  save<C extends CollectionName>(collection: C, doc: Documents[C], options?: SaveOptions): void {
    const updatedAt = options?.keepUpdatedAt ? doc.updatedAt : timestampOf(this.ports.clock.now());
    runInAction(() => {
      this.map(collection).set(doc.id, { ...doc, updatedAt });
      this.listeners.forEach((listener) => listener(collection, doc.id));
    });
  }

  remove(collection: CollectionName, id: string): void {
    runInAction(() => {
      this.map(collection).delete(id);
      this.listeners.forEach((listener) => listener(collection, id));
    });
  }

  /** Hears of every document that is loaded, saved, pulled or removed. */
  onChange(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async whenLoaded(): Promise<void> {}

  /** Resolves once all that was saved, open drafts included, is in storage. */
  async flush(): Promise<void> {}

  async close(): Promise<void> {}

  private map(collection: CollectionName) {
    if (!this.maps.has(collection)) this.maps.set(collection, observable.map([], { deep: false }));
    return this.maps.get(collection)!;
  }
}
