import { jpegOf } from '@notebook/model/testing';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { openFileStore } from '../../foundations/files';
import { readSettings } from '../../foundations/settings';
import { createTestDatabase, hasPostgres, hasSeaweedFs, naming } from '../../testing';
import { startSeaweedFs, startTestServer, storedIds, TestCaller } from '../../testing';
import { runCommand } from '../command/runCommand';

const slide = jpegOf(4, 3, { size: 300_000 });

async function start(settings, database?) {
  const server = await startTestServer({ settings, database });
  onTestFinished(server.close);
  return server;
}

async function startWithPhoto(settings = {}, database?) {
  const server = await start(settings, database);
  const user = await server.signUp();
  await user.write('/notes/n', naming('a'));
  expect((await user.put('/attachments/a', slide)).status).toBe(200);
  return { server, user, environment: server.environment };
}

async function signIn(server: TestCaller, { email, password }) {
  const { token } = (await server.post('/auth/sign-in', { email, password })).body;
  return new TestCaller(server.url, token);
}

const hasSlide = async (user: TestCaller, id = 'a') =>
  Buffer.from(slide).equals(Buffer.from((await user.get(`/attachments/${id}`)).body));

function storeSuite(newStore: () => Promise<object>) {
  test('a backup holds the photos, and restores them on a new machine', async () => {
    const { user, environment } = await startWithPhoto(await newStore());
    const backup = join(environment.DATA_DIR, 'backup');
    await runCommand(['backup', backup], environment);
    const target = await createTestDatabase('sqlite');
    onTestFinished(target.remove);
    const settings = { ...target.settings, ...(await newStore()) };
    await runCommand(['restore', backup], settings);
    expect(await hasSlide(await signIn(await start(settings), user))).toBe(true);
  });

  test('a restore in place keeps newer photos for the notes that devices bring back', async () => {
    const { server, user, environment } = await startWithPhoto(await newStore());
    const backup = join(environment.DATA_DIR, 'backup');
    await runCommand(['backup', backup], environment);
    await user.put('/attachments/newer', slide);
    await server.app.close();
    await runCommand(['restore', backup], environment);
    const again = await signIn(await start(environment), user);
    expect([await hasSlide(again), await hasSlide(again, 'newer')]).toEqual([true, true]);
  });

  test('deleting an account empties the store of it', async () => {
    const { server, user } = await startWithPhoto(await newStore());
    await user.delete('/account');
    await expect.poll(() => storedIds(server.context.files, user.id)).toEqual([]);
  });

  test.skipIf(!hasPostgres)('the move to PostgreSQL takes the photos along', async () => {
    const { server, user, environment } = await startWithPhoto();
    await server.app.close();
    const target = await createTestDatabase('postgres');
    const settings = { ...target.settings, DATA_DIR: environment.DATA_DIR, ...(await newStore()) };
    await runCommand(['move-to-postgres'], settings);
    const moved = await startTestServer({ settings });
    onTestFinished(() => moved.close().then(target.remove));
    expect(await hasSlide(new TestCaller(moved.url, user.token))).toBe(true);
  });
}

describe('photos in a folder', () => {
  storeSuite(async () => ({}));

  test.skipIf(!hasPostgres)('after-restore asks devices for what the folder lacks', async () => {
    const { server, user, environment } = await startWithPhoto({}, 'postgres');
    rmSync(join(environment.DATA_DIR, 'photos'), { recursive: true });
    await runCommand(['after-restore'], environment);
    expect((await (await signIn(server, user)).get('/storage/missing')).body.items).toEqual(['a']);
  });
});

describe.skipIf(!hasSeaweedFs)('photos in S3', () => {
  let s3: Awaited<ReturnType<typeof startSeaweedFs>>;
  beforeAll(async () => void (s3 = await startSeaweedFs()));
  afterAll(() => s3.stop());

  storeSuite(() => s3.createBucket());

  test.skipIf(!hasPostgres)('one instance serves what another took', async () => {
    const { server, user } = await startWithPhoto(await s3.createBucket(), 'postgres');
    const second = await server.startInstance();
    expect(await hasSlide(new TestCaller(second.url, user.token))).toBe(true);
  });

  test('a listing goes past the first thousand, and an absent file is no error', async () => {
    const files = await openFileStore(readSettings(await s3.createBucket()));
    for (let at = 0; at < 1050; at += 50) {
      const keys = Array.from({ length: 50 }, (_, more) => `owner/${at + more}`);
      await Promise.all(keys.map((key) => files.put(key, new Blob(['x']))));
    }
    expect(await storedIds(files, 'owner')).toHaveLength(1050);
    await files.remove('owner/none');
    expect(await files.get('owner/none')).toBeNull();
  });

  test('the server does not start with a wrong bucket or key', async () => {
    const good = await s3.createBucket();
    for (const wrong of [
      { S3_BUCKET_URL: `${good.S3_BUCKET_URL}x` },
      { S3_SECRET_ACCESS_KEY: 'x' },
    ]) {
      const opening = openFileStore(readSettings({ ...good, ...wrong }));
      await expect(opening).rejects.toThrow('Cannot use the bucket');
    }
  });
});
