import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

const loopback = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** A page of notes shrinks to about a third, which matters on a weak signal. */
export async function compressReplies(api: FastifyInstance): Promise<void> {
  api.addHook('onRequest', (request, _reply, done) => {
    // Within one machine compressing takes longer than sending.
    if (loopback.includes(request.ip)) delete request.headers['accept-encoding'];
    done();
  });
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: 4000,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
}
