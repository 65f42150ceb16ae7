import { chapterReference, timestampOf } from '@notebook/model';
import { afterEach, expect, test } from 'vitest';
import { createTestPorts } from '../../../testing';
import { FakeClock } from '../../../testing/FakeClock';
import { undoMs } from '../../notes';
import { openWithNotes } from '../testing/openWithNotes';
import { notePreview } from './notePreview';

let app;
afterEach(() => app?.close());

const sermons = {
  advent: { body: 'Luke 2', studyDate: '2019-12-01' },
  none: { body: 'No passage', studyDate: '2019-12-08' },
  pinned: { body: 'Psalm 23', studyDate: '2019-01-01', pinned: true },
  creation: { body: 'Genesis 1', studyDate: '2019-11-03' },
};

function write(id, body) {
  const draft = app.notes.open(id);
  draft.setBody(body);
  draft.close();
}

test.each([
  ['updated', 'pinned creation none advent', 'pinned advent none creation'],
  ['studyDate', 'pinned none advent creation', 'pinned creation advent none'],
  ['bible', 'pinned creation advent none', 'pinned advent creation none'],
])('the order %s can be reversed, and pinned notes stay first', async (sort, usual, reversed) => {
  app = await openWithNotes(sermons);
  app.search.setSort(sort);
  expect(app.search.results.join(' ')).toBe(usual);
  app.search.setReversed(true);
  expect(app.search.results.join(' ')).toBe(reversed);
});

test('a note stands under the month or the book by which the list is ordered', async () => {
  app = await openWithNotes(sermons);
  const sections = () =>
    app.search.results.map((id) => app.search.sectionOf(id)).map((s) => s?.value ?? s?.kind);
  app.search.setSort('studyDate');
  expect(sections()).toEqual(['pinned', '2019-12', '2019-12', '2019-11']);
  app.search.setSort('bible');
  expect(sections()).toEqual(['pinned', 'GEN', 'LUK', 'noPassage']);
  app.search.setText('Luke 2');
  expect(sections()).toEqual(['on']);
});

test('a held note moves up only when it is let go', async () => {
  app = await openWithNotes({ a: { body: 'a' }, b: { body: 'b' } });
  const release = app.search.holdPlaceOf('a');
  write('a', 'more');
  expect(app.search.results).toEqual(['b', 'a']);
  release();
  expect(app.search.results).toEqual(['a', 'b']);
});

test('a note from a clock a year fast is passed by the next edit, after a restart too', async () => {
  const ports = createTestPorts({ clock: new FakeClock() });
  const updatedAt = timestampOf(ports.clock.now() + 365 * 86_400_000);
  app = await openWithNotes({ ahead: { body: 'a', updatedAt }, other: { body: 'b' } }, ports);
  expect(app.search.results).toEqual(['ahead', 'other']);
  await ports.clock.pass(120_000);
  write('other', 'more');
  expect(app.search.results).toEqual(['other', 'ahead']);

  await app.close();
  await ports.clock.pass(120_000);
  app = await openWithNotes({}, ports);
  await app.replica.whenLoaded();
  expect(app.search.results).toEqual(['other', 'ahead']);
  expect(app.replica.get('notes', 'ahead').updatedAt).toBe(updatedAt);
});

test('a selection takes runs of rows, and never a note that a search hides', async () => {
  app = await openWithNotes(sermons);
  app.selection.toggle('advent');
  app.selection.extendTo('creation');
  expect(app.selection.ids).toEqual(['creation', 'none', 'advent']);
  app.search.setText('genesis');
  expect(app.selection.ids).toEqual(['creation']);
  app.selection.toggleAll();
  expect(app.selection.ids).toEqual([]);
});

test('tagging several keeps their order and the words being typed in one', async () => {
  app = await openWithNotes(sermons);
  const { id } = app.tags.ensure('Oração');
  expect(app.tags.meantBy('oracao').id).toBe(id);
  app.notes.setAllTagged(['advent', 'none'], id, true);
  expect(app.search.results).toEqual(['pinned', 'creation', 'none', 'advent']);

  const draft = app.notes.open('advent');
  draft.setBody('Luke 2, and more');
  app.notes.setAllTagged(['advent'], id, false);
  draft.close();
  expect(app.replica.get('notes', 'advent')).toMatchObject({
    body: 'Luke 2, and more',
    tagIds: [],
  });
  expect(app.replica.get('notes', 'none').tagIds).toEqual([id]);
});

test('notes deleted together have one undo, which leaves an earlier deletion alone', async () => {
  const ports = createTestPorts({ clock: new FakeClock() });
  app = await openWithNotes(sermons, ports);
  app.notes.remove('pinned');
  await ports.clock.pass(1000);
  app.notes.removeAll(['advent', 'none']);
  app.trash.restoreAll(app.trash.undoableIds);
  expect(app.search.results).toEqual(['creation', 'none', 'advent']);

  app.notes.removeAll(['advent', 'none']);
  await ports.clock.pass(undoMs);
  expect(app.trash.undoableIds).toEqual([]);
  expect(app.trash.notes).toHaveLength(3);
});

test('a duplicate has the words, and is neither pinned nor shared', async () => {
  const original = { title: 'Hope', body: 'Rom 8', pinned: true, sharedGroupIds: ['group'] };
  app = await openWithNotes({ original, long: { title: 'x'.repeat(200), body: 'a' } });
  const copyOf = (id) =>
    app.replica.get(
      'notes',
      app.notes.duplicate(id, (title) => `${title} (copy)`),
    );
  expect(copyOf('original')).toMatchObject({
    title: 'Hope (copy)',
    body: 'Rom 8',
    pinned: false,
    sharedGroupIds: [],
  });
  expect(copyOf('long').title).toHaveLength(200);
});

test.each([
  ['Romans 8\nAll creation waits.', 'All creation waits.'],
  ['# Hope\nText: **Rom 8**\n## First\nAll creation waits.', 'All creation waits.'],
  ['Rom 8 – All creation waits.', 'All creation waits.'],
  ['Romans 8 says that creation waits.', '…says that creation waits.'],
  ['All creation waits (Rom 8).', 'All creation waits.'],
  ['All creation waits: Rom 8.', 'All creation waits'],
  ['Read Rom 8 slowly.', 'Read Rom 8 slowly.'],
  ['John 3 comes first.', 'John 3 comes first.'],
  ['## Only a heading', 'Only a heading'],
  ['Romans 8', ''],
])('the preview of %j over Romans 8 is %j', (body, preview) => {
  const note = { title: 'Hope', body, language: 'en' };
  expect(notePreview(note, chapterReference('ROM', 8))).toBe(preview);
});

test('an untitled note is previewed from the heading that it starts with', () => {
  const body = '## Hope wins\nAll creation waits.\n## Second';
  expect(notePreview({ title: '', body, language: 'en' })).toBe('Hope wins All creation waits.');
});
