import { exportedCollections } from '@notebook/model';
import { jpegOf } from '@notebook/model/testing';
import { expect, test } from 'vitest';
import { naming } from '../../testing';
import { describeAccounts } from '../auth/testing/describeAccounts';
import { addGroup, addPerson, befriend, share } from '../groups/testing/people';

/** Tables that name no user for long. A new table joins this list, or the life lived below. */
const impersonal =
  /^(kysely_.*|theme.*|catalogue.*|rate_limits|loose_files|closed_accounts|sign_up_codes|provider_attempts|spent_tokens|revocations|share_removals|restores|push_state|push_outbox)$/;

describeAccounts('the account', (world) => {
  async function tablesNaming(traces: RegExp) {
    const tables = [...(await world.server.backUp())];
    return tables.filter(([, rows]) => traces.test(JSON.stringify(rows))).map(([name]) => name);
  }

  /** A user with a row in every table that can name one. */
  async function fullLife() {
    const { server, mailbox } = world;
    const user = await server.signUp({ displayName: 'Trace of a name' });
    await server.post('/auth/verify-email', { token: (await mailbox.take(user.email)).token });
    await server.post('/auth/request-password-reset', { email: user.email });
    await mailbox.take(user.email);
    await user.post('/account/methods', await world.appleProof({ sub: `trace-${user.id}` }));

    const group = await addGroup(server);
    await user.post('/groups/join', { inviteCode: group.inviteCode });
    await user.write('/speakers/s1', { name: 'Trace of a speaker' });
    const own = await share(user, group.id, { body: 'Trace of a note', speakerIds: ['s1'] }, 'n1');
    await user.write('/noteVersions/v1', { noteId: 'n1', body: 'Trace of old', reason: 'sitting' });
    await user.write('/notes/pictured', naming('p1'));
    await user.put('/attachments/p1', jpegOf(4, 3));
    const takedown = { id: 't1', owner_id: user.id, note_id: 'pictured' };
    const { db } = server.context;
    await db.insertInto('takedowns').values(takedown).execute();
    await db.insertInto('runs').values({ owner_id: user.id, run: 'old', last_seq: 1 }).execute();
    const suspended = { token_hash: 'old', user_id: user.id, expires_at: 1 };
    await db.insertInto('suspended_sessions').values(suspended).execute();
    const refill = { includes: ['9-lost'], copyOf: null };
    const op = { opId: 'refill', collection: 'lists', docId: 'l1', op: 'delete', refill };
    await user.post('/changes', { ops: [op] });
    const others = await share(group.member, group.id);
    await user.put(`${others.replies}/r1`, { body: 'Trace of a reply' });
    await user.put(`${others.replies}/r1/amen`);
    await user.put(`${group.path}/prayers/p1`, { body: 'Trace of a prayer' });
    await user.put(`${group.path}/prayers/p1/prayed`);
    await user.put(`${group.path}/notifications`, { level: 'replies' });
    await user.put('/push-subscriptions/expo', { token: 'ExponentPushToken[a]' });
    const report = { kind: 'note', groupId: group.id, reason: 'spam' };
    await group.member.post('/reports', { ...report, shareId: own.shareId });
    await user.post('/reports', { ...report, shareId: others.shareId });

    const [friend, stranger] = [await addPerson(server), await addPerson(server)];
    const owned = (await user.post('/groups', { name: 'Thursday group' })).body;
    await group.member.post('/groups/join', { inviteCode: owned.inviteCode });
    await user.post('/groups', { name: 'Trace of a lonely group' });
    await befriend(user, friend);
    await user.put(`/groups/${owned.id}/invitations/${friend.id}`);
    await user.post('/friends/code');
    await user.post('/friends/requests', { email: 'nobody@example.org' });
    await stranger.post('/friends/requests', { email: user.email });
    await user.put(`/blocks/${group.owner.id}`);
    await group.member.put(`/blocks/${user.id}`);
    await group.member.delete(`/blocks/${user.id}`);
    return { user, heir: group.member, owned };
  }

  test('after deletion no row of any table names the user', async () => {
    const { user, heir, owned } = await fullLife();
    const traces = new RegExp(`${user.id}|${user.email}|Trace of`);
    const personal = (await tablesNaming(/^/)).filter((name) => !impersonal.test(name));
    expect(await tablesNaming(traces)).toEqual(personal);

    expect((await user.delete('/account')).status).toBe(204);
    await expect.poll(() => tablesNaming(traces), { timeout: 9000 }).toEqual([]);
    expect((await heir.get(`/groups/${owned.id}`)).body.ownerId).toBe(heir.id);
  });

  test('a device that keeps writing through a deletion leaves nothing behind', async () => {
    const user = await world.server.signUp();
    const writes = Array.from({ length: 30 }, (_, at) =>
      at === 10 ? user.delete('/account') : user.write(`/notes/n${at}`, { title: 'Late' }),
    );
    for (const { status } of await Promise.all(writes)) expect(status).toBeLessThan(500);
    expect((await user.write('/notes/again', { title: 'Late' })).status).toBe(401);
    expect(await tablesNaming(new RegExp(user.id))).toEqual([]);
  });

  test("the export holds each of the user's documents once, and nobody else's", async () => {
    const { id: groupId, owner, member } = await addGroup(world.server);
    await share(member, groupId, { title: "Someone else's" });
    await share(owner, groupId, {}, 'shared');
    await owner.write('/notes/deleted', { deletedAt: new Date().toISOString() });
    const ids = Array.from({ length: 250 }, (_, at) => `note-${at}`);
    const upsert = {
      collection: 'notes',
      op: 'upsert',
      baseRev: null,
      payload: { body: 'Oração' },
    };
    const ops = ids.map((id) => ({ ...upsert, opId: id, docId: id }));
    await owner.post('/changes', { head: null, ops });

    const { body } = await owner.get('/account/export');
    expect(Object.keys(body)).toEqual([
      'format',
      'version',
      'exportedAt',
      'leavesOut',
      'user',
      ...exportedCollections,
      'replies',
      'prayers',
    ]);
    expect(body.notes.map(({ id }) => id).sort()).toEqual([...ids, 'shared'].sort());
    expect(body.notes).toContainEqual((await owner.get('/notes/shared')).body);
    expect(body.notes.at(-1)).toMatchObject({ ownerId: owner.id, sharedGroupIds: [groupId] });
  });
});
