import { describe, expect, it } from 'vitest';
import { breakLine } from './breakLine';
import { insertWords, toggleBold, toggleItalic } from './inlineCommands';
import { cycleChecklist, toggleBullets, toggleCheckbox, toggleHeading } from './lineCommands';
import { applyChange } from './textChange';

/** One `|` is the caret; two are the ends of a selection. */
function run(command, marked) {
  const text = marked.replaceAll('|', '');
  const start = marked.indexOf('|');
  const edit = command(text, { start, end: Math.max(start, marked.lastIndexOf('|') - 1) });
  if (!edit) return null;
  const result = applyChange(text, edit.change);
  const { start: from, end: to } = edit.selection;
  const selected = to > from ? `${result.slice(from, to)}|` : '';
  return `${result.slice(0, from)}|${selected}${result.slice(to)}`;
}

describe('bold and italic', () => {
  it.each([
    ['a |new| life', 'a **|new|** life'],
    ['a| new |life', 'a **|new|** life'],
    ['a **|new|** life', 'a |new| life'],
    ['a |**new**| life', 'a |new| life'],
    ['a ne|w life', 'a **ne|w** life'],
    ['ora|ção', '**ora|ção**'],
    ['a __ne|w__ life', 'a ne|w life'],
    ['a |', 'a **|**'],
    ['a **|**', 'a |'],
    ['(**|**', '(|'],
    ['**a** |**b**', '**a** |b'],
    ['**a**|', '**a|**'],
    ['a **new|**', 'a **new**|'],
    ['a **new |**', 'a **new** |'],
    ['|a **b** c|', '**|a b c|**'],
    ['|- one\n\n- two|', '- **|one**\n\n- **two|**'],
    ['*|both|*', '***|both|***'],
  ])('bold turns %j into %j', (before, after) => {
    expect(run(toggleBold, before)).toBe(after);
  });

  it.each([
    ['|new|', '*|new|*'],
    ['**|new|**', '***|new|***'],
    ['***|new|***', '**|new|**'],
    ['a **|**', 'a ***|***'],
    ['a *|*', 'a |'],
    ['*new|*', '*new*|'],
    ['* |', '* *|*'],
  ])('italic turns %j into %j', (before, after) => {
    expect(run(toggleItalic, before)).toBe(after);
  });
});

describe('line commands', () => {
  it('puts a marker on, swaps it and takes it off, with the caret staying in its word', () => {
    expect(run(toggleHeading, 'a\ngra|ce')).toBe('a\n## gra|ce');
    expect(run(toggleBullets, '## gra|ce')).toBe('- gra|ce');
    expect(run(toggleBullets, '- gra|ce')).toBe('gra|ce');
    expect(run(toggleHeading, '|')).toBe('## |');
  });

  it('marks every written line of a selection', () => {
    expect(run(toggleBullets, '|a\n\n1. b\n|c')).toBe('- |a\n\n- b\n|c');
  });

  it('takes a checklist item from plain through to do and done', () => {
    expect(run(cycleChecklist, 'pray|')).toBe('- [ ] pray|');
    expect(run(cycleChecklist, '- [ ] pray|')).toBe('- [x] pray|');
    expect(run(cycleChecklist, '- [x] pray|')).toBe('pray|');
  });

  it('ticks only checklist items', () => {
    const text = 'a\n  - [ ] b';
    expect(applyChange(text, toggleCheckbox(text, 2)!)).toBe('a\n  - [x] b');
    expect(toggleCheckbox(text, 0)).toBeNull();
  });

  it('keeps inserted words apart from their neighbours', () => {
    const insert = (text, selection) => insertWords(text, selection, 'John 3');
    expect(run(insert, 'see|')).toBe('see John 3 |');
    expect(run(insert, '(|).')).toBe('(John 3|).');
  });
});

describe('Enter', () => {
  it.each([
    ['- a|', '- a\n- |'],
    ['  * a|b', '  * a\n  * |b'],
    ['- [x] a|', '- [x] a\n- [ ] |'],
    ['> a|', '> a\n> |'],
    ['9) a|', '9) a\n10) |'],
    ['1. a|\n   - x\n2. b\n3. c\n16. d', '1. a\n2. |\n   - x\n3. b\n4. c\n16. d'],
    ['- a\n- |', '- a\n|'],
    ['1. a\n   - b\n   - |', '1. a\n   - b\n2. |'],
    ['> - |', '> |'],
    ['> |', '|'],
    ['a **new |**', 'a **new** \n|'],
    ['- ***a|***', '- ***a***\n- |'],
    ['a **|**', 'a \n|'],
    ['footnote|*', null],
    ['plain|', null],
    ['## heading|', null],
    ['|- a', null],
  ])('turns %j into %j', (before, after) => {
    expect(run(breakLine, before)).toBe(after);
  });
});
