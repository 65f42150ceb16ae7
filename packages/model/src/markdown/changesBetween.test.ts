import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { changesBetween } from './changesBetween';
import { applyChange, changeBetween, mapPosition } from './textChange';

function caretAfter(marked, after) {
  const caret = mapPosition(marked.indexOf('|'), changesBetween(marked.replace('|', ''), after));
  return `${after.slice(0, caret)}|${after.slice(caret)}`;
}

const texts = fc.array(fc.constantFrom(...'ab \n😀😁')).map((all) => all.join(''));

describe('a change from outside', () => {
  it('leaves the caret in its word when lines change above and below', () => {
    expect(caretAfter('one\ntw|o\nthree', 'zero\none!\ntwo\n3')).toBe('zero\none!\ntw|o\n3');
  });

  it('leaves the caret in its word when both ends of its paragraph change', () => {
    expect(caretAfter('by gra|ce alone', 'Saved by grace alone.')).toBe('Saved by gra|ce alone.');
  });

  it('puts lines added at the end after the caret', () => {
    expect(caretAfter('one\ntwo|', 'one\ntwo\nthree')).toBe('one\ntwo|\nthree');
  });

  it('is not misled by a line that moved', () => {
    expect(caretAfter('a\nb|\nc\nd\n', 'd\na\nb\nc\n')).toBe('d\na\nb|\nc\n');
  });

  it('turns any text into any other without splitting an emoji', () => {
    fc.assert(
      fc.property(texts, texts, (before, after) => {
        const changes = changesBetween(before, after);
        expect(changes.reduceRight(applyChange, before)).toBe(after);
        expect(changes.some(({ text }) => /[\ud800-\udfff]/u.test(text))).toBe(false);
        expect(applyChange(before, changeBetween(before, after))).toBe(after);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
