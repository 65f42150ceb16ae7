import { startTestServer, type TestServer } from '@notebook/server/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addGroup, share } from '../../../../../apps/server/src/subjects/groups/testing/people';
import { exportNotebook, SignOutCheck } from '../account';
import { openMember } from './testing/openMember';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Relaunched, so that the draft is only in storage. */
async function memberWithDraft() {
  const group = await addGroup(server);
  const { shareId } = await share(group.owner, group.id);
  const before = await openMember(group.member);
  await expect.poll(() => before.community.find(group.id)?.feed.isWhole).toBe(true);
  before.community.find(group.id).thread(shareId).box.write('Half a thought');
  await before.close();
  return { ...group, shareId, device: await openMember(group.member, { storage: before.storage }) };
}

test('a reply being written makes signing out risky, and is exported, until it is sent', async () => {
  const { id, shareId, device } = await memberWithDraft();
  const check = new SignOutCheck(device);
  expect(await check.run()).toBe(false);
  expect(check.replies).toEqual(['Half a thought']);
  const { parts } = await exportNotebook(device, null);
  expect(JSON.parse(parts.join('')).notes).toMatchObject([{ body: 'Half a thought' }]);

  const thread = device.community.find(id).thread(shareId);
  await expect.poll(() => thread.box.text).not.toBe('');
  await thread.box.send();
  await expect.poll(() => check.run()).toBe(true);
});

test('when its group is gone, a reply being written becomes a private note', async () => {
  const { path, owner, member } = await memberWithDraft();
  await owner.delete(path);
  await expect
    .poll(async () => (await member.get('/notes')).body.items)
    .toMatchObject([{ body: 'Half a thought', sharedGroupIds: [] }]);
});
