import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing';
import { opFor, push } from '../../testing/ops';
import { hasPostgres, testDatabases } from '../../testing/testDatabases';

async function start(database) {
  const clock = { time: Date.now(), now: () => clock.time };
  const server = await startTestServer({ database, clock, settings: { LOG_LEVEL: 'silent' } });
  onTestFinished(() => server.close());
  const health = async () => {
    clock.time += 60_000;
    const { status, body } = await server.get('/health');
    return [status, body.writable];
  };
  return { server, clock, health, user: await server.signUp() };
}

test.each(testDatabases)('on a full disk people sign in, read and delete, on %s', async (kind) => {
  const { server, health, user } = await start(kind);
  const old = opFor('notes/old', { body: 'Kept' });
  const [{ rev }] = await push(user, old);
  expect(await health()).toEqual([200, true]);

  server.context.settings.DISK_RESERVE_MB = 1e12;
  expect(await health()).toEqual([200, false]);
  const { email, password } = user;
  expect((await server.post('/auth/sign-in', { email, password })).status).toBe(200);
  expect((await user.get('/notes/old')).body.body).toBe('Kept');
  await expect(server.signUp()).rejects.toThrow('server-full');
  expect((await user.post('/groups', { name: 'Thursday' })).status).toBe(507);
  const waiting = opFor('notes/new', { body: 'Waits' });
  expect(await push(user, old, waiting, opFor('notes/old', null, rev))).toMatchObject([
    { applied: true },
    { applied: false, refusal: { status: 507, code: 'server-full' } },
    { applied: true },
  ]);

  server.context.settings.DISK_RESERVE_MB = 0;
  expect(await health()).toEqual([200, true]);
  expect(await push(user, waiting)).toMatchObject([{ applied: true }]);

  server.context.settings.DISK_RESERVE_MB = 1e12;
  expect((await user.delete('/account')).status).toBe(204);
});

test('a write that SQLite has no room for is answered as that, and shows in the health', async () => {
  const { server, user } = await start('sqlite');
  await server.context.transaction((tx) => sql`pragma max_page_count = 1`.execute(tx));
  const { status, body } = await user.write('/notes/long', { body: 'Amen. '.repeat(15_000) });
  expect([status, body.code]).toEqual([507, 'server-full']);
  expect((await server.get('/health')).body.writable).toBe(false);
});

test.runIf(hasPostgres)('a read-only PostgreSQL is reported, and can still be read', async () => {
  const { server, clock, health, user } = await start('postgres');
  await user.write('/notes/a', { body: 'Kept' });
  const { db } = server.context;
  const name = new URL(server.environment.DATABASE_URL).pathname.slice(1);
  await sql`alter database ${sql.id(name)} set default_transaction_read_only = on`.execute(db);
  await sql`select pg_terminate_backend(pid) from (
    select pid from pg_stat_activity where datname = ${name} order by pid = pg_backend_pid()
  ) connections`
    .execute(db)
    .catch(() => {});
  await expect.poll(async () => (await user.write('/notes/b', {})).status).toBe(507);
  expect(await health()).toEqual([200, false]);
  // By now the session is due to be extended, which is a write.
  clock.time += 3 * 86_400_000;
  expect((await user.get('/notes/a')).body.body).toBe('Kept');
});
