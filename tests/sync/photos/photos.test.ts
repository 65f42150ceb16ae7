import { SignOutCheck } from '@notebook/client';
import { photoIdsIn, writePhotoLine } from '@notebook/model';
import { jpegOf } from '@notebook/model/testing';
import { startTestServer, storedIds } from '@notebook/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { Dice } from '../fuzzer/Dice';
import { Circle } from '../groups/Circle';
import type { Device } from '../support/Device';
import { twoDeviceStories } from '../support/story';
import { World } from '../support/World';

const story = twoDeviceStories();
const slide = (fill = 1, size = 250_000) => jpegOf(2048, 1536, { size, fill });
const isUpload = ({ method, path }) => method === 'PUT' && path.includes('/attachments/');
const filesOn = ({ disk }: Device) =>
  [...disk.areas.values()].flatMap(({ files }) => [...files.bytes.keys()]);

async function takePhoto(device: Device, noteId: string, bytes = slide()) {
  const photo = await device.app.photos.add(bytes);
  device.edit(noteId, (body) => `${body}\n${writePhotoLine(photo)}`);
  return photo.id;
}

async function ownServer(settings = {}) {
  const server = await startTestServer({ settings });
  onTestFinished(server.close);
  return server;
}

test('30 photos taken offline reach a second device and a group, over links that keep dropping', async () => {
  const circle = await Circle.gather(await ownServer());
  onTestFinished(() => circle.end());
  const [phone, tablet, member] = circle.devices;
  for (const device of circle.devices) await device.launch();
  phone.goOffline();
  const id = phone.app.notes.create({ title: 'Romans 8', body: 'The slides' });
  for (let at = 0; at < 30; at++) await takePhoto(phone, id, slide(at));
  phone.app.sharing.set(id, circle.groupId, true);
  await circle.clock.pass(2000);
  await phone.relaunch();
  await circle.clock.pass(2000);
  expect(phone.app.photos.unsentCount).toBe(30);

  const dice = new Dice(1);
  const faults = ['no-network', 'request-lost', 'reply-lost', 'late'] as const;
  for (const { link } of [phone, tablet, member]) {
    link.bytesPerSecond = 50_000;
    link.fateOf = () => (dice.chance(0.3) ? dice.pick(faults) : 'delivered');
  }
  const ids = photoIdsIn(phone.note(id).body);
  const from = { groupId: circle.groupId, noteId: id, authorId: circle.people[0].userId };
  async function dropLinksUntil(isDone: () => boolean) {
    for (let round = 0; round < 60 && !isDone(); round++) {
      const device = dice.pick([phone, tablet, member]);
      device.goOffline();
      await circle.clock.pass(5000);
      for (const each of new Set([device, phone])) each.goOnline();
      await circle.clock.pass(25_000);
    }
    expect(isDone()).toBe(true);
  }
  await dropLinksUntil(() => phone.app.photos.unsentCount === 0);
  const views = ids.flatMap((it) => [tablet.app.photos.show(it), member.app.photos.show(it, from)]);
  await dropLinksUntil(() => views.every(({ state }) => state === 'ready'));

  expect(tablet.note(id).body).toBe(phone.note(id).body);
  const { items } = await circle.people[1].request('GET', `/groups/${circle.groupId}/feed`);
  expect(items[0].body).toBe(phone.note(id).body);
  for (const device of [tablet, member]) device.goOffline();
  for (const [at, photoId] of ids.entries()) {
    const copies = [tablet.app.photos.read(photoId), member.app.photos.read(photoId, from)];
    for (const copy of copies) expect(Buffer.compare(await copy, slide(at))).toBe(0);
  }
});

story('words never wait behind a photo, and the note says that it is not whole', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.link.fateOf = (call) => (isUpload(call) ? 'request-lost' : 'delivered');
  const photoId = await takePhoto(phone, id);
  phone.edit(id, (body) => `${body}\nAmen`);
  await world.pass(2000);
  expect(tablet.note(id).body).toContain('Amen');
  expect(phone.app.notes.statusOf(id).kind).toBe('on-device');
  const view = tablet.app.photos.show(photoId);
  expect(await world.clock.until(new SignOutCheck(phone.app).run())).toBe(false);
  expect(view.state).toBe('absent');

  phone.link.fateOf = () => 'delivered';
  await world.pass(180_000);
  expect([view.state, phone.app.notes.statusOf(id).kind]).toEqual(['ready', 'saved']);
  expect(await world.clock.until(new SignOutCheck(phone.app).run())).toBe(true);
  await phone.signOut();
  expect(filesOn(phone)).toEqual([]);
});

