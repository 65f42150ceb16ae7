import { expect, test } from 'vitest';
import { documentLimits } from '../../api';
import { mergeDocuments, sizeProblem } from '../../documents';
import { sharedNoteOf } from '../../groups';
import { noteSchema } from '../note';
import { followConflicts, openConflicts } from './openConflicts';
import { settleConflict } from './settleConflict';

const blank = noteSchema.validate({ id: 'n1', title: 'Sermon' }).value;
const noteOf = (note) => ({ ...blank, ...(typeof note === 'string' ? { body: note } : note) });

function merge(...notes) {
  const [base, local, remote] = notes.map(noteOf);
  return mergeDocuments('notes', { base, local, remote }, () => {}).doc;
}

const choose = (note, choice) => settleConflict(note, note.conflicts[0], choice);
const edit = (note, from, to) =>
  followConflicts(note, { ...note, body: note.body.replace(from, to) });

const inParagraph = merge(
  'Hear. We sing now. End.',
  'Hear. We pray now. End.',
  'Hear. We rest now. End.',
);
const inList = merge(
  ...['Ann', 'Anna', 'Anne'].map((name) => `- Pray for ${name}\n- Pray for Bob`),
);
const joined = merge('We are saved', 'We are not saved', 'We are saved by works');

test('a clean merge adds no field', () => {
  expect(merge('Teh way', 'The way', 'Teh way home')).toStrictEqual(noteOf('The way home'));
});

test.each([
  [inParagraph, 0, 'Hear. We rest now. End.'],
  [inParagraph, 1, 'Hear. We pray now. End.'],
  [inParagraph, 'both', 'Hear. We rest now. We pray now. End.'],
  [inList, 1, '- Pray for Anna\n- Pray for Bob'],
  [joined, 1, 'We are not saved'],
  [joined, 'both', 'We are not saved by works'],
  [merge('One. Two is.', 'One.', 'One. Two was.'), 0, 'One. Two was.'],
  [merge('One. Two is. End.', 'One. End.', 'One. Two was. End.'), 1, 'One. End.'],
  [merge('One. Two is.', 'One.', 'One. Two was.'), 1, 'One.'],
  [merge('- a\n- b c', '- a', '- a\n- b d'), 1, '- a'],
  [merge('- b c\n- a', '- a', '- b d\n- a'), 1, '- a'],
])('choice %# leaves the chosen text and no mark', (note, choice, body) => {
  expect(choose(note, choice)).toEqual({ title: 'Sermon', body });
});

test('a lost title can be had back, alone or with the other', () => {
  const note = merge({}, { title: 'Grace' }, { title: 'Faith' });
  expect([0, 1, 'both'].map((choice) => choose(note, choice).title)).toEqual([
    'Faith',
    'Grace',
    'Faith / Grace',
  ]);
  expect(merge({}, { title: 'Grace' }, { title: '' }).conflicts).toBeUndefined();
  expect(merge({}, { title: 'Grace' }, 'Text').conflicts).toBeUndefined();
  const third = merge({}, { title: 'Hope', updatedAt: '2999-01-01T00:00:00.000Z' }, note);
  expect(third.conflicts.map(({ forms }) => forms.join())).toEqual(['Hope,Faith', 'Hope,Grace']);
});

test("a title's mark follows typing at its end, and is not revived once it is stale", () => {
  const note = merge({}, { title: 'Grace' }, { title: 'Faith' });
  const longer = { ...note, title: 'Faith (2)' };
  expect(choose(followConflicts(note, longer), 'both').title).toBe('Faith (2) / Grace');
  expect(edit(longer, '', 'Text')).not.toHaveProperty('conflicts');
});

test('a mark follows an edit of either form, also through a merge', () => {
  const [local, remote] = [
    edit(inParagraph, 'pray now', 'pray hard now'),
    edit(inParagraph, 'We rest', 'So we rest'),
  ];
  expect(choose(local, 1).body).toBe('Hear. We pray hard now. End.');
  expect(merge(inParagraph, local, remote).conflicts).toEqual([
    { kind: 'pair', forms: ['So we rest now.', 'We pray hard now.'] },
  ]);
});

test('a mark goes with its text, and does not pass to a line like it', () => {
  expect(edit(inList, '- Pray for Anna\n', '')).not.toHaveProperty('conflicts');
  expect(edit(joined, 'works', 'works but by grace')).not.toHaveProperty('conflicts');
  const editedByOlderApp = { ...inList, body: '- Pray for Anne\n- Pray for Bob' };
  expect(openConflicts(editedByOlderApp)).toEqual([]);
  expect(choose(editedByOlderApp, 0).body).toBe(editedByOlderApp.body);
});

test('a conflict settled on one device stays settled when the other writes on', () => {
  const note = merge(
    inParagraph,
    choose(inParagraph, 'both'),
    edit(inParagraph, 'End.', 'End. More'),
  );
  expect(note).toStrictEqual(noteOf(`${inParagraph.body} More`));
});

test.each([inParagraph, inList])(
  'opposite choices on two devices keep both forms, and ask again',
  (note) => {
    expect(merge(note, choose(note, 1), choose(note, 0))).toEqual(note);
    expect(merge(note, choose(note, 0), choose(note, 0))).toEqual(noteOf(choose(note, 0)));
  },
);

test('a group sees no mark', () => {
  expect(JSON.stringify(sharedNoteOf(joined, { id: 'u1' }, []))).not.toContain('We are saved');
});

test('thousands of conflicts leave a note that can be uploaded', () => {
  const list = (word) => Array.from({ length: 3000 }, (_, at) => `${word} n${at}`).join('\n');
  const note = merge(list('a'), list('b'), list('c'));
  expect(note.body.split('\n')).toHaveLength(6000);
  expect(note.conflicts).toHaveLength(200);
  expect(noteSchema.validate(note).error ?? sizeProblem('notes', note)).toBeUndefined();
  expect(JSON.stringify(note).length).toBeLessThan(documentLimits.bytes / 10);
});
