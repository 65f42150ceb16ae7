import { expect, expectAccessible, signIn, tablet, test } from './support';
import { EditorPage } from './support/EditorPage';

const john = { bookCode: 'JHN', chapter: 3, verseStart: 16, verseEnd: 18 };

async function openNote(page, server, preferences = {}) {
  const account = await server.account();
  await account.create('preferences', [{ id: 'me', ...preferences }]);
  await account.create('notes', [{ id: 'sermon', title: 'Sermon notes', references: [john] }]);
  // Readers answer here, so that the tests reach no other host.
  await page.context().route(/^https:/, (route) => route.fulfill({ body: 'A reader' }));
  await signIn(page);
  await page.getByText('Sermon notes').click();
  return { account, editor: new EditorPage(page) };
}

async function openedBy(page, control) {
  const [reader] = await Promise.all([page.waitForEvent('popup'), control.click()]);
  await reader.waitForURL(/^https:/);
  const url = reader.url();
  await reader.close();
  return url;
}

test('a verse in context opens in the main passage, and adds no chip', async ({ page, server }) => {
  const { account, editor } = await openNote(page, server);
  const mainPassage = { bookCode: 'ROM', chapter: 8, verseStart: null, verseEnd: null };
  const body = 'Creation groans (v. 22), as in Gensis 3:17.';
  await account.create('notes', [{ id: 'groans', title: 'Waiting', body, mainPassage }]);
  await page.goto('/notes');
  await page.getByText('Waiting').click();
  await expect(editor.button('Genesis 3:17')).toBeVisible();
  await expect(editor.button('Romans 8:22')).toHaveCount(0);

  await editor.chooseFromMenu('Reading view');
  expect(await openedBy(page, page.getByRole('link', { name: 'v. 22' }))).toContain('ROM.8.22');
});

test('3. the picker rejects Jude 2, because Jude has 1 chapter', async ({ page, server }) => {
  const { editor } = await openNote(page, server);
  await editor.button('Add reference').click();
  const picker = page.getByRole('dialog');
  await expectAccessible(page);

  // It opens in the note's own passage.
  for (const name of ['Choose another chapter', 'Choose another book', 'Jude'])
    await picker.getByRole('button', { name, exact: true }).click();
  await picker.getByRole('textbox', { name: 'Chapter' }).fill('2');

  await expect(picker.getByRole('alert')).toHaveText('Jude has only 1 chapter.');
  await expect(picker.getByRole('button', { name: 'Add' })).toBeDisabled();
  await expectAccessible(page);
});

test('a passage is picked by type-ahead, chapter and verses', async ({ page, server }) => {
  const { editor } = await openNote(page, server);
  await editor.button('Add reference').click();
  const picker = page.getByRole('dialog');

  await picker.getByRole('searchbox').fill('gal');
  for (const name of ['Galatians', 'Chapter 5', 'Verse 22', 'Verse 23', 'Add']) {
    await picker.getByRole('button', { name, exact: true }).click();
  }

  await expect(editor.button('Galatians 5:22–23')).toBeVisible();

  await editor.button('Add reference').click();
  await picker.getByRole('searchbox').fill('tobit');
  await picker.getByRole('button', { name: 'Use all 73 books' }).click();
  await expect(picker.getByRole('button', { name: 'Tobit' })).toBeVisible();
});

test('4. a chip whose Bible app is not installed shows the prompt', async ({ page, server }) => {
  const { editor } = await openNote(page, server, { bibleAppId: 'olive-tree' });

  await editor.button('John 3:16–18').click();

  const prompt = page.getByRole('dialog', { name: "Your Bible app isn't installed" });
  await expect(prompt.getByRole('button', { name: 'Choose another app' })).toBeVisible();
  await expectAccessible(page);
  expect(await openedBy(page, prompt.getByRole('button', { name: 'Open in a web reader' }))).toBe(
    'https://www.bible.com/bible/111/JHN.3.16-18',
  );
});

test.describe('where the app could be installed', () => {
  test.use({ userAgent: 'Mozilla/5.0 (Windows NT 10.0; Win64; x64) Chrome/156.0' });

  test('the page keeping its focus means that it is missing, and losing it that it opened', async ({
    page,
    server,
  }) => {
    const { editor } = await openNote(page, server, { bibleAppId: 'olive-tree' });
    const prompt = page.getByRole('dialog', { name: "Your Bible app isn't installed" });
    const chip = editor.button('John 3:16–18');

    // The browser's own question about the link, unseen in a test, holds back real clicks.
    await chip.dispatchEvent('click');
    await expect(page.locator('iframe')).toHaveAttribute('src', 'olivetree://bible/43.3.16');
    await prompt.getByRole('button', { name: 'Cancel' }).dispatchEvent('click');

    await chip.evaluate((element) => {
      element.click();
      dispatchEvent(new Event('blur'));
    });
    await page.waitForTimeout(2000);
    await expect(prompt).toBeHidden();
  });
});

test('a chip opens the chosen reader and translation, or a custom link', async ({
  page,
  server,
}) => {
  await page.setViewportSize(tablet);
  const { editor } = await openNote(page, server);
  const press = (name) => page.getByRole('button', { name }).last().click();
  const choose = (name) => page.getByRole('radio', { name }).last().click();

  await press('Profile');
  await press('Bible app');
  await expectAccessible(page);
  await choose('Bible Gateway');
  await press('Translation');
  await choose('ESV');
  await press('Close');
  expect(await openedBy(page, editor.button('John 3:16–18'))).toBe(
    'https://www.biblegateway.com/passage/?search=John%203%3A16-18&version=ESV',
  );

  await press('Profile');
  await press('Bible app');
  await choose('Custom link');
  await page.getByLabel('Link template').fill('javascript:alert("{book}")');
  await press('Try it');
  await expect(page.getByRole('alert')).toContainText('not allowed');
  await page.getByLabel('Link template').fill('https://example.org/{book}/{chapter}#{verse}');
  expect(await openedBy(page, page.getByRole('button', { name: 'Try it' }))).toBe(
    'https://example.org/John/3#16',
  );
  await press(/^Save$/);
  await press('Close');
  expect(await openedBy(page, editor.button('John 3:16–18'))).toBe('https://example.org/John/3#16');
});

test("a chip's menu leads to the notes on its passage", async ({ page, server }) => {
  const { editor } = await openNote(page, server);

  await editor.button('Options for John 3:16–18').click();
  await page.getByRole('button', { name: 'Notes on this passage' }).click();
  await expect(page.getByRole('dialog', { name: 'John 3:16–18' })).toContainText('No other note');
  await page.getByRole('button', { name: 'Show in Passages' }).click();

  await expect(page.getByRole('tab', { name: 'Passages', selected: true })).toBeVisible();
  await expect(page).toHaveURL(/\/notes\?passage=[^&]+$/);
  await expect(page.getByText('Sermon notes').filter({ visible: true })).toBeVisible();
});
