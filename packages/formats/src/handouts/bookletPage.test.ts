import { noteReferences, noteSchema } from '@notebook/model';
import { expect, test } from 'vitest';
import { bookletPage } from './bookletPage';
import { noteHandout } from './Handout';

function part(title, body) {
  const note = noteSchema.validate({ id: 'n', title, body }).value;
  const handout = noteHandout(note, '', { language: 'en', webLink: () => 'https://bible.example' });
  return { handout, references: noteReferences(note) };
}

test('a booklet has contents, every part, and an index in Bible order, all as text', () => {
  const page = bookletPage({
    language: 'en',
    title: '<script>Romans',
    byline: '2 parts',
    headings: { contents: 'Contents', index: 'Index' },
    parts: [part('<img>', 'Rom 1:16 and Hab 2:4'), part('Faith', 'Rom 4, Gen 15:6 and Hab 2:4')],
  });
  const words = page.split('<body>')[1].replace(/(<[^>]+>|\s)+/g, ' ');
  expect(page).not.toMatch(/<script|<img/);
  expect(words).toContain('Contents 1. &#60;img&#62; Romans 1:16 2. Faith Romans 4');
  expect(words).toContain('2. Faith Rom 4');
  expect(words).toContain('Index Genesis 15:6 2 Habakkuk 2:4 1 , 2 Romans 1:16 1 Romans 4 2');
});
