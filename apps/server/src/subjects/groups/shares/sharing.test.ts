import { expect, test, vi } from 'vitest';
import { describeServer } from '../../../testing';
import { authorRenamed } from '../../account/communityChanges';
import { addGroup, feedOf, refused, share } from '../testing/people';

describeServer('sharing', (server) => {
  test("members get speakers' names, and no tags, email, other groups or unknown fields", async () => {
    const { id, owner, member } = await addGroup(server());
    const other = (await owner.post('/groups', { name: 'Elders' })).body;
    await owner.write('/speakers/s1', { name: 'Guest preacher' });
    const mainPassage = { bookCode: 'ROM', chapter: 8, verseStart: null, verseEnd: null };
    const fields = { speakerIds: ['s1'], tagIds: ['private-tag'], pinned: true, diary: 'secret' };
    const note = await share(owner, id, { ...fields, mainPassage });
    await owner.put(`/groups/${other.id}/notes/${note.id}`);

    const { body } = await member.get(`/notes/${note.id}`);
    expect(body).toEqual({
      id: note.id,
      author: { id: owner.id, displayName: 'Leader' },
      title: 'Shared',
      body: '',
      language: 'en',
      studyDate: expect.any(String),
      speakers: ['Guest preacher'],
      references: [],
      dismissedReferences: [],
      mainPassage,
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
    });
    const seen = [await feedOf(member, id), (await member.get(`/groups/${id}/members`)).body];
    for (const secret of ['private-tag', 'secret', other.id, owner.email]) {
      expect(JSON.stringify(seen)).not.toContain(secret);
    }
    expect((await member.get(`/notes/${note.id}/versions`)).body.items).toEqual([]);
  });

  test('writing sharedGroupIds shares nothing, and a stale edit does not share again', async () => {
    const { id, path, owner, member } = await addGroup(server());
    const note = await share(owner, id);
    await owner.delete(`${path}/notes/${note.id}`);
    const edit = await owner.write(`/notes/${note.id}`, { sharedGroupIds: [id] }, note.rev);
    expect(edit.body.applied).toBe(true);
    expect(await feedOf(member, id)).toEqual([]);
  });

  test('a share that arrives after the unshare that followed it shares nothing', async () => {
    const { id, path, owner, member } = await addGroup(server());
    const { head } = (await owner.write('/notes/n1', {})).body;
    await owner.delete(`${path}/notes/n1`);
    expect(await owner.put(`${path}/notes/n1?head=${head}`)).toMatchObject(
      refused(409, 'stale-share'),
    );
    expect(await feedOf(member, id)).toEqual([]);

    const again = `${path}/notes/n1?head=${(await owner.get('/changes')).body.head}`;
    await owner.write('/notes/another', {});
    expect([(await owner.put(again)).status, (await owner.put(again)).status]).toEqual([204, 204]);
    expect(await feedOf(member, id)).toHaveLength(1);
  });

  test('a soft-deleted note leaves at once, and undo brings it back with its replies', async () => {
    const { id, path, owner, member } = await addGroup(server());
    const note = await share(owner, id);
    await member.put(`${note.replies}/r1`, { body: 'See Rom 8:1' });
    const { cursor } = (await member.get(path)).body;
    const write = async (payload: object | null, rev: string) =>
      (await owner.write(`/notes/${note.id}`, payload, rev)).body.rev;

    const hidden = await write({ deletedAt: new Date().toISOString() }, note.rev);
    expect(await feedOf(member, id)).toEqual([]);
    expect((await member.get(`/notes/${note.id}`)).status).toBe(404);
    expect((await member.get(note.replies)).status).toBe(404);
    const changes = (await member.get(`${path}/changes?after=${cursor}`)).body;
    expect(changes.removedShareIds).toEqual([note.shareId]);

    const restored = await write({}, hidden);
    expect(await feedOf(member, id)).toMatchObject([{ replyCount: 1 }]);
    await write({ title: 'Back from another device' }, await write(null, restored));
    expect(await feedOf(member, id)).toEqual([]);
  });

  test("two members' notes with one id stay apart", async () => {
    const { id, path, owner, member } = await addGroup(server());
    await share(owner, id, { title: 'Mine' }, 'n_81f');
    await share(member, id, { title: 'Theirs' }, 'n_81f');
    await owner.delete(`${path}/notes/n_81f`);
    await owner.delete(`${path}/notes/n_81f`);
    expect(await feedOf(owner, id)).toMatchObject([{ title: 'Theirs' }]);
    await owner.delete(`${path}/notes/n_81f?authorId=${member.id}`);
    expect(await feedOf(owner, id)).toEqual([]);
    expect((await member.get('/notes/n_81f')).body).toMatchObject({ sharedGroupIds: [] });
  });

  test('pages of the feed and of its changes hold every note once, and stop near 1 MB', async () => {
    const { id, path, owner, member } = await addGroup(server());
    const ids = Array.from({ length: 13 }, (_, index) => `long-${index}`);
    for (const noteId of ids) await share(owner, id, { body: 'x'.repeat(99_000) }, noteId);
    const first = (await member.get(`${path}/feed`)).body;
    const second = (await member.get(`${path}/feed?after=${first.next}`)).body;
    expect([...first.items, ...second.items].map((note) => note.id)).toEqual(ids.toReversed());
    expect(second).toMatchObject({ items: { length: 2 }, next: null });

    // A new name stamps all thirteen with one number.
    await server().context.transaction((tx) => authorRenamed(tx, server().context, owner.id));
    const some = (await member.get(`${path}/changes?after=${first.cursor}`)).body;
    const rest = (await member.get(`${path}/changes?after=${some.cursor}`)).body;
    expect([some.more, rest.more, rest.cursor]).toEqual([true, false, rest.group.cursor]);
    expect([...some.items, ...rest.items].map((note) => note.id).sort()).toEqual(ids.toSorted());
  });

  test('a reader who follows the cursor misses nothing while five members write at once', async () => {
    const { id, path, owner, members } = await addGroup(server(), 5);
    let { cursor } = (await owner.get(path)).body;
    const held = new Map();
    async function follow() {
      const changes = (await owner.get(`${path}/changes?after=${cursor}`)).body;
      for (const shareId of changes.removedShareIds) held.delete(shareId);
      for (const note of changes.items) held.set(note.shareId, note);
      cursor = changes.cursor;
    }
    let writers = members.length;
    const writing = members.map(async (member) => {
      for (let turn = 0; turn < 4; turn++) {
        const { rev } = (await member.write(`/notes/n${turn}`, { title: 'Draft' })).body;
        await member.put(`${path}/notes/n${turn}`);
        await member.write(`/notes/n${turn}`, turn % 2 ? null : { title: 'Final' }, rev);
      }
    });
    for (const writer of writing) void writer.finally(() => writers--);
    while (writers > 0) await follow();
    await follow();
    expect(held.size).toBe(10);
    expect(held).toEqual(new Map((await feedOf(owner, id)).map((note) => [note.shareId, note])));
  });

  test('a renamed or merged speaker reaches members, and an unrelated one sends nothing', async () => {
    const { id, path, owner, member } = await addGroup(server());
    const { rev } = (await owner.write('/speakers/s1', { name: 'Gest preacher' })).body;
    await share(owner, id, { speakerIds: ['s1'] });
    const { cursor } = (await member.get(path)).body;
    await owner.write('/speakers/s2', { name: 'Guest preacher' });
    expect((await member.get(path)).body.cursor).toBe(cursor);
    await owner.write('/speakers/s1', { name: 'Gest preacher', mergedInto: 's2' }, rev);
    expect((await member.get(`${path}/changes?after=${cursor}`)).body.items).toMatchObject([
      { speakers: ['Guest preacher'] },
    ]);
  });

  test("a reply makes a note unread again for all but its writer, and an edit doesn't", async () => {
    const { id, path, owner, member } = await addGroup(server());
    const note = await share(owner, id);
    const unread = async () =>
      (await Promise.all([feedOf(owner, id), feedOf(member, id)])).map(
        ([item]) => item.activity > item.seen,
      );
    expect(await unread()).toEqual([false, true]);
    await member.post(`${path}/reads`, { marks: [{ shareId: note.shareId, seen: note.activity }] });
    await owner.write(`/notes/${note.id}`, { title: 'Edited' }, note.rev);
    expect(await unread()).toEqual([false, false]);
    await member.put(`${note.replies}/r1`, { body: 'Thank you' });
    expect(await unread()).toEqual([true, false]);
  });

  test('a reply is stored once, and seen only in the group where it was written', async () => {
    const { id, owner, member } = await addGroup(server());
    const other = (await owner.post('/groups', { name: 'Elders' })).body;
    const note = await share(owner, id);
    await owner.put(`/groups/${other.id}/notes/${note.id}`);
    const [elsewhere] = await feedOf(owner, other.id);
    await owner.put(`/groups/${other.id}/shares/${elsewhere.shareId}/replies/r0`, { body: 'Hush' });
    await Promise.all([1, 2].map(() => member.put(`${note.replies}/r1`, { body: 'Amen\0' })));

    expect((await member.get(note.replies)).body.items).toMatchObject([{ body: 'Amen\ufffd' }]);
    const sideDoor = `/groups/${id}/shares/${elsewhere.shareId}/replies`;
    expect(await member.get(sideDoor)).toMatchObject(refused(404, 'not-found'));
    expect((await member.put(`${sideDoor}/r2`, { body: 'Hello' })).status).toBe(404);
  });

  test('progress shows only between members who joined the plan, and not in the next plan', async () => {
    const { path, owner, member } = await addGroup(server());
    const progress = { planId: 'gospels', startedAt: '2027-01-01', readKeys: ['MAT.1'] };
    const { rev } = (await member.write('/planProgress/gospels', progress)).body;
    const seenByOwner = async () =>
      (await owner.get(`${path}/members`)).body.members.map((one: any) => one.chaptersRead);
    const follow = { planId: 'gospels' };
    expect(await member.put(`${path}/plan/following`, follow)).toMatchObject(
      refused(409, 'no-plan'),
    );

    await owner.put(`${path}/plan`, { planId: 'gospels', startDate: '2027-01-04' });
    await owner.put(`${path}/plan/following`, follow);
    expect(await seenByOwner()).toEqual([0, null]);
    await member.put(`${path}/plan/following`, follow);
    await member.write('/planProgress/gospels', { ...progress, readKeys: ['MAT.1', 'MAT.2'] }, rev);
    await owner.put(`${path}/plan`, { planId: 'gospels', startDate: '2027-01-11' });
    expect(await seenByOwner()).toEqual([0, 2]);
    await owner.delete(`${path}/plan/following`);
    expect(await seenByOwner()).toEqual([null, null]);

    const custom = { id: 'romans', title: 'Romans', bookCodes: ['ROM'], dayCount: 16, diary: 'x' };
    const plan = { planId: 'romans', startDate: '2027-02-01' };
    expect((await owner.put(`${path}/plan`, plan)).status).toBe(400);
    await owner.put(`${path}/plan`, { ...plan, custom });
    const group = (await member.get(path)).body;
    expect(group).toMatchObject({ followsPlan: false, plan: { custom: { title: 'Romans' } } });
    expect(group.plan.custom).not.toHaveProperty('diary');
  });

  test('an edit is signalled to members without its content', async () => {
    const { id, owner, member } = await addGroup(server());
    const note = await share(owner, id);
    const { messages } = await member.listen();
    await owner.write(`/notes/${note.id}`, { title: 'Edited' }, note.rev);
    await vi.waitFor(
      () => expect(messages).toEqual([{ type: 'group', groupId: id, edited: true }]),
      10_000,
    );
  });

  test('word of old removals is dropped, and a cursor from before them is void', async () => {
    const { id, path, owner } = await addGroup(server(), 0);
    const [old, recent] = [await share(owner, id), await share(owner, id)];
    const { cursor } = (await owner.get(path)).body;
    const { db } = server().context;
    await owner.delete(`${path}/notes/${old.id}`);
    await db.updateTable('groups').set({ seq: 50_000 }).where('id', '=', id).execute();
    await owner.delete(`${path}/notes/${recent.id}`);
    const kept = db.selectFrom('share_removals').select('share_id').where('group_id', '=', id);
    expect(await kept.execute()).toEqual([{ share_id: recent.shareId }]);
    expect((await owner.get(`${path}/changes?after=${cursor}`)).body.reset).toBe(true);
  });
});
