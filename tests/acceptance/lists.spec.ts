import type { Page } from '@playwright/test';
import { expect, expectAccessible, test, type RunningServer } from './support';
import { signIn, startWithoutAccount } from './support/signIn';

type Point = { x: number; y: number };

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const rows = (page: Page) => page.getByRole('button', { name: /^Change .* in this list$/ });

async function expectOrder(page: Page, psalms: number[]) {
  const order = () =>
    rows(page).evaluateAll((all) => all.map((row) => Number(/\d+/.exec(row.ariaLabel!)![0])));
  await expect.poll(async () => (await order()).slice(0, psalms.length)).toEqual(psalms);
}

async function openPsalms(page: Page, server: RunningServer, count: number) {
  const account = await server.account();
  const items = Array.from({ length: count }, (_, position) => ({
    reference: { bookCode: 'PSA', chapter: position + 1 },
    note: position === 1 ? 'A longer row,\nof two lines' : '',
    position,
  }));
  await account.create('lists', [{ id: 'psalms', name: 'Evening psalms', items }]);
  await signIn(page, account.email);
  await page.getByRole('tab', { name: 'Lists' }).click();
  await page.getByRole('button', { name: /^Evening psalms/ }).click();
  return account;
}

function liftedRows(page: Page): Promise<number> {
  return page
    .getByTestId('drag-handle')
    .locator('../..')
    .evaluateAll((all) => all.filter((row) => Number(getComputedStyle(row).zIndex) > 0).length);
}

/** The top of a row's handle, once every row has been set down and this one has stopped moving. */
async function handleOf(page: Page, index: number): Promise<Point> {
  await expect.poll(() => liftedRows(page)).toBe(0);
  const handle = page.getByTestId('drag-handle').nth(index);
  await handle.click({ trial: true });
  const { x, y } = (await handle.boundingBox())!;
  return { x: x + 22, y: y + 22 };
}

const nextFrame = (page: Page) => page.evaluate(() => new Promise(requestAnimationFrame));

async function glide(page: Page, from: Point, to: Point, move: (at: Point) => Promise<unknown>) {
  for (let step = 1; step <= 12; step++) {
    await move({ x: from.x, y: from.y + ((to.y - from.y) * step) / 12 });
    await nextFrame(page);
  }
}

async function dragWithMouse(page: Page, from: Point, to: Point) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await glide(page, from, to, ({ x, y }) => page.mouse.move(x, y));
  await page.mouse.up();
}

async function dragWithFinger(page: Page, from: Point, to: Point) {
  const device = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    device.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  await glide(page, from, to, (at) => touch('touchMove', at));
  await touch('touchEnd');
}

test('a list is made, filled by pasting and picking, annotated, and emptied with undo', async ({
  page,
}) => {
  await startWithoutAccount(page);
  await page.getByRole('tab', { name: 'Lists' }).click();
  await button(page, 'New list').click();
  await page.getByRole('textbox', { name: 'List name' }).fill('For the funeral');
  await button(page, 'Create').click();

  await button(page, 'Paste many').click();
  await page.getByRole('textbox').fill('Ps 1; Ps 2');
  await button(page, 'Add 2 passages').click();
  await button(page, 'Undo').click();
  await button(page, 'Paste many').click();
  await page.getByRole('textbox').fill('Ps 23; Ps 46; Psalm 90\nPsalm 23\nHezekiah 4');
  await page.getByRole('checkbox', { name: 'Psalm 46' }).click();
  await expect(page.getByText('Not read as references: Hezekiah 4')).toBeVisible();
  await button(page, 'Add 2 passages').click();
  await button(page, 'Add passage').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Psalm 121');
  await page.keyboard.press('Enter');
  await expectOrder(page, [23, 90, 121]);

  await rows(page).nth(1).click();
  await button(page, 'Add a note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Read this one slowly');
  await button(page, 'Done').click();
  await rows(page).nth(1).click();
  await button(page, 'Move up').click();
  await rows(page).first().click();
  await button(page, 'Delete from list').click();
  await expectOrder(page, [23, 121]);
  await button(page, 'Undo').click();

  await expectOrder(page, [90, 23, 121]);
  await expect(page.getByText('Read this one slowly')).toBeVisible();
  await expectAccessible(page);
});

