import { expect, test } from 'vitest';
import { compareNames } from './order';

test('names sort by the rules of their language', () => {
  const sorted = (language) =>
    ['nube', 'Ñame', 'Zelo', 'Êxodo'].sort((a, b) => compareNames(a, b, language));
  expect(sorted('es')).toEqual(['Êxodo', 'nube', 'Ñame', 'Zelo']);
  expect(sorted('pt')).toEqual(['Êxodo', 'Ñame', 'nube', 'Zelo']);
});
