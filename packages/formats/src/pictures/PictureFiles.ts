import { baseName, entryBytes, splitPath, type Entry } from '../files/ImportFile';
import { importLimits } from '../importLimits';
import type { FoundPicture, Pictures } from './Pictures';

const pictureExtension = /^(?:jpe?g|png|gif|webp|bmp|avif|hei[cf])$/;

/** The pictures that lie beside the notes, as files of their own. */
export class PictureFiles {
  private readonly byPath = new Map<string, Entry>();
  private readonly byName = new Map<string, Entry>();
  private readonly used = new Set<Entry>();

  constructor(private readonly pictures: Pictures) {}

  list(entries: readonly Entry[]): void {
    for (const entry of entries) {
      if (!isPicture(entry.path)) continue;
      this.byPath.set(pathKey(entry.path), entry);
      this.byName.set(pathKey(baseName(entry.path)), entry);
    }
  }

  isUsed(entry: Entry): boolean {
    return this.used.has(entry);
  }

  /** The photo line for an address in the note at `from`. Obsidian finds a file by its name alone. */
  lineFor(
    address: string,
    from: string,
    details: Pick<FoundPicture, 'caption' | 'size'> = {},
  ): string | undefined {
    const entry =
      this.byPath.get(pathKey(splitPath(from).folder + address)) ??
      this.byPath.get(pathKey(address)) ??
      this.byName.get(pathKey(baseName(address)));
    if (!entry) return undefined;
    const key = `${entry.path} ${entry.size}`;
    if (!this.used.has(entry)) this.pictures.supply(key, () => pictureBytes(entry));
    this.used.add(entry);
    return this.pictures.place({ ...details, key, name: baseName(entry.path) });
  }
}

export function isPicture(path: string): boolean {
  return pictureExtension.test(splitPath(path).extension);
}

export function pictureBytes(entry: Entry): Promise<Uint8Array> {
  return entryBytes(entry, importLimits.pictureBytes);
}

/** Keep's notes say `.jpeg` of files that end in `.jpg`. */
export function pathKey(path: string): string {
  const steps: string[] = [];
  for (const step of path.normalize('NFC').toLowerCase().split('/')) {
    if (step === '..') steps.pop();
    else if (step !== '.' && step !== '') steps.push(step);
  }
  return steps.join('/').replace(/\.jpeg$/, '.jpg');
}
