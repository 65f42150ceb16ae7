import { expect, test } from 'vitest';
import { enmlToMarkdown } from './enmlToMarkdown';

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
  ['preformatted text', '<pre>A\n  B</pre><hr/>C', 'A\n  B\n\n---\n\nC'],
])('it keeps %s', (_, html, markdown) => {
  expect(enmlToMarkdown(`<en-note>${html}</en-note>`).markdown).toBe(markdown);
});
