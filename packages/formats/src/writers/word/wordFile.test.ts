import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { noteHandout } from '../../handouts/Handout';
import { read } from '../../testing/files';
import { wordFile } from './wordFile';

const context = { language: 'en', webLink: () => 'https://example.org/read?a=1&b=2' };
const handoutOf = (title, body) =>
  noteHandout(
    { title, body, language: 'en', references: [], dismissedReferences: [] },
    '2 May 2024',
    context,
  );

test('a note saved for Word reads back with its structure, and its passages as links', async () => {
  const body =
    '## The verdict\n\n**Free**, *now* and ==always== in Rom 8:1 <b> & more\n\n1. Law\n   - holy\n2. Son\n\n> Quoted\n\n1. [Anew](https://example.org/a)';
  const { name, content } = wordFile(handoutOf('Free: at/last', body));
  expect(name).toMatch(/^[\w -]+\.docx$/);
  expect((await read(name, content)).notes).toMatchObject([
    {
      title: 'Free: at/last',
      studyDate: '2024-05-02',
      body: `2 May 2024\n\n${body}\n\n[Romans 8:1](https://example.org/read?a=1&b=2)`,
    },
  ]);
});

test('it holds the photos, and no character that Word would refuse', async () => {
  const id = 'a'.repeat(32);
  const handout = handoutOf('A\u0001b', `![Map](photos/${id}.jpg#800x600)\nx\u000by`);
  const { content } = wordFile(handout, new Map([[id, Uint8Array.of(1, 2)]]));
  const files = unzipSync(content);
  expect(files[`word/media/${id}.jpg`]).toEqual(Uint8Array.of(1, 2));
  expect(strFromU8(files['word/document.xml'])).not.toMatch(/(?!\n)\p{Cc}/u);
  expect((await read('a.docx', content)).notes[0].body).toMatch(/!\[\]\(photos\/\S+\nMap\nx y$/);
});
