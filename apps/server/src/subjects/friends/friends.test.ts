import { expect, test } from 'vitest';
import { addPerson, befriend, communityOf, feedOf, refused, share } from '../groups/testing/people';
import { describeServer } from '../../testing';

describeServer('friends', (server) => {
  const two = () => Promise.all([addPerson(server(), 'Asker'), addPerson(server(), 'Asked')]);

  test('a request by code is accepted; to oneself, twice or to a friend it is refused', async () => {
    const [asker, asked] = await two();
    const code = (await communityOf(asked)).friendCode.toLowerCase();
    const ask = () => asker.post('/friends/requests', { code });
    for (const own of [{ code }, { email: asked.email.toUpperCase() }]) {
      expect(await asked.post('/friends/requests', own)).toMatchObject(refused(422, 'own-address'));
    }
    expect((await ask()).body).toEqual({ status: 'pending' });
    expect(await ask()).toMatchObject(refused(409, 'already-asked'));

    const [request] = (await communityOf(asked)).incoming;
    expect((await asker.post(`/friends/requests/${request.id}/accept`)).status).toBe(404);
    await asked.post(`/friends/requests/${request.id}/accept`);
    expect(await communityOf(asker)).toMatchObject({ friends: [{ id: asked.id }], outgoing: [] });
    expect(await ask()).toMatchObject(refused(409, 'already-friends'));
  });

  test('requests that cross, also at the same moment, make one friendship', async () => {
    for (let round = 0; round < 5; round++) {
      const [first, second] = await two();
      const code = (await communityOf(first)).friendCode;
      const replies = await Promise.all([
        first.post('/friends/requests', { email: second.email }),
        second.post('/friends/requests', { code }),
      ]);
      expect(replies.map(({ body }) => body.status).sort()).toEqual(['accepted', 'pending']);
      for (const person of [first, second]) {
        const one = { length: 1 };
        const community = await communityOf(person);
        expect(community).toMatchObject({ friends: one, groups: one, incoming: [], outgoing: [] });
      }
    }
  });

  test('by email, the sender sees the same for no account, any account and a refusal', async () => {
    const sender = await addPerson(server());
    const [verified, declining] = await two();
    const unverified = await addPerson(server(), 'New', false);
    const people = [verified, unverified, declining];
    const emails = ['nobody@example.org', ...people.map(({ email }) => email)];
    const views = [];
    for (const email of emails) {
      const first = await sender.post('/friends/requests', { email });
      for (const { id } of (await communityOf(declining)).incoming) {
        await declining.post(`/friends/requests/${id}/decline`);
      }
      const again = await sender.post('/friends/requests', { email: ` ${email.toUpperCase()}` });
      const listed = (await communityOf(sender)).outgoing.at(-1);
      views.push([first.status, first.body, again.status, again.body, Object.keys(listed)]);
    }
    expect(views).toEqual(emails.map(() => views[0]));
    const reached = await Promise.all(people.map(communityOf));
    expect(reached.map(({ incoming }) => incoming.length)).toEqual([1, 0, 0]);
  });

  test('no request to a friend stays pending, whether or not their address is confirmed', async () => {
    const [sender, friend] = [await addPerson(server()), await addPerson(server(), 'New', false)];
    const byEmail = () => sender.post('/friends/requests', { email: friend.email });
    await byEmail();
    await sender.post('/friends/requests', { code: (await communityOf(friend)).friendCode });
    await friend.post('/friends/requests', { email: sender.email });

    expect(await byEmail()).toMatchObject(refused(409, 'already-friends'));
    expect(await communityOf(sender)).toMatchObject({ outgoing: [], sendsMail: false });
  });

  test('deleting the account behind an address changes nothing for the sender', async () => {
    const [sender, leaver] = await two();
    await sender.post('/friends/requests', { email: leaver.email });
    const before = (await communityOf(sender)).outgoing;
    expect(before).toMatchObject([{ to: `${leaver.email.slice(0, 4)}…@example.org` }]);
    expect((await leaver.delete('/account')).status).toBe(204);
    expect((await communityOf(sender)).outgoing).toEqual(before);
  });

  test('a request by email waits until the address is verified', async () => {
    const [sender, late] = [await addPerson(server()), await addPerson(server(), 'Late', false)];
    await sender.post('/friends/requests', { email: late.email });
    const [{ id }] = (await communityOf(sender)).outgoing;
    expect((await late.post(`/friends/requests/${id}/accept`)).status).toBe(404);
    expect((await late.post('/friends/requests', { email: sender.email })).body.status).toBe(
      'pending',
    );

    const { db } = server().context;
    await db.updateTable('users').set({ email_verified: 1 }).where('id', '=', late.id).execute();
    expect((await late.post(`/friends/requests/${id}/accept`)).status).toBe(204);
    expect(await communityOf(late)).toMatchObject({ friends: { length: 1 }, outgoing: [] });
  });

  test('a note shared with a friend goes when the friendship does', async () => {
    const [author, friend] = await two();
    const pairId = await befriend(author, friend);
    const note = await share(author, pairId);
    expect(await feedOf(friend, pairId)).toMatchObject([{ id: note.id }]);
    expect((await friend.get('/groups')).body.items).toEqual([]);
    for (const path of ['', `/members/${friend.id}`, `/notes/${note.id}`]) {
      expect((await friend.delete(`/groups/${pairId}${path}`)).status).toBe(403);
    }

    await friend.delete(`/friends/${author.id}`);
    expect((await friend.get(`/groups/${pairId}/feed`)).status).toBe(403);
    expect((await author.get(`/notes/${note.id}`)).body.sharedGroupIds).toEqual([]);
    expect((await communityOf(author)).friends).toEqual([]);
  });

  test('a renewed friend code replaces the old one', async () => {
    const [asker, asked] = await two();
    const code = (await communityOf(asked)).friendCode;
    await asked.post('/friends/code');
    expect(await asker.post('/friends/requests', { code })).toMatchObject(
      refused(404, 'unknown-code'),
    );
  });
});
