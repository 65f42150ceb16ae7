import { redoDepth, undoDepth } from '@codemirror/commands';
import type { EditorView } from '@codemirror/view';
import { emphasesAt, type LineKind } from '@notebook/model';
import type { EditorStatus, StyleName } from '../bridge/messages';
import { inferredAtCaret } from './correctAtCaret';
import { chosenStyle } from './edits';
import { finding } from './finding';
import { linkSoughtIn } from './linking';
import { styleSourceLine } from './references';
import { source, toSource } from './source';

const styleOfKind: Partial<Record<LineKind, StyleName>> = {
  heading: 'heading',
  bullet: 'bullets',
  numbered: 'numbers',
  task: 'checklist',
};

/** What the bar shows. It reads only the line where the selection starts. */
export function statusOf({ state, hasFocus }: EditorView, hasCaret: boolean): EditorStatus {
  const markdown = state.field(source);
  const { from, to, empty } = state.selection.main;
  const position = toSource(state, from);
  const line = markdown.doc.lineAt(position);
  const start = position - line.from;
  const end = empty ? start : Math.min(toSource(state, to), line.to) - line.from;
  const { kind, quoted, spans } = styleSourceLine(state, line, start, start);
  const styles = [
    ...emphasesAt(line.text, { start, end }, state.field(chosenStyle)),
    styleOfKind[kind],
    quoted && 'quote',
  ];
  // One space on, it is still the reference that was just typed.
  const reach =
    state.sliceDoc(Math.max(0, from - 1), from) === ' '
      ? toSource(state, from - 1) - line.from
      : start;
  const target = spans.findLast(
    (span) =>
      (span.reference ?? span.href ?? span.noteId) && span.start <= start && span.end >= reach,
  );
  const found = state.field(finding);
  return {
    focused: hasFocus,
    hasCaret,
    canUndo: undoDepth(markdown) > 0,
    canRedo: redoDepth(markdown) > 0,
    styles: styles.filter((on): on is StyleName => hasCaret && Boolean(on) && on !== 'code'),
    ...(hasCaret && {
      reference: target?.reference,
      href: target?.href,
      noteId: target?.noteId,
      linkSought: linkSoughtIn(state),
    }),
    isInferred: hasCaret && Boolean(target?.reference && inferredAtCaret(state)),
    matches: found ? { current: found.current + 1, count: found.matches.length } : undefined,
  };
}
