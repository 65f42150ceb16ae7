import { Unreadable } from '../Skip';

/** A file that the user picked. It is read in pieces, since it may be larger than memory. */
export interface ImportFile {
  /** With its path, where a folder was picked. */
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
  /** It came in a zip or a folder, and so may be there only beside the notes. */
  zipped: boolean;
  /** The picked file that it is, which can be read out of order. */
  file?: ImportFile;
  /** Of its content, where a zip states it. */
  crc?: number;
  room?: ZipRoom;
  chunks(): AsyncGenerator<Uint8Array>;
}

/** How much more a picked zip may unpack to, with all the zips inside it. */
export interface ZipRoom {
  bytes: number;
}

const chunkBytes = 64 * 1024;

export function looseEntry(file: ImportFile): Entry {
  return {
    path: file.name,
    size: file.size,
    modifiedAt: file.modifiedAt,
    zipped: file.name.includes('/'),
    file,
    async *chunks() {
      for (let at = 0; at < file.size; at += chunkBytes) yield await file.read(at, chunkBytes);
    },
  };
}

export async function entryBytes(
  entry: Entry,
  mostBytes: number,
  pace?: () => Promise<void>,
): Promise<Uint8Array> {
  if (entry.size > mostBytes) throw new Unreadable('too-large');
  const bytes = new Uint8Array(entry.size);
  let at = 0;
  for await (const chunk of entry.chunks()) {
    bytes.set(chunk, at);
    at += chunk.length;
    await pace?.();
  }
  return bytes;
}

export function fileOfBytes({ path }: Entry, bytes: Uint8Array): ImportFile {
  const read = async (offset: number, length: number) => bytes.subarray(offset, offset + length);
  return { name: path, size: bytes.length, read };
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
