import type { Page } from '@playwright/test';
import { expect, expectAccessible, tablet, test } from './support';
import { followLink } from './support/followLink';
import { signIn, startWithoutAccount } from './support/signIn';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const day = (page: Page, number: number) => button(page, new RegExp(`^Day ${number},`));
const openReading = (page: Page) => page.getByRole('tab', { name: 'Reading' }).click();

test('5. with 3 chapters of the Gospels read, Continue opens the 4th', async ({ page, server }) => {
  const account = await server.account();
  await signIn(page, account.email);
  await openReading(page);
  await button(page, 'Browse plans').click();
  await expectAccessible(page);
  await button(page, /^The Gospels/).click();
  await button(page, 'Start plan').click();
  await day(page, 1).click();
  for (const chapter of [1, 2, 3]) {
    await page
      .getByRole('dialog')
      .getByRole('checkbox', { name: `Matthew ${chapter}` })
      .click();
  }
  await expectAccessible(page);
  await button(page, 'Close').click();

  expect(await followLink(button(page, 'Continue'))).toMatch(/MAT\.4\b|Matthew.4\b/);
  await expect(shown(page, '3/89')).toBeVisible();
  await expect(shown(page, 'Mark as read?')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await button(page, 'Mark as read').click();
  await button(page, 'Write a note').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Three temptations');
  await expect
    .poll(() => account.list('notes'))
    .toMatchObject([{ references: [{ bookCode: 'MAT', chapter: 4 }] }]);
  expect(await account.list('planProgress')).toMatchObject([
    { readKeys: ['MAT.1', 'MAT.2', 'MAT.3', 'MAT.4'], lastKey: 'MAT.4' },
  ]);
});

test('someone three weeks behind picks up from today, and keeps every tick', async ({
  page,
  server,
}) => {
  const account = await server.account();
  await page.clock.setFixedTime(new Date('2027-01-22T12:00'));
  await account.create('planProgress', [
    { id: 'one-year', planId: 'one-year', startedAt: '2027-01-01', readKeys: ['GEN.1', 'PSA.23'] },
  ]);
  await account.create('notes', [{ id: 'n', title: 'The garden', body: 'See Genesis 2:15' }]);
  await signIn(page, account.email);
  await openReading(page);
  await expect(shown(page, '21 days behind')).toBeVisible();
  await expect(shown(page, 'You have 1 note on this chapter')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Pick up from today').click();
  await expect(day(page, 1)).toHaveAccessibleName(/Today/);
  await expect(shown(page, 'Finishes 21 Jan 2028')).toBeVisible();
  await expect(shown(page, '2/1189')).toBeVisible();
  await expect(shown(page, 'Genesis 2')).toBeVisible();

  await day(page, 6).click();
  await button(page, 'Mark everything up to here').click();
  await expect(day(page, 5)).toHaveAccessibleName(/, read$/);
  await button(page, 'Undo').click();
  await expect(shown(page, '2/1189')).toBeVisible();
});

test('a plan of one’s own is made, stopped, resumed and finished on a tablet', async ({ page }) => {
  await page.setViewportSize(tablet);
  await startWithoutAccount(page);
  await openReading(page);
  await button(page, /^Make your own plan/).click();
  await expect(button(page, 'Start plan')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Jonah' }).click();
  await page.getByRole('checkbox', { name: 'Ruth' }).click();
  await page.getByRole('textbox', { name: 'Days' }).fill('4');
  await expectAccessible(page);
  await button(page, 'Start plan').click();

  await day(page, 1).click();
  await button(page, 'Mark day as read').click();
  await button(page, 'More').click();
  await button(page, /^Stop plan/).click();
  await expect(shown(page, 'You left off at Ruth 1').last()).toBeVisible();
  await button(page, 'Resume').click();
  await day(page, 4).click();
  await button(page, 'Mark everything up to here').click();
  await expect(shown(page, 'You have read every chapter.')).toBeVisible();
  await button(page, 'Start again from zero').click();
  await expect(button(page, /^Ruth, Jonah.*0\/8/)).toBeVisible();
});

test('M’Cheyne credits its source, shows the whole day, and takes another start date', async ({
  page,
}) => {
  await page.clock.setFixedTime(new Date('2027-01-22T12:00'));
  await startWithoutAccount(page);
  await openReading(page);
  await button(page, 'Browse plans').click();
  await button(page, /^M’Cheyne/).click();
  await expect(shown(page, /^Robert Murray M’Cheyne, 1842/)).toBeVisible();
  await button(page, 'Start plan').click();
  await expect(page.getByRole('checkbox')).toHaveText([
    'Genesis 1',
    'Matthew 1',
    'Ezra 1',
    'Acts 1',
  ]);
  await page.getByRole('checkbox', { name: 'Ezra 1' }).click();
  await expect(day(page, 1)).toHaveAccessibleName(/partly read$/);

  await button(page, 'All days').click();
  await button(page, 'More').click();
  await button(page, 'Change start date').click();
  await page.getByRole('dialog').getByText('12', { exact: true }).click();
  await expect(shown(page, '10 days behind')).toBeVisible();
});
