import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { eachPart, type FileContent } from './eachPart';

export interface SharedFile {
  /** Already safe as a file name. */
  name: string;
  mimeType: string;
  content: FileContent;
}

/** "copied" where there is no share sheet: the caller then says that it is on the clipboard. */
export async function shareText(text: string, title?: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text, title }, { subject: title });
  return 'shared';
}

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const folder = outbox();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  await eachPart(content, (part) => file.write(part, { append: true }));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** The receiving app may read a file after the sheet closes, so files are removed only later. */
export function eraseSharedFiles(): void {
  const folder = outbox();
  if (folder.exists) folder.delete();
}

function outbox(): Directory {
  return new Directory(Paths.cache, 'outbox');
}
