import { expect } from 'vitest';
import { typeSermon } from '../support/sermonTyping';
import { sermon, twoDeviceStories } from '../support/story';

const story = twoDeviceStories();
const page = 'There is now no condemnation. '.repeat(300);
const typed = 'Graça sobre graça 🙏, and peace with God through faith. '.repeat(4);
const total = (sizes) => sizes.reduce((sum, size) => sum + size, 0);

async function openLongNote({ world, phone, id }) {
  phone.edit(id, () => page);
  await world.syncAll();
  await world.pass(5000);
  phone.link.calls.length = phone.link.received.length = phone.storage.written.length = 0;
  const draft = phone.app.notes.open(id);
  const setBody = (text) => draft.setBody(page + text);
  return (text) => typeSermon(text, { setBody, pass: (ms) => world.pass(ms) });
}

async function useSocket(phone) {
  phone.link.allowsLiveEdits = true;
  await phone.relaunch();
}

for (const method of ['SEND', 'POST']) {
  story(`typing moves only the new words, and none back (${method})`, async (cast) => {
    const { phone, tablet, id } = cast;
    if (method === 'SEND') await useSocket(phone);
    await (
      await openLongNote(cast)
    )(typed);

    expect(tablet.note(id).body).toBe(page + typed);
    const { calls, received } = phone.link;
    expect(calls.filter((call) => call.method === method).length).toBeGreaterThan(10);
    expect(total(calls.map(({ bytes }) => bytes))).toBeLessThan(page.length);
    expect(calls.filter(({ path }) => path.startsWith('/api/changes?'))).toEqual([]);
    expect(received.join()).not.toContain('peace with God');
  });
}

story('typing stores little, and a kill between any two writes loses none of it', async (cast) => {
  const { phone, id } = cast;
  await (
    await openLongNote(cast)
  )(typed);
  const stored = total(phone.storage.written.map(([, value]) => value?.length ?? 0));
  expect(stored).toBeLessThan(page.length * 15);

  for (let writes = 0; writes < 12; writes++) {
    await phone.relaunch();
    const type = await openLongNote(cast);
    await type('Kept.');
    phone.storage.writesLeft = writes;
    await cast.world.pass(1);
    phone.edit(id, (body) => `${body} More.`);
    await cast.world.pass(2000);
    await phone.relaunch();
    await phone.sync();
    expect(phone.note(id).body.slice(page.length)).toMatch(/^Kept\.( More\.)?$/);
    expect(phone.app.replica.damage.entries()).toEqual([]);
  }
});

story('damaged edits leave the earlier note, and offer their unsent words', async (cast) => {
  const { world, phone, id } = cast;
  const type = await openLongNote(cast);
  phone.goOffline();
  await type('Never sent anywhere.');
  phone.kill();
  for (const { values } of phone.disk.areas.values()) {
    const key = `replica/edits/records/notes/${id}`;
    if (values.has(key)) values.set(key, values.get(key).slice(0, -5));
  }
  await phone.launch();
  await world.pass(1000);

  expect(phone.note(id).body).toContain(page);
  expect(phone.app.replica.damage.entries()[0][1].remains).toContain('sent anywhere.');
});

for (const fate of ['request-lost', 'reply-lost', 'late']) {
  story(`an edit on the socket is written once (${fate})`, async (cast) => {
    const { world, phone, tablet, id } = cast;
    await useSocket(phone);
    const type = await openLongNote(cast);
    phone.link.fateOf = ({ method }) => (method === 'SEND' ? fate : 'delivered');
    await type(typed);
    await world.pass(30_000);

    expect([phone.note(id).body, tablet.note(id).body]).toEqual([page + typed, page + typed]);
    expect(phone.app.sync.status).toBe('idle');
  });
}

story('a patch that does not fit what the server holds is sent again whole', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const type = await openLongNote(cast);
  const body = JSON.stringify({ ...phone.note(id), body: 'Changed by hand' });
  const documents = world.server.context.db.updateTable('documents');
  await documents.set({ body }).where('owner_id', '=', world.userId).where('id', '=', id).execute();
  await type('Amen.');

  expect(tablet.note(id).body).toBe(`${page}Amen.`);
  expect(phone.app.sync.unsentCount).toBe(0);
});

for (const fate of ['no-network', { status: 503, text: '' }]) {
  story(`a device whose uploads fail keeps pulling (${fate.status ?? fate})`, async (cast) => {
    const { world, phone, tablet, id } = cast;
    phone.link.fateOf = ({ method }) => (method === 'POST' ? fate : 'delivered');
    phone.edit(id, (body) => `First\n${body}`);
    await world.pass(200_000);
    tablet.edit(id, (body) => `${body}\nLast`);
    const other = tablet.app.notes.create({ body: 'From the tablet' });
    await world.pass(1000);

    expect(phone.note(other).body).toBe('From the tablet');
    expect(phone.app.sync.status).toBe('offline');
    expect(await world.clock.until(phone.app.sync.confirm())).toBe(false);

    phone.link.fateOf = () => 'delivered';
    await world.pass(70_000);
    for (const device of [phone, tablet])
      expect(device.note(id).body).toBe(`First\n${sermon}\nLast`);
  });
}
