import { expect, test } from 'vitest';
import { describeServer } from '../../../testing';
import { addGroup, feedOf, refused, share } from '../testing/people';

const question = { text: 'Why wait?', under: '', rival: 0 };

describeServer(
  'replies and answers',
  (server) => {
    async function study() {
      const group = await addGroup(server(), 2);
      const note = await share(group.owner, group.id, {
        body: '1. Why wait?',
        asksQuestions: true,
      });
      const thread = async (reader, query = '') =>
        (await reader.get(`${group.path}/shares/${note.shareId}/thread?${query}`)).body;
      return { ...group, note, thread, first: `${note.replies}/first` };
    }

    test('a post counts the people who answered, and not those who only replied', async () => {
      const { id, owner, members, note } = await study();
      for (const n of [1, 2])
        await members[0].put(`${note.replies}/a${n}`, { body: 'Hope', question });
      await members[1].put(`${note.replies}/r`, { body: 'Thanks' });
      expect(await feedOf(owner, id)).toMatchObject([
        { asksQuestions: true, answeredBy: 1, replyCount: 3 },
      ]);
      expect((await members[0].get('/account/export')).body.replies).toMatchObject([
        { question },
        { question },
      ]);
    });

    test('an edit is not undone by a late request, and revives nothing', async () => {
      const { owner, member, first, thread } = await study();
      await member.put(first, { body: 'One', question });
      await member.put(first, { body: 'Two', revision: 1 });
      await member.patch(first, { body: 'Three', revision: 2 });
      expect((await member.put(first, { body: 'One', question })).status).toBe(204);
      expect(await member.patch(first, { body: 'Two', revision: 1 })).toMatchObject(
        refused(409, 'edited-since'),
      );
      expect(await member.patch(first, { body: 'Casino', revision: 3 })).toMatchObject(
        refused(422, 'blocked-word'),
      );
      expect(await owner.patch(first, { body: 'Mine', revision: 9 })).toMatchObject(
        refused(403, 'author-only'),
      );
      expect((await thread(owner)).items).toMatchObject([{ body: 'Three', question, revision: 2 }]);
      await owner.delete(first);
      expect((await member.patch(first, { body: 'Four', revision: 3 })).status).toBe(404);
    });

    test('an Amen counts once, makes nothing unread, and leaves with its member', async () => {
      const { id, path, owner, member, first, thread } = await study();
      await owner.put(first, { body: 'Welcome' });
      const [before] = await feedOf(owner, id);
      await Promise.all([1, 2].map(() => member.put(`${first}/amen`)));
      const [after] = await feedOf(owner, id);
      expect(after.activity).toBe(before.activity);
      expect(after.threadVersion).toBeGreaterThan(before.threadVersion);
      const { items, cursor } = await thread(owner);
      expect(items).toMatchObject([{ amenCount: 1, saidAmen: false }]);
      await member.delete(`${path}/members/${member.id}`);
      expect((await thread(owner, `after=${cursor}`)).items).toMatchObject([{ amenCount: 0 }]);
    });

    test('nobody replies, edits or says Amen under the words of one who has blocked them', async () => {
      const { owner, member, members, note, first } = await study();
      await member.put(first, { body: 'One' });
      await members[1].put(`${note.replies}/other`, { body: 'Two' });
      await owner.put(`/blocks/${member.id}`);
      const closed = refused(403, 'closed-to-replies');
      expect(await member.put(`${note.replies}/new`, { body: 'More' })).toMatchObject(closed);
      expect(await member.patch(first, { body: 'More', revision: 1 })).toMatchObject(closed);
      expect(await member.put(`${note.replies}/other/amen`)).toMatchObject(closed);
      expect((await member.delete(first)).status).toBe(204);
    });

    test('only a post of the group itself can be pinned', async () => {
      const [{ path, owner, member, note }, other] = [await study(), await study()];
      await owner.put(`${path}/pin`, { shareId: note.shareId });
      expect((await owner.put(`${path}/pin`, { shareId: other.note.shareId })).status).toBe(404);
      expect((await member.get(path)).body.pinnedShareId).toBe(note.shareId);
    });
  },
  { settings: { BLOCKED_WORDS: 'casino' } },
);
