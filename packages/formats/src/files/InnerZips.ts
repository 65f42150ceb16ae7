import { importLimits } from '../importLimits';
import { entryBytes, type Entry, type ImportFile } from './ImportFile';

/** A zip is read out of order, so one inside another must be unpacked whole. One is held at a time. */
export class InnerZips {
  private held: { entry: Entry; bytes: Uint8Array } | undefined;

  constructor(private readonly pace: () => Promise<void>) {}

  fileOf(entry: Entry): ImportFile {
    const read = async (offset: number, length: number) => {
      if (this.held?.entry !== entry) {
        this.held = undefined;
        this.held = { entry, bytes: await entryBytes(entry, importLimits.wholeBytes, this.pace) };
      }
      // A copy, since a view would keep all of it in memory.
      return this.held.bytes.slice(offset, offset + length);
    };
    return { name: entry.path, size: entry.size, read };
  }
}
