import { photoIdsIn, photoLinesIn, replacePhotoLines, writePhotoLine } from '@notebook/model';
import { unzipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { enex, enexNote, enexResource } from '../../../../formats/src/testing/enex';
import { fileOf, zipOf } from '../../../../formats/src/testing/files';
import { jpegOf } from '../../../../model/src/photos/testing/jpegOf';
import { createTestPorts, openTestWorkspace } from '../../testing';
import { exportNotebook } from '../account';
import { PhotoError } from '../photos';
import { exportMarkdown } from './exportMarkdown';

const [wide, tall] = [jpegOf(40, 30, { size: 200_000 }), jpegOf(30, 40)];
const base64 = (bytes) => Buffer.from(bytes).toString('base64');
const media = (bytes) =>
  `<en-media type="image/png" hash="${createHash('md5').update(bytes).digest('hex')}"/>`;

async function open() {
  const ports = createTestPorts();
  const encoded = vi.spyOn(ports, 'encodePicture');
  const app = await openTestWorkspace(ports);
  onTestFinished(() => app.close());
  async function bring(name, content) {
    await app.importer.choose([fileOf(name, content)]);
    await app.importer.confirm();
    return app.importer.plan;
  }
  /** Each photo as its size and caption. */
  const bodies = () =>
    app.replica
      .all('notes')
      .map(({ body }) =>
        replacePhotoLines(body, ({ width, height, caption }) => `<${width}x${height}${caption}>`),
      );
  return { app, bring, bodies, encoded };
}

test("Evernote's pictures take their places, in whatever order the file holds them", async () => {
  const { app, bring, bodies } = await open();
  const heic = Uint8Array.of(1, 2, 3);
  const file = enex([
    enexNote(
      'Slides',
      `<div>One ${media(wide)} two</div><table><tr><td>${media(tall)}</td><td>three</td></tr></table>${media(heic)}`,
      [tall, wide, heic]
        .map((bytes, at) => enexResource(`${at}.png`, base64(bytes).replace(/.{76}/g, '$&\n')))
        .join(''),
    ),
  ]);
  const { skipped } = await bring('a.enex', file);
  expect(bodies()).toEqual(['One\n<40x30>\ntwo\n\n<30x40>\nthree\n\n[2.png]']);
  expect(skipped.part).toEqual([{ name: '2.png', reason: 'unreadable-picture', detail: 'Slides' }]);
  const [id] = photoIdsIn(app.replica.all('notes')[0].body);
  expect(base64(await app.photos.read(id))).toBe(base64(wide));
  expect((await bring('a.enex', file)).notes).toEqual([]);
});

test("a vault's and a Takeout's pictures are found by path, by name or in the text", async () => {
  const { bring, bodies, encoded } = await open();
  const text = [
    '- ![A board](../files/the%20board.jpg "title")',
    'See ![[slide.png|300]] here',
    `![Inline](data:image/jpeg;base64,${base64(tall)})`,
    '![Lost](lost.png) `![[slide.png]]` ![Far](https://example.org/slide.png)',
  ];
  const { skipped } = await bring(
    'all.zip',
    zipOf({
      'Vault/notes/Talk.md': text.join('\n'),
      'Vault/files/the board.jpg': wide,
      'Other/the board.jpg': tall,
      'Vault/deep/slide.png': tall,
      'Keep/k.json': { title: 'K', textContent: 'Kept', attachments: [{ filePath: 'k.jpeg' }] },
      'Keep/k.jpg': wide,
    }),
  );
  expect(bodies().sort()).toEqual([
    '<40x30>\nKept',
    `<40x30A board>\nSee\n<30x40>\nhere\n<30x40Inline>\n${text[3]}`,
  ]);
  expect(skipped.part.map(({ name }) => name)).toEqual(['lost.png', 'Other/the board.jpg']);
  expect(encoded).toHaveBeenCalledTimes(4);
});

test('our zip holds each photo where its line points, and gives it back unchanged, once', async () => {
  const [first, second] = [await open(), await open()];
  const photo = await first.app.photos.add(wide);
  const absent = writePhotoLine({ ...photo, id: 'absent' });
  first.app.notes.create({ title: 'A', body: `${writePhotoLine(photo, 'A [board]')}\n${absent}` });
  const { name, content, missingPhotos } = await exportMarkdown(first.app);
  const zip = await buffer(content);
  expect(Object.keys(unzipSync(zip))).toEqual(['A.md', `photos/${photo.id}.jpg`]);
  expect(missingPhotos).toEqual(['absent']);

  await second.bring(name, zip);
  const [back, kept] = photoLinesIn(second.app.replica.all('notes')[0].body);
  expect([back.caption, kept.id]).toEqual(['A [board]', 'absent']);
  expect(base64(await second.app.photos.read(back.id))).toBe(base64(wide));
  expect(second.encoded).not.toHaveBeenCalled();
  for (const { bring } of [first, second]) expect((await bring(name, zip)).notes).toEqual([]);
});

test.each([
  ['one after the other', (json, zip) => [[json], [zip]]],
  ['the zip first', (json, zip) => [[zip], [json]]],
  ['together', (json, zip) => [[json, zip]]],
])('both exports, %s, give one note with its photo', async (_, turns) => {
  const [{ app: old }, { app }] = [await open(), await open()];
  old.notes.create({ title: 'A', body: writePhotoLine(await old.photos.add(wide)) });
  const json = fileOf('a.json', (await exportNotebook(old, null)).parts.join(''));
  const zip = fileOf('a.zip', await buffer((await exportMarkdown(old)).content));
  for (const files of turns(json, zip)) {
    await app.importer.choose(files);
    await app.importer.confirm();
  }
  const ids = app.replica.all('notes').flatMap(({ body }) => photoIdsIn(body));
  expect(ids).toHaveLength(1);
  expect(base64(await app.photos.read(ids[0]))).toBe(base64(wide));
  await app.importer.choose([zip]);
  expect(app.importer.plan.skipped.note).toEqual([{ name: 'A', reason: 'already-here' }]);
});

test('the preview stores no picture, and a device that fills with them imports nothing', async () => {
  const { app, bodies } = await open();
  const add = vi.spyOn(app.photos, 'add').mockRejectedValue(new PhotoError('device-full'));
  await app.importer.choose([fileOf('a.zip', zipOf({ 'a.md': '![](b.jpg)', 'b.jpg': wide }))]);
  expect([app.importer.plan.pictureNames.size, add.mock.calls.length]).toEqual([1, 0]);
  await app.importer.confirm();
  expect(app.importer.outcome.kind).toBe('storage-full');
  expect(bodies()).toEqual([]);
});
