import { expect, test } from 'vitest';
import { htmlToMarkdown } from './htmlToMarkdown';
import { markdownToHtml } from './markdownToHtml';

test.each([
  [
    'lines and gaps',
    '<div>One</div><div>Two<br/></div><div><br/></div><p>Three</p>',
    'One\nTwo\n\nThree',
  ],
  ['entities', '<div>Gra&ccedil;a&nbsp;&amp; paz &lt;3</div>', 'Graça & paz <3'],
  [
    'emphasis',
    '<b>Grace <i>alone </i></b>and <span style="font-weight: 700">faith</span>',
    '**Grace *alone*** and **faith**',
  ],
  ['emphasis over lines', '<i><div>One</div><div>Two</div></i>', '*One*\n*Two*'],
  [
    'headings and quotes',
    '<h2>Hope</h2><blockquote><div>Wait</div><div>well</div></blockquote>',
    '## Hope\n\n> Wait\n> well',
  ],
  [
    'nested lists',
    '<ol><li>Law<ul><li>Given</li></ul></li><li><p>Grace</p></li></ol>',
    '1. Law\n   - Given\n2. Grace',
  ],
  [
    'old checklists',
    '<div><en-todo checked="true"/>Pray</div><ul><li><en-todo/>Call</li></ul>',
    '- [x] Pray\n\n- [ ] Call',
  ],
  [
    'new checklists',
    '<ul style="--en-todo:true;"><li style="--en-checked:true;"><div> Read</div></li><ul style="--en-todo:true;"><li style="--en-checked:false;"><div>Again</div></li></ul></ul>',
    '- [x] Read\n  - [ ] Again',
  ],
  [
    'web links',
    '<a href="https://example.org/a (1)">Site</a>',
    '[Site](https://example.org/a%20%281%29)',
  ],
  [
    'other links',
    '<a href="evernote:///view/1">Last week</a> <a href="javascript:x()">x</a>',
    'Last week x',
  ],
  [
    'tables',
    '<table><tr><td><div>Law</div></td><td><div>Grace</div></td></tr><tr><td>Works</td><td>Faith</td></tr></table>',
    'Law | Grace\nWorks | Faith',
  ],
  [
    'a table around paragraphs',
    '<table><tr><td><div>One</div><div>Two</div></td></tr></table>',
    'One\nTwo',
  ],
  [
    'numbers past an item that only holds a list',
    '<ol><li>A</li><li>B</li><li><ol><li>b</li></ol></li><li>C</li></ol>',
    '1. A\n2. B\n   1. b\n3. C',
  ],
  [
    'indented outlines',
    '<div>I</div><div style="padding-left:40px">A</div><div style="margin-left:72pt"><b>a</b></div>',
    'I\n\u2003\u2003A\n\u2003\u2003\u2003\u2003**a**',
  ],
  [
    'raised numbers',
    'Psalm 11<sup>9</sup>, 2<sup>nd</sup>: <span style="vertical-align:super">16</span>For',
    'Psalm 11⁹, 2nd: ¹⁶For',
  ],
  ['sums', '<div>7*7*10 is *many*</div>', '7\\*7\\*10 is *many*'],
  ['preformatted text', '<pre>A\n  B</pre><hr/>C', 'A\n  B\n\n---\n\nC'],
])("it keeps Evernote's %s", (_, html, markdown) => {
  expect(htmlToMarkdown(`<en-note>${html}</en-note>`).markdown).toBe(markdown);
});

const wordItem = (level, marker, words) =>
  `<p class=MsoListParagraph style='text-indent:-18.0pt;mso-list:l0 level${level} lfo1'><![if !supportLists]><span><span style='mso-list:Ignore'>${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp; </span></span></span><![endif]>${words}<o:p></o:p></p>\n`;
const docsSpan = (css, words) =>
  `<span style="background-color:transparent;font-weight:400;font-style:normal;${css}">${words}</span>`;
const docsLine = (spans) => `<p dir="ltr" style="margin-top:0pt;margin-bottom:0pt;">${spans}</p>`;

test.each([
  [
    'Word',
    `<style>p {}</style><h1>Hope</h1><p class=MsoNormal><b style='mso-bidi-font-weight:normal'>Note:</b>by\n<span style='background:yellow;mso-highlight:yellow'>grace</span></p>` +
      wordItem(1, '1.', 'Law') +
      wordItem(2, 'o', 'Given') +
      wordItem(2, 'b)', 'Kept') +
      wordItem(1, '2', '<i>Grace</i>'),
    '# Hope\n\n**Note**:by ==grace==\n\n1. Law\n   - Given\n   - b) Kept\n2. *Grace*',
  ],
  [
    'Google Docs',
    `<b style="font-weight:normal;" id="docs-internal-guid-1"><h2>${docsSpan('font-weight:700', 'Hope')}</h2>` +
      docsLine(docsSpan('', 'By ') + docsSpan('font-weight:700', 'grace')) +
      docsLine(docsSpan('background-color:#ffff00', 'alone')) +
      `<ul style="margin-top:0;margin-bottom:0;"><li role="checkbox" aria-checked="true" style="list-style-type:none">${docsLine(docsSpan('text-decoration:line-through', 'Pray'))}</li></ul></b>`,
    '## Hope\n\nBy **grace**\n==alone==\n- [x] Pray',
  ],
  [
    'Word Online',
    '<p role="heading" aria-level="2">Hope</p><ol start="1" style="margin: 0px;"><li data-aria-level="1"><p>Law</p></li></ol><ul style="margin: 0px;"><li data-aria-level="2"><p>Given</p></li></ul>',
    '## Hope\n\n1. Law\n   - Given',
  ],
  [
    'a web page',
    '<span style="background-color: rgb(255, 255, 255)">2*3*4 is <mark>not</mark> <a href="https://a.org">https://a.org</a></span><script>x()</script><ul><li><input type="checkbox" checked> Read</li></ul>',
    '2\\*3\\*4 is ==not== https://a.org\n\n- [x] Read',
  ],
  [
    "Evernote's nested lists",
    '<ol><li>Law</li><li style="list-style:none"><ul><li>Given</li></ul></li><li>Grace</li></ol>',
    '1. Law\n   - Given\n2. Grace',
  ],
])('it reads what %s writes', (_, html, markdown) => {
  expect(htmlToMarkdown(html).markdown).toBe(markdown);
});

test('a note that was copied out reads back the same, and its text stays text', () => {
  const note =
    '## Hope\n\nBy **grace** ==alone== <script>\n\n3. Law\n   - *Given*\n4. [Grace](https://a.org)\n\n> Wait';
  expect(markdownToHtml(note)).not.toContain('<script');
  expect(htmlToMarkdown(markdownToHtml(note)).markdown).toBe(note);
  expect(markdownToHtml('by **grace**')).toBe('by <strong>grace</strong>');
});
