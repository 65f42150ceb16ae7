import { expect, test } from './support';
import { signIn } from './support/signIn';
test('a long list scrolls to the passage that was added', async ({ page, server }) => {
  const account = await server.account();
  const item = (c, position) => ({ reference: { bookCode: 'PSA', chapter: c }, position });
  const items = Array.from({ length: 120 }, (_, i) => item(i + 1, i));
  await account.create('lists', [{ id: 'l', name: 'Long', items }]);
  await signIn(page, account.email);
  await page.getByRole('tab', { name: 'Lists' }).click();
  await page.getByRole('button', { name: /^Long/ }).click();
  await page.getByRole('button', { name: /^Paste/ }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('John 3:16');
  await page.getByRole('dialog').getByRole('button', { name: /^Add/ }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /John 3:16.*in this list/ })).toBeInViewport({
    timeout: 12000,
  });
});
