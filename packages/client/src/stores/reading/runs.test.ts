import { chapterKeysOf } from '@notebook/model';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createTestPorts, openTestWorkspace } from '../../testing';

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
