import { expect, test } from 'vitest';
import { read, zipOf } from '../../../testing/files';

test('a page from Google Docs keeps the emphasis in its classes, its real links and its picture', async () => {
  const page = `<html><head><style>.c1{color:#000;font-weight:700}</style></head><body><p class="title">Hope</p>
    <p><span class="c1">Sure</span> <a href="https://www.google.com/url?q=https://example.org/a&amp;sa=D">map</a></p>
    <script>alert(1)</script><img src="images/image1.png"></body></html>`;
  const zip = zipOf({ 'Doc.html': page, 'images/image1.png': Uint8Array.of(0x89) });
  expect(await read('Doc.zip', zip)).toMatchObject({
    notes: [
      {
        title: 'Hope',
        body: expect.stringMatching(
          /^\*\*Sure\*\* \[map\]\(https:\/\/example.org\/a\)\n\n!\[\]\(photos\/\S+$/,
        ),
      },
    ],
    skipped: [],
  });
});

test('a page from Word is read in the encoding that it states', async () => {
  const page = '<html><meta content="text/html; charset=windows-1252"><p>Oração';
  expect((await read('Fé.htm', Buffer.from(page, 'latin1'))).notes).toMatchObject([
    { title: 'Fé', body: 'Oração' },
  ]);
});
