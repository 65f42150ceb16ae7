import { startTestServer } from '@notebook/server/testing';
import { autorun } from 'mobx';
import { expect, onTestFinished, test } from 'vitest';
import { addGroup, share } from '../../../../../apps/server/src/subjects/groups/testing/people';
import { openMember } from './testing/openMember';

const soon = (read) => expect.poll(read, { timeout: 30_000, interval: 20 });
const book = 'Grace and peace. '.repeat(5800);

test('past its bound a device holds openings, and a note comes whole when opened', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { id, owner, member } = await addGroup(server);
  const first = await share(owner, id, { body: book }, 'first');
  for (let at = 0; at < 110; at++) {
    await owner.write(`/notes/n${at}`, { body: book });
    await owner.put(`/groups/${id}/notes/n${at}`);
  }
  const device = await openMember(member);
  await soon(() => device.community.find(id)?.feed.isWhole).toBe(true);
  const group = device.community.find(id)!;
  const held = () => group.feed.find(first.shareId)!;
  expect(group.feed.notes).toHaveLength(111);
  expect(device.stored().length).toBeLessThan(9.5e6);
  expect(held().partial).toBe(true);

  const page = await share(owner, id, { body: book.slice(0, 9000) }, 'page');
  const late = await share(owner, id, { body: book }, 'late');
  await soon(() => group.feed.find(late.shareId)?.partial).toBe(true);
  expect(group.feed.find(page.shareId)!.body).toHaveLength(9000);

  device.network.online = false;
  group.wantWhole(first.shareId);
  await group.catchUp();
  expect(held().partial).toBe(true);
  device.network.online = true;
  await device.community.refresh();
  await soon(() => held().body.length).toBe(book.length);

  const lengths = new Set();
  onTestFinished(autorun(() => lengths.add(held().body.length)));
  await owner.put(`${first.replies}/r1`, { body: 'Amen' });
  await soon(() => held().replyCount).toBe(1);
  expect([...lengths]).toEqual([book.length]);

  const relaunched = await openMember(member, { storage: device.storage, online: false });
  await soon(() => relaunched.community.find(id)?.feed.find(first.shareId)?.body.length).toBe(
    book.length,
  );

  const elsewhere = await addGroup(server);
  const path = `/groups/${elsewhere.id}/feed?shareId=${first.shareId}`;
  expect((await elsewhere.member.get(path)).body.items).toEqual([]);
}, 90_000);
