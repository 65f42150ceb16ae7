import { expect, test } from 'vitest';
import { foldForSearch } from './query';
import { glanceFor } from './termPatterns';

test('a glance never disagrees with folding, whichever character is in a word', () => {
  const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  const middles = ['', ...characters.slice(32, 127)].filter((each) => each === each.toLowerCase());
  const terms = middles.map((middle) => `x${middle}z`);
  const glances = terms.map(glanceFor);
  const disagreements = characters.flatMap((character) => {
    const body = `X${character}z`;
    const folded = foldForSearch(body);
    return terms.flatMap((term, at) => {
      const seen = glances[at]!({ title: '', body });
      return seen === undefined || seen === folded.includes(term) ? [] : `${term} in ${body}`;
    });
  });
  expect(disagreements).toEqual([]);
});

test('a glance settles ordinary writing, and leaves other letters to folding', () => {
  const glance = (term: string, title: string) => glanceFor(term)({ title, body: '“Fé” — 😀' });
  expect(glance("d'oracao", 'D’ORAÇÃO')).toBe(true);
  expect(glance('fe', '')).toBe(true);
  expect(glance('agape', 'Love')).toBe(false);
  expect(glance('agape', 'Agapē')).toBeUndefined();
  expect(glance('αγαπη', 'ἀγάπη')).toBeUndefined();
});
