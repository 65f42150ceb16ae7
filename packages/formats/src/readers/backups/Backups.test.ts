import { describe, expect, test } from 'vitest';
import { read, zipOf } from '../../testing/files';

const noon = '2021-01-11T12:00:00.000Z';

describe('Simplenote', () => {
  const backup = {
    activeNotes: [
      { content: 'Hope\r\n\r\nRom 5:5', creationDate: noon, tags: ['lent', 'joy'], pinned: true },
      { content: 7 },
    ],
    trashedNotes: [{ content: 'Old\r\nGone' }],
  };
  const copies = { 'Hope.txt': 'Hope\r\n\r\nRom 5:5\n\nTags:\n  lent, joy' };
  const hope = { title: 'Hope', body: 'Rom 5:5', tags: ['lent', 'joy'] };

  test('gives each note once, without the trash, and keeps a file that is no copy', async () => {
    const files = { 'trash/Old.txt': 'Old\nGone', 'Mine.txt': 'A', 'source/notes.json': backup };
    expect(await read('notes.zip', zipOf({ ...copies, ...files }))).toMatchObject({
      notes: [{ ...hope, createdAt: noon, pinned: true }, { title: 'Mine' }],
      skipped: ['broken: source/notes.json #2', 'trashed: Old'],
    });
  });

  test('a text file alone keeps its tags', async () => {
    expect((await read('notes.zip', zipOf(copies))).notes).toMatchObject([hope]);
  });
});

describe('Standard Notes', () => {
  const name = 'Standard Notes Backup and Import File.txt';
  const item = (content, uuid = 'aa-1', content_type = 'Note') => ({
    uuid,
    content_type,
    content,
    created_at: noon,
  });
  const node = (type, children, more = {}) => ({ type, children, ...more });
  const words = (text, format = 0) => ({ type: 'text', text, format });

  test('gives each note once, with its tags, and lists what stays behind', async () => {
    const items = [
      item({ title: 'Hope', text: '2*3*4', appData: { 'org.standardnotes.sn': { pinned: true } } }),
      item({ title: 'lent', references: [{ uuid: 'aa-1' }] }, 'bb-1', 'Tag'),
      item({ title: 'Old', text: 'Gone', trashed: true }, 'cc-1'),
      item({ title: 'Codes', text: '[{"service":"mail","secret":"ABCD"}]' }, 'dd-1'),
      item({ name: 'talk.mp3' }, 'ee-1', 'SN|File'),
    ];
    const copies = { 'Items/Note/Hope-aa.txt': '2*3*4', 'Items/Tag/Tag-bb.txt': items[1].content };
    expect(await read('a.zip', zipOf({ ...copies, [name]: { items } }))).toMatchObject({
      notes: [{ title: 'Hope', body: '2\\*3\\*4', tags: ['lent'], createdAt: noon, pinned: true }],
      skipped: ['trashed: Old', 'not-writing: Codes', 'attachment: talk.mp3'],
    });
  });

  test('an encrypted backup is named once', async () => {
    const items = [item('004:ab'), item('004:cd')];
    expect(await read(name, { items })).toEqual({ notes: [], skipped: [`locked-notes: ${name}`] });
  });

  const list = (...items) =>
    node(
      'list',
      items.map((each) => node('listitem', [each])),
      { tag: 'ol' },
    );
  const root = node('root', [
    node('heading', [words('Hope')], { tag: 'h2' }),
    node('paragraph', [words('It '), words('holds', 1)]),
    list(words('a'), list(words('b')), words('c')),
    node('list', [node('listitem', [words('d')], { checked: true })], {
      tag: 'ul',
      listType: 'check',
    }),
  ]);
  test.each([
    ['<p>It <b>holds</b></p>', 'It **holds**'],
    [{ root }, '## Hope\n\nIt **holds**\n\n1. a\n   1. b\n2. c\n\n- [x] d'],
    [{ groups: [{ name: 'Read', tasks: [{ description: 'Ruth' }] }] }, '## Read\n- [ ] Ruth'],
    [{ sheets: [{ rows: [{ cells: [{ value: 'Ruth' }, {}, { value: 4 }] }] }] }, 'Ruth | 4'],
  ])("each editor's form becomes Markdown: %#", async (stored, body) => {
    const text = typeof stored === 'string' ? stored : JSON.stringify(stored);
    expect((await read(name, { items: [item({ text })] })).notes).toMatchObject([{ body }]);
  });

  test('a note nested without end is broken, and the next is read', async () => {
    const text = `{"root":${'{"children":['.repeat(3000)}${']}'.repeat(3000)}}`;
    const items = [item({ title: 'Deep', text }), item({ title: 'Hope' })];
    expect(await read(name, { items })).toMatchObject({
      notes: [{ title: 'Hope' }],
      skipped: ['broken: Deep'],
    });
  });
});

test("a text bundle is one note, with Bear's dates, links and pictures", async () => {
  const bundle = (name, text, bear?) => ({
    [`B.bear2bk/${name}.textbundle/text.md`]: text,
    [`B.bear2bk/${name}.textbundle/info.json`]: { version: 2, 'net.shinyfrog.bear': bear },
  });
  const { notes, skipped } = await read(
    'B.bear2bk',
    zipOf({
      ...bundle('Hope', '## Hope\n[[Plain]] #lent\n![](assets/a.png)<!-- {"width":30} -->', {
        creationDate: noon,
        pinned: 1,
      }),
      ...bundle('Plain', 'No heading'),
      ...bundle('Old', '# Old', { trashed: 1 }),
      ...bundle('Diary', '', { encrypted: 1 }),
      'B.bear2bk/Hope.textbundle/assets/a.png': new Uint8Array([0x89, 0x50]),
      'B.bear2bk/tags.json': [],
    }),
  );
  expect(notes).toMatchObject([
    { title: 'Hope', tags: ['lent'], createdAt: noon, pinned: true },
    { title: 'Plain', body: 'No heading' },
  ]);
  expect(notes[0].body).toMatch(new RegExp(`${notes[1].id}.*\\n!\\[\\]\\(photos/[^\\n<]+$`));
  expect(skipped).toEqual(['trashed: Old', 'locked-notes: Diary']);
});
