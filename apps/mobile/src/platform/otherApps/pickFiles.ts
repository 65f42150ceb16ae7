import type { ImportFile } from '@notebook/formats';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Empty when the user backs out. Any kind can be picked, since phones know no type for ENEX. */
export async function pickFiles(): Promise<ImportFile[]> {
  // A zip is read out of order, which a cloud provider's stream cannot do and a copy can.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri, lastModified }) => {
    const copy = new File(uri);
    return {
      name,
      size: copy.size,
      modifiedAt: lastModified,
      async read(offset, length) {
        const handle = copy.open();
        try {
          handle.offset = offset;
          return handle.readBytes(Math.min(length, copy.size - offset));
        } finally {
          handle.close();
        }
      },
      release() {
        if (copy.exists) copy.delete();
      },
    };
  });
}
