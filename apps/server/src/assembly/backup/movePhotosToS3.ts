import { openAsBlob } from 'node:fs';
import { join } from 'node:path';
import { FolderStore, openFileStore } from '../../foundations/files';
import { OperatorError } from '../../foundations/OperatorError';
import type { Settings } from '../../foundations/settings';

/** It can be repeated, and leaves the folder for the operator to delete. */
export async function movePhotosToS3(settings: Settings): Promise<string> {
  if (!settings.S3_BUCKET_URL) throw new OperatorError('Set S3_BUCKET_URL and its keys.');
  const [folder, bucket] = [new FolderStore(settings.DATA_DIR), await openFileStore(settings)];
  let count = 0;
  for await (const { key } of folder.list()) {
    await bucket.put(key, await openAsBlob(join(folder.root, key)));
    count++;
  }
  return `Copied ${count} photos to the bucket. Delete ${folder.root} once the server shows them.`;
}
