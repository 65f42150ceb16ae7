import { SyncEngine } from '@notebook/client';
import { collections, takeLater } from '@notebook/model';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { Reconciler } from '../../packages/client/src/replica/Reconciler';
import { HttpPhotoService } from '../../packages/client/src/services/http/HttpPhotoService';
import { Fuzzer } from './fuzzer/Fuzzer';

let fuzzer;
beforeAll(async () => void (fuzzer = await Fuzzer.start()));
afterAll(() => fuzzer.close());

test.each(Array.from({ length: 20 }, (_, index) => index + 1))(
  'every promise holds with seed %i',
  (seed) => fuzzer.run(seed),
);

describe('seeds that once failed', () => {
  test('a kill while an overlong note is divided makes its second part once', () =>
    fuzzer.run(1225));
  test('an overlong note that comes back from a delete is divided', () => fuzzer.run(8219));
  test('an unanswered upload doubles nothing after keeping the notes and joining again', () =>
    fuzzer.run(5290));
});

describe('the fuzzer notices', () => {
  afterEach(() => vi.restoreAllMocks());

  async function runSeeds(step) {
    for (let count = 1; count <= 40; count++) await fuzzer.run(count * step);
  }

  test('a merge in which the later body wins', async () => {
    vi.spyOn(collections.notes.merge, 'body').mockImplementation(takeLater);
    await expect(runSeeds(1)).rejects.toThrow(/^Lost/);
  });

  test("a merge in which the later list's items win", async () => {
    vi.spyOn(collections.lists.merge, 'items').mockImplementation(takeLater);
    await expect(runSeeds(1)).rejects.toThrow(/^Lost/);
  });

  test('a sign-out that takes an empty queue for proof', async () => {
    vi.spyOn(SyncEngine.prototype, 'confirm').mockResolvedValue(true);
    await expect(runSeeds(10)).rejects.toThrow(/^Lost/);
  });

  test('a device that never sends a photo again', async () => {
    vi.spyOn(HttpPhotoService.prototype, 'missing').mockResolvedValue([]);
    await expect(runSeeds(1)).rejects.toThrow(/^Lost photo/);
  });

  test("a refill that ignores the past of the server's copy", async () => {
    const { answered } = Reconciler.prototype;
    vi.spyOn(Reconciler.prototype, 'answered').mockImplementation(function (name, id, current, ok) {
      answered.call(this, name, id, { ...current, refill: undefined }, ok);
    });
    await expect(runSeeds(1)).rejects.toThrow(/^Undone/);
  });

  test("a device that takes its own upload for someone else's", async () => {
    const { answered } = Reconciler.prototype;
    vi.spyOn(Reconciler.prototype, 'answered').mockImplementation(function (name, id, current, ok) {
      answered.call(this, name, id, current, ok && Boolean(this.records.get(name, id).lostBase));
    });
    await expect(runSeeds(5)).rejects.toThrow(/^Doubled/);
  });
});
