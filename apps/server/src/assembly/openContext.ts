import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import type { Clock } from '../foundations/Clock';
import type { Context } from '../foundations/Context';
import { runTransaction } from '../foundations/db';
import { openFileStore } from '../foundations/files';
import { RateLimits } from '../foundations/limits';
import { LiveHub } from '../foundations/live';
import { PostgresRelay } from '../foundations/live/PostgresRelay';
import { openMigrated } from './openMigrated';
import type { Settings } from '../foundations/settings';
import { upkeepOf } from './upkeepOf';

/** Opens and migrates the database. Closing `app` closes all that this opens. */
export async function openContext(
  app: FastifyInstance,
  settings: Settings,
  clock: Clock,
): Promise<Context> {
  const url = settings.DATABASE_URL;
  const files = await openFileStore(settings);
  const db = await openMigrated(settings);
  const live = new LiveHub((announcement) => relay?.send(announcement));
  const relay: PostgresRelay | null = url
    ? new PostgresRelay(url, app.log, {
        onAnnouncement: (announcement) => live.deliver(announcement),
        onReconnect: () => live.deliverToAll({ type: 'missed' }),
      })
    : null;
  app.addHook('onClose', async () => {
    await relay?.close();
    await db.destroy();
  });

  await relay?.connect();

  return {
    db,
    databaseKind: url ? 'postgres' : 'sqlite',
    transaction: (work) => runTransaction(db, work),
    ...upkeepOf(app, settings),
    files,
    clock,
    settings,
    live,
    limits: new RateLimits(db, clock, settings.RATE_LIMIT === 'on'),
    log: app.log,
    publicUrl: () => settings.PUBLIC_URL ?? localUrl(app, settings),
  };
}

export function localUrl(app: FastifyInstance, { HOST, PORT }: Settings): string {
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST;
  const port = (app.server.address() as AddressInfo | null)?.port ?? PORT;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
