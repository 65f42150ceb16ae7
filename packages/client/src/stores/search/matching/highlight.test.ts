import { expect, test } from 'vitest';
import { matchesIn, snippetOf } from './highlight';
import { parseQuery } from './query';

const noteOf = (body) => ({ title: 'Romans 8', body, language: 'en' });

const snippet = (body, search) =>
  snippetOf(noteOf(body), parseQuery(search, 'en'))
    ?.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('')
    .replaceAll('][', '');

test.each([
  [
    '## Title\n\nUma longa frase que só bem no fim chega à **Oração** (e custa $5).',
    'oracao $5',
    '…bem no fim chega à [Oração] (e custa [$5]).',
  ],
  [
    'First\n==The whole creation has been groaning until now==, says **Paul**.',
    'until',
    '…has been groaning [until] now, says Paul.',
  ],
  ['- By **grace**\u00a0alone, he said', '"grace alone"', 'By [grace\u00a0alone], he said'],
  [
    '# Gen 3:17\nIt began in Gen 3:17, in a garden.',
    'Genesis 3',
    'It began in [Gen 3:17], in a garden.',
  ],
  ['Opening\nBirth pains, says verse 22.', 'Rom 8:22', 'Birth pains, says [verse 22].'],
  ['The father runs (Lk 15:20).', 'prodigal son', 'The father runs ([Lk 15:20]).'],
  ['The reason\nThe prodigal son returns', 'the prodigal son', '[The prodigal son] returns'],
  ['Nothing of it here', 'Rom 8', undefined],
])('the snippet of %j for %j is %j', (body, search, expected) => {
  expect(snippet(body, search)).toBe(expected);
});

test('the matches are the words and the citations, in the order of the text', () => {
  const body = 'See v. 28: *grace* alone.\nJohn 3:16 and Rom 8:1, by Grace Alone';
  const matches = matchesIn(noteOf(body), parseQuery('"grace alone" Rom 8', 'en'));
  expect(matches.ranges.map(({ start, end }) => body.slice(start, end))).toEqual([
    'v. 28',
    'grace* alone',
    'Rom 8:1',
    'Grace Alone',
  ]);
});
