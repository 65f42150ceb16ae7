import { expect, test } from 'vitest';
import { describeServer } from '../../testing';

const rule = { name: 'guess', max: 3, windowMs: 60_000 };
let now = Date.now();

describeServer(
  'a rate limit',
  (server) => {
    test('admits its maximum across instances, until its window ends', async () => {
      const instances = [server(), await server().startInstance()];
      for (const at of [0, 1, 0]) await instances[at].context.limits.take(rule, 'a');
      const { limits } = instances[1].context;
      await expect(limits.take(rule, 'a')).rejects.toMatchObject({
        status: 429,
        details: { retryAfter: 60 },
      });
      await limits.take(rule, 'another key');
      now += 60_000;
      await limits.take(rule, 'a');
    });

    test('holds against attempts made all at once', async () => {
      const attempts = Array.from({ length: 12 }, () => server().context.limits.take(rule, 'b'));
      const outcomes = await Promise.allSettled(attempts);
      expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
    });

    test('does not count what was given back', async () => {
      const { limits } = server().context;
      for (let attempt = 0; attempt < 5; attempt++) {
        await expect(limits.take(rule, 'c')).resolves.toBeUndefined();
        await limits.giveBack(rule, 'c');
      }
    });
  },
  { settings: { RATE_LIMIT: 'on' }, clock: { now: () => now } },
);