story('a device that only fetched a photo gives it back to a restored server', async (cast) => {
  const { world, account, phone, tablet, id } = cast;
  const backup = await world.server.backUp();
  const photoId = await takePhoto(phone, id);
  await world.pass(2000);
  await world.clock.until(tablet.app.photos.read(photoId));
  phone.kill();
  await world.restore(backup);
  await world.pass(45_000);
  expect(Buffer.compare((await account.get(`/attachments/${photoId}`)).body, slide())).toBe(0);
});

story('a photo that is taken out unsent goes up only if History has it', async (cast) => {
  const { world, phone, id } = cast;
  phone.goOffline();
  await phone.app.photos.add(slide());
  const inHistory = await takePhoto(phone, id);
  await world.pass(3_600_000);
  phone.edit(id, () => 'Grace');
  phone.goOnline();
  await world.pass(45_000);
  expect(await storedIds(world.server.context.files, world.userId)).toEqual([inHistory]);
});

story('a deleted note keeps its photos until it is erased', async ({ world, phone, id }) => {
  const photoId = await takePhoto(phone, id);
  await world.pass(2000);
  phone.app.notes.remove(id);
  await world.pass(45_000);
  const onServer = () => storedIds(world.server.context.files, world.userId);
  expect([filesOn(phone), await onServer()]).toEqual([[photoId], [photoId]]);
  phone.app.trash.erase(id);
  await world.pass(2000);
  expect(filesOn(phone)).toEqual([]);
  await expect.poll(onServer).toEqual([]);
});

story('a photo gets through a very slow link, both ways', async ({ world, phone, tablet, id }) => {
  for (const { link } of [phone, tablet]) link.bytesPerSecond = 2000;
  const view = tablet.app.photos.show(await takePhoto(phone, id));
  await world.pass(900_000);
  expect(view.state).toBe('ready');
});

story('keeping all fetches photos ahead', async ({ world, phone, tablet, id }) => {
  const first = await takePhoto(phone, id);
  await world.pass(45_000);
  expect(filesOn(tablet)).toEqual([]);
  tablet.app.photos.setKeepsAll(true);
  const second = await takePhoto(phone, id);
  await world.pass(45_000);
  expect(filesOn(tablet).sort()).toEqual([first, second].sort());
});

story('a full device still shows the photos of others', async ({ world, phone, tablet, id }) => {
  tablet.storage.isFull = true;
  const view = tablet.app.photos.show(await takePhoto(phone, id));
  await world.pass(10_000);
  expect(view.uri).toBe(`data:image/jpeg;base64,${Buffer.from(slide()).toString('base64')}`);
});

story('a full device adds no photo, and leaves nothing of it', async ({ phone }) => {
  phone.storage.isFull = true;
  await expect(phone.app.photos.add(slide())).rejects.toMatchObject({ reason: 'device-full' });
  expect(filesOn(phone)).toEqual([]);
});

test('a full account loses nothing, and catches up once there is room', async () => {
  const server = await ownServer({ ACCOUNT_QUOTA_MB: '1' });
  const world = new World(server, await server.signUp());
  onTestFinished(() => world.end());
  const phone = await world.addDevice('phone').launch();
  const { notes, photos, sync } = phone.app;
  const [old, id] = [notes.create({ body: 'Old' }), notes.create({ body: 'New' })];
  for (const noteId of [old, old, old, id]) {
    await takePhoto(phone, noteId);
    await world.pass(2000);
  }
  expect([photos.obstacle, photos.unsentCount, sync.unsentCount]).toEqual(['quota', 1, 0]);
  for (let at = 0; at < 3; at++) notes.create({ body: 'x'.repeat(90_000) });
  await world.pass(120_000);
  expect(sync.outbox.refused).toMatchObject([{ refusal: { code: 'quota-exceeded' } }]);
  expect(phone.link.calls.filter(isUpload)).toHaveLength(4);

  notes.remove(old);
  await world.pass(60_000);
  expect([photos.obstacle, photos.unsentCount, sync.unsentCount]).toEqual([null, 0, 0]);
});
