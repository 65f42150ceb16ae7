import { readFileSync } from 'node:fs';
import { expect, expectAccessible, phone, test } from './support';
import { openNote } from './support/openNote';
import { bringFile, pickWith, slideFile } from './support/pictures';

const outline = ({ body }) => body.replace(/^!\[(.*)]\(photos\/[\w-]+\.jpg#(\w+)\)$/gm, '<$2$1>');

test('photos come by camera, paste and drop, are one unit in the text, and open full screen', async ({
  page,
  server,
}) => {
  await page.setViewportSize(phone);
  const { editor, stored } = await openNote(page, server, { body: 'First\nLast' });
  const expectBody = (text) => expect.poll(async () => outline(await stored())).toBe(text);
  const upright = await slideFile(page, 'Upright', 'image/jpeg');
  const slide = await slideFile(page, 'Three groans');
  const broken = { name: 'a.heic', mimeType: 'image/heic', buffer: Buffer.from('no picture') };

  await editor.body.getByText('First').click();
  await page.keyboard.press('End');
  await pickWith(page, () => editor.button('Take a photo').click(), [broken, upright]);
  await expect(page.getByText(/could not be read as a picture/)).toBeVisible();
  await expect(editor.body.locator('img[src^="blob:"]')).toHaveJSProperty('naturalHeight', 2048);
  await expect(editor.body).toBeFocused();
  await page.keyboard.type('Then');
  await bringFile(editor.body, 'paste', slide);
  await expectBody('First\n<1152x2048>\nThen\n<2048x1152>\n\nLast');

  await page.keyboard.press('Backspace');
  await expectBody('First\n<1152x2048>\nThen\n\nLast');
  await page.keyboard.press('Control+z');
  await expectBody('First\n<1152x2048>\nThen\n<2048x1152>\n\nLast');
  await page.keyboard.press('Control+z');
  await bringFile(editor.body.getByText('Last'), 'drop', slide);
  await expectBody('First\n<1152x2048>\nThen\nLast\n<2048x1152>\n');

  await editor.body.getByRole('img', { name: 'Photo' }).first().click();
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  await expect(viewer.getByText('1 of 2')).toBeVisible();
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), press('Save photo')]);
  expect(readFileSync(await download.path()).includes('GPS here')).toBe(false);

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 4 });
  await page.mouse.up();
  await expect(viewer.getByText('2 of 2')).toBeVisible();
  await page.mouse.dblclick(200, 400);
  await expect(viewer.getByTestId('shown-photo')).toHaveCSS('transform', /^matrix\(2\.5,/);

  const before = (await stored()).body.match(/photos\/[\w-]+/g)[1];
  await press('Caption');
  await page.getByRole('textbox', { name: 'What the photo shows' }).fill('The outline');
  await page.keyboard.press('Enter');
  await press('Rotate');
  await expectBody('First\n<1152x2048>\nThen\nLast\n<1152x2048The outline>\n');
  expect((await stored()).body).not.toContain(before);
  await press('Remove photo');
  await expectBody('First\n<1152x2048>\nThen\nLast\n');
  await press('Undo');
  await expectBody('First\n<1152x2048>\nThen\nLast\n<1152x2048The outline>\n');
  await press('Close');

  await editor.sendOut('Print or save as PDF');
  await expect(page.frameLocator('#printed-page').locator('figure img')).toHaveCount(2);
});
