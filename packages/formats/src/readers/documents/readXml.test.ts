import { expect, test } from 'vitest';
import { elementsIn, readXml, textIn } from './readXml';

async function* inPieces(xml: string, length: number) {
  for (let at = 0; at < xml.length; at += length) yield xml.slice(at, at + length);
}

const outline = (element) => [
  element.name,
  element.attributes,
  textIn(element),
  ...elementsIn(element).map(outline),
];

test('XML reads the same wherever its pieces end', async () => {
  const xml = `<?xml version="1.0"?><!DOCTYPE a [<!ENTITY own "x">]><w:a\n w:b = '1>"0"' c="&#x1F642;&#0;"
    >Faith &amp;lt; &#233;&own;<!-- <w:i/> --><![CDATA[<b>&amp;]]><w:rPr><w:sz w:val="2"/><w:b /></w:rPr></w:a >`;
  for (let length = 1; length <= xml.length; length++) {
    expect(outline(await readXml(inPieces(xml, length)))).toEqual([
      'a',
      { b: '1>"0"', c: '🙂\ufffd' },
      'Faith &lt; é&own;<b>&amp;',
      ['rPr', {}, '', ['b', {}, '']],
    ]);
  }
});

test.each(['', 'words', '<a>', '</a>', '<a><b></a></b>', '<a>1 < 2</a>', '<a b="1></a>'])(
  '%j is damaged, and not read in part',
  async (xml) => {
    await expect(readXml(inPieces(xml, 3))).rejects.toMatchObject({ reason: 'damaged' });
  },
);
