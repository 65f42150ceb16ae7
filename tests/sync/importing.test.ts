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
