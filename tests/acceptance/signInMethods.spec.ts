import type { Page } from '@playwright/test';
import { expect, expectAccessible, openSignInForm, password, tablet } from './support';
import { ProfilePage } from './support/ProfilePage';
import { signIn, signUp, submitCredentials } from './support/signIn';
import { testWithOutside as test } from './support/testWithOutside';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('a forgotten password is reset by mail, once, and other sessions end', async ({
  page,
  server,
  outside,
}) => {
  const account = await server.account();
  await openSignInForm(page);
  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send link').click();
  await expect(page.getByText(`If ${account.email} has an account`)).toBeVisible();

  const { link } = await outside.mailbox.take(account.email, '/reset-password');
  await page.goto(link);
  await expect(page.getByText(`For the account of ${account.email}`)).toBeVisible();
  await page.getByLabel('New password').fill('an evening psalm');
  await page.keyboard.press('Enter');
  await expect(page.getByText('No notes yet').first()).toBeVisible();
  await expect(account.list('notes')).rejects.toThrow('401');

  await (await new ProfilePage(page).open()).signOut();
  await page.goto(link);
  await expect(page.getByText('This link has expired')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Ask for a new link').click();
  await button(page, 'Back to sign-in').click();
  await submitCredentials(page, 'Sign in', account.email, 'an evening psalm');
  await expect(page).toHaveURL(/\/notes$/);
});

test('a mistyped address is mended and confirmed, and the name and password change', async ({
  page,
  server,
  outside,
}) => {
  await signUp(page, 'raeder@example.org');
  const profile = await new ProfilePage(page).open();
  await profile.choose('Add your name');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Guest preacher');
  await profile.choose('Save');
  await profile.choose('Change email');
  await page.getByLabel('New email').fill('reader@example.org');
  await page.getByLabel('Current password').fill('not the password');
  await profile.choose('Save');
  await expect(page.getByRole('alert')).toHaveText('Wrong password');
  await page.getByLabel('Current password').fill(password);
  await profile.choose('Save');
  await profile.choose('Change password');
  await page.getByLabel('Current password').fill(password);
  await page.getByLabel('New password').fill('an evening psalm');
  await profile.choose('Save');
  await expect(page.getByText('Password changed')).toBeVisible();

  await expect(page.getByText('Link sent to reader@example.org')).toBeVisible();
  await page.goto((await outside.mailbox.take('reader@example.org', '/verify-email')).link);
  await expect(page.getByText('Email confirmed')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Email confirmed')).toBeVisible();
  const body = { email: 'reader@example.org', password: 'an evening psalm' };
  const { user } = await server.call('POST', '/auth/sign-in', { body });
  expect(user).toMatchObject({ displayName: 'Guest preacher', emailVerified: true });
});

test('Google is linked, signs in to the same account, and the last method stays', async ({
  page,
  server,
}) => {
  await (await server.account()).create('notes', [{ id: 'n1', title: 'Saved by grace' }]);
  await signIn(page);
  const profile = await new ProfilePage(page).open();
  await expect(button(page, 'Unlink Email and password')).toBeDisabled();
  await button(page, 'Link Google').click();
  await expect(button(page, 'Unlink Google')).toBeEnabled();
  await profile.signOut();

  await openSignInForm(page);
  await button(page, 'Continue with Google').click();
  await expect(page.getByText('Saved by grace')).toBeVisible();
  await profile.open();
  await button(page, 'Unlink Email and password').click();
  await page.getByLabel('Current password').fill(password);
  await button(page, 'Unlink').click();
  await expect(button(page, 'Unlink Google')).toBeDisabled();
  await expect(server.account(undefined, 'sign-in')).rejects.toThrow('wrong-credentials');
});

test('a deep link survives sign-up with Apple, and the account can add a password', async ({
  page,
  server,
}) => {
  await page.setViewportSize(tablet);
  await page.goto('/reading/plans');
  await button(page, 'Continue with Apple').click();
  await expect(page).toHaveURL(/\/reading\/plans(\?|$)/);

  const profile = await new ProfilePage(page).open();
  await button(page, 'Link Email and password').click();
  await page.getByRole('textbox', { name: 'Email' }).fill('reader@example.org');
  await page.getByLabel('New password').fill(password);
  await profile.choose('Save');
  await expect(button(page, 'Unlink Apple')).toBeEnabled();
  expect((await server.account(undefined, 'sign-in')).user.providers).toEqual([
    'password',
    'apple',
  ]);
});

test('the app contacts no host but its server, until the user picks a provider', async ({
  page,
  server,
  outside,
}) => {
  const hosts = new Set<string>();
  const hear = (url: string) => /^(http|ws)/.test(url) && hosts.add(new URL(url).host);
  page.context().on('request', (request) => hear(request.url()));
  page.on('websocket', (socket) => hear(socket.url()));
  // The policy would stop a request before it is made, and hide that the app tried.
  await page.exposeFunction('hear', hear);
  await page.addInitScript(
    `addEventListener('securitypolicyviolation', (event) => hear(event.blockedURI))`,
  );
  const picture = `${outside.issuer.url}/picture.png`;
  const body = `John 3:16 ![picture](${picture}) <img src="${picture}"> [link](${picture})`;
  await (await server.account()).create('notes', [{ id: 'n1', title: 'Sermon notes', body }]);

  await page.setViewportSize(tablet);
  await openSignInForm(page);
  await expect(button(page, 'Continue with Google')).toBeVisible();
  await expectAccessible(page);
  await signIn(page);
  await page.getByText('Sermon notes').click();
  await expect(page.getByRole('textbox', { name: 'Note text' })).toContainText('picture');
  for (const name of ['Reading', 'Themes', 'Lists', 'Groups']) {
    await page.getByRole('tab', { name }).first().click();
    await expect(page.getByRole('heading', { name, exact: true }).first()).toBeVisible();
  }
  await (await new ProfilePage(page).open()).choose('Privacy');
  await expect(page.getByText('unless you turn notifications on, to no one else')).toBeVisible();
  await expectAccessible(page);
  expect([...hosts]).toEqual([new URL(server.url).host]);

  await button(page, 'Back').click();
  await button(page, 'Link Google').click();
  await expect(button(page, 'Unlink Google')).toBeVisible();
  expect([...hosts]).toEqual([server.url, outside.issuer.url].map((url) => new URL(url).host));
});
