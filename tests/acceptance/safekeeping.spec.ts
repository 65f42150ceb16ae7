import { appendFileSync, cpSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, expectAccessible, signIn, startWithoutAccount, test } from './support';
import { EditorPage } from './support/EditorPage';
import { NotebookPage } from './support/NotebookPage';

async function startNote(page, text) {
  const editor = new EditorPage(page);
  await new NotebookPage(page).newNote();
  await editor.write(text);
  return editor;
}

for (const host of ['127.0.0.1', 'notebook.test']) {
  test(`on ${host}, a second tab waits for "Use here" and then has every word`, async ({
    page,
    context,
    server,
  }) => {
    await page.goto(`http://${host}:${server.port}`);
    await startWithoutAccount(page);
    const first = await startNote(page, { body: 'Begun in one tab' });
    const second = new EditorPage(await context.newPage());

    await second.page.goto(page.url());
    await expect(second.page.getByText('Open in another tab')).toBeVisible();
    await expectAccessible(second.page);
    await first.write({ body: ', continued' });
    await second.page.getByRole('button', { name: 'Use here' }).click();
    await second.expectText('Begun in one tab, continued');

    await second.body.press('End');
    await second.write({ body: ' in another' });
    await page.getByRole('button', { name: 'Use here' }).click();
    await first.expectText('Begun in one tab, continued in another');
    await expect(second.page.getByText('Open in another tab')).toBeVisible();
  });
}

test('a full device is said at once, the text stays on screen, and it is stored once there is room', async ({
  page,
}) => {
  await startWithoutAccount(page);
  const editor = await startNote(page, { body: 'Stored' });
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    addEventListener('room', () => (IDBObjectStore.prototype.put = put));
  });

  await editor.write({ body: ' and not yet stored' });
  const warning = page.getByRole('alert').filter({ hasText: "This device can't save" });
  await expect(warning).toBeVisible();
  await expect(editor.button('Not saved')).toBeVisible();
  await expectAccessible(page);
  await editor.expectText('Stored and not yet stored');

  await page.evaluate(() => dispatchEvent(new Event('room')));
  await expect(warning).toBeHidden();
  await page.reload();
  await editor.expectText('Stored and not yet stored');
});

test('History shows what changed, and restores it', async ({ page, server }) => {
  const account = await server.account();
  await account.create('notes', [
    { id: 'psalm', title: 'The shepherd psalm', body: 'The pronouns change.\nWhy there?' },
  ]);
  const editor = new EditorPage(page);
  await signIn(page);
  await editor.open('psalm');
  await editor.body.fill('The pronouns change.\nIn the valley.');

  await editor.chooseFromMenu('History');
  await page.getByRole('button', { name: "Before a sitting's edits" }).click();
  const version = page.getByRole('dialog');
  await expect(version.getByText('Removed since').locator('..')).toContainText('Why there?');
  await expect(version.getByText('Added since').locator('..')).toContainText('In the valley.');
  await expectAccessible(page);
  await version.getByRole('button', { name: 'Restore this version' }).click();

  await editor.expectText('The pronouns change.\nWhy there?');
  await expect
    .poll(async () => (await account.list('notes/psalm/versions')).map(({ body }) => body))
    .toContain('The pronouns change.\nIn the valley.');
});

test('a deleted note leaves the server, and comes back from Recently deleted until it is erased', async ({
  page,
  server,
}) => {
  const account = await server.account();
  await account.create('notes', [
    { id: 'kept', title: 'Waiting well', body: 'Three people who waited.' },
    { id: 'erased', title: 'A false start' },
  ]);
  const editor = new EditorPage(page);
  await signIn(page);
  for (const title of ['Waiting well', 'A false start']) {
    await page.getByText(title).click();
    await editor.delete();
  }
  await expect.poll(() => account.list('notes')).toEqual([]);

  await page.goto('/deleted');
  await expect(page.getByText('30 days left')).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Restore Waiting well' }).click();
  await page.getByRole('button', { name: 'Erase all' }).click();
  await page.getByRole('button', { name: 'Erase', exact: true }).click();

  await expect(page.getByText('Nothing deleted lately')).toBeVisible();
  await expect
    .poll(() => account.list('notes'))
    .toMatchObject([{ body: 'Three people who waited.' }]);
});

test.describe('a new version of the web app', () => {
  const homeBar = 34;
  const release = () => join(tmpdir(), `notebook-release-${process.pid}`);
  test.use({
    serviceWorkers: 'allow',
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async serverSettings({}, use) {
      cpSync('dist/web', release(), { recursive: true, filter: (path) => !/sw\.js\./.test(path) });
      await use({ WEB_DIR: release() });
      rmSync(release(), { recursive: true });
    },
  });

  test('is offered, and taking it keeps the draft', async ({ page }) => {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: homeBar } });
    await startWithoutAccount(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const editor = await startNote(page, { body: 'Before the update' });

    appendFileSync(join(release(), 'sw.js'), '\n// The next release');
    await page.evaluate(() => dispatchEvent(new Event('focus')));
    await expect(page.getByText('A new version is ready.')).toBeVisible();
    const bar = (await editor.button('Highlight').boundingBox())!;
    const update = (await page.getByRole('button', { name: 'Update' }).boundingBox())!;
    expect(update.y + update.height).toBeLessThanOrEqual(page.viewportSize()!.height - homeBar);
    expect(update.y - (bar.y + bar.height)).toBeLessThan(homeBar);
    await editor.write({ body: ', and during it' });
    await Promise.all([
      page.waitForEvent('load'),
      page.getByRole('button', { name: 'Update' }).click(),
    ]);

    await editor.expectText('Before the update, and during it');
    await expect(page.getByText('A new version is ready.')).toBeHidden();
  });
});