test('a mouse drags rows into place, also after rows above them have gone', async ({
  page,
  server,
}) => {
  const account = await openPsalms(page, server, 6);
  // A click that goes nowhere must let go of its row.
  await page.getByTestId('drag-handle').nth(4).hover();
  await page.mouse.down();
  await expect.poll(() => liftedRows(page)).toBe(1);
  await page.mouse.up();
  await dragWithMouse(page, await handleOf(page, 0), await handleOf(page, 3));
  await expectOrder(page, [2, 3, 4, 1, 5, 6]);

  await rows(page).first().click();
  await button(page, 'Delete from list').click();
  await expectOrder(page, [3, 4, 1, 5, 6]);
  await dragWithMouse(page, await handleOf(page, 4), await handleOf(page, 1));
  await expectOrder(page, [3, 6, 4, 1, 5]);
  await expect
    .poll(async () => (await account.list('lists'))[0].items.map((item) => item.reference.chapter))
    .toEqual([3, 6, 4, 1, 5]);
});

test('a row held at the edge scrolls the list along', async ({ page, server }) => {
  await openPsalms(page, server, 30);
  const from = await handleOf(page, 0);
  const edge = { x: from.x, y: (await button(page, 'Add passage').boundingBox())!.y + 30 };
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  const near = { x: edge.x, y: edge.y - 60 };
  // The list scrolls the way the pointer is heading, and on a busy machine it would seem to stand still.
  const device = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  const moveSteadily = (at: Point) =>
    device.send('Input.dispatchMouseEvent', {
      type: 'mouseMoved',
      button: 'left',
      timestamp: (timestamp += 0.016),
      ...at,
    });
  await glide(page, from, near, moveSteadily);
  await glide(page, near, edge, moveSteadily);
  await expect(button(page, 'Psalm 30')).toBeInViewport();
  await page.mouse.up();
  await expect
    .poll(() => rows(page).evaluateAll((all) => all.findIndex((row) => / 1 /.test(row.ariaLabel!))))
    .toBeGreaterThan(20);
});

test('a finger drags by the handle, and scrolls anywhere else', async ({ newDevice, server }) => {
  const page = await newDevice({ hasTouch: true, isMobile: true });
  await openPsalms(page, server, 40);
  await dragWithFinger(page, await handleOf(page, 4), await handleOf(page, 2));
  await expectOrder(page, [1, 2, 5, 3, 4, 6]);

  await handleOf(page, 2);
  await dragWithFinger(page, { x: 260, y: 600 }, { x: 260, y: 200 });
  await expect(button(page, 'Psalm 1')).not.toBeInViewport();
});

test('a note keeps its caret, and one that is too long is never cut', async ({ page, server }) => {
  const account = await openPsalms(page, server, 3);
  await page.getByRole('button', { name: /^A longer row/ }).click();
  const field = page.getByRole('textbox', { name: 'Note' });
  await field.press('Control+Home');
  await field.pressSequentially('Oração: ');
  await expect(field).toHaveValue(/^Oração: A longer row/);

  const long = 'word '.repeat(120).trim();
  await field.fill(long);
  await button(page, 'Done').click();
  await button(page, 'Keep in the Notebook').click();
  await expect.poll(() => account.list('notes')).toMatchObject([{ title: 'Psalm 2', body: long }]);
});

test('a theme’s passage joins a list, which is deleted and brought back', async ({ page }) => {
  await page.goto('/themes/hope');
  await startWithoutAccount(page);
  await button(page, 'Options for Psalm 130').click();
  await button(page, 'Add to a list').click();
  await button(page, 'New list').click();
  await page.getByRole('textbox', { name: 'List name' }).fill('Waiting');
  await button(page, 'Create').click();
  await button(page, 'Open').click();
  await expectOrder(page, [130]);

  await button(page, 'More').click();
  await button(page, 'Delete list').click();
  await expect(page.getByText('No lists yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('button', { name: /^Waiting.*Psalm 130/ })).toBeVisible();
});
