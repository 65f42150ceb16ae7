import type { FastifyInstance } from 'fastify';
import { cannotStore } from '../http';
import type { Context } from '../Context';
import { hasRegainedRoom, hasRoom } from './isWritable';

/** What the reserve is for: signing in, reading, protecting oneself and deleting. */
const mayUseReserve = [
  /^\/api\/auth\/(?!sign-up)/,
  /^\/api\/account\/(proof|password)$/,
  /^\/api\/(blocks|reports)\b/,
  /\/(erase|withdrawal|reads|preview)$/,
  // A batch is judged op by op.
  /^\/api\/changes\b/,
];

export function keepReserve(api: FastifyInstance, { settings, live }: Context): void {
  // Devices then send what was refused.
  const watch = setInterval(() => {
    if (hasRegainedRoom(settings)) live.deliverToAll({ type: 'account' });
  }, 1000).unref();
  api.addHook('onClose', async () => clearInterval(watch));

  api.addHook('onRequest', ({ method, routeOptions: { url = '' } }, _reply, done) => {
    const adds =
      ['POST', 'PUT', 'PATCH'].includes(method) && !mayUseReserve.some((kind) => kind.test(url));
    done(adds && !hasRoom(settings) ? cannotStore() : undefined);
  });
}
