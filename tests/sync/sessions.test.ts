import { startTestServer } from '@notebook/server/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runSession } from './sessions/runSession';

let server, account, emptyAccount;
beforeAll(async () => {
  server = await startTestServer();
  account = await server.signUp();
  emptyAccount = await server.backUp();
});
afterAll(() => server.close());

async function sessionsOf(kind, count) {
  const outcomes = [];
  for (let seed = 1; seed <= count; seed++) {
    await server.restore(emptyAccount);
    outcomes.push(await runSession(server, account, kind, seed));
  }
  return outcomes;
}

test.each(['typo, offline', 'typo, online', 'alternating appends'])(
  'no sentence is repeated and no word broken in 20 sessions of %s',
  async (kind) => {
    const outcomes = await sessionsOf(kind, 20);
    expect(outcomes.filter(({ isRepeated, missing }) => isRepeated || missing.length > 0)).toEqual(
      [],
    );
  },
);

test('typing at once in one sentence breaks no word, and what it repeats is marked', async () => {
  const outcomes = await sessionsOf('typing at once', 20);
  expect(outcomes.flatMap(({ missing }) => missing)).toEqual([]);
  expect(outcomes.filter(({ isRepeated, isMarked }) => isRepeated && !isMarked)).toEqual([]);
});
