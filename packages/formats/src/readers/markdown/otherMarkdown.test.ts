import { expect, test } from 'vitest';
import { read, zipOf } from '../../testing/files';

const drawing = (labels) =>
  `---\nexcalidraw-plugin: parsed\n---\n# Excalidraw Data\n## Text Elements\n${labels}\n%%\n## Drawing\nN4KA\n%%`;

test.each([
  [
    '% Hope\n% A guest\n% 2019-02-10\n\nText',
    { title: 'Hope', speakers: ['A guest'], studyDate: '2019-02-10', body: 'Text' },
  ],
  ['% Hope\n% 10 Feb 2019\nText', { title: 'Hope', speakers: [], studyDate: '2019-02-10' }],
  [
    'Título: Sal\nTexto: Mt 5\nData: 2020-02-04\n\nA',
    { title: 'Sal', studyDate: '2020-02-04', body: 'Texto: Mt 5\n\nA' },
  ],
  [
    'Preacher: Good morning\nPreacher: Sit',
    { speakers: [], body: 'Preacher: Good morning\nPreacher: Sit' },
  ],
  [
    '[[Rom-08#v28]] [[Bible/1-Cor-13#4]] [[Week-08#v2]]',
    { body: 'Rom 8:28 1 Cor 13:4 Week-08 › v2' },
  ],
  [
    '---\ndate: {{date}}\nat: {{time:HH:mm}} sharp\n---\nA',
    { body: 'A\n\nat: {{time:HH:mm}} sharp\ndate: {{date}}' },
  ],
  [
    '<!-- a #red -->\n<i style="color: #abc">A</i> #1d3557 #fff #dad #ac2',
    { tags: ['dad', 'ac2'] },
  ],
  ['2*3*4 `2*3` https://example.org/1*2', { body: '2\\*3\\*4 `2*3` https://example.org/1*2' }],
  [drawing('Sower ^aB3dE9xQ'), { title: 'a', body: 'Sower' }],
])('%j is read as its writer meant', async (text, note) => {
  expect((await read('a.md', text)).notes).toMatchObject([note]);
});

test('a drawing is listed, with words or without', async () => {
  expect((await read('a.md', drawing('Sower'))).skipped).toEqual(['embedded: a.md']);
  expect(await read('a.md', drawing(''))).toEqual({ notes: [], skipped: ['not-writing: a.md'] });
});

test("a repository's own files are no notes", async () => {
  const files = { Hope: 'A', '.gitignore': 'out/', '.github/a.md': 'A', Makefile: 'all:' };
  expect(await read('a.zip', zipOf(files))).toMatchObject({
    notes: [{ title: 'Hope' }],
    skipped: ['attachment: Makefile'],
  });
});
