import { jpegSize, photoLimits } from '@notebook/model';
import { createHash, randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { ApiError, invalidRequest } from '../../../foundations/http';

export interface Upload {
  content: Blob;
  digest: string;
}

/** Before its picture a JPEG has its metadata, which a camera keeps well under this. */
const longestHeader = 1_000_000;

export function notJpeg(): ApiError {
  return new ApiError(415, 'unsupported-media-type', 'Send a JPEG, as image/jpeg');
}

export function tooLarge(): ApiError {
  return new ApiError(413, 'too-large', `A photo has at most ${photoLimits.bytes} bytes`);
}

/** Waits for a slow sender with a temporary file, not with memory or the store's connection. */
export async function receiveJpeg<T>(body: Readable, use: (upload: Upload) => Promise<T>) {
  const file = join(tmpdir(), `notebook-upload-${randomUUID()}`);
  const hash = createHash('sha256');

  async function* counted() {
    let size = 0;
    // Destroying the request would cut the connection before the refusal is sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      if ((size += chunk.length) > photoLimits.bytes) throw tooLarge();
      hash.update(chunk);
      yield chunk;
    }
  }

  try {
    await writeFile(file, counted(), { flag: 'wx', mode: 0o600 }).catch((error) => {
      throw error.code === 'ECONNRESET' ? invalidRequest('The upload was cut off') : error;
    });
    const content = await openAsBlob(file);
    const header = new Uint8Array(await content.slice(0, longestHeader).arrayBuffer());
    if (!jpegSize(header)) throw notJpeg();
    return await use({ content, digest: hash.digest('hex').slice(0, 16) });
  } finally {
    body.resume();
    await rm(file, { force: true });
  }
}
