import { forEachGap, matchLines } from '../merge/matchLines';
import { changeBetween, type TextChange } from './textChange';

const lines = /[^\n]*\n|[^\n]+/g;
// With the space before it, so that words which arrive go ahead of a space that was just typed.
const words = / ?\S+|\s/g;

/** Matching words costs more than matching lines, and a longer change is a rewrite anyway. */
const longestMatchedByWord = 10_000;

/**
 * What another device changed, as separate changes in text order, so that a caret between two of
 * them stays where it is.
 */
export function changesBetween(before: string, after: string): TextChange[] {
  return split(before, { start: 0, end: before.length, text: after }, lines)
    .flatMap((change) =>
      change.text.length > longestMatchedByWord ? change : split(before, change, words),
    )
    .map(({ start, end, text }) => {
      const inner = changeBetween(before.slice(start, end), text);
      return { start: start + inner.start, end: start + inner.end, text: inner.text };
    });
}

function split(text: string, change: TextChange, piece: RegExp): TextChange[] {
  const old = text.slice(change.start, change.end).match(piece) ?? [];
  const current = change.text.match(piece) ?? [];
  const changes: TextChange[] = [];
  let start = change.start;
  forEachGap(matchLines(old, current), [old.length, current.length], (from, to) => {
    const end = start + old.slice(from[0], to[0]).join('').length;
    const added = current.slice(from[1], to[1]).join('');
    if (end > start || added) changes.push({ start, end, text: added });
    start = end + (old[to[0]]?.length ?? 0);
  });
  return changes;
}
