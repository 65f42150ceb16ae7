import { expect, it } from 'vitest';
import { parseMarkdown } from './parseMarkdown';
import { plainExcerpt } from './plainText';

it('reads words between pairs of equals signs as a highlight', () => {
  expect(parseMarkdown('by ==**grace** alone==.')[0]!.runs).toEqual([
    { text: 'by ' },
    { text: 'grace', bold: true, highlight: true },
    { text: ' alone', highlight: true },
    { text: '.' },
  ]);
  expect(plainExcerpt('by ==grace==')).toBe('by grace');
});

it.each(['law ==> sin <== flesh', 'a == b == c', '=== Notes ===', 'x==y'])(
  'leaves %j as it was typed',
  (line) => expect(parseMarkdown(line)[0]!.runs).toEqual([{ text: line }]),
);
