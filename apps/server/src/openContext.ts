import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import type { Clock, Context } from './Context';
import { openPostgres, openSqlite, runTransaction, sqliteFileIn, type Db } from './db';
import { migrate } from './db/migrate';
import { RateLimits } from './limits';
import { LiveHub } from './live';
import { PostgresRelay } from './live/PostgresRelay';
import { OperatorError } from './OperatorError';
import type { Settings } from './settings';
import { subjects } from './subjects';

/** Opens and migrates the database. Closing `app` closes all that this opens. */
export async function openContext(
  app: FastifyInstance,
  settings: Settings,
  clock: Clock,
): Promise<Context> {
  const url = settings.DATABASE_URL;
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
    clock,
    settings,
    live,
    limits: new RateLimits(db, clock, settings.RATE_LIMIT === 'on'),
    log: app.log,
    publicUrl: () => settings.PUBLIC_URL ?? localUrl(app, settings),
  };
}

async function openMigrated({ DATABASE_URL, DATA_DIR }: Settings): Promise<Db> {
  let db: Db | undefined;
  try {
    db = DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(sqliteFileIn(DATA_DIR));
    await migrate(db, subjects);
    return db;
  } catch (error) {
    await db?.destroy();
    const place = DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${DATA_DIR})`;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot use the database ${place}: ${message || code}`, {
      cause: error,
    });
  }
}

export function localUrl(app: FastifyInstance, { HOST, PORT }: Settings): string {
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST;
  const port = (app.server.address() as AddressInfo | null)?.port ?? PORT;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
