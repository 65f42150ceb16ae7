import { parseJson } from '@notebook/model';
import type { StorageArea, StorageWrite } from '../ports';

const pageSize = 200;

/** Values under one key prefix, beside the replica. A failing store throws nothing here. */
export class JsonCache {
  private closed = false;

  constructor(
    private readonly area: StorageArea,
    private readonly prefix: string,
    private readonly parent?: JsonCache,
  ) {}

  section(name: string): JsonCache {
    return new JsonCache(this.area, `${this.prefix}${name}/`, this);
  }

  async read<T>(key: string): Promise<T | null> {
    const [stored] = await this.area.read([this.prefix + key]).catch(() => []);
    return parseJson<T>(stored) ?? null;
  }

  async entries<T>(): Promise<[key: string, value: T][]> {
    const entries = await this.area.scan(this.prefix).catch(() => []);
    return entries.flatMap(([key, stored]) => {
      const value = parseJson<T>(stored);
      return value ? [[key.slice(this.prefix.length), value] as [string, T]] : [];
    });
  }

  /** A page at a time, so that a long feed does not hold up the screen. Damage reads as null. */
  async *pages<T>(prefix: string): AsyncGenerator<(T | null)[]> {
    let after: string | undefined;
    while (!this.isClosed) {
      const entries = await this.area.scan(this.prefix + prefix, { after, limit: pageSize });
      yield entries.map(([, stored]) => parseJson<T>(stored) ?? null);
      if (entries.length < pageSize) return;
      after = entries.at(-1)![0];
    }
  }

  /** Null removes a key. Resolves to false when the device would not store it. */
  async write(values: (readonly [key: string, value: unknown])[]): Promise<boolean> {
    if (this.isClosed) return false;
    return this.store(
      values.map(([key, value]) => [
        this.prefix + key,
        value === null ? null : JSON.stringify(value),
      ]),
    );
  }

  async erase(prefix = ''): Promise<void> {
    const entries = await this.area.scan(this.prefix + prefix).catch(() => []);
    await this.store(entries.map(([key]) => [key, null]));
  }

  /** An answer that arrives after sign-out, or after access ended, must not be stored. */
  close(): void {
    this.closed = true;
  }

  get isClosed(): boolean {
    return this.closed || (this.parent?.isClosed ?? false);
  }

  private store(writes: StorageWrite[]) {
    return this.area.write(writes).then(
      () => true,
      () => false,
    );
  }
}
