import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Clock } from '../foundations/Clock';
import type { Context } from '../foundations/Context';
import type { ApiRoute } from '../foundations/http';
import { answerBrokenRequest } from '../foundations/http/errors/answerBrokenRequest';
import { answerError } from '../foundations/http/errors/answerError';
import { mountApi } from './mountApi';
import { acceptSockets } from '../foundations/live/acceptSockets';
import { logOptions, type LogStream } from './logOptions';
import { openContext } from './openContext';
import type { Settings } from '../foundations/settings';
import { subjects } from './subjects';
import { serveWebApp } from './web/serveWebApp';

export interface ServerOptions {
  settings: Settings;
  clock?: Clock;
  logStream?: LogStream;
}

export interface Server {
  app: FastifyInstance;
  context: Context;
  routes: ApiRoute[];
}

/** Ready to `listen`, or to answer `inject`. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { settings, clock = Date, logStream } = options;
  const app = Fastify({
    ...logOptions(settings.LOG_LEVEL, logStream),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: 100_000,
    requestTimeout: 300_000,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: answerError,
    clientErrorHandler: answerBrokenRequest,
  });
  app.setErrorHandler(answerError);
  closeConnectionsOnceIdle(app);

  try {
    const context = await openContext(app, settings, clock);
    const routes: ApiRoute[] = [];
    await acceptSockets(app);
    if (settings.CORS_ORIGINS) {
      const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
      await app.register(cors, { origin: settings.CORS_ORIGINS.split(','), methods, maxAge: 600 });
    }
    await app.register((api) => mountApi(api, context, subjects, routes), { prefix: '/api' });
    await app.register((web) => serveWebApp(web, settings, subjects));
    return { app, context, routes };
  } catch (error) {
    await app.close();
    throw error;
  }
}

// Node closes idle connections once. One that was busy then would hold up the shutdown.
function closeConnectionsOnceIdle(app: FastifyInstance): void {
  let closer: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    closer = setInterval(() => app.server.closeIdleConnections(), 50);
  });
  app.addHook('onClose', async () => clearInterval(closer));
}
