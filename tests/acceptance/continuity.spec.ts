import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, expectAccessible, signIn, signUp, test } from './support';
import { EditorPage } from './support/EditorPage';
import { NotebookPage } from './support/NotebookPage';
import { openNote } from './support/openNote';
import { ProfilePage } from './support/ProfilePage';

test('after a restore, signing out promises nothing until the server has the note again', async ({
  page,
  server,
}) => {
  await signUp(page);
  const notesOnServer = async () => (await server.account(undefined, 'sign-in')).list('notes');
  const backup = join(server.dataDir, 'backup.sqlite');
  server.run('backup', backup);
  await new NotebookPage(page).newNote();
  await new EditorPage(page).write({ title: 'After the backup' });
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect.poll(notesOnServer).toHaveLength(1);
  await server.stop();
  server.run('restore', backup);
  await server.start();

  const profile = await new ProfilePage(page).open();
  await profile.choose('Sign out');
  const dialog = page.getByRole('dialog').last();
  await expect(dialog).toContainText('Sign in again first');
  await expect(dialog).not.toContainText('stay in your account');
  await expectAccessible(page);
  expect(JSON.stringify(await profile.export())).toContain('After the backup');
  await profile.choose('Sign in');
  await expect(page).toHaveURL(/\/sign-in/);
  await signIn(page);

  await expect(profile.panel).toBeVisible();
  await profile.choose('Sign out');
  await expect(dialog).toContainText('Your notes stay in your account');
  await profile.choose('Sign out');
  await expect(page).toHaveURL(/\/sign-in$/);
  expect(await notesOnServer()).toMatchObject([{ title: 'After the backup' }]);
});

test('a tablet that signs in again after a restore undoes no correction', async ({
  page,
  server,
  newDevice,
}) => {
  const { editor } = await openNote(page, server, { body: 'Grace' });
  const backup = join(server.dataDir, 'backup.sqlite');
  server.run('backup', backup);
  const tablet = await newDevice();
  await tablet.goto('/notes/sermon');
  await signIn(tablet);
  await editor.body.fill('Grace we recieve');
  await new EditorPage(tablet).expectText('Grace we recieve');
  await server.stop();
  server.run('restore', backup);
  await server.start();
  const account = await server.account(undefined, 'sign-in');
  const bodyOnServer = async () => (await account.list('notes'))[0].body;

  async function signInAgain(device) {
    await device.getByRole('button', { name: 'Sign in', exact: true }).first().click();
    await expect(device).toHaveURL(/\/sign-in/);
    await signIn(device);
  }
  await signInAgain(page);
  await editor.body.fill('Grace we receive');
  await expect.poll(bodyOnServer).toBe('Grace we receive');
  await signInAgain(tablet);
  await new EditorPage(tablet).expectText('Grace we receive');
  expect(await bodyOnServer()).toBe('Grace we receive');
});

test('a browser opens what the release stored in it', async ({ page }) => {
  const frozen = new URL('../released/fixtures/device.json', import.meta.url);
  const { areas, secrets } = JSON.parse(readFileSync(frozen, 'utf8'));
  await page.goto('/api/health');
  await page.evaluate(
    (areas) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('bible-study-notebook', 1);
        opening.onupgradeneeded = () => {
          const store = opening.result.createObjectStore('values');
          for (const [area, values] of Object.entries<object>(areas)) {
            for (const [key, value] of Object.entries(values)) store.put(value, `${area}/${key}`);
          }
        };
        opening.onsuccess = () => resolve(opening.result.close());
      }),
    { ...areas, secrets },
  );
  await page.goto('/');
  await page.getByText('Edited offline').first().click();
  await new EditorPage(page).expectText('The first line\nA line written offline');
});
