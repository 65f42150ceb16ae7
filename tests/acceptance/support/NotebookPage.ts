import { expect, type Page } from '@playwright/test';

/** The Notebook's list, in English. */
export class NotebookPage {
  readonly pane;
  readonly search;
  readonly rows;

  constructor(readonly page: Page) {
    this.pane = page.getByTestId('notebook').filter({ visible: true });
    this.search = this.pane.getByRole('searchbox', { name: 'Search words or a passage' });
    this.rows = this.pane.getByRole('button').filter({ has: page.getByTestId('note-title') });
  }

  button(name: string | RegExp) {
    return this.pane.getByRole('button', { name, exact: true });
  }

  row(title: string) {
    return this.rows.filter({
      has: this.page.getByTestId('note-title').getByText(title, { exact: true }),
    });
  }

  async newNote() {
    await this.button('New note').click();
  }

  async showTab(name: 'Notes' | 'Passages') {
    await this.pane.getByRole('tab', { name }).click();
  }

  async chooseFromMenu(item: string | RegExp) {
    await this.button('Notebook options').click();
    await this.page.getByRole('dialog').getByRole('button', { name: item }).click();
  }

  /** Rows are recycled, so their order on screen need not be their order in the page. */
  async expectTitles(titles: string[]) {
    const onScreen = () =>
      this.pane
        .getByTestId('note-title')
        .filter({ visible: true })
        .evaluateAll((elements) =>
          elements
            .toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((element) => element.textContent),
        );
    await expect.poll(onScreen).toEqual(titles);
  }
}
