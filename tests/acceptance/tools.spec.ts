import { expect, expectAccessible, signIn, startWithoutAccount, tablet, test } from './support';
import { EditorPage } from './support/EditorPage';

const press = (page, name) => page.getByRole('button', { name }).last().click();

test('on a tablet, Tools adds a typed passage to the open note', async ({ page, server }) => {
  await (await server.account()).create('notes', [{ id: 'sermon', title: 'Sermon notes' }]);
  await page.setViewportSize(tablet);
  await signIn(page);
  await page.getByText('Sermon notes').click();

  await press(page, 'Tools');
  await page.getByRole('dialog').getByRole('searchbox').fill('rom 7:14-8:4');
  await expectAccessible(page);
  await press(page, 'Add to the open note');

  await expect(new EditorPage(page).button('Romans 7:14–8:4')).toBeVisible();
});

test('on a phone, Tools starts a note on a passage, and Back leads to the Notebook', async ({
  page,
}) => {
  await startWithoutAccount(page);

  await press(page, 'Tools');
  await page.getByRole('dialog').getByRole('searchbox').fill('ps 23');
  await press(page, 'New note on it');
  await expect(new EditorPage(page).button('Psalm 23')).toBeVisible();
  await press(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Notebook' })).toBeVisible();
});

test('tags are renamed, coloured, merged and deleted without rewriting a note', async ({
  page,
  server,
}) => {
  const account = await server.account();
  await account.create('tags', [
    { id: 'sermon', name: 'Sermon' },
    { id: 'slip', name: 'Sermno' },
  ]);
  await account.create('notes', [
    { id: 'a', tagIds: ['sermon'] },
    { id: 'b', tagIds: ['slip'] },
  ]);
  const notesBefore = await account.list('notes');
  await signIn(page);
  await press(page, 'Tools');
  await page.getByRole('tab', { name: 'Tags' }).click();

  await press(page, 'Sermno 1 note');
  await press(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('sermon');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('That name is in use');
  await press(page, 'Cancel');
  await press(page, 'Merge into…');
  await press(page, 'Sermon 1 note');

  await press(page, 'Sermon 2 notes');
  await page.getByRole('radio', { name: 'Indigo' }).click();
  await expectAccessible(page);
  await press(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sunday');
  await press(page, 'Save');
  await press(page, 'Delete');
  await expect(page.getByText('No tags yet')).toBeVisible();
  await press(page, 'Undo');

  await expect(page.getByRole('button', { name: 'Sunday 2 notes' })).toBeVisible();
  await expect
    .poll(() => account.list('tags'))
    .toContainEqual(expect.objectContaining({ name: 'Sunday', color: '#5B6ABF' }));
  expect(await account.list('notes')).toEqual(notesBefore);
});
