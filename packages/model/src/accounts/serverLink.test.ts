import { expect, test } from 'vitest';
import { isSameServer, readServerLink } from './serverLink';

test.each([
  [' Notes.Example.org ', null],
  ['HTTPS://notes.example.org:443/', null],
  ['notes.example.org/notes/1', null],
  ['https://notes.example.org//other.example/join/A', null],
  ['https://notes.example.org\\@other.example', null],
  ['notes.example.org/join/A0C1D5E8', '/join/A0C1D5E8'],
  [
    'Join “https://other.example”: https://notes.example.org/join/A0C1D5E8. Or type it',
    '/join/A0C1D5E8',
  ],
  ['<https://notes.example.org/sign-in?mode=sign-up&invite=A>', '/sign-in?mode=sign-up&invite=A'],
  ['https://notes.example.org/reset-password#token=a-', '/reset-password#token=a-'],
])('%s names its server', (typed, route) => {
  expect(readServerLink(typed)).toEqual({ serverUrl: 'https://notes.example.org', route });
});

test.each([
  '',
  'our church',
  'A0C1D5E8',
  'reader@example.org',
  'https://notes.example.org@other.example',
  'javascript:alert(1)',
  'ftp://notes.example.org',
])('%s is no address', (typed) => expect(readServerLink(typed)).toBe('not-an-address'));

test('plain HTTP is refused for its own reason, and so is a whole note', () => {
  expect(readServerLink('http://192.168.1.4:3000/join/A0C1D5E8')).toBe('not-https');
  expect(readServerLink(`${'word '.repeat(1000)}https://example.org`)).toBe('not-an-address');
});

test('a server is its scheme, host and port', () => {
  const others = ['https://a.example:8443', 'http://a.example', 'https://a.example.org', null];
  expect(others.filter((other) => isSameServer('https://a.example', other))).toEqual([]);
  expect(isSameServer('https://A.example:443', 'https://a.example/join/A')).toBe(true);
  expect(isSameServer(null, null)).toBe(false);
});
