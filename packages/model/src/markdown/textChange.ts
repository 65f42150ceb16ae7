export interface TextRange {
  start: number;
  end: number;
}

/** Puts `text` in place of the range. */
export interface TextChange extends TextRange {
  text: string;
}

/** What a command does: one change, and the selection in the changed text. */
export interface TextEdit {
  change: TextChange;
  selection: TextRange;
}

export function applyChange(text: string, change: TextChange): string {
  return text.slice(0, change.start) + change.text + text.slice(change.end);
}

export function lengthChange({ start, end, text }: TextChange): number {
  return text.length - (end - start);
}

export function caretAt(position: number): TextRange {
  return { start: position, end: position };
}

/**
 * The smallest single change from one text to the other. Typing "l" into "hel|lo" can be read in
 * three ways; the change then starts no later than `caret`.
 */
export function changeBetween(before: string, after: string, caret = Infinity): TextChange {
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before.charCodeAt(start) === after.charCodeAt(start)) start++;
  let tail = 0;
  const longestTail = shorter - Math.min(start, caret);
  while (
    tail < longestTail &&
    before.charCodeAt(before.length - 1 - tail) === after.charCodeAt(after.length - 1 - tail)
  ) {
    tail++;
  }
  start = Math.min(start, shorter - tail);
  if (isSecondHalf(before, start) || isSecondHalf(after, start)) start = Math.max(0, start - 1);
  if (tail > 0 && isSecondHalf(before, before.length - tail)) tail--;
  return { start, end: before.length - tail, text: after.slice(start, after.length - tail) };
}

/**
 * Where a position is after the changes, which are in text order. `side` says on which side of text
 * inserted exactly there it ends up.
 */
export function mapPosition(
  position: number,
  changes: readonly TextChange[],
  side: 'before' | 'after' = 'before',
): number {
  let shift = 0;
  for (const change of changes) {
    if (change.start > position || (change.start === position && side === 'before')) break;
    if (change.end > position) {
      const newEnd = change.start + change.text.length;
      return shift + (side === 'after' ? newEnd : Math.min(position, newEnd));
    }
    shift += lengthChange(change);
  }
  return position + shift;
}

export function mapRange(
  { start, end }: TextRange,
  changes: readonly TextChange[],
  side?: 'before' | 'after',
): TextRange {
  return { start: mapPosition(start, changes, side), end: mapPosition(end, changes, side) };
}

/** One change that does what all of these do. There is at least one, and they are in text order. */
export function joinChanges(text: string, changes: readonly TextChange[]): TextChange {
  const pieces = changes.map(
    (change, index) =>
      text.slice(changes[index - 1]?.end ?? change.start, change.start) + change.text,
  );
  return { start: changes[0]!.start, end: changes.at(-1)!.end, text: pieces.join('') };
}

function isSecondHalf(text: string, index: number): boolean {
  return (text.charCodeAt(index) & 0xfc00) === 0xdc00;
}
