import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import type { FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** Logs hold ids, never text, emails or tokens: so no URL, header or error message. */
export function logOptions(level: string, stream?: LogStream): FastifyServerOptions {
  return {
    logger: {
      level,
      stream,
      redact: ['path'],
      serializers: { req: ({ method }) => ({ method }), err: describeError },
    },
    logController: new RequestLog({ disableRequestLogging: true }),
  };
}

// Databases and mail servers quote the offending value in their messages.
function describeError(error: Error & { code?: unknown; constraint?: unknown }) {
  const { name, code, constraint, message = '', stack = '' } = error;
  const frames = stack.slice(stack.indexOf(message) + message.length).split('\n');
  return {
    type: name,
    code,
    constraint,
    message: '',
    stack: frames.filter((frame) => frame.startsWith('    at ')).join('\n'),
  };
}

class RequestLog extends LogController {
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    if (request.log.level !== 'debug') return;
    request.log.debug({
      method: request.method,
      route: request.routeOptions.url,
      userId: request.session?.userId,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
  }
}
