import type { Page } from '@playwright/test';
import Sqlite from 'better-sqlite3';
import { join } from 'node:path';
import {
  expect,
  expectAccessible,
  openSignInForm,
  password,
  signIn,
  submitCredentials,
} from './support';
import { EditorPage } from './support/EditorPage';
import { NotebookPage } from './support/NotebookPage';
import { ProfilePage } from './support/ProfilePage';
import { testWithOutside as test } from './support/testWithOutside';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

function alter({ dataDir }, statement: string) {
  const database = new Sqlite(join(dataDir, 'notebook.sqlite'));
  database.exec(statement);
  database.close();
}
const ageSessions = (server) => alter(server, 'update sessions set proved_at = 0');

test('linking asks who this is, the owner is mailed, and a reset removes the link', async ({
  page,
  server,
  outside: { issuer, mailbox, refusals },
}) => {
  const { email } = await server.account();
  const { token } = await mailbox.take(email);
  await server.call('POST', '/auth/verify-email', { body: { token } });
  issuer.visitor = { sub: 'owner', email, email_verified: true };
  await openSignInForm(page);
  await button(page, 'Continue with Google').click();
  await expect(shown(page, 'You already have an account with that email')).toBeVisible();
  await button(page, 'Continue').click();
  await signIn(page);

  ageSessions(server);
  issuer.visitor = { sub: 'stranger', email: 'stranger@example.org', email_verified: true };
  const profile = await new ProfilePage(page).open();
  await button(page, 'Link Google').click();
  await page.getByLabel('Current password').fill('a guess');
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toHaveText('Wrong password');
  await expectAccessible(page);
  await page.getByLabel('Current password').fill(password);
  await button(page, 'Confirm').click();
  await expect(button(page, 'Unlink Google')).toBeEnabled();
  await mailbox.take(email, 'can now be opened with Google');

  await profile.signOut();
  await openSignInForm(page);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await button(page, 'Forgot your password?').click();
  refusals.push(550);
  await button(page, 'Send link').click();
  await expect(shown(page, /was refused.*For help: office@example.org/)).toBeVisible();
  await button(page, 'Try again').click();
  await button(page, 'Send link').click();
  await expect(shown(page, 'Check your email')).toBeVisible();

  await page.goto((await mailbox.take(email, '/reset-password')).link);
  await expect(page.getByRole('checkbox', { name: /Google.*stranger@/ })).not.toBeChecked();
  await expectAccessible(page);
  await page.getByLabel('New password').fill(password);
  await button(page, 'Save password').click();
  await expect(shown(page, 'Unlinked: Google')).toBeVisible();
  expect((await server.account(email, 'sign-in')).user.providers).toEqual(['password']);
});

test('an account from Google keeps its language, and confirms with Google to be deleted', async ({
  page,
  server,
  newDevice,
}) => {
  await openSignInForm(page);
  await button(page, 'Language: English').click();
  await page.getByRole('radio', { name: 'Português' }).click();
  await button(page, 'Continuar com Google').click();
  await expect(page).toHaveURL(/\/notes/);

  const other = await newDevice();
  await openSignInForm(other);
  await button(other, 'Continue with Google').click();
  await expect(button(other, 'Perfil').first()).toBeVisible();
  ageSessions(server);
  await button(other, 'Perfil').first().click();
  await button(other, 'Excluir conta').click();
  await button(other, 'Confirmar com Google').click();
  await other.getByLabel('Digite EXCLUIR para confirmar').fill('excluir');
  await button(other, 'Excluir para sempre').click();
  await expect(other).toHaveURL(/\/sign-in/);
});

test('an account that the server lost gets one prompt, and one step back in', async ({
  page,
  server,
}) => {
  const { email, list } = await server.account();
  await signIn(page);
  await new NotebookPage(page).newNote();
  await new EditorPage(page).write({ title: 'After the backup' });
  await button(page, 'Back').click();
  await expect.poll(() => list('notes')).toMatchObject([{ title: 'After the backup' }]);
  alter(server, 'delete from users');
  await page.reload();

  const prompts = page.getByRole('button', { name: /sign in/i }).filter({ visible: true });
  await expect(shown(page, 'Sign in again to sync')).toBeVisible();
  await expect(prompts).toHaveCount(1);
  await page.getByRole('tab', { name: 'Groups' }).click();
  await expect(page.getByRole('heading', { name: 'Groups', exact: true })).toBeVisible();
  await expect(prompts).toHaveCount(1);
  const profile = await new ProfilePage(page).open();
  await expect(shown(page, 'Sign in again')).toHaveCount(1);
  await profile.close();
  await page.getByRole('tab', { name: 'Notebook' }).click();

  await prompts.click();
  await submitCredentials(page, 'Sign in', email);
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
  await expectAccessible(page);
  await button(page, 'Create the account again').click();
  await expect(shown(page, 'After the backup')).toBeVisible();
  const account = await server.account(email, 'sign-in');
  await expect.poll(() => account.list('notes')).toMatchObject([{ title: 'After the backup' }]);
});
