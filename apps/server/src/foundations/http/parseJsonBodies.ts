import { batchLimits, hasMoreValuesThan } from '@notebook/model';
import type { FastifyInstance } from 'fastify';
import { isUtf8 } from 'node:buffer';
import { ApiError, invalidRequest } from './errors/ApiError';

/** An empty body is no body, since many HTTP clients name a type even when they send nothing. */
export function parseJsonBodies(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'ignore');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0) return done(null);
    if (request.mediaType !== 'application/json') {
      return done(new ApiError(415, 'unsupported-media-type', 'Send the body as application/json'));
    }
    if (!isUtf8(bytes)) return done(invalidRequest('The body is not UTF-8'));
    parseJson(request, bytes.toString(), done);
  });
  api.addHook('preValidation', async ({ body }) => {
    if (hasMoreValuesThan(batchLimits.values, body)) {
      throw new ApiError(413, 'too-large', `A body holds at most ${batchLimits.values} values`);
    }
  });
}
