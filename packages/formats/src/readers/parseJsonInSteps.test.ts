import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseJsonInSteps } from './parseJsonInSteps';

async function* piecesOf(text: string, length: number) {
  for (let at = 0; at < text.length; at += length) yield text.slice(at, at + length);
}

test('it agrees with JSON.parse wherever the pieces are cut', async () => {
  const marks = fc.string({ unit: fc.constantFrom(...'"\\{}[]a\n') });
  const item = fc.oneof(fc.jsonValue(), fc.record({ record: fc.nat(3), body: marks }));
  const value = fc.dictionary(marks, fc.oneof(item, fc.array(item)));
  await fc.assert(
    fc.asyncProperty(value, fc.integer({ min: 1, max: 40 }), async (json, length) => {
      const text = JSON.stringify(json);
      expect(await parseJsonInSteps(piecesOf(text, length))).toEqual(JSON.parse(text));
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('a record that is no JSON leaves its neighbours whole', async () => {
  const json = await parseJsonInSteps(piecesOf('{"notes":[{"a":1},{"a":NaN},{"a":3}]}', 7));
  expect(json).toEqual({ notes: [{ a: 1 }, null, { a: 3 }] });
});
