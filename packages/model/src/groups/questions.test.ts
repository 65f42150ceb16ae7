import fc from 'fast-check';
import { expect, test } from 'vitest';
import { askedQuestionSchema } from '../notes/askedQuestion';
import { questionFinder, questionsIn } from './questions';

const numbered = (lines) => lines.map((line, at) => `${at + 1}. ${line}`).join('\n');
const trial = 'What trial are you facing now?';
const verse5 = 'What does v. 5 promise?';
const verse12 = 'What does v. 12 promise?';
const god = 'What does this passage teach about God?';
const people = 'What does this passage teach about people?';

/** For each question before, its place among those after, or -1. */
function places(before, after) {
  const now = questionsIn(after);
  return questionsIn(before).map(({ asked }) => now.indexOf(questionFinder(now)(asked)));
}

test('questions are the numbered lines that have words, without their marks', () => {
  const body = '# Week 3\n1. **Why** wait?\n- a hint\n2. \n3) ¿Qué harás?\r\n';
  expect(questionsIn(body).map(({ start, asked }) => [start, asked.text])).toEqual([
    [9, 'Why wait?'],
    [39, '¿Qué harás?'],
  ]);
});

test.each([
  ['a typo is mended', ['What trail are you facing now?', verse5], [verse5, trial], [1, 0]],
  [
    'words are added',
    [trial],
    [verse5, 'What trial are you facing now, and how can we pray?'],
    [1],
  ],
  ['accents are added', ['Que provacao voce vive?'], ['Que provação você vive?'], [0]],
  ['another takes its place', [trial, verse5], ['Who has helped you this week?', verse5], [-1, 1]],
  ['it asks about another verse', [verse5], [verse12], [-1]],
  ['a look-alike remains', [god, people], [people], [-1, 0]],
  [
    'a look-alike remains, edited',
    [god, people],
    ['What does this passage teach us about people?'],
    [-1, 0],
  ],
  ['a look-alike is added', [god], [people, god], [1]],
])('an answer stays with its own question when %s', (_, before, after, expected) => {
  expect(places(numbered(before), numbered(after))).toEqual(expected);
});

test('questions with the same words are told apart by what they stand under', () => {
  const [john, luke] = ['John 3', 'Luke 15'].map(
    (name) => `## ${name}\n${numbered([god, people])}\n`,
  );
  expect(places(john + luke, luke + john)).toEqual([2, 3, 0, 1]);
  expect(places(john + luke, luke)).toEqual([-1, -1, 0, 1]);
  expect(
    places(numbered([trial, 'Why?', god, 'Why?']), numbered([god, 'Why?', trial, 'Why?'])),
  ).toEqual([2, 3, 0, 1]);
  expect(places(numbered([trial, 'Why?', god, 'Why?']), numbered([god, 'Why?']))[1]).toBe(-1);
});

test('no reordering, removal or addition moves an answer', () => {
  const pool = [trial, verse5, verse12, god, people, 'Why?', 'Who is your neighbour?'];
  const moves = fc.property(fc.shuffledSubarray([...pool, 'How will you obey?']), (after) => {
    expect(places(numbered(pool), numbered(after))).toEqual(pool.map((one) => after.indexOf(one)));
  });
  fc.assert(moves, { seed: 1 });
});

test('a huge list gives fifty questions that the server accepts', () => {
  const questions = questionsIn(
    numbered(Array.from({ length: 80 }, (_, at) => `${at} ${'🙏'.repeat(400)}`)),
  );
  expect(questions).toHaveLength(50);
  for (const { asked } of questions)
    expect(askedQuestionSchema.validate(asked)).toEqual({ value: asked });
});
