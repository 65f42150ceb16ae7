import fc from 'fast-check';
import { expect, it } from 'vitest';
import { linkedNoteIds, linkToNote, parseMarkdown, plainText, withoutNoteLinks } from '.';
import { scanNote } from '../scripture';
import { Typist } from './editing/testing/Typist';

const link =
  (title = 'No condemnation') =>
  (text, selection) =>
    linkToNote(text, selection, { id: 'n1', title });

it.each([
  ['Reread', 'Reread|', 'Reread [No condemnation](notes/n1.md) x'],
  ['- See [[no con.', 'See [[no con|.', '- See [No condemnation](notes/n1.md)x.'],
  ['As I **said** then', 'As |I said| then', 'As [I **said**](notes/n1.md)**x** then'],
  ['One\nTwo', 'O|ne\nTwo|', 'One\nTwo [No condemnation](notes/n1.md) x'],
  ['---', '|', '---\n[No condemnation](notes/n1.md) x'],
])('links in %j, and the next letter is no part of the link', (text, marked, expected) => {
  const typist = Typist.at(text, marked);
  typist.run(link());
  expect(typist.type('x').text).toBe(expected);
});

it('shows any title as it is, and leaves only that when the link is taken out', () => {
  const titles = fc.string({ unit: fc.constantFrom(...'ab []()*_!<`#é'), minLength: 1 });
  fc.assert(
    fc.property(titles, (title) => {
      const words = `T${title}`.replace(/\s+/g, ' ').trim();
      const typist = Typist.at('See [this]', 'See [this]|');
      typist.run(link(words));
      expect(typist.shown).toBe(`See [this] ${words} `);
      expect(linkedNoteIds(typist.text)).toEqual(['n1']);
      expect(plainText(withoutNoteLinks(typist.text)).trim()).toBe(`See [this] ${words}`);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('leaves no id behind, whatever became of the link', () => {
  const text =
    '[a [b] c](notes/n1.md) `[d](notes/n2.md)` e](notes/n3.md) [f](https://a.org/notes/g.md)';
  expect(withoutNoteLinks(text)).toBe('a [b] c `d` e [f](https://a.org/notes/g.md)');
});

it('reads a passage in the words of a link, and none in its id', () => {
  const body = '[Romans 8](notes/ef4a1c2e-ac12-4da3-9ec1-de12ac3ed4ef.md)';
  const found = scanNote({ title: '', body, language: 'en' }).flat();
  expect(found.map(({ reference }) => reference.bookCode)).toEqual(['ROM']);
  expect(parseMarkdown(body)[0].runs).toMatchObject([
    { text: 'Romans 8', noteId: linkedNoteIds(body)[0] },
  ]);
});
