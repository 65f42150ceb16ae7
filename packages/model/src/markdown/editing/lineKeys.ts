import { isListItem } from '../lineShape';
import { endOf, lineAt, type Line } from '../linesIn';
import type { TextChange, TextRange } from '../textChange';
import { Cut } from './Cut';
import { isSpace, quoteOf, type ShownLine } from './readLine';
import { restyleLines, type TextEdit } from './replaceLines';
import { nextMarker, shiftItems } from './shiftItems';
import { typeText } from './typeText';

/** Enter. It ends emphasis and a heading, continues a list or a quote, and leaves an empty item. */
export function breakLine(text: string, selection: TextRange): TextEdit {
  const cut = new Cut(text, selection);
  const { first, head, tail } = cut;
  const goesOn = isListItem(first) || first.quoted;
  if (first.kind === 'rule' || !goesOn) return split(cut, '');
  if (first === cut.last && first.letters.every(isSpace)) return leaveItem(text, selection, first);

  const margin = first.text.slice(0, first.markerStart);
  const next = isListItem(first)
    ? margin + nextMarker(first.prefix.slice(margin.length))
    : quoteOf(first);
  // A tick belongs to its words, which move down.
  const lines =
    first.checked && head.length === 0 && tail.length > 0
      ? [next, first.prefix]
      : [first.prefix, next];
  const edit = split(cut, lines[1]!, lines[0]);
  return { ...edit, changes: [...edit.changes, ...renumberBelow(text, first, selection.end, 1)] };
}

/** Shift with Enter: a line break that continues nothing. */
export function breakLinePlainly(text: string, selection: TextRange): TextEdit {
  return split(new Cut(text, selection), '');
}

/** Backspace at the start of a line takes its marker before it joins lines. Null anywhere else. */
export function deleteMarker(text: string, selection: TextRange): TextEdit | null {
  const { first, head } = new Cut(text, selection);
  if (selection.start < selection.end || head.length > 0 || !first.prefix) return null;
  const above = first.start > 0 ? lineAt(text, first.start - 1) : undefined;
  if (first.kind === 'heading' && above?.text === '') {
    return typeText(text, { start: above.start, end: selection.end }, '');
  }
  return leaveItem(text, selection, first);
}

function split(cut: Cut, below: string, above?: string): TextEdit {
  const { first, last, head, tail } = cut;
  const movesDown = above === undefined && head.length === 0 && tail.length > 0;
  const lines = [
    { prefix: above ?? (movesDown ? '' : first.prefix), letters: head, preferred: [first.text] },
    { prefix: movesDown ? last.prefix : below, letters: tail, preferred: [last.text] },
  ];
  return cut.replaceWith(lines, { line: 1, column: 0 });
}

/** A nested item moves out a level. Any other loses its marker, and after that its quote. */
function leaveItem(text: string, selection: TextRange, line: ShownLine): TextEdit {
  const shifted = shiftItems(text, selection, -1);
  if (shifted) return shifted;
  const quote = quoteOf(line);
  const prefix = line.prefix === quote ? '' : quote;
  const edit = restyleLines(text, selection, [line], () => ({ prefix }));
  const closedUp = line.letters.length === 0 ? renumberBelow(text, line, line.start, -1) : [];
  return { ...edit, changes: [...edit.changes, ...closedUp] };
}

/** Only items that were counting on from this one: numbers that skip may be verses. */
function renumberBelow(text: string, item: Line, from: number, step: 1 | -1): TextChange[] {
  const changes: TextChange[] = [];
  if (item.kind !== 'numbered') return changes;
  for (let line = lineAt(text, from); endOf(line) < text.length;) {
    line = lineAt(text, endOf(line) + 1);
    if (line.indent > item.indent) continue;
    const expected = item.level + changes.length + 1;
    if (line.kind !== 'numbered' || line.indent < item.indent || line.level !== expected) break;
    const start = line.start + line.markerStart;
    const end = line.start + line.contentStart - '. '.length;
    changes.push({ start, end, text: `${expected + step}` });
  }
  return changes;
}
