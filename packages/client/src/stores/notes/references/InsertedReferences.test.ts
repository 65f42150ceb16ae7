import { notePassages, parseReferenceKey, referenceKey, withoutChip } from '@notebook/model';
import { afterEach, expect, test } from 'vitest';
import { openWithNotes } from '../../search/testing/openWithNotes';
import { InsertedReferences } from './InsertedReferences';

let app;
afterEach(() => app?.close());

async function open(note) {
  app = await openWithNotes({ note });
  const draft = app.notes.open('note');
  const inserted = new InsertedReferences(draft);
  inserted.watch();
  const chips = () => notePassages(draft.note).chips.map(referenceKey);
  const write = (body) => (draft.update({ body }), chips());
  return { draft, chips, write, choose: (key) => inserted.add([parseReferenceKey(key)]) };
}

test('a chosen reference has a chip whatever stands before it, for as long as it is written', async () => {
  const { choose, write } = await open({ body: 'Luke 15 today' });
  choose('JHN 12:30');
  expect(write('Luke 15 today\nLunch with John 12:30')).toEqual(['LUK 15', 'JHN 12:30']);
  expect(write('Luke 15 today\nLunch with')).toEqual(['LUK 15']);
});

test('words typed after it do not turn it into prose', async () => {
  const { draft, choose, write } = await open({});
  choose('MRK 2');
  write('Mark 2 ');
  expect(draft.note.references).toEqual([]);
  expect(write('Mark 2 pages')).toEqual(['MRK 2']);
});

test('one that is edited into another leaves no chip behind', async () => {
  const { choose, write } = await open({});
  choose('JHN 3:1');
  write('John 3:1');
  expect(write('John 3:16')).toEqual(['JHN 3:16']);
});

test('choosing takes back "Not a reference"', async () => {
  const { choose, write } = await open({ dismissedReferences: ['JHN 3:16'] });
  choose('JHN 3:16');
  expect(write('John 3:16')).toEqual(['JHN 3:16']);
});

test('removing a chip takes it away though it was both picked and typed', async () => {
  const john = parseReferenceKey('JHN 3:16');
  const { draft, chips } = await open({ body: 'John 3:16', references: [john], mainPassage: john });
  draft.update(withoutChip(draft.note, john));
  expect(chips()).toEqual([]);
});
