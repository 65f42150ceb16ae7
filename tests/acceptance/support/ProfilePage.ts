import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Profile, in English. */
export class ProfilePage {
  readonly panel;

  constructor(readonly page: Page) {
    this.panel = page.getByRole('dialog', { name: 'Profile' });
  }

  /** From a tab's list, or from anywhere on a tablet. */
  async open() {
    await this.page.getByRole('button', { name: 'Profile' }).filter({ visible: true }).click();
    await expect(this.panel).toBeVisible();
    return this;
  }

  close() {
    return this.choose('Close');
  }

  /** Presses a button of the topmost dialog, which is the panel until it opens another. */
  choose(name: string) {
    return this.page.getByRole('dialog').last().getByRole('button', { name }).first().click();
  }

  async export() {
    const download = this.page.waitForEvent('download');
    await this.choose('Export data');
    return JSON.parse(await readFile(await (await download).path(), 'utf8'));
  }

  async signOut(answer = 'Sign out') {
    await this.choose('Sign out');
    await expect(this.panel).toBeHidden();
    await this.choose(answer);
    await expect(this.page).toHaveURL(/\/sign-in$/);
  }
}
