import { mkdirSync, writeFileSync } from 'node:fs';
import { docx, paragraph, styled } from '../../packages/formats/src/testing/documents';
import { expect, expectAccessible, startWithoutAccount, test } from './support';
import { EditorPage } from './support/EditorPage';
import { ImportPage } from './support/ImportPage';
import { NotebookPage } from './support/NotebookPage';

test('a folder of Word files becomes a series, and a note leaves as Word again', async ({
  page,
}, info) => {
  const sermon = docx([
    styled('Heading1', 'Hope'),
    paragraph('Text: Rom 5:1-5'),
    styled('Heading2', 'Peace with God'),
  ]);
  mkdirSync(info.outputPath('Sermons/Romans'), { recursive: true });
  writeFileSync(info.outputPath('Sermons/Romans/2019-03-10.docx'), sermon);
  writeFileSync(info.outputPath('Sermons/Old.doc'), Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0));
  const screen = new ImportPage(page);
  await page.goto('/import');
  await startWithoutAccount(page);

  await screen.chooseFolder(info.outputPath('Sermons'));
  await expect(page.getByRole('alert')).toContainText(/Old\.doc.*save it as \.docx/);
  await page.getByRole('radio', { name: 'Series' }).click();
  await screen.button(/10 Mar 2019 · Romans/).click();
  await expect(page.getByRole('dialog').getByText('Peace with God')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await screen.confirm();

  await screen.button('Open the Notebook').click();
  await new NotebookPage(page).row('Hope').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    new EditorPage(page).sendOut('Save as Word'),
  ]);
  expect(download.suggestedFilename()).toBe('Hope.docx');
});
