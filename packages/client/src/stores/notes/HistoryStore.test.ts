import { beforeEach, expect, test } from 'vitest';
import { openTimedWorkspace } from '../../testing/openTimedWorkspace';

const page = 'A paragraph of the sermon. '.repeat(30);
let app, draft;

beforeEach(async () => {
  app = await openTimedWorkspace();
  draft = app.notes.open(app.notes.create());
  await type('First');
});

async function type(...bodies) {
  for (const body of bodies) {
    draft.setBody(body);
    await app.clock.pass(300);
  }
}

function reopen() {
  draft.close();
  draft = app.notes.open(draft.id);
}

const kept = () => app.history.of(draft.id).versions.map(({ reason, body }) => [reason, body]);

test('a version is kept before each sitting that changes the text', async () => {
  await type('First sitting');
  reopen();
  draft.update({ theme: 'light' });
  reopen();
  await type('Second', 'Second sitting');
  await app.clock.pass(3_600_000);
  await type('After lunch');

  expect(kept()).toEqual([
    ['sitting', 'Second sitting'],
    ['sitting', 'First sitting'],
  ]);
});

test('a version is kept before a page is pasted over, but not for a typo', async () => {
  await type(`First ${page}`, `First ${page}teh`, `First ${page}the`, `First ${page}the end`);
  expect(kept()).toEqual([]);
  await type(page.toUpperCase());
  expect(kept()).toEqual([['deletion', `First ${page}the end`]]);
});

test('holding the delete key keeps one version, from before it began', async () => {
  await type(page, ...Array.from({ length: 40 }, (_, step) => page.slice(0, -10 * (step + 1))));
  expect(kept()).toEqual([['deletion', page]]);
});

test('restoring shows in the open note, and can itself be undone', async () => {
  reopen();
  await type('Second');
  draft.setBody('Second, still being typed');
  const history = app.history.of(draft.id);
  history.restore(history.versions[0]);

  expect(draft.body).toBe('First');
  expect(history.versions[0]).toMatchObject({
    reason: 'restore',
    body: 'Second, still being typed',
  });
});

test('the newest 50 are kept, across a restart', async () => {
  for (let sitting = 1; sitting <= 55; sitting++) {
    reopen();
    await type(`Sitting ${sitting}`);
  }
  app = await app.relaunch();
  await app.clock.until(app.replica.whenLoaded());

  expect(app.replica.all('noteVersions')).toHaveLength(50);
  expect([kept()[0][1], kept()[49][1]]).toEqual(['Sitting 54', 'Sitting 5']);
});
