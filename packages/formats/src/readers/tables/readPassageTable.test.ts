import { referenceLabel } from '@notebook/model';
import { expect, test } from 'vitest';
import { read } from '../../testing/files';

const passagesOf = ({ references }) => references.map((each) => referenceLabel(each, 'en'));

test.each([
  'verse,comment\nRomans 5:5,Hope',
  'Minhas notas\n\nComentário;Referência bíblica\n;\nHope;Rm 5,5',
  'Libro\tCapítulo\tVersículo\tNota\nRomanos\t5\t5\tHope',
  'Romans 5:5,Hope',
  'Rm 5,5;Hope',
  'osisRef;notes\nRom.5.5;Hope',
  'book;chapterStart;verseStart;chapterEnd;verseEnd;notes\nRom;5;5;5;5;Hope',
])('%j is one note on its passage', async (table) => {
  const { notes, skipped } = await read('a.csv', table);
  expect({ notes, skipped }).toMatchObject({ notes: [{ body: 'Hope' }], skipped: [] });
  expect(passagesOf(notes[0])).toEqual(['Romans 5:5']);
});

test('no cell of a sermon log is lost', async () => {
  const { notes } = await read(
    'a.csv',
    [
      'Data;Título;Texto;Pregador;Série;Notas;Notas;Igreja;',
      '01/02/2024;Sal;Mt 5.13;Visitante;Monte;Um;Dois;Central;Três',
      '25/02/2024;Luz;Vários',
      'Páscoa;Vida;Lc 24',
    ].join('\n'),
  );
  expect(notes).toMatchObject([
    {
      title: 'Sal',
      studyDate: '2024-02-01',
      speakers: ['Visitante'],
      series: ['Monte'],
      body: 'Um\n\nNotas: Dois\nIgreja: Central\nTrês',
    },
    { title: 'Luz', body: 'Vários' },
    { title: 'Vida', body: 'Data: Páscoa' },
  ]);
});

test.each([
  ['Rom 5:5 (hope)', true],
  ['God loves us, as John 3:16 says', true],
  ['Song of Solomon 2:1 and 1 John 5:7', false],
  ['Cântico dos Cânticos 2.1', false],
])('the cell %j is also kept as text: %s', async (cell, isKept) => {
  const { notes } = await read('a.csv', `title,text\nHope,"${cell}"`);
  expect(notes).toMatchObject([{ body: isKept ? cell : '' }]);
});

test("AndBible's notes keep their labels, and its bare bookmarks are listed", async () => {
  const { notes, skipped } = await read(
    'a.csv',
    [
      'osisRef;bibleRef;id;createdAt;labels;notes',
      'Rom.5.5-Rom.5.8;Romans 5:5-8;7;2024-05-05T12:00:00Z;"hope, joy;lent;__UNLABELED__";"A\nB"',
      'Ps.23.1;Psalms 23:1;8;2024-05-05T12:00:00Z;Red;',
    ].join('\n'),
  );
  expect(notes).toMatchObject([
    {
      title: 'Romans 5:5-8',
      body: 'A\nB',
      tags: ['hope, joy', 'lent'],
      createdAt: '2024-05-05T12:00:00.000Z',
    },
  ]);
  expect(passagesOf(notes[0])).toEqual(['Romans 5:5–8']);
  expect(skipped).toEqual(['highlight: Psalms 23:1']);
});

test('other columns are refused with their cause, and prose is no table', async () => {
  expect((await read('a.csv', 'name,phone\nA,1')).skipped).toEqual(['no-columns: a.csv']);
  const body = 'Verses, notes\nRom 5:5, and more';
  expect((await read('a.txt', body)).notes).toMatchObject([{ body }]);
});
