import { observable, runInAction } from 'mobx';
import type { JsonCache } from '../../JsonCache';

/** A few values, observable and stored at each change. A full device holds them in memory. */
export class CachedMap<T> {
  readonly whenLoaded: Promise<void>;
  private readonly map = observable.map<string, T>([], { deep: false });

  constructor(private readonly cache: JsonCache) {
    this.whenLoaded = cache.entries<T>().then((stored) =>
      runInAction(() => {
        for (const [key, value] of stored) if (!this.map.has(key)) this.map.set(key, value);
      }),
    );
  }

  get entries(): [string, T][] {
    return [...this.map];
  }

  get values(): T[] {
    return [...this.map.values()];
  }

  get(key: string): T | undefined {
    return this.map.get(key);
  }

  /** Null removes it. Resolves to false when the device would not store it. */
  set(key: string, value: T | null): Promise<boolean> {
    runInAction(() => (value === null ? this.map.delete(key) : this.map.set(key, value)));
    return this.cache.write([[key, value]]);
  }

  /** It leaves the screen at once, and storage once its words are safe in their new place. */
  async handOver(key: string, isSafe: Promise<boolean>): Promise<void> {
    runInAction(() => this.map.delete(key));
    if ((await isSafe) && !this.map.has(key)) await this.set(key, null);
  }
}
