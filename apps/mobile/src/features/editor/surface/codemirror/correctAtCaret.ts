import type { EditorState } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { correctReference, typeText, type FoundReference, type Reference } from '@notebook/model';
import { editing } from './commands';
import { inContextOn } from './references';
import { settings, source, toSource } from './source';

/** The reference such as "v. 22" that the caret is in or just after, with offsets into the source. */
export function inferredAtCaret(state: EditorState): FoundReference | undefined {
  const position = toSource(state, state.selection.main.from);
  const line = state.field(source).doc.lineAt(position);
  return inContextOn(state, line)
    .map((found) => ({ ...found, start: line.from + found.start, end: line.from + found.end }))
    .findLast(({ start, end }) => start <= position && position <= end + 1);
}

export function correctAtCaret(view: EditorView, meant: Reference): void {
  const found = inferredAtCaret(view.state);
  if (!found) return;
  const { language, psalmNumbering } = view.state.facet(settings).reading;
  const change = correctReference(found, meant, language, psalmNumbering);
  editing((text) => typeText(text, change, change.text))(view);
}
