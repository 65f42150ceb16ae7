import { readFileSync } from 'node:fs';
import { enex, enexNote, enexResource } from '../../packages/formats/src/testing/enex';
import { expect, expectAccessible, signIn, startWithoutAccount, test } from './support';
import { EditorPage } from './support/EditorPage';
import { ImportPage } from './support/ImportPage';
import { NotebookPage } from './support/NotebookPage';

const sermons = {
  name: 'Sermões.ENEX',
  content: enex([
    enexNote('A luta e o Espírito', '<div>Ler <b>Rm 7.14-8.4</b></div>', `<tag>Sermão</tag>`),
    enexNote('O grande peixe', '<div>Jn 2.1</div>', enexResource('mapa.png')),
  ]),
};

test.describe('with the offline copy', () => {
  test.use({ serviceWorkers: 'allow' });

  test('notes imported offline are found by passage on a second device', async ({
    page,
    server,
    newDevice,
  }) => {
    const screen = new ImportPage(page);
    await server.account();
    await signIn(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await expect(page.getByText('No notes yet')).toBeVisible();
    await server.stop();

    await screen.button('Import notes').click();
    await expectAccessible(page);
    await screen.choose(sermons);
    await expect(page.getByText('1 attachment left behind')).toBeVisible();
    await page.getByRole('radio', { name: 'Português' }).click();
    await expect(page.getByText('Jonah 2:1')).toBeVisible();
    await expectAccessible(page);
    await screen.confirm();
    await expectAccessible(page);
    await server.start();
    await page.evaluate(() => dispatchEvent(new Event('online')));
    await screen.button('Open the Notebook').click();
    await expect(new NotebookPage(page).row('O grande peixe')).toBeVisible();

    const second = new NotebookPage(await newDevice());
    await signIn(second.page);
    await second.search.fill('Romans 8');
    await second.expectTitles(['A luta e o Espírito']);
    await second.search.fill('Jonah 2');
    await second.expectTitles(['O grande peixe']);
  });
});

test('a wrong file is explained, a repeat adds nothing, and undo outlasts a reload', async ({
  page,
}) => {
  const screen = new ImportPage(page);
  await page.goto('/import');
  await startWithoutAccount(page);
  await screen.choose({ name: 'talk.pdf', content: '%PDF-1.7' });
  await expect(page.getByRole('alert')).toContainText('save it as .docx');

  await screen.choose({ name: 'Hope.md', content: '---\ndate: 01/02/2024\n---\nRom 5:5' });
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(page.getByText('1 Feb 2024')).toBeVisible();
  await screen.button('Cancel').click();

  await screen.choose(sermons);
  await screen.confirm();
  await screen.choose(sermons);
  await expect(page.getByText('Nothing new to import')).toBeVisible();

  await page.reload();
  await screen.button('Undo this import').click();
  await screen.button('Remove imported notes').click();
  await expect(page.getByText('2 imported notes were removed.')).toBeVisible();
});

test('a note is shared as text and printed, and a search leaves as Markdown', async ({
  page,
  context,
  server,
  newDevice,
}) => {
  const account = await server.account();
  await account.create('notes', [
    { id: 'free', title: 'No condemnation', body: '**Free** in Rom 8:1 <b>now</b>' },
    { id: 'other', title: 'The shepherd', body: 'Psalm 23' },
  ]);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page);

  const notebook = new NotebookPage(page);
  await notebook.search.fill('Romans');
  await notebook.expectTitles(['No condemnation']);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    notebook.chooseFromMenu('Export this note as Markdown'),
  ]);

  const editor = new EditorPage(page);
  await editor.open('free');
  await editor.sendOut('Share as text');
  await expect(page.getByText('Copied. Paste it into a message.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^\*No condemnation\*\n.+\n\n\*Free\* in Rom 8:1 <b>now<\/b>\n\nRomans 8:1\nhttps:\/\/\S+$/,
  );
  await editor.sendOut('Print or save as PDF');
  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('body')).toHaveText(
    /^No condemnation\s+.+\s+Free in Rom 8:1 <b>now<\/b>\s+Romans 8:1\s*$/,
    { useInnerText: true },
  );
  await page.emulateMedia({ media: 'screen' });

  const other = new ImportPage(await newDevice());
  await other.page.goto('/import');
  await startWithoutAccount(other.page);
  await other.choose({
    name: download.suggestedFilename(),
    content: readFileSync(await download.path()),
  });
  await expect(other.page.getByText('No condemnation')).toBeVisible();
  await expect(other.button('Import 1 note')).toBeVisible();
});
