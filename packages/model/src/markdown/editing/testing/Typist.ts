import { endOf, lineAt } from '../../linesIn';
import { applyChange, caretAt } from '../../textChange';
import { breakLine, deleteMarker } from '../lineKeys';
import { columnOf, positionOf, readLineAt, shownText } from '../readLine';
import { typeText } from '../typeText';

/** Works a note as the editor does, seeing only the text that is shown. */
export class Typist {
  selection = caretAt(0);
  style;

  constructor(public text = '') {}

  /** In what is shown, one `|` is the caret and two are the ends of a selection. */
  static at(text: string, marked: string) {
    const typist = new Typist(text);
    const start = marked.indexOf('|');
    return typist.select(start, Math.max(start, marked.lastIndexOf('|') - 1));
  }

  get shown() {
    return this.text.split('\n').map(shownText).join('\n');
  }

  get shownSelection() {
    const toShown = (position) => {
      const line = readLineAt(this.text, position);
      return new Typist(this.text.slice(0, line.start)).shown.length + columnOf(line, position);
    };
    return [toShown(this.selection.start), toShown(this.selection.end)];
  }

  select(from: number, to = from) {
    this.selection = { start: this.toSource(from), end: this.toSource(to) };
    this.style = undefined;
    return this;
  }

  run(command) {
    const edit = command(this.text, this.selection, this.style);
    if (!edit) return false;
    this.text = edit.changes.reduceRight(applyChange, this.text);
    ({ selection: this.selection, style: this.style } = edit);
    return true;
  }

  /** `\n` is Enter and `\b` is Backspace. */
  type(keys: string) {
    for (const key of keys) {
      if (key === '\n') this.run(breakLine);
      else if (key === '\b') this.backspace();
      else this.run((text, selection, style) => typeText(text, selection, key, style));
    }
    return this;
  }

  private backspace() {
    if (this.run(deleteMarker)) return;
    const [from, to] = this.shownSelection;
    if (from === to) this.select(Math.max(0, from - 1), to);
    this.run((text, selection) => typeText(text, selection, ''));
  }

  private toSource(position: number) {
    const above = this.shown.slice(0, position).split('\n');
    let start = 0;
    for (let line = 1; line < above.length; line++) start = endOf(lineAt(this.text, start)) + 1;
    return positionOf(readLineAt(this.text, start), above.at(-1)!.length);
  }
}
