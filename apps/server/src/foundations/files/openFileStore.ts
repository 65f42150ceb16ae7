import { S3mini } from 's3mini';
import { OperatorError } from '../OperatorError';
import type { Settings } from '../settings';
import type { FileStore } from './FileStore';
import { FolderStore } from './FolderStore';
import { S3Store } from './S3Store';

export async function openFileStore(settings: Settings): Promise<FileStore> {
  if (!settings.S3_BUCKET_URL) return new FolderStore(settings.DATA_DIR);
  const bucket = new S3mini({
    endpoint: settings.S3_BUCKET_URL,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID!,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY!,
    // It covers a download to the slowest device, since that is passed on as it comes.
    requestAbortTimeout: 300_000,
  });
  // Later on, a missing bucket would look like a missing file.
  const problem = await bucket.bucketExists().then(
    (exists) => !exists && 'there is no such bucket, or the keys or the region do not open it',
    (error: Error) => error.message,
  );
  if (problem) throw new OperatorError(`Cannot use the bucket at S3_BUCKET_URL: ${problem}`);
  return new S3Store(bucket);
}
