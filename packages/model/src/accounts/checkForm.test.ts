import { expect, test } from 'vitest';
import { signInSchema, signUpSchema } from './accountForms';
import { checkForm } from './checkForm';

test('an address is stored trimmed and in lower case, and a password as typed', () => {
  const { value } = checkForm(signUpSchema, {
    email: ' Reader@Example.ORG ',
    password: ' Two Words ',
    displayName: '  Guest\n preacher ',
  });
  expect(value).toEqual({
    email: 'reader@example.org',
    password: ' Two Words ',
    displayName: 'Guest preacher',
  });
});

test('a password is the same however the keyboard composed its accents', () => {
  const passwordOf = (password) =>
    checkForm(signInSchema, { email: 'reader@example.org', password }).value.password;
  expect(passwordOf('oração é'.normalize('NFD'))).toBe(passwordOf('oração é'));
});

test('each field gets its own problem', () => {
  const problemsOf = (form) => checkForm(signUpSchema, form).problems;
  expect(problemsOf({ email: '', password: '' })).toEqual({
    email: 'required',
    password: 'required',
  });
  expect(problemsOf({ email: 'reader@', password: 'short', displayName: 'n'.repeat(81) })).toEqual({
    email: 'invalid',
    password: 'too-short',
    displayName: 'too-long',
  });
});

test.each([
  'one@example.org, two@example.org',
  'reader@example.org\r\nBcc: other@example.org',
  'Reader <reader@example.org>',
  'rea\0der@example.org',
  'rea\ud83dder@example.org',
])('%j is no address', (email) => {
  expect(checkForm(signUpSchema, { email, password: 'long enough' }).problems).toEqual({
    email: 'invalid',
  });
});
