import { expect, expectAccessible, phone, test } from './support';
import { EditorPage } from './support/EditorPage';
import { followLink } from './support/followLink';
import { NotebookPage } from './support/NotebookPage';
import { openNote } from './support/openNote';
import { startWithoutAccount } from './support/signIn';

async function expectCaretAboveBar(page, keyboardTop) {
  await expect(async () => {
    const bar = await page.getByRole('toolbar', { name: 'Formatting' }).boundingBox();
    const caret = await page.evaluate(() => getSelection()!.getRangeAt(0).getBoundingClientRect());
    expect(bar.y + bar.height).toBeLessThanOrEqual(keyboardTop);
    expect(caret.bottom).toBeLessThan(bar.y);
    expect(caret.top).toBeGreaterThan(60);
  }).toPass({ timeout: 20_000 });
}

test('a new note is written with lists, formatting and undo, and outlasts a reload', async ({
  page,
}) => {
  await startWithoutAccount(page);
  await new NotebookPage(page).newNote();
  const editor = new EditorPage(page);
  await expect(editor.title).toBeFocused();
  const { keyboard } = page;

  await keyboard.type('Sermon notes\nPoints');
  await editor.format('Heading');
  await keyboard.type('\n1. A new ');
  await keyboard.press('ControlOrMeta+b');
  await keyboard.type('standing');
  await keyboard.type('\nFreedom');
  await keyboard.press('Shift+Home');
  await keyboard.press('ControlOrMeta+i');
  await keyboard.press('End');
  await keyboard.type('\n\nPray');
  await editor.button('Checklist').click();
  await editor.button('Quote').click();
  await editor.button('Undo typing').click();
  await expect(editor.body).toBeFocused();
  await keyboard.press('ControlOrMeta+Enter');

  await editor.button('Insert a reference').click();
  await keyboard.type('jn 3:16\n');
  await expect(editor.body).toBeFocused();
  await keyboard.type('daily');

  const text = 'Points\nA new standing\nFreedom\nPray John 3:16 daily';
  await editor.expectText(text);
  await expect(editor.body.locator('.md-reference')).toHaveText('John 3:16');
  await expectAccessible(page);
  await editor.title.click();
  await expect(editor.pane.getByText('Saved on this device')).toBeVisible();
  await page.reload();
  await expect(editor.title).toHaveValue('Sermon notes');
  await editor.expectText(text);

  await editor.button('Back').click();
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('switch', { name: 'Show formatting marks' }).click();
  await page.goBack();
  await new NotebookPage(page).row('Sermon notes').click();
  await editor.body.press('ControlOrMeta+End');
  await keyboard.type(' *now*\n');
  await editor.expectText(
    '## Points\n1. A new **standing**\n2. *Freedom*\n- [x] Pray John 3:16 daily *now*\n- [ ] ',
  );
});

test('words are found all through a long note, and the reference at the caret opens', async ({
  page,
  server,
}) => {
  const body = `A **ora**ção\n${'Outra linha.\n'.repeat(400)}ORAÇÃO, no v. 26`;
  const { editor } = await openNote(page, server, { title: 'Romanos 8', language: 'pt', body });
  await editor.chooseFromMenu('Find in note');
  await expect(page.getByRole('searchbox', { name: 'Find in note' })).toBeFocused();
  await page.keyboard.type('oracao');
  await expect(editor.pane.getByText('1 of 2')).toBeVisible();
  await expectAccessible(page);
  await editor.button('Previous match').click();
  await expect(editor.body.locator('.md-current')).toHaveText('ORAÇÃO');
  await expect(editor.body.locator('.md-current')).toBeInViewport();
  await page.keyboard.press('Escape');
  await page.keyboard.type('!');
  await expect(editor.body.locator('.cm-line').last()).toHaveText('ORAÇÃO!, no v. 26');

  await page.keyboard.press('End');
  const offered = page.getByTestId('at-caret').getByRole('button', { name: /^Romans 8:26/ });
  expect(await followLink(offered)).toMatch(/rom.*8.26/i);
});

