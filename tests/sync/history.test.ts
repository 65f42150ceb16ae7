import { expect } from 'vitest';
import { refusal } from './support/Link';
import { sermon, twoDeviceStories } from './support/story';

const story = twoDeviceStories();
const asksForVersions = ({ path }) => path.includes('/versions');
const bodiesOf = (versions) => versions.map(({ body }) => body);

/** Sittings on the tablet, of which the phone hears only once they are over. Newest first. */
async function writeOnTablet({ world, phone, tablet, id }, sittings = 4) {
  phone.goOffline();
  const earlier = [];
  for (let sitting = 1; sitting <= sittings; sitting++) {
    earlier.unshift(tablet.note(id).body);
    tablet.edit(id, () => `${sermon}\nSitting ${sitting}`);
    await world.pass(200);
  }
  await phone.sync();
  return earlier;
}

story('a deleted note takes its history along, and returns with all 50', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const earlier = await writeOnTablet(cast, 50);
  phone.app.notes.remove(id);
  await world.pass(6000);
  expect(await world.onServer(`notes/${id}/versions`)).toEqual([]);
  expect(tablet.storedUnder()).not.toContain('Grace');

  await phone.relaunch();
  phone.app.trash.restore(id);
  await world.pass(2000);
  expect(bodiesOf((await tablet.historyOf(id)).versions)).toEqual(earlier);
});

story('a note deleted offline leaves the server only after its history', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const earlier = await writeOnTablet(cast);
  phone.goOffline();
  earlier.unshift(phone.note(id).body);
  phone.edit(id, (body) => `${body}, offline`);
  phone.app.notes.remove(id);
  await world.pass(6000);
  await phone.relaunch();

  phone.link.fateOf = (call) => (asksForVersions(call) ? refusal(503, 'busy') : 'delivered');
  const other = phone.app.notes.create({ body: 'Not held up' });
  await phone.sync();
  await world.pass(20_000);
  expect([tablet.note(id), tablet.note(other)]).not.toContain(undefined);

  phone.link.fateOf = () => 'delivered';
  await world.syncAll();
  expect(tablet.note(id)).toBeUndefined();
  phone.app.trash.restore(id);
  await world.pass(2000);
  expect(bodiesOf((await tablet.historyOf(id)).versions)).toEqual(earlier);
});

for (const killedWhile of ['deleting', 'restoring']) {
  for (let writes = 0; writes < 12; writes++) {
    story(`history outlasts a kill after ${writes} writes of ${killedWhile}`, async (cast) => {
      const { world, phone, tablet, id } = cast;
      const earlier = await writeOnTablet(cast);
      for (const step of ['deleting', 'restoring']) {
        const act = () =>
          step === 'deleting' ? phone.app.notes.remove(id) : phone.app.trash.restore(id);
        if (step === killedWhile) phone.storage.writesLeft = writes;
        act();
        await world.pass(6000);
        await phone.relaunch();
        act();
        await world.pass(6000);
      }
      expect(bodiesOf((await tablet.historyOf(id)).versions)).toEqual(earlier);
    });
  }
}

story('a note restored while its deletion is on the way keeps its history', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const earlier = await writeOnTablet(cast);
  phone.link.once('reply-lost');
  phone.app.notes.remove(id);
  await world.pass(6000);
  phone.app.trash.restore(id);
  await world.pass(20_000);
  expect(bodiesOf((await tablet.historyOf(id)).versions)).toEqual(earlier);
});

story('a deleted note that another device’s edit brings back has its history', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const earlier = await writeOnTablet(cast);
  tablet.goOffline();
  phone.app.notes.remove(id);
  await world.pass(6000);
  tablet.edit(id, (body) => `${body}!`);
  await world.syncAll();
  await world.pass(2000);
  expect(bodiesOf(await world.onServer(`notes/${id}/versions`))).toEqual(
    expect.arrayContaining(earlier),
  );
});

for (const afterMs of [1000, 5010, 8000]) {
  story(`erasing ${afterMs} ms after deleting leaves nothing anywhere`, async (cast) => {
    const { world, phone, id } = cast;
    await writeOnTablet(cast);
    await phone.historyOf(id);
    phone.app.notes.remove(id);
    await world.pass(afterMs);
    phone.app.trash.erase(id);
    await world.pass(15_000);
    expect(phone.storedUnder()).not.toContain('Grace');
    expect(await world.onServer('notes')).toEqual([]);
  });
}

