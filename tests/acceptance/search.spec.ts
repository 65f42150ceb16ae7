import { expect, expectAccessible, signIn, test } from './support';
import { EditorPage } from './support/EditorPage';
import { wednesdayGroup } from './support/GroupsPage';
import { NotebookPage } from './support/NotebookPage';
import { openNote } from './support/openNote';

const filler = 'A line of the sermon.\n'.repeat(80);
const notes = [
  {
    id: 'groans',
    title: 'Groaning, Romans 8:18-30',
    body: `${filler}All for good, says verse 28.\n${filler}By **grace**\u00a0alone, and again v. 28.`,
    updatedAt: '2027-01-01T10:00:00.000Z',
  },
  { id: 'joseph', title: 'Joseph, Genesis 50', body: 'God meant it for good, as in Rom 8:28.' },
  { id: 'father', title: 'The father runs', body: 'Luke 15:11-24' },
  { id: 'trials', title: 'Trials, James 1' },
];

async function openNotebook(page, server) {
  await (await server.account()).create('notes', notes);
  await signIn(page);
  return { notebook: new NotebookPage(page), editor: new EditorPage(page) };
}

test('a search shows the citation, and opens at it with next and previous', async ({
  page,
  server,
}) => {
  const { notebook, editor } = await openNotebook(page, server);
  await notebook.search.fill('prodigal son');
  await notebook.expectTitles(['The father runs']);
  await notebook.search.fill('"grace alone" Rom 8');
  await notebook.expectTitles(['Groaning, Romans 8:18-30']);
  await notebook.search.fill('Rom 8:28');
  await notebook.expectTitles(['Groaning, Romans 8:18-30', 'Joseph, Genesis 50']);
  await expect(notebook.row('Joseph, Genesis 50').getByTestId('match')).toHaveText('Rom 8:28');

  await notebook.row('Groaning, Romans 8:18-30').click();
  const current = editor.body.locator('.md-current');
  await expect(current).toHaveText('verse 28');
  await expect(current).toBeInViewport();
  await expect(editor.pane.getByText('1 of 2')).toBeVisible();
  await editor.button('Next match').click();
  await expect(current).toHaveText('v. 28');
  await expect(current).toBeInViewport();
});

test("a group's note opens at its match too", async ({ page, server }) => {
  const { leader, member, path } = await wednesdayGroup(server);
  await leader.create('notes', [notes[0]]);
  await leader.call('PUT', `${path}/notes/groans`);
  await signIn(page, member.email);
  await page.goto('/notes?passage=ROM 8:28');
  await new NotebookPage(page).rows.click();
  await expect(page.getByRole('link', { name: 'verse 28' })).toBeInViewport();
  await page.getByRole('button', { name: 'Next match' }).click();
  await expect(page.getByRole('link', { name: 'v. 28' })).toBeInViewport();
  await expect(page.getByText('2 of 2 · Romans 8:28')).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('related passages load when asked for, offline too, with their credit', async ({
    page,
    context,
    server,
  }) => {
    const { notebook } = await openNotebook(page, server);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.goto('/notes?passage=ROM 8:28');
    const isLoaded = () =>
      page.evaluate(() =>
        performance.getEntries().some(({ name }) => name.includes('relatedPassages')),
      );
    await expect(notebook.button('Related passages')).toBeVisible();
    expect(await isLoaded()).toBe(false);

    await notebook.button('Related passages').click();
    const related = page.getByTestId('related').getByRole('button');
    await expect(related.nth(1)).toHaveText('1 note');
    expect(await isLoaded()).toBe(true);
    await expect(page.getByRole('link', { name: 'CC BY 4.0' })).toBeVisible();
    await expectAccessible(page);
    await related.nth(1).click();
    await expect(notebook.rows).toHaveCount(1);
  });
});

test('the writer overrules the scanner: correcting, choosing, dismissing and restoring', async ({
  page,
  server,
}) => {
  const { editor } = await openNote(page, server, { title: 'Romans 8', body: 'See v. 22' });
  const dialog = page.getByRole('dialog');
  await editor.body.getByText('v. 22').click();
  await editor.button('Correct: this is not Romans 8:22').click();
  await dialog.getByRole('searchbox').fill('prodigal');
  await dialog.getByRole('button', { name: 'The prodigal son' }).click();
  await dialog.getByRole('button', { name: 'Use this passage' }).click();
  await editor.expectText('See Luke 15:11–32');

  await expect(editor.body).toBeFocused();
  await page.keyboard.type('\nLunch with');
  await editor.button('Insert a reference').click();
  await dialog.getByRole('searchbox').fill('John 12:30');
  await page.keyboard.press('Enter');
  const typed = editor.body.locator('.md-reference');
  await expect(typed).toHaveText(['Luke 15:11–32', 'John 12:30']);

  await editor.button('Options for Romans 8').click();
  await dialog.getByRole('button', { name: 'All references' }).click();
  await dialog.getByRole('button', { name: 'Not a reference: Luke 15:11–32' }).click();
  await expect(typed).toHaveText(['John 12:30']);
  await page.reload();
  await editor.chooseFromMenu('Marked “Not a reference”');
  await dialog.getByRole('button', { name: 'Restore Luke 15:11–32' }).click();
  await expect(typed).toHaveCount(2);
});
