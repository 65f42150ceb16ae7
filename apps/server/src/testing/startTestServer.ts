import { createServer } from '../assembly/createServer';
import type { Clock } from '../foundations/Context';
import type { DatabaseKind } from '../foundations/db';
import { readSettings, type Environment } from '../foundations/settings';
import { restoreSnapshot, takeSnapshot, type Snapshot } from './snapshots';
import { TestCaller } from './TestCaller';
import { createTestDatabase } from './testDatabases';

export interface TestServerOptions {
  database?: DatabaseKind;
  /** Rate limits are off unless this says `RATE_LIMIT: 'on'`. */
  settings?: Environment;
  clock?: Clock;
}

/** The real server on a free loopback port, with a database of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = await createTestDatabase(options.database ?? 'sqlite');
  const environment = { RATE_LIMIT: 'off', ...database.settings, ...options.settings };
  const instances: Instance[] = [];

  /** Another instance on the same database. Live updates cross only on PostgreSQL. */
  async function startInstance() {
    const instance = await listen(environment, options.clock);
    instances.push(instance);
    return instance;
  }

  const first = await startInstance();
  return Object.assign(first, {
    startInstance,
    environment,
    backUp: () => takeSnapshot(first.context),
    restore: (snapshot: Snapshot) => restoreSnapshot(first.context, snapshot),
    async close() {
      await Promise.all(instances.map(({ app }) => app.close()));
      await database.remove();
    },
  });
}

async function listen(environment: Environment, clock?: Clock) {
  const logs: string[] = [];
  const logStream = {
    write(line: string) {
      logs.push(line);
      if (JSON.parse(line).level >= 50) console.error(line);
    },
  };
  const server = await createServer({ settings: readSettings(environment), clock, logStream });
  const url = await server.app.listen({ host: '127.0.0.1', port: Number(environment.PORT ?? 0) });
  return Object.assign(new TestCaller(url), server, { logs });
}

type Instance = Awaited<ReturnType<typeof listen>>;

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
