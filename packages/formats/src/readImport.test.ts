import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { describe, expect, test } from 'vitest';
import { readImport } from './readImport';
import { enex, enexNote } from './testing/enex';
import { fileOf, read, zipOf } from './testing/files';

const markdown = '---\ntitle: Oração\ndate: 2021-05-02\n---\nGraça\ne paz\n';
const oracao = [{ title: 'Oração', body: 'Graça\ne paz', studyDate: '2021-05-02' }];

describe('text', () => {
  test.each([
    ['a byte-order mark and CRLF', `\ufeff${markdown.replaceAll('\n', '\r\n')}`],
    ['UTF-16 from Notepad', Buffer.from(`\ufeff${markdown}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\ufeff${markdown}`, 'utf16le').swap16()],
  ])('with %s is read', async (_, content) => {
    expect((await read('a.MD', content)).notes).toMatchObject(oracao);
  });

  test.each([
    ['Latin-1', Buffer.from(markdown, 'latin1')],
    ['UTF-16 without a mark', Buffer.from('Grace and peace', 'utf16le')],
  ])('in %s is refused rather than garbled', async (_, content) => {
    expect(await read('a.txt', content)).toEqual({ notes: [], skipped: ['not-utf8: a.txt'] });
  });
});

test.each([
  ['photo.png', Uint8Array.of(0x89, 0x50, 0x4e, 0x47)],
  ['talk.txt', '%PDF-1.7'],
  ['package.json', '{"name": "x"}'],
  ['book.epub', zipOf({ mimetype: 'application/epub+zip', 'a.html': '<p>x' })],
  ['photos.zip', zipOf({ 'a.png': Uint8Array.of(0x89) })],
])('%s is not taken for notes', async (name, content) => {
  expect(await read(name, content)).toEqual({ notes: [], skipped: [`unsupported: ${name}`] });
});

test('a wrong file does not stop the right one picked with it', async () => {
  const files = [
    fileOf('a.zip', 'PK\x03\x04 cut off'),
    fileOf('notes.txt', enex([enexNote('A', 'a')])),
  ];
  expect(await readImport(files)).toMatchObject({
    apps: ['evernote'],
    notes: [{ title: 'A' }],
    skipped: [{ name: 'a.zip', reason: 'damaged' }],
  });
});

describe('a zip', () => {
  const directoryOf = (zip: Uint8Array) =>
    Buffer.from(zip.buffer).subarray(Buffer.from(zip).lastIndexOf('PK\x01\x02'));

  test('that declares a huge expansion is refused unopened', async () => {
    const zip = zipOf({ 'a.md': 'a' });
    directoryOf(zip).writeUInt32LE(3e9, 24);
    expect((await read('a.zip', zip)).skipped).toEqual(['zip-bomb: a.zip']);
  });

  test('that expands past what it declares is stopped', async () => {
    const zip = zipOf({ 'good.md': 'a', 'a.md': 'a'.repeat(1e6) });
    directoryOf(zip).writeUInt32LE(100, 24);
    expect(await read('a.zip', zip)).toMatchObject({
      notes: [{ title: 'good' }],
      skipped: ['zip-bomb: a.md'],
    });
  });

  test('with a password says so', async () => {
    const zip = zipOf({ 'a.md': 'a' });
    directoryOf(zip).writeUInt16LE(1, 8);
    expect((await read('a.zip', zip)).skipped).toEqual(['locked-zip: a.zip']);
  });

  test('never has its attachments read through, nor mistaken for its own files', async () => {
    const attached = zipOf({ 'inner.md': 'x', 'big.bin': new Uint8Array(5e6) }, 0);
    const file = fileOf('a.zip', zipOf({ 'talk.pptx': attached, 'a.md': markdown }, 0));
    let bytesRead = 0;
    const counted = {
      ...file,
      read: (at: number, length: number) => ((bytesRead += length), file.read(at, length)),
    };
    expect((await readImport([counted])).notes).toMatchObject([{ title: 'Oração' }]);
    expect(bytesRead).toBeLessThan(2e6);
  });
});

test('a file past its limit is refused on its size', async () => {
  const file = { ...fileOf('a.enex', enex([enexNote('A', 'a')])), size: 5e9 };
  expect((await readImport([file])).skipped).toEqual([{ name: 'a.enex', reason: 'too-large' }]);
});

test('whatever bytes are damaged, every file gives notes or a reason', async () => {
  const samples = {
    'a.enex': strToU8(enex([enexNote('A', '<ul><li><b>a</b></li></ul>')])),
    'a.md': strToU8(markdown),
    'a.csv': strToU8('type,content,reference_start,date_created\nNote,"a",John:3:16,2020-01-01'),
    'a.json': strToU8(
      '{"format":"bible-study-notebook","tags":[{"id":"t"}],"notes":[{"id":"a"},1]}',
    ),
    'a.zip': zipOf({ 'a.md': markdown, 'b.json': '{"textContent":"b"}' }),
  };
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.entries(samples)),
      damage,
      async ([name, sample], changes) => {
        const bytes = sample.slice();
        for (const [at, value] of changes) bytes[at % bytes.length] = value;
        const { notes, skipped } = await read(name, bytes);
        expect(notes.length + skipped.length).toBeGreaterThan(0);
      },
    ),
    { seed: 8, numRuns: 1500 },
  );
});
