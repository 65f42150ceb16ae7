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

async function press(keys, field = 'body') {
  for (const key of keys) {
    const text = key === '\b' ? draft[field].slice(0, -1) : draft[field] + key;
    if (field === 'body') draft.setBody(text);
    else draft.setTitle(text);
    await app.clock.pass(110);
  }
  await app.clock.pass(300);
}

const backspaces = (text) => '\b'.repeat(text.length);

test.each(['Jesus wept.', 'Amen.', '- God is love', 'Ele é fiel!', 'and so on '.repeat(17)])(
  '"%s" is kept whole when it is typed and at once taken back with Backspace',
  async (sentence) => {
    await type(`${page}\n`);
    await press(sentence + backspaces(sentence));
    expect(kept()).toEqual([['deletion', `${page}\n${sentence}`]]);
  },
);

test('a sentence is kept when it is cut from between its like, or typed over', async () => {
  await type(`${page}The Lord gives. The Lord takes. Be still.`);
  await type(`${page}The Lord takes. Be still.`, `${page}The Lord takes. Be still. Know it.`);
  await type(`${page}The Lord takes. Be still. X`);
  expect(kept().map(([, body]) => body.slice(page.length))).toEqual([
    'The Lord takes. Be still. Know it.',
    'The Lord gives. The Lord takes. Be still.',
  ]);
});

test('a deleted title is kept, however short', async () => {
  await press('Job\b\b\b', 'title');
  expect(app.history.of(draft.id).versions).toMatchObject([{ title: 'Job', body: 'First' }]);
});

test('correcting and formatting keep nothing', async () => {
  await type(`${page}\n`);
  await press(
    'We recie\b\beive grace upon grase\b\bce, and peace\b\b\b\b\bmercy.\nTeh\b\b\bThe end',
  );
  await type(draft.body.replace(/We.*mercy\./, '**$&**'));
  expect(kept()).toEqual([]);
});

test('sentences that the sitting began with need no version of their own', async () => {
  const sentences = Array.from({ length: 60 }, (_, n) => `Point number ${n}. `);
  await type(page + sentences.join('|'));
  reopen();
  for (const sentence of sentences) await type(draft.body.replace(sentence, ''));
  expect(kept()).toEqual([['sitting', page + sentences.join('|')]]);
});

test('a hundred false starts can all be had back, and push out nothing', async () => {
  await type(`${page}\n`);
  reopen();
  const starts = Array.from({ length: 100 }, (_, n) => `Thought ${n} was wrong.`);
  for (const start of starts) await press(`${start}${backspaces(start)}Kept.\n`);

  expect(kept()).toHaveLength(7);
  expect(kept().at(-1)).toEqual(['sitting', `${page}\n`]);
  for (const start of starts) expect(kept().join()).toContain(start);
});

test('undo is given up when wiped text returns by a restore or from outside, and not otherwise', async () => {
  const fromOutside = (body) => app.replica.save('notes', { ...draft.note, body });
  await type(page, '');
  const epochs = [draft.undoEpoch];
  fromOutside('Something else');
  expect(draft.undoEpoch).toBe(epochs[0]);
  fromOutside(page);
  epochs.push(draft.undoEpoch);
  const history = app.history.of(draft.id);
  history.restore({ ...history.versions[0], body: 'Short' });
  expect(new Set([...epochs, draft.undoEpoch]).size).toBe(3);
});
