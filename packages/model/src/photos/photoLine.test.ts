import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findReferences } from '../scripture';
import { languages } from '../text';
import { jpegSize } from './jpegSize';
import { photoIdsIn, photoLinesIn, readPhotoLine, replacePhotoIds, writePhotoLine } from '.';
import { jpegOf } from './testing/jpegOf';

const slide = { id: 'ef4a01', width: 2048, height: 1536 };
const line = writePhotoLine(slide);

test('a photo is a Markdown image with a relative path', () => {
  expect(writePhotoLine(slide, ' The [first]\nslide ')).toBe(
    '![The \\[first\\] slide](photos/ef4a01.jpg#2048x1536)',
  );
});

test('any caption is read back, and cannot name another file', () => {
  const pieces = fc.constantFrom('a', ' b', '\\', '[', ']', '(', ')', '`', '<', '*', 'é');
  const captions = fc.array(pieces).map((chosen) => chosen.join('').trim());
  fc.assert(
    fc.property(captions, (caption) => {
      expect(readPhotoLine(writePhotoLine(slide, caption))).toEqual({ ...slide, caption });
    }),
    { seed: 1 },
  );
});

test('a photo among words is no photo line, but still names its file', () => {
  const text = `See ${line}\n${writePhotoLine({ ...slide, id: 'b' }, 'Map')}\n${line} `;
  expect(photoLinesIn(text).map(({ id, start, end }) => [id, text.slice(start, end)])).toEqual([
    ['b', '![Map](photos/b.jpg#2048x1536)'],
    ['ef4a01', `${line} `],
  ]);
  expect(photoIdsIn(text)).toEqual(['ef4a01', 'b']);
  expect(photoIdsIn(replacePhotoIds(text, (id) => `${id}2`))).toEqual(['ef4a012', 'b2']);
});

test('other pictures and paths are not photos', () => {
  const others = ['photos/beach.jpg', 'photos/../a.jpg#1x1', 'https://a.b/photos/a.jpg#1x1'];
  for (const path of others) expect(photoIdsIn(`![](${path})`)).toEqual([]);
});

test('the scanner reads the caption, and nothing in an id or a size', () => {
  const parts = fc.constantFrom('ef', 'ec', 'ac', 'de', 'da', 'ed', 'ca', '1', '2', '3', '16');
  const ids = fc.array(parts, { minLength: 1, maxLength: 12 }).map((chosen) => chosen.join(''));
  const sides = fc.integer({ min: 1, max: 2048 });
  const captions = fc.constantFrom('', 'John', 'Salmo', 'Romans 8');
  fc.assert(
    fc.property(ids, sides, sides, captions, (id, width, height, caption) => {
      for (const language of languages) {
        const found = findReferences(writePhotoLine({ id, width, height }, caption), language);
        expect(found).toHaveLength(findReferences(caption, language).length);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a JPEG is known by its segments, not by its first bytes alone', () => {
  expect(jpegSize(jpegOf(640, 480))).toEqual({ width: 640, height: 480 });
  const page = [0xff, 0xd8, 0xff, ...new TextEncoder().encode('<script>alert(1)</script>')];
  for (const bytes of [[], page, jpegOf().slice(0, 12), jpegOf(0, 5)]) {
    expect(jpegSize(Uint8Array.from(bytes))).toBeUndefined();
  }
});
