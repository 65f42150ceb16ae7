import type { PhotoService, StorageArea } from '../../ports';

/** Keeps the files beside the account's documents, with no quota and no expiry. */
export class LocalPhotoService implements PhotoService {
  constructor(private readonly openArea: () => Promise<StorageArea>) {}

  async put(id: string, bytes: Uint8Array): Promise<void> {
    const { files } = await this.openArea();
    if (!(await files.read(id))) await files.write(id, bytes);
  }

  async get(id: string): Promise<Uint8Array | undefined> {
    return (await this.openArea()).files.read(id);
  }

  // Nothing is ever restored or removed here.
  async missing(): Promise<string[]> {
    return [];
  }

  async usage(): Promise<null> {
    return null;
  }
}
