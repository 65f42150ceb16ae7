import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isForeignKeyViolation, isStorageFailure } from '../../db';
import { ApiError, cannotStore } from './ApiError';

const codesByStatus: Record<number, string> = {
  403: 'forbidden',
  404: 'not-found',
  413: 'too-large',
  415: 'unsupported-media-type',
};

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, details } = asApiError(error);
  if (status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  }
  if (details.retryAfter) reply.header('retry-after', details.retryAfter);
  reply
    .status(status)
    .type('application/json')
    .send({ code, message, ...details });
}

function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (isForeignKeyViolation(error)) {
    return new ApiError(404, 'not-found', 'What this refers to has just been deleted');
  }
  if (isStorageFailure(error)) return cannotStore();
  const status = error.statusCode ?? 500;
  if (status >= 500) return new ApiError(500, 'server-error', 'The server failed; try again');
  return new ApiError(
    status,
    codesByStatus[status] ?? 'invalid-request',
    error.message.slice(0, 300),
  );
}
