import { timestampOf } from '@notebook/model';
import { beforeEach, expect, test } from 'vitest';
import { openTimedWorkspace } from '../../testing/openTimedWorkspace';
import { shelfLimits } from './VersionShelf';

let app, shelf;

beforeEach(async () => {
  app = await openTimedWorkspace();
  shelf = app.replica.shelf;
});

const versionsOf = (noteId, count, body = 'Grace') =>
  Array.from({ length: count }, (_, n) => ({
    id: `${noteId}-${n}`,
    noteId,
    title: '',
    body,
    reason: 'sitting',
    updatedAt: timestampOf(n),
  }));

async function storedCount() {
  await app.clock.until(app.replica.flush());
  const keys = [...app.storage.disk.areas.get('no-account').values.keys()];
  return keys.filter((key) => key.startsWith('replica/versions/')).length;
}

test('a note keeps its newest versions, fewer if they are long', async () => {
  shelf.add('short', versionsOf('short', 10));
  shelf.add('short', versionsOf('short', 30));
  shelf.add('long', versionsOf('long', 30, 'a'.repeat(100_000)));
  expect(await storedCount()).toBe(24);
  expect((await app.clock.until(shelf.read('short')))[0].id).toBe('short-29');
});

test.each([
  ['notes', 'Grace', shelfLimits.notes],
  ['text', 'a'.repeat(100_000), 40],
])('with too much of %s the longest unused go, but never an only copy', async (_, body, room) => {
  shelf.add('deleted', versionsOf('deleted', 50), true);
  for (let n = 0; n < room + 5; n++) shelf.add(`n${n}`, versionsOf(`n${n}`, 1, body));
  expect(await storedCount()).toBe(50 + room);
  expect(shelf.noteIds.slice(0, 2)).toEqual(['deleted', 'n5']);
});
