import type { Files, ShownFile } from '@notebook/client';

interface Table {
  get(key: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** Null removes it. */
  put(key: string, bytes: Uint8Array | null): Promise<void>;
}

const keyOf = (name: string) => `files/${name}`;

/** Stored as bytes, since Safari's private windows refuse a Blob. */
export class IndexedDbFiles implements Files {
  constructor(private readonly table: Table) {}

  write(name: string, bytes: Uint8Array): Promise<void> {
    // A view would be stored with the whole buffer behind it.
    return this.table.put(keyOf(name), bytes.slice());
  }

  read(name: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
    return this.table.get(keyOf(name));
  }

  async show(name: string): Promise<ShownFile | undefined> {
    const bytes = await this.read(name);
    if (!bytes) return undefined;
    const uri = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  }

  remove(name: string): Promise<void> {
    return this.table.put(keyOf(name), null);
  }
}
