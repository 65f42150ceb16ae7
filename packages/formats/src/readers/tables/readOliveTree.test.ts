import { referenceKey } from '@notebook/model';
import { expect, test } from 'vitest';
import { read } from '../../testing/files';

const header =
  'category_name,type,highlighter_name,title,content,reference_start,reference_end,associated_product,date_created,last_modified,tags';
const row = (title: string, content: string, date = '2022-01-25T22:45:25-05:00') =>
  `Annotations,Note,,${title},${content},1 John:5:7,1 John:5:9,,${date},${date},Trinity`;
const clean = [header, row('Witness', '"Three\nagree"'), row('', 'Second')].join('\n');

test('notes keep their passage, day and tags, and highlights are skipped', async () => {
  const highlight = 'Annotations,Highlight,Pink,,Verse text,John:3:16,John:3:16,,,,';
  const across = 'Annotations,Note,,Week,Rest,Genesis:1:1,Genesis:2:3,,,,';
  const { notes, skipped } = await read('export', `${clean}\n${highlight}\n${across}`);
  expect(notes).toMatchObject([
    { title: 'Witness', body: 'Three\nagree', studyDate: '2022-01-25', tags: ['Trinity'] },
    { title: '1 John 5:7-9', body: 'Second' },
    { title: 'Week' },
  ]);
  expect(notes.flatMap((note) => note.references.map(referenceKey))).toEqual([
    '1JN 5:7-9',
    '1JN 5:7-9',
    'GEN 1:1-2:3',
  ]);
  expect(skipped).toEqual(['highlight: John 3:16']);
});

test.each([
  ['semicolons', clean.replaceAll(',', ';')],
  ['tabs and CRLF', clean.replaceAll(',', '\t').replaceAll('\n', '\r\n')],
  ['title rows', `sep=,\nMy notes,,\n\n${clean}`],
  ['empty rows', `${clean.replace('Trinity\n', 'Trinity\n,,,\n\n')}\n\n`],
  ['another header case', clean.replace(header, header.toUpperCase().replaceAll('_', ' '))],
])('a file saved with %s reads like a clean one', async (_, text) => {
  expect(await read('a.CSV', text)).toEqual(await read('a.csv', clean));
});

test('one date of the file settles the order of the others, or else it is asked for', async () => {
  const unsure = [header, row('A', 'a', '01/02/2024')].join('\n');
  expect((await read('a.csv', unsure)).skipped).toEqual(['ambiguous-date: A']);
  const { notes } = await read('a.csv', `${unsure}\n${row('B', 'b', '25/02/2024')}`);
  expect(notes.map((note) => note.studyDate)).toEqual(['2024-02-01', '2024-02-25']);
});

test('a stray quote or comma costs only its own row', async () => {
  const good = Array.from({ length: 450 }, (_, index) => row(`N${index}`, '"a,\nb"'));
  const rows = [header, row('Quote', '"never closed'), ...good, row('Comma', 'a,b')];
  const { notes, skipped } = await read('a.csv', rows.join('\n'));
  expect(notes).toHaveLength(450);
  expect(skipped).toEqual(['broken: Quote', 'broken: Comma']);
});
