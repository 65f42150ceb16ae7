import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runCommand } from '../command/runCommand';
import { sqliteFileIn } from '../../foundations/db';
import { createTestDatabase, hasPostgres, startTestServer, TestCaller } from '../../testing';

async function start(options = {}) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  const user = await server.signUp();
  const { rev } = (await user.write('/notes/a', { body: 'Oração 😀' })).body;
  const folder = server.environment.DATA_DIR;
  const run = (...args: string[]) => runCommand(args, server.environment);
  return { server, user, rev, run, folder, backup: join(folder, 'backup.sqlite') };
}

async function signIn(server: TestCaller, { email, password }) {
  const { token } = (await server.post('/auth/sign-in', { email, password })).body;
  return new TestCaller(server.url, token);
}

test('a restore brings back what a running server held, signs everyone out and keeps the old file', async () => {
  const { server, user, run, folder, backup } = await start();
  await run('backup', backup);
  expect(statSync(backup).mode & 0o077).toBe(0);
  await expect(run('backup', backup)).rejects.toThrow('already exists');
  await expect(run('backup', join(folder, 'usb', 'b'))).rejects.toThrow('There is no folder');
  const { head } = (await user.write('/notes/b', {})).body;
  await expect(run('restore', backup)).rejects.toThrow('Stop the server first');
  await server.app.close();

  await run('restore', backup);
  const restored = await server.startInstance();
  expect((await new TestCaller(restored.url, user.token).get('/notes')).status).toBe(401);
  const again = await signIn(restored, user);
  expect((await again.get('/notes')).body.items).toMatchObject([{ body: 'Oração 😀' }]);
  expect((await again.get(`/changes?head=${head}`)).body.code).toBe('unknown-head');
  expect(readdirSync(folder).filter((name) => /restor/.test(name))).toEqual([
    expect.stringContaining('before-restore'),
  ]);
});

test('a restore replaces a damaged database, and refuses a file that is no backup', async () => {
  const { server, user, run, folder, backup } = await start();
  await run('backup', backup);
  await server.app.close();
  for (const content of ['', 'Not a database']) {
    writeFileSync(join(folder, 'wrong'), content);
    await expect(run('restore', join(folder, 'wrong'))).rejects.toThrow('Nothing was changed');
  }
  writeFileSync(sqliteFileIn(folder), 'Damaged');
  await run('restore', backup);
  expect((await (await signIn(await server.startInstance(), user)).get('/notes/a')).status).toBe(
    200,
  );
});

test('a backup of a folder without a database is refused, not empty', async () => {
  const { settings, remove } = await createTestDatabase('sqlite');
  onTestFinished(remove);
  const backup = join(settings.DATA_DIR, 'backup.sqlite');
  await expect(runCommand(['backup', backup], settings)).rejects.toThrow('There is no database');
  expect(existsSync(backup)).toBe(false);
});

test.skipIf(!hasPostgres)('after-restore signs everyone out of PostgreSQL', async () => {
  const { user, run, backup } = await start({ database: 'postgres' });
  await expect(run('backup', backup)).rejects.toThrow('pg_dump');
  await run('after-restore');
  expect((await user.get('/notes')).status).toBe(401);
});

test.skipIf(!hasPostgres)(
  'a move to PostgreSQL copies every row once, and devices carry on',
  async () => {
    const { server, user, rev, folder } = await start();
    const rowsOf = async ({ backUp }) =>
      new Map([...(await backUp())].map(([table, rows]) => [table, new Set(rows)]));
    const before = await rowsOf(server);
    const target = await createTestDatabase('postgres');
    const move = () => runCommand(['move-to-postgres'], { ...target.settings, DATA_DIR: folder });
    await expect(move()).rejects.toThrow('Stop the server first');
    await server.app.close();
    await move();
    await expect(move()).rejects.toThrow('already has accounts');

    const moved = await startTestServer({ settings: target.settings });
    onTestFinished(() => moved.close().then(target.remove));
    expect(await rowsOf(moved)).toEqual(before);
    const device = new TestCaller(moved.url, user.token);
    const edit = { opId: 'next', baseRev: rev, head: rev, payload: {} };
    expect((await device.put('/notes/a', edit)).body.applied).toBe(true);
  },
);
