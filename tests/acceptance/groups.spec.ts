import type { Page } from '@playwright/test';
import { expect, expectAccessible, phone, signIn, signUp, tablet, test } from './support';
import { startWithoutAccount, submitCredentials } from './support';
import { EditorPage } from './support/EditorPage';
import { followLink } from './support/followLink';
import { GroupsPage, namedAccount, wednesdayGroup } from './support/GroupsPage';

const sermon = { id: 'sermon', title: 'No condemnation', body: 'Read **Rom 8:1-4** slowly.' };

async function openAs(page: Page, email: string, path: string) {
  await page.goto(path);
  await signIn(page, email);
  return new GroupsPage(page);
}

for (const socket of ['live', 'with the socket blocked']) {
  test(`7. Group read-only view, ${socket}`, async ({ page, server, newDevice }) => {
    const { leader, member, path } = await wednesdayGroup(server);
    await leader.create('notes', [sermon]);
    const other = await newDevice({ viewport: phone });
    if (socket !== 'live') await other.routeWebSocket(/live/, (blocked) => blocked.close());
    const [author, reader] = await Promise.all([
      openAs(page, leader.email, '/notes/sermon'),
      openAs(other, member.email, path),
    ]);
    await expect(reader.text('Nothing shared yet')).toBeVisible();
    await expect(new EditorPage(page).body).toBeVisible();
    await expect(author.text(/^Shared with/)).toBeHidden();

    await new EditorPage(page).button('Share').click();
    const audience = page.getByRole('checkbox', { name: /Wednesday group/ });
    await audience.click();
    await author.choice('I agree').click();
    await expect(author.text('Shared with Wednesday group')).toBeVisible();

    await expect(reader.note(sermon.title)).toContainText('New');
    await reader.note(sermon.title).click();
    await expect(reader.text(/Wednesday group · .*Read-only/)).toBeVisible();
    await expect(reader.text('Read Rom 8:1-4 slowly.')).toBeVisible();
    await expect(other.getByRole('textbox')).toHaveAccessibleName('Write a reply');
    if (socket === 'live') await Promise.all([page, other].map(expectAccessible));

    await audience.click();
    await expect(reader.text('This note is no longer shared')).toBeVisible();
    await reader.button('Back to Wednesday group').click();
    await other.reload();
    await expect(reader.text('Nothing shared yet')).toBeVisible();
  });
}

test('an invite link survives sign-up, and removal ends access at once', async ({
  page,
  newDevice,
}) => {
  await page.setViewportSize(tablet);
  await page.goto('/groups');
  await signUp(page, 'leader@example.org');
  const leader = new GroupsPage(page);
  await leader.button('New group').click();
  await page.getByLabel('Group name').fill('Wednesday group');
  await page.getByLabel('Your name').fill('Group leader');
  await leader.choice('Create group').click();
  await leader.button('Invite people').first().click();
  await expect(page.getByRole('img', { name: 'QR code of the invite link' })).toBeVisible();
  const code = (await leader.text(/^\w{4} \w{4}$/).textContent())!.replace(' ', '');
  await expectAccessible(page);
  await leader.choice('Close').click();

  const guest = new GroupsPage(await newDevice({ viewport: phone }));
  await guest.page.goto(`/join/${code.toLowerCase()}`);
  await guest.button('Create an account').click();
  await submitCredentials(guest.page, 'Create account', 'guest@example.org');
  await expect(guest.text('Led by Group leader · 1 member')).toBeVisible();
  await guest.page.getByLabel('Your name').fill('Guest');
  await expectAccessible(guest.page);
  await guest.button('Join group').click();
  await expect(guest.text('Nothing shared yet')).toBeVisible();

  await leader.show('Members');
  await leader.confirmFromMenu('Options for Guest', 'Remove from group');
  await expect(guest.text('You no longer have access')).toBeVisible();
  await guest.button('Back to Groups').click();
  await guest.button('Join with a code').click();
  await guest.page.getByLabel('Invite code').fill(code);
  await guest.choice('Join group').click();
  await expect(guest.text(/Nobody has that code/)).toBeVisible();

  await leader.confirmFromMenu('Options for Wednesday group', 'Delete group');
  await expect(leader.text('Study together')).toBeVisible();
});

