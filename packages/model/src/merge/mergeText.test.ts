import fc from 'fast-check';
import { expect, test } from 'vitest';
import { diffLines } from './diffLines';
import { mergeText } from './mergeText';

const lines = (text) => text?.replaceAll('|', '\n');

test.each([
  ['edits to different lines', 'a|b|c', 'A|b|c', 'a|b|C', 'A|b|C'],
  ['edits to neighbouring lines, in their order', 'a|b', 'A|b', 'a|B', 'A|B'],
  ['a deletion beside an addition', 'a|b|c', 'a|c', 'a|b|c|d', 'a|c|d'],
  ['an edit of a line that the other side deleted', 'a|b', 'a|B', 'a', 'a|B'],
  [
    'two edits to one line as two lines',
    'John 3:1',
    'John 3:17',
    'John 3:18',
    'John 3:18|John 3:17',
  ],
  ['the same new line once', 'a', 'a|x|l', 'a|x|r', 'a|x|r|l'],
  ['the same replacement of different lines once', 'a|b|c', 'x', 'a|x', 'x'],
  ["each writer's paragraphs together", 'a', 'a||l||m', 'a||r||s', 'a||r||s|l||m'],
  ['both sides where there is no base', undefined, 'a|l|z', 'a|r|z', 'a|r|l|z'],
  ['two first lines of an empty note', '', 'l', 'r', 'r|l'],
])('keeps %s', (_what, ...texts) => {
  const [base, local, remote, merged] = texts.map(lines);
  expect(mergeText({ base, local, remote })).toBe(merged);
});

const alike = fc.array(fc.constantFrom('', 'Amen', '- item', 'x'), { maxLength: 300, size: 'max' });
const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3)), { maxLength: 12 });

function edited(base, changes, side) {
  const result = [...base];
  changes.forEach(([at, removed], count) =>
    result.splice(at % (result.length + 1), removed, `${side}${count}`),
  );
  return result;
}

test('keeps every new line of either side, once and in order', () => {
  const property = fc.property(alike, edits, edits, (base, ours, theirs) => {
    const sides = { L: edited(base, ours, 'L'), R: edited(base, theirs, 'R') };
    const [local, remote] = [sides.L.join('\n'), sides.R.join('\n')];
    const merged = mergeText({ base: base.join('\n'), local, remote }).split('\n');
    for (const [side, own] of Object.entries(sides)) {
      const isOwn = (line) => line.startsWith(side);
      expect(merged.filter(isOwn)).toEqual(own.filter(isOwn));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('merges edits at both ends of 50,000 lines that are all alike', () => {
  const base = Array.from({ length: 50_000 }, (_, at) => (at % 3 ? 'a' : 'b')).join('\n');
  const [local, remote] = [`top\n${base}\nend`, `${base.slice(0, 600)}middle\n${base.slice(600)}`];
  expect(mergeText({ base, local, remote })).toBe(`top\n${remote}\nend`);
});

test('a diff holds both of its texts', () => {
  const property = fc.property(alike, alike, (before, after) => {
    const runs = diffLines(before.join('\n'), after.join('\n'));
    const without = (left) =>
      runs.flatMap((run) => (run.kind === left ? [] : run.lines)).join('\n');
    expect([without('added'), without('removed')]).toEqual([before.join('\n'), after.join('\n')]);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a diff shows a changed line as removed and then added', () => {
  expect(diffLines('a\nb\nc', 'a\nB\nc')).toEqual([
    { kind: 'same', lines: ['a'] },
    { kind: 'removed', lines: ['b'] },
    { kind: 'added', lines: ['B'] },
    { kind: 'same', lines: ['c'] },
  ]);
});
