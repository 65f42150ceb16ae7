import type { Page } from '@playwright/test';
import { expect, expectAccessible, openSignInForm, tablet, test } from './support';
import { EditorPage } from './support/EditorPage';
import { NotebookPage } from './support/NotebookPage';
import { ProfilePage } from './support/ProfilePage';
import { signIn, signUp, startWithoutAccount, submitCredentials } from './support/signIn';
import { textOnDevice, textOnServer } from './support/storedText';

const john = { bookCode: 'JHN', chapter: 3, verseStart: 16, verseEnd: null };
const records = {
  tags: [{ id: 'tag-sermon', name: 'Sermon' }],
  speakers: [{ id: 'speaker-guest', name: 'Guest preacher' }],
  notes: [{ id: 'note-grace', title: 'Saved by grace', tagIds: ['tag-sermon'] }],
  lists: [{ id: 'list-promises', name: 'Promises', items: [{ reference: john, position: 0 }] }],
  planProgress: [{ id: 'gospels', planId: 'gospels', startedAt: '2024-05-02' }],
  savedThemes: [{ id: 'hope', themeId: 'hope' }],
};

const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true }).first();
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const titlesOf = async (account) => (await account.list('notes')).map(({ title }) => title).sort();

async function signInToFullAccount(page: Page, server) {
  const account = await server.account();
  for (const [collection, documents] of Object.entries(records)) {
    await account.create(collection, documents);
  }
  await signIn(page);
  await expect(shown(page, 'Saved by grace')).toBeVisible();
  return account;
}

async function writeNote(page: Page, title: string) {
  await new NotebookPage(page).newNote();
  await new EditorPage(page).write({ title });
  await button(page, 'Back').click();
  await expect(shown(page, title)).toBeVisible();
}

test('1. New account: sign up with email, and the Notebook shows "No notes yet"', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, 'Start writing')).toBeVisible();
  await expectAccessible(page);
  await signUp(page);
  await expect(shown(page, 'No notes yet')).toBeVisible();
});

