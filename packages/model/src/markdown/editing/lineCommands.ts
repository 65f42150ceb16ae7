import { isListItem, isWordless, type LineKind } from '../lineShape';
import { lineAt } from '../linesIn';
import type { TextChange } from '../textChange';
import { quoteOf, readLinesIn, type ShownLine } from './readLine';
import { restyleLines, type EditCommand } from './replaceLines';

const markers = { heading: '## ', bullet: '- ', task: '- [ ] ', numbered: '1. ' };

/** Makes the selected lines of this kind, or plain if they all are. */
export function toggleLines(kind: LineKind & keyof typeof markers): EditCommand {
  return (text, selection, style) => {
    const lines = readLinesIn(text, selection);
    const chosen = writtenOnes(lines);
    const isOn = ![...chosen].every((line) => line.kind === kind);
    const above = lines[0]!.start > 0 ? lineAt(text, lines[0]!.start - 1) : undefined;
    let number = above?.kind === 'numbered' && above.indent === lines[0]!.indent ? above.level : 0;
    const edit = restyleLines(text, selection, lines, (line) => {
      if (!chosen.has(line) || (isOn && line.kind === kind)) return {};
      if (!isOn) return { prefix: quoteOf(line) };
      const staysNested = isListItem(line) && kind !== 'heading';
      const margin = staysNested ? line.text.slice(0, line.markerStart) : quoteOf(line);
      const prefix = margin + (kind === 'numbered' ? `${++number}. ` : markers[kind]);
      return { prefix };
    });
    return { ...edit, style };
  };
}

export const toggleQuote: EditCommand = (text, selection, style) => {
  const lines = readLinesIn(text, selection);
  const chosen = writtenOnes(lines);
  const isOn = ![...chosen].every((line) => line.quoted);
  const edit = restyleLines(text, selection, lines, (line) => {
    if (!chosen.has(line) || (isOn && line.quoted)) return {};
    return { prefix: isOn ? `> ${line.prefix}` : line.prefix.slice(quoteOf(line).length) };
  });
  return { ...edit, style };
};

/** Ticks or unticks the checklist item at `position`. Null when that line is none. */
export function toggleCheckbox(text: string, position: number): TextChange | null {
  const line = lineAt(text, position);
  if (line.kind !== 'task') return null;
  const start = line.start + line.markerStart + '- ['.length;
  return { start, end: start + 1, text: line.checked ? ' ' : 'x' };
}

/** Empty lines and rules between the others are left as they are, and so is any photo. */
function writtenOnes(lines: ShownLine[]): Set<ShownLine> {
  const written = lines.filter((line) => line.kind !== 'blank' && !isWordless(line));
  return new Set(
    written.length > 0 ? written : lines.slice(0, 1).filter(({ kind }) => kind !== 'photo'),
  );
}
