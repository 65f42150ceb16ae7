import { strToU8, zipSync } from 'fflate';
import type { ImportFile } from '../files/ImportFile';
import type { ReadOptions } from '../Findings';
import { fitNote } from '../notes/fitNote';
import { readImport } from '../readImport';

type Content = string | Uint8Array | object;

function bytesOf(content: Content) {
  if (content instanceof Uint8Array) return content;
  return strToU8(typeof content === 'string' ? content : JSON.stringify(content));
}

export function fileOf(name: string, content: Content, modifiedAt?: number): ImportFile {
  const bytes = bytesOf(content);
  const read = async (offset: number, length: number) => bytes.subarray(offset, offset + length);
  return { name, size: bytes.length, modifiedAt, read };
}

export function zipOf(files: Record<string, Content>, level: 0 | 6 = 6) {
  const entries = Object.entries(files).map(([path, content]) => [path, bytesOf(content)]);
  return zipSync(Object.fromEntries(entries), { level });
}

/** The notes as they would be saved, and each skip as `reason: name`. */
export async function read(name: string, content: Content, options?: ReadOptions) {
  const contents = await readImport([fileOf(name, content)], options);
  return {
    notes: contents.notes.flatMap((note) => fitNote(note, 'en', Date.now())),
    skipped: contents.skipped.map((skip) => `${skip.reason}: ${skip.name}`),
  };
}
