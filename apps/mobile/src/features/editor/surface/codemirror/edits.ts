import { isolateHistory } from '@codemirror/commands';
import {
  EditorState,
  StateEffect,
  StateField,
  Transaction,
  type Extension,
  type TransactionSpec,
} from '@codemirror/state';
import {
  breakLine,
  caretAt,
  changeBetween,
  cleanText,
  pasteMarkdown,
  typeText,
  type EditCommand,
  type LetterStyle,
  type TextChange,
} from '@notebook/model';
import { toChangeSpec } from '../bridge/changeSets';
import { follow, selectedSource, settings, sourceStep } from './source';

interface EditOptions {
  /** The part of the view to work on, if not its selection. */
  range?: { anchor: number; head: number };
  /** As CodeMirror names it. Typing reads only its own lines, and joins the undo step before. */
  typing?: string;
}

const chooseStyle = StateEffect.define<LetterStyle | undefined>();

/** The style for the next letters. It lasts until the writer moves the caret. */
export const chosenStyle = StateField.define<LetterStyle | undefined>({
  create: () => undefined,
  update(style, transaction) {
    for (const effect of transaction.effects) if (effect.is(chooseStyle)) return effect.value;
    const { startState, newSelection } = transaction;
    const stays =
      transaction.annotation(Transaction.remote) || newSelection.eq(startState.selection);
    return stays ? style : undefined;
  },
});

/** The view's transaction for these commands, one after the other. Null if one does not apply. */
export function edit(
  state: EditorState,
  commands: readonly EditCommand[],
  { range, typing }: EditOptions = {},
): TransactionSpec | null {
  const steps: Transaction[] = [];
  let current = selectedSource(state, range);
  let style =
    !range || range.head === state.selection.main.head ? state.field(chosenStyle) : undefined;
  const joinsUndo = typing && state.selection.main.empty;
  for (const command of commands) {
    const { doc } = current;
    const { from, to } = current.selection.main;
    const [start, end] = typing ? [doc.lineAt(from).from, doc.lineAt(to).to] : [0, doc.length];
    const made = command(
      doc.sliceString(start, end),
      { start: from - start, end: to - start },
      style,
    );
    if (!made) return null;
    const step = current.update({
      changes: toChangeSpec(made.changes, start),
      selection: { anchor: start + made.selection.start, head: start + made.selection.end },
      userEvent: typing,
      annotations: joinsUndo ? [] : isolateHistory.of(typing ? 'before' : 'full'),
    });
    steps.push(step);
    current = step.state;
    style = made.style;
  }
  return { ...follow(state, steps), effects: chooseStyle.of(style) };
}

/** Whatever changes the view's text, be it a key, a keyboard's correction or dictation, comes here. */
const editSourceInstead = EditorState.transactionFilter.of((transaction) => {
  if (!transaction.docChanged || transaction.annotation(sourceStep)) return transaction;
  const { startState: state, newDoc } = transaction;
  const userEvent = transaction.annotation(Transaction.userEvent);
  const { start, end, text } = typedChange(transaction);
  const range = { anchor: start, head: end };
  const typing = text.includes('\n') ? undefined : (userEvent ?? 'input.type');
  const spec = edit(state, commandsFor(state, cleanText(text)), { range, typing })!;
  // A keyboard keeps its place only if the change that it made is the one that is applied.
  const isAsTyped = state.changes(spec.changes).apply(state.doc).eq(newDoc);
  const { changes, selection, scrollIntoView } = transaction;
  // A correction behind the caret says nothing about the letters to come.
  const isAtCaret = transaction.newSelection.main.head === start + text.length;
  const effects = isAtCaret ? spec.effects : chooseStyle.of(state.field(chosenStyle));
  return { ...spec, ...(isAsTyped && { changes, selection, effects }), userEvent, scrollIntoView };
});

export const edits: Extension = [chosenStyle, editSourceInstead];

/** A keyboard replaces the whole word to add a letter. The letters that stay keep their styles. */
function typedChange({ changes, startState, newDoc }: Transaction): TextChange {
  let [start, end] = [Infinity, 0];
  changes.iterChangedRanges((from, to) => ([start, end] = [Math.min(start, from), to]));
  const text = newDoc.sliceString(start, end + changes.newLength - changes.length);
  if (!startState.selection.main.empty) return { start, end, text };
  const inner = changeBetween(startState.sliceDoc(start, end), text);
  return { start: start + inner.start, end: start + inner.end, text: inner.text };
}

function commandsFor(state: EditorState, typed: string): EditCommand[] {
  const lines = typed.split('\n');
  if (state.facet(settings).showMarks && !state.field(chosenStyle)) return [verbatim(typed)];
  // Android's keyboards paste by typing.
  if (lines.length > 2) return [(text, selection) => pasteMarkdown(text, selection, typed)];
  const [first, second] = lines.map(
    (words): EditCommand =>
      (text, selection, style) =>
        typeText(text, selection, words, style),
  );
  // A correction or the next letter can arrive together with Enter.
  return second ? [first!, breakLine, second] : [first!];
}

export function verbatim(text: string): EditCommand {
  return (_, selection) => ({
    changes: [{ ...selection, text }],
    selection: caretAt(selection.start + text.length),
  });
}
