import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { resolve } from 'node:path';
import { notFound } from '../http';
import type { Settings } from '../settings';

export async function serveWebApp(web: FastifyInstance, settings: Settings): Promise<void> {
  if (!settings.WEB_DIR) return;
  await web.register(staticFiles, { root: resolve(settings.WEB_DIR), wildcard: false });
  web.get('/*', (request, reply) => {
    if (request.url.startsWith('/api/')) throw notFound();
    return reply.sendFile('index.html');
  });
}