test('Sign-in says why it refuses, in the language chosen there', async ({ page, server }) => {
  const { email } = await server.account();
  await openSignInForm(page);
  await submitCredentials(page, 'Sign in', email, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
  await page.getByRole('tab', { name: 'Create account' }).click();
  await submitCredentials(page, 'Create account', 'reader', 'short');
  await expect(page.getByRole('alert')).toHaveText([/Enter an email/, /at least 8 characters/]);
  await submitCredentials(page, 'Create account', email);
  await expect(page.getByRole('alert')).toHaveText('That email is already in use');
  await server.stop();
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText("Can't reach sign-in, try again");

  await button(page, 'Language: English').click();
  await page.getByRole('radio', { name: 'Português' }).click();
  await expect(page.getByRole('alert')).toHaveText('Não foi possível conectar, tente de novo');
});

test('10. Export: the JSON holds every record, offline too', async ({ page, server }) => {
  const account = await signInToFullAccount(page, server);
  // Sent replies and prayer requests are on the server alone.
  const { replies: _, prayers: __, ...fromServer } = await account.call('GET', '/account/export');
  await page.context().setOffline(true);
  await writeNote(page, 'Never sent');
  const exported = await (await new ProfilePage(page).open()).export();
  await expectAccessible(page);

  const unsent = exported.notes.find(({ title }) => title === 'Never sent');
  expect(unsent).toBeDefined();
  exported.notes = exported.notes.filter((note) => note !== unsent);
  expect(exported).toMatchObject({ format: 'bible-study-notebook', version: 1, ...records });
  expect(exported).toEqual({ ...fromServer, exportedAt: expect.any(String) });
});

test('11. Delete account: signing in fails, and no record remains', async ({
  page,
  server,
  newDevice,
}) => {
  const { user, email } = await signInToFullAccount(page, server);
  const other = await newDevice();
  await signIn(other);
  await expect(shown(other, 'Saved by grace')).toBeVisible();
  const traces = new RegExp(`${user.id}|${email}|Saved by grace|Promises|Guest preacher`);
  expect(textOnServer(server)).toMatch(traces);
  expect(await textOnDevice(page)).toMatch(traces);

  await (await new ProfilePage(page).open()).choose('Delete account');
  await expect(button(page, 'Delete forever')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await expectAccessible(page);
  await button(page, 'Delete forever').click();
  await openSignInForm(page);
  await submitCredentials(page, 'Sign in', email);
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
  expect(await textOnDevice(page)).not.toMatch(traces);

  await button(other, 'Choose what to do').click();
  await button(other, 'Keep without an account').click();
  await expect(other.getByRole('dialog')).toBeHidden();
  await other.reload();
  await expect(shown(other, 'Saved by grace')).toBeVisible();
  expect(textOnServer(server)).not.toMatch(traces);
});

test('12. Language switch: the interface and book names appear in Spanish', async ({
  page,
  server,
}) => {
  const account = await server.account();
  await account.create('notes', [{ id: 'n1', title: 'Sermon notes', references: [john] }]);
  await page.setViewportSize(tablet);
  await signIn(page);
  await expect(shown(page, 'John 3:16')).toBeVisible();
  await new ProfilePage(page).open();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page
    .getByRole('dialog', { name: 'Perfil' })
    .getByRole('button', { name: 'Cerrar', exact: true })
    .click();
  await expect(shown(page, 'Juan 3:16')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Lectura' })).toBeVisible();
  await expect.poll(async () => (await account.call('GET', '/auth/session')).locale).toBe('es');
});

test('work done without an account or a signal joins an account after asking', async ({
  page,
  server,
}) => {
  const account = await server.account();
  await account.create('notes', records.notes);
  await page.goto('/');
  await expect(button(page, 'Start writing')).toBeVisible();
  await page.context().setOffline(true);
  await startWithoutAccount(page);
  await writeNote(page, 'From the pew');
  await page.context().setOffline(false);

  const profile = await new ProfilePage(page).open();
  await profile.choose('Sign in');
  await signIn(page);
  await expect(page.getByRole('dialog')).toContainText('without an account: 1 note');
  await expectAccessible(page);
  await page.mouse.click(5, 5);
  await expect(shown(page, 'not in this account yet')).toBeVisible();
  await button(page, 'Choose what to do').click();
  await button(page, 'Keep separate').click();
  await expect(shown(page, 'You can add it later in Profile')).toBeVisible();
  await expect(shown(page, 'Saved by grace')).toBeVisible();
  expect(await titlesOf(account)).toEqual(['Saved by grace']);

  await (await profile.open()).choose('Add work done without an account');
  await button(page, 'Add to my account').click();
  await expect.poll(() => titlesOf(account)).toEqual(['From the pew', 'Saved by grace']);
  await profile.close();
  await expect(shown(page, 'From the pew')).toBeVisible();
});

test('an ended session does not interrupt writing, which syncs after signing in', async ({
  page,
  server,
}) => {
  const account = await signInToFullAccount(page, server);
  const editor = new EditorPage(page);
  await shown(page, 'Saved by grace').click();
  await editor.write({ body: 'Before, ' });
  await account.call('POST', '/auth/sign-out-others');
  await expect(shown(page, 'Sign in again to sync')).toBeVisible();
  await page.keyboard.type('and after.');
  await editor.expectText('Before, and after.');

  await button(page, 'Sign in').click();
  await submitCredentials(page, 'Sign in', (await server.account('other@example.org')).email);
  await expect(page.getByRole('alert')).toContainText('Another account is open on this device');
  await signIn(page);
  await editor.expectText('Before, and after.');
  await expect.poll(async () => (await account.list('notes'))[0].body).toBe('Before, and after.');
});

test('signing out offers to keep unsent work, and leaves nothing for the next account', async ({
  page,
  server,
}) => {
  const { user, email } = await signInToFullAccount(page, server);
  await page.context().setOffline(true);
  await writeNote(page, 'Never sent');
  const profile = await new ProfilePage(page).open();
  await profile.choose('Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change exists only on this device');
  expect(JSON.stringify(await profile.export())).toContain('Never sent');
  await profile.choose('Stay signed in');
  await profile.signOut('Discard and sign out');
  expect(await textOnDevice(page)).not.toMatch(
    new RegExp(`${user.id}|${email}|Never sent|grace|token`),
  );

  await page.context().setOffline(false);
  await signUp(page, 'next@example.org');
  await expect(shown(page, 'No notes yet')).toBeVisible();
  expect(textOnServer(server)).not.toContain('Never sent');
});

test('a crash shows the recovery screen, and the draft is safe and not in the log', async ({
  page,
}) => {
  await startWithoutAccount(page);
  await new NotebookPage(page).newNote();
  const editor = new EditorPage(page);
  await editor.write({ title: 'Private thought' });
  // From here on, drawing a new field fails.
  await page.evaluate(() => {
    const create = document.createElement.bind(document);
    document.createElement = (name: string) => {
      if (name === 'input') throw new RangeError('Cannot show Private thought');
      return create(name);
    };
  });
  await page.keyboard.type('s');
  await editor.openDetails();
  await editor.button('Add tag').click();
  await expect(shown(page, 'Your writing is saved on this device')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restart').click();
  await expect(shown(page, 'Private thoughts')).toBeVisible();

  await (await new ProfilePage(page).open()).choose('Crash logs');
  await expect(page.getByRole('dialog')).toContainText(/RangeError\s+\S+ \S+\.js:\d+/);
  await expect(page.getByRole('dialog')).not.toContainText('Private');
});
