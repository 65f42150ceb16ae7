import { join } from 'node:path';
import { expect, expectAccessible, phone, signIn, test } from './support';
import { GroupsPage, namedAccount, wednesdayGroup } from './support/GroupsPage';

async function sharedSermon(server) {
  const group = await wednesdayGroup(server);
  const { leader, member, path } = group;
  await leader.create('notes', [{ id: 'sermon', title: 'No condemnation', body: 'Rom 8:1' }]);
  await leader.call('PUT', `${path}/notes/sermon`);
  const [{ shareId }] = (await member.call('GET', `${path}/feed`)).items;
  for (const id of ['r1', 'r2']) {
    await member.call('PUT', `${path}/shares/${shareId}/replies/${id}`, { body: 'Amen' });
  }
  return { ...group, feedOf: async (reader) => (await reader.call('GET', `${path}/feed`)).items };
}

test('deleting a shared note warns, withdraws it, and keeps its replies for its return', async ({
  page,
  server,
}) => {
  const { leader, member, feedOf } = await sharedSermon(server);
  await page.goto('/notes/sermon');
  await signIn(page, leader.email);
  const author = new GroupsPage(page);
  await author.button('Delete note').click();
  await expect(
    author.text(/shared with Wednesday group.* Its 2 replies will be hidden/),
  ).toBeVisible();
  await author.choice('Delete').click();
  await expect.poll(() => feedOf(member)).toEqual([]);
  await expect.poll(() => leader.list('notes'), { timeout: 20_000 }).toEqual([]);

  await page.goto('/deleted');
  await author.button('Restore No condemnation').click();
  await expect.poll(() => leader.list('notes')).toHaveLength(1);
  await page.goto('/notes/sermon');
  await expect(author.text(/was shared with Wednesday group until it was deleted/)).toBeVisible();
  await expect(author.text(/^Shared with/)).toBeHidden();
  await author.button('Share again').click();
  await expect.poll(() => feedOf(member)).toMatchObject([{ replyCount: 2 }]);
});

test('after a restore the owner confirms the members, and the author the shares', async ({
  page,
  server,
  newDevice,
}) => {
  const { leader, member, path, feedOf } = await sharedSermon(server);
  const removed = await namedAccount(server, 'removed@example.org', 'Former member');
  const { inviteCode } = await leader.call('GET', path);
  await removed.call('POST', '/groups/join', { inviteCode });
  const backup = join(server.dataDir, 'backup.sqlite');
  server.run('backup', backup);
  await leader.call('DELETE', `${path}/members/${removed.user.id}`);
  await server.stop();
  server.run('restore', backup);
  await server.start();

  const reader = new GroupsPage(await newDevice({ viewport: phone }));
  await reader.page.goto(path);
  await signIn(reader.page, member.email);
  await expect(reader.text('Paused for now')).toBeVisible();

  await page.goto('/groups');
  await signIn(page, leader.email);
  const owner = new GroupsPage(page);
  await expect(owner.text('Waiting for you to confirm')).toBeVisible();
  await owner.button('Review').click();
  await page.getByRole('checkbox', { name: /No condemnation/ }).click();
  await expectAccessible(page);
  await owner.choice('Share again').click();
  await expect(owner.button('Review')).toBeHidden();

  await owner.text('Waiting for you to confirm').click();
  await expect(owner.text('Are these the right members?')).toBeVisible();
  await expectAccessible(page);
  expect(await feedOf(await server.account(removed.email, 'sign-in'))).toEqual([]);
  await owner.confirmFromMenu('Options for Former member', 'Remove from group');
  await expect(page.getByRole('dialog')).toBeHidden();
  await owner.button('Confirm members').click();
  await expect(reader.note('No condemnation')).toContainText('2 replies');
});
