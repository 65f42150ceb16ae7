import { chapterKeysOf } from '@notebook/model';
import { expect } from 'vitest';
import { sermon, twoDeviceStories } from './support/story';

const story = twoDeviceStories();
const psalm = (chapter) => ({ bookCode: 'PSA', chapter, verseStart: null, verseEnd: null });
const namesOf = (labels) => labels.map(({ name }) => name);

story('the same tag made on two devices becomes one', async ({ world, phone, tablet, id }) => {
  phone.goOffline();
  tablet.goOffline();
  phone.app.notes.open(id).update({ tagIds: [phone.app.tags.ensure('Oração').id] });
  const tagIds = [tablet.app.tags.ensure(' ORAÇÃO'.normalize('NFD')).id];
  const other = tablet.app.notes.create({ body: 'Another', tagIds });
  await world.syncAll();

  for (const { app } of [phone, tablet]) {
    expect(namesOf(app.tags.all)).toEqual(['Oração']);
    for (const noteId of [id, other]) {
      expect(app.tags.resolveAll(app.replica.get('notes', noteId).tagIds)).toEqual(app.tags.all);
    }
    expect(app.sync.unsentCount).toBe(0);
  }
});

story('two tags that swap names offline stay two', async ({ world, phone, tablet }) => {
  const { tags } = phone.app;
  const [law, gospel] = [tags.ensure('Law').id, tags.ensure('Gospel').id];
  await world.syncAll();
  phone.goOffline();
  tags.rename(law, 'Spare');
  tags.rename(gospel, 'Law');
  tags.rename(law, 'Gospel');
  await world.syncAll();

  expect(namesOf(tablet.app.tags.resolveAll([law, gospel]))).toEqual(['Gospel', 'Law']);
});

story('a speaker takes the name of one deleted in the same sitting', async (cast) => {
  const { world, phone, tablet } = cast;
  const { speakers } = phone.app;
  const [old, kept] = [speakers.ensure('Guest preacher').id, speakers.ensure('Guest').id];
  await world.syncAll();
  phone.goOffline();
  speakers.rename(kept, 'Guest preacher');
  speakers.remove(old);
  await world.syncAll();

  expect(tablet.app.speakers.all).toMatchObject([{ id: kept, name: 'Guest preacher' }]);
});

story('a comment stays with its passage when the other device reorders', async (cast) => {
  const { world, phone, tablet } = cast;
  const { id, items } = phone.app.lists.create('Comfort', [psalm(23), psalm(46), psalm(91)]);
  await world.syncAll();
  phone.goOffline();
  phone.app.lists.setNote(id, items[0].id, 'The shepherd');
  phone.app.lists.add(id, [psalm(121)]);
  tablet.app.lists.move(id, items[0].id, 2);
  await tablet.sync();
  await world.syncAll();

  const merged = tablet.app.lists.find(id).items;
  expect(merged.map(({ reference, note }) => [reference.chapter, note])).toEqual([
    [46, ''],
    [91, ''],
    [121, ''],
    [23, 'The shepherd'],
  ]);
});

story('ticks from two devices finish a plan between them', async ({ world, phone, tablet }) => {
  const plan = phone.app.reading.plans[0];
  const keys = chapterKeysOf(plan);
  for (const [device, half] of [
    [phone, keys.slice(0, 40)],
    [tablet, keys.slice(40)],
  ]) {
    device.goOffline();
    device.app.reading.start(plan.id);
    device.app.reading.mark(plan.id, half, true);
  }
  await world.syncAll();

  const [progress, ...others] = await world.onServer('planProgress');
  expect(progress.readKeys).toHaveLength(keys.length);
  expect(progress.status).toBe('done');
  expect(others).toEqual([]);
});

story("a new device's first choice resets no other preference", async ({ world, phone }) => {
  phone.app.preferences.update({ canonSize: 73 });
  await world.pass(1000);
  const laptop = world.addDevice('laptop');
  laptop.link.isUp = false;
  await laptop.launch();
  laptop.app.preferences.update({ locale: 'pt' });
  await world.syncAll();

  expect(phone.app.preferences.values).toMatchObject({ canonSize: 73, locale: 'pt' });
});

story("a newer app's field is carried through an edit and a merge", async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.goOffline();
  tablet.app.replica.save('notes', { ...tablet.note(id), audio: { seconds: 90 } });
  phone.edit(id, (body) => `${body}\nLove`);
  await tablet.sync();
  await phone.sync();
  phone.edit(id, (body) => `${body}\nJoy`);
  await phone.sync();

  expect(await world.onServer('notes')).toMatchObject([
    { body: `${sermon}\nLove\nJoy`, audio: { seconds: 90 } },
  ]);
});

story('work done without an account joins one, twice over, with nothing doubled', async (cast) => {
  const { world, phone } = cast;
  phone.app.tags.ensure('Grace');
  phone.app.preferences.update({ locale: 'es' });
  await world.pass(1000);
  const laptop = await world.addDevice('laptop').launch(null);
  const guest = laptop.app;
  const id = guest.notes.create({ body: 'In the pew', tagIds: [guest.tags.ensure('grace').id] });
  guest.preferences.update({ locale: 'pt' });
  guest.notes.remove(guest.notes.create({ body: 'A false start' }));
  await laptop.launch();
  await world.clock.until(laptop.app.replica.adopt(guest.replica));
  await world.syncAll();
  await world.clock.until(laptop.app.replica.adopt(guest.replica));
  await world.syncAll();

  expect(phone.app.replica.all('notes').map(({ body }) => body)).toEqual([sermon, 'In the pew']);
  expect(namesOf(phone.app.tags.all)).toEqual(['Grace']);
  expect(namesOf(phone.app.tags.resolveAll(phone.note(id).tagIds))).toEqual(['Grace']);
  expect(laptop.app.preferences.language).toBe('es');
  expect(laptop.app.trash.notes).toMatchObject([{ body: 'A false start' }]);
});
