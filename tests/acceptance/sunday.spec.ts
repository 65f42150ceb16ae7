import { expect, expectAccessible, test } from './support';
import { followLink } from './support/followLink';
import { startWithoutAccount } from './support/signIn';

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
  await button('Done').click();
  await expect(page.getByText('Which Bible do you read?')).toHaveCount(0);

  await context.setOffline(false);
  expect(await followLink(button('Psalm 79(80):2–3, 15–16, 18–19'))).toMatch(/463.PSA.80.2-19/);
  await button('Later readings').click();
  await button('Start a note with these readings').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('2nd Sunday of Advent');
  await expect(page.getByText('Mark 1:1–8').first()).toBeVisible();
});
