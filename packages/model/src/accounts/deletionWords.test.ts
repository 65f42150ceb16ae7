import { expect, test } from 'vitest';
import { isDeletionWord } from './deletionWords';

test('the word that confirms a deletion counts in any case and any of the languages', () => {
  const words = ['DELETE', 'delete', ' Delete ', 'excluir', 'ELIMINAR'];
  expect(words.filter(isDeletionWord)).toEqual(words);
  expect(['', 'delet', 'do not delete'].filter(isDeletionWord)).toEqual([]);
});
