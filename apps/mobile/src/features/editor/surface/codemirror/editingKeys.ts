import { historyKeymap, insertNewline, isolateHistory, standardKeymap } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';
import { breakLine, toggleBold, toggleCheckbox, toggleItalic } from '@notebook/model';
import type { Command } from '../surfaceTypes';

/** False when the command does not apply here. */
export function runCommand(view: EditorView, command: Command): boolean {
  const { from, to } = view.state.selection.main;
  const edit = command(view.state.doc.toString(), { start: from, end: to });
  if (!edit) return false;
  const { change, selection } = edit;
  view.dispatch({
    changes: { from: change.start, to: change.end, insert: change.text },
    selection: { anchor: selection.start, head: selection.end },
    annotations: isolateHistory.of('full'),
    scrollIntoView: true,
  });
  return true;
}

export const editingKeys: Extension = [
  keymap.of([
    { key: 'Enter', run: (view) => runCommand(view, breakLine) },
    { key: 'Enter', run: insertNewline, shift: insertNewline },
    { key: 'Mod-b', run: (view) => runCommand(view, toggleBold) },
    { key: 'Mod-i', run: (view) => runCommand(view, toggleItalic) },
    { key: 'Mod-Enter', run: (view) => tick(view, view.state.selection.main.head) },
    ...standardKeymap,
    ...historyKeymap,
  ]),
  EditorView.domEventHandlers({
    mousedown: ({ target }, view) =>
      target instanceof Element &&
      target.closest('.md-box') !== null &&
      tick(view, view.posAtDOM(target)),
  }),
];

function tick(view: EditorView, position: number): boolean {
  const change = toggleCheckbox(view.state.doc.toString(), position);
  if (change)
    view.dispatch({ changes: { from: change.start, to: change.end, insert: change.text } });
  return change !== null;
}
