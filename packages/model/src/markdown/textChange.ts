export interface TextRange {
  start: number;
  end: number;
}

/** Puts `text` in place of the range. */
export interface TextChange extends TextRange {
  text: string;
}

export function applyChange(text: string, change: TextChange): string {
  return text.slice(0, change.start) + change.text + text.slice(change.end);
}

export function caretAt(position: number): TextRange {
  return { start: position, end: position };
}

/** The smallest single change from one text to the other. */
export function changeBetween(before: string, after: string): TextChange {
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before.charCodeAt(start) === after.charCodeAt(start)) start++;
  let tail = 0;
  while (
    tail < shorter - start &&
    before.charCodeAt(before.length - 1 - tail) === after.charCodeAt(after.length - 1 - tail)
  ) {
    tail++;
  }
  if (isSecondHalf(before, start) || isSecondHalf(after, start)) start = Math.max(0, start - 1);
  if (tail > 0 && isSecondHalf(before, before.length - tail)) tail--;
  return { start, end: before.length - tail, text: after.slice(start, after.length - tail) };
}

/** Where a position is after the changes, which are in text order. It stays before text put there. */
export function mapPosition(position: number, changes: readonly TextChange[]): number {
  let shift = 0;
  for (const { start, end, text } of changes) {
    if (start >= position) break;
    if (end > position) return shift + Math.min(position, start + text.length);
    shift += text.length - (end - start);
  }
  return position + shift;
}

export function mapRange({ start, end }: TextRange, changes: readonly TextChange[]): TextRange {
  return { start: mapPosition(start, changes), end: mapPosition(end, changes) };
}

function isSecondHalf(text: string, index: number): boolean {
  return (text.charCodeAt(index) & 0xfc00) === 0xdc00;
}
