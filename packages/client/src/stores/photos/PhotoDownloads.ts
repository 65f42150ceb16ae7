import type { PhotoService, SharedSource } from '../../ports';
import type { PhotoFiles } from './PhotoFiles';

/** A browser has six connections to a server, and words must find one free. */
const mostAtOnce = 3;

/** Another member can give a file any id, so theirs are kept apart from the owner's. */
export function fileNameOf(id: string, from?: SharedSource): string {
  return from ? `${id}.${from.authorId}` : id;
}

/** Fetches each file once, however many ask for it, and keeps it if the device has room. */
export class PhotoDownloads {
  private readonly underWay = new Map<string, Promise<Uint8Array | undefined>>();

  constructor(
    private readonly service: PhotoService | null,
    private readonly files: PhotoFiles,
    private readonly onKept: () => void,
  ) {}

  /** What has scrolled away by the time that its turn comes is left alone. */
  async fetch(id: string, from?: SharedSource, isWanted = () => true) {
    const { underWay } = this;
    const name = fileNameOf(id, from);
    let hasWaited = false;
    for (; underWay.size >= mostAtOnce && !underWay.has(name); hasWaited = true) {
      await Promise.race(underWay.values()).catch(() => {});
    }
    if (!isWanted()) return undefined;
    const cameMeanwhile = hasWaited && this.files.held.has(name) && (await this.files.read(name));
    if (cameMeanwhile) return cameMeanwhile;
    if (!underWay.has(name)) {
      const download = this.download(id, from).finally(() => underWay.delete(name));
      underWay.set(name, download);
    }
    return underWay.get(name)!;
  }

  private async download(id: string, from?: SharedSource) {
    const bytes = await this.service?.get(id, from);
    if (!bytes) return undefined;
    const keeping = this.files.keep(fileNameOf(id, from), bytes, from ? 'shared' : 'fetched');
    await keeping.then(this.onKept, () => {});
    return bytes;
  }
}
