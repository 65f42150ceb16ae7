import { expect, it } from 'vitest';
import { findTerms } from './findTerms';

const found = (text, ...terms) => findTerms(text, terms).map((at) => text.slice(at.start, at.end));

it('finds terms whatever their case and accents, at their own offsets', () => {
  const decomposed = 'oração'.normalize('NFD');
  expect(found(`🙏 ORAÇÃO, ${decomposed}`, 'oracao')).toEqual(['ORAÇÃO', decomposed]);
  expect(found('God’s (own) son', "god's", '(own', ' ')).toEqual(['God’s', '(own']);
  expect(found('grace', '', '.')).toEqual([]);
});
