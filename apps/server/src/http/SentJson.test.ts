import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SentJson } from './SentJson';

function cut(json: string, omitted?: string): string | undefined {
  const body = JSON.parse(json);
  return new SentJson(Buffer.from(json), body).bytesOf(body.part, omitted)?.toString();
}

const text = fc.string({ unit: fc.constantFrom(...'a"\\\n{}:,ç—😀'), maxLength: 150, size: 'max' });
const key = text.map((name) => `k${name}`);
const { members } = fc.letrec((tie) => ({
  members: fc.dictionary(key, tie('value'), { maxKeys: 3 }),
  value: fc.oneof(
    { maxDepth: 3 },
    fc.oneof(text, fc.double(), fc.boolean(), fc.constant(null)),
    fc.array(tie('value'), { maxLength: 3 }),
    tie('members'),
  ),
}));

test('cuts out exactly what JSON.stringify would write', () => {
  fc.assert(
    fc.property(members, members, members, (before, first, last) => {
      const part = { id: 'a', ...first, list: ['b'], ...last };
      const json = JSON.stringify({ before, part });
      expect(cut(json)).toBe(JSON.stringify(part));
      expect(cut(json, 'list')).toBe(JSON.stringify({ ...part, list: undefined }));
    }),
  );
});

test.each([
  ['a key twice', '{"part":{"a":"unchecked","a":"checked"}}'],
  ['a key twice, the second with a long text', `{"part":{"a":"","a":"${'b'.repeat(200)}"}}`],
  ['the part twice', '{"part":{"a":"unchecked"},"part":{"a":"checked"}}'],
  ['a numeric key, which changes places', '{"part":{"a":"checked"},"0":{"a":"unchecked"}}'],
  ['spaces', '{"part":{"a": 1}}'],
  ['a number spelled otherwise', '{"part":{"a":1.0}}'],
  ['a number too large', '{"part":{"a":1e999}}'],
  ['an escaped NUL', '{"part":{"a":"\\u0000"}}'],
  ['an escaped slash', '{"part":{"a":"\\/"}}'],
  ['endless nesting', `{"part":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
])('gives nothing from a body with %s', (_, json) => {
  expect(cut(json)).toBeUndefined();
});

test('gives nothing rather than leave a comma behind', () => {
  expect(cut('{"part":{"list":[],"a":1}}', 'list')).toBeUndefined();
});
