import { noteLimits, referenceKey } from '@notebook/model';
import { expect, test } from 'vitest';
import { fitNote } from './fitNote';
import { readDate } from './readDate';
import { sourceNote, type SourceNote } from './SourceNote';

const now = Date.parse('2026-06-01T12:00:00Z');
const fit = (fields: Partial<SourceNote>, language = 'en' as 'en' | 'pt') =>
  fitNote(sourceNote(fields), language, now);

test('an overlong body continues in further notes, with nothing lost', () => {
  const body = 'A line of the sermon 🙏\n'.repeat(10_000);
  const parts = fit({ title: 'Romans', body, tags: ['Series'] });
  expect(parts.map((part) => part.title)).toEqual(['Romans', 'Romans (2)', 'Romans (3)']);
  expect(parts.map((part) => part.body).join('')).toBe(body);
  expect(new Set(parts.map((part) => part.id)).size).toBe(3);
  expect(parts[2].tags).toEqual(['Series']);
});

test('an overlong title continues in the body', () => {
  const title = 'word '.repeat(60) + 'end';
  const [note] = fit({ title, body: 'Body' });
  expect(note.title.length).toBeLessThanOrEqual(noteLimits.title);
  expect(note.title + note.body).toBe(`${title}\nBody`);
});

test('a name or a passage that its field cannot hold is written in the body', () => {
  const tag = 'The Sunday evening series on the letters of Paul';
  const [note] = fit({
    body: 'Body',
    tags: [tag, 'Grace', 'grace'],
    passages: ['Rom 8:1', 'page 12'],
  });
  expect(note.tags).toEqual(['The Sunday evening series on the…', 'Grace']);
  expect(note.references.map(referenceKey)).toEqual(['ROM 8:1']);
  expect(note.body).toBe(`Body\n\npage 12\n${tag}`);
});

test('the language changes what a passage means, but not which note it is', () => {
  const [english, portuguese] = (['en', 'pt'] as const).map(
    (language) => fit({ title: 'Fish', passages: ['Jn 2:1'] }, language)[0],
  );
  expect([english, portuguese].map((note) => note.references[0].bookCode)).toEqual(['JHN', 'JON']);
  expect(portuguese.id).toBe(english.id);
});

test('a note dated in the future keeps its date without sticking to the top', () => {
  const [note] = fit({ title: 'Advent', studied: readDate('2026-11-29') });
  expect(note).toMatchObject({ studyDate: '2026-11-29', updatedAt: '2026-06-01T12:00:00.000Z' });
});
