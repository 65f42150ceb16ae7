import { expect, it } from 'vitest';
import {
  chapterKeysOf,
  chaptersLabel,
  customPlanSchema,
  findBundledPlan,
  newProgress,
  planOfCustom,
  settleProgress,
  standingOf,
  withChaptersMarked,
} from '.';

const gospels = findBundledPlan('gospels')!;
const started = newProgress('gospels', '2027-01-01', '2027-01-01T08:00:00.000Z');

it('never rounds the percentage up to 100', () => {
  const year = findBundledPlan('one-year')!;
  expect(standingOf(year, chapterKeysOf(year).slice(1)).percent).toBe(99);
  expect(standingOf(year, chapterKeysOf(year)).percent).toBe(100);
});

it('goes on from the first unread chapter in plan order, not from the last tick', () => {
  const { next } = standingOf(gospels, ['JHN.3', 'MAT.1', 'MAT.3']);
  expect(next?.chapters[0]).toMatchObject({ bookCode: 'MAT', chapter: 2 });
});

it('counts neither a repeated tick nor a chapter outside the plan', () => {
  expect(standingOf(gospels, ['MAT.1', 'MAT.1', 'GEN.1']).read).toBe(1);
});

it('is done with the last tick, and active again without it', () => {
  const done = withChaptersMarked(started, gospels, chapterKeysOf(gospels), true);
  expect(done).toMatchObject({ status: 'done', lastKey: 'JHN.21' });
  expect(withChaptersMarked(done, gospels, ['JHN.21'], false)).toMatchObject({
    status: 'active',
    lastKey: 'JHN.20',
  });
});

it('works the status out again from merged ticks', () => {
  const ruth = customPlanSchema.validate({
    id: 'p',
    title: 'Ruth',
    bookCodes: ['RUT'],
    dayCount: 2,
  });
  const merged = { ...started, planId: 'p', readKeys: ['RUT.1', 'RUT.2', 'RUT.3', 'RUT.4'] };
  expect(settleProgress(merged, ruth.value).status).toBe('done');
  expect(settleProgress(merged)).toBe(merged);
  expect(settleProgress({ ...started, status: 'done' }).status).toBe('active');
  expect(settleProgress({ ...started, status: 'stopped' }).status).toBe('stopped');
});

it('gives a plan of one’s own no empty days, and the chapters of its canon', () => {
  const daniel = { id: 'p', title: 'Daniel', bookCodes: ['DAN'], dayCount: 40, updatedAt: '' };
  expect(planOfCustom({ ...daniel, canonSize: 66 }).days).toHaveLength(12);
  expect(planOfCustom({ ...daniel, canonSize: 73 }).days).toHaveLength(14);
});

it('names a day’s chapters in runs', () => {
  const chapters = gospels.days.flatMap((day) => day.chapters);
  expect(chaptersLabel([chapters[23]!, ...chapters.slice(25, 29)], 'pt')).toBe(
    'Mateus 24; Mateus 26–28; Marcos 1',
  );
});
