import { caretAt, type TextChange, type TextRange } from '../textChange';
import { pasteMarkdown } from './clipping';
import { Cut } from './Cut';
import type { TextEdit } from './replaceLines';

/** Gives a photo line a line of its own at `position`, and leaves the caret below it. */
export function insertPhoto(text: string, position: number, photoLine: string): TextEdit {
  const caret = caretAt(Math.min(position, text.length));
  const { first, head, tail } = new Cut(text, caret);
  if (head.length > 0 || tail.length === 0) return pasteMarkdown(text, caret, photoLine);
  // The words move down whole, with their bullet or their heading's marks.
  return {
    changes: [{ ...caretAt(first.start), text: `${photoLine}\n` }],
    selection: caretAt(caret.start + photoLine.length + 1),
  };
}

/** The line goes with one of its line breaks. */
export function removeLine(text: string, { start, end }: TextRange): TextChange {
  if (end < text.length) return { start, end: end + 1, text: '' };
  return { start: Math.max(0, start - 1), end, text: '' };
}
