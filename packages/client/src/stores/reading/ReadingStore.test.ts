import { chapterKeysOf, findBundledPlan } from '@notebook/model';
import { autorun } from 'mobx';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestPorts, openTestWorkspace } from '../../testing';

const gospels = chapterKeysOf(findBundledPlan('gospels')!);

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-06T09:00') }));
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

async function startGospels(ports = createTestPorts()) {
  const { reading } = await openTestWorkspace(ports);
  reading.start('gospels');
  return { reading, plan: () => reading.find('gospels')! };
}

it('keeps the ticks through a stop, and resumes without being behind', async () => {
  const { reading, plan } = await startGospels();
  reading.markUpTo('gospels', 'MAT.3');
  reading.stop('gospels');
  expect(reading.active).toEqual([]);

  vi.setSystemTime(new Date('2027-03-01T09:00'));
  reading.start('gospels');
  expect(plan().progress).toMatchObject({ readKeys: gospels.slice(0, 3), lastKey: 'MAT.3' });
  expect(plan()).toMatchObject({ status: 'active', daysBehind: 0 });
});

it('moves only the dates for someone three weeks behind', async () => {
  const { reading, plan } = await startGospels();
  reading.mark('gospels', [...gospels.slice(0, 5), 'JHN.3'], true);
  const { standing, progress } = plan();
  vi.setSystemTime(new Date('2027-01-28T09:00'));
  expect(plan()).toMatchObject({ daysBehind: 21, finishesOn: '2027-02-04' });

  const undo = reading.pickUpFromToday('gospels');
  expect(plan()).toMatchObject({ daysBehind: 0, finishesOn: '2027-02-25', standing });
  expect(plan().progress.readKeys).toEqual(progress.readKeys);
  undo();
  expect(plan().daysBehind).toBe(21);
});

it('undoes "mark up to here" without touching earlier or later ticks', async () => {
  const { reading, plan } = await startGospels();
  reading.mark('gospels', ['MAT.9', 'MAT.2'], true);
  const undo = reading.markUpTo('gospels', 'MRK.1');
  expect(plan().standing.read).toBe(29);
  reading.mark('gospels', ['JHN.1'], true);
  undo();
  expect(plan().progress.readKeys).toEqual(['MAT.9', 'MAT.2', 'JHN.1']);
});

it('finishes, starts again from zero, and can take that back', async () => {
  const { reading, plan } = await startGospels();
  reading.markUpTo('gospels', 'JHN.21');
  const done = plan().progress;
  expect(done.status).toBe('done');

  vi.setSystemTime(new Date('2027-06-01T09:00'));
  const undo = reading.startAgain('gospels');
  expect(plan().progress).toMatchObject({
    readKeys: [],
    lastKey: null,
    status: 'active',
    startedAt: '2027-06-01',
  });
  undo();
  expect(plan().progress).toEqual({ ...done, updatedAt: expect.any(String) });
});

it('keeps plans that share chapters apart', async () => {
  const { reading } = await startGospels();
  reading.start('new-testament');
  reading.mark('gospels', ['MAT.1'], true);
  expect(reading.active).toHaveLength(2);
  expect(reading.find('new-testament')!.standing.read).toBe(0);
});

it('deletes a plan of one’s own with its progress, and brings both back', async () => {
  const { reading } = await startGospels();
  const outline = { title: ' Ruth ', bookCodes: ['RUT'], canonSize: 66 as const, dayCount: 2 };
  const { id } = reading.createPlan(outline);
  reading.mark(id, ['RUT.1'], true);
  const undo = reading.library.remove(id);
  expect(reading.all).toHaveLength(1);
  undo();
  expect(reading.find(id)).toMatchObject({
    plan: { title: { en: 'Ruth' } },
    standing: { read: 1 },
  });
});

describe('days are the reader’s local days', () => {
  it.each([
    ['America/New_York', '2027-03-13', '14', '15'],
    ['America/New_York', '2027-11-06', '07', '08'],
    ['Europe/Madrid', '2027-03-27', '28', '29'],
    ['Europe/Madrid', '2026-10-24', '25', '26'],
  ])('across the clock change in %s after %s', async (zone, start, ...days) => {
    vi.stubEnv('TZ', zone);
    const dates = [start, ...days.map((day) => start.slice(0, 8) + day)];
    const noon = (index: number) => new Date(`${dates[index]}T12:00`).getTime();
    expect(noon(1) - noon(0)).not.toBe(86_400_000);

    vi.setSystemTime(new Date(`${start}T23:30`));
    const { plan } = await startGospels();
    dates.forEach((date, index) => {
      for (const time of ['00:00', '23:59']) {
        vi.setSystemTime(new Date(`${date}T${time}`));
        expect(plan().todayNumber).toBe(index + 1);
      }
    });
  });

  it('at 22:00 in São Paulo, when it is tomorrow in UTC', async () => {
    vi.stubEnv('TZ', 'America/Sao_Paulo');
    vi.setSystemTime(new Date('2027-01-07T01:00Z'));
    const { plan } = await startGospels();
    expect(plan()).toMatchObject({ progress: { startedAt: '2027-01-06' }, todayNumber: 1 });
  });

  it('on a screen that stayed open overnight', async () => {
    const ports = createTestPorts();
    const { plan } = await startGospels(ports);
    const seen: number[] = [];
    const stop = autorun(() => void seen.push(plan().todayNumber));
    vi.setSystemTime(new Date('2027-01-07T06:00'));
    ports.emit('foreground');
    stop();
    expect(seen).toEqual([1, 2]);
  });
});
