import { writePhotoLine } from '@notebook/model';
import { jpegOf } from '@notebook/model/testing';
import { expect, test } from 'vitest';
import { createClient } from '../../createClient';
import { createTestPorts, openTestWorkspace } from '../../testing';
import { FakeClock } from '../../testing/FakeClock';
import { FaultyStorage } from '../../testing/FaultyStorage';
import { SignOutCheck } from '../account';
import { dayMs } from './PhotoFiles';
import { cacheBytes, surplusFiles } from './surplusFiles';

const credentials = { email: 'reader@example.org', password: 'a long test password' };

test('only a JPEG within the limit is added', async () => {
  const { photos } = await openTestWorkspace();
  await expect(photos.add(new Uint8Array(9))).rejects.toMatchObject({ reason: 'not-jpeg' });
  const huge = jpegOf(4, 3, { size: 11_000_000 });
  await expect(photos.add(huge)).rejects.toMatchObject({ reason: 'too-large' });
});

test('photos taken without an account join one, and go with a sign-out', async () => {
  const ports = createTestPorts();
  const { session } = await createClient(ports);
  await session.startWithoutAccount();
  const photo = await session.workspace.photos.add(jpegOf());
  session.workspace.notes.create({ body: writePhotoLine(photo) });
  await session.signUp(credentials);
  await session.join.accept();
  expect(await new SignOutCheck(session.workspace).run()).toBe(true);
  await session.signOut();
  const holders = [...ports.storage.areas].filter(([, { files }]) => files.bytes.size > 0);
  expect(holders.map(([name]) => name)).toEqual([expect.stringMatching(/^local-server/)]);

  await session.signIn(credentials);
  expect(await session.workspace.photos.read(photo.id)).toEqual(jpegOf());
  await session.keepWithoutAccount();
  expect(await session.workspace.photos.read(photo.id)).toEqual(jpegOf());
  await session.close();
});

test('a launch reads as much with 2,000 photos as with none', async () => {
  async function valuesReadAtLaunch(photosPerNote: number) {
    const clock = new FakeClock();
    const storage = new FaultyStorage(clock);
    const ports = createTestPorts({ storage, clock });
    const first = await clock.until(openTestWorkspace(ports));
    for (let note = 0; note < 200; note++) {
      const adding = Array.from({ length: photosPerNote }, () => first.photos.add(jpegOf()));
      const lines = (await Promise.all(adding)).map((photo) => writePhotoLine(photo));
      first.notes.create({ title: 'Sermon', body: ['Grace', ...lines].join('\n') });
    }
    await clock.until(first.close());
    Object.assign(storage, { valuesRead: 0, delayMs: 1 });
    const { replica } = await clock.until(openTestWorkspace(ports));
    await clock.until(replica.whenLoaded());
    return storage.valuesRead;
  }
  expect(await valuesReadAtLaunch(10)).toBe(await valuesReadAtLaunch(0));
});

test('the cache is bounded, and never gives up a named file that was added here', () => {
  const size = cacheBytes * 0.6;
  const aged = (state: string, days: number, bytes = 1) => ({
    state,
    size: bytes,
    usedAt: -days * dayMs,
  });
  const held = new Map([
    ['named, added', aged('sent', 900, size)],
    ['named, fetched lately', aged('fetched', 1, size)],
    ['named, fetched before', aged('fetched', 40, size)],
    ['unsent', aged('unsent', 179)],
    ['unsent for too long', aged('unsent', 181)],
    ["a member's", aged('shared', 2)],
    ["a member's, unused", aged('shared', 31)],
  ]);
  const files = { held, isAdded: (name) => /sent$/.test(held.get(name).state) };
  const mentions = { isNamed: (name) => name.startsWith('named') };
  const evicted = (keepsAll: boolean) => surplusFiles(files, mentions, { keepsAll, now: 0 });
  expect(evicted(true)).toEqual(["a member's, unused", 'unsent for too long']);
  expect(evicted(false)).toEqual([
    "a member's, unused",
    'named, fetched before',
    'unsent for too long',
  ]);
});
