import { expect, test } from 'vitest';
import { cleanText } from '../text';
import { fitNoteText, titleOfPart } from './fitNoteText';
import { noteLimits } from './note';

test('an overlong title continues in the body, after a whole word', () => {
  const { title, bodies } = fitNoteText(`${'grace '.repeat(33)}abounds`, 'Body');
  expect([title, ...bodies]).toEqual(['grace '.repeat(33), 'abounds\nBody']);
});

test.each([
  ['lines', 'A line of the sermon\n'.repeat(12_000)],
  ['emoji without a space', `x${'🙏'.repeat(110_000)}`],
])('an overlong body of %s is divided with nothing lost or broken', (_what, body) => {
  const { bodies } = fitNoteText('', body);
  expect(bodies).toHaveLength(3);
  expect(bodies.every((part) => part.length <= noteLimits.body)).toBe(true);
  expect(bodies.map(cleanText).join('') === body).toBe(true);
});

test("a further part's title fits too", () => {
  expect(titleOfPart('Romans', 2)).toBe('Romans (2)');
  expect(titleOfPart('x'.repeat(200), 10)).toHaveLength(200);
});
