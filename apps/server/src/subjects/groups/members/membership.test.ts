import { expect, test, vi } from 'vitest';
import { describeServer } from '../../../testing';
import { removeFromCommunity } from '../../account/communityChanges';
import { addGroup, addPerson, befriend, communityOf } from '../testing/people';
import { feedOf, refused, share } from '../testing/people';

describeServer('membership', (server) => {
  const deleteAccount = (id: string) =>
    server().context.transaction(async (tx) => {
      await removeFromCommunity(tx, server().context, id);
      await tx.deleteFrom('users').where('id', '=', id).execute();
    });

  test('a sloppily typed code joins the group once, and only the owner is told the code', async () => {
    const { id, inviteCode, owner, path } = await addGroup(server(), 0);
    const reader = await addPerson(server());
    const typed = ` ${inviteCode.toLowerCase().replace(/0/g, 'o').split('').join(' ')}`;
    expect((await reader.post('/groups/preview', { inviteCode: typed })).body).toEqual({
      name: 'Wednesday group',
      ownerName: 'Leader',
      memberCount: 1,
      joinedId: null,
    });
    const joins = await Promise.all([1, 2].map(() => reader.post('/groups/join', { inviteCode })));
    for (const { body } of joins) {
      expect(body).toMatchObject({ id, ownerId: owner.id, inviteCode: null, memberCount: 2 });
    }
    expect((await owner.get(path)).body.inviteCode).toBe(inviteCode);
  });

  test.each([{}, { name: '  ' }, { name: 'x'.repeat(61) }, { name: 'Ours', ownerId: 'u1' }])(
    'a group of %j is refused',
    async (body) => {
      const reply = await (await addPerson(server())).post('/groups', body);
      expect(reply).toMatchObject(refused(400, 'invalid-request'));
    },
  );

  test('removal ends access, renews the code, and takes the notes and replies along', async () => {
    const { id, path, inviteCode, owner, member } = await addGroup(server());
    const kept = await share(owner, id);
    const taken = await share(member, id);
    await member.put(`${kept.replies}/r1`, { body: 'Amen' });
    const { cursor } = (await member.get('/changes')).body;
    const { messages } = await member.listen();

    await owner.delete(`${path}/members/${member.id}`);
    await owner.patch(path, { name: 'Thursday group' });
    await member.write('/tags/t1', { name: 'A last signal, to wait for' });

    expect(await member.get(`${path}/feed`)).toMatchObject(refused(403, 'no-access'));
    expect(await member.get(`/notes/${kept.id}`)).toMatchObject(refused(403, 'no-access'));
    expect(await feedOf(owner, id)).toMatchObject([{ id: kept.id, replyCount: 0 }]);
    expect((await member.get(`/changes?after=${cursor}`)).body.changes[0]).toMatchObject({
      docId: taken.id,
      doc: { sharedGroupIds: [] },
    });
    const again = await member.post('/groups/join', { inviteCode });
    expect(again).toMatchObject(refused(404, 'unknown-code'));
    await vi.waitFor(() => expect(messages).toHaveLength(3), 10_000);
    expect(messages.map(({ type }) => type)).toEqual(['account', 'social', 'account']);
  });

  test('leaving keeps the code, and an owner who leaves is followed by the longest-standing', async () => {
    const { path, inviteCode, owner, members } = await addGroup(server(), 3);
    await members[0]!.delete(`${path}/members/${members[0]!.id}`);
    await members[0]!.post('/groups/join', { inviteCode });
    await owner.delete(`${path}/members/${owner.id}`);
    expect((await members[1]!.get(path)).body).toMatchObject({
      ownerId: members[1]!.id,
      inviteCode,
    });
  });

  test('when the owner and the next in line all go at once, the one who stays owns it', async () => {
    for (let round = 0; round < 3; round++) {
      const { id, path, owner, members } = await addGroup(server(), 4);
      await share(members[1]!, id);
      await Promise.all([
        ...[owner, members[1]!].map((leaver) => leaver.delete(`${path}/members/${leaver.id}`)),
        ...[members[0]!, members[2]!].map((leaver) => deleteAccount(leaver.id)),
      ]);
      expect((await members[3]!.get(`${path}/members`)).body.members).toMatchObject([
        { id: members[3]!.id, role: 'owner' },
      ]);
    }
  });

  test('when everyone leaves at once, the group is deleted', async () => {
    const { id, path, owner, members } = await addGroup(server(), 4);
    const replies = await Promise.all(
      [owner, ...members].map((leaver) => leaver.delete(`${path}/members/${leaver.id}`)),
    );
    expect(replies.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204]);
    const left = server().context.db.selectFrom('groups').select('id').where('id', '=', id);
    expect(await left.execute()).toEqual([]);
  });

  test('removing someone while they write and share leaves nothing of theirs behind', async () => {
    const { id, path, owner, member } = await addGroup(server());
    const note = await share(member, id);
    await member.write('/notes/second', { title: 'Second' });
    const [written, removed] = await Promise.all([
      member.write(`/notes/${note.id}`, { title: 'Edited' }, note.rev),
      owner.delete(`${path}/members/${member.id}`),
      member.put(`${path}/notes/second`),
    ]);
    expect([written.body.applied, removed.status]).toEqual([true, 204]);
    expect(await feedOf(owner, id)).toEqual([]);
  });

  test('a group that is handed over obeys only its new owner', async () => {
    const { path, owner, member } = await addGroup(server());
    const outsider = await addPerson(server());
    expect((await owner.put(`${path}/owner`, { userId: outsider.id })).status).toBe(404);
    await owner.put(`${path}/owner`, { userId: member.id });
    expect(await owner.delete(path)).toMatchObject(refused(403, 'owner-only'));
    expect((await member.patch(path, { name: 'Ours now' })).status).toBe(204);
  });

  test("deleting a group clears it from every member's notes", async () => {
    const { id, path, owner, member } = await addGroup(server());
    const note = await share(member, id);
    const { cursor } = (await member.get('/changes')).body;
    await owner.delete(path);
    expect((await member.get(`/changes?after=${cursor}`)).body.changes).toMatchObject([
      { docId: note.id, rev: note.rev, doc: { sharedGroupIds: [] } },
    ]);
    expect((await communityOf(member)).groups).toEqual([]);
  });

  test('only a friend can be invited, and joins only by accepting', async () => {
    const { id, path, owner } = await addGroup(server(), 0);
    const friend = await addPerson(server());
    const invitation = `${path}/invitations/${friend.id}`;
    expect(await owner.put(invitation)).toMatchObject(refused(403, 'not-a-friend'));
    await befriend(owner, friend);
    await owner.put(invitation);
    expect((await communityOf(friend)).invitations).toMatchObject([{ groupId: id }]);
    expect((await friend.get(`${path}/feed`)).status).toBe(403);

    await friend.delete(invitation);
    expect((await friend.post(`${path}/accept`)).status).toBe(403);
    await owner.put(invitation);
    expect((await friend.post(`${path}/accept`)).body.memberCount).toBe(2);
    expect((await communityOf(friend)).invitations).toEqual([]);
  });
});

describeServer(
  'guessing codes',
  (server) => {
    test('after ten wrong codes of any kind, even the right one is refused', async () => {
      const { inviteCode } = await addGroup(server(), 0);
      const guesser = await addPerson(server());
      for (let guess = 0; guess < 10; guess++) {
        const reply = await (guess % 2
          ? guesser.post('/groups/preview', { inviteCode: `0000000${guess}` })
          : guesser.post('/friends/requests', { code: 'no code at all' }));
        expect(reply.status).toBe(404);
      }
      expect((await guesser.post('/groups/join', { inviteCode })).status).toBe(429);
      const neighbour = await addPerson(server());
      expect((await neighbour.post('/groups/join', { inviteCode })).status).toBe(200);
    });
  },
  { settings: { RATE_LIMIT: 'on' } },
);
