import { createTranslator } from './createTranslator';
import { en as english } from './en';
import { pt as portuguese } from './pt';

test('counts are written as each language writes them, however often they are asked for', () => {
  const [en, pt] = [createTranslator('en', english), createTranslator('pt', portuguese)];
  for (const count of [1, 12_345, 1, 12_345]) {
    expect(en('common.notes', { count })).toBe(count === 1 ? '1 note' : '12,345 notes');
    expect(pt('common.notes', { count })).toBe(count === 1 ? '1 nota' : '12.345 notas');
  }
});

test('a phrase follows all its values, and not the count alone', () => {
  const t = createTranslator('en', english);
  expect(t('common.places.waiting', { place: 'Groups', count: 2 })).toContain('Groups');
  expect(t('common.places.waiting', { place: 'Lists', count: 2 })).toContain('Lists');
});

test('none is plural in Portuguese', () => {
  const t = createTranslator('pt', portuguese);
  expect(t('notebook.foundOn', { count: 0, passage: 'Rute 1' })).toMatch(/^0 notas /);
  expect(t('notebook.lists', { count: 0 })).toBe('0 listas');
  expect(t('notebook.lists', { count: 1 })).toBe('1 lista');
});
