import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import type { S3mini } from 's3mini';
import type { FileStore } from './FileStore';

export class S3Store implements FileStore {
  constructor(private readonly bucket: S3mini) {}

  async put(key: string, content: Blob): Promise<void> {
    await (await this.bucket.putObject(key, content, 'image/jpeg')).arrayBuffer();
  }

  async get(key: string): Promise<Readable | null> {
    const response = await this.bucket.getObjectResponse(key);
    return response?.body ? Readable.fromWeb(response.body as ReadableStream) : null;
  }

  async remove(key: string): Promise<void> {
    await this.bucket.deleteObject(key);
  }

  async *list(): AsyncIterable<{ key: string; size: number }> {
    let token: string | undefined;
    do {
      const page = await this.bucket.listObjectsPaged('/', '', 1000, token);
      if (!page) throw new Error('The bucket is gone');
      for (const { Key, Size } of page.objects ?? []) yield { key: Key, size: Number(Size) };
      token = page.nextContinuationToken;
    } while (token);
  }
}
