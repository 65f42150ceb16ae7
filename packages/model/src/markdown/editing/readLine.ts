import type { StyledSpan } from '../inlineSpans';
import { isWordless, lineShape } from '../lineShape';
import { lineAt, linesIn, type Line } from '../linesIn';
import { styleLine, type StyledLine } from '../styleLine';
import type { TextRange } from '../textChange';

/** Outermost first, where two cover the same words. */
export const emphases = ['highlight', 'struck', 'bold', 'italic', 'code'] as const;
export type Emphasis = (typeof emphases)[number];
export type LetterStyle = Pick<StyledSpan, Emphasis | 'link'>;

/** One UTF-16 unit that the writer sees. */
export interface Letter {
  text: string;
  style: LetterStyle;
  /** Its offset in the note. One that is being added has none. */
  at?: number;
}

/** A line as the writer sees it: styled letters, after a `prefix` that is drawn as a bullet, say. */
export interface LineContent {
  prefix: string;
  letters: Letter[];
}

export type ShownLine = Line & LineContent;

export function readLine(line: Line): ShownLine {
  const letters: Letter[] = [];
  for (const span of shownSpans(line.text)) {
    for (let at = span.start; at < span.end; at++) {
      letters.push({ text: line.text[at]!, style: span, at: line.start + at });
    }
  }
  return { ...line, prefix: prefixOf(line.text), letters };
}

export function readLineAt(text: string, position: number): ShownLine {
  return readLine(lineAt(text, position));
}

export function readLinesIn(text: string, range: TextRange): ShownLine[] {
  return linesIn(text, range).map(readLine);
}

/** The parts of a line that are shown. A paragraph's indentation is, and a list item's is not. */
export function shownSpans(line: string, styled: StyledLine = styleLine(line)): StyledSpan[] {
  const start = prefixOf(line).length;
  const indentation = start < styled.contentStart ? [{ start, end: styled.contentStart }] : [];
  return [...indentation, ...styled.spans.filter((span) => !span.mark)];
}

export function shownText(line: string): string {
  return shownSpans(line).reduce((text, { start, end }) => text + line.slice(start, end), '');
}

export function prefixOf(text: string): string {
  const { kind, markerStart, contentStart } = lineShape(text);
  const isUnmarked = kind === 'paragraph' || kind === 'blank';
  return isUnmarked ? quoteOf({ text, markerStart }) : text.slice(0, contentStart);
}

/** The line's quote marks, with the space after them. */
export function quoteOf({ text, markerStart }: Pick<Line, 'text' | 'markerStart'>): string {
  return /^(?:.*> ?)?/.exec(text.slice(0, markerStart))![0];
}

/** How many of the line's letters come before a position in the note. */
export function columnOf({ letters }: ShownLine, position: number): number {
  const column = letters.findIndex(({ at }) => at! >= position);
  return column < 0 ? letters.length : column;
}

/** The position in the note of a caret that has `column` letters before it. */
export function positionOf({ letters, start, prefix }: ShownLine, column: number): number {
  const before = letters[Math.min(column, letters.length) - 1];
  return before ? before.at! + 1 : start + prefix.length;
}

export function lettersOf(text: string, style: LetterStyle): Letter[] {
  return text.split('').map((unit) => ({ text: unit, style }));
}

export function textOf(letters: readonly Letter[]): string {
  return letters.reduce((text, letter) => text + letter.text, '');
}

export function takesNoLetters({ prefix }: LineContent): boolean {
  return isWordless(lineShape(prefix));
}

export function isSpace({ text }: Letter): boolean {
  return /\s/.test(text);
}

export function isSameStyle(a: LetterStyle, b: LetterStyle): boolean {
  return a.link?.close === b.link?.close && emphases.every((name) => !a[name] === !b[name]);
}
