import type { Locator } from '@playwright/test';
import { expect, signIn, test } from './support';
import { EditorPage } from './support/EditorPage';
import { GroupsPage, wednesdayGroup } from './support/GroupsPage';
import { NotebookPage } from './support/NotebookPage';

test.use({ hasTouch: true });

/** Taps one spot, 150 ms apart by the events' own clock, however slowly the page follows. */
async function tapQuickly(target: Locator, times: number) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const browser = await target.page().context().newCDPSession(target.page());
  const start = Date.now() / 1000;
  for (let tap = 0; tap < times; tap++) {
    const timestamp = start + tap * 0.15;
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 + tap * 2 }];
    await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await browser.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: timestamp + 0.05,
    });
    await target.page().evaluate(() => new Promise(requestAnimationFrame));
  }
}

test('a double tap acts once, and quick taps that are meant all count', async ({
  page,
  server,
}) => {
  const { leader, member, path } = await wednesdayGroup(server);
  await leader.create('notes', [{ id: 'shared', title: 'Shared study', body: 'Read Ruth.' }]);
  await leader.call('PUT', `${path}/notes/shared`);
  await member.create(
    'notes',
    ['One', 'Two', 'Three', 'Kept'].map((id) => ({ id, title: id, body: 'Some words' })),
  );
  const [editor, groups, notebook] = [
    new EditorPage(page),
    new GroupsPage(page),
    new NotebookPage(page),
  ];
  await signIn(page, member.email);
  for (const title of ['One', 'Two', 'Three']) {
    await notebook.row(title).click();
    await editor.delete();
  }
  await expect.poll(() => member.list('notes')).toHaveLength(1);

  // The next row's button moves under the finger.
  await page.goto('/deleted');
  const restores = page.getByRole('button', { name: /^Restore / }).filter({ visible: true });
  await expect(restores).toHaveCount(3);
  await tapQuickly(restores.first(), 2);
  await expect(restores).toHaveCount(2);
  await page.goto('/deleted');
  await restores.first().dblclick();
  await expect(restores).toHaveCount(1);

  await page.goto(path);
  await groups.note('Shared study').click();
  await tapQuickly(groups.button('Copy to my notebook'), 2);
  await page.goto('/notes');
  await expect(notebook.rows).toHaveCount(4);
  await expect(notebook.row('Shared study')).toHaveCount(1);

  // Each step of the picker puts the next one's numbers under the finger.
  await editor.open('Kept');
  await editor.button('Add reference').click();
  const picker = page.getByRole('dialog');
  await tapQuickly(picker.getByRole('button', { name: 'Psalms', exact: true }), 2);
  await tapQuickly(picker.getByRole('button', { name: 'Chapter 9', exact: true }), 2);
  await expect(picker.getByRole('status')).toHaveText('Psalm 9');
  await tapQuickly(picker.getByRole('button', { name: 'Verse 2', exact: true }), 2);
  await expect(picker.getByRole('status')).toHaveText('Psalm 9:2');

  // The second tap falls outside the menu that the first one opened.
  await editor.open('Kept');
  await tapQuickly(editor.button('More'), 2);
  await page.getByRole('dialog').getByRole('button', { name: 'Reading view' }).click();
  const words = editor.pane.getByText('Some words').first();
  const size = () => words.evaluate((element) => getComputedStyle(element).fontSize);
  const before = await size();
  for (let step = 0; step < 3; step++) await editor.button('Larger text').click();
  await tapQuickly(editor.button('Smaller text'), 3);
  await expect.poll(size).toBe(before);
});
