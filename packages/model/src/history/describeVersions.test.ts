import { expect, test } from 'vitest';
import { timestampOf } from '../calendar';
import { compareTexts } from './compareTexts';
import { describeVersions } from './describeVersions';
import { restyledLines } from './restyledLines';

const paragraph =
  'In the first place Paul tells the church at Rome that we recieve grace freely and without any work of our own at all.';

const shown = (before, after) =>
  compareTexts(before, after).map(({ kind, words, lines }) => [
    kind,
    lines ?? words.map(({ text, isChanged }) => (isChanged ? `[${text.trim()}] ` : text)).join(''),
  ]);

test('a corrected word is shown with a few words around it, not its paragraph', () => {
  expect(shown(`Top\n${paragraph}`, `Top\n${paragraph.replace('recieve', 'receive')}`)).toEqual([
    ['same', ['Top']],
    ['removed', '… church at Rome that we [recieve] grace freely and without any … '],
    ['added', '… church at Rome that we [receive] grace freely and without any … '],
  ]);
});

test('words that were only added show nothing as removed', () => {
  expect(shown(paragraph, `${paragraph} Amen to that.`)).toEqual([
    ['added', '… of our own at all. [Amen to that.] '],
  ]);
});

test('a rewritten line, and one that only has other spacing, are shown whole', () => {
  expect(shown('Why the valley?', 'In the shadow')).toEqual([
    ['removed', '[Why the valley?] '],
    ['added', '[In the shadow] '],
  ]);
  expect(shown('a b', 'a  b').map(([kind]) => kind)).toEqual(['removed', 'added']);
});

test('each version says what sets it apart, and a merge’s two are compared with each other', () => {
  const version = (reason, at, body) => ({ reason, updatedAt: timestampOf(at), title: '', body });
  const described = describeVersions(
    [
      version('deletion', 9000, 'We receive grace and peace. Jesus wept.'),
      version('merge', 5001, 'We receive grace and peace.'),
      version('merge', 5000, 'We receive grace'),
      version('merge', 1000, 'We recieve grace'),
    ],
    { title: '', body: 'We receive grace and peace.' },
  );
  expect(described.map(({ side, difference }) => [side, difference])).toEqual([
    [undefined, { kind: 'with', words: 'Jesus wept.' }],
    [1, { kind: 'with', words: 'and peace.' }],
    [2, { kind: 'without', words: 'and peace.' }],
    [undefined, { kind: 'with', words: 'recieve' }],
  ]);
});

test('no mark is quoted, and a line that only looks different is told apart', () => {
  const version = (body) => ({ reason: 'sitting', updatedAt: timestampOf(0), title: '', body });
  const [restyled, longer] = describeVersions(
    [version('By **grace**'), version('By grace\n## Not by ==works==')],
    { title: '', body: 'By ==grace==' },
  );
  expect(restyled.difference).toBeUndefined();
  expect(longer.difference).toEqual({ kind: 'with', words: 'Not by works' });
  expect(restyledLines('Hope\nOld\nBy grace\nAmen', '## Hope\nBy **grace**\nAmen')).toEqual([
    ['Hope', '## Hope'],
    ['By grace', 'By **grace**'],
  ]);
});
