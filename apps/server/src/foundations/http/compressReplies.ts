import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** A page of notes shrinks to about a third, which matters on a weak signal. */
export async function compressReplies(api: FastifyInstance): Promise<void> {
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: 1000,
    // Up to here, as for a batch's results, setting up a stream costs more than compressing.
    syncThreshold: 32_000,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
}
