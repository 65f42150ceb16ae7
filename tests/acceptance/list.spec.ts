import { expect, expectAccessible, signIn, tablet, test } from './support';
import { EditorPage } from './support/EditorPage';
import { NotebookPage } from './support/NotebookPage';

const titles = ['Glory', 'Shepherd', 'Verdict', 'Waiting', 'Way'];
const notes = titles.map((title, at) => ({
  id: `note-${at}`,
  title,
  body: `Romans ${at + 1}\nThe first words of it.`,
  updatedAt: `2020-0${at < 4 ? 3 : 2}-${20 - at}T12:00:00.000Z`,
  tagIds: at === 0 ? ['prayer'] : [],
}));

async function openList(page, server) {
  const account = await server.account();
  await account.create('tags', [{ id: 'prayer', name: 'Oração', color: '#1F5C4D' }]);
  await account.create('notes', notes);
  await signIn(page);
  const notebook = new NotebookPage(page);
  await notebook.expectTitles(titles);
  return notebook;
}

test('a long series name gives way to the date, and large tabs to the menu', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const account = await server.account();
  await account.create('series', [
    { id: 'romans', name: 'Romans: the gospel of God for the world' },
  ]);
  await account.create('notes', [{ ...notes[1], seriesIds: ['romans'] }, notes[2]]);
  await signIn(page);
  const notebook = new NotebookPage(page);
  const heightOf = async (title) => (await notebook.row(title).boundingBox()).height;
  expect(await heightOf('Shepherd')).toBe(await heightOf('Verdict'));

  await page.addStyleTag({ content: 'html { font-size: 175% }' });
  const tabs = await notebook.pane.getByRole('tablist').boundingBox();
  const menu = await page.getByRole('button', { name: 'Notebook options' }).boundingBox();
  expect(tabs.x + tabs.width).toBeLessThanOrEqual(menu.x);
});

test('a small phone shows four notes under their month, and several are selected at once', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const notebook = await openList(page, server);
  await expect(notebook.pane.getByRole('heading', { name: 'Edited in March 2020' })).toBeVisible();
  await expect(notebook.row('Waiting')).toBeInViewport({ ratio: 1 });
  await expect(notebook.row('Glory')).toHaveText(
    /^GloryThe first words of it\.Romans 1\s·\s.*2020$/,
  );

  const before = await notebook.row('Shepherd').boundingBox();
  const box = (name) => notebook.pane.getByRole('checkbox', { name });
  await notebook.row('Shepherd').click({ delay: 700 });
  await expect(box('Shepherd')).toBeChecked();
  expect(await box('Shepherd').boundingBox()).toEqual(before);
  await box('Verdict').press('Space');
  await expectAccessible(page);

  await notebook.button('Tag').click();
  await page.getByRole('textbox', { name: 'Tag name' }).fill('oracao');
  await page.keyboard.press('Enter');
  await notebook.button('Pin').click();
  await notebook.button('Oração').click();
  await notebook.expectTitles(['Shepherd', 'Verdict', 'Glory']);

  await notebook.chooseFromMenu('Select notes');
  await notebook.button('Select all').click();
  const download = page.waitForEvent('download');
  await notebook.button('Export').click();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
  await notebook.button('Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('3 notes deleted')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await notebook.expectTitles(['Shepherd', 'Verdict', 'Glory']);

  await notebook.newNote();
  await expect(new EditorPage(page).button('Tag: Oração')).toBeVisible();
});

test('on a tablet the list stands still under typing, and Passages keeps its place', async ({
  page,
  server,
}) => {
  await page.setViewportSize(tablet);
  const notebook = await openList(page, server);
  const editor = new EditorPage(page);

  await notebook.showTab('Passages');
  await notebook.button(/^Romans/).click();
  await notebook.button('Romans 2, 1 note').click();
  await expect(page).toHaveURL(/passage=ROM(%20|\+)2/);
  await page.goBack();
  await expect(notebook.pane.getByText('Choose a chapter')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(/passage=all/);
  await page.goBack();
  await notebook.expectTitles(titles);

  await notebook.row('Verdict').click();
  await editor.write({ title: 'A verdict' });
  await expect(notebook.row('A verdict')).toBeVisible();
  await notebook.expectTitles(['Glory', 'Shepherd', 'A verdict', 'Waiting', 'Way']);
  await notebook.row('Shepherd').click();
  await notebook.expectTitles(['A verdict', 'Glory', 'Shepherd', 'Waiting', 'Way']);

  await notebook.row('Glory').click({ modifiers: ['ControlOrMeta'] });
  await notebook.pane.getByRole('checkbox', { name: 'Waiting' }).click({ modifiers: ['Shift'] });
  await expect(notebook.pane.getByRole('heading', { name: '3 selected' })).toBeVisible();
  await page.keyboard.press('Escape');

  await notebook.showTab('Passages');
  await notebook.button(/^Romans/).click();
  await notebook.button('Romans 1, 1 note').click();
  await notebook.row('Glory').click();
  await expect(editor.title).toHaveValue('Glory');
  await editor.delete();
  await expect(notebook.button('Romans 1, No notes')).toBeVisible();
  await expect(page).toHaveURL(/\/notes\?passage=ROM(%20|\+)1/);
});
