import { describe, expect, it } from 'vitest';
import { applyChange } from '../textChange';
import {
  breakLinePlainly,
  copyMarkdown,
  emphasesAt,
  insertWords,
  pasteMarkdown,
  shiftItems,
  toggleCheckbox,
  toggleEmphasis,
  toggleLines,
  toggleQuote,
  typeText,
} from '.';
import { Typist } from './testing/Typist';

const commands = {
  B: toggleEmphasis('bold'),
  I: toggleEmphasis('italic'),
  H: toggleEmphasis('highlight'),
  heading: toggleLines('heading'),
  bullets: toggleLines('bullet'),
  numbers: toggleLines('numbered'),
  tasks: toggleLines('task'),
  quote: toggleQuote,
  in: (text, selection) => shiftItems(text, selection, 1),
  out: (text, selection) => shiftItems(text, selection, -1),
  break: breakLinePlainly,
  john: (text, selection) => insertWords(text, selection, 'John 3'),
};

/** A stored note, the caret in what it shows, keys with {commands}, and what is stored then. */
function story(text, shown, keys, expected) {
  const typist = Typist.at(text, shown);
  expect(typist.shown).toBe(shown.replaceAll('|', ''));
  keys
    .split(/[{}]/)
    .forEach((part, at) => (at % 2 ? typist.run(commands[part]) : typist.type(part)));
  expect(typist.text).toBe(expected);
}

describe('emphasis', () => {
  it.each([
    ['', '|', 'a {B}new life{B} now', 'a **new life** now'],
    ['', '|', 'a {B}new {B}life', 'a **new** life'],
    ['', '|', '{H}birth {I}pains{I}{H}.', '==birth *pains*==.'],
    ['', '|', '{B}{B}a{I}\nb', 'a\nb'],
    ['', '|', '{B}Note:{B}this', '**Note**:this'],
    ['', '|', '¡**Amén**! ¿*Por qué*? «==Sí==»', '¡**Amén**! ¿*Por qué*? «==Sí==»'],
    ['', '|', '{B}a b\bc', '**a c**'],
    ['', '|', '{B}a\b\nb', '\nb'],
    ['a new life', 'a| new |life', '{B}', 'a **new** life'],
    ['a **new** life', 'a |new| life', '{B}', 'a new life'],
    ['oração', 'ora|ção', '{I}', '*oração*'],
    ['**a new life**', 'a |new| life', '{B}', '**a** new **life**'],
    ['a **b** c', '|a b c|', '{B}', '**a b c**'],
    ['- one\n\n- two', '|one\n\ntwo|', '{B}', '- **one**\n\n- **two**'],
    ['a __new__ life', 'a new| life', 'er', 'a __newer__ life'],
    ['**new**', '|new', 're', '**renew**'],
    ['**new** life', 'new| life', '\b\b\b{B}', ' life'],
    ['a **b** *c d*', '|a b c| d', 'x', 'x *d*'],
    ['**one two**', 'one| two', '\n', '**one**\n **two**'],
    ['**one**\n**two**', 'one\n|two', '\b', '**onetwo**'],
    ['[site](https://a.org "A") x', 'si|te x', '{B}', '[**site**](https://a.org "A") x'],
    ['[site](mailto:a@b.c)', 'site|', ' now', '[site](mailto:a@b.c) now'],
    ['https://a.org/x_y_z 2', 'https://a.org/x_y_z 2|', '*3*4', 'https://a.org/x_y_z 2\\*3\\*4'],
  ])('%j, at %j, with %j', story);

  it('tells the bar what is on', () => {
    const on = (shown) => emphasesAt('a ==**b** c==', Typist.at('a ==**b** c==', shown).selection);
    expect(on('a b| c')).toEqual(['highlight', 'bold']);
    expect(on('a |b c|')).toEqual(['highlight']);
    expect(on('a| b c')).toEqual([]);
  });

  it('keeps bold whole in a paragraph that is parsed in pieces', () => {
    const typist = new Typist('Grace upon grace. '.repeat(600)).select(0, 10_800);
    typist.run(commands.B);
    expect(typist.select(3).type('xyz').shown).toBe(
      `Graxyz${'Grace upon grace. '.repeat(600).slice(3)}`,
    );
    expect(emphasesAt(typist.text, { start: 0, end: typist.text.length })).toEqual(['bold']);
  });
});

describe('marks that are typed', () => {
  it.each([
    ['', '|', '## Hope\n- a\nb\n\n1. c\nd', '## Hope\n- a\n- b\n1. c\n2. d'],
    ['', '|', '> a\n\n[] b\n\n- [x] c', '> a\n- [ ] b\n- [x] c'],
    ['', '|', 'a **b c** *d* ==e== `f` g', 'a **b c** *d* ==e== `f` g'],
    ['', '|', '***a*** [b](https://c.org) d', '***a*** [b](https://c.org) d'],
    ['', '|', '---a', '---\na'],
    ['', '|', '5 * 3 = 15, snake_case_name [sic]', '5 * 3 = 15, snake_case_name [sic]'],
    ['', '|', '  set in', '  set in'],
    ['Law - grace', 'Law |- grace', '\n', 'Law \n\\- grace'],
    ['## 1. Hope', '1. Ho|pe', '{heading}', '1\\. Hope'],
  ])('%j, at %j, with %j', story);
});

