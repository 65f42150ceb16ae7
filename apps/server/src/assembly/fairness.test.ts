import { sql } from 'kysely';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { deleteAccount, finishErasing } from '../subjects/account';
import { addGroup } from '../subjects/groups/testing/people';
import { describeServer } from '../testing/describeServer';
import { opFor, pullAll, push } from '../testing/ops';
import { sqliteFileIn } from '../foundations/db';

const notes = (count: number, payload: object | null = {}, prefix = 'n') =>
  Array.from({ length: count }, (_, at) => opFor(`notes/${prefix}${at}`, payload));

describeServer('one account among others', (server) => {
  const countOf = async ({ id }) => {
    const rows = server().context.db.selectFrom('documents').where('owner_id', '=', id);
    return (await rows.select('id').execute()).length;
  };

  /** An upload of 8 MB whose signal is lost after the headers. */
  async function stall(user) {
    const authorization = `Bearer ${user.token}`;
    const headers = { authorization, 'content-type': 'application/json', 'content-length': 7.99e6 };
    const upload = request(`${user.url}/api/changes`, { method: 'POST', headers });
    upload.on('error', () => {}).flushHeaders();
    await once(server().app.server, 'request');
    return upload;
  }

  test('past 32 MB under way it is told to wait, and nobody else is', async () => {
    const [user, other] = [await server().signUp(), await server().signUp()];
    const long = { body: 'a'.repeat(90_000) };
    const stalled = [await stall(user), await stall(user), await stall(user)];
    expect((await user.write('/notes/a', long)).status).toBe(200);
    stalled.push(await stall(user));
    await expect
      .poll(async () => (await user.write('/notes/b', long)).body)
      .toMatchObject({ code: 'rate-limited', retryAfter: 2 });
    expect((await other.write('/notes/b', long)).status).toBe(200);
    for (const upload of stalled) upload.destroy();
    await expect.poll(async () => (await user.write('/notes/c', long)).status).toBe(200);
  });

  test("another's save is answered in the middle of its large batches", async () => {
    const [user, other] = [await server().signUp(), await server().signUp()];
    const batches = ['a', 'b', 'c'].map((prefix) => push(user, ...notes(500, {}, prefix)));
    await expect.poll(() => countOf(user), { interval: 1, timeout: 9000 }).toBeGreaterThan(0);
    await other.write('/notes/a', {});
    expect(await countOf(user)).toBeLessThan(1500);
    await Promise.all(batches);
    expect(await countOf(user)).toBe(1500);
  });

  test('a batch written in slices keeps its order and cursor, and can be sent again', async () => {
    const user = await server().signUp();
    const batch = { ops: notes(120), after: null };
    const { body } = await user.post('/changes', batch);
    expect(body.results.map(({ opId }) => opId)).toEqual(batch.ops.map(({ opId }) => opId));
    const again = (await user.post('/changes', batch)).body;
    expect(again.results).toMatchObject(body.results.map(({ rev }) => ({ applied: true, rev })));
    expect(again.cursor).toBeUndefined();
    expect(await pullAll(user)).toMatchObject({ cursor: body.cursor, head: body.head });
  });

  test('its 33rd socket is refused until one closes', async () => {
    const user = await server().signUp();
    const open = await Promise.all(Array.from({ length: 32 }, () => user.listen()));
    expect(await (await user.listen()).closed).toBe(1013);
    expect((await (await server().signUp()).listen()).socket.readyState).toBe(1);
    open[0].socket.close();
    await expect.poll(async () => (await user.listen()).socket.readyState).toBe(1);
  });

  test('history of no note is refused, and so are unknown deletions past the limit', async () => {
    const user = await server().signUp();
    const stray = opFor('noteVersions/v', { noteId: 'none', reason: 'sitting' });
    const [{ rev }, { refusal }] = await push(user, opFor('notes/real', {}), stray);
    expect(refusal.code).toBe('not-found');
    const counter = server().context.db.updateTable('change_counters');
    await counter.set({ unknown_deletions: 9999 }).where('owner_id', '=', user.id).execute();
    expect(await push(user, ...notes(2, null), opFor('notes/real', null, rev))).toMatchObject([
      { applied: true },
      { applied: false, refusal: { code: 'unknown-deletion' } },
      { applied: true },
    ]);
    expect(await countOf(user)).toBe(2);
  });

  test('its 10,001st note in a group is refused, and other members still share', async () => {
    const { id, owner, member } = await addGroup(server());
    for (const user of [owner, member]) await push(user, ...notes(2));
    const share = (user, noteId) => user.put(`/groups/${id}/notes/${noteId}`);
    await share(member, 'n0');
    await sql`with recursive copies(at) as (select 1 union all select at + 1 from copies where at < 9999)
      insert into shares (id, note_id, group_id, owner_id, speaker_ids, speakers, hidden, shared_at, shared_seq, seq)
      select 'copy' || at, 'copy' || at, group_id, owner_id, speaker_ids, speakers, hidden, shared_at, shared_seq, seq
      from copies, shares where group_id = ${id}`.execute(server().context.db);
    expect((await share(member, 'n1')).body.code).toBe('too-many-shares');
    expect((await share(member, 'n0')).status).toBe(204);
    expect((await share(owner, 'n1')).status).toBe(204);
  });

  test('a large account ends at once, a sweep can finish erasing it, and the file shrinks', async () => {
    const user = await server().signUp();
    await push(user, ...notes(300, { body: 'a'.repeat(20_000) }));
    const { context } = server();
    const fileSize = () => statSync(sqliteFileIn(context.settings.DATA_DIR)).size;
    context.eraseDeleted();
    const before = context.databaseKind === 'sqlite' && fileSize();

    // As if the server were killed once it had answered.
    await deleteAccount({ ...context, background: { run() {} } }, user.id);
    expect(await countOf(user)).toBeGreaterThan(0);
    expect((await user.get('/notes')).status).toBe(401);
    const { email, password } = user;
    expect((await server().post('/auth/sign-in', { email, password })).body.token).toBeUndefined();
    expect((await (await server().signUp({ email })).get('/notes')).body.items).toEqual([]);

    await finishErasing(context);
    expect(await countOf(user)).toBe(0);
    const { rows } = await sql`select id from users where id = ${user.id}`.execute(context.db);
    expect(rows).toEqual([]);
    if (before) expect(fileSize()).toBeLessThan(before - 5_000_000);
  });
});
