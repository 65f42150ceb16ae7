import { expect } from 'vitest';
import { sermon, twoDeviceStories } from './support/story';

const story = twoDeviceStories();
const bodiesIn = (notes) => notes.map(({ body }) => body).sort();

story('devices refill a server restored from an older backup', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const backup = await world.server.backUp();
  phone.edit(id, (body) => `${body}\nLove`);
  tablet.app.notes.create({ body: 'Written after the backup' });
  await world.syncAll();
  await world.restore(backup);
  await world.pass(5000);

  const expected = [`${sermon}\nLove`, 'Written after the backup'];
  expect(bodiesIn(await world.onServer('notes'))).toEqual(expected);
  expect(bodiesIn(phone.app.replica.all('notes'))).toEqual(expected);
  expect(bodiesIn(tablet.app.replica.all('notes'))).toEqual(expected);
});

story('a restore brings back neither a deleted note nor a rewritten line', async (cast) => {
  const { world, phone, id } = cast;
  const doomed = phone.app.notes.create({ body: 'A private prayer' });
  await world.syncAll();
  const backup = await world.server.backUp();
  await world.pass(3_600_000);
  phone.app.notes.remove(doomed);
  const draft = phone.app.notes.open(id);
  for (let pause = 0; pause < 40; pause++) {
    draft.setBody(`${draft.body}!`);
    await world.pass(1500);
  }
  await world.restore(backup);
  await world.pass(5000);

  expect(bodiesIn(await world.onServer('notes'))).toEqual([sermon + '!'.repeat(40)]);
});

story(
  'a device that was away joins its copy to what was written since the restore',
  async (cast) => {
    const { world, phone, tablet, id } = cast;
    const backup = await world.server.backUp();
    tablet.goOffline();
    phone.edit(id, (body) => `${body}\nBefore the restore`);
    await phone.sync();
    phone.goOffline();
    await world.restore(backup);
    tablet.edit(id, (body) => `After the restore\n${body}`);
    await tablet.sync();
    await world.syncAll();

    expect(tablet.note(id).body).toBe(`After the restore\n${sermon}\nBefore the restore`);
  },
);

for (const writes of [0, 1, 2, 3, 4, 5]) {
  story(`recovery survives a kill after ${writes} of its writes`, async (cast) => {
    const { world, phone, tablet, id } = cast;
    tablet.goOffline();
    const backup = await world.server.backUp();
    phone.edit(id, (body) => `${body} abides`);
    phone.app.notes.create({ body: 'New' });
    await phone.sync();
    phone.storage.writesLeft = writes;
    await world.restore(backup);
    await world.pass(5000);
    expect(phone.isRunning).toBe(false);
    await phone.launch();
    await world.syncAll();

    expect(bodiesIn(tablet.app.replica.all('notes'))).toEqual([`${sermon} abides`, 'New']);
  });
}

for (const [what, spoil] of Object.entries({
  damaged: (values, key) => values.set(key, values.get(key).slice(0, 40)),
  missing: (values, key) => values.delete(key),
})) {
  story(`a ${what} record is fetched again, and deletes nothing`, async (cast) => {
    const { world, phone, tablet, id } = cast;
    tablet.kill();
    spoil(tablet.disk.areas.get(`user-${world.userId}`).values, `replica/records/notes/${id}`);
    await tablet.launch();
    await world.syncAll();

    expect(tablet.note(id).body).toBe(sermon);
    expect(phone.note(id).body).toBe(sermon);
  });
}

story('a device that lost its stored head still notices a restore', async (cast) => {
  const { world, phone, tablet, id } = cast;
  tablet.goOffline();
  const backup = await world.server.backUp();
  phone.edit(id, (body) => `${body}\nLove`);
  await phone.sync();
  phone.kill();
  phone.disk.areas.get(`user-${world.userId}`).values.set('replica/head', '{');
  await world.restore(backup);
  await phone.launch();
  await world.syncAll();

  expect(tablet.note(id).body).toBe(`${sermon}\nLove`);
});
