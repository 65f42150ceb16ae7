import { exportNotebook } from '@notebook/client';
import { expect } from 'vitest';
import { enex, enexNote } from '../../packages/formats/src/testing/enex';
import { fileOf } from '../../packages/formats/src/testing/files';
import { twoDeviceStories } from './support/story';

const story = twoDeviceStories();
const rest = '<created>20150301T120000Z</created><tag>Series</tag>';
const file = fileOf('old.enex', enex([enexNote('One', 'a', rest), enexNote('Two', 'b', rest)]));
const titlesOn = ({ app }) =>
  app.replica
    .all('notes')
    .map(({ title }) => title)
    .sort();

async function importOn({ app }) {
  await app.importer.choose([file]);
  await app.importer.confirm();
}

story('a file imported on two devices gives each note and tag once', async (cast) => {
  const { world, phone, tablet } = cast;
  phone.goOffline();
  tablet.goOffline();
  await importOn(phone);
  await importOn(tablet);
  await world.syncAll();

  for (const device of [phone, tablet]) {
    expect(titlesOn(device)).toEqual(['One', 'Sermon', 'Two']);
    expect(device.app.tags.all).toMatchObject([{ name: 'Series' }]);
  }
});

story('undoing an import spares a note edited on a device that was offline', async (cast) => {
  const { world, phone, tablet } = cast;
  await importOn(phone);
  await world.syncAll();
  tablet.goOffline();
  const one = tablet.app.replica.all('notes').find(({ title }) => title === 'One');
  tablet.app.replica.save('notes', { ...one, body: 'Mine now' });
  await phone.app.importer.undo();
  await world.syncAll();
  expect(titlesOn(phone)).toEqual(['One', 'Sermon']);

  await importOn(phone);
  await world.syncAll();
  expect(titlesOn(tablet)).toEqual(['One', 'Sermon', 'Two']);
  expect(tablet.app.replica.get('notes', one.id).body).toBe('Mine now');
});

for (const late of ['phone', 'tablet']) {
  story(`a note that outlives an undo keeps its tags, with the ${late} offline`, async (cast) => {
    const { world, phone, tablet } = cast;
    await importOn(phone);
    await world.syncAll();
    cast[late].goOffline();
    const one = tablet.app.replica.all('notes').find(({ title }) => title === 'One');
    tablet.app.replica.save('notes', { ...one, body: 'Mine now' });
    if (late === 'phone') await tablet.sync();
    await phone.app.importer.undo();
    expect([phone.app.tags.all, phone.app.tags.trash.labels]).toEqual([[], []]);
    if (late === 'tablet') await phone.sync();
    await world.syncAll();

    for (const { app } of [phone, tablet]) {
      const { tagIds } = app.replica.get('notes', one.id);
      expect(app.tags.resolveAll(tagIds)).toMatchObject([{ name: 'Series' }]);
    }
  });
}

/** The phone writes and exports a note that the tablet, being offline, has not seen. */
async function previewUnseenBackup({ phone, tablet }) {
  tablet.goOffline();
  phone.app.notes.create({ title: 'Real', body: 'x', tagIds: [phone.app.tags.ensure('Kept').id] });
  await phone.sync();
  const { parts } = await exportNotebook(phone.app, null);
  await tablet.app.importer.choose([fileOf('backup.json', parts.join(''))]);
  expect(tablet.app.importer.plan.notes).toHaveLength(1);
  return tablet.app.importer;
}

function expectNothingLost({ phone, tablet }) {
  for (const device of [phone, tablet]) {
    expect(titlesOn(device)).toEqual(['Real', 'Sermon']);
    expect(device.app.tags.all).toMatchObject([{ name: 'Kept' }]);
  }
}

story('cancelling a backup’s import leaves the notes that sync brought meanwhile', async (cast) => {
  const importer = await previewUnseenBackup(cast);
  cast.tablet.goOnline();
  await cast.world.clock.until(Promise.all([importer.confirm(), importer.cancel()]));
  await cast.world.syncAll();
  expectNothingLost(cast);
});

for (const when of ['before', 'after']) {
  story(
    `undoing a backup’s offline import ${when} reconnecting deletes no real note`,
    async (cast) => {
      const importer = await previewUnseenBackup(cast);
      await importer.confirm();
      if (when === 'after') await cast.world.syncAll();
      await importer.undo();
      await cast.world.syncAll();
      expectNothingLost(cast);
    },
  );
}

story('a backup imported online is undone on every device', async ({ world, phone, tablet }) => {
  const notes = [{ id: 'restored', title: 'Restored' }];
  await phone.app.importer.choose([
    fileOf('backup.json', { format: 'bible-study-notebook', notes }),
  ]);
  await world.clock.until(phone.app.importer.confirm());
  await world.syncAll();
  expect(titlesOn(tablet)).toEqual(['Restored', 'Sermon']);
  await phone.app.importer.undo();
  await world.syncAll();
  expect(titlesOn(tablet)).toEqual(['Sermon']);
});
