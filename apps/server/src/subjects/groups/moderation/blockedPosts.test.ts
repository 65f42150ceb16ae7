import { expect, test } from 'vitest';
import { describeServer } from '../../../testing';
import { addGroup, feedOf, share } from '../testing/people';

describeServer('an owner who has blocked a member', (server) => {
  test('can list and remove all that the group reads from them, and sees no more', async () => {
    const { id, path, owner, member, members } = await addGroup(server(), 2);
    const [other, withdrawn] = [await share(members[1], id), await share(member, id)];
    await member.put(`${withdrawn.replies}/hidden`, { body: 'Hidden' });
    await member.put(`/notes/${withdrawn.id}/withdrawal`);
    await owner.put(`/blocks/${member.id}`);
    const note = await share(member, id, { title: 'Offer', body: 'Buy now' });
    await member.put(`${other.replies}/r`, { body: 'Buy today' });
    await member.put(`${path}/prayers/p`, { body: 'For buyers' });
    expect(await feedOf(owner, id)).toHaveLength(1);

    const list = async (query = '') => (await owner.get(`${path}/blocked-posts?${query}`)).body;
    const { items, next } = await list('limit=2');
    expect([...items, ...(await list(`after=${next}`)).items]).toMatchObject([
      { kind: 'prayer', id: 'p', text: 'For buyers', author: { id: member.id } },
      { kind: 'reply', id: 'r', shareId: other.shareId, text: 'Buy today' },
      { kind: 'note', id: note.id, text: 'Offer\nBuy now' },
    ]);
    await owner.delete(`${path}/prayers/p`);
    await owner.delete(`${other.replies}/r`);
    await owner.delete(`${path}/notes/${note.id}?authorId=${member.id}`);
    expect((await list()).items).toEqual([]);
  });
});
