import type { ImportFile } from '../files/ImportFile';
import type { ReadOptions } from '../Findings';
import { fitNote } from '../notes/fitNote';
import { readImport } from '../readImport';
import { bytesOf, type Content } from './zipOf';

export { zipOf } from './zipOf';

export function fileOf(name: string, content: Content, modifiedAt?: number): ImportFile {
  const bytes = bytesOf(content);
  const read = async (offset: number, length: number) => bytes.subarray(offset, offset + length);
  return { name, size: bytes.length, modifiedAt, read };
}

/** The notes as they would be saved, and each skip as `reason: name`. */
export async function read(name: string, content: Content, options?: ReadOptions) {
  const contents = await readImport([fileOf(name, content)], options);
  return {
    notes: contents.notes.flatMap((note) => fitNote(note, 'en', Date.now())),
    skipped: contents.skipped.map((skip) => `${skip.reason}: ${skip.name}`),
  };
}
