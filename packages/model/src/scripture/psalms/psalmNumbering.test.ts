import { describe, expect, it } from 'vitest';
import { bibleLink, findBibleApp } from '../../bibleApps';
import {
  findReferences,
  NoteScanner,
  parseReferenceKey,
  readPassage,
  referenceKey,
  referenceLabel,
  versesIn,
} from '..';

const keysIn = (text, psalms) =>
  findReferences(text, 'es', psalms)
    .map(({ reference }) => referenceKey(reference))
    .join('; ');

describe('the Greek numbering', () => {
  it.each([
    ['Sal 95', 'PSA 96'],
    ['Sal 8, 2', 'PSA 8:1'],
    ['Sal 50, 3-4. 12-13', 'PSA 51:1-2; PSA 51:10-11'],
    ['Sal 118, 105', 'PSA 119:105'],
    ['Sal 118,105', 'PSA 119:105'],
    ['Sal 21, 23', 'PSA 22:22'],
    ['Sal 22(23)', 'PSA 23'],
    ['Sal 51 (50), 12', 'PSA 51:10'],
    ['Salmos 22(23) y 90(91)', 'PSA 23; PSA 91'],
    ['Sal 9', 'PSA 9-10'],
    ['Sal 9, 22-23', 'PSA 10:1-2'],
    ['Sal 12, 6', 'PSA 13:5-6'],
    ['Sal 113', 'PSA 114-115'],
    ['Sal 113B, 1-2. 15-16', 'PSA 115:1-2; PSA 115:15-16'],
    ['Sal 113B(115),3-4', 'PSA 115:3-4'],
    ['Sal 114', 'PSA 116:1-9'],
    ['Sal 114(116), 1-2', 'PSA 116:1-2'],
    ['Sal 115', 'PSA 116:10-19'],
    ['Sal 115, 12-13', 'PSA 116:12-13'],
    ['Sal 115, 3-4', 'PSA 116:12-13'],
    ['Sal 146', 'PSA 147:1-11'],
    ['Sal 147', 'PSA 147:12-20'],
    ['Sal 150; Jn 3, 16', 'PSA 150; JHN 3:16'],
    ['el versículo 12 del Salmo 50', 'PSA 51:10'],
    ['Salmo 50\nEn el v. 21 termina', 'PSA 51; PSA 51:19'],
    ['Salmo 113\nEn el v. 9 cambia', 'PSA 114-115; PSA 115:1'],
  ])('reads %j as %s', (text, keys) => {
    expect(keysIn(text, 'greek')).toBe(keys);
  });

  it('shows both numbers', () => {
    const label = (key) => referenceLabel(parseReferenceKey(`PSA ${key}`), 'es', 'greek');
    expect(['96', '51:10', '1', '116', '23-25', '114-115'].map(label)).toEqual([
      'Salmo 95(96)',
      'Salmo 50(51):12',
      'Salmo 1',
      'Salmo 114–115(116)',
      'Salmos 22(23)–24(25)',
      'Salmos 113(114–115)',
    ]);
  });

  it('still says that there is no Psalm 151', () => {
    expect(readPassage('sal 151', 'es', 'greek')).toMatchObject({ problem: 'no-such-chapter' });
  });
});

it.each(['greek', 'hebrew-titles'])(
  'every psalm and verse reads back from its %s label',
  (psalms) => {
    const keys = [];
    for (let psalm = 1; psalm <= 150; psalm++) {
      keys.push(`PSA ${psalm}`);
      if (psalm < 150) keys.push(`PSA ${psalm}-${psalm + 1}`, `PSA ${psalm}:2-${psalm + 1}:1`);
      for (let verse = 1; verse <= versesIn('PSA', psalm); verse++)
        keys.push(`PSA ${psalm}:${verse}`);
    }
    const changed = keys.filter(
      (key) => keysIn(referenceLabel(parseReferenceKey(key), 'es', psalms), psalms) !== key,
    );
    // These two are one verse there.
    expect(changed).toEqual(['PSA 13:5', 'PSA 13:6']);
  },
);

it('a note without a numbering is Hebrew, and is read anew when it gets one', () => {
  const scanner = new NoteScanner();
  const note = { title: 'Salmo 95', body: '', language: 'es' };
  expect(scanner.scan(note)[0][0].reference.chapter).toBe(95);
  expect(scanner.scan({ ...note, psalmNumbering: 'greek' })[0][0].reference.chapter).toBe(96);
});

it.each([
  ['bible-com', '149', 'PSA 51:10', /PSA.51.10$/],
  ['bible-com', '463', 'PSA 51:10', /PSA.51.12$/],
  ['bible-com', '4542', 'PSA 51:10', /PSA.50.12$/],
  ['bible-com', '4542', 'PSA 23', /PSA.22$/],
  ['bible-com', '4542', 'PSA 115', /PSA.113.9-26$/],
  ['bible-com', '4542', 'PSA 116', /PSA.114$/],
  ['youversion', '4542', 'PSA 23', /PSA.22$/],
  ['youversion', '129', 'PSA 23', /PSA.23$/],
  ['usccb', null, 'PSA 51:10', /51\?12$/],
  ['biblia-catolica', null, 'PSA 96', /\/95\/$/],
])('%s in translation %s opens %s by its own numbers', (app, translationId, key, link) => {
  const reader = { language: 'pt', canonSize: 73, translationId };
  expect(bibleLink(findBibleApp(app), parseReferenceKey(key), reader)).toMatch(link);
});
