import { expect } from 'vitest';
import { twoDeviceStories } from './support/story';

const story = twoDeviceStories();

async function newGroup(world) {
  return (await world.request('POST', '/groups', { name: 'Tuesday' })).id;
}

const callsSince = (device, from) =>
  device.link.calls.slice(from).flatMap(({ method }) => (method === 'GET' ? [] : method));

story('a note written and shared offline goes up before its share', async (cast) => {
  const { world, phone, tablet } = cast;
  const groupId = await newGroup(world);
  const { notes, sync } = phone.app;
  phone.goOffline();
  const id = notes.create({ body: 'For the group' });
  sync.shares.set(id, groupId, true);
  expect(sync.shares.pendingOf(id)).toEqual(new Map([[groupId, true]]));
  expect(sync.unsentCount).toBe(2);
  await world.pass(100);
  await phone.relaunch();
  await world.syncAll();

  expect(tablet.note(id).sharedGroupIds).toEqual([groupId]);
  expect(phone.note(id).sharedGroupIds).toEqual([groupId]);
  expect(phone.app.sync.unsentCount).toBe(0);
});

story('an unshare reaches the server before any later edit', async ({ world, phone, id }) => {
  const groupId = await newGroup(world);
  phone.app.sync.shares.set(id, groupId, true);
  await phone.sync();
  phone.goOffline();
  phone.app.sync.shares.set(id, groupId, false);
  phone.edit(id, (body) => `${body}\nNot for the group`);
  await world.pass(10_000);
  const from = phone.link.calls.length;
  await phone.sync();

  expect(callsSince(phone, from).slice(0, 2)).toEqual(['DELETE', 'POST']);
  expect(phone.note(id).sharedGroupIds).toEqual([]);
});

story('a share that timed out does not undo the unshare after it', async ({ world, phone, id }) => {
  const groupId = await newGroup(world);
  phone.link.once('late', ({ method }) => method === 'PUT');
  phone.app.sync.shares.set(id, groupId, true);
  await world.pass(1000);
  phone.app.sync.shares.set(id, groupId, false);
  await world.pass(40_000);

  expect((await world.request('GET', `/groups/${groupId}/feed`)).items).toEqual([]);
  expect(phone.app.sync.unsentCount).toBe(0);
});

story('a share made offline goes through after an edit elsewhere', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const groupIds = [await newGroup(world), await newGroup(world)].sort();
  phone.goOffline();
  for (const groupId of groupIds) phone.app.sync.shares.set(id, groupId, true);
  tablet.edit(id, (body) => `${body}\nLove`);
  await tablet.sync();
  await world.syncAll();

  expect(tablet.note(id).sharedGroupIds).toEqual(groupIds);
  expect(phone.app.sync.shares.refused).toEqual([]);
});

story('a stale edit does not share a note again', async ({ world, phone, tablet, id }) => {
  const groupId = await newGroup(world);
  phone.app.sync.shares.set(id, groupId, true);
  await world.syncAll();
  tablet.goOffline();
  phone.app.sync.shares.set(id, groupId, false);
  await phone.sync();
  tablet.edit(id, (body) => `${body}\nLove`);
  await world.syncAll();

  expect(tablet.note(id).sharedGroupIds).toEqual([]);
  expect((await world.request('GET', `/groups/${groupId}/feed`)).items).toEqual([]);
});

story('a note that comes back from a delete comes back unshared', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.app.sync.shares.set(id, await newGroup(world), true);
  await world.syncAll();
  tablet.goOffline();
  tablet.edit(id, (body) => `${body}\nLove`);
  phone.app.notes.remove(id);
  await world.pass(6000);
  await world.syncAll();

  expect(phone.note(id).sharedGroupIds).toEqual([]);
  expect(tablet.note(id).sharedGroupIds).toEqual([]);
});

story('a share made elsewhere is no edit, so it does not undo a delete', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.app.notes.remove(id);
  tablet.app.sync.shares.set(id, await newGroup(world), true);
  await world.pass(7000);
  expect(await world.onServer('notes')).toEqual([]);
});

story('a refused share says why, and holds nothing up', async ({ world, phone, id }) => {
  const { sync } = phone.app;
  sync.shares.set(id, 'a-group-since-left', true);
  await world.pass(1000);

  expect(sync.shares.refused).toMatchObject([{ noteId: id, refusal: { status: 403 } }]);
  expect(sync).toMatchObject({ status: 'idle', unsentCount: 0 });
});
