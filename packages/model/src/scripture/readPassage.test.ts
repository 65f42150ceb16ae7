import { expect, test } from 'vitest';
import { readPassage } from './readPassage';
import { readReferenceList } from './readReferenceList';
import { referenceKey } from './reference';
import { suggestBooks } from './suggestBooks';

test.each([
  ['rm 8', 'en', 'ROM 8'],
  ['Romanos 8', 'en', 'ROM 8'],
  [' rom 8:28 ', 'en', 'ROM 8:28'],
  ['rom 8:', 'en', 'ROM 8'],
  ['jo 3 16', 'pt', 'JHN 3:16'],
  ['jo 3 16-18', 'en', 'JHN 3:16-18'],
  ['os 12', 'pt', 'HOS 12'],
  ['is 6', 'en', 'ISA 6'],
  ['filipe 4', 'pt', 'PHP 4'],
  ['1 corin 13', 'en', '1CO 13'],
  ['1 jo 1 9', 'pt', '1JN 1:9'],
  ['Jude 2', 'en', 'JUD 1:2'],
  ['São João 3,16 NVI', 'pt', 'JHN 3:16'],
  ['ps 23; jn 10', 'en', 'PSA 23,JHN 10'],
])('"%s" in %s is %s', (text, language, keys) => {
  const reading = readPassage(text, language);
  expect(reading.kind === 'references' && `${reading.references.map(referenceKey)}`).toBe(keys);
});

test.each([
  ['romans', 'ROM'],
  ['1 co', '1CO'],
  ['Jó', 'JOB'],
  ['song of songs', 'SNG'],
])('"%s" is the book %s', (text, bookCode) => {
  expect(readPassage(text, 'pt')).toEqual({ kind: 'book', bookCode });
});

test.each([
  ['Jude 2:1', 'JUD', 'no-such-chapter'],
  ['John 25', 'JHN', 'no-such-chapter'],
  ['John 3:0', 'JHN', 'no-such-verse'],
  ['John 3:18-16', 'JHN', 'backwards'],
])('"%s" is refused with the reason', (text, bookCode, problem) => {
  expect(readPassage(text, 'en')).toEqual({ kind: 'problem', bookCode, problem });
});

test.each([
  '',
  'grace',
  'Hezekiah 4:2',
  'grace in Romans 8',
  'GRACE Romans 8',
  '12',
  'Samuel 3',
  'John 3 sermons',
  'A'.repeat(20) + '3 John 3',
])('"%s" is not wholly a passage', (text) => {
  expect(readPassage(text, 'en')).toEqual({ kind: 'none' });
});

test('a pasted list gives its references, and the pieces that were none', () => {
  const list = readReferenceList(
    '1. Job 38; Mark 15; Jude 2:1\r\n\n- ps 23, 91; Hezekiah 4:2\nJohn 1:4; 8:12',
    'en',
  );
  expect(list.references.map(referenceKey)).toEqual([
    'JOB 38',
    'MRK 15',
    'PSA 23',
    'PSA 91',
    'JHN 1:4',
    'JHN 8:12',
  ]);
  expect(list.unread).toEqual(['Jude 2:1', 'Hezekiah 4:2']);
});

test.each([
  ['We meet at 7. Supper is 5 dollars', 'en', [], ['We meet at 7. Supper is 5 dollars']],
  ['os 12 discípulos\nos 12', 'pt', ['HOS 12'], ['os 12 discípulos']],
  ['Rm 8 – no condemnation\nWe also read John 3:16.', 'en', ['ROM 8', 'JHN 3:16'], []],
  ['John 3:16, Hezekiah 4:2, Mark 1', 'en', ['JHN 3:16', 'MRK 1'], ['Hezekiah 4:2']],
  ['1 John 1:9\nhttps://example.org/?search=1%20John%201%3A9', 'en', ['1JN 1:9'], []],
  ['Mark 1\n\nhttps://example.org/1JN.1.9', 'en', ['MRK 1'], ['https://example.org/1JN.1.9']],
])('pasting %j reads sentences as a note does, and no links', (text, language, keys, unread) => {
  const list = readReferenceList(text, language);
  expect([list.references.map(referenceKey), list.unread]).toEqual([keys, unread]);
});

test.each([
  ['gen', 'pt', ['GEN']],
  ['jó', 'pt', ['JOB', 'JHN', 'JOS']],
  ['jo', 'pt', ['JHN', 'JOS', 'JOB']],
  ['cor', 'en', ['1CO', '2CO']],
  ['II tim', 'en', ['2TI']],
  ['stg', 'es', ['JAS']],
  ['tiago', 'en', ['JAS']],
  ['tobit', 'en', []],
])('typing "%s" in %s suggests %j first', (typed, language, codes) => {
  expect(
    suggestBooks(typed, language, 66)
      .slice(0, 3)
      .map((book) => book.code),
  ).toEqual(codes);
});
