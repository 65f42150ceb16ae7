import { leaveEmphasis } from './inlineCommands';
import { continueList } from './lineCommands';
import { applyChange, caretAt, changeBetween, type TextEdit, type TextRange } from './textChange';

/** What Enter does: it ends bold or italic, and continues a list. Null for an ordinary line break. */
export function breakLine(text: string, selection: TextRange): TextEdit | null {
  const left = selection.start === selection.end ? leaveEmphasis(text, selection.end) : null;
  if (!left) return continueList(text, selection);
  const closed = applyChange(text, left.change);
  const broken = continueList(closed, left.selection) ?? {
    change: { ...left.selection, text: '\n' },
    selection: caretAt(left.selection.end + 1),
  };
  return { ...broken, change: changeBetween(text, applyChange(closed, broken.change)) };
}
