import { redo, undo } from '@codemirror/commands';
import type { StateCommand } from '@codemirror/state';
import type { Command, EditorView } from '@codemirror/view';
import {
  shiftItems,
  toggleCheckbox,
  toggleEmphasis,
  toggleLines,
  toggleQuote,
  type EditCommand,
} from '@notebook/model';
import { toChangeSpec } from '../bridge/changeSets';
import type { CommandName } from '../bridge/messages';
import { edit } from './edits';
import { stepToMatch } from './finding';
import { follow, selectedSource, toSource } from './source';

export const commands: Record<CommandName, Command> = {
  heading: editing(toggleLines('heading')),
  bold: editing(toggleEmphasis('bold')),
  italic: editing(toggleEmphasis('italic')),
  struck: editing(toggleEmphasis('struck')),
  highlight: editing(toggleEmphasis('highlight')),
  bullets: editing(toggleLines('bullet')),
  numbers: editing(toggleLines('numbered')),
  checklist: editing(toggleLines('task')),
  quote: editing(toggleQuote),
  indent: editing((text, selection) => shiftItems(text, selection, 1)),
  outdent: editing((text, selection) => shiftItems(text, selection, -1)),
  undo: onSource(undo),
  redo: onSource(redo),
  nextMatch: stepToMatch(1),
  previousMatch: stepToMatch(-1),
};

/** False when the command does not apply here. */
export function editing(command: EditCommand): Command {
  return (view) => {
    const spec = edit(view.state, [command]);
    if (spec) view.dispatch(spec);
    return spec !== null;
  };
}

/** Ticks the item at a position of the view. The caret and the scrolling stay as they are. */
export function tick(view: EditorView, position: number): boolean {
  const { state } = view;
  const current = selectedSource(state);
  const line = current.doc.lineAt(toSource(state, position));
  const change = toggleCheckbox(line.text, 0);
  if (!change) return false;
  const step = current.update({ changes: toChangeSpec([change], line.from), userEvent: 'tick' });
  view.dispatch({ ...follow(state, [step]), scrollIntoView: false });
  return true;
}

function onSource(command: StateCommand): Command {
  return (view) =>
    command({
      state: selectedSource(view.state),
      dispatch: (step) => view.dispatch(follow(view.state, [step])),
    });
}
