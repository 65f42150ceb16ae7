import { listSchema, noteSchema, referenceKey } from '@notebook/model';
import { expect, test } from 'vitest';
import { handoutPage, handoutText, listHandout, noteHandout } from '.';

const john = { bookCode: 'JHN', chapter: 3, verseStart: 16, verseEnd: null };
const context = {
  language: 'es' as const,
  webLink: (reference) => `https://example.org/${referenceKey(reference).replace(' ', '.')}`,
};
const handoutOf = (title: string, body: string) =>
  noteHandout(
    noteSchema.validate({ id: 'n', title, body }).value,
    '2 May · Guest preacher',
    context,
  );

test('a note reads well as a message, with a link for each passage', () => {
  const body =
    '## Read Rom 8:1\n**Free *at* last**, see [this](https://example.org/a)\n- [x] Pray\n  - Daily';
  expect(handoutText(handoutOf('No condemnation', body))).toBe(`*No condemnation*
2 May · Guest preacher

*Read Rom 8:1*
*Free _at_ last*, see this (https://example.org/a)
☑ Pray
  • Daily

Romanos 8:1
https://example.org/ROM.8:1`);
});

test('a list gives its passages in order, with their comments', () => {
  const items = [
    { reference: john, position: 1 },
    { reference: { bookCode: 'PSA', chapter: 23 }, position: 0, note: 'For grief' },
  ];
  const list = listSchema.validate({ id: 'l', name: 'Comfort', items }).value;
  expect(handoutText(listHandout(list, context))).toBe(
    '*Comfort*\n\nSalmo 23\nFor grief\nhttps://example.org/PSA.23\n\nJuan 3:16\nhttps://example.org/JHN.3:16',
  );
});

test('on the printed page, formatting is drawn and markup in the text stays text', () => {
  const body =
    '**Bold** <img src=x onerror=alert(1)> [a](javascript:b) [c](https://example.org/"onclick="d)';
  const page = handoutPage(handoutOf('</title><script>', body));
  expect(page).toContain('<strong>Bold</strong>');
  expect(page).not.toMatch(/<img|<script|href="javascript|"onclick/);
});
