import { expect, startWithoutAccount, test } from './support';
import { EditorPage } from './support/EditorPage';
import { NotebookPage } from './support/NotebookPage';

function store([key, value]: string[]) {
  return new Promise((resolve) => {
    indexedDB.open('bible-study-notebook').onsuccess = ({ target }) => {
      const transaction = target.result.transaction('values', 'readwrite');
      transaction.objectStore('values').put(value, key);
      transaction.oncomplete = () => resolve(null);
    };
  });
}

test('a note that was damaged in storage is told of, and what is left can be kept', async ({
  page,
}) => {
  const notebook = new NotebookPage(page);
  const warning = notebook.button(/was damaged/);
  await startWithoutAccount(page);
  await page.evaluate(store, [
    'no-account/replica/records/notes/n',
    '{"base":null,"baseRev":null,"local":{"id":"n","title":"","body":"Half a sermon on gra',
  ]);

  await page.reload();
  await warning.click();
  await page.getByRole('button', { name: /Keep what is left/ }).click();

  await new EditorPage(page).expectText('Half a sermon on gra');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(notebook.rows).toHaveCount(1);
  await expect(warning).toBeHidden();
});
