import { concatBytes } from '@noble/hashes/utils.js';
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

/** The zip in parts, since joining them all would stall the screen. `pace` is awaited between steps. */
export async function markdownZip(
  notes: Iterable<NamedNote>,
  pace?: () => Promise<void> | void,
): Promise<Uint8Array[]> {
  const parts: Uint8Array[] = [];
  const chunks: Uint8Array[] = [];
  let size = 0;
  const zip = new Zip((error, chunk, isLast) => {
    if (error) throw error;
    chunks.push(chunk);
    size += chunk.length;
    if (size < partBytes && !isLast) return;
    parts.push(concatBytes(...chunks.splice(0)));
    size = 0;
  });
  const names = new FileNames();
  for (const note of notes) {
    await pace?.();
    const file = new DeflatedFile(`${names.take(safeFileName(note.title, note.studyDate))}.md`);
    file.mtime = Math.min(Math.max(Date.parse(note.updatedAt), zipYears.from), zipYears.to);
    const text = markdownFile(note);
    await pace?.();
    zip.add(file);
    file.push(strToU8(text), true);
  }
  await pace?.();
  zip.end();
  await pace?.();
  return parts;
}
