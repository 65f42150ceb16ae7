import { endOf, lineAt } from '../linesIn';
import { changeBetween, type TextChange, type TextRange } from '../textChange';
import {
  columnOf,
  positionOf,
  readLine,
  type LetterStyle,
  type LineContent,
  type ShownLine,
} from './readLine';
import { writeLine } from './writeLine';

/** What a key or a command does. The changes are in text order; the selection is in their result. */
export interface TextEdit {
  changes: TextChange[];
  selection: TextRange;
  /** For the next letters, where the text around the caret would not say. */
  style?: LetterStyle;
}

/** `style` is the one that the last edit left, if the caret has not moved since. */
export type EditCommand = (
  text: string,
  selection: TextRange,
  style?: LetterStyle,
) => TextEdit | null;

export interface NewLine extends LineContent {
  /** Ways to write it that keep the writer's own spelling of the marks, if they still hold. */
  preferred?: string[];
}

export interface Place {
  line: number;
  column: number;
}

/**
 * Puts new lines in place of adjoining old ones. Letters that stay are left untouched, so undo and
 * another device's edits see only what changed.
 */
export function replaceLines(
  text: string,
  old: readonly ShownLine[],
  fresh: readonly NewLine[],
  start: Place,
  end: Place = start,
): TextEdit {
  const offset = old[0]!.start;
  let length = 0;
  const lines = fresh.map((line) => {
    const written = lineAt(writeLine(line, line.preferred), 0);
    const read = readLine({ ...written, start: offset + length });
    length += written.text.length + 1;
    return read;
  });
  const written = lines.map((line) => line.text).join('\n');

  const changes: TextChange[] = [];
  let [oldAt, newAt] = [offset, offset];
  function keep(from: number, to: number) {
    if (from > oldAt || to > newAt) {
      const gap = changeBetween(
        text.slice(oldAt, from),
        written.slice(newAt - offset, to - offset),
      );
      const change = { start: oldAt + gap.start, end: oldAt + gap.end, text: gap.text };
      if (gap.end > gap.start || gap.text) changes.push(change);
    }
    oldAt = from + 1;
    newAt = to + 1;
  }
  lines.forEach(({ letters }, index) =>
    fresh[index]!.letters.forEach(({ at }, column) => {
      const now = letters[column];
      if (at !== undefined && now && now.text === text[at]) keep(at, now.at!);
    }),
  );
  keep(endOf(old.at(-1)!), offset + written.length);

  const position = ({ line, column }: Place) => positionOf(lines[line]!, column);
  return { changes, selection: { start: position(start), end: position(end) } };
}

/** For a command that changes how lines look, and neither their letters nor the selection. */
export function restyleLines(
  text: string,
  selection: TextRange,
  old: readonly ShownLine[],
  change: (line: ShownLine, index: number) => Partial<LineContent>,
): TextEdit {
  const fresh = old.map((line, index) => {
    const changed = { prefix: line.prefix, letters: line.letters, ...change(line, index) };
    return { ...changed, preferred: [changed.prefix + line.text.slice(line.prefix.length)] };
  });
  function placeOf(position: number): Place {
    const found = old.findIndex((line) => position <= endOf(line));
    const line = found < 0 ? old.length - 1 : found;
    return { line, column: columnOf(old[line]!, position) };
  }
  return replaceLines(text, old, fresh, placeOf(selection.start), placeOf(selection.end));
}
