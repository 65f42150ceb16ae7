import { expect, test } from 'vitest';
import { enex, enexNote, enexResource } from '../../testing/enex';
import { read } from '../../testing/files';

const titles = ({ notes }) => notes.map((note) => note.title);

test('a note keeps its title, dates and tags, and its author is no speaker', async () => {
  const rest = `<tag>Sermon</tag><updated>20200101T120000Z</updated><tag>Q&amp;A</tag>
    <created>20190310T120000Z</created><note-attributes><author>Owner</author></note-attributes>
    <task><title>Visit</title><created>20220101T120000Z</created><taskStatus>completed</taskStatus></task>`;
  const { notes } = await read('backup.xml', enex([enexNote('Law &amp; grace', 'Text', rest)]));
  expect(notes).toMatchObject([
    {
      title: 'Law & grace',
      body: 'Text\n\n- [x] Visit',
      createdAt: '2019-03-10T12:00:00.000Z',
      updatedAt: '2020-01-01T12:00:00.000Z',
      tags: ['Sermon', 'Q&A'],
      speakers: [],
    },
  ]);
});

test('attachments and encrypted text are reported, not pasted', async () => {
  const html = '<div>Open</div><en-crypt>U0VDUkVU</en-crypt><en-media hash="1"/>';
  const slides = enexResource('slides.png', 'QUJD'.repeat(200_000));
  const result = await read(
    'a.enex',
    enex([enexNote('Mixed', html, slides), enexNote('Next', 'ação')]),
  );
  expect(result.notes.map((note) => note.body)).toEqual(['Open', 'ação']);
  expect(result.skipped).toEqual(['attachment: slides.png', 'encrypted: Mixed']);
});

test('characters that straddle two chunks survive', async () => {
  const words = 'ação🙏&amp;'.repeat(40_000);
  const { notes } = await read('a.enex', enex([enexNote('Long', words)]));
  expect(notes.map((note) => note.body).join('')).toBe(words.replaceAll('&amp;', '&'));
});

test.each([
  ['never closes its text', enexNote('Bad', 'x').replace(']]>', '')],
  ['nests without end', enexNote('Bad', '<div>'.repeat(5000))],
])('a note that %s does not stop the others', async (_, bad) => {
  const result = await read('a.enex', enex([enexNote('One', 'a'), bad, enexNote('Two', 'b')]));
  expect(result.notes).toMatchObject([
    { title: 'One' },
    { title: 'Two', body: 'b', studyDate: expect.stringMatching(/^2019-03/) },
  ]);
  expect(result.skipped).toEqual(['broken: Bad']);
});

test('a note that would swell without end is skipped', async () => {
  const html = `<a href="https://example.org/${'a'.repeat(100_000)}">${'a<br/>'.repeat(50_000)}</a>`;
  expect((await read('a.enex', enex([enexNote('Link', html)]))).skipped).toEqual([
    'too-long: Link',
  ]);
});

test('a download that was cut off gives the notes it holds, and says so', async () => {
  const whole = enex([enexNote('One', 'a'), enexNote('Two', 'b')]);
  const result = await read('a.enex', whole.slice(0, whole.lastIndexOf('<en-note>')));
  expect(titles(result)).toEqual(['One']);
  expect(result.skipped).toEqual(['broken: Two', 'damaged: a.enex']);
});

test('entities that a file declares are never expanded or fetched', async () => {
  const declared = '<!DOCTYPE en-export [<!ENTITY a "aaaa"><!ENTITY b SYSTEM "file:///notes">]>';
  const result = await read(
    'a.enex',
    `${declared}<en-export>${enexNote('&a;&b;', 'x')}</en-export>`,
  );
  expect(titles(result)).toEqual(['&a;&b;']);
});

test("a clipping keeps its page's address, and not its attachment's", async () => {
  const address = (page) => `<source-url>https://example.org/${page}</source-url>`;
  const more = `<note-attributes>${address('a')}</note-attributes><resource>${address('b')}</resource>`;
  const { notes } = await read('a.enex', enex([enexNote('Hope', '<div>Text</div>', more)]));
  expect(notes).toMatchObject([{ body: 'Text\n\nhttps://example.org/a' }]);
});
