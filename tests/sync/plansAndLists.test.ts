import { expect } from 'vitest';
import { twoDeviceStories } from './support/story';

const story = twoDeviceStories();
const john = { bookCode: 'JHN', chapter: 3, verseStart: 16, verseEnd: 16 };

story(
  'a plan started again on a new device keeps the dates of its progress',
  async ({ world, phone }) => {
    phone.app.reading.start('gospels', '2026-01-01');
    phone.app.reading.markUpTo('gospels', 'MAT.20');
    await world.syncAll();
    await world.pass(10_000);
    const fresh = world.addDevice('fresh');
    await fresh.launch();
    fresh.goOffline();
    expect(fresh.app.reading.find('gospels')).toBeUndefined();
    fresh.app.reading.start('gospels');
    await world.syncAll();
    for (const { app } of [phone, fresh]) {
      expect(app.reading.find('gospels')).toMatchObject({
        startedAt: '2026-01-01',
        standing: { read: 20 },
      });
    }
  },
);

story('two devices that comment on one passage end with one list', async ({ world, phone }) => {
  const other = await world.addDevice('other').launch();
  const { id, items } = phone.app.lists.create('Comfort', [
    { ...john, chapter: 1 },
    { ...john, chapter: 1 },
  ]);
  await world.syncAll();
  other.goOffline();
  for (const [{ app }, word] of [
    [phone, 'Love'],
    [other, 'Life'],
  ]) {
    app.lists.add(id, [john]);
    app.lists.setNote(id, app.lists.find(id).items[1].id, word);
    app.lists.setNote(id, items[0].id, word.repeat(100));
  }
  await phone.sync();
  await world.syncAll();
  for (const { app } of [phone, other]) {
    expect(app.lists.all).toHaveLength(1);
    const notes = app.lists.find(id).items.map(({ note }) => note.split('\n').sort().join());
    expect(notes.sort()).toEqual(['Life,Love', 'Life'.repeat(100), 'Love'.repeat(100)]);
  }
});

for (const first of ['deletion', 'tick']) {
  story(
    `a deleted plan leaves no progress without it, when the ${first} syncs first`,
    async ({ world, phone }) => {
      const other = await world.addDevice('other').launch();
      const outline = { title: 'Ruth', bookCodes: ['RUT'], canonSize: 66, dayCount: 4 };
      const [ticked, left] = [1, 2].map(() => phone.app.reading.createPlan(outline).id);
      await world.syncAll();
      for (const device of [phone, other]) device.goOffline();
      for (const id of [ticked, left]) phone.app.reading.library.remove(id);
      other.app.reading.mark(ticked, ['RUT.1'], true);
      await (first === 'tick' ? other : phone).sync();
      await world.syncAll();
      await world.syncAll();
      for (const { app } of [phone, other]) {
        expect(app.reading.library.own.map(({ id }) => id)).toEqual([ticked]);
        expect(app.replica.all('planProgress')).toMatchObject([
          { planId: ticked, readKeys: ['RUT.1'] },
        ]);
      }
    },
  );
}
