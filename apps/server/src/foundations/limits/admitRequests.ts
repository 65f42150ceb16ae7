import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';
import { ApiError } from '../http';
import type { Turns } from './Turns';

/** What one account may have under way. A device sends 1 MB or one photo at a time. */
export const underWayLimits = { requests: 100, bytes: 32_000_000 } as const;

/** Refuses an account's request before its body is read. Mount it after sessions are checked. */
export function admitRequests(api: FastifyInstance, turns: Turns): void {
  /** By account, the bytes that each of its requests holds. */
  const underWay = new Map<string, Map<FastifyRequest, number>>();

  api.addHook('onRequest', async (request, reply) => {
    if (!request.session) return;
    const { userId } = request.session;
    const held = underWay.get(userId) ?? new Map<FastifyRequest, number>();
    if (held.size >= underWayLimits.requests) refuse(request.raw);
    underWay.set(userId, held.set(request, 0));
    finished(reply.raw, () => {
      if (held.delete(request) && held.size === 0) underWay.delete(userId);
    });

    await turns.start(userId);
    const bytes = bytesOf(request);
    const total = [...held.values()].reduce((sum, each) => sum + each, bytes);
    if (total > underWayLimits.bytes || !held.has(request)) refuse(request.raw);
    held.set(request, bytes);
  });

  // A reply stays in memory for as long as its reader takes.
  api.addHook('onSend', (request, _reply, payload, done) => {
    const held = underWay.get(request.session?.userId);
    if (typeof payload === 'string' && held?.has(request)) held.set(request, payload.length);
    done();
  });
}

function bytesOf({ headers, routeOptions: { bodyLimit, config } }: FastifyRequest): number {
  const declared = headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0);
  return config.holdsBytes ?? Math.min(declared, bodyLimit);
}

function refuse(body: IncomingMessage): never {
  // Many clients read no reply until they have sent everything. Node would discard it all at
  // once, which for a flood of large bodies takes the thread from everyone.
  body.on('data', () => {
    body.pause();
    setTimeout(() => body.resume(), 10 + Math.random() * 30);
  });
  const message = 'This account has too much under way; try again shortly';
  throw new ApiError(429, 'rate-limited', message, { retryAfter: 2 });
}
