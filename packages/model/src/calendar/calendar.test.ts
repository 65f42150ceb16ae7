import { expect, test } from 'vitest';
import { isCalendarDate, timestampSchema } from '.';

test('a calendar date is a day that exists', () => {
  const days = ['2024-02-29', '2023-02-28', '2023-04-30', '2023-12-31'];
  const others = [
    '2023-02-29',
    '2023-04-31',
    '2023-13-01',
    '2023-01-00',
    '2023-1-01',
    '2023-01-01 ',
  ];
  expect([...days, ...others].filter(isCalendarDate)).toEqual(days);
});

test.each([
  ['2024-01-31T23:59:59.999Z', '2024-01-31T23:59:59.999Z'],
  ['2024-05-02T00:30:00-03:00', '2024-05-02T03:30:00.000Z'],
])('the timestamp %s is stored as %s', (sent, stored) => {
  expect(timestampSchema.validate(sent)).toEqual({ value: stored });
});

test.each(['2024-13-01T00:00:00.000Z', '2024-01-01T25:00:00.000Z', 'not a dateT00:00:00.000Z'])(
  '%s is no timestamp',
  (sent) => expect(timestampSchema.validate(sent).error).toBeDefined(),
);
