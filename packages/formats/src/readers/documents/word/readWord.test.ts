import { expect, test } from 'vitest';
import { readImport } from '../../../readImport';
import { docx, paragraph, relations, run, styled } from '../../../testing/documents';
import { fileOf, read } from '../../../testing/files';

const bodyOf = async (blocks, parts = {}) =>
  (await read('Hope.docx', docx(blocks, parts))).notes[0].body;
const item = (text, list, level = 0) =>
  paragraph(text, `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="${list}"/></w:numPr>`);
const level = (depth, kind, pattern) =>
  `<w:lvl w:ilvl="${depth}"><w:numFmt w:val="${kind}"/><w:lvlText w:val="${pattern}"/></w:lvl>`;

test('styles are known by their names, in any language and through those they are based on', async () => {
  const style = (id, name, base = '') =>
    `<w:style w:styleId="${id}"><w:name w:val="${name}"/><w:basedOn w:val="${base}"/></w:style>`;
  const styles = [
    style('Ttulo', 'Title'),
    style('Ttulo2', 'heading 2'),
    style('Ponto', 'Ponto', 'Ttulo2'),
    style('Citao', 'Quote'),
    style('Ring', 'Ring', 'Ring'),
  ];
  const file = docx(
    [
      styled('Ttulo', 'Graça'),
      styled('Ponto', 'A lei'),
      styled('Citao', 'Dito'),
      styled('Ring', 'Fim'),
    ],
    { 'word/styles.xml': `<w:styles>${styles.join('')}</w:styles>` },
  );
  expect((await read('a.docx', file)).notes).toMatchObject([
    { title: 'Graça', body: '## A lei\n\n> Dito\nFim' },
  ]);
});

test('emphasis survives runs that are cut within a word', async () => {
  const runs = [
    run('Gr', '<w:b/>'),
    run('ace ', '<w:b/>'),
    run('and ', '<w:b w:val="0"/>'),
    run('peace', '<w:i/>'),
    run(' to '),
    run('you', '<w:highlight w:val="yellow"/>'),
  ];
  expect(await bodyOf([paragraph(runs.join(''))])).toBe('**Grace** and *peace* to ==you==');
});

test('a list nests, counts on past a paragraph, and restarts where it is told to', async () => {
  const numbering = `<w:numbering>
    <w:abstractNum w:abstractNumId="0">${level(0, 'decimal', '%1.')}${level(1, 'lowerLetter', '%2)')}</w:abstractNum>
    <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>
    <w:num w:numId="2"><w:abstractNumId w:val="0"/><w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride></w:num>
  </w:numbering>`;
  const blocks = [
    item('Law', 1),
    item('holy', 1, 1),
    item('weak', 1, 1),
    paragraph('But'),
    item('Son', 1),
    item('Anew', 2),
  ];
  expect(await bodyOf(blocks, { 'word/numbering.xml': numbering })).toBe(
    '1. Law\n   - a) holy\n   - b) weak\nBut\n2. Son\n1. Anew',
  );
});

test('tracked deletions and hidden text stay out, and insertions come in', async () => {
  const changes = `${run('God ')}<w:del><w:r><w:delText>may </w:delText></w:r></w:del><w:ins>${run('will ')}</w:ins><w:moveFrom>${run('moved ')}</w:moveFrom>${run('secret ', '<w:vanish/>')}${run('provide')}`;
  expect(await bodyOf([paragraph(changes)])).toBe('God will provide');
});

test('links keep a web address and no other', async () => {
  const field = (type) => `<w:r><w:fldChar w:fldCharType="${type}"/></w:r>`;
  const blocks = [
    `<w:hyperlink r:id="web">${run('map')}</w:hyperlink>`,
    `${field('begin')}<w:r><w:instrText>HYPERLINK "https://example.org/b"</w:instrText></w:r>${field('separate')}${run('study')}${field('end')}`,
    `<w:hyperlink r:id="script">${run('here')}</w:hyperlink>`,
  ].map((each) => paragraph(each));
  const targets = relations({ web: 'https://example.org/a', script: 'javascript:x' });
  expect(await bodyOf(blocks, { 'word/_rels/document.xml.rels': targets })).toBe(
    '[map](https://example.org/a)\n[study](https://example.org/b)\nhere',
  );
});

test('a table gives a line a row, and a footnote does not lengthen the verse before it', async () => {
  const row = (...cells) =>
    `<w:tr>${cells.map((cell) => `<w:tc>${paragraph(cell)}</w:tc>`).join('')}</w:tr>`;
  const blocks = [
    paragraph(`${run('Rom 8:1')}<w:r><w:footnoteReference w:id="7"/></w:r>`),
    `<w:tbl>${row('Flesh', 'Spirit')}${row('death', 'life')}</w:tbl>`,
  ];
  const footnotes = `<w:footnotes><w:footnote w:id="7">${paragraph(`<w:r><w:tab/></w:r>${run('See Gal 3:13')}`)}</w:footnote></w:footnotes>`;
  expect(await bodyOf(blocks, { 'word/footnotes.xml': footnotes })).toBe(
    'Rom 8:1[1]\n\nFlesh | Spirit\ndeath | life\n\n[1] See Gal 3:13',
  );
});

test('the same picture in two files is one photo, whose bytes are handed over', async () => {
  const bytes = Uint8Array.of(1, 2, 3);
  const files = ['One', 'Two'].map((name) =>
    fileOf(
      `${name}.docx`,
      docx([paragraph('<w:r><wp:docPr descr="Logo"/><a:blip r:embed="p"/></w:r>')], {
        'word/_rels/document.xml.rels': relations({ p: 'media/image1.png' }),
        'word/media/image1.png': bytes,
      }),
    ),
  );
  const { notes, pictureNames } = await readImport(files);
  const taken = new Map();
  await readImport(files, { takePicture: async (id, picture) => void taken.set(id, picture) });
  const [id] = pictureNames.keys();
  expect(notes.map(({ body }) => body)).toEqual(Array(2).fill(`![Logo](photos/${id}.jpg#1x1)`));
  expect([...taken]).toEqual([[id, bytes]]);
});
