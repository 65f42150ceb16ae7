import { buffer } from 'node:stream/consumers';
import { exportedCollections, noteReferences, referenceKey, writeExport } from '@notebook/model';
import fc from 'fast-check';
import { reaction } from 'mobx';
import { describe, expect, onTestFinished, test } from 'vitest';
import { arbitraryNote, arbitraryReference } from '../../../../formats/src/testing/arbitraryNote';
import { enex, enexNote, enexResource } from '../../../../formats/src/testing/enex';
import { fileOf } from '../../../../formats/src/testing/files';
import { systemClock } from '../../ports';
import { createTestPorts, openTestWorkspace } from '../../testing';
import { FaultyStorage } from '../../testing/FaultyStorage';
import { exportMarkdown } from './exportMarkdown';

const evernote = fileOf(
  'Sermons.enex',
  enex([
    enexNote('Jonah', 'Jn 2:1', `<created>20150301T120000Z</created><tag>Prophets</tag>`),
    enexNote('Romans', 'Romans 8:1 and John 3:16', `<tag>sermon</tag>${enexResource('a.png')}`),
  ]),
);
const many = fileOf(
  'Many.enex',
  enex(Array.from({ length: 700 }, (_, n) => enexNote(`N${n}`, 'x', '<tag>T</tag>'))),
);

async function open(ports = createTestPorts()) {
  const workspace = await openTestWorkspace(ports);
  onTestFinished(() => workspace.close());
  return workspace;
}

async function bring({ importer }, ...files) {
  await importer.choose(files);
  const { plan } = importer;
  await importer.confirm();
  return plan;
}

async function jsonExportOf({ replica }) {
  let json = '';
  const source = { user: null, exportedAt: '', pagesOf: (name) => [replica.all(name)] };
  for await (const part of writeExport(source)) json += part;
  return fileOf('export.json', json);
}

const titlesIn = ({ replica }) =>
  replica
    .all('notes')
    .map((note) => note.title)
    .sort();
const titled = ({ replica }, title) => replica.all('notes').find((note) => note.title === title);

test('the preview counts what would come, and saves nothing', async () => {
  const app = await open();
  await app.importer.choose([evernote]);
  expect(app.importer.plan).toMatchObject({
    notes: { length: 2 },
    references: 3,
    skipped: { part: [{ name: 'a.png', reason: 'attachment' }] },
  });
  expect([titlesIn(app), app.tags.all]).toEqual([[], []]);
});

test('notes arrive with their old dates, in the confirmed language, under existing tags', async () => {
  const app = await open();
  const sermon = app.tags.ensure('Sermon');
  await app.importer.choose([evernote]);
  await app.importer.setLanguage('pt');
  await app.importer.confirm();

  const jonah = titled(app, 'Jonah');
  expect(jonah.updatedAt).toBe('2015-03-01T12:00:00.000Z');
  expect(noteReferences(jonah).map(referenceKey)).toEqual(['JON 2:1']);
  expect(titled(app, 'Romans').tagIds).toEqual([sermon.id]);
});

test('importing again adds nothing and keeps edits, whatever the language', async () => {
  const app = await open();
  await bring(app, evernote);
  app.replica.save('notes', { ...titled(app, 'Jonah'), body: 'Mine now' });
  app.preferences.update({ locale: 'es' });

  const plan = await bring(app, evernote);
  expect(plan.skipped.note.map(({ reason }) => reason)).toEqual(['already-here']);
  expect(plan.versions).toMatchObject([{ title: 'Jonah' }]);
  expect(titlesIn(app)).toEqual(['Jonah', 'Romans']);
  expect(titled(app, 'Jonah').body).toBe('Mine now');
});

test('an ambiguous date waits for the user to say its order', async () => {
  const { importer } = await open();
  await importer.choose([fileOf('a.md', '---\ndate: 01/02/2024\n---\nBody')]);
  expect([importer.ambiguousDate, importer.plan.notes]).toEqual(['01/02/2024', []]);
  await importer.setDateOrder('day-first');
  expect(importer.plan.notes).toMatchObject([{ studyDate: '2024-02-01' }]);
});

test('undo works after a restart, and spares an edited note and its tag', async () => {
  const ports = createTestPorts();
  const before = await openTestWorkspace(ports);
  await bring(before, evernote);
  await before.close();

  const app = await open(ports);
  await Promise.all([app.importer.enter(), app.replica.whenLoaded()]);
  app.notes.open(titled(app, 'Jonah').id).setBody('Still typing');
  await app.importer.undo();
  expect(app.importer).toMatchObject({ outcome: { removed: 1, spared: 1 }, receipt: null });
  expect(titlesIn(app)).toEqual(['Jonah']);
  expect(app.tags.all.map(({ name }) => name)).toEqual(['Prophets']);
});

test('undo spares a note that was pinned since', async () => {
  const app = await open();
  await bring(app, evernote);
  app.notes.setPinned(titled(app, 'Romans').id, true);
  await app.importer.undo();
  expect(titlesIn(app)).toEqual(['Romans']);
});

