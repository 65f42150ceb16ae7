import type { Files, Secrets, Storage, StorageArea, StorageWrite } from '../ports';

export class MemoryFiles implements Files {
  readonly bytes = new Map<string, Uint8Array>();

  async write(name: string, bytes: Uint8Array) {
    this.bytes.set(name, bytes);
  }

  async read(name: string) {
    return this.bytes.get(name);
  }

  async show(name: string) {
    return this.bytes.has(name) ? { uri: `memory:${name}`, release() {} } : undefined;
  }

  async remove(name: string) {
    this.bytes.delete(name);
  }
}

export class MemoryArea implements StorageArea {
  readonly files = new MemoryFiles();
  readonly values = new Map<string, string>();

  async read(keys: readonly string[]) {
    return keys.map((key) => this.values.get(key));
  }

  async scan(prefix: string, { after = '', limit = Infinity } = {}) {
    return [...this.values.keys()]
      .filter((key) => key.startsWith(prefix) && key > after)
      .sort()
      .slice(0, limit)
      .map((key) => [key, this.values.get(key)!] as const);
  }

  async write(writes: readonly StorageWrite[]) {
    for (const [key, value] of writes) {
      if (value === null) this.values.delete(key);
      else this.values.set(key, value);
    }
  }

  async erase() {
    this.values.clear();
    this.files.bytes.clear();
  }
}

export class MemoryStorage implements Storage {
  readonly areas = new Map<string, MemoryArea>();

  async open(name: string) {
    if (!this.areas.has(name)) this.areas.set(name, new MemoryArea());
    return this.areas.get(name)!;
  }
}

export class MemorySecrets implements Secrets {
  readonly values = new Map<string, string>();

  async read(key: string) {
    return this.values.get(key) ?? null;
  }

  async write(key: string, value: string | null) {
    if (value === null) this.values.delete(key);
    else this.values.set(key, value);
  }
}
