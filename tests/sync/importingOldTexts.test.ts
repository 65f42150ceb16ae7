import { exportNotebook } from '@notebook/client';
import { expect } from 'vitest';
import { fileOf } from '../../packages/formats/src/testing/files';
import { twoDeviceStories } from './support/story';

const story = twoDeviceStories();
const sermon = fileOf('Hope.md', '---\ndate: 2015-03-01\n---\nThe first words');

async function bring(world, { importer }, file) {
  await importer.choose([file]);
  const { plan } = importer;
  await Promise.all([importer.confirm(), world.pass(5000)]);
  return plan;
}

for (const source of ['our export', "another app's file"]) {
  story(`an overwritten text comes back from ${source} into History, once`, async (cast) => {
    const { world, phone, tablet } = cast;
    const [note] = (await bring(world, phone.app, sermon)).notes;
    const backup = fileOf('a.json', (await exportNotebook(phone.app, null)).parts.join(''));
    const file = source === 'our export' ? backup : sermon;
    phone.app.replica.save('notes', { ...note, body: 'Oops' });

    const plan = await bring(world, phone.app, file);
    expect(plan).toMatchObject({ notes: [], versions: [{ title: 'Hope' }] });
    expect(plan.skipped.note.map(({ name }) => name)).not.toContain('Hope');
    await world.syncAll();
    expect((await bring(world, phone.app, file)).versions).toEqual([]);
    await bring(world, tablet.app, file);
    await world.syncAll();

    const history = tablet.app.history.of(note.id);
    await world.pass(5000);
    expect(history.versions).toMatchObject([{ body: 'The first words', imported: true }]);
    expect(tablet.app.replica.get('notes', note.id).body).toBe('Oops');
    history.restore(history.versions[0]);
    expect(tablet.app.replica.get('notes', note.id).body).toBe('The first words');
  });
}
