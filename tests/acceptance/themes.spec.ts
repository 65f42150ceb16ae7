import { expect, expectAccessible, test } from './support';
import { followLink } from './support/followLink';
import { signIn, startWithoutAccount } from './support/signIn';

test('6. deleting an item from a copied theme leaves the theme whole', async ({ page, server }) => {
  const account = await server.account();
  await signIn(page, account.email);
  await page.getByRole('tab', { name: 'Themes' }).click();
  await page.getByRole('searchbox', { name: 'Search themes' }).fill('hope');
  await page.getByRole('button', { name: /^Hope/ }).click();
  await page.getByRole('button', { name: 'Copy to a list' }).click();

  await page.getByRole('button', { name: 'Change Psalm 42 in this list' }).click();
  await page.getByRole('button', { name: 'Delete from list' }).click();
  await expect.poll(async () => (await account.list('lists'))[0]?.items.length).toBe(11);

  await page.goto('/themes/hope');
  await expect(page.getByRole('heading', { name: '12 passages' })).toBeVisible();
  const psalm = page.getByRole('button', { name: 'Psalm 42', exact: true });
  expect(await followLink(psalm)).toMatch(/PSA\.42|Psalms?.42/);
  expect((await server.call('GET', '/themes/hope')).references).toHaveLength(12);
  await expectAccessible(page);
});

test('themes can be read and saved by a device that never reached the catalogue', async ({
  page,
  context,
}) => {
  await startWithoutAccount(page);
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Themes' }).click();
  await expect(page.getByText('These are the themes kept on this device')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Advent/ }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Saved', exact: true }).click();
  await expect(page.getByRole('button', { name: /\d+ passages/ })).toHaveText([/^Advent/]);
});
