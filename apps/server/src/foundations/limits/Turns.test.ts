import { expect, onTestFinished, test, vi } from 'vitest';
import { sliceLimits, Turns } from './Turns';

test("slices are short for a second after another's request, unless that is long work too", async () => {
  const now = vi.spyOn(performance, 'now').mockReturnValue(5000);
  onTestFinished(() => now.mockRestore());
  const turns = new Turns();
  const isShort = () => turns.sliceLimitsFor('importer') === sliceLimits;
  await turns.start('importer');
  expect(isShort()).toBe(false);
  await turns.start('exporter');
  expect(isShort()).toBe(true);
  await turns.slice('exporter', async () => {});
  expect(isShort()).toBe(false);

  for (const account of ['typist', 'exporter', 'importer']) await turns.start(account);
  await turns.slice('exporter', async () => {});
  now.mockReturnValue(5999);
  expect(isShort()).toBe(true);
  now.mockReturnValue(6000);
  expect(isShort()).toBe(false);
});
