import { deflateSync, strToU8, Zip, ZipPassThrough } from 'fflate';
import { FileNames, safeFileName } from './FileNames';
import { markdownFile, type NamedNote } from './markdownFile';

/** A zip's own dates cannot leave these years. */
const zipYears = { from: Date.UTC(1981, 0), to: Date.UTC(2099, 0) };

/** A zip keeps every file that was added, and each `ZipDeflate` holds 200 KB of buffers. */
class DeflatedFile extends ZipPassThrough {
  override compression = 8;

  protected override process(whole: Uint8Array): void {
    this.ondata(null, deflateSync(whole), true);
  }
}

/** `pace` is awaited after each note. */
export async function markdownZip(
  notes: Iterable<NamedNote>,
  pace?: () => Promise<void> | void,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const names = new FileNames();
  for (const note of notes) {
    const file = new DeflatedFile(`${names.take(safeFileName(note.title, note.studyDate))}.md`);
    file.mtime = Math.min(Math.max(Date.parse(note.updatedAt), zipYears.from), zipYears.to);
    zip.add(file);
    file.push(strToU8(markdownFile(note)), true);
    await pace?.();
  }
  zip.end();

  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
