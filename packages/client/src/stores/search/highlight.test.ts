import { expect, it } from 'vitest';
import { excerptAround } from './highlight';
import { parseQuery } from './query';
import { Searchable } from './Searchable';

const body = 'First\n==The whole creation has been groaning until now==, says **Paul**.';

it('shows no half of a pair of marks in an excerpt', () => {
  expect(excerptAround(body, ['until'])).toBe('…has been groaning until now, says Paul.');
});

it('finds a phrase across the edge of a highlight', () => {
  const note = new Searchable({ title: '', body, language: 'en', references: [] });
  expect(note.matches(parseQuery('"now, says paul"', 'en'))).toBe(true);
});
