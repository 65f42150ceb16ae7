import { concatBytes } from '@noble/hashes/utils.js';
import { photoIdsIn, photoPath } from '@notebook/model';
import { deflateSync, strToU8, Zip, ZipPassThrough } from 'fflate';
import { FileNames, safeFileName } from './FileNames';
import { markdownFile, type NamedNote } from './markdownFile';

/** A zip's own dates cannot leave these years. */
const zipYears = { from: Date.UTC(1981, 0), to: Date.UTC(2099, 0) };
const partBytes = 512 * 1024;

/** A zip keeps every file that was added, and each `ZipDeflate` holds 200 KB of buffers. */
class DeflatedFile extends ZipPassThrough {
  override compression = 8;

  protected override process(whole: Uint8Array): void {
    this.ondata(null, deflateSync(whole), true);
  }
}

export interface ZipOptions {
  /** Awaited between steps. */
  pace?(): Promise<void> | void;
  /** Undefined leaves the file out. The note keeps its line. */
  readPhoto?(id: string): Promise<Uint8Array | undefined>;
}

/** The zip in parts, each made when it is asked for, since its photos may not fit in memory. */
export async function* markdownZip(
  notes: Iterable<NamedNote>,
  { pace, readPhoto }: ZipOptions = {},
): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
    size += chunk.length;
  });
  function* add(file: ZipPassThrough, bytes: Uint8Array, { updatedAt }: NamedNote) {
    file.mtime = Math.min(Math.max(Date.parse(updatedAt), zipYears.from), zipYears.to);
    zip.add(file);
    file.push(bytes, true);
    if (size < partBytes) return;
    size = 0;
    yield concatBytes(...chunks.splice(0));
  }

  const names = new FileNames();
  const photoIds = new Set<string>();
  for (const note of notes) {
    await pace?.();
    const name = `${names.take(safeFileName(note.title, note.studyDate))}.md`;
    const text = markdownFile(note);
    await pace?.();
    yield* add(new DeflatedFile(name), strToU8(text), note);
    for (const id of photoIdsIn(note.body)) {
      const bytes = photoIds.has(id) ? undefined : await readPhoto?.(id);
      photoIds.add(id);
      if (bytes) yield* add(new ZipPassThrough(photoPath(id)), bytes, note);
    }
  }
  await pace?.();
  zip.end();
  await pace?.();
  yield concatBytes(...chunks);
}
