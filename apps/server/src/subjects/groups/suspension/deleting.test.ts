import { dayInMs } from '@notebook/model';
import { expect, test } from 'vitest';
import { groups } from '..';
import { describeServer } from '../../../testing';
import { addGroup, addPerson, communityOf, feedOf, refused, share } from '../testing/people';

let daysAhead = 0;
const clock = { now: () => Date.now() + daysAhead * dayInMs };

describeServer(
  'deleting a shared note',
  (server) => {
    async function withReply() {
      const group = await addGroup(server());
      const note = await share(group.owner, group.id);
      await group.member.put(`${note.replies}/r1`, { body: 'See Rom 8:1' });
      const write = async (payload, rev) =>
        (await group.owner.write(`/notes/${note.id}`, payload, rev)).body.rev;
      const kept = () =>
        server()
          .context.db.selectFrom('replies')
          .select('body')
          .where('group_id', '=', group.id)
          .execute();
      const sharePath = `${group.path}/notes/${note.id}`;
      return { ...group, note, write, kept, sharePath, withdrawal: `/notes/${note.id}/withdrawal` };
    }

    test('a withdrawal hides the note and its replies, and its undo brings both back', async () => {
      const { id, path, owner, member, note, withdrawal } = await withReply();
      const { cursor } = (await member.get(path)).body;
      await owner.put(withdrawal);
      expect(await feedOf(member, id)).toEqual([]);
      expect((await member.get(note.replies)).status).toBe(404);
      expect((await (await addPerson(server())).get(`/notes/${note.id}`)).status).toBe(404);
      expect((await member.get(`${path}/changes?after=${cursor}`)).body.removedShareIds).toEqual([
        note.shareId,
      ]);
      expect((await owner.get(`/notes/${note.id}`)).body.sharedGroupIds).toEqual([]);

      await owner.delete(withdrawal);
      expect(await feedOf(member, id)).toMatchObject([{ shareId: note.shareId, replyCount: 1 }]);
    });

    test('an undo that is late, or follows the deletion itself, shares nothing', async () => {
      const { id, owner, member, note, write, withdrawal } = await withReply();
      await owner.put(withdrawal);
      const { head } = (await owner.get('/changes')).body;
      await owner.put(withdrawal);
      expect(await owner.delete(`${withdrawal}?head=${head}`)).toMatchObject(
        refused(409, 'stale-share'),
      );
      await write({}, await write(null, note.rev));
      await owner.delete(withdrawal);
      expect(await feedOf(member, id)).toEqual([]);
    });

    test('replies stay hidden, and return when the note is restored and shared again', async () => {
      const { id, owner, member, note, write, sharePath } = await withReply();
      await write({ title: 'Back' }, await write(null, note.rev));
      await owner.post('/shares/erase', { noteIds: [note.id] });
      expect(await feedOf(member, id)).toEqual([]);
      expect((await communityOf(owner)).suspendedShares).toEqual([
        { noteId: note.id, groupId: id, cause: 'deletion', replyCount: 1 },
      ]);

      await owner.put(sharePath);
      expect(await feedOf(member, id)).toMatchObject([{ title: 'Back', replyCount: 1 }]);
      expect((await communityOf(owner)).suspendedShares).toEqual([]);
    });

    test('erasing removes the replies, and a device that missed the deletion hears of it', async () => {
      const { path, owner, member, note, write, kept } = await withReply();
      const { cursor } = (await member.get(path)).body;
      await write(null, note.rev);
      await member.post('/shares/erase', { noteIds: [note.id] });
      expect(await kept()).toHaveLength(1);
      await owner.post('/shares/erase', { noteIds: [note.id] });
      expect(await kept()).toEqual([]);
      expect((await member.get(`${path}/changes?after=${cursor}`)).body.removedShareIds).toEqual([
        note.shareId,
      ]);
    });

    test("hidden replies are in their author's export, and go with either account", async () => {
      for (const leaver of ['owner', 'member']) {
        const scene = await withReply();
        await scene.write(null, scene.note.rev);
        expect((await scene.member.get('/account/export')).body.replies).toMatchObject([
          { body: 'See Rom 8:1' },
        ]);
        expect((await scene.owner.get('/account/export')).body.replies).toEqual([]);
        await scene[leaver].delete('/account');
        expect(await scene.kept()).toEqual([]);
      }
    });

    test('own replies come in pages, each once', async () => {
      const { member, note } = await withReply();
      await member.put(`${note.replies}/r2`, { body: 'And 8:2' });
      const first = (await member.get('/replies?limit=1')).body;
      const second = (await member.get(`/replies?limit=1&after=${first.next}`)).body;
      expect([first, second]).toMatchObject([
        { items: [{ id: 'r1' }] },
        { items: [{ id: 'r2' }], next: null },
      ]);
    });

    test('after 30 days the server removes them, unless the note was shared again', async () => {
      daysAhead = 0;
      const [gone, back] = [await withReply(), await withReply()];
      await gone.write(null, gone.note.rev);
      await back.write({}, await back.write(null, back.note.rev));
      await back.owner.put(back.sharePath);
      const counts = async (days) => {
        daysAhead = days;
        await groups.sweep(server().context);
        return [(await gone.kept()).length, (await back.kept()).length];
      };
      expect(await counts(29.9)).toEqual([1, 1]);
      expect(await counts(30.1)).toEqual([0, 1]);
    });
  },
  { clock },
);
