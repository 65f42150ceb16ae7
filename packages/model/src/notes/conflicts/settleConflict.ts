import { lineShape } from '../../markdown/lineShape';
import { ConflictFinder, type Span } from './ConflictFinder';
import { conflictKey, withConflicts, type MarkedText, type NoteConflict } from './noteConflict';

/** One of the two forms, by its index, or both: the body as the merge left it, or two titles in one. */
export type ConflictChoice = 0 | 1 | 'both';

/** The note after the choice. Its text stays as it is if the conflict is no longer open. */
export function settleConflict(
  note: MarkedText,
  conflict: NoteConflict,
  choice: ConflictChoice,
): MarkedText {
  const key = conflictKey(conflict);
  const others = (note.conflicts ?? []).filter((other) => conflictKey(other) !== key);
  const { title, body } = note;
  const settled = withConflicts({ title, body }, others);
  const isMarked = others.length < (note.conflicts?.length ?? 0);
  const spans = isMarked && new ConflictFinder(note).find(conflict);
  if (!spans) return settled;
  const chosen = choice === 'both' ? conflict.forms.join(' / ') : conflict.forms[choice];
  const [first, second] = spans;
  if (!first) return { ...settled, title: chosen };
  if (choice === 'both') return settled;
  const { start, end } = chosen
    ? { start: first.start, end: (second ?? first).end }
    : withItsSpace(body, first);
  return { ...settled, body: body.slice(0, start) + chosen + body.slice(end) };
}

/** A sentence with the space beside it, or with its line if it is alone there. */
function withItsSpace(body: string, { start, end }: Span): Span {
  const lineStart = body.lastIndexOf('\n', start) + 1;
  const lineEnd = `${body}\n`.indexOf('\n', end);
  const [before, after] = [body.slice(lineStart, start), body.slice(end, lineEnd)];
  if (after.trim()) return { start, end: lineEnd - after.trimStart().length };
  if (lineShape(before).contentStart < before.length)
    return { start: lineStart + before.trimEnd().length, end };
  return lineStart > 0 ? { start: lineStart - 1, end: lineEnd } : { start: 0, end: lineEnd + 1 };
}
