import { expect, test } from 'vitest';
import { listLimits, listSchema } from '../lists';
import { noteSchema } from '../notes';
import { mergeDocuments } from './mergeDocuments';

const at = (hour) => `2027-01-10T${hour}:00:00.000Z`;
const john = (verseStart) => ({ bookCode: 'JHN', chapter: 3, verseStart, verseEnd: null });
const base = noteSchema.validate({
  id: 'n1',
  title: 'Sermon',
  tagIds: ['kept', 'dropped here', 'dropped there'].map((name) => name.replace(' ', '-')),
  references: [john(16)],
  updatedAt: at(10),
}).value;

function merge(local, remote) {
  const changed = (changes) => changes && { ...base, updatedAt: at(11), ...changes };
  return mergeDocuments(
    'notes',
    { base, local: changed(local), remote: changed(remote) },
    () => {},
  );
}

test('a single value goes to the side that changed it, whatever the clocks say', () => {
  const { doc } = merge({ title: 'Ours', updatedAt: at('09') }, { theme: 'light' });
  expect(doc).toMatchObject({ title: 'Ours', theme: 'light', updatedAt: at(11) });
});

test("a value that both changed goes to the later, and on a tie to the server's", () => {
  expect(merge({ title: 'Ours', updatedAt: at(12) }, { title: 'Theirs' }).doc.title).toBe('Ours');
  expect(merge({ title: 'Ours' }, { title: 'Theirs' }).doc.title).toBe('Theirs');
});

test('a cleared title does not beat a new one', () => {
  expect(merge({ title: 'Ours' }, { title: '', updatedAt: at(12) }).doc.title).toBe('Ours');
});

test("sets take both sides' additions and removals", () => {
  const { doc } = merge(
    { tagIds: ['kept', 'dropped-there', 'ours'], references: [john(16), john(17)] },
    { tagIds: ['kept', 'dropped-here', 'theirs'], references: [john(17), john(18)] },
  );
  expect(doc.tagIds).toEqual(['kept', 'theirs', 'ours']);
  expect(doc.references).toEqual([john(17), john(18)]);
});

test('fields of a newer app are merged like single values', () => {
  const { doc } = merge({ audio: 'ours.m4a' }, { constructor: 'theirs' });
  expect(doc).toMatchObject({ audio: 'ours.m4a', constructor: 'theirs' });
});

test('an edit beats a delete, and a mere new date does not', () => {
  expect(merge(null, { body: 'New' })).toMatchObject({ outcome: 'returned', doc: { body: 'New' } });
  expect(merge({ body: 'New' }, null)).toMatchObject({ outcome: 'returned', doc: { body: 'New' } });
  expect(merge(null, {}).doc).toBeNull();
  expect(merge({ deletedAt: at(12) }, null).doc).toBeNull();
});

test('two lists that do not fit in one are reported, never cut', () => {
  const list = (side) => {
    const reference = (at) => ({
      bookCode: side === 'ours' ? 'GEN' : 'EXO',
      chapter: 1 + (at % 30),
      verseStart: 1 + Math.floor(at / 30),
      verseEnd: null,
    });
    const item = (_, position) => ({
      id: side + position,
      reference: reference(position),
      position,
    });
    const items = Array.from({ length: listLimits.items * 0.6 }, item);
    return listSchema.validate({ id: 'l1', name: 'Comfort', items }).value;
  };
  const versions = { base: null, local: list('ours'), remote: list('theirs') };
  expect(mergeDocuments('lists', versions, () => {})).toEqual({
    outcome: 'overflow',
    doc: versions.remote,
  });
});
