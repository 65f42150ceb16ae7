import { liveCloseCodes } from '@notebook/model';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  createTestDatabase,
  hasPostgres,
  pullAll,
  startTestServer,
  TestCaller,
} from '../../testing';

const patiently = { timeout: 20_000 };

describe.skipIf(!hasPostgres)('two instances on PostgreSQL', () => {
  let first, second;
  beforeAll(async () => {
    first = await startTestServer({ database: 'postgres' });
    second = await first.startInstance();
  });
  afterAll(() => first.close());

  async function signUpOnBoth() {
    const here = await first.signUp();
    return [here, new TestCaller(second.url, here.token)];
  }

  test('can start at once on an empty database', async () => {
    const { settings, remove } = await createTestDatabase('postgres');
    const servers = await Promise.all([1, 2, 3, 4].map(() => startTestServer({ settings })));
    const user = await servers[0].signUp();
    for (const server of servers) {
      expect((await new TestCaller(server.url, user.token).get('/notes')).status).toBe(200);
      await server.close();
    }
    await remove();
  });

  test('show a reader who follows the cursor every change of eight writers', async () => {
    const callers = await signUpOnBoth();
    let writing = true;
    const writers = Promise.all(
      Array.from({ length: 8 }, async (_, writer) => {
        for (let at = 0; at < 50; at++)
          await callers[writer % 2].write(`/notes/${writer}-${at}`, {});
      }),
    ).finally(() => (writing = false));

    const seen = [];
    for (let after = '', turn = 0, last = false; !last; turn++) {
      last = !writing;
      const { changes, cursor } = await pullAll(callers[turn % 2], { after, limit: 7 });
      seen.push(...changes.map(({ docId }) => docId));
      after = cursor;
    }
    await writers;
    expect([seen.length, new Set(seen).size]).toEqual([400, 400]);
  });

  test('pass on a message for more people than one notification can name', async () => {
    const [here, there] = await signUpOnBoth();
    const [near, far] = [await here.listen(), await there.listen()];
    const userIds = [...Array.from({ length: 1000 }, () => randomUUID()), here.id];
    const message = { type: 'group', groupId: 'g' };
    await first.context.transaction(async (tx) => first.context.live.publish(tx, userIds, message));
    await expect
      .poll(() => [near.messages, far.messages], patiently)
      .toEqual([[message], [message]]);
  });

  test('recover from losing their connections, and have devices catch up', async () => {
    const [here, there] = await signUpOnBoth();
    const before = await there.listen();
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid != pg_backend_pid()`.execute(first.context.db);
    expect(await before.closed).toBe(liveCloseCodes.tryAgain);

    const { messages } = await there.listen();
    expect((await here.write('/notes/a', {})).status).toBe(200);
    await expect.poll(() => messages, patiently).toMatchObject([{ type: 'account' }]);
  });
});
