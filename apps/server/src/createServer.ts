import Fastify, { LogController, type FastifyInstance, type RouteOptions } from 'fastify';
import type { Clock, Context } from './Context';
import { notFound } from './http';
import { answerError } from './http/answerError';
import { mountApi } from './http/mountApi';
import { openContext } from './openContext';
import type { Settings } from './settings';
import { subjects } from './subjects';
import { serveWebApp } from './web/serveWebApp';

export interface ServerOptions {
  settings: Settings;
  clock?: Clock;
  logStream?: { write(line: string): void };
}

export interface ApiRoute {
  method: string;
  /** As in `/api/groups/:id/feed`. */
  url: string;
  public: boolean;
  schema: RouteOptions['schema'];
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
    logger: { level: settings.LOG_LEVEL, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: 100_000,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);

  const routes: ApiRoute[] = [];
  app.addHook('onRoute', ({ method, url, config, schema }) => {
    if (!url.startsWith('/api/') || method === 'HEAD') return;
    routes.push({ method: String(method), url, public: config?.public ?? false, schema });
  });

  try {
    const context = await openContext(app, settings, clock);
    await app.register((api) => mountApi(api, context, subjects), { prefix: '/api' });
    app.setNotFoundHandler(() => {
      throw notFound();
    });
    await app.register((web) => serveWebApp(web, settings));
    return { app, context, routes };
  } catch (error) {
    await app.close();
    throw error;
  }
}
