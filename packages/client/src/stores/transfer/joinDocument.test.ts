import { chapterKeysOf, findBundledPlan, referenceKey, referenceSchema } from '@notebook/model';
import { expect, onTestFinished, test } from 'vitest';
import { fileOf } from '../../../../formats/src/testing/files';
import { createTestPorts, openTestWorkspace } from '../../testing';
import { exportNotebook } from '../account';

const chapters = chapterKeysOf(findBundledPlan('gospels'));

async function open() {
  const app = await openTestWorkspace(createTestPorts());
  onTestFinished(() => app.close());
  app.reading.start('gospels');
  return app;
}

function saveList({ replica }, name, ...romans) {
  const items = romans.map((chapter, position) => ({
    id: `i${chapter}`,
    reference: referenceSchema.validate({ bookCode: 'ROM', chapter }).value,
    note: name,
    position,
  }));
  replica.save('lists', { id: 'l', name, sourceThemeId: null, items });
}

test("a backup's ticks and passages join those here, once, and Undo takes only them", async () => {
  const [old, app] = [await open(), await open()];
  old.reading.mark('gospels', chapters.slice(0, 20), true);
  saveList(old, 'Then', 1, 2);
  app.reading.mark('gospels', [chapters[50]], true);
  saveList(app, 'Now', 2, 3);
  const before = app.replica.get('lists', 'l').items;
  const file = fileOf('backup.json', (await exportNotebook(old, null)).parts.join(''));
  const ticks = () => new Set(app.replica.get('planProgress', 'gospels').readKeys);

  await app.importer.choose([file]);
  const planned = app.importer.plan.documents.map(({ collection }) => collection);
  expect(planned).toEqual(['lists', 'planProgress']);
  await app.importer.confirm();
  expect(ticks()).toEqual(new Set([...chapters.slice(0, 20), chapters[50]]));
  const { name, items } = app.replica.get('lists', 'l');
  expect([
    name,
    ...items.map(({ reference, note }) => `${referenceKey(reference)} ${note}`),
  ]).toEqual(['Now', 'ROM 2 Now', 'ROM 3 Now', 'ROM 1 Then']);

  await app.importer.choose([file]);
  expect(app.importer.plan.documents).toEqual([]);
  await app.importer.undo();
  expect(ticks()).toEqual(new Set([chapters[50]]));
  expect(app.replica.get('lists', 'l').items).toEqual(before);
});
