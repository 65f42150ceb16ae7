import { File } from 'expo-file-system';

/** The editor's web view reads no file of the app's, so it is handed the photo itself. */
export async function editorAddress(uri: string): Promise<string> {
  if (uri.startsWith('data:')) return uri;
  return `data:image/jpeg;base64,${await new File(uri).base64()}`;
}
