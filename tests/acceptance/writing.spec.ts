import { expect, expectAccessible, phone, test } from './support';
import { EditorPage } from './support/EditorPage';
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
  await editor.button('Heading').click();
  await keyboard.type('\n1. A new ');
  await keyboard.press('ControlOrMeta+b');
  await keyboard.type('standing');
  await keyboard.type('\nFreedom');
  await keyboard.press('Shift+Home');
  await keyboard.press('ControlOrMeta+i');
  await keyboard.press('End');
  await keyboard.type('\n\nPray');
  await editor.button('Checklist').click();
  await editor.button('Bold').click();
  await editor.button('Undo typing').click();
  await expect(editor.body).toBeFocused();
  await editor.body.getByText('[ ]').click();

  await editor.button('Insert a reference').click();
  await keyboard.type('jn 3:16\n');
  await expect(editor.body).toBeFocused();
  await keyboard.type('daily');

  const text = '## Points\n1. A new **standing**\n2. *Freedom*\n- [x] Pray John 3:16 daily';
  await editor.expectText(text);
  await expect(editor.body.locator('.md-reference')).toHaveText('John 3:16');
  await editor.title.click();
  await expect(editor.pane.getByText('Saved on this device')).toBeVisible();
  await page.reload();
  await expect(editor.title).toHaveValue('Sermon notes');
  await editor.expectText(text);
});

test('dead keys and composition leave the caret where it is', async ({ page, server }) => {
  const { editor } = await openNote(page, server, { language: 'pt', body: '**A** de  1:21' });
  const ime = await page.context().newCDPSession(page);
  async function compose(...steps: string[]) {
    for (const text of steps) {
      await ime.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
    }
    await ime.send('Input.insertText', { text: steps.at(-1)! });
  }

  await editor.body.press('ControlOrMeta+Home');
  for (let step = 0; step < 3; step++) await page.keyboard.press('ArrowRight');
  await compose(' ', ' a', ' aç', ' aç~', ' açã', ' ação');
  await page.keyboard.press('End');
  for (let step = 0; step < 5; step++) await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('J');
  await compose('´', 'ó');
  await expect(editor.body.locator('.md-reference')).toHaveText('Jó 1:21');
  await page.keyboard.type('!');
  await editor.expectText('**A ação** de Jó! 1:21');

  await editor.title.press('Home');
  await compose('´', 'É');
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
  await expect(page.getByText('Combined edits from two devices')).toBeVisible();
  await page.keyboard.type('s');
  await editor.expectText('Zero!\none\ntwo by twos\nthree\nfour');

  while (await editor.button('Undo typing').isEnabled()) await editor.button('Undo typing').click();
  await editor.expectText('Zero!\none\ntwo\nthree\nfour');
  await editor.button('History').click();
  await expect(page).toHaveURL(/\/history/);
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
  await editor.write({ body: 'Grace' });
  await editor.button('Copy the text').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('No condemnation\n\nGrace');
});
