import { describe, expect, it } from 'vitest';
import { changesBetween } from './changesBetween';
import { applyChange, caretAt } from './textChange';
import { UndoHistory } from './UndoHistory';

function field(text) {
  const history = new UndoHistory();
  let now = 0;
  function change(start, end, inserted) {
    history.record(text, caretAt(end), { start, end, text: inserted }, (now += 100));
    text = applyChange(text, { start, end, text: inserted });
  }
  return {
    type: (keys) => [...keys].forEach((key) => change(text.length, text.length, key)),
    backspace: () => change(text.length - 1, text.length, ''),
    pause: () => (now += 5000),
    receive(next) {
      history.moveThrough(changesBetween(text, next));
      text = next;
    },
    undo() {
      const edit = history.undo();
      return edit && (text = applyChange(text, edit.change));
    },
  };
}

describe('UndoHistory', () => {
  it('takes back a burst of typing, corrections included, as one step', () => {
    const note = field('By');
    note.type(' grace');
    note.pause();
    note.backspace();
    note.backspace();
    note.type('titude');
    expect([note.undo(), note.undo(), note.undo()]).toEqual(['By grace', 'By', null]);
  });

  it('takes back steady typing a line at a time', () => {
    const note = field('');
    note.type('one\ntwo');
    expect(note.undo()).toBe('one\n');
  });

  it("never takes back another device's words", () => {
    const note = field('start\n');
    note.type('one\ntwo');
    note.receive('above\nstart\none\ntwo\nbelow');
    expect([note.undo(), note.undo()]).toEqual([
      'above\nstart\none\n\nbelow',
      'above\nstart\n\nbelow',
    ]);
  });

  it('gives up a step that another device wrote into', () => {
    const note = field('');
    note.type('by faith');
    note.receive('by grace through faith');
    expect(note.undo()).toBeNull();
  });
});
