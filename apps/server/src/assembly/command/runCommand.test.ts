import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import { request } from 'node:http';
import { once } from 'node:events';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { settingsSchema } from '../../foundations/settings';
import { createTestDatabase, pullAll, TestCaller, testDatabases } from '../../testing';
import { buildServer, spawnCommand, startServerProcess } from '../../testing/commandProcess';
import { runCommand } from './runCommand';

const scratch = await createTestDatabase('sqlite');
beforeAll(buildServer);
afterAll(scratch.remove);

test('the help and the manual name every setting', async () => {
  const help = await runCommand(['--help'], {});
  const manual = readFileSync(new URL('../../../../../docs/server.md', import.meta.url), 'utf8');
  for (const name of Object.keys(settingsSchema.describe().keys)) {
    expect(help).toMatch(new RegExp(`${name} +(?!undefined)\\S`));
    expect(manual).toContain(`| \`${name}\``);
  }
  expect(await runCommand(['--version'], {})).toMatch(/^\d+\.\d+\.\d+$/);
});

test.each([
  [[], { PORT: 'eighty' }, 'Bad setting: PORT must be a number'],
  [[], { TRUST_PROXY: 'true' }, 'Bad setting: TRUST_PROXY must list addresses'],
  [
    [],
    { DATABASE_URL: 'mysql://user:secret@localhost' },
    /^Bad setting: DATABASE_URL must start with postgres:\/\/$/,
  ],
  [[], { DATA_DIR: join(import.meta.filename, 'data') }, 'Cannot use the database in DATA_DIR'],
  [['--port=1'], {}, 'There is no option "port"'],
  [['bakcup'], {}, 'There is no command "bakcup"'],
  [['backup'], {}, 'Usage: bible-study-notebook backup FILE'],
])('%j with %j is refused', async (args, settings, message) => {
  await expect(runCommand(args, { ...scratch.settings, ...settings })).rejects.toThrow(message);
});

test("data goes in the user's data folder, and a busy port gets one line", async () => {
  const HOME = scratch.settings.DATA_DIR;
  const server = await startServerProcess({ HOME });
  const PORT = new URL(server.url).port;
  const second = await spawnCommand([], { DATA_DIR: join(HOME, 'other'), PORT, LOG_LEVEL: 'error' })
    .ended;
  const { stdout } = await server.stop();
  expect(second).toEqual({
    status: 1,
    stdout: '',
    stderr: `Port ${PORT} is in use. Stop what is using it, or set PORT to another.\n`,
  });
  const dataDir = /data is in (.+)/.exec(stdout)![1];
  expect(dataDir.startsWith(HOME) && existsSync(join(dataDir, 'notebook.sqlite'))).toBe(true);
});

test("a server keeps its SQLite folder to itself, and passes on a command's change", async () => {
  const { settings, remove } = await createTestDatabase('sqlite');
  const server = await startServerProcess(settings);
  const user = await server.signUp();
  const { closed } = await user.listen();
  await runCommand(['suspend', user.email, '--yes'], settings);
  await closed;
  const second = await spawnCommand([], settings).ended;
  await server.stop();
  await remove();
  expect(second).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Another server.*\n$/),
  });
});

test('a restore that was killed is cleared away, or finished, when the server starts', async () => {
  const { settings, remove } = await createTestDatabase('sqlite');
  const inData = (name: string) => join(settings.DATA_DIR, name);
  const first = await startServerProcess(settings);
  const { email, password } = await first.signUp();
  await first.stop();
  mkdirSync(inData('restoring-early'));
  await runCommand(['backup', inData('restoring-early/notebook.sqlite')], settings);
  renameSync(inData('notebook.sqlite'), inData('notebook.sqlite.restored'));

  const second = await startServerProcess(settings);
  const { status } = await second.post('/auth/sign-in', { email, password });
  await second.stop();
  const left = readdirSync(settings.DATA_DIR).filter((name) => name.includes('restor'));
  await remove();
  expect({ status, left }).toEqual({ status: 200, left: [] });
});

describe.each(testDatabases)('the server as a process, on %s', (kind) => {
  test('answers the request under way before it stops', async () => {
    const { settings, remove } = await createTestDatabase(kind);
    const server = await startServerProcess(settings);
    const user = await server.signUp();
    const { closed } = await user.listen();
    const headers = {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const slow = request(`${server.url}/api/notes/a`, { method: 'PUT', headers });
    await once(slow, 'continue');
    const stopped = server.stop();
    await closed;
    slow.end('{"opId":"o","payload":{}}');
    const [response] = await once(slow, 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await stopped).toMatchObject({ status: 0, stderr: '' });
    await remove();
  });

  test('loses no acknowledged write to 30 kills', { timeout: 180_000 }, async () => {
    const { settings, remove } = await createTestDatabase(kind);
    let server = await startServerProcess(settings);
    const { token } = await server.signUp();
    const acknowledged = new Map<string, string>();
    for (let round = 0; round < 30; round++) {
      const user = new TestCaller(server.url, token);
      const killAt = acknowledged.size + 5 + round;
      const writeUntilKilled = async (_: unknown, writer: number) => {
        for (let at = 0; ; at++) {
          const id = `${round}-${writer}-${at}`;
          const reply = await user.write(`/notes/${id}`, { body: id }).catch(() => null);
          if (!reply) return;
          acknowledged.set(id, reply.body.rev);
          if (acknowledged.size === killAt) void server.stop('SIGKILL');
        }
      };
      await Promise.all(Array.from({ length: 8 }, writeUntilKilled));
      server = await startServerProcess(settings);
    }
    const { changes } = await pullAll(new TestCaller(server.url, token));
    await server.stop();
    await remove();
    const stored = new Map(changes.map(({ doc, rev }) => [doc.body, rev]));
    expect(acknowledged.size).toBeGreaterThan(500);
    expect([...acknowledged].filter(([id, rev]) => !rev || stored.get(id) !== rev)).toEqual([]);
  });
});
