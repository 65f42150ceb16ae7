import { copyText } from './clipboard';
import { eachPart } from './eachPart';
import type { SharedFile } from './shareSheet';

export async function shareText(text: string, title?: string): Promise<'shared' | 'copied'> {
  try {
    await navigator.share({ text, title });
  } catch (error) {
    // Most desktop browsers have no share sheet. Closing the sheet is no failure.
    if ((error as Error).name !== 'AbortError') return copyText(text).then(() => 'copied');
  }
  return 'shared';
}

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const blobs: Blob[] = [];
  await eachPart(content, (part) => blobs.push(new Blob([part as BlobPart])));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(blobs, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export function eraseSharedFiles(): void {}
