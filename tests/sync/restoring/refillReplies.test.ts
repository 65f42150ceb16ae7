import { includesRevision } from '@notebook/model';
import { describeServer } from '@notebook/server/testing';
import { expect, test } from 'vitest';

describeServer('refills', (server) => {
  const send = (user, opId, refill, baseRev = null) => {
    const op = { opId, collection: 'notes', docId: 'n', op: 'upsert', payload: {} };
    return user.post('/changes', { ops: [{ ...op, baseRev, refill }] });
  };
  const resultOf = async (reply) => (await reply).body.results[0];
  const late = { includes: ['7-lost'], copyOf: '7-lost' };

  test("a late refill is told the copy's past, and what it equals until it is edited", async () => {
    const user = await server().signUp();
    const first = { includes: ['9-lost', '3-lost'], copyOf: '9-lost' };
    const { rev } = await resultOf(send(user, 'first', first));
    expect(await resultOf(send(user, 'late', late))).toMatchObject({
      applied: false,
      refill: { includes: ['9-lost'], copyOf: '9-lost' },
    });

    await send(user, 'edit', undefined, rev);
    await send(user, 'first', first);
    const { refill } = await resultOf(send(user, 'late', { includes: [rev] }));
    expect(refill).toEqual({ includes: ['9-lost', rev], copyOf: null });
  });

  test("it is told nothing of another account's, and cannot name a past without end", async () => {
    const [user, other] = [await server().signUp(), await server().signUp()];
    await send(other, 'first', { includes: ['9-lost'] });
    await send(user, 'plain', undefined);
    expect((await resultOf(send(user, 'late', late))).refill.includes).toEqual([]);
    const includes = Array.from({ length: 101 }, (_, at) => `${at}-lost`);
    expect((await send(user, 'long', { includes })).status).toBe(400);
  });

  test('a revision includes those before it, but none that a restore undid', async () => {
    const user = await server().signUp();
    const write = async (id) => (await user.write(`/notes/${id}`, {})).body.rev;
    await write('a');
    const backup = await server().backUp();
    const lost = [await write('b'), await write('c')];
    await server().restore(backup);
    const since = [await write('b'), await write('c'), await write('d')];

    expect(includesRevision([lost[1]], lost[0])).toBe(true);
    expect(includesRevision([lost[0]], lost[1])).toBe(false);
    expect(includesRevision(since, lost[0])).toBe(false);
  });
});
