import { afterEach, expect, test, vi } from 'vitest';
import { provenOrder, readDate } from './readDate';

afterEach(() => vi.unstubAllEnvs());

test.each([
  '2024-03-17',
  '2024/3/17',
  '20240317',
  '17/03/2024',
  '3/17/24',
  '17.03.2024 19:30',
  '03-17-2024 07:30:00 PM',
  '17-Mar-24',
  'March 17th, 2024',
  'Sunday, 17 March 2024 at 9:05 am',
  'domingo, 17 de março de 2024',
  '17 de marzo de 2024',
  'Sun, 17 Mar 2024 23:30:00 -0300',
  '2024-03-17T00:00:00.000Z',
  '45368',
])('%s is 17 March 2024 in every time zone', (written) => {
  for (const zone of ['America/Sao_Paulo', 'Pacific/Auckland', 'UTC']) {
    vi.stubEnv('TZ', zone);
    expect(readDate(written)?.day).toBe('2024-03-17');
  }
});

test('a moment in UTC falls on the local day', () => {
  vi.stubEnv('TZ', 'America/Sao_Paulo');
  for (const written of ['20240318T013000Z', '2024-03-18 01:30:00Z', '1710725400000']) {
    expect(readDate(written)).toMatchObject({ day: '2024-03-17', at: '2024-03-18T01:30:00.000Z' });
  }
});

test('a date that reads two ways is never guessed', () => {
  expect(() => readDate('01/02/2024')).toThrow('ambiguous-date');
  expect(readDate('01/02/2024', 'day-first')?.day).toBe('2024-02-01');
  expect(readDate('01/02/2024', 'month-first')?.day).toBe('2024-01-02');
  expect(readDate('02/02/2024')?.day).toBe('2024-02-02');
});

test('a column proves its order only when all its dates agree', () => {
  expect(provenOrder(['01/02/2024', '25/12/2023'])).toBe('day-first');
  expect(provenOrder(['01/02/2024', '2023-12-25'])).toBeUndefined();
  expect(provenOrder(['12/25/2023', '25/12/2023'])).toBeUndefined();
});

test.each(['last Sunday', '2024-02-30', '2024-03', 'March 2024', '2024-03-17 25:61', '{{date}}'])(
  '%s is no date',
  (written) => expect(readDate(written)).toBeUndefined(),
);
