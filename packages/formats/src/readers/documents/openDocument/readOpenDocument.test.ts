import { expect, test } from 'vitest';
import { odt } from '../../../testing/documents';
import { read } from '../../../testing/files';

test('an OpenDocument text keeps its title, date, emphasis, lists and footnotes, and no deletion', async () => {
  const styles = `<style:style style:name="T1" style:family="text"><style:text-properties fo:font-weight="bold"/></style:style>
    <text:list-style style:name="L1"><text:list-level-style-number text:level="1" style:num-format="1" style:num-suffix="."/><text:list-level-style-bullet text:level="2"/></text:list-style>`;
  const item = (text, within = '') =>
    `<text:list-item><text:p>${text}</text:p>${within}</text:list-item>`;
  const text = `<text:tracked-changes><text:deletion><text:p>Gone</text:p></text:deletion></text:tracked-changes>
    <text:h text:outline-level="1">Hope</text:h>
    <text:p><text:span text:style-name="T1">Sure</text:span> in Rom 5:5</text:p>
    <text:list text:style-name="L1">${item('Trial', `<text:list>${item('brief')}</text:list>`)}${item('Glory<text:note><text:note-citation>1</text:note-citation><text:note-body><text:p>Aside</text:p></text:note-body></text:note>')}</text:list>`;
  const meta =
    '<office:document-meta><office:meta><meta:creation-date>2011-06-05T23:30:00.120000000</meta:creation-date></office:meta></office:document-meta>';
  expect((await read('a.odt', odt(text, styles, { 'meta.xml': meta }))).notes).toMatchObject([
    {
      title: 'Hope',
      studyDate: '2011-06-05',
      body: '**Sure** in Rom 5:5\n1. Trial\n   - brief\n2. Glory[1]\n\n[1] Aside',
    },
  ]);
});
