import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { notFound } from '../../foundations/http';
import type { Settings } from '../../foundations/settings';
import type { Subject } from '../../foundations/Subject';
import { appLinkRoutes } from './appLinkRoutes';
import { linkPreviews } from './linkPreviews';
import { securityHeaders } from './securityHeaders';

const hashedName = /[.-][\da-f]{32}[.@]/;
// A script that an upgrade removed must be a 404, or the page would be run in its place.
const filePath = /^\/(_expo\/|assets\/|\.|[^/?]*\.)/;

export async function serveWebApp(
  web: FastifyInstance,
  settings: Settings,
  subjects: Subject[],
): Promise<void> {
  await web.register(helmet, securityHeaders(settings, subjects));
  appLinkRoutes(web, settings);

  const root = settings.WEB_DIR && resolve(settings.WEB_DIR);
  const hasApp = root && existsSync(join(root, 'index.html'));
  if (hasApp) {
    await web.register(staticFiles, {
      root,
      preCompressed: true,
      cacheControl: false,
      // Packed files all carry one date, so size and date would not tell two versions apart.
      etag: false,
      lastModified: false,
      setHeaders(reply, path) {
        const immutable = hashedName.test(basename(path));
        reply.header(
          'cache-control',
          immutable ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
    linkPreviews(web, settings, join(root, 'index.html'));
  } else if (root) {
    web.log.warn({ folder: root }, 'No web app was found, so only the API is served');
  }

  web.setNotFoundHandler(({ method, url }, reply) => {
    if (!hasApp || !['GET', 'HEAD'].includes(method) || filePath.test(url)) throw notFound();
    return reply.sendFile('index.html');
  });
}
