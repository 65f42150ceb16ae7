import { expect, expectAccessible, signIn, test } from './support';
import { EditorPage } from './support/EditorPage';
import { NotebookPage } from './support/NotebookPage';

test('a browser that cannot run the app is told the versions that can', async ({ page }) => {
  const notice = page.getByText('iOS 16.4+');
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  await expect(notice).toBeHidden();

  await page.route('/', async (route) => {
    const html = await (await route.fetch()).text();
    await route.fulfill({ contentType: 'text/html', body: html.replace('1lh', '1unknown') });
  });
  await page.goto('/');
  await expect(notice).toBeVisible();
});

test('Safari is offered the Home Screen once, after something was written', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => Object.assign(navigator, { standalone: false }));
  const account = await server.account();
  await account.create('notes', [{ id: 'earlier', title: 'Written elsewhere' }]);
  await signIn(page, account.email);
  const offer = page.getByRole('button', { name: 'Install', exact: true });
  await expect(page.getByText('Written elsewhere')).toBeVisible();
  await expect(offer).toBeHidden();

  await new NotebookPage(page).newNote();
  await new EditorPage(page).write({ body: 'Grace' });
  await page.goBack();
  await offer.click();
  await expect(page.getByText('choose Add to Home Screen')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByText('choose Add to Home Screen')).toBeHidden();
  await expect(offer).toBeHidden();
});
