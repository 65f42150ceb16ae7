import type { Files, ShownFile } from '@notebook/client';
import { Directory, File, Paths } from 'expo-file-system';

/** Among the app's documents, since the system empties its caches at will. */
export class FolderFiles implements Files {
  constructor(private readonly areaName: string) {}

  async write(name: string, bytes: Uint8Array): Promise<void> {
    this.folder.create({ intermediates: true, idempotent: true });
    // Moved into place, so that a kill leaves no half of a photo under its name.
    const partial = new File(this.folder, 'partial');
    partial.write(bytes);
    partial.moveSync(this.fileOf(name), { overwrite: true });
  }

  async read(name: string): Promise<Uint8Array | undefined> {
    const file = this.fileOf(name);
    return file.exists ? file.bytes() : undefined;
  }

  async show(name: string): Promise<ShownFile | undefined> {
    const { exists, uri } = this.fileOf(name);
    return exists ? { uri, release() {} } : undefined;
  }

  async remove(name: string): Promise<void> {
    const file = this.fileOf(name);
    if (file.exists) file.delete();
  }

  erase(): void {
    if (this.folder.exists) this.folder.delete();
  }

  private get folder() {
    return new Directory(Paths.document, 'photos', this.areaName);
  }

  private fileOf(name: string) {
    // Names hold ids from a server, which must not lead into another's folder.
    if (!/^[\w.-]+$/.test(name)) throw new Error('Not the name of a file');
    return new File(this.folder, `${name}.jpg`);
  }
}
