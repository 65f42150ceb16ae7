import type { ImportFile } from '@notebook/formats';
import { getDocumentAsync } from 'expo-document-picker';

export async function pickFiles(): Promise<ImportFile[]> {
  const { output } = await getDocumentAsync({ multiple: true, base64: false });
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    size: file.size,
    modifiedAt: file.lastModified,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  }));
}
