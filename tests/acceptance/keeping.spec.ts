import { expect, expectAccessible, signIn, startWithoutAccount, test } from './support';
import { EditorPage } from './support/EditorPage';
import { GroupsPage } from './support/GroupsPage';
import { ImportPage } from './support/ImportPage';
import { NotebookPage } from './support/NotebookPage';
import { submitCredentials } from './support/signIn';
import { textOnDevice } from './support/storedText';

/** Outlasts a reload, as a full disk does. */
function fullWhileFlagged() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (value, key) {
    // A few bytes still fit.
    if (sessionStorage.full && value.length > 50) throw new DOMException('', 'QuotaExceededError');
    return put.call(this, value, key);
  };
}

const setFull = (page, full) =>
  page.evaluate((flag) => (sessionStorage.full = flag), full ? '1' : '');

async function writeNote(page, body) {
  const editor = new EditorPage(page);
  await new NotebookPage(page).newNote();
  await editor.write({ body });
  return editor;
}

test('words that a full device set aside outlast reloads, and are stored once there is room', async ({
  page,
}) => {
  await page.addInitScript(fullWhileFlagged);
  await startWithoutAccount(page);
  const editor = await writeNote(page, 'Stored');
  await expect.poll(() => textOnDevice(page)).toContain('Stored');
  await setFull(page, true);
  await editor.write({ body: ', set aside' });
  await expect(editor.button('Not saved')).toBeVisible();

  await page.reload();
  await editor.expectText('Stored, set aside');
  await editor.body.press('End');
  await editor.write({ body: ', and more' });
  await expect(editor.button('Not saved')).toBeVisible();
  await editor.button('Back').click();
  await writeNote(page, 'Never stored');
  await page.reload();
  await editor.expectText('Never stored');

  await setFull(page, false);
  await editor.write({ title: 'Room again' });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('aside');
  await page.goto('/notes');
  await expect(new NotebookPage(page).row('Room again')).toContainText('Never stored');
  await expect(new NotebookPage(page).row('Untitled')).toContainText('Stored, set aside, and more');
});

test('a database that fails to reopen is tried again', async ({ page }) => {
  await page.addInitScript(() => {
    const open = indexedDB.open.bind(indexedDB);
    const connections = [];
    open('newer', 2);
    indexedDB.open = (name, version) => {
      const request = sessionStorage.refusing ? open('newer', 1) : open(name, version);
      request.addEventListener('success', () => connections.push(request.result));
      return request;
    };
    addEventListener('drop', () => {
      for (const connection of connections) {
        connection.close();
        connection.dispatchEvent(new Event('close'));
      }
    });
  });
  await startWithoutAccount(page);
  await page.evaluate(() => {
    sessionStorage.refusing = '1';
    dispatchEvent(new Event('drop'));
  });
  const editor = await writeNote(page, 'After a night in the background');
  await expect(editor.button('Not saved')).toBeVisible();

  await page.evaluate(() => sessionStorage.removeItem('refusing'));

  await expect(editor.button('Saved on this device')).toBeVisible();
  await expect.poll(() => textOnDevice(page)).toContain('After a night in the background');
});

test('a full device, a server that is down and a refused copy are each called what they are', async ({
  page,
  server,
  context,
}) => {
  await page.addInitScript(fullWhileFlagged);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const groups = new GroupsPage(page);
  await server.account();
  // Edits would still get through on a socket that was open before the server went down.
  await page.routeWebSocket(/live/, (blocked) => blocked.close());
  await signIn(page);
  await setFull(page, true);
  const editor = await writeNote(page, 'In the account');
  await expect(editor.button('Saved to your account')).toBeVisible();
  await expect(groups.text('saved only to your account')).toBeVisible();
  await expect(page.getByText('not saved')).toBeHidden();

  await page.route('**/api/**', (route) =>
    route.fulfill({ status: 502, body: '<h1>Bad Gateway</h1>' }),
  );
  await editor.write({ body: ', and nowhere' });
  await expect(editor.button('Not saved')).toBeVisible();
  // As on plain HTTP, where only the older way to copy exists.
  await page.evaluate(() => (navigator.clipboard.writeText = () => Promise.reject(new Error())));
  await editor.button('Copy the text').click();
  await expect(groups.text(/^Copied$/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'In the account, and nowhere',
  );
  await page.evaluate(() => (document.execCommand = () => false));
  await editor.button('Copy the text').click();
  await expect(groups.text('Nothing was copied')).toBeVisible();

  await setFull(page, false);
  await editor.button('Saved on this device').click();
  await expect(groups.text('The server is busy or down. Your work')).toBeVisible();
  await page.goto('/groups');
  await expect(groups.text(/The server is (busy or down\. Showing|not answering)/)).toBeVisible();
});

test('in Safari the first note leads to the Home Screen, and the notes go along', async ({
  page,
  newDevice,
}) => {
  await page.addInitScript(() => {
    navigator.standalone = false;
    navigator.storage.persist = async () => !(sessionStorage.asked = '1');
  });
  const notebook = new NotebookPage(page);
  const warning = page.getByText('Only this browser has your notes');
  const hasAsked = () => page.evaluate(() => sessionStorage.asked === '1');
  await startWithoutAccount(page);
  await notebook.button('Keep them').click();
  await expect(page.getByText('Or start on the Home Screen')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await notebook.button('Dismiss').click();
  expect([await hasAsked(), await warning.count()]).toEqual([false, 0]);

  const editor = await writeNote(page, 'First Sunday');
  await expect.poll(hasAsked).toBe(true);
  await expect(warning).toBeHidden();
  await editor.button('Back').click();
  await notebook.button('Keep them').click();
  await expect(page.getByText('choose Add to Home Screen')).toBeVisible();
  await expectAccessible(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export data' }).click(),
  ]);

  const app = await newDevice();
  const importing = new ImportPage(app);
  await app.addInitScript(() => {
    navigator.standalone = true;
    navigator.storage.persist = async () => true;
  });
  await startWithoutAccount(app);
  await importing.button('Bring them').click();
  await app.getByRole('dialog').getByRole('button', { name: 'Import notes' }).click();
  const file = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(file);
  await importing.choose(file);
  await importing.confirm();
  await importing.button('Open the Notebook').click();
  await expect(new NotebookPage(app).rows).toContainText(['First Sunday']);
  await expect(app.getByText(/Only this browser|does not have them yet/)).toHaveCount(0);

  await page.keyboard.press('Escape');
  await notebook.button('Dismiss').click();
  for (const body of ['Second Sunday', 'Third Sunday']) {
    await expect(notebook.search).toBeVisible();
    await expect(warning).toHaveCount(0);
    await writeNote(page, body);
    await editor.button('Back').click();
  }
  await notebook.button('Keep them').click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await submitCredentials(page, 'Create account', 'reader@example.org');
  await expect(page.getByRole('dialog', { name: /^Add your work/ })).toBeVisible();
});

test('someone who only follows a reading plan is warned of the browser too', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => !(sessionStorage.asked = '1');
  });
  await startWithoutAccount(page);
  await page.goto('/reading/gospels');
  await page.getByRole('button', { name: 'Start plan' }).click();
  await expect.poll(() => page.evaluate(() => sessionStorage.asked)).toBe('1');
  for (const path of ['/notes', '/reading']) {
    await page.goto(path);
    await expect(
      page.getByText('Only this browser has your notes').filter({ visible: true }),
    ).toBeVisible();
  }
});
