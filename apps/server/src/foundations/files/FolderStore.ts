import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import type { FileStore } from './FileStore';

export class FolderStore implements FileStore {
  readonly root: string;

  constructor(dataDir: string) {
    this.root = join(dataDir, 'photos');
  }

  async put(key: string, content: Blob): Promise<void> {
    const file = join(this.root, key);
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    // Only a whole file ever has its key for a name.
    await writeFile(`${file}.partial`, content.stream(), { mode: 0o600, flush: true });
    await rename(`${file}.partial`, file);
  }

  async get(key: string): Promise<Readable | null> {
    try {
      return (await open(join(this.root, key))).createReadStream();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw error;
    }
  }

  async remove(key: string): Promise<void> {
    for (const name of [key, `${key}.partial`]) await rm(join(this.root, name), { force: true });
  }

  async *list(): AsyncIterable<{ key: string; size: number }> {
    if (!existsSync(this.root)) return;
    for (const folder of await readdir(this.root, { withFileTypes: true })) {
      for (const name of folder.isDirectory() ? await readdir(join(this.root, folder.name)) : []) {
        const key = `${folder.name}/${name}`;
        if (!key.endsWith('.partial')) yield { key, size: (await stat(join(this.root, key))).size };
      }
    }
  }
}