describe('an import that stops halfway', () => {
  const halfway = ({ importer }, act) =>
    onTestFinished(reaction(() => importer.step === 'saving' && importer.percent > 0, act));

  test('by Cancel is taken back, and the one before can still be undone', async () => {
    const app = await open();
    await bring(app, evernote);
    halfway(app, (saving) => saving && app.importer.cancel());
    await bring(app, many);
    expect(app.importer).toMatchObject({
      outcome: { kind: 'cancelled' },
      receipt: { fileNames: ['Sermons.enex'] },
    });
    expect(titlesIn(app)).toEqual(['Jonah', 'Romans']);
    expect(app.tags.named('T')).toBeUndefined();
  });

  test('on a full device is taken back, and says why', async () => {
    const storage = new FaultyStorage(systemClock);
    const app = await open(createTestPorts({ storage }));
    halfway(app, () => (storage.isFull = true));
    await bring(app, many);
    expect([app.importer.outcome.kind, titlesIn(app)]).toEqual(['storage-full', []]);
  });
});

test('a file that the device stops giving is reported, and let go', async () => {
  const { importer } = await open();
  let released = 0;
  await importer.choose([
    { ...evernote, read: () => Promise.reject(new Error()), release: () => released++ },
  ]);
  expect([importer.step, importer.outcome, released]).toEqual([
    'choosing',
    { kind: 'unreadable' },
    1,
  ]);
});

describe('our own files', () => {
  const contentsOf = ({ replica }) =>
    exportedCollections.map((name) => replica.all(name).toSorted((a, b) => (a.id < b.id ? -1 : 1)));

  test('any notebook comes back whole from its JSON export, once', async () => {
    const notebooks = fc.tuple(fc.array(arbitraryNote, { maxLength: 4 }), arbitraryReference);
    const property = fc.asyncProperty(notebooks, async ([notes, reference]) => {
      const [old, fresh] = [await open(), await open()];
      for (const [index, { tags, speakers, ...fields }] of notes.entries()) {
        const tagIds = tags.map((name) => old.tags.ensure(name).id);
        const speakerIds = speakers.map((name) => old.speakers.ensure(name).id);
        const note = {
          ...fields,
          id: `n${index}`,
          tagIds,
          speakerIds,
          sharedGroupIds: [],
          deletedAt: null,
        };
        old.replica.save('notes', note, { keepUpdatedAt: true });
      }
      old.tags.merge(old.tags.ensure('Merged away').id, old.tags.ensure('Kept').id);
      const items = [{ id: 'i', reference, note: 'Why', position: 0 }];
      old.replica.save('lists', { id: 'l', name: 'List', sourceThemeId: null, items } as any);
      old.replica.save('customPlans', {
        id: 'c',
        title: 'Mine',
        bookCodes: ['RUT'],
        dayCount: 4,
        canonSize: 66,
      } as any);
      old.seriesParts.file(['n0'], old.series.ensure('Romans').id);
      old.templates.save('Journal', { body: '## Thanks', language: 'en' });
      old.reading.start('gospels');
      old.themes.save('hope');
      old.preferences.update({ canonSize: 73 });
      fresh.preferences.update({ locale: 'pt' });

      const file = await jsonExportOf(old);
      await bring(fresh, file);
      expect(contentsOf(fresh)).toEqual(contentsOf(old));
      expect(await bring(fresh, file)).toMatchObject({ notes: [], documents: [] });
    });
    await fc.assert(property, { seed: 8, numRuns: 40 });
  });

  test('a part keeps its series and template through the Markdown export', async () => {
    const [old, fresh] = [await open(), await open()];
    const seriesIds = [old.series.ensure('Romans: grace').id];
    old.notes.create({ title: 'One', body: 'Text', seriesIds, templateId: 'soap' });
    const { name, content } = await exportMarkdown(old);
    await bring(fresh, fileOf(name, await buffer(content)));
    const note = titled(fresh, 'One');
    expect(note).toMatchObject({ body: 'Text', templateId: 'soap' });
    expect(fresh.seriesParts.placeOf(note).series.name).toBe('Romans: grace');
  });

  test('an export joins a notebook in use without replacing anything in it', async () => {
    const [old, app] = [await open(), await open()];
    const id = old.notes.create({
      title: 'Old',
      body: 'First',
      tagIds: [old.tags.ensure('Hope').id],
    });
    old.preferences.update({ canonSize: 73 });
    app.notes.create({ title: 'New', body: 'x', tagIds: [app.tags.ensure('hope').id] });
    app.preferences.update({ locale: 'es' });
    await bring(app, await jsonExportOf(old));
    expect(app.tags.resolveAll(titled(app, 'Old').tagIds)).toEqual(app.tags.all);
    expect(app.preferences.values).toMatchObject({ locale: 'es', canonSize: 66 });

    const later = {
      ...old.replica.get('notes', id),
      body: 'Second',
      updatedAt: '2999-01-01T00:00:00.000Z',
    };
    old.replica.save('notes', later, { keepUpdatedAt: true });
    await bring(app, await jsonExportOf(old));
    expect(
      app.replica
        .all('notes')
        .map(({ body }) => body)
        .sort(),
    ).toEqual(['First', 'Second', 'x']);
  });

  test('a Markdown export adds nothing to its own notebook, and fills another', async () => {
    const [app, other] = [await open(), await open()];
    await bring(app, evernote);
    const { name, content: parts } = await exportMarkdown(app);
    const content = await buffer(parts);
    expect((await bring(app, fileOf(name, content))).notes).toEqual([]);
    await bring(other, fileOf(name, content));
    const { tagIds, ...jonah } = titled(app, 'Jonah');
    expect(titled(other, 'Jonah')).toMatchObject(jonah);
    expect(other.tags.all.map((tag) => tag.name)).toEqual(['Prophets', 'sermon']);
  });
});
