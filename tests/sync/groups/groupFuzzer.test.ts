import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { groups } from '../../../apps/server/src/subjects/groups';
import { GroupFuzzer } from './GroupFuzzer';

let fuzzer;
beforeAll(async () => void (fuzzer = await GroupFuzzer.start()));
afterAll(() => fuzzer.close());

test.each([1, 2, 3, 4, 5, 6])('every promise to a group holds with seed %i', (seed) =>
  fuzzer.run(seed),
);

describe('the group fuzzer notices', () => {
  const { afterRestore } = groups;
  afterEach(() => vi.restoreAllMocks());

  async function runSeeds() {
    for (let seed = 1; seed <= 40; seed++) await fuzzer.run(seed);
  }

  test('a restore that revives shares', async () => {
    vi.spyOn(groups, 'afterRestore').mockResolvedValue();
    await expect(runSeeds()).rejects.toThrow(/^Leaked/);
  });

  test('a restore that deletes replies', async () => {
    vi.spyOn(groups, 'afterRestore').mockImplementation(async (tx, files) => {
      await afterRestore(tx, files);
      await tx.deleteFrom('replies').execute();
    });
    await expect(runSeeds()).rejects.toThrow(/^Lost reply/);
  });
});
