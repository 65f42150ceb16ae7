import { readFileSync } from 'node:fs';
import { expect, expectAccessible, phone, signIn, test } from './support';
import { EditorPage } from './support/EditorPage';
import { GroupsPage, wednesdayGroup } from './support/GroupsPage';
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
  await page.keyboard.type('The outline\n');
  await press('Rotate');
  await expectBody('First\n<1152x2048>\nThen\nLast\n<1152x2048The outline>\n');
  expect((await stored()).body).not.toContain(before);
  await press('Remove photo');
  await expectBody('First\n<1152x2048>\nThen\nLast\n');
  await press('Undo');
  await expectBody('First\n<1152x2048>\nThen\nLast\n<1152x2048The outline>\n');
  await press('Close');

  await editor.sendOut('Print or save as PDF');
  await expect(page.locator('#printed-page figure img')).toHaveCount(2);
});

test('photos added offline reach a second device and a group, and a copy outlasts the share', async ({
  page,
  server,
  newDevice,
}) => {
  const { leader, member, path } = await wednesdayGroup(server);
  await leader.create('notes', [{ id: 'sermon', title: 'Slides', body: 'Grace' }]);
  const drawn = (on) => on.locator('img[src^="blob:"]').filter({ visible: true });
  const [second, reader] = [await newDevice(), await newDevice({ viewport: phone })];
  await page.goto('/notes/sermon');
  await signIn(page, leader.email);
  const editor = new EditorPage(page);
  await editor.button('Share').click();
  const audience = page.getByRole('checkbox', { name: /Wednesday group/ });
  await audience.click();
  await new GroupsPage(page).choice('I agree').click();
  await expect(page.getByText('Shared with Wednesday group')).toBeVisible();
  await page.keyboard.press('Escape');

  await page.context().setOffline(true);
  const slide = await slideFile(page, 'Hope');
  await pickWith(page, () => editor.chooseFromMenu('Add photos'), [slide, slide]);
  await expect(drawn(editor.body)).toHaveCount(2);
  await page.route('**/api/attachments/*', (route) => route.abort());
  await page.context().setOffline(false);

  await second.goto('/notes/sermon');
  await signIn(second, leader.email);
  await expect(second.getByText(/has not arrived/)).toHaveCount(2);
  await page.unrouteAll();
  await page.reload();
  await expect(drawn(new EditorPage(second).body)).toHaveCount(2, { timeout: 60_000 });

  await reader.goto(path);
  await signIn(reader, member.email);
  const groups = new GroupsPage(reader);
  await expect(drawn(groups.note('Slides'))).toHaveCount(1);
  await expect(groups.note('Slides')).not.toContainText('photos/');
  await groups.note('Slides').click();
  await expect(drawn(reader.getByRole('button', { name: 'Photo', exact: true }))).toHaveCount(2);
  await groups.button('Copy to my notebook').click();
  await reader.getByRole('button', { name: 'Open', exact: true }).click();
  await editor.delete();
  await expect.poll(() => leader.list('notes')).toEqual([]);
  await reader.reload();
  await expect(drawn(new EditorPage(reader).body)).toHaveCount(2);
});
