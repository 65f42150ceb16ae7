import { expect, test } from 'vitest';
import { languages } from '../../text';
import { parseReferenceKey, referenceExists, referenceKey } from '../reference';
import { findPassageName, suggestPassages } from './namedPassages';
import table from './namedPassages.json';

const find = (text, language = 'en') =>
  findPassageName(text.split(' '), language)?.references.map(referenceKey);

test('every passage exists, and is found and suggested by each of its names', () => {
  for (const row of table) {
    const keys = row.refs.map((key) => referenceKey(parseReferenceKey(key)));
    expect(row.refs.map(parseReferenceKey).every(referenceExists), row.en[0]).toBe(true);
    for (const language of languages) {
      for (const name of row[language])
        expect(find(name, language), name).toEqual(expect.arrayContaining(keys));
      const suggested = suggestPassages(row[language][0], language, 66);
      expect(suggested.map(({ name }) => name)).toContain(row[language][0]);
    }
  }
});

test.each(['prodigal son', 'The parable of the Prodigal Son', 'filho prodigo', 'el hijo pródigo'])(
  '%s is read in any language',
  (name) => expect(find(name)).toEqual(['LUK 15:11-32']),
);

test('a name of one word counts only by itself, and in its own language', () => {
  expect(find('red', 'es')).toEqual(['MAT 13:47-50']);
  expect(find('red')).toBeUndefined();
  expect(find('fall retreat')).toBeUndefined();
  expect(findPassageName(['grace', 'the', 'prodigal', 'son'], 'en').words).not.toContain('grace');
});

test('the start of a name suggests it, as the reader knows it', () => {
  const names = (...typed) => suggestPassages(...typed).map(({ name }) => name);
  expect(names('prodig', 'en', 66)).toEqual(['The prodigal son']);
  expect(names('queda', 'pt', 66)).toContain('A queda');
  expect(names('queda', 'pt', 73)).toContain('O pecado original');
  expect(names('the', 'en', 66)).toEqual([]);
});
