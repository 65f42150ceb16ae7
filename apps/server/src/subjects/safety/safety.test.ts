import { expect, test } from 'vitest';
import { addGroup, addPerson, befriend, communityOf } from '../groups/testing/people';
import { feedOf, refused, share } from '../groups/testing/people';
import { describeServer } from '../../testing';

describeServer(
  'safety',
  (server) => {
    test("blocking hides a person's notes and replies from the blocker alone, until undone", async () => {
      const { id, path, owner, members } = await addGroup(server(), 2);
      const [rude, hurt] = members as [any, any];
      const kind = await share(owner, id);
      const unkind = await share(rude, id);
      await rude.put(`${kind.replies}/r1`, { body: 'Unkind' });
      const { cursor } = (await hurt.get(path)).body;

      await hurt.put(`/blocks/${rude.id}`);
      expect(await feedOf(hurt, id)).toMatchObject([
        { id: kind.id, replyCount: 0, activity: kind.activity },
      ]);
      expect((await hurt.get(kind.replies)).body.items).toEqual([]);
      expect((await hurt.get(`/notes/${unkind.id}`)).status).toBe(404);
      expect((await hurt.get(`${path}/changes?after=${cursor}`)).body.reset).toBe(true);
      expect(await feedOf(owner, id)).toHaveLength(2);

      await hurt.delete(`/blocks/${rude.id}`);
      expect(await feedOf(hurt, id)).toHaveLength(2);
    });

    test('blocking ends a friendship and stops requests, without the sender noticing', async () => {
      const { path, owner: rude } = await addGroup(server(), 0);
      const hurt = await addPerson(server());
      await befriend(rude, hurt);
      await rude.put(`${path}/invitations/${hurt.id}`);
      await hurt.put(`/blocks/${rude.id}`);
      for (const address of [
        { code: (await communityOf(hurt)).friendCode },
        { email: hurt.email },
      ]) {
        expect((await rude.post('/friends/requests', address)).body).toEqual({ status: 'pending' });
      }
      const quiet = { friends: [], incoming: [], invitations: [] };
      expect(await communityOf(hurt)).toMatchObject({ ...quiet, blocked: [{ id: rude.id }] });
      const code = (await communityOf(rude)).friendCode;
      expect(await hurt.post('/friends/requests', { code })).toMatchObject(
        refused(409, 'blocked-by-you'),
      );
      await hurt.delete(`/blocks/${rude.id}`);
      expect(await communityOf(hurt)).toMatchObject({ ...quiet, blocked: [] });
    });

    test('a note in another group cannot be copied into a report', async () => {
      const [ours, theirs] = [await addGroup(server(), 0), await addGroup(server(), 0)];
      const { shareId } = await share(theirs.owner, theirs.id);
      const report = { kind: 'note', groupId: ours.id, shareId, reason: 'other' };
      expect((await ours.owner.post('/reports', report)).status).toBe(404);
    });

    test("anyone can read the operator's contact", async () => {
      expect((await server().get('/contact')).body).toEqual({ contact: 'office@example.org' });
    });
  },
  { settings: { OPERATOR_CONTACT: 'office@example.org' } },
);
