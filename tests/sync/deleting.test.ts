import { expect } from 'vitest';
import { sermon, twoDeviceStories } from './support/story';

const story = twoDeviceStories();

story('a deleted note leaves the server after the undo, with its history', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.edit(id, (body) => `${body}\nLove`);
  await world.pass(1000);
  phone.app.notes.remove(id);
  await world.pass(4900);
  expect(tablet.note(id)).toBeDefined();

  await world.pass(1000);
  expect(tablet.note(id)).toBeUndefined();
  expect(await world.onServer('notes')).toEqual([]);
  expect(await world.onServer(`notes/${id}/versions`)).toEqual([]);
  expect(tablet.storedUnder()).not.toContain('Grace');
});

story('an undone delete never reaches the server', async ({ world, phone, id }) => {
  const before = phone.link.calls.length;
  phone.app.notes.remove(id);
  await world.pass(3000);
  phone.app.trash.restore(id);
  await world.pass(10_000);

  expect(phone.note(id).body).toBe(sermon);
  expect(phone.link.calls.slice(before).filter(({ method }) => method === 'POST')).toEqual([]);
});

for (const first of ['phone', 'tablet']) {
  story(`an edit beats a delete when the ${first} syncs first`, async (cast) => {
    const { world, phone, tablet, id } = cast;
    phone.goOffline();
    tablet.goOffline();
    phone.app.notes.remove(id);
    tablet.edit(id, (body) => `${body}\nLove`);
    await world.pass(6000);
    await cast[first].sync();
    await world.syncAll();

    expect(phone.note(id).body).toBe(`${sermon}\nLove`);
    expect(tablet.note(id)).toEqual(phone.note(id));
    expect(phone.app.trash.notes).toEqual([]);
    const second = first === 'phone' ? tablet : phone;
    expect(second.app.notes.noticeOf(id)).toEqual({ kind: 'returned' });
  });
}

story('an edit that arrives during the undo brings the note back', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.app.notes.remove(id);
  tablet.edit(id, (body) => `${body}\nLove`);
  await world.pass(10_000);

  expect(phone.note(id).body).toBe(`${sermon}\nLove`);
  expect(phone.app.notes.noticeOf(id)).toEqual({ kind: 'returned' });
});

story('a note deleted elsewhere while it is being typed in stays', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const draft = tablet.app.notes.open(id);
  phone.app.notes.remove(id);
  await world.pass(5000);
  draft.setBody(`${sermon}!`);
  await world.pass(3000);

  expect(draft.state).toBe('ready');
  expect(phone.note(id).body).toBe(`${sermon}!`);
});

story('an open note that nobody is typing in says that it is gone', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const draft = tablet.app.notes.open(id);
  phone.app.notes.remove(id);
  await world.pass(6000);
  expect(draft.state).toBe('missing');
  draft.close();
  await world.syncAll();
  expect(await world.onServer('notes')).toEqual([]);
});

story('the app is killed during the undo, and the undo is still on offer', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.app.notes.remove(id);
  await world.pass(2000);
  await phone.relaunch();

  expect(phone.app.trash.undoable.id).toBe(id);
  phone.app.trash.restore(id);
  await world.pass(10_000);
  expect(tablet.note(id).body).toBe(sermon);
});

story('the app is killed during the undo, and comes back much later', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.app.notes.remove(id);
  await world.pass(2000);
  phone.kill();
  await world.pass(60_000);
  await phone.launch();
  await world.pass(1000);
  expect(tablet.note(id)).toBeUndefined();

  phone.app.trash.restore(id);
  await world.pass(1000);
  expect(tablet.note(id).body).toBe(sermon);
});

story('a note restored while its deletion is on the way stays', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.link.latencyMs = 2000;
  phone.app.notes.remove(id);
  await world.pass(6000);
  phone.app.trash.restore(id);
  await world.pass(20_000);
  expect(tablet.note(id).body).toBe(sermon);
});
