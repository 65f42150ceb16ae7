import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { expect, expectAccessible, phone, signIn, tablet, test } from './support';
import { EditorPage } from './support/EditorPage';
import { wednesdayGroup } from './support/GroupsPage';
import { NotebookPage } from './support/NotebookPage';

const notes = [
  {
    title: 'No condemnation',
    body: 'A verdict, then a promise. Read Rom 8:1-4 slowly, with Jn 3.16-18 and Gal 5:1.',
    tagIds: ['sermon'],
    speakerIds: ['guest'],
    studyDate: '2026-03-01',
  },
  {
    title: 'Ana no templo',
    language: 'pt',
    body: 'Ela chorava muito e não comia, mas derramou a alma em oração (1Sm 1.10).',
    tagIds: ['study'],
    studyDate: '2026-05-10',
  },
  {
    title: 'The struggle',
    body: 'Is this Paul before or after? Romans 7:14–8:4',
    tagIds: ['study'],
    studyDate: '2026-04-05',
  },
  {
    title: 'All things',
    body: 'Mark 2 pages to photocopy.',
    references: [{ bookCode: 'ROM', chapter: 8, verseStart: 28 }],
    tagIds: ['sermon'],
    studyDate: '2025-11-02',
  },
].map((note, at) => ({ ...note, id: `note-${at}`, updatedAt: `2026-06-0${9 - at}T10:00:00.000Z` }));
const everyTitle = notes.map((note) => note.title);

async function openNotebook(page, server) {
  const account = await server.account();
  await account.create('tags', [
    { id: 'sermon', name: 'Sermon' },
    { id: 'study', name: 'Study', color: '#B3791B' },
  ]);
  await account.create('speakers', [{ id: 'guest', name: 'Guest preacher' }]);
  await account.create('notes', notes);
  const reference = { bookCode: 'ROM', chapter: 8, verseStart: 38, verseEnd: 39 };
  await account.create('lists', [
    { id: 'comfort', name: 'Comfort', items: [{ reference, position: 0 }] },
  ]);
  await signIn(page);
  const notebook = new NotebookPage(page);
  await notebook.expectTitles(everyTitle);
  return notebook;
}

