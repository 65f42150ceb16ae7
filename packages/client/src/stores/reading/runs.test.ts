import { chapterKeysOf, chaptersLabel, customPlanSchema } from '@notebook/model';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createTestPorts, openTestWorkspace } from '../../testing';
import { PlanForm } from './PlanForm';

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-06T09:00') }));
afterEach(() => void vi.useRealTimers());

async function finish(planId) {
  const { reading } = await openTestWorkspace(createTestPorts());
  reading.start(planId);
  const keys = chapterKeysOf(reading.library.find(planId));
  reading.mark(planId, keys.slice(0, -1), true);
  const undo = reading.mark(planId, keys.slice(-1), true);
  return { reading, undo, run: () => reading.find(planId) };
}

it('remembers a finished run when the plan is started again', async () => {
  const { reading, run } = await finish('mcheyne');
  vi.setSystemTime(new Date('2027-02-01T09:00'));
  const undo = reading.startAgain('mcheyne');
  expect(run().progress).toMatchObject({ finishedOn: ['2027-01-06'], readKeys: [] });
  undo();
  expect(run().status).toBe('done');
  expect(run().progress.finishedOn).toBeUndefined();
});

it('begins a repeating plan again the next day', async () => {
  const { run, undo } = await finish('psalm-and-proverb');
  expect(run()).toMatchObject({ status: 'active', startedAt: '2027-01-07', standing: { read: 0 } });
  undo();
  expect(run()).toMatchObject({ startedAt: '2027-01-06', standing: { read: 299 } });
});

it('switches the alert on at the time that was chosen, after a restart', async () => {
  const ports = createTestPorts();
  const before = await openTestWorkspace(ports);
  before.alerts.setTime('21:30');
  before.alerts.turnOff();
  await before.close();
  const { alerts } = await openTestWorkspace(ports);
  await alerts.turnOn();
  expect(alerts.time).toBe('21:30');
});

it('reads sets of books side by side, and rests on the chosen weekdays', async () => {
  const { reading } = await openTestWorkspace(createTestPorts());
  const form = new PlanForm(66, reading.today);
  form.choose(['GAL', 'HAG'], true);
  form.addSet();
  form.choose(['HAG'], true);
  [6, 0].forEach((day) => form.toggleRest(day));
  const { id, days } = reading.createPlan(form.outline('Mine'));
  expect(days.map(({ chapters }) => chaptersLabel(chapters, 'en'))).toEqual([
    'Galatians 1; Haggai 1',
    'Galatians 2',
    'Galatians 3',
    'Galatians 4; Haggai 2',
    'Galatians 5',
    'Galatians 6',
  ]);
  expect([form.finishesOn, reading.find(id).finishesOn]).toEqual(['2027-01-13', '2027-01-13']);

  const saturday = new Date('2027-01-09T09:00');
  vi.setSystemTime(saturday);
  reading.markUpTo(id, 'GAL.2');
  expect(reading.find(id)).toMatchObject({ restsToday: true, daysBehind: 1, isDueToday: false });
  reading.pickUpFromToday(id);
  expect(reading.find(id).dateOfDay(3)).toBe('2027-01-11');
  vi.setSystemTime(new Date('2027-01-11T09:00'));
  expect(reading.find(id)).toMatchObject({ todayNumber: 3, daysBehind: 0, isDueToday: true });
});

it.each([{ restDays: [0, 1, 2, 3, 4, 5, 6] }, { bookSets: [['RUT'], ['RUT']] }, { bookSets: [] }])(
  'refuses a plan with %j',
  (fields) => {
    const plan = { id: 'own', title: 'Ruth', bookCodes: ['RUT'], dayCount: 4 };
    expect(customPlanSchema.validate(plan).error).toBeUndefined();
    expect(customPlanSchema.validate({ ...plan, ...fields }).error).toBeDefined();
  },
);

it('finds where a plan reaches a chapter, the second time once the first is read', async () => {
  const { reading } = await openTestWorkspace(createTestPorts());
  const keyOf = (planId, bookCode, chapter) =>
    reading.keyReaching(planId, { bookCode, chapter, verseStart: null, verseEnd: null });
  ['mcheyne', 'gospels'].forEach((id) => reading.start(id));
  expect(keyOf('mcheyne', 'LUK', 1)).toBe('LUK.1:39-80');
  reading.markUpTo('mcheyne', keyOf('mcheyne', 'MAT', 4));
  expect(keyOf('mcheyne', 'MAT', 4)).toBe('MAT.4~2');
  expect(keyOf('gospels', 'GEN', 1)).toBeUndefined();
});
