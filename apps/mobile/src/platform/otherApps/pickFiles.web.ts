import type { ImportFile } from '@notebook/formats';
import { getDocumentAsync } from 'expo-document-picker';

export async function pickFiles(): Promise<ImportFile[]> {
  const { output } = await getDocumentAsync({ multiple: true, base64: false });
  return Array.from(output ?? [], importFileOf);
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
  return Array.from(input.files ?? [], importFileOf);
}

function importFileOf(file: File): ImportFile {
  return {
    name: file.webkitRelativePath || file.name,
    size: file.size,
    modifiedAt: file.lastModified,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