test.describe('on a phone', () => {
  test.use({ viewport: phone });

  test('words and passages are found, marked and exported', async ({ page, server }) => {
    const notebook = await openNotebook(page, server);
    await expect(notebook.row('No condemnation')).toContainText(
      /Romans 8:1–4\s·\sGuest preacher\s·\s1 Mar 2026$/,
    );

    await notebook.search.fill('oracao');
    await notebook.expectTitles(['Ana no templo']);
    await expect(notebook.pane.getByTestId('match')).toHaveText('oração');
    await expectAccessible(page);

    await notebook.search.fill('rom 8:28');
    await notebook.expectTitles(['All things']);
    await notebook.search.fill('John 25');
    await expect(page.getByText('John has only 21 chapters.')).toBeVisible();
    await notebook.search.fill('Rm 8');
    await notebook.expectTitles(['No condemnation', 'All things', 'The struggle']);

    const download = page.waitForEvent('download');
    await notebook.chooseFromMenu('Export these 3 notes as Markdown');
    expect(Object.keys(unzipSync(readFileSync(await (await download).path())))).toHaveLength(3);
  });

  test('tags, speaker and dates narrow the list, and its order outlives a reload', async ({
    page,
    server,
  }) => {
    const notebook = await openNotebook(page, server);
    const sheet = page.getByRole('dialog', { name: 'Filter and sort' });
    await notebook.button('Sermon').click();
    await notebook.expectTitles(['No condemnation', 'All things']);

    await notebook.button('Filter and sort').click();
    await sheet.getByRole('radio', { name: 'Bible order' }).click();
    await sheet.getByRole('button', { name: 'Guest preacher' }).click();
    await expectAccessible(page);
    await sheet.getByRole('button', { name: 'Show 1 note' }).click();
    await notebook.expectTitles(['No condemnation']);
    await notebook.button('Remove filter: Guest preacher').click();
    await notebook.expectTitles(['No condemnation', 'All things']);

    await notebook.button('Filter and sort').click();
    await sheet.getByRole('button', { name: 'First day' }).click();
    await page.getByRole('button', { name: 'Today', exact: true }).click();
    await sheet.getByRole('button', { name: 'No notes match' }).click();
    await notebook.button('Show all notes').click();

    await page.reload();
    await notebook.expectTitles(['Ana no templo', 'The struggle', 'No condemnation', 'All things']);
  });

  test('Passages leads from a book to all that is on a chapter, and keeps its place', async ({
    page,
    server,
  }) => {
    const notebook = await openNotebook(page, server);
    const onRomans8 = ['No condemnation', 'All things', 'The struggle', 'Comfort'];
    await notebook.showTab('Passages');
    await expect(notebook.button(/^Mark/)).toBeHidden();
    await expectAccessible(page);
    await notebook.button(/^Romans/).click();
    await expect(page.getByText('3 notes in 2 of 16 chapters')).toBeVisible();
    await notebook.button('Romans 8, 3 notes · 1 list item').click();
    await notebook.expectTitles(onRomans8);
    await expect(page).toHaveURL(/passage=ROM/);
    await expectAccessible(page);

    await notebook.row('All things').click();
    await expect(new EditorPage(page).title).toHaveValue('All things');
    await page.goBack();
    await page.reload();
    await notebook.expectTitles(onRomans8);
    await notebook.row('Comfort').click();
    await expect(page).toHaveURL(/\/lists\/comfort/);
  });

  test("a group's note is among those on its passage", async ({ page, server }) => {
    const { leader, member, path } = await wednesdayGroup(server);
    await leader.create('notes', [
      { id: 'shared', title: 'Groaning and glory', body: 'Rom 8:18-27' },
    ]);
    await leader.call('PUT', `${path}/notes/shared`);
    await signIn(page, member.email);
    await page.goto('/notes?passage=ROM%208');

    const row = new NotebookPage(page).row('Groaning and glory');
    await expect(row).toContainText('Shared by Group leader · Wednesday group');
    await row.click();
    await expect(page.getByRole('heading', { name: 'Groaning and glory' })).toBeVisible();
  });

  test('the keyboard reaches nothing on a covered screen', async ({ page, server }) => {
    const notebook = await openNotebook(page, server);
    await notebook.showTab('Passages');
    await page.getByRole('tab', { name: 'Reading' }).click();
    await page.getByRole('tab', { name: 'Notebook' }).click();
    await notebook.showTab('Notes');
    await notebook.row('All things').click();
    await expect(new EditorPage(page).button('More')).toBeVisible();

    const reached = new Set();
    for (let presses = 0; presses < 30; presses++) {
      await page.keyboard.press('Tab');
      const focused = await page.evaluate(() => {
        const element = document.activeElement;
        return element === document.body
          ? 'page'
          : element.closest('[data-testid="note"]')
            ? 'note'
            : element.outerHTML;
      });
      if (focused !== 'page') reached.add(focused);
    }
    expect([...reached]).toEqual(['note']);
  });

  test('a second device waits for its notes, and then scrolls through them', async ({
    page,
    server,
  }) => {
    const account = await server.account();
    const many = Array.from({ length: 300 }, (_, at) => ({
      id: `n${at}`,
      title: `Note ${at}`,
      updatedAt: new Date(at * 1000).toISOString(),
    }));
    await account.create('notes', many);
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.context().route('**/api/changes*', (route) => released.then(() => route.continue()));
    await signIn(page);
    await expect(page.getByText('Fetching your notes…')).toBeVisible();
    await expect(page.getByText('No notes yet')).toBeHidden();
    release();

    const notebook = new NotebookPage(page);
    await notebook.row('Note 299').hover();
    expect(await notebook.rows.count()).toBeLessThan(60);
    await expect(async () => {
      await page.mouse.wheel(0, 50_000);
      await expect(notebook.row('Note 0')).toBeInViewport({ timeout: 500 });
    }).toPass();

    // Behind a note opened in mid-scroll the list keeps its place, and mounts no more rows.
    await notebook.row('Note 1').evaluate(async (row) => {
      row.scrollIntoView({ block: 'end' });
      await new Promise(requestAnimationFrame);
      row.click();
    });
    await expect(new EditorPage(page).title).toHaveValue('Note 1');
    await page.goBack();
    await expect(notebook.row('Note 1')).toBeInViewport();
    await notebook.showTab('Passages');
    await notebook.showTab('Notes');
    await expect(notebook.row('Note 1')).toBeInViewport();
    await notebook.row('Note 1').click();
    await page.reload();
    await new EditorPage(page).write({ title: 'Edited' });
    await expect(new EditorPage(page).button('Saved')).toBeVisible();
    expect(await page.getByTestId('note-title').count()).toBeLessThan(60);
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(notebook.row('Edited')).toBeInViewport();
    await expect(notebook.row('Note 295')).toBeInViewport();
  });
});

test.describe('on a tablet', () => {
  test.use({ viewport: tablet });

  test('the keyboard walks through the notes, starts one and searches', async ({
    page,
    server,
  }) => {
    const notebook = await openNotebook(page, server);
    const editor = new EditorPage(page);
    for (const [key, title] of [
      ['Down', 'No condemnation'],
      ['Down', 'Ana no templo'],
      ['Up', 'No condemnation'],
    ]) {
      await page.keyboard.press(`Alt+Arrow${key}`);
      await expect(editor.title).toHaveValue(title);
    }
    await expect(notebook.row('No condemnation')).toHaveAttribute('aria-current', 'true');

    await page.keyboard.press('Control+Alt+n');
    await expect(editor.title).toHaveValue('');
    await editor.write({ title: 'Faith', body: 'Start at Heb 11:1' });
    await notebook.expectTitles(['Faith', ...everyTitle]);

    await notebook.showTab('Passages');
    await page.keyboard.press('Control+k');
    await expect(notebook.search).toBeFocused();
    await page.keyboard.type('hebrews 11');
    await notebook.expectTitles(['Faith']);
    await expectAccessible(page);
  });

  test("a chip's menu shows the notes on its passage", async ({ page, server }) => {
    const notebook = await openNotebook(page, server);
    await notebook.row('No condemnation').click();
    await page.getByRole('button', { name: 'Options for Romans 8:1–4' }).click();
    await page.getByRole('button', { name: 'Notes on this passage' }).click();
    await notebook.expectTitles(['No condemnation', 'The struggle']);

    await notebook.row('The struggle').click();
    await expect(new EditorPage(page).title).toHaveValue('The struggle');
    await expect(notebook.pane.getByRole('heading', { name: 'Romans 8:1–4' })).toBeVisible();
  });
});
