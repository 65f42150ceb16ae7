import { expect, test } from './support';
import { EditorPage } from './support/EditorPage';
import { openNote } from './support/openNote';
import { signIn } from './support/signIn';

test('two browsers edit one note offline, keep every word, and settle a sentence that both changed', async ({
  page,
  server,
  newDevice,
}) => {
  const account = await server.account();
  await account.create('notes', [{ id: 'sermon', title: 'Sermon', body: 'Grace\nFaith' }]);
  const [first, second] = [new EditorPage(page), new EditorPage(await newDevice())];
  for (const editor of [first, second]) {
    await signIn(editor.page);
    await editor.open('sermon');
    await editor.page.context().setOffline(true);
    await editor.body.click();
  }

  await first.body.press('Control+Home');
  await first.write({ body: 'Amazing ' });
  await second.body.press('Control+End');
  await second.write({ body: ' alone' });
  await first.page.context().setOffline(false);
  await expect.poll(() => account.list('notes')).toMatchObject([{ body: 'Amazing Grace\nFaith' }]);
  await second.page.context().setOffline(false);

  for (const editor of [first, second]) await editor.expectText('Amazing Grace\nFaith alone');
  for (const editor of [first, second]) await expect(editor.button('Review')).toBeHidden();

  await second.page.context().setOffline(true);
  await first.write({ title: 'On grace' });
  await first.body.press('Control+Home');
  await first.write({ body: 'His ' });
  await expect
    .poll(() => account.list('notes'))
    .toMatchObject([{ body: 'His Amazing Grace\nFaith alone' }]);
  await second.write({ title: 'On faith' });
  await second.body.press('Control+Home');
  await second.write({ body: 'Such ' });
  await second.page.context().setOffline(false);
  for (const editor of [first, second]) {
    await editor.expectText('His Amazing Grace\nSuch Amazing Grace\nFaith alone');
    await expect(editor.pane.getByText('the same words in 2 places')).toBeVisible();
  }

  await first.button('Review').click();
  const sheet = first.page.getByRole('dialog', { name: 'Choose what to keep' });
  await expect(sheet).toContainText('On grace');
  await sheet.getByRole('button', { name: 'Keep both' }).click();
  await expect(sheet).toContainText('Such Amazing Grace');
  await sheet.getByRole('button', { name: 'Keep that' }).click();
  for (const editor of [first, second]) {
    await editor.expectText('Such Amazing Grace\nFaith alone');
    await expect(editor.title).toHaveValue('On faith / On grace');
    await expect(editor.button('Review')).toBeHidden();
    // Its steps lie in a form that is gone.
    await expect(editor.button('Undo typing')).toBeDisabled();
  }
});

test('forms that differ only in their look are chosen by it, and History shows it', async ({
  page,
  server,
}) => {
  const { editor, changeElsewhere } = await openNote(page, server, { body: 'Saved by grace.' });
  await page.context().setOffline(true);
  await editor.body.press('ControlOrMeta+a');
  await editor.format('Bold');
  await changeElsewhere({ body: 'Saved by ==grace==.' });
  await page.context().setOffline(false);
  await editor.button('Review').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('grace', { exact: true })).toBeVisible();
  await expect(sheet).not.toContainText(/[*=]/);
  await sheet.getByRole('button', { name: 'Keep this' }).click();

  await editor.chooseFromMenu('History');
  await page.getByRole('button', { name: "Before a sitting's edits" }).click();
  await expect(sheet).toContainText('How it looks nowSaved by grace.');
});

test('words typed behind a captive portal outlast a reload, and go up afterwards', async ({
  page,
  server,
}) => {
  const account = await server.account();
  await account.create('notes', [{ id: 'sermon', body: 'Grace' }]);
  const editor = new EditorPage(page);
  await signIn(page);
  await editor.open('sermon');
  await page.route('**/api/**', (route) => route.fulfill({ body: '<h1>Accept our terms</h1>' }));

  await editor.body.press('Control+End');
  await editor.write({ body: ' upon grace' });
  await page.reload();
  await editor.expectText('Grace upon grace');

  await page.unrouteAll();
  await expect.poll(() => account.list('notes')).toMatchObject([{ body: 'Grace upon grace' }]);
});

test('typing in a long note sends only the new words, on the socket', async ({ page, server }) => {
  const account = await server.account();
  const body = 'There is now no condemnation. '.repeat(100).trim();
  await account.create('notes', [{ id: 'sermon', body }]);
  const [frames, requests] = [[], []] as string[][];
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => frames.push(`${payload}`)),
  );
  page.on('request', (request) => requests.push(request.postData() ?? ''));
  const editor = new EditorPage(page);
  await signIn(page);
  await editor.open('sermon');
  await editor.body.press('Control+End');

  let text = body;
  for (const words of [' Grace', ' and peace']) {
    await page.keyboard.insertText(words);
    text += words;
    await expect.poll(() => account.list('notes')).toMatchObject([{ body: text }]);
  }
  expect(frames.join()).toContain(' and peace');
  expect([...frames, ...requests].join()).not.toContain('condemnation');
  await page.reload();
  await editor.expectText(text);
});
