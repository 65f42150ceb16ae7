import type { ImportFile } from '@notebook/formats';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';
import { scheduler } from '../time/scheduler';

/** Empty when the user backs out. Any kind can be picked, since phones know no type for ENEX. */
export async function pickFiles(): Promise<ImportFile[]> {
  // A zip is read out of order, which a cloud provider's stream cannot do and a copy can.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri, lastModified }) => {
    const copy = new File(uri);
    return {
      ...importFileOf(copy, name, lastModified),
      release() {
        if (copy.exists) copy.delete();
      },
    };
  });
}

/** The files of a folder and of those within it. They are read where they lie. */
export async function pickFolder(): Promise<ImportFile[]> {
  const chosen = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (!error.code?.endsWith('_CANCELLED')) throw error;
  });
  const files: ImportFile[] = [];
  // Android puts the volume before a top folder's name, as in "primary:Sermons".
  const folders = chosen
    ? [{ folder: chosen, path: chosen.name.replace(/^[\w-]+:(?=\S)/, '') }]
    : [];
  for (const { folder, path } of folders) {
    await scheduler.each(folder.list(), (item) => {
      const name = `${path}/${item.name}`;
      if (item instanceof Directory) folders.push({ folder: item, path: name });
      else files.push(importFileOf(item, name, item.lastModified ?? undefined));
    });
  }
  return files;
}

function importFileOf(file: File, name: string, modifiedAt?: number): ImportFile {
  const { size } = file;
  return {
    name,
    size,
    modifiedAt,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.min(length, size - offset));
      } finally {
        handle.close();
      }
    },
  };
}
