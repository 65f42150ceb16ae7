import { isListItem } from './lineShape';
import { endOf, lineAt, linesIn, type Line } from './linesIn';
import {
  caretAt,
  joinChanges,
  mapRange,
  type TextChange,
  type TextEdit,
  type TextRange,
} from './textChange';

export function toggleHeading(text: string, selection: TextRange): TextEdit {
  return setMarkers(text, selection, (all) =>
    all((line) => line.kind === 'heading') ? '' : '## ',
  );
}

export function toggleBullets(text: string, selection: TextRange): TextEdit {
  return setMarkers(text, selection, (all) => (all((line) => line.kind === 'bullet') ? '' : '- '));
}

/** Plain, to do, done, plain: a native text field has no box to tap, so the one button does all. */
export function cycleChecklist(text: string, selection: TextRange): TextEdit {
  return setMarkers(text, selection, (all) => {
    if (all((line) => line.checked)) return '';
    return all((line) => line.kind === 'task') ? '- [x] ' : '- [ ] ';
  });
}

/** Ticks or unticks the checklist item at `position`. Null when that line is none. */
export function toggleCheckbox(text: string, position: number): TextChange | null {
  const line = lineAt(text, position);
  if (line.kind !== 'task') return null;
  const start = line.start + line.markerStart + '- ['.length;
  return { start, end: start + 1, text: line.checked ? ' ' : 'x' };
}

/** Starts the next item of a list or line of a quote. Null anywhere else. */
export function continueList(text: string, selection: TextRange): TextEdit | null {
  const line = lineAt(text, selection.start);
  if (!isListItem(line) && !line.quoted) return null;
  if (selection.start < line.start + line.contentStart) return null;
  if (line.text.slice(line.contentStart).trim() === '' && selection.end <= endOf(line)) {
    return leaveEmptyItem(text, line);
  }
  const inserted = `\n${line.text.slice(0, line.markerStart)}${nextMarker(line)}`;
  const changes = [{ ...selection, text: inserted }, ...renumberBelow(text, line, selection.end)];
  return {
    change: joinChanges(text, changes),
    selection: caretAt(selection.start + inserted.length),
  };
}

function setMarkers(
  text: string,
  selection: TextRange,
  choose: (all: (test: (line: Line) => boolean) => boolean) => string,
): TextEdit {
  const touched = linesIn(text, selection);
  const written = touched.filter((line) => line.kind !== 'blank');
  const lines = written.length > 0 ? written : touched.slice(0, 1);
  const marker = choose((test) => lines.every(test));
  const changes = lines.map((line) => ({
    start: line.start + line.markerStart,
    end: line.start + line.contentStart,
    text: marker,
  }));
  return { change: joinChanges(text, changes), selection: mapRange(selection, changes, 'after') };
}

function nextMarker(line: Line): string {
  if (!isListItem(line)) return '';
  const marker = line.text.slice(line.markerStart, line.contentStart);
  if (line.kind === 'numbered') return marker.replace(/\d+/, `${line.level + 1}`);
  return line.kind === 'task' ? `${marker[0]} [ ] ` : marker;
}

/** A nested item becomes the next item of the list around it; any other ends its list. */
function leaveEmptyItem(text: string, line: Line): TextEdit {
  let rest =
    isListItem(line) && line.quoted ? line.text.slice(0, line.markerStart).trimEnd() + ' ' : '';
  for (let above = line; line.indent > 0 && above.start > 0 && isListItem(above);) {
    above = lineAt(text, above.start - 1);
    if (isListItem(above) && above.indent < line.indent) {
      rest = above.text.slice(0, above.markerStart) + nextMarker(above);
      break;
    }
  }
  return {
    change: { start: line.start, end: endOf(line), text: rest },
    selection: caretAt(line.start + rest.length),
  };
}

/** Only items that were counting on from this one: numbers that skip may be verses. */
function renumberBelow(text: string, item: Line, from: number): TextChange[] {
  const changes: TextChange[] = [];
  if (item.kind !== 'numbered') return changes;
  for (let line = lineAt(text, from); endOf(line) < text.length;) {
    line = lineAt(text, endOf(line) + 1);
    if (line.indent > item.indent) continue;
    const expected = item.level + changes.length + 1;
    if (line.kind !== 'numbered' || line.indent < item.indent || line.level !== expected) break;
    const start = line.start + line.markerStart;
    changes.push({ start, end: line.start + line.contentStart, text: nextMarker(line) });
  }
  return changes;
}
