import { expect, type Page } from '@playwright/test';

type Picked = string | { name: string; content: string | Uint8Array };

/** The import screen, in English. */
export class ImportPage {
  constructor(readonly page: Page) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name });
  }

  /** Picks a file, by its path or its content, through the browser's own picker. */
  async choose(file: Picked) {
    const picker = await this.openPicker(/^(Choose (other )?files|Import more)$/);
    await picker.setFiles(
      typeof file === 'string'
        ? file
        : {
            name: file.name,
            mimeType: 'application/octet-stream',
            buffer: Buffer.from(file.content),
          },
    );
  }

  async chooseFolder(path: string) {
    await (await this.openPicker('Choose a folder')).setFiles(path);
  }

  private async openPicker(button: string | RegExp) {
    const opening = this.page.waitForEvent('filechooser');
    const [picker] = await Promise.all([opening, this.button(button).click()]);
    return picker;
  }

  async confirm(timeout?: number) {
    await this.button(/^Import [\d,]+ notes?$/).click({ timeout });
    await expect(this.page.getByRole('heading', { name: /imported$/ })).toBeVisible({ timeout });
  }
}
