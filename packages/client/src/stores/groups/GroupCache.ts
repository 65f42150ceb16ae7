import type { StorageArea, StorageWrite } from '../../ports';

const pageSize = 200;

/** What the server last said about groups, kept for offline use. All of it can be fetched again. */
export class GroupCache {
  private closed = false;

  constructor(
    private readonly area: StorageArea,
    private readonly prefix = 'groups/',
    private readonly parent?: GroupCache,
  ) {}

  section(name: string): GroupCache {
    return new GroupCache(this.area, `${this.prefix}${name}/`, this);
  }

  async read<T>(key: string): Promise<T | null> {
    const [stored] = await this.area.read([this.prefix + key]).catch(() => []);
    return stored === undefined ? null : parse<T>(stored);
  }

  async all<T>(prefix: string): Promise<T[]> {
    const entries = await this.area.scan(this.prefix + prefix).catch(() => []);
    return entries.flatMap(([, stored]) => parse<T>(stored) ?? []);
  }

  /** A page at a time, so that a long feed does not hold up the screen. Damage reads as null. */
  async *pages<T>(prefix: string): AsyncGenerator<(T | null)[]> {
    let after: string | undefined;
    while (!this.isClosed) {
      const entries = await this.area.scan(this.prefix + prefix, { after, limit: pageSize });
      yield entries.map(([, stored]) => parse<T>(stored));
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

function parse<T>(stored: string): T | null {
  try {
    return JSON.parse(stored);
  } catch {
    return null;
  }
}
