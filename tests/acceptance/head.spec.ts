import { expect, expectAccessible, test } from './support';
import { openNote } from './support/openNote';

const body = Array.from({ length: 30 }, (_, at) => `Line ${at} of Gen 3:${at + 1}`).join(' ');

test.use({ hasTouch: true });

test('the head is short at rest, and folds away while the text is typed', async ({
  page,
  server,
}) => {
  const title = 'Romans 8:18-30';
  const { editor } = await openNote(page, server, { title, body });
  const text = editor.body.locator('.cm-line');
  expect((await text.boundingBox())!.y).toBeLessThan(844 / 3 - 47);
  await expect(editor.button('Add tag')).toBeHidden();
  await editor.openDetails();
  await expect(editor.pane.getByText('150 words · 1 min to speak')).toBeVisible();

  await page.setViewportSize({ width: 360, height: 640 });
  await text.tap({ position: { x: 4, y: 4 } });
  await expect(editor.title).toBeHidden();
  await expect(editor.pane.getByRole('heading', { name: title })).toBeVisible();
  await expectAccessible(page);
  await page.setViewportSize({ width: 360, height: 340 });
  const bar = editor.pane.getByRole('toolbar');
  const lineHeight = await text.evaluate((line) => parseFloat(getComputedStyle(line).lineHeight));
  await expect.poll(async () => (await bar.boundingBox())!.y).toBeLessThan(340);
  const room = (await bar.boundingBox())!.y - (await text.boundingBox())!.y;
  expect(room / lineHeight).toBeGreaterThanOrEqual(8);

  await editor.button('Done').tap();
  await expect(editor.title).toBeVisible();
  await expect(editor.body).not.toBeFocused();
});

test('the picker opens at the main passage, which can be changed and is kept by a duplicate', async ({
  page,
  server,
}) => {
  const { editor, stored } = await openNote(page, server, { body: 'Rom 8:18, then Gen 3:17' });
  const sheet = page.getByRole('dialog');
  await editor.button('Add reference').click();
  await sheet.getByRole('button', { name: 'Verse 22' }).click();
  await sheet.getByRole('button', { name: 'Add', exact: true }).click();

  await editor.button('Options for Romans 8:22').click();
  await sheet.getByRole('button', { name: 'All references' }).click();
  await sheet.getByRole('button', { name: 'Make main passage: Genesis 3:17' }).click();
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect.poll(stored).toMatchObject({ mainPassage: { bookCode: 'GEN', verseStart: 17 } });

  await editor.chooseFromMenu('Duplicate');
  await expect(editor.title).toHaveValue('No condemnation (copy)');
  await expect(editor.button('Options for Genesis 3:17')).toBeVisible();
});
