import { noteLimits } from '@notebook/model';
import { beforeEach, expect, test } from 'vitest';
import { openTimedWorkspace } from '../../testing/openTimedWorkspace';

let app;
beforeEach(async () => void (app = await openTimedWorkspace()));

const openNew = (fields) => app.notes.open(app.notes.create(fields));
const bodies = () => app.replica.all('notes').map(({ body }) => body);
const john = { bookCode: 'JHN', chapter: 3, verseStart: 16, verseEnd: null };

test("a new note takes the user's language and default appearance", () => {
  app.preferences.update({ locale: 'pt', noteThemeDefault: 'light' });
  expect(openNew().note).toMatchObject({ language: 'pt', theme: 'light' });
});

test('a new note in which nothing was entered is not kept, even with a start filled in', () => {
  const draft = openNew({ title: 'John 3', references: [john] });
  draft.update({ theme: 'light' });
  draft.close();
  expect(bodies()).toEqual([]);
  expect(app.notes.open(draft.id)).toMatchObject({ isNew: true, note: { theme: 'light' } });
});

test('a picked reference is an entry', () => {
  openNew().update({ references: [john] });
  expect(app.replica.all('notes')).toMatchObject([{ references: [john] }]);
});

test('steady typing is stored every 300 ms, and no more often', async () => {
  const draft = openNew();
  for (const letter of 'Amazing grace') {
    draft.setBody(draft.body + letter);
    await app.clock.pass(100);
  }
  expect(app.storage.written.filter(([key]) => key.includes('/notes/'))).toHaveLength(4);
  app = await app.relaunch();
  expect(bodies()).toEqual(['Amazing grac']);
});

test.each([
  ['blur', (draft) => draft.flush()],
  ['navigation', (draft) => draft.close()],
  ['going to the background', () => app.emit('background')],
  ['closing the workspace', () => app.close()],
])('the last keystroke is stored at once on %s', async (_event, leave) => {
  const draft = openNew();
  draft.setBody('Amen');
  await leave(draft);
  await app.clock.pass(0);
  app = await app.relaunch();
  expect(bodies()).toEqual(['Amen']);
});

test('a change made outside the editor does not take what is being typed', async () => {
  const draft = openNew({ body: 'Grace' });
  draft.setBody('Grace\nTyped');
  app.replica.save('notes', { ...draft.note, body: 'Outside\nGrace', references: [john] });
  await app.clock.pass(300);
  expect(app.replica.all('notes')).toMatchObject([
    { body: 'Outside\nGrace\nTyped', references: [john] },
  ]);
});

test('two screens share one draft until both have closed it', async () => {
  const first = openNew({ body: 'Grace' });
  const second = app.notes.open(first.id);
  first.close();
  second.setBody('Grace alone');
  await app.replica.flush();
  expect([first.body, ...bodies()]).toEqual(['Grace alone', 'Grace alone']);
});

test('an unknown note is missing, and typing does not make one', async () => {
  const draft = app.notes.open('no-such-note');
  draft.setBody('Stray');
  await app.clock.pass(1000);
  expect([draft.state, bodies()]).toEqual(['missing', []]);
});

test.each([
  ['is closed', async (draft) => draft.close()],
  ['was open when the app was killed', async () => void (app = await app.relaunch())],
])('text past the limits continues in a second note when the note %s', async (_when, leave) => {
  const text = 'word '.repeat(noteLimits.body / 4);
  const draft = openNew();
  draft.update({ title: 'Romans', body: text });
  expect(draft.overflow).toEqual({ title: 0, body: 25_000 });
  await app.clock.pass(0);
  await leave(draft);
  await app.clock.pass(0);

  const { kind, otherId } = app.notes.noticeOf(draft.id);
  const [first, second] = [draft.id, otherId].map((id) => app.replica.get('notes', id));
  expect([kind, second.title]).toEqual(['split', 'Romans (2)']);
  expect(first.body + second.body === text).toBe(true);
  app.notes.dismissNotice(draft.id);
  expect(app.notes.noticeOf(draft.id)).toBeUndefined();
});

test('a failing store shows on the note, whose text stays on screen', async () => {
  const draft = openNew();
  app.storage.isFull = true;
  draft.setBody('Grace');
  await app.clock.pass(300);
  expect([app.notes.statusOf(draft.id).kind, draft.body]).toEqual(['storage-failing', 'Grace']);
});

test('pinning keeps the date of a note', async () => {
  const { id, note } = openNew({ body: 'Grace' });
  await app.clock.pass(60_000);
  app.notes.setPinned(id, true);
  expect(app.replica.get('notes', id)).toEqual({ ...note, pinned: true });
});
