import {
  expect,
  expectAccessible,
  phone,
  signIn,
  startWithoutAccount,
  tablet,
  test,
} from './support';
import { EditorPage } from './support/EditorPage';
import { NotebookPage } from './support/NotebookPage';

const focusIsIn = (locator) =>
  locator.evaluate((element) => element.contains(document.activeElement));

test('a keyboard opens a panel, stays inside it, and is put back where it was', async ({
  page,
}) => {
  await page.setViewportSize(tablet);
  await startWithoutAccount(page);
  const tools = page.getByRole('button', { name: 'Tools' });
  await tools.press('Enter');
  const panel = page.getByRole('dialog', { name: 'Tools' });
  await panel.getByRole('tab', { name: 'Tags' }).press('Space');
  await expect(panel.getByText('No tags yet')).toBeVisible();

  for (let presses = 0; presses < 8; presses++) {
    await page.keyboard.press('Tab');
    expect(await focusIsIn(panel)).toBe(true);
  }
  await expect(page.locator(':focus')).toHaveCSS('outline-style', 'solid');

  await page.keyboard.press('Escape');
  await expect(panel).toBeHidden();
  await expect(tools).toBeFocused();
});

test('rotating, reloading and going back keep the place', async ({ page, server }) => {
  await (
    await server.account()
  ).create('notes', [{ id: 'sermon', title: 'Sermon notes', body: 'Grace' }]);
  const editor = new EditorPage(page);
  await signIn(page);
  await page.getByText('Sermon notes').click();
  await editor.body.press('End');
  await page.keyboard.type(' alone');

  await page.setViewportSize(tablet);
  await expect(page.getByRole('heading', { name: 'Notebook' })).toBeVisible();
  await page.keyboard.type(', through faith');
  await page.setViewportSize(phone);
  await page.reload();
  await editor.expectText('Grace alone, through faith');

  await editor.button('More').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack({ waitUntil: 'commit', timeout: 1000 }).catch(() => {});
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/sermon$/);

  await editor.addTag('Grace');
  await expect(editor.button('Add tag')).toBeFocused();

  await editor.button('Back').click();
  await expect(page).toHaveURL(/\/notes$/);
  await page.getByRole('tab', { name: 'Themes' }).click();
  await expect(page.getByRole('heading', { name: 'Themes' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Notebook' })).toBeVisible();
});

test('a link survives Sign-in, and one to nowhere leads back to the Notebook', async ({ page }) => {
  await page.goto('/notes?passage=ROM%208');
  await startWithoutAccount(page);
  await expect(page.getByRole('tab', { name: 'Passages', selected: true })).toBeVisible();
  await page.goto('/no/such/page');
  await expect(page.getByText('There is no such page')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Open the Notebook' }).click();

  await expect(page.getByText('No notes yet')).toBeVisible();
});

test("a note's menu pins it, and its own language decides what Jn means", async ({
  page,
  server,
}) => {
  const account = await server.account();
  await account.create('notes', [{ id: 'fish', title: 'From the depths', body: 'Jn 2:2' }]);
  const editor = new EditorPage(page);
  await signIn(page);
  await page.getByText('From the depths').click();
  await expect(editor.button('John 2:2')).toBeVisible();

  await editor.chooseFromMenu(/^Pin/);
  await editor.chooseFromMenu(/language/i);
  await page.getByRole('radio', { name: 'Português' }).click();

  await expect(editor.button('Jonah 2:2')).toBeVisible();
  await expect.poll(() => account.list('notes')).toMatchObject([{ pinned: true, language: 'pt' }]);
});

test('a search outlasts a reload, and after a deletion the focus is on the list', async ({
  page,
  server,
}) => {
  await (
    await server.account()
  ).create('notes', [
    { id: 'a', title: 'Grace' },
    { id: 'b', title: 'Hope' },
  ]);
  const notebook = new NotebookPage(page);
  await signIn(page);
  await notebook.search.fill('hope');
  await notebook.expectTitles(['Hope']);

  await page.reload();
  await expect(notebook.search).toHaveValue('hope');
  await notebook.expectTitles(['Hope']);

  await notebook.row('Hope').click();
  await new EditorPage(page).delete();
  await expect(page.getByRole('heading', { name: 'Notebook' })).toBeFocused();
});