test('a member reads offline, replies, copies a note, and reports and blocks', async ({
  page,
  server,
}) => {
  const { leader, member, path } = await wednesdayGroup(server);
  await leader.create('notes', [sermon, { id: 'other', title: 'Waiting well' }]);
  for (const id of ['sermon', 'other']) await leader.call('PUT', `${path}/notes/${id}`);
  await page.setViewportSize(phone);
  const groups = await openAs(page, member.email, path);
  await expect(groups.note('Waiting well')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(groups.text(/^Offline/)).toBeVisible();
  await page.getByRole('searchbox').fill('Romanos 8');
  await expect(groups.note('Waiting well')).toBeHidden();
  await groups.note(sermon.title).click();
  await page.getByLabel('Write a reply').fill('Compare Gal 5:1');
  await groups.button('Send reply').click();
  await groups.choice('I agree').click();
  await expect(groups.text('Sends by itself once connected')).toBeVisible();
  await page.context().setOffline(false);
  await expect(groups.text('Sends by itself once connected')).toBeHidden();
  const reply = page.getByRole('article', { name: 'Your reply' });
  expect(await followLink(reply.getByText('Gal 5:1'))).toMatch(/gal/i);

  await groups.button('Copy to my notebook').click();
  await expect.poll(() => member.list('notes')).toMatchObject([{ title: sermon.title }]);
  await groups.button('More').click();
  await groups.choice('Report this note').click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await expectAccessible(page);
  await groups.choice('Send report').click();
  await expect(groups.text('Report sent. Thank you.')).toBeVisible();
  await groups.confirmFromMenu('More', 'Block Group leader');
  await groups.button('Back').click();
  await expect(groups.text('Nothing shared yet')).toBeVisible();
  await page.goto('/groups/safety');
  await expect(groups.button('Unblock Group leader')).toBeVisible();
  await expectAccessible(page);
});

test('a group reads one plan, and only those who join are shown', async ({ page, server }) => {
  const { leader, member, path } = await wednesdayGroup(server);
  const groups = await openAs(page, leader.email, path);
  await groups.show('Plan');
  await groups.button('Choose a plan').click();
  await page.getByRole('radio', { name: /Gospels/ }).click();
  await groups.choice('Set the plan').click();
  await expect(groups.text(/^Today, day 1 of/)).toBeVisible();
  await groups.button('Join the plan').click();
  await groups.button('Mark as read').click();
  await expect(page.getByRole('progressbar')).toHaveCount(1);

  const progress = {
    id: 'gospels',
    planId: 'gospels',
    startedAt: '2027-01-01',
    readKeys: ['MAT.1'],
  };
  await member.create('planProgress', [progress]);
  await member.call('PUT', `${path}/plan/following`, { planId: 'gospels' });
  await expect(page.getByRole('progressbar', { name: 'Youth pastor' })).toHaveAttribute(
    'aria-valuenow',
    '1',
  );
  await expectAccessible(page);
});

test('friends meet by code and share one note, and an offline unshare is pending', async ({
  page,
  server,
}) => {
  const author = await namedAccount(server, 'author@example.org', 'Author');
  const friend = await namedAccount(server, 'friend@example.org', 'Neighbour');
  await author.create('notes', [sermon]);
  const groups = await openAs(page, author.email, '/groups');
  const { friendCode } = await author.call('GET', '/community');
  await friend.call('POST', '/friends/requests', { code: friendCode });
  await groups.show('Friends · 1 new');
  await expectAccessible(page);
  await groups.button('Accept').click();
  await groups.button(/^Neighbour/).click();
  await groups.button('New post').click();
  await groups.choice(/^Share a note/).click();
  await page.getByRole('checkbox', { name: /No condemnation/ }).click();
  await groups.choice('I agree').click();
  await groups.choice('Done').click();
  await groups.note(sermon.title).click();
  expect(await friend.call('GET', '/notes/sermon')).toMatchObject({ title: sermon.title });

  await groups.button('Edit in my notebook').click();
  await page.context().setOffline(true);
  await groups.button('Shared with Neighbour').click();
  await page.getByRole('checkbox', { name: /Neighbour/ }).click();
  await groups.choice('Done').click();
  await expect(groups.text('Pending: still visible to Neighbour')).toBeVisible();
  await page.context().setOffline(false);
  await expect(groups.text(/^(Pending: still visible to|Shared with) Neighbour/)).toBeHidden();
  await expect(friend.call('GET', '/notes/sermon')).rejects.toThrow('404');
});

test('without an account, Groups offers the way to one', async ({ page }) => {
  await startWithoutAccount(page);
  await page.goto('/groups');
  const groups = new GroupsPage(page);
  await groups.button('Create an account').click();
  await submitCredentials(page, 'Create account', 'reader@example.org');
  await expect(groups.text('Study together')).toBeVisible();
});
