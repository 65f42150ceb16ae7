import { writePhotoLine } from '@notebook/model';
import type { FileStore } from '../foundations/files';

/** A note's text that names these photos. */
export function naming(...ids: string[]) {
  return { body: ids.map((id) => writePhotoLine({ id, width: 4, height: 3 })).join('\n') };
}

/** The ids of the files that are really in the store for an account. */
export async function storedIds(files: FileStore, ownerId: string) {
  const ids: string[] = [];
  for await (const { key } of files.list()) {
    if (key.startsWith(`${ownerId}/`)) ids.push(key.split(/[/.]/)[1]!);
  }
  return ids.sort();
}
