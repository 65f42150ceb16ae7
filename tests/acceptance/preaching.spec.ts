import { expect, expectAccessible, test } from './support';
import { openNote } from './support/openNote';

const paragraph = 'Grace reigns through righteousness, and nothing can part us from it. '.repeat(4);
const body = Array.from(
  { length: 30 },
  (_, at) => `# Point ${at + 1}\n${paragraph}\n- [ ] Apply ${at + 1}`,
).join('\n');

test('a preacher keeps the place through sizes, Edit and a reload, and pages against a timer', async ({
  page,
  server,
}) => {
  await page.clock.install();
  const { editor, stored } = await openNote(page, server, { body });
  const pulpit = page.getByRole('dialog', { name: 'Preach' });
  const sheet = page.getByTestId('reading-page');
  const point = (number) => sheet.getByRole('heading', { name: `Point ${number}`, exact: true });
  const depthOf = async (number) =>
    (await point(number).boundingBox()).y - (await sheet.boundingBox()).y;
  const expectOnTop = (number) =>
    expect.poll(async () => Math.abs(await depthOf(number))).toBeLessThan(32);

  await editor.chooseFromMenu('Reading view');
  await point(25).evaluate((heading) => heading.scrollIntoView());
  await expectOnTop(25);
  for (let step = 0; step < 3; step++) await editor.button('Larger text').click();
  await expectOnTop(25);
  await editor.button('Edit').click();
  await expect(editor.body.getByText('Point 25')).toBeInViewport();
  await editor.chooseFromMenu('Reading view');
  await expectOnTop(25);

  await editor.button('Preach').click();
  await expectOnTop(25);
  await expect(pulpit.getByRole('checkbox', { name: 'Apply 25' })).toBeDisabled();
  await pulpit.getByRole('button', { name: 'Headings' }).click();
  await page.getByRole('radio', { name: 'Point 20' }).click();
  await expectOnTop(20);
  await page.keyboard.press('n');
  await expectOnTop(21);
  await page.keyboard.press('PageDown');
  await expect.poll(() => depthOf(21)).toBeLessThan(-200);
  await page.keyboard.press('ArrowLeft');
  await expectOnTop(21);

  await pulpit.getByRole('button', { name: '30 min' }).click();
  await page.getByRole('button', { name: 'Shorter' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await pulpit.getByRole('button', { name: 'Start the timer' }).click();
  await page.clock.fastForward('27:00');
  await expect(pulpit.getByText(/^2:\d\d over$/)).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(pulpit.getByText(/^2:\d\d over$/)).toBeVisible();
  await expectOnTop(21);
  await pulpit.getByRole('button', { name: 'Leave full screen' }).click();
  await expect(pulpit).toBeHidden();
  await expectOnTop(21);
  expect((await stored()).body).toBe(body);
});
