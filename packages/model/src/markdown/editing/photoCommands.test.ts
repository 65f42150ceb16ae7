import { describe, expect, test } from 'vitest';
import { writePhotoLine } from '../../photos';
import { photoIdsInPair, withPhotosBlanked } from '../photoWords';
import { plainExcerpt, plainPair, plainText } from '../plainText';
import { copyMarkdown } from './clipping';
import { toggleEmphasis } from './emphasisCommands';
import { toggleLines, toggleQuote } from './lineCommands';
import { insertPhoto } from './photoCommands';
import { Typist } from './testing/Typist';

const lineOf = (id, caption?) => writePhotoLine({ id, width: 4, height: 3 }, caption);
const P = lineOf('slide', 'Three *groans*');

test.each([
  ['', '|', `${P}\nx`],
  ['Grace', 'Grace|', `Grace\n${P}\nx`],
  ['- a\n- ', 'a\n|', `- a\n${P}\nx`],
  ['## Hope', '|Hope', `${P}\n## xHope`],
  ['**by grace**', 'by |grace', `**by** \n${P}\n**xgrace**`],
  [P, '|', `${P}\n${P}\nx`],
])(
  'a photo put into %j at %j has a line to itself, and typing goes on below',
  (text, at, after) => {
    const typist = Typist.at(text, at);
    typist.run((now, { end }) => insertPhoto(now, end, P));
    expect(typist.type('x').text).toBe(after);
  },
);

describe('a photo is one unit', () => {
  const text = `a\n${P}\nb`;

  test.each([
    ['a\n|\nb', 'x', `a\n${P}\nx\nb`],
    ['a\n|\nb', '\nx', `a\n${P}\nx\nb`],
    ['a\n|\nb', '\b', 'a\n\nb'],
    ['a\n\n|b', '\b', 'a\nb'],
    ['a|\n\n|b', '\b', 'ab'],
  ])('at %j, for the keys %j', (at, keys, after) => {
    expect(Typist.at(text, at).type(keys).text).toBe(after);
  });

  test('which no style changes, and which is copied whole', () => {
    for (const command of [toggleLines('bullet'), toggleQuote, toggleEmphasis('bold')]) {
      for (const at of ['a\n|\nb', '|a\n\nb|']) {
        const typist = Typist.at(text, at);
        typist.run(command);
        expect(typist.text.split('\n')[1]).toBe(P);
      }
    }
    expect(copyMarkdown(text, { start: 0, end: text.length })).toBe(text);
  });
});

test('plain text, excerpts, search and comparisons never hold its address', () => {
  const text = `${P}\nGrace`;
  expect(plainText(text)).toBe('📷 Three *groans*\nGrace');
  expect(plainExcerpt(text)).toBe('Grace');
  expect(withPhotosBlanked(text)).toBe(`${'  Three *groans*'.padEnd(P.length)}\nGrace`);
  const pair = [lineOf('one'), lineOf('two')] as const;
  expect(plainPair(...pair)).toEqual(['📷 1', '📷 2']);
  expect(photoIdsInPair('📷 2', ...pair)).toEqual(['two']);
});
