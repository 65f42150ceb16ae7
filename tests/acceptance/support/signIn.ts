import { expect, type Page } from '@playwright/test';
import { password } from './RunningServer';

// Each starts from Sign-in, opening the app first on a blank page, and needs it to be in English.

export async function signUp(page: Page, email = 'reader@example.org', name?: string) {
  await openSignInForm(page);
  await page.getByRole('tab', { name: 'Create account' }).click();
  if (name) await page.getByLabel('Name (optional)').fill(name);
  await submitCredentials(page, 'Create account', email);
  await leftSignIn(page);
}

export async function signIn(page: Page, email = 'reader@example.org') {
  await openSignInForm(page);
  await submitCredentials(page, 'Sign in', email);
  await leftSignIn(page);
}

export async function startWithoutAccount(page: Page) {
  await openSignIn(page);
  await page.getByRole('button', { name: /^Start (writing|without an account)$/ }).click();
  await leftSignIn(page);
}

export async function submitCredentials(
  page: Page,
  button: string,
  email: string,
  secret = password,
) {
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(secret);
  await page.getByRole('button', { name: button, exact: true }).click();
}

/** Goes past the first screen, which a link to a place in the app leaves out. */
export async function openSignInForm(page: Page) {
  await openSignIn(page);
  const start = page.getByRole('button', { name: 'Start writing' });
  await start.or(page.getByRole('textbox', { name: 'Email', exact: true })).waitFor();
  if (await start.isVisible())
    await page.getByRole('button', { name: 'Sign in', exact: true }).press('Enter');
}

async function openSignIn(page: Page) {
  if (page.url() === 'about:blank') await page.goto('/');
}

function leftSignIn(page: Page) {
  return expect(page).not.toHaveURL(/\/sign-in/);
}