test('a dead key leaves the caret where it is in the title', async ({ page, server }) => {
  const { editor } = await openNote(page, server);
  const ime = await page.context().newCDPSession(page);
  await editor.title.press('Home');
  for (const text of ['´', 'É']) {
    await ime.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  }
  await ime.send('Input.insertText', { text: 'É' });
  await page.keyboard.type(' ');
  await expect(editor.title).toHaveValue('É No condemnation');
});

test("another device's edits show without moving the caret, and undo leaves them be", async ({
  page,
  server,
}) => {
  const { editor, stored, changeElsewhere } = await openNote(page, server, {
    body: 'one\ntwo\nthree',
  });
  await editor.body.press('ArrowUp');
  await page.keyboard.press('End');
  await page.keyboard.type(' by');
  await expect.poll(stored).toMatchObject({ body: 'one\ntwo by\nthree' });

  await changeElsewhere({ body: 'zero\none\ntwo by\nthree\nfour' });
  await editor.expectText('zero\none\ntwo by\nthree\nfour');
  await page.context().setOffline(true);
  await page.keyboard.type(' two');
  await changeElsewhere({ body: 'Zero!\none\ntwo by\nthree\nfour' });
  await page.context().setOffline(false);
  await expect(editor.body).toContainText('Zero!');
  await page.keyboard.type('s');
  await editor.expectText('Zero!\none\ntwo by twos\nthree\nfour');

  while (await editor.button('Undo typing').isEnabled()) await editor.button('Undo typing').click();
  await editor.expectText('Zero!\none\ntwo\nthree\nfour');
});

test('neither new chips nor the keyboard take the line being typed out of place', async ({
  page,
  server,
}) => {
  const { editor } = await openNote(page, server, { body: 'Read' });
  await editor.body.press('End');
  const top = async () => (await editor.body.boundingBox())!.y;
  const before = await top();
  await page.keyboard.insertText(
    Array.from({ length: 13 }, (_, at) => `\nRom ${at + 1}:1`).join(''),
  );
  const more = editor.button(/^1\d more references/);
  await expect(more).toHaveText(/^\+1\d$/);
  expect(await top()).toBe(before);

  await page.setViewportSize({ ...phone, height: 420 });
  await expectCaretAboveBar(page, 420);

  // Safari lays its keyboard over the page, and only the visual viewport shrinks.
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 300 });
    visualViewport!.dispatchEvent(new Event('resize'));
  });
  await expectCaretAboveBar(page, 300);

  await editor.button('Done').click();
  await page.setViewportSize(phone);
  await more.click();
  await expect(page.getByRole('dialog').getByText('Romans 13:1')).toBeAttached();
});

test('a limit is counted as it nears, and what passes it is moved on, never cut', async ({
  page,
  server,
}) => {
  const body = 'A line of the sermon.\n'.repeat(4500);
  const { editor, account } = await openNote(page, server, { body });
  await expect(page.getByText('Text: 99,000 of 100,000 characters')).toBeVisible();

  await editor.title.fill('word '.repeat(42));
  await expect(page.getByText('Title: 210 of 200 characters')).toBeVisible();
  await editor.title.fill('Long');

  const pasted = 'Pasted words.\n'.repeat(100);
  await editor.body.evaluate((content, text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', text.replaceAll('\n', '\r\n'));
    content.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, pasted);
  await expect(page.getByText('Text: 100,400 of 100,000 characters')).toBeVisible();
  await expectAccessible(page);
  await editor.button('Continue in a new note').click();

  await expect(editor.button('Open the other part')).toBeVisible();
  const words = (text: string) => text.split(/\s+/).filter(Boolean);
  await expect
    .poll(async () => (await account.list('notes')).flatMap((note) => words(note.body)).length)
    .toBe(words(body + pasted).length);
});

test('a device that cannot store says so at once, with the text there to copy', async ({
  page,
  server,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const { editor } = await openNote(page, server);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  // Online, the account would take the words before there was anything to copy.
  await page.context().setOffline(true);
  await editor.write({ body: 'Grace' });
  await editor.button('Copy the text').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('No condemnation\n\nGrace');
});
