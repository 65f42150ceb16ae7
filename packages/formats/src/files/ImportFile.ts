/** A file that the user picked. It is read in pieces, since it may be larger than memory. */
export interface ImportFile {
  name: string;
  size: number;
  modifiedAt?: number;
  /** Shorter than `length` only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Called when the import is over, to remove a copy that the picker made. */
  release?(): void;
}

/** A picked file, or one inside a zip. */
export interface Entry {
  path: string;
  size: number;
  modifiedAt?: number;
  zipped: boolean;
  chunks(): AsyncGenerator<Uint8Array>;
}

const chunkBytes = 64 * 1024;

export function looseEntry(file: ImportFile): Entry {
  return {
    path: file.name,
    size: file.size,
    modifiedAt: file.modifiedAt,
    zipped: false,
    async *chunks() {
      for (let at = 0; at < file.size; at += chunkBytes) yield await file.read(at, chunkBytes);
    },
  };
}

export function splitPath(path: string): { folder: string; stem: string; extension: string } {
  const name = baseName(path);
  const extension = /.\.([a-z][a-z\d]{0,9})$/i.exec(name)?.[1] ?? '';
  return {
    folder: path.slice(0, path.length - name.length),
    stem: extension ? name.slice(0, -extension.length - 1) : name,
    extension: extension.toLowerCase(),
  };
}

export function baseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
