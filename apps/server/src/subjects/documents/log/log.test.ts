import { expect, test } from 'vitest';
import { describeServer, opFor } from '../../../testing';

describeServer('the log of writes', (server) => {
  const write = async (user, device, op) =>
    (await user.post('/changes', { device, head: null, ops: [op] })).body.results[0];

  async function save(user, times, rev = null) {
    for (let at = 0; at < times; at++) {
      ({ rev } = await write(user, 'phone', opFor('notes/a', { body: `${at}` }, rev)));
    }
    return rev;
  }

  test("does not grow with saves, yet knows every revision and each device's last op", async () => {
    const user = await server().signUp();
    const unanswered = opFor('notes/a', { body: 'From the tablet' });
    const first = await write(user, 'tablet', unanswered);
    const rev = await save(user, 40, first.rev);

    const rowsIn = (table) =>
      server().context.db.selectFrom(table).selectAll().where('owner_id', '=', user.id).execute();
    expect((await rowsIn('applied_ops')).length).toBeLessThan(12);
    expect(await rowsIn('runs')).toEqual([]);
    expect(await write(user, 'tablet', unanswered)).toMatchObject({ applied: true, rev });
    expect((await user.get(`/changes?head=${first.rev}`)).status).toBe(200);
  });

  test('tells a lost revision from the one that took its number after a restore', async () => {
    const user = await server().signUp();
    const kept = await save(user, 2);
    const backup = await server().backUp();
    const lost = await save(user, 2, kept);
    await server().restore(backup);
    const later = await save(user, 5, kept);

    const { body } = await user.post('/changes/known', { revs: [kept, lost, later], opIds: [] });
    expect(body.revs).toEqual([kept, later]);
    expect((await user.get(`/changes?head=${lost}`)).body.code).toBe('unknown-head');
  });
});
