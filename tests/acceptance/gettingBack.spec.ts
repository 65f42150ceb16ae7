import { expect, expectAccessible, signIn, test } from './support';
import { EditorPage } from './support/EditorPage';

const psalm = 'The pronouns change in the valley. He becomes you.';

test('wiped text returns from History once, undo or not, and offline too', async ({
  page,
  context,
  server,
}) => {
  const account = await server.account();
  await account.create('notes', [{ id: 'psalm', title: 'The shepherd psalm', body: psalm }]);
  const editor = new EditorPage(page);
  await signIn(page);
  await editor.open('psalm');
  await editor.body.press('ControlOrMeta+a');
  await editor.body.press('Backspace');
  await expect.poll(() => account.list('notes/psalm/versions')).toHaveLength(1);

  // Undo outlasts a look at History, so it is the restore that must end it.
  const undo = editor.button('Undo typing');
  await editor.chooseFromMenu('History');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await page.goBack();
  await expect(undo).toBeEnabled();

  await context.setOffline(true);
  await editor.chooseFromMenu('History');
  await expect(page.getByText('the server may have more')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: `With “${psalm}”` }).click();
  await page.getByRole('button', { name: 'Restore this version' }).click();
  await editor.expectText(psalm);
  await expect(undo).toBeDisabled();

  await editor.body.press('End');
  await editor.write({ body: ' Why' });
  await undo.click();
  await editor.expectText(psalm);
  await editor.body.press('ControlOrMeta+z');
  await editor.format('Heading');
  await context.setOffline(false);
  await expect.poll(() => account.list('notes')).toMatchObject([{ body: `## ${psalm}` }]);

  await editor.chooseFromMenu('History');
  await page
    .getByRole('button', { name: /Before a (deletion|sitting)/ })
    .last()
    .click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading', { name: psalm })).toBeVisible();
  await expect(sheet).not.toContainText('##');
});

test('a deleted tag says how many notes it leaves, and returns to them later', async ({
  page,
  server,
}) => {
  const account = await server.account();
  await account.create('tags', [{ id: 'romans', name: 'Romans' }]);
  await account.create(
    'notes',
    ['one', 'two', 'three'].map((id) => ({ id, body: id, tagIds: ['romans'] })),
  );
  await signIn(page);
  await page.getByRole('button', { name: 'Tools' }).click();
  await page.getByText('Tags', { exact: true }).click();
  await page.getByRole('button', { name: 'Romans 3 notes' }).click();
  await expect(page.getByText('Deleting takes it off 3 notes')).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect.poll(() => account.list('tags')).toEqual([]);

  await page.goto('/notes');
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByText('Recently deleted is emptied.')).toBeVisible();

  await page.goto('/deleted');
  await expect(page.getByText('Tag · 3 notes · 30 days left')).toBeVisible();
  await page.getByRole('button', { name: 'Restore Romans' }).click();
  await expect.poll(() => account.list('tags')).toMatchObject([{ id: 'romans' }]);
  await new EditorPage(page).open('two');
  await expect(page.getByRole('button', { name: /^Details: .* · Romans$/ })).toBeVisible();
});
