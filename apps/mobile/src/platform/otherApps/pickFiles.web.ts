import type { ImportFile } from '@notebook/formats';
import { getDocumentAsync } from 'expo-document-picker';
import { scheduler } from '../time/scheduler';

export async function pickFiles(): Promise<ImportFile[]> {
  const { output } = await getDocumentAsync({ multiple: true, base64: false });
  return importFilesOf(output);
}

/** A browser that cannot pick a folder offers its files instead. */
export async function pickFolder(): Promise<ImportFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', multiple: true, webkitdirectory: true, hidden: true });
  // Safari tells only an input that is in the page.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return importFilesOf(input.files);
}

/** The browser asks the disk for each file's size, so a thousand are taken in slices. */
async function importFilesOf(picked?: FileList | null): Promise<ImportFile[]> {
  const files: ImportFile[] = [];
  await scheduler.each(Array.from(picked ?? []), (file) => files.push(importFileOf(file)));
  return files;
}

function importFileOf(file: File): ImportFile {
  const { size } = file;
  return {
    name: file.webkitRelativePath || file.name,
    size,
    modifiedAt: file.lastModified,
    async read(offset, length) {
      // Making a slice holds the page up until the browser has registered it.
      const part = offset === 0 && length >= size ? file : file.slice(offset, offset + length);
      return new Uint8Array(await part.arrayBuffer());
    },
  };
}
