import { expect, expectAccessible, tablet, test } from './support';
import { followLink } from './support/followLink';
import { NotebookPage } from './support/NotebookPage';
import { openNote } from './support/openNote';

test.describe('on a tablet', () => {
  test.use({ viewport: tablet });

  test('8. a note opens beside the list, and collapsing centres it at 720 pt', async ({
    page,
    server,
  }) => {
    const { editor } = await openNote(page, server, { body: 'Read Rom 8:1-4 slowly.' });
    const list = page.getByRole('heading', { name: 'Notebook' });
    const listBox = (await list.boundingBox())!;
    expect(listBox.x + listBox.width).toBeLessThan((await editor.body.boundingBox())!.x);
    await expectAccessible(page);

    await editor.button('Collapse columns').click();
    await expect(list).toBeHidden();
    await expect
      .poll(() => editor.body.boundingBox())
      .toMatchObject({ width: 720, x: (tablet.width - 720) / 2 });

    await editor.button('Show columns').click();
    await page.setViewportSize({ width: 768, height: 1024 });
    await expect(list).toBeVisible();
    await expect
      .poll(async () => {
        const [pane, text] = [await editor.pane.boundingBox(), await editor.body.boundingBox()];
        return text!.x - pane!.x;
      })
      .toBe(16);
  });
});

test('9. a light note in dark mode has a light page and dark toolbar icons', async ({
  page,
  server,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const { editor, stored } = await openNote(page, server, { body: 'Grace' });
  await expect(editor.pane).toHaveCSS('background-color', 'rgb(29, 32, 29)');

  await editor.button('Always light').click();

  await expect(editor.pane).toHaveCSS('background-color', 'rgb(255, 253, 248)');
  await expect(editor.body).toHaveCSS('color', 'rgb(34, 31, 26)');
  for (const name of ['Back', 'Always light', 'Share', 'Delete note', 'Highlight']) {
    await expect(editor.button(name).locator('svg')).toHaveCSS('stroke', 'rgb(34, 31, 26)');
  }
  await expect.poll(stored).toMatchObject({ theme: 'light' });
  await expectAccessible(page);
});

test('a note takes a date, speakers, tags and references, and gives them up again', async ({
  page,
  server,
}) => {
  const { editor, stored } = await openNote(page, server, { body: 'Mark 2:1 is my seat' });
  const sheet = page.getByRole('dialog');

  await editor.openDetails();
  await editor.button(/Study date/).click();
  await sheet.getByRole('button', { name: 'Previous month' }).click();
  await sheet.getByRole('button', { name: / 25 December 2026/ }).click();
  await expect(editor.button('Study date: 25 Dec 2026')).toBeVisible();

  await editor.addSpeaker('Guest preacher');
  await editor.addTag('Oração');
  await editor.button('Tag: Oração').click();
  await sheet.getByRole('checkbox', { name: 'Oração' }).click();
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(editor.button('Tag: Oração')).toBeHidden();
  await editor.button('Add tag').click();
  await page.keyboard.type('oraca');
  await expectAccessible(page);
  await sheet.getByRole('checkbox', { name: 'Oração' }).click();

  await editor.addReference('John 3:16');
  await editor.addReference('Psalm 23');
  await editor.button('Psalm 23').click({ delay: 700 });
  await sheet.getByRole('button', { name: 'Remove from note' }).click();
  await editor.button('Mark 2:1').click({ delay: 700 });
  await sheet.getByRole('button', { name: 'Not a reference' }).click();

  await expect(editor.button('Mark 2:1')).toBeHidden();
  await expect(editor.body.locator('.md-reference')).toHaveCount(0);
  await expect.poll(stored).toMatchObject({
    studyDate: '2026-12-25',
    speakerIds: [expect.any(String)],
    tagIds: [expect.any(String)],
    references: [{ bookCode: 'JHN', chapter: 3, verseStart: 16 }],
    dismissedReferences: ['MRK 2:1'],
  });
});

test('deleting asks first and can be undone', async ({ page, server }) => {
  const { editor } = await openNote(page, server, { body: 'Grace' });
  await editor.delete();
  await page.getByRole('button', { name: 'Undo', exact: true }).click();
  await new NotebookPage(page).row('No condemnation').click();
  await editor.expectText('Grace');
});

test('a note deleted elsewhere while it is open can still be kept', async ({ page, server }) => {
  const { editor, account, changeElsewhere } = await openNote(page, server, { body: 'Grace' });
  await changeElsewhere(null);
  await expect(page.getByText('Deleted on another device')).toBeVisible();
  await page.getByRole('button', { name: 'Keep a copy' }).click();
  await editor.expectText('Grace');
  await expect.poll(() => account.list('notes')).toMatchObject([{ title: 'No condemnation' }]);

  await page.goto('/notes/never-written');
  await expect(page.getByText('This note is not here')).toBeVisible();
});

test('the reading view formats the note, opens references, and runs nothing in it', async ({
  page,
  server,
}) => {
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));
  const { editor, stored } = await openNote(page, server, {
    body: `## Points\n- [ ] Read **Rom 8:1**\n<img src="/x.png">\n![map](${server.url}/x.png) [tap](javascript:alert(1))`,
  });
  await editor.chooseFromMenu('Reading view');

  await expect(editor.pane.getByRole('heading', { name: 'Points', exact: true })).toBeVisible();
  await expect(editor.pane.getByRole('link')).toHaveText(['Rom 8:1', 'map']);
  const html = editor.pane.getByText('<img src="/x.png">').filter({ visible: true });
  await expect(html).toHaveCSS('font-size', '19px');
  await editor.button('Larger text').click();
  await expect(html).toHaveCSS('font-size', '22px');
  expect(await followLink(editor.pane.getByRole('link', { name: 'Rom 8:1' }))).toMatch(/rom.*8.1/i);

  await editor.pane.getByRole('checkbox', { name: 'Read Rom 8:1' }).click();
  await expect.poll(async () => (await stored()).body).toContain('- [x] Read');
  expect(fetched.filter((url) => url.endsWith('x.png'))).toEqual([]);
  await expectAccessible(page);

  await page.reload();
  await editor.button('Edit').click();
  await expect(editor.body.locator('.md-done')).toHaveText('Read Rom 8:1');
});
