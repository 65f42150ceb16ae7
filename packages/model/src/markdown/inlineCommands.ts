import { endOf, lineAt, linesIn, type Line } from './linesIn';
import { styleLine } from './styleLine';
import {
  caretAt,
  joinChanges,
  mapPosition,
  mapRange,
  type TextChange,
  type TextEdit,
  type TextRange,
} from './textChange';

type Emphasis = 'bold' | 'italic';

const marks = { bold: '**', italic: '*' };

export function toggleBold(text: string, selection: TextRange): TextEdit {
  return toggleEmphasis(text, selection, 'bold');
}

export function toggleItalic(text: string, selection: TextRange): TextEdit {
  return toggleEmphasis(text, selection, 'italic');
}

/** Puts words in place of the selection, with a space wherever they would touch their neighbours. */
export function insertWords(text: string, selection: TextRange, words: string): TextEdit {
  const before = /[^\s([“‘*]/.test(text[selection.start - 1] ?? ' ') ? ' ' : '';
  const after = /[\s.,;:!?)\]”’*]/.test(text[selection.end] ?? '') ? '' : ' ';
  const inserted = before + words + after;
  return {
    change: { ...selection, text: inserted },
    selection: caretAt(selection.start + inserted.length),
  };
}

/** Null unless closing marks are all that is left of the line after the caret. */
export function leaveEmphasis(text: string, caret: number): TextEdit | null {
  const rest = text.slice(caret, endOf(lineAt(text, caret)));
  return /^\*{1,3}$/.test(rest) ? closeMark(text, caret, rest) : null;
}

function toggleEmphasis(text: string, selection: TextRange, emphasis: Emphasis): TextEdit {
  const mark = marks[emphasis];
  const stretches = linesIn(text, selection)
    .map((line) => ({ line, words: selectedWords(text, line, selection) }))
    .filter(({ words }) => words.start < words.end)
    .map(({ line, words }) => ({ words, runs: runsOver(line, words, emphasis) }));
  if (stretches.length === 0) return toggleAtCaret(text, selection.end, emphasis);

  const removing = stretches.every(({ words, runs }) =>
    runs.some((run) => run.start <= words.start && run.end >= words.end),
  );
  const changes = stretches.flatMap(({ words, runs }) => {
    const removals = runs.flatMap((run) => markRemovals(run, mark));
    if (removing) return removals;
    const start = Math.min(words.start, runs[0]?.start ?? Infinity);
    const end = Math.max(words.end, runs.at(-1)?.end ?? 0);
    return [{ ...caretAt(start), text: mark }, ...removals, { ...caretAt(end), text: mark }];
  });
  return {
    change: joinChanges(text, changes),
    selection: {
      start: mapPosition(stretches[0]!.words.start, changes, 'after'),
      end: mapPosition(stretches.at(-1)!.words.end, changes),
    },
  };
}

/** With nothing selected the button works as in a word processor: on, type, off. */
function toggleAtCaret(text: string, caret: number, emphasis: Emphasis): TextEdit {
  const mark = marks[emphasis];
  const line = lineAt(text, caret);
  const before = text.slice(line.start, caret);
  const after = text.slice(caret, endOf(line));
  const closing = starsAtStart(after);
  if (emphasis === 'bold' ? closing >= 2 : closing % 2 === 1) {
    const closed = closeMark(text, caret, mark);
    if (closed) return closed;
  }

  const [run] = runsOver(line, { start: caret - 1, end: caret + 1 }, emphasis);
  if (run?.end === caret) {
    return { change: { ...caretAt(caret), text: '' }, selection: caretAt(caret - mark.length) };
  }
  if (run) {
    const changes = markRemovals(run, mark);
    return { change: joinChanges(text, changes), selection: mapRange(caretAt(caret), changes) };
  }
  const head = /[\p{L}\p{M}\p{N}]*$/u.exec(before.slice(-60))![0];
  const tail = /^[\p{L}\p{M}\p{N}]*/u.exec(after)![0];
  const word = tail ? { start: caret - head.length, end: caret + tail.length } : caretAt(caret);
  return {
    change: { ...word, text: mark + text.slice(word.start, word.end) + mark },
    selection: caretAt(caret + mark.length),
  };
}

/** Steps over the mark after the caret, or takes the pair out if nothing was typed in it. */
function closeMark(text: string, caret: number, mark: string): TextEdit | null {
  const line = lineAt(text, caret);
  const before = text.slice(line.start + line.markerStart, caret).replace(/^\* /, '');
  const closing = starsAtStart(text.slice(caret, endOf(line)));
  if (before.endsWith('*'.repeat(closing)) && !before.endsWith('*'.repeat(closing + 1))) {
    const start = caret - mark.length;
    return { change: { start, end: caret + mark.length, text: '' }, selection: caretAt(start) };
  }
  const alike = (before.match(/\*+/g) ?? []).filter((stars) =>
    mark === marks.italic ? stars.length % 2 === 1 : stars.length > 1,
  );
  if (alike.length % 2 === 0) return null;
  // A mark closes only against a word, so a space typed last moves out from under it.
  const spaces = before.slice(before.trimEnd().length);
  const end = caret + (spaces ? closing : mark.length);
  const change = { start: caret - spaces.length, end, text: text.slice(caret, end) + spaces };
  return { change, selection: caretAt(end) };
}

function starsAtStart(text: string): number {
  return text.search(/[^*]|$/);
}

/** The selection's part of the line, without the line's marker or the spaces and marks at its ends. */
function selectedWords(text: string, line: Line, selection: TextRange): TextRange {
  let start = Math.max(selection.start, line.start + line.contentStart);
  let end = Math.min(selection.end, endOf(line));
  while (start < end && /[\s*]/.test(text[start]!)) start++;
  while (start < end && /[\s*]/.test(text[end - 1]!)) end--;
  return { start, end };
}

/** The emphasised stretches, marks included, that overlap the range. */
function runsOver(line: Line, range: TextRange, emphasis: Emphasis): TextRange[] {
  const runs: TextRange[] = [];
  for (const span of styleLine(line.text).spans) {
    if (!span[emphasis]) continue;
    const last = runs.at(-1);
    if (last?.end === line.start + span.start) last.end = line.start + span.end;
    else runs.push({ start: line.start + span.start, end: line.start + span.end });
  }
  return runs.filter((run) => run.start < range.end && run.end > range.start);
}

function markRemovals({ start, end }: TextRange, mark: string): TextChange[] {
  return [
    { start, end: start + mark.length, text: '' },
    { start: end - mark.length, end, text: '' },
  ];
}
