import { expect, expectAccessible, phone, test } from './support';
import { openNote } from './support/openNote';
import { bringFile, slideFile } from './support/pictures';
import { ProfilePage } from './support/ProfilePage';

test.use({ serverSettings: { ACCOUNT_QUOTA_MB: '1' }, viewport: phone });

const storedFiles = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('bible-study-notebook'));
    const keys = await done(database.transaction('values').objectStore('values').getAllKeys());
    database.close();
    return keys.filter((key) => key.includes('/files/')).length;
  });

test('a full account keeps a photo on the device and says so, and sign-out warns and erases it', async ({
  page,
  server,
}) => {
  const { editor, account, stored } = await openNote(page, server, { body: 'Grace' });
  const pages = [...'0123456789'].map((id) => ({ id, title: 'Long', body: 'x '.repeat(45_000) }));
  await account.create('notes', pages);
  await editor.body.getByText('Grace').click();
  await bringFile(editor.body, 'paste', await slideFile(page, 'Three groans'));
  await expect.poll(async () => (await stored()).body).toContain('](photos/');
  await page.goto('/');

  await page.getByRole('button', { name: /^Sync: Your account has no room/ }).click();
  await expect(page.getByRole('dialog', { name: 'Sync' }).getByText('1 photo')).toBeVisible();
  await page.keyboard.press('Escape');
  const profile = await new ProfilePage(page).open();
  await expect(profile.panel.getByText('1 MB of 1 MB used')).toBeVisible();
  await profile.panel.getByRole('switch', { name: 'Keep all photos on this device' }).check();
  await expectAccessible(page);
  expect(await storedFiles(page)).toBe(1);

  await profile.choose('Sign out');
  await expect(page.getByText(/1 photo exists only on this device/)).toBeVisible();
  await profile.choose('Discard and sign out');
  await expect(page).toHaveURL(/\/sign-in$/);
  expect(await storedFiles(page)).toBe(0);
});
