import { lineShape, type LineShape } from './lineShape';
import type { TextRange } from './textChange';

export interface Line extends LineShape {
  /** The line's offset in the text. The shape's offsets count from here. */
  start: number;
  text: string;
}

export function lineAt(text: string, position: number): Line {
  const start = position === 0 ? 0 : text.lastIndexOf('\n', position - 1) + 1;
  const end = text.indexOf('\n', position);
  const line = text.slice(start, end < 0 ? text.length : end);
  return { ...lineShape(line), start, text: line };
}

/** The lines a selection touches. One that ends at the very start of a line leaves that line out. */
export function linesIn(text: string, { start, end }: TextRange): Line[] {
  const lines = [lineAt(text, start)];
  for (let next = endOf(lines[0]!) + 1; next < end; next = endOf(lines.at(-1)!) + 1) {
    lines.push(lineAt(text, next));
  }
  return lines;
}

export function endOf(line: Line): number {
  return line.start + line.text.length;
}
