import type { FastifyReply } from 'fastify';
import type { Context } from '../../../foundations/Context';
import type { Transaction } from '../../../foundations/db';
import { asMember, type GroupRequest, type Seat } from '../access';
import { done } from '../routeParts';

/** Each wakes every member's devices. A tap is an Amen, or a mark on a prayer request. */
const rates = {
  words: { name: 'reply', max: 60, windowMs: 60_000 },
  tap: { name: 'amen', max: 120, windowMs: 60_000 },
};

/** Runs a member's command, at the rate allowed for its kind. */
export function speaking(context: Context, kind: keyof typeof rates) {
  return async (
    request: GroupRequest,
    reply: FastifyReply,
    command: (tx: Transaction, seat: Seat) => Promise<void>,
  ): Promise<FastifyReply> => {
    await context.limits.take(rates[kind], request.session.userId);
    return done(reply, asMember(context, request, command));
  };
}
