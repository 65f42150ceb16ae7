import fc from 'fast-check';
import { expect, test } from 'vitest';
import { patchBetween, patched, withFieldChanges } from './patches';

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

test('a patch turns any document into any other, also after a trip as JSON', () => {
  const piece = fc.constantFrom('Grace. ', 'fé\n', '🙏', '🙌', 'x'.repeat(150), '\n\n');
  const text = fc.array(piece, { maxLength: 30, size: 'max' }).map((pieces) => pieces.join(''));
  const value = fc.oneof(text, fc.constant(null), fc.array(fc.nat()));
  const doc = fc.record({ body: text, title: value, other: value }, { requiredKeys: ['body'] });
  const holds = fc.property(doc, doc, (before, after) => {
    expect(patched(before, overTheWire(patchBetween(before, after)))).toEqual(after);
  });
  fc.assert(holds, { seed: 1, numRuns: 500 });
});

test('two edits far apart leave out the text between them', () => {
  const middle = Array.from({ length: 200 }, (_, at) => `Point ${at}.\n`).join('');
  const patch = patchBetween({ body: `One\n${middle}End` }, { body: `Two\n${middle}Amen` });
  expect(JSON.stringify(patch).length).toBeLessThan(100);
});

test('a patch made for another text gives nothing', () => {
  const patch = patchBetween({ body: 'Grace' }, { body: 'Grace alone' });
  expect(patched({ body: 'Faith' }, patch)).toBeUndefined();
});

test('splices that run backwards cannot multiply a text', () => {
  const body = [
    [5, 0, ''],
    [0, 0, ''],
    [5, 0, ''],
    [0, 0, ''],
  ];
  expect(withFieldChanges({ body: 'Grace' }, { text: { body } })).toEqual({ body: 'Grace' });
});
