import { caretAt, toggleBold } from '@notebook/model';
import { NativeField } from './NativeField';

function open(text, caret = text.length) {
  const source = { text, write: (next) => (source.text = next) };
  const views: any[] = [];
  const field = new NativeField(source, (view) => views.push(view));
  field.select(caretAt(caret));
  return { field, source, shown: () => views.at(-1) };
}

describe('NativeField', () => {
  it('never sets the caret during plain typing or composition', () => {
    const { field, source, shown } = open('a');
    for (const text of ['aç', 'aç~', 'açã', 'ação']) {
      field.typed(text, 0);
      expect(shown()).toEqual({ text });
    }
    expect(source.text).toBe('ação');
  });

  it('continues a list above an empty line, though the caret is reported before the text', () => {
    const { field, shown } = open('- a\n\nb', 3);
    field.enterPressed();
    field.select(caretAt(4));
    field.typed('- a\n\n\nb', 0);
    expect(shown()).toEqual({ text: '- a\n- \n\nb', selection: caretAt(6) });
  });

  it('keeps the new list marker when the next letter was typed before it arrived', () => {
    const { field, source } = open('- a');
    field.typed('- a\n', 0);
    field.typed('- a\nb', 10);
    field.typed('- a\nbc', 20);
    expect(source.text).toBe('- a\n- bc');
  });

  it("keeps another device's line when a keystroke crosses it on the way", () => {
    const { field, source, shown } = open('mine');
    field.receive('theirs\nmine');
    expect(shown().selection).toEqual(caretAt(11));
    field.typed('mine!', 0);
    expect(source.text).toBe('theirs\nmine!');
  });

  it('lets the writer delete that line once it has been shown', () => {
    const { field, source } = open('mine');
    field.receive('theirs\nmine');
    field.settle();
    field.typed('ine', 0);
    expect(source.text).toBe('ine');
  });

  it('undoes a command and the typing before it separately', () => {
    const { field, source } = open('');
    field.typed('grace', 0);
    field.select({ start: 0, end: 5 });
    field.run(toggleBold);
    expect(source.text).toBe('**grace**');
    field.undo();
    expect(source.text).toBe('grace');
    field.undo();
    expect([source.text, field.canUndo]).toEqual(['', false]);
  });
});
