import type { FastifyInstance } from 'fastify';
import { authenticate, bearerToken } from '../subjects/auth';
import type { Context } from '../foundations/Context';
import { liveRoute } from '../subjects/live/liveRoute';
import type { Subject } from '../foundations/Subject';
import type { Api, ApiRoute } from '../foundations/http/Api';
import { notFound, unauthorized } from '../foundations/http/errors/ApiError';
import { checkInput } from '../foundations/http/checkInput';
import { compressReplies } from '../foundations/http/compressReplies';
import { describeApi } from '../foundations/http/describeApi';
import { gatherRequests } from '../foundations/http/gatherRequests';
import { keepReserve } from '../foundations/disk/keepReserve';
import { admitRequests } from '../foundations/limits/admitRequests';
import { healthRoute } from './healthRoute';

/** Adds each route to `routes` as it is mounted. */
export async function mountApi(
  api: FastifyInstance,
  context: Context,
  subjects: Subject[],
  routes: ApiRoute[],
): Promise<void> {
  api.addHook('onRoute', ({ method, url, config, schema }) => {
    if (method === 'HEAD' || url.endsWith('*')) return;
    routes.push({ method: String(method), url, public: config?.public ?? false, schema });
  });
  gatherRequests(api);
  checkInput(api);
  await compressReplies(api);
  api.decorateRequest('session');

  // Before the body is read, so that a stranger cannot make the server parse a large one.
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    if (request.routeOptions.config.public) return;
    const token = bearerToken(request.headers.authorization);
    const session = token && (await authenticate(context, token));
    if (!session) throw unauthorized();
    request.session = session;
  });

  admitRequests(api, context.turns);
  keepReserve(api, context);

  await describeApi(api);
  healthRoute(api, context);

  // Otherwise the web app would answer for an unknown address under /api.
  api.all('/*', { config: { public: true } }, () => {
    throw notFound();
  });

  liveRoute(api, context);
  for (const subject of subjects) {
    await api.register(async (scope) => subject.routes?.(scope as Api, context));
  }
}
