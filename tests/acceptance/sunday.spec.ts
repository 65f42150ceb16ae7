import { expect, expectAccessible, test } from './support';
import { followLink } from './support/followLink';
import { GroupsPage, wednesdayGroup } from './support/GroupsPage';
import { signIn, startWithoutAccount } from './support/signIn';

test.use({ serviceWorkers: 'allow' });

test("Sunday's readings are turned on offline, ask which Bible, open in it, and start a note", async ({
  page,
  context,
}) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  await page.clock.setSystemTime(new Date('2026-11-26T12:00:00'));
  await startWithoutAccount(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.goto('/reading');
  await button('Sunday’s readings').click();
  await page.getByRole('radio', { name: 'Brazil' }).click();
  await expect(page.getByText('1st Sunday of Advent')).toBeVisible();
  await expect(page.getByText(/Calendar computed with romcal/)).toBeVisible();
  await expectAccessible(page);

  await button(/^Choose$/).click();
  await page.getByRole('radio', { name: /^Catholic/ }).click();
  await expect(button(/^Translation/)).toContainText('NABRE');
  await expectAccessible(page);
  await button('Next').click();
  await page.getByRole('radio', { name: /^Psalm 22/ }).click();
  await expect(page.getByText('Which Bible do you read?')).toHaveCount(0);

  await context.setOffline(false);
  expect(await followLink(button('Psalm 79(80):2–3, 15–16, 18–19'))).toMatch(/463.PSA.80.2-19/);
  await button('Later readings').click();
  await button('Start a note with these readings').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('2nd Sunday of Advent');
  await expect(page.getByText('Mark 1:1–8').first()).toBeVisible();
});

test("a member reads a note's and a reply's psalms as their writer numbered them", async ({
  page,
  server,
}) => {
  const { leader, member, path } = await wednesdayGroup(server);
  const missal = { language: 'es', psalmNumbering: 'greek' };
  await leader.create('notes', [{ id: 'mass', title: 'Domingo', body: 'Sal 95', ...missal }]);
  await leader.call('PUT', `${path}/notes/mass`, {});
  const [{ shareId }] = (await leader.call('GET', `${path}/feed`)).items;
  await leader.call('PUT', `${path}/shares/${shareId}/replies/one`, {
    body: 'Sal 50, 12',
    ...missal,
  });

  await signIn(page, member.email);
  await page.goto(path);
  const groups = new GroupsPage(page);
  await groups.note('Domingo').click();
  await expect(groups.button('Psalm 96')).toBeVisible();
  expect(await followLink(page.getByRole('link', { name: 'Sal 95' }))).toMatch(/PSA.96$/);
  expect(await followLink(page.getByRole('link', { name: 'Sal 50, 12' }))).toMatch(/PSA.51.10$/);
});
