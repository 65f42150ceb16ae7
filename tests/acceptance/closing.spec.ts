import { expect, startWithoutAccount, tablet, test } from './support';
import { EditorPage } from './support/EditorPage';
import { NotebookPage } from './support/NotebookPage';

/** Keeps every write waiting, as a slow disk does, until the page hears `idle`. */
function occupyDatabase() {
  return new Promise((resolve) => {
    let isBusy = true;
    addEventListener('idle', () => (isBusy = false));
    indexedDB.open('bible-study-notebook').onsuccess = ({ target }) => {
      const store = target.result.transaction('values', 'readwrite').objectStore('values');
      const ask = () => isBusy && (store.get('').onsuccess = () => resolve(ask()));
      ask();
    };
  }).then(() => {});
}

function readDatabase() {
  return new Promise((resolve) => {
    indexedDB.open('bible-study-notebook').onsuccess = ({ target }) => {
      const all = target.result.transaction('values').objectStore('values').getAll();
      all.onsuccess = () => resolve(all.result.join());
    };
  });
}

async function typeOnBusyDisk(page) {
  const editor = new EditorPage(page);
  await startWithoutAccount(page);
  await new NotebookPage(page).newNote();
  await expect(editor.body).toBeVisible();
  await page.evaluate(occupyDatabase);
  await editor.write({ title: 'Slow disk', body: 'Begun' });
  await expect(editor.button('Saved on this device')).toBeVisible();
  await editor.write({ body: ' and continued' });
  return editor;
}

test('words typed up to a reload are kept, though the disk was still busy', async ({ page }) => {
  const editor = await typeOnBusyDisk(page);

  await page.reload();

  await editor.expectText('Begun and continued');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Begun');
});

test('so is a choice made just before a reload', async ({ page }) => {
  await page.setViewportSize(tablet);
  const editor = await typeOnBusyDisk(page);
  await editor.button('Collapse columns').click();

  await page.reload();

  await expect(editor.button('Show columns')).toBeVisible();
});

test('what was set aside on leaving the page never replaces later words', async ({ page }) => {
  const editor = await typeOnBusyDisk(page);
  const setAside = await page.evaluate(() => {
    dispatchEvent(new Event('blur'));
    dispatchEvent(new Event('idle'));
    return Object.entries(localStorage).filter(([, value]) => value.includes('continued'));
  });
  expect(setAside).toHaveLength(1);
  await editor.write({ body: ' to the end' });
  await expect.poll(() => page.evaluate(readDatabase)).toContain('to the end');

  // A power cut can undo a removal from localStorage.
  await page.addInitScript(([entry]) => localStorage.setItem(...entry), setAside);
  await page.reload();

  await editor.expectText('Begun and continued to the end');
});
