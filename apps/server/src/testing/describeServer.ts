import { afterAll, beforeAll, describe } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './startTestServer';
import { testDatabases } from './testDatabases';

/** Runs a suite once on each database. Its tests share one server, so each signs up its own users. */
export function describeServer(
  name: string,
  suite: (server: () => TestServer) => void,
  options: TestServerOptions = {},
) {
  describe.each(testDatabases)(`${name}, on %s`, (database) => {
    let server: TestServer;
    beforeAll(async () => void (server = await startTestServer({ ...options, database })));
    afterAll(() => server.close());
    suite(() => server);
  });
}
