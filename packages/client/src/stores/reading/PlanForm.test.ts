import { expect, it } from 'vitest';
import { systemClock } from '../../ports';
import { createTestPorts } from '../../testing';
import { PlanForm } from './PlanForm';
import { Today } from './Today';

function formFor(...bookCodes: string[]) {
  const clock = { ...systemClock, now: () => new Date('2027-01-06T21:00').getTime() };
  const form = new PlanForm(73, new Today(createTestPorts({ clock })));
  form.choose(bookCodes, true);
  return form;
}

it('counts today and the end date, and reads the books in Bible order', () => {
  const form = formFor('JHN', 'TOB', 'GEN');
  form.update({ lengthBy: 'date', endDate: '2027-01-15' });
  expect(form.outline('My plan')).toEqual({
    title: 'My plan',
    bookCodes: ['GEN', 'TOB', 'JHN'],
    canonSize: 73,
    dayCount: 10,
  });
  expect(form.finishesOn).toBe('2027-01-15');
});

it('shortens a plan that has more days than chapters', () => {
  expect(formFor('RUT')).toMatchObject({ wantedDays: 30, dayCount: 4, isComplete: true });
});

it.each([
  { typedDays: '' },
  { typedDays: '0' },
  { typedDays: '2.5' },
  { typedDays: 'ten' },
  { lengthBy: 'date', endDate: '2027-01-05' },
  { title: 'a'.repeat(81) },
] as const)('cannot be started with %o', (changes) => {
  const form = formFor('RUT');
  form.update(changes);
  expect(form.isComplete).toBe(false);
});