describe('lines', () => {
  it.each([
    ['a\ngrace', 'a\ngra|ce', '{heading}x', 'a\n## graxce'],
    ['## grace', 'gra|ce', '{bullets}', '- grace'],
    ['- grace', 'gra|ce', '{bullets}', 'grace'],
    ['a\n\n1. b\nc', '|a\n\nb\n|c', '{bullets}', '- a\n\n- b\nc'],
    ['1. a\nb\nc', 'a\n|b\nc|', '{numbers}', '1. a\n2. b\n3. c'],
    ['', '|', '{tasks}pray{quote}', '> - [ ] pray'],
    ['> - a', 'a|', '{quote}', '- a'],
    ['see', 'see|', '{john}x', 'see John 3 x'],
    ['().', '(|).', '{john}', '(John 3).'],
    ['1. a\n2. b\n3. c', 'a\nb|\nc', '{in}', '1. a\n   1. b\n2. c'],
    ['1. a\n   - b\n2. c\n9. d', 'a\nb|\nc\nd', '{out}', '1. a\n2. b\n3. c\n9. d'],
    ['- a\n- b\n- c', 'a\n|b\nc|', '{in}{in}', '- a\n  - b\n    - c'],
    ['- a', 'a|', '{in}{out}', '- a'],
  ])('%j, at %j, with %j', story);

  it('ticks only checklist items', () => {
    const text = 'a\n  - [ ] b';
    expect(applyChange(text, toggleCheckbox(text, 2)!)).toBe('a\n  - [x] b');
    expect(toggleCheckbox(text, 0)).toBeNull();
  });
});

describe('Enter and Backspace', () => {
  it.each([
    ['  * ab', 'a|b', '\n', '  * a\n  * b'],
    ['- [x] a', 'a|', '\n', '- [x] a\n- [ ] '],
    ['- [x] a', '|a', '\n', '- [ ] \n- [x] a'],
    ['9) a', 'a|', '\nb', '9) a\n10) b'],
    ['1. a\n   - x\n2. b\n16. d', 'a|\nx\nb\nd', '\n', '1. a\n2. \n   - x\n3. b\n16. d'],
    ['1. a\n2. b', 'a|\nb', '\n\n', '1. a\n\n2. b'],
    ['1. a\n   - b', 'a\nb|', '\n\nc', '1. a\n   - b\n2. c'],
    ['> - a', 'a|', '\n\nb\n\nc', '> - a\n> b\nc'],
    ['- a', 'a|', '{break}b', '- a\nb'],
    ['## Hope', '|Hope', '\n', '\n## Hope'],
    ['\n## Hope', '\n|Hope', '\b', '## Hope'],
    ['## Hope', '|Hope', '\b', 'Hope'],
    ['a\n- b', 'a\n|b', '\b', 'a\nb'],
    ['a\n- b', 'a\n|b', '\b\b', 'ab'],
    ['- \n', '\n|', '\bx', '- x'],
    ['a\n---\nb', 'a\n\n|b', '\b', 'a\nb'],
    ['## a\n- b', '|a\n|b', '\b', '- b'],
    ['## a\n- **b**', '|a\nb|', '\b', ''],
  ])('%j, at %j, with %j', story);
});

describe('copying and pasting', () => {
  const note = '## Hope\n- a **new life**\n- b';

  it.each([
    ['Hope\na n|ew li|fe\nb', '**ew li**'],
    ['|Hope\na new| life\nb', '## Hope\n- a **new**'],
    ['Ho|pe\na new life\n|b', 'pe\n- a **new life**\n'],
  ])('copies %j as %j', (shown, copied) => {
    expect(copyMarkdown(note, Typist.at(note, shown).selection)).toBe(copied);
  });

  it.each([
    ['- ab', 'a|b', '*x*', '- a*x*b'],
    ['', '|', '## x\n_y_', '## x\n_y_'],
    ['ab', 'a|b', '- x\n- y', 'a\n- x\n- yb'],
  ])('pastes into %j at %j', (text, shown, pasted, expected) => {
    const typist = Typist.at(text, shown);
    typist.run((text, selection) => pasteMarkdown(text, selection, pasted));
    expect(typist.text).toBe(expected);
  });
});

it('changes only the marks and letters that have to change', () => {
  expect(typeText('**a** ', { start: 6, end: 6 }, 'b', { bold: true }).changes).toEqual([
    { start: 3, end: 5, text: '' },
    { start: 6, end: 6, text: 'b**' },
  ]);
});