story('offline, History has what this device and the other one kept', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const earlier = await writeOnTablet(cast);
  await world.pass(35_000);
  for (const device of [phone, tablet]) {
    device.goOffline();
    await device.relaunch();
    const history = await device.historyOf(id);
    expect([history.state, bodiesOf(history.versions)]).toEqual(['offline', earlier]);
  }
});

story('a new device fetches the history of a note that is opened, and no other', async (cast) => {
  const { world, id } = cast;
  const earlier = await writeOnTablet(cast);
  const laptop = await world.addDevice('laptop').launch();
  await world.pass(15_000);
  expect(laptop.link.calls.filter(asksForVersions)).toEqual([]);

  laptop.app.notes.open(id).close();
  await world.pass(2000);
  laptop.goOffline();
  expect(bodiesOf((await laptop.historyOf(id)).versions)).toEqual(earlier);
});

story('a device that watches another type asks for history twice a minute', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const draft = tablet.app.notes.open(id);
  for (let word = 0; word < 40; word++) {
    draft.setBody(`${draft.body} word`);
    await world.pass(1500);
  }
  expect(phone.link.calls.filter(asksForVersions).length).toBeLessThanOrEqual(3);
});

story('an ended session and a failing server are not called offline', async ({ phone, id }) => {
  phone.link.fateOf = () => refusal(401, 'unauthorized');
  expect((await phone.historyOf(id)).state).toBe('signed-out');
  phone.link.fateOf = () => refusal(503, 'busy');
  expect((await phone.historyOf(id)).state).toBe('server');
});

story('sentences deleted while a reply is lost all reach the other device', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const draft = phone.app.notes.open(id);
  const sentences = Array.from({ length: 12 }, (_, n) => `False start ${n}.`);
  for (const [n, sentence] of sentences.entries()) {
    if (n === 8) phone.link.fateOf = () => 'reply-lost';
    draft.setBody(`${sermon}\n${sentence}`);
    draft.setBody(`${sermon}\n`);
    await world.pass(n < 8 ? 1500 : 400);
  }
  phone.link.fateOf = () => 'delivered';
  await world.pass(30_000);

  const { versions } = await tablet.historyOf(id);
  expect(versions).toHaveLength(7);
  for (const sentence of sentences) expect(bodiesOf(versions).join()).toContain(sentence);
});

story('a deleted tag returns to its notes weeks later, on every device', async (cast) => {
  const { world, phone, tablet } = cast;
  const { tags, notes } = phone.app;
  const [tag, old] = [tags.ensure('Romans'), tags.ensure('Rom')];
  const ids = [tag, tag, old].map(({ id }) => notes.create({ body: 'Tagged', tagIds: [id] }));
  tags.merge(old.id, tag.id);
  await world.syncAll();
  tags.remove(tag.id);
  await world.syncAll();
  expect(tablet.app.tags.all).toEqual([]);

  phone.clockSkewMs = 29 * 86_400_000;
  await phone.relaunch();
  expect(phone.app.tags.trash.noteCountOf(tag.id)).toBe(3);
  phone.app.tags.trash.restore(tag.id);
  await world.syncAll();
  for (const id of ids) {
    expect(tablet.app.tags.resolveAll(tablet.note(id).tagIds)).toMatchObject([{ name: 'Romans' }]);
  }
  expect(phone.app.tags.trash.labels).toEqual([]);
});

story('a speaker restored after the name was used again joins that one', async (cast) => {
  const { world, phone, tablet } = cast;
  const { speakers } = phone.app;
  const first = speakers.ensure('Paul');
  speakers.remove(first.id);
  const second = speakers.ensure('paul');
  speakers.trash.restore(first.id);
  await world.syncAll();
  expect(tablet.app.speakers.resolve(first.id).id).toBe(second.id);
});

story('a deleted tag is erased after 30 days', async ({ world, phone }) => {
  phone.app.tags.remove(phone.app.tags.ensure('Romans').id);
  await world.syncAll();
  phone.clockSkewMs = 30 * 86_400_000;
  await phone.relaunch();
  await world.pass(1000);
  expect(phone.storedUnder()).not.toContain('Romans');
});
