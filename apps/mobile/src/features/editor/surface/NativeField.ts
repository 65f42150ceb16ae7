import {
  applyChange,
  caretAt,
  changeBetween,
  changesBetween,
  breakLine,
  mapRange,
  UndoHistory,
  type TextChange,
  type TextEdit,
  type TextRange,
} from '@notebook/model';
import type { Command, TextSource } from './surfaceTypes';

/** What the native field should show. With a `selection`, the caret must be put there as well. */
export interface FieldView {
  text: string;
  selection?: TextRange;
}

/**
 * The editing rules of a native text field, which only reports its whole text after each change.
 * The field runs on another thread, so it may report a keystroke made before it got our last text.
 */
export class NativeField {
  private selection: TextRange;
  private text: string;
  private enterAt: TextRange | null = null;
  /** What the field showed before our last change, until that change has surely arrived. */
  private overtaken: { text: string; side: 'before' | 'after' } | null = null;
  private readonly history = new UndoHistory();

  constructor(
    private readonly source: TextSource,
    private readonly show: (view: FieldView) => void,
  ) {
    this.text = source.text;
    this.selection = caretAt(this.text.length);
  }

  get canUndo(): boolean {
    return this.history.canUndo;
  }

  select(selection: TextRange): void {
    this.selection = selection;
  }

  /** iOS moves the selection before it reports the new text, and Android after. */
  enterPressed(): void {
    this.enterAt = this.selection;
  }

  typed(reported: string, now: number): void {
    const selection = this.enterAt ?? this.selection;
    this.enterAt = null;
    const asReported = changeBetween(this.text, reported, selection.start);
    const change = this.caughtUp(reported, asReported);
    const continued = change.text === '\n' ? breakLine(this.text, change) : null;
    const edit = continued ?? { change, selection: caretAt(change.start + change.text.length) };
    this.history.record(this.text, { start: change.start, end: change.end }, edit.change, now);
    this.apply(edit, reported);
  }

  run(command: Command): void {
    const edit = command(this.text, this.selection);
    if (!edit) return;
    this.history.record(this.text, this.selection, edit.change);
    this.apply(edit, this.text, true);
  }

  undo(): void {
    const edit = this.history.undo();
    if (edit) this.apply(edit, this.text, true);
  }

  receive(text: string): void {
    if (text === this.text) return;
    const changes = changesBetween(this.text, text);
    this.history.moveThrough(changes);
    this.overtaken ??= { text: this.text, side: 'before' };
    this.text = text;
    this.selection = mapRange(this.selection, changes);
    this.show({ text, selection: this.selection });
  }

  /** Called once the field has had time to show the last view. */
  settle(): void {
    this.overtaken = null;
  }

  /** A keystroke in the older text is carried over to ours; taken as it is, it would undo our change. */
  private caughtUp(reported: string, asReported: TextChange): TextChange {
    if (!this.overtaken) return asReported;
    const { text, side } = this.overtaken;
    const late = changeBetween(text, reported);
    if (size(late) === 0 || size(late) >= size(asReported)) return asReported;
    return { ...mapRange(late, changesBetween(text, this.text), side), text: late.text };
  }

  /** Plain typing sets no selection: that would end a dead key's or an IME's composition. */
  private apply({ change, selection }: TextEdit, shown: string, moveCaret = false): void {
    const text = (this.text = applyChange(this.text, change));
    const differs = text !== shown;
    this.overtaken = differs ? { text: shown, side: this.overtaken?.side ?? 'after' } : null;
    if (differs || moveCaret) this.selection = selection;
    this.show(differs || moveCaret ? { text, selection } : { text });
    this.source.write(text);
  }
}

function size({ start, end, text }: TextChange): number {
  return end - start + text.length;
}
