import { expect, expectAccessible, signIn, test } from './support';
import { EditorPage } from './support/EditorPage';
import { NotebookPage } from './support/NotebookPage';

const parts = [
  ['Not ashamed', 'Romans 1'],
  ['But now', 'Romans 2:1-3:20 and Psalm 14'],
  ['Groaning and glory', 'Romans 8:18-30'],
].map(([title, body], at) => ({
  id: `part-${at}`,
  title,
  body,
  studyDate: new Date(Date.now() + (at - 3) * 7 * 86_400_000).toLocaleDateString('sv'),
  speakerIds: ['guest'],
  tagIds: ['romans'],
  templateId: 'sermon',
}));

test('a tag becomes a series, which is continued, printed, searched and deleted', async ({
  page,
  server,
}) => {
  const account = await server.account();
  await account.create('tags', [{ id: 'romans', name: 'Gospel' }]);
  await account.create('speakers', [{ id: 'guest', name: 'Guest preacher' }]);
  await account.create('notes', parts);
  await signIn(page);
  const [notebook, editor] = [new NotebookPage(page), new EditorPage(page)];
  const series = page.getByTestId('series');
  const inDialog = (name) => page.getByRole('dialog').getByRole('button', { name });
  await expect(notebook.rows).toHaveCount(3);
  await notebook.pane.getByRole('tab', { name: 'Series' }).click();
  await notebook.button('From a tag').click();
  await inDialog('Gospel').click();
  await notebook.button(/^Gospel.*3 parts/).click();
  await expect(series.getByRole('img', { name: 'Romans: 4 of 16 chapters' })).toBeVisible();
  await expectAccessible(page);

  await series.getByRole('button', { name: 'Next part, from Romans 8:31' }).click();
  await editor.title.fill('More than conquerors');
  await editor.title.press('Enter');
  await page.keyboard.type('God is for us');
  await editor.expectText('Main idea\nGod is for us\nNotes\n\nThis week\n');
  await expect(editor.button(/^Details: /)).toHaveText(
    'Today · Guest preacher · Gospel, part 4 · Gospel',
  );
  await editor.button('Back').click();
  await expect(series.getByRole('button', { name: 'Next part, from Romans 9' })).toBeVisible();

  await series.getByRole('button', { name: 'Print or export' }).click();
  await inDialog('Print as a booklet').click();
  await expect(page.locator('#printed-page .index p').first()).toHaveText('Psalm 142');

  await series.getByRole('button', { name: 'Rename, merge or delete' }).click();
  await inDialog('Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Autumn');
  await page.keyboard.press('Enter');
  await inDialog('Delete').click();
  await expect(notebook.pane.getByText('No series yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await notebook.showTab('Notes');
  await notebook.search.fill('autumn');
  await expect(notebook.rows).toHaveCount(4);
});

test('an empty note offers templates and the next part, until the first key', async ({
  page,
  server,
}) => {
  const account = await server.account();
  await account.create('series', [{ id: 'romans', name: 'Romans' }]);
  await account.create('notes', [{ ...parts[2], seriesIds: ['romans'] }]);
  await signIn(page);
  const [notebook, editor] = [new NotebookPage(page), new EditorPage(page)];
  const template = (name) => editor.pane.getByLabel(`Template: ${name}`, { exact: true });
  const inDialog = (name) => page.getByRole('dialog').getByRole('button', { name, exact: true });
  await expect(notebook.rows).toHaveCount(1);
  await notebook.newNote();
  await editor.button('Romans, part 2 · Romans 8:31–39').click();
  await template('SOAP').click();
  await editor.expectText('Scripture\n\nObservation\n\nApplication\n\nPrayer\n');
  await expectAccessible(page);
  await editor.button('Back').click();
  await notebook.expectTitles(['Groaning and glory']);

  await notebook.newNote();
  await editor.write({ body: 'Thanks\n' });
  await expect(template('SOAP')).toBeHidden();
  await editor.chooseFromMenu('Templates');
  await inDialog('Save this note as a template').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Journal');
  await page.keyboard.press('Enter');
  await editor.chooseFromMenu('Templates');
  await inDialog('Options for Journal').click();
  await inDialog('Start new notes with this').click();
  await expect(page.getByText('New notes start with this')).toBeVisible();
  await page.keyboard.press('Escape');
  await editor.button('Back').click();
  await notebook.newNote();
  await editor.expectText('Thanks\n');
});
