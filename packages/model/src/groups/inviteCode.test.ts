import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatInviteCode, inviteCodeAlphabet, readInviteCode } from './inviteCode';

test.each([
  ['lower case', 'a0c1d5e8'],
  ['spaces and dashes', ' A0C1 – D5-E8\n'],
  ['look-alike letters', 'AoClDSEb'],
  ['full-width characters', 'Ａ０Ｃ１Ｄ５Ｅ８'],
  ['a pasted invitation', 'Join us: https://notes.example.org/join/A0C1D5E8.'],
  ['the message around it', 'Add me (https://notes.example.org).\nMy code is A0C1 D5E8.'],
])('a code is read despite %s', (_, typed) => {
  expect(readInviteCode(typed)).toBe('A0C1D5E8');
});

test.each(['', 'A0C1D5E', 'A0C1D5E8F', 'A0C1D5É8', 'reader@example.org'])(
  '"%s" is no code',
  (typed) => expect(readInviteCode(typed)).toBeNull(),
);

test('every code reads back from the way it is shown', () => {
  const code = fc.string({
    unit: fc.constantFrom(...inviteCodeAlphabet),
    minLength: 8,
    maxLength: 8,
  });
  fc.assert(
    fc.property(code, (text) => readInviteCode(formatInviteCode(text).toLowerCase()) === text),
    { seed: 7 },
  );
});
