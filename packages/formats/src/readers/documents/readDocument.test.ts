import { notePassages, referenceLabel } from '@notebook/model';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { withFolders } from '../../notes/withFolders';
import { readImport } from '../../readImport';
import { docx, odt, paragraph, styled } from '../../testing/documents';
import { fileOf, read, zipOf } from '../../testing/files';

const properties = {
  'docProps/core.xml':
    '<cp:coreProperties><dcterms:created>2008-05-04T12:00:00Z</dcterms:created></cp:coreProperties>',
};
const sermon = (...lines) =>
  docx(
    lines.map((line) =>
      line.startsWith('# ') ? styled('Heading1', line.slice(2)) : paragraph(line),
    ),
    properties,
  );
const noteOf = async (name, lines) => (await read(`${name}.docx`, sermon(...lines))).notes[0];

test.each([
  ['Draft', ['# Hope', 'Words'], 'Hope'],
  ['Hope', ['# Introduction', 'Words'], 'Hope'],
  ['2019-03-10 - God_s love John 3_16', ['Words'], 'God’s love John 3:16'],
  ['Untitled document', ['The good shepherd', 'Words'], 'The good shepherd'],
])('the title of "%s" with %j is "%s"', async (name, lines, title) => {
  expect((await noteOf(name, lines)).title).toBe(title);
});

test.each([
  ['2019-03-10 Hope', ['5 May 2020'], '2019-03-10'],
  ['Fé', ['Igreja Central, 3 de março de 2019'], '2019-03-03'],
  ['Fé', ['3 de março de 2019'.normalize('NFD')], '2019-03-03'],
  ['03-04-2019 Hope', ['April 3rd, 2019'], '2019-04-03'],
  ['Hope', ['On 11 September 2001 the world changed for us.'], '2008-05-04'],
  ['Psalm 23 March 2019', ['Words'], '2008-05-04'],
  ['João 3.16.18', ['Words'], '2008-05-04'],
])('the date of "%s" with %j is %s', async (name, lines, date) => {
  expect((await noteOf(name, lines)).studyDate).toBe(date);
});

test.each([
  ['Hope', ['Call to worship: Psalm 100', 'Text: Romans 5:1-5'], 'Romans 5:1–5'],
  ['Luke 15_11-32', ['# Lost', 'We all know Psalm 23 by heart.'], 'Luke 15:11–32'],
])('the main passage of "%s" with %j is %s', async (name, lines, passage) => {
  expect(referenceLabel(notePassages(await noteOf(name, lines)).main, 'en')).toBe(passage);
});

const compoundFile = Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1);
const encrypted = { 'META-INF/manifest.xml': '<m:manifest><m:encryption-data/></m:manifest>' };

test.each([
  ['a.docx', 'password', compoundFile],
  ['a.odt', 'password', odt('', '', encrypted)],
  ['a.DOC', 'old-word', compoundFile],
  ['a.rtf', 'old-word', '{\\rtf1 Hope}'],
  ['a.pages', 'pages', zipOf({ 'Index/Document.iwa': 'x' })],
  ['a.pdf', 'pdf', '%PDF-1.7'],
  ['a.gdoc', 'google-doc', '{"doc_id":"1"}'],
  ['cut.docx', 'damaged', sermon('Words').slice(0, 200)],
  ['deep.docx', 'damaged', docx(['<w:sdt>'.repeat(2000), '</w:sdt>'.repeat(2000)])],
  ['blank.docx', 'empty', sermon()],
])('%s is listed as "%s", loose or in a zip', async (name, reason, content) => {
  const skipped = [`${reason}: ${name}`];
  expect(await read(name, content)).toEqual({ notes: [], skipped });
  const zip = zipOf({ [name]: content, 'Hope.docx': sermon('Words') });
  expect(await read('all.zip', zip)).toMatchObject({ notes: [{ title: 'Hope' }], skipped });
});

describe('folders', () => {
  const drive = zipOf({
    'Sermons/Romans/2019/Hope.docx': sermon('a'),
    'Sermons/Romans/~$Hope.docx': 'lock',
    'Sermons/Advent.zip': zipOf({ 'Light.docx': sermon('b') }),
    'Sermons/Alone.docx': sermon('c'),
  });

  test('of a zip and of a zip inside it become tags or series', async () => {
    const { notes, skipped } = await readImport([fileOf('drive.zip', drive)]);
    expect(skipped).toEqual([]);
    expect(withFolders(notes, 'tags').map((note) => note.folderTags)).toEqual([
      ['Romans', '2019'],
      ['Advent'],
      [],
    ]);
    expect(withFolders(notes, 'series').map((note) => note.series)).toEqual([
      ['Romans'],
      ['Advent'],
      [],
    ]);
  });

  test('that are zips four deep are listed', async () => {
    const nested = ['d', 'c', 'b'].reduce(
      (inner, name) => zipOf({ [`${name}.zip`]: inner }),
      zipOf({ 'a.md': 'a' }),
    );
    expect((await read('a.zip', nested)).skipped).toEqual(['nested-zip: b/c/d.zip']);
  });

  test('are read past a file that is still in the cloud', async () => {
    const away = { ...fileOf('S/Away.docx', sermon('a')), read: () => Promise.reject(new Error()) };
    expect(await readImport([away, fileOf('S/Here.docx', sermon('b'))])).toMatchObject({
      notes: [{ title: 'Here' }],
      skipped: [{ name: 'S/Away.docx', reason: 'unopened' }],
    });
  });
});

test('whatever is cut out of its markup, a document gives a note or a reason', async () => {
  const word = `${styled('Heading1', 'Hope')}<w:tbl><w:tr><w:tc>${paragraph('a', '<w:numPr><w:ilvl w:val="12"/><w:numId w:val="1"/></w:numPr>')}</w:tc></w:tr></w:tbl>`;
  const open =
    '<text:h text:outline-level="10">Hope</text:h><text:list><text:list-item><text:p>a<draw:frame><draw:image xlink:href="a.png"/></draw:frame></text:p></text:list-item></text:list>';
  await fc.assert(
    fc.asyncProperty(fc.nat(word.length), fc.nat(30), async (at, length) => {
      const cut = (xml) => xml.slice(0, at) + xml.slice(at + length);
      for (const file of [docx([cut(word)]), odt(cut(open))]) {
        const { notes, skipped } = await read('a.docx', file);
        expect(notes.length + skipped.length).toBeGreaterThan(0);
      }
    }),
    { seed: 19, numRuns: 200 },
  );
});
