import { parseReferenceKey, referenceKey } from '@notebook/model';
import { afterEach, expect, test } from 'vitest';
import { openWithNotes } from './testing/openWithNotes';

let app;
afterEach(() => app?.close());

async function found(text) {
  app.search.setText(text);
  return (await app.search.allFound()).map((note) => note.id).join(' ');
}

test('notes on a passage come before those that mention it, however exactly', async () => {
  app = await openWithNotes({
    on: { title: 'Romans 8:18-30' },
    mention: { title: 'Genesis 50', body: 'Compare Rom 8:28', pinned: true },
  });
  expect(await found('Rom 8:28')).toBe('on mention');
  expect(app.search.results.map((id) => app.search.sectionOf(id).kind)).toEqual(['on', 'mention']);
  expect(app.passages.on(parseReferenceKey('ROM 8:28')).noteIds).toEqual(['on', 'mention']);
});

test('a phrase is found across emphasis and any space, and goes with a passage', async () => {
  app = await openWithNotes({
    bold: { body: '**grace** alone, Rom 8:1' },
    italic: { body: 'grace _alone_' },
    marked: { body: '==grace==  alone' },
    unbroken: { body: 'grace\u00a0alone' },
    apart: { body: 'grace, not alone. Rom 8' },
  });
  expect(await found('"grace alone"')).toBe('unbroken marked italic bold');
  for (const text of ['"grace alone" Rom 8', 'rm 8 “grace alone”', '"grace alone" Romans 8 grace'])
    expect(await found(text)).toBe('bold');
});

test('a name finds the notes on its passage, and those with its words', async () => {
  app = await openWithNotes({
    on: { title: 'Lucas 15.11-24', body: 'O pai corre', language: 'pt' },
    mention: { title: 'Psalm 103', body: 'As in Luke 15:20' },
    words: { body: 'Every prodigal is a son' },
    sheep: { title: 'Luke 15:1-7' },
  });
  expect(await found('prodigal son')).toBe('on mention words');
  expect(await found('parábola do filho pródigo')).toBe('on mention');
  expect(await found('el hijo prodigo corre')).toBe('on');
  expect(await found('"prodigal is"')).toBe('words');
});

test('a search is carried once, and only to the note that was chosen', async () => {
  app = await openWithNotes({ a: { body: 'By grace' } });
  await found('grace');
  app.landing.aimAt('a', app.search.query);
  const note = app.notebook.note('a');
  expect(app.landing.take('b', note)).toBeUndefined();
  expect(app.landing.take('a', note)).toEqual({
    ranges: [{ start: 3, end: 8 }],
    first: 0,
    label: 'grace',
  });
  expect(app.landing.take('a', note)).toBeUndefined();
});

test('related passages that were written on come first, and the rest keep their order', async () => {
  app = await openWithNotes({ a: { body: 'Hebrews 11' }, b: { body: 'Heb 11:3, Isa 45:1' } });
  await found('Heb 11');
  const related = ['JHN 1:1-3', 'HEB 11:3', 'ISA 45:18'].map(parseReferenceKey);
  const counted = app.passages.withNoteCounts(related);
  expect(counted.map(({ passage, notes }) => `${referenceKey(passage)} ${notes}`)).toEqual([
    'HEB 11:3 2',
    'JHN 1:1-3 0',
    'ISA 45:18 0',
  ]);
});
