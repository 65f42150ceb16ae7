import { expect, expectAccessible, tablet, test } from './support';
import { openNote } from './support/openNote';

const earlier = [
  { id: 'struggle', title: 'The struggle', body: 'Who will rescue me? Rom 7:24' },
  { id: 'peace', title: 'Peace with God', body: 'Before [the struggle](notes/struggle.md).' },
];

async function openDraft(page, server) {
  const opened = await openNote(page, server);
  await opened.account.create('notes', earlier);
  await opened.editor.body.click();
  return opened;
}

test('a link is typed or picked, opens over the draft, and gives the caret back', async ({
  page,
  server,
}) => {
  const { editor, stored } = await openDraft(page, server);
  await page.keyboard.type('Reread [[strug');
  await editor.button('Link to The struggle').click();
  await page.keyboard.type('and ');
  await editor.button('Link to a note').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('peace');
  await page.getByRole('dialog').getByRole('button', { name: 'Peace with God' }).click();
  await editor.expectText('Reread The struggle and Peace with God ');

  await editor.button('View Peace with God').click();
  await page.getByRole('dialog').getByRole('link', { name: 'the struggle' }).click();
  await expect(page.getByRole('dialog', { name: 'The struggle' })).toContainText('rescue');
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(editor.body).toBeFocused();
  await page.keyboard.type('today');
  await expect
    .poll(async () => (await stored()).body)
    .toBe('Reread [The struggle](notes/struggle.md) and [Peace with God](notes/peace.md) today');

  await editor.chooseFromMenu('Reading view');
  await editor.pane.getByRole('link', { name: 'The struggle' }).click();
  await page.getByRole('button', { name: 'Open to edit' }).click();
  await editor.button('2 notes link here').click();
  await expect(page.getByRole('dialog').getByText('No condemnation')).toBeVisible();
});

test('on a tablet, other notes open beside the draft', async ({ page, server }) => {
  await page.setViewportSize(tablet);
  const { editor } = await openDraft(page, server);
  await page.keyboard.type('See [[peace');
  await expect(editor.button('Link to Peace with God')).toBeVisible();
  await expect(editor.button('Link to The struggle')).toBeHidden();
  await page.keyboard.press('Enter');
  await editor.button('View Peace with God').click();
  const aside = page.getByRole('complementary');
  await expect(aside).toContainText('Before the struggle.');
  await expectAccessible(page);
  await aside.getByRole('button', { name: 'Close' }).click();
  await expect(editor.body).toBeFocused();
  await page.keyboard.type('first');
  await editor.expectText('See Peace with God first');

  await editor.chooseFromMenu('Look up a note');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('Control+k');
  await expect(aside).toBeHidden();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('rescue');
  await page.getByTestId('note-title').getByText('The struggle').click();
  await expect(aside).toContainText('Who will rescue me?');
  await expect(editor.title).toHaveValue('No condemnation');
  await aside.getByRole('button', { name: 'Open to edit' }).click();
  await expect(editor.title).toHaveValue('The struggle');
  await expect(aside).toBeHidden();

  await editor.chooseFromMenu('Look up a note');
  await aside.getByRole('searchbox').fill('first');
  await aside.getByRole('button', { name: 'No condemnation' }).click();
  await expect(aside).toContainText('See Peace with God first');
});
