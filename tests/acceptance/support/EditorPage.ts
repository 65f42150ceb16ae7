import { expect, type Page } from '@playwright/test';

/** An open note, in English. */
export class EditorPage {
  readonly pane;
  readonly title;
  readonly body;

  constructor(readonly page: Page) {
    this.pane = page.getByTestId('note').filter({ visible: true });
    this.title = page.getByRole('textbox', { name: 'Title', exact: true });
    this.body = page.getByRole('textbox', { name: 'Note text' });
  }

  button(name: string | RegExp) {
    return this.pane.getByRole('button', { name, exact: true });
  }

  async open(id: string) {
    await this.page.goto(`/notes/${id}`);
    await expect(this.body).toBeVisible();
  }

  /** Types key by key, so lists continue by themselves as they do for a person. */
  async write({ title, body }: { title?: string; body?: string }) {
    if (title !== undefined) await this.title.fill(title);
    if (body !== undefined) await this.body.pressSequentially(body);
  }

  /** As it is shown. Only the lines near the screen are in the page, so this is for short notes. */
  async expectText(text: string) {
    await expect(this.body.locator('.cm-line')).toHaveText(text.split('\n'));
  }

  /** Presses a button of the formatting bar, under "Aa" if need be. */
  async format(name: string) {
    await expect(this.button('Highlight')).toBeVisible();
    if (await this.button(name).isHidden()) await this.button('More styles').click();
    await this.button(name).click();
  }

  /** Shows the date, speaker and tag chips. */
  async openDetails() {
    const line = this.button(/^Details: /);
    if ((await line.getAttribute('aria-expanded')) === 'false') await line.click();
  }

  async addSpeaker(name: string) {
    await this.addLabel('Add speaker', 'Speaker name', name);
  }

  async addTag(name: string) {
    await this.addLabel('Add tag', 'Tag name', name);
  }

  /** Picks a reference by typing it, as in "John 3:16". */
  async addReference(typed: string) {
    await this.button('Add reference').click();
    const picker = this.page.getByRole('dialog');
    await picker.locator('input').first().fill(typed);
    await picker.getByRole('button', { name: /^Add/ }).click();
    await expect(picker).toBeHidden();
  }

  async chooseFromMenu(item: string | RegExp) {
    await this.button('More').click();
    await this.page.getByRole('dialog').getByRole('button', { name: item }).click();
  }

  async sendOut(way: string) {
    await this.button('Share').click();
    await this.page.getByRole('dialog').getByRole('button', { name: way }).click();
  }

  async delete() {
    await this.button('Delete note').click();
    await this.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  }

  private async addLabel(button: string, fieldName: string, name: string) {
    await this.openDetails();
    await this.button(button).click();
    const field = this.page.getByRole('textbox', { name: fieldName });
    await field.fill(name);
    await field.press('Enter');
    await expect(field).toBeHidden();
  }
}
