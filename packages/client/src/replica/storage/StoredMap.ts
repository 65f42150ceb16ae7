import { parseJson } from '@notebook/model';
import type { StoredEntry } from '../../ports';
import { observable, runInAction } from 'mobx';
import type { WriteQueue } from './WriteQueue';

/** Values that stay on this device, stored in step with the records. Observable. */
export class StoredMap<T> {
  private readonly map = observable.map<string, T>([], { deep: false });

  constructor(
    readonly prefix: string,
    private readonly writes: WriteQueue,
  ) {}

  get(id: string): T | undefined {
    return this.map.get(id);
  }

  entries(): [string, T][] {
    return [...this.map];
  }

  /** Reaches storage before any change to a record made with it. */
  set(id: string, value: T): void {
    this.writes.set(this.prefix + id, 'safeguard', () => JSON.stringify(value));
    runInAction(() => this.map.set(id, value));
  }

  /** Reaches storage after any change to a record made with it. */
  delete(id: string): void {
    this.writes.set(this.prefix + id, 'last', null);
    runInAction(() => this.map.delete(id));
  }

  /** What was set since the launch is newer, and stands. */
  load([key, stored]: StoredEntry): void {
    const id = key.slice(this.prefix.length);
    const value = parseJson<T>(stored);
    if (value !== undefined && !this.map.has(id)) runInAction(() => this.map.set(id, value));
  }
}
