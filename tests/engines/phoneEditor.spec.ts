import { expect } from '@playwright/test';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { Key } from 'selenium-webdriver';
import { test } from './support/test';

const phones = fileURLToPath(new URL('../../dist/phones', import.meta.url));

test('the phones’ editor hides its marks, and loses nothing to other edits or a killed view', async ({
  tab,
}) => {
  const { PhoneEditor } = createRequire(import.meta.url)(`${phones}/PhoneEditor.cjs`);
  const phone = await PhoneEditor.start((url) => tab.open(url), `${phones}/www.bundle`);
  const { notes, replica } = phone.workspace;
  const draft = notes.open(notes.create({ body: '## Hope\nA __new__ life' }));
  const surface = phone.show(draft.id);
  await tab.expectNote('Hope\nA new life');

  await tab.tap('Note text');
  await tab.chord(Key.CONTROL, Key.HOME);
  await tab.type(`${Key.ARROW_RIGHT.repeat('Hope\nA new'.length)}er${Key.END}, `);
  surface.run('highlight');
  await phone.delivered();
  await tab.type('by gr');
  await expect.poll(() => draft.body).toContain('by gr');
  draft.store();
  replica.save('notes', { ...draft.note, body: `Sunday\n${draft.note.body}` });
  await tab.type(`ace\n1. Law\n**Grace** wonn${Key.BACK_SPACE}`);
  await expect
    .poll(() => draft.body)
    .toBe('Sunday\n## Hope\nA **newer** life, ==by grace==\n1. Law\n2. **Grace** won');

  await tab.reload();
  await tab.expectNote('Sunday\nHope\nA newer life, by grace\nLaw\nGrace won');
  phone.close();
});
