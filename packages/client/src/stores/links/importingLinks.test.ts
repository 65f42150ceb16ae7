import { buffer } from 'node:stream/consumers';
import { plainText } from '@notebook/model';
import { strToU8, zipSync } from 'fflate';
import { expect, it, onTestFinished } from 'vitest';
import { fileOf } from '../../../../formats/src/testing/files';
import { openTestWorkspace } from '../../testing';
import { exportMarkdown } from '../transfer/exportMarkdown';

const vault = {
  'Vault/Sermons/Two.md':
    '# Two, after [[One]]\nSee [[one#Law|the first]], [[Oração]], [[Lost]], `[[One]]`',
  'Vault/Sermons/One.md': 'On to [[Sermons/Two]]',
  'Vault/One.md': '# Another one\nUnrelated',
  'Vault/Ora\u0063\u0327a\u0303o.md': '# Prayer\nAsk',
};
const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, strToU8(text)])));

async function open() {
  const app = await openTestWorkspace();
  onTestFinished(() => app.close());
  async function bring(content) {
    await app.importer.choose([fileOf('notes.zip', content)]);
    await app.importer.confirm();
  }
  const links = () =>
    app.notebook.notes
      .flatMap(({ id, title }) => app.backlinks.to(id).map((from) => `${from.title} → ${title}`))
      .sort();
  return { app, bring, links };
}

it('makes links of the wikilinks whose notes came too, and keeps them through an export', async () => {
  const [first, second] = [await open(), await open()];
  await first.bring(zipOf(vault));
  const expected = ['One → Two, after One', 'Two, after One → One', 'Two, after One → Prayer'];
  expect(first.links()).toEqual(expected);
  const { body } = first.app.notebook.notes.find(({ title }) => title.startsWith('Two'));
  expect(plainText(body)).toBe('See the first, Oração, Lost, [[One]]');
  expect(body).toContain(', Lost, ');

  await second.bring(await buffer((await exportMarkdown(first.app)).content));
  expect(second.links()).toEqual(expected);
});

it('knows a note again, whichever files come with it', async () => {
  const { app, bring } = await open();
  await bring(zipOf({ 'Vault/Sermons/One.md': vault['Vault/Sermons/One.md'] }));
  await bring(zipOf(vault));
  expect(app.notebook.notes).toHaveLength(4);
});
