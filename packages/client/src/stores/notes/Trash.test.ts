import { beforeEach, expect, test } from 'vitest';
import { openTimedWorkspace } from '../../testing/openTimedWorkspace';

const dayMs = 86_400_000;
let app, id;

beforeEach(async () => {
  app = await openTimedWorkspace();
  id = app.notes.create({ body: 'Grace' });
  app.notes.open(id).setBody('Grace alone');
  app.notes.remove(id);
  await app.clock.pass(0);
});

const storedText = () => [...app.storage.disk.areas.get('no-account').values.values()].join();

test('a deleted note is gone at once, and can be undone for five seconds', async () => {
  expect(app.replica.all('notes')).toEqual([]);
  await app.clock.pass(4999);
  expect(app.trash.undoable.id).toBe(id);
  await app.clock.pass(1);
  expect(app.trash.undoable).toBeNull();
});

test('it can be restored, to the last keystroke, on the thirtieth day', async () => {
  await app.clock.pass(29.5 * dayMs);
  app = await app.relaunch();
  expect(app.trash.notes.map((note) => app.trash.daysLeft(note))).toEqual([1]);
  app.trash.restore(id);
  expect(app.replica.get('notes', id)).toMatchObject({ body: 'Grace alone', deletedAt: null });
  expect(app.trash.notes).toEqual([]);
});

test.each([
  ['erasing it during the undo', () => app.trash.erase(id)],
  ['emptying the trash', () => app.clock.pass(6000).then(() => app.trash.eraseAll())],
  ['thirty days', () => app.clock.pass(30 * dayMs).then(() => app.emit('foreground'))],
])('nothing of it or its history is left after %s', async (_what, erase) => {
  await erase();
  await app.replica.flush();
  expect(app.trash.notes).toEqual([]);
  expect(storedText()).not.toContain('Grace');
});

test.each([0, 1, 2])(
  'a kill after %i writes leaves a note in exactly one place',
  async (writes) => {
    const other = app.notes.create({ body: 'Faith' });
    await app.clock.pass(6000);
    app.storage.writesLeft = writes;
    app.notes.remove(other);
    await app.clock.pass(0);
    app = await app.relaunch();

    const everywhere = [...app.replica.all('notes'), ...app.trash.notes];
    expect(everywhere.filter(({ body }) => body === 'Faith')).toHaveLength(1);
  },
);
