import { isListItem } from '../lineShape';
import { endOf, lineAt, type Line } from '../linesIn';
import { deepestNesting, Nesting } from '../Nesting';
import type { TextRange } from '../textChange';
import { quoteOf, readLine, type ShownLine } from './readLine';
import { restyleLines, type TextEdit } from './replaceLines';

interface Item {
  indent: number;
  marker: string;
}

/** Moves the selected list items in or out a level. Null when none of them can go. */
export function shiftItems(text: string, selection: TextRange, step: 1 | -1): TextEdit | null {
  const lines = listAround(text, selection.start).map(readLine);
  const nesting = new Nesting();
  /** The latest item at each depth, as it was and as it becomes. */
  const before: Line[] = [];
  const after: Item[] = [];
  let hasMoved = false;

  const prefixes = lines.map((line) => {
    const oldDepth = nesting.depthOf(line);
    const isSelected = endOf(line) >= selection.start && line.start <= selection.end;
    const wanted = oldDepth + (isSelected ? step : 0);
    const depth = Math.max(0, Math.min(wanted, after.length, deepestNesting));
    const sibling = before[oldDepth];
    const wasCounting = line.level === (sibling?.kind === 'numbered' ? sibling.level + 1 : 1);
    const moves = depth !== oldDepth;
    hasMoved ||= moves;

    let { indent } = line;
    let marker = line.prefix.slice(line.markerStart);
    if (hasMoved) {
      const [parent, previous] = [after[depth - 1], after[depth]];
      indent = previous?.indent ?? (parent ? parent.indent + widthOf(parent.marker) : 0);
      const isNumbered = line.kind === 'numbered';
      if (moves && previous && line.kind !== 'task') marker = nextMarker(previous.marker);
      else if (isNumbered && (moves || wasCounting)) marker = numberedAfter(previous, marker);
    }
    before.splice(oldDepth, Infinity, line);
    after.splice(depth, Infinity, { indent, marker });
    return hasMoved ? marginOf(line, indent) + marker : line.prefix;
  });
  if (!hasMoved) return null;
  return restyleLines(text, selection, lines, (_, index) => ({ prefix: prefixes[index] }));
}

/** The marker of the item that follows one with this marker. */
export function nextMarker(marker: string): string {
  return marker.replace(/\d+/, (number) => `${Number(number) + 1}`).replace(/\[.\] ?/, '[ ] ');
}

function numberedAfter(previous: Item | undefined, marker: string): string {
  return marker.replace(/\d+/, `${(parseInt(previous?.marker ?? '') || 0) + 1}`);
}

/** Other Markdown apps want a nested item under its parent's words, or under its box. */
function widthOf(marker: string): number {
  return marker.indexOf(' ') + 1;
}

function marginOf(line: ShownLine, indent: number): string {
  return quoteOf(line).replace(/>$/, '> ') + ' '.repeat(indent);
}

function listAround(text: string, position: number): Line[] {
  let line = lineAt(text, position);
  if (!isListItem(line)) return [];
  while (line.start > 0 && isListItem(lineAt(text, line.start - 1))) {
    line = lineAt(text, line.start - 1);
  }
  const lines = [line];
  while (endOf(line) < text.length && isListItem((line = lineAt(text, endOf(line) + 1)))) {
    lines.push(line);
  }
  return lines;
}
