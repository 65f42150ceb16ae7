import { history, isolateHistory } from '@codemirror/commands';
import {
  Annotation,
  EditorSelection,
  EditorState,
  Facet,
  StateField,
  Text,
  Transaction,
  type ChangeSet,
  type ChangeSpec,
  type TransactionSpec,
} from '@codemirror/state';
import {
  changeBetween,
  changesBetween,
  offsetOfColumn,
  shownColumn,
  shownText,
} from '@notebook/model';
import { toChangeSpec } from '../bridge/changeSets';
import type { DraftChanges, EditorSettings } from '../bridge/messages';

/*
 * The view holds only what the writer sees, so a keyboard, dictation and the spelling checker never
 * meet a hidden mark. The Markdown is a second state without a view, the source, with the same
 * lines. Every edit is made to the source, which keeps the undo history, and the view follows.
 */

export const settings = Facet.define<EditorSettings, EditorSettings>({
  combine: (values) => values[0]!,
});

/** What a transaction of the view did to the source. */
export const sourceStep = Annotation.define<{ state: EditorState; changes: ChangeSet }>();

export const source = StateField.define<EditorState>({
  create: () => createSource(''),
  update: (value, transaction) => transaction.annotation(sourceStep)?.state ?? value,
});

export function createSource(text: string | Text): EditorState {
  return EditorState.create({
    doc: text,
    // A thumb takes longer between two keys than the half second that usually ends an undo step.
    extensions: [EditorState.lineSeparator.of('\n'), history({ newGroupDelay: 1500 })],
  });
}

/** Changes made elsewhere, which undo leaves be unless the writer made them. */
export function receive(
  state: EditorState,
  changes: ChangeSet,
  byWriter?: DraftChanges['byWriter'],
): TransactionSpec {
  const undoing = byWriter ? isolateHistory.of('full') : Transaction.addToHistory.of(false);
  const caret = byWriter?.caret;
  const selection =
    caret === undefined ? undefined : { anchor: Math.min(caret, changes.newLength) };
  const annotations = [Transaction.remote.of(true), undoing];
  const step = selectedSource(state).update({ changes, selection, annotations });
  return { ...follow(state, [step]), scrollIntoView: selection !== undefined };
}

export function withoutUndo(state: EditorState): TransactionSpec {
  const fresh = createSource(state.field(source).doc);
  return { annotations: sourceStep.of({ state: fresh, changes: fresh.changes() }) };
}

export function shownDocument({ doc }: EditorState, showMarks: boolean): Text {
  return showMarks ? doc : Text.of([...doc.iterLines()].map(shownText));
}

/** The source, with the view's selection or another part of the view selected. */
export function selectedSource(
  state: EditorState,
  { anchor, head }: { anchor: number; head: number } = state.selection.main,
): EditorState {
  return state.field(source).update({
    selection: { anchor: toSource(state, anchor), head: toSource(state, head) },
    annotations: Transaction.addToHistory.of(false),
  }).state;
}

export function toSource(state: EditorState, position: number): number {
  if (state.facet(settings).showMarks) return position;
  const shown = state.doc.lineAt(position);
  const line = state.field(source).doc.line(shown.number);
  return line.from + offsetOfColumn(line.text, position - shown.from);
}

export function toShown(state: EditorState, position: number): number {
  return shownPosition(state.field(source).doc, state.doc, position, state.facet(settings));
}

/** The view's transaction for these steps of the source. */
export function follow(state: EditorState, steps: readonly Transaction[]): TransactionSpec {
  const last = steps.at(-1)!;
  const sourceChanges = steps.map((step) => step.changes).reduce((all, next) => all.compose(next));
  const isRemote = last.annotation(Transaction.remote) ?? false;
  const changes = state.changes(shownChanges(state, last.newDoc, sourceChanges, isRemote));
  const doc = changes.apply(state.doc);
  const place = (position: number) =>
    shownPosition(last.newDoc, doc, position, state.facet(settings));
  const { anchor, head } = last.newSelection.main;
  const selection = EditorSelection.single(place(anchor), place(head));
  return {
    changes,
    // Setting the selection where it would be anyway can end a composition.
    selection: selection.eq(state.selection.map(changes)) ? undefined : selection,
    annotations: [
      sourceStep.of({ state: last.state, changes: sourceChanges }),
      Transaction.remote.of(isRemote),
    ],
    scrollIntoView: !isRemote,
  };
}

function shownPosition(from: Text, shown: Text, position: number, { showMarks }: EditorSettings) {
  if (showMarks) return position;
  const line = from.lineAt(position);
  return shown.line(line.number).from + shownColumn(line.text, position - line.from);
}

function shownChanges(state: EditorState, after: Text, changes: ChangeSet, isRemote: boolean) {
  if (state.facet(settings).showMarks) return changes;
  const before = state.field(source).doc;
  const blocks: { first: number; last: number; newFirst: number; newLast: number }[] = [];
  changes.iterChangedRanges((fromA, toA, fromB, toB) => {
    const first = before.lineAt(fromA).number;
    const ends = { last: before.lineAt(toA).number, newLast: after.lineAt(toB).number };
    if (blocks.at(-1)?.last === first) Object.assign(blocks.at(-1)!, ends);
    else blocks.push({ first, newFirst: after.lineAt(fromB).number, ...ends });
  });
  return blocks.flatMap(({ first, last, newFirst, newLast }): ChangeSpec[] => {
    const { from } = state.doc.line(first);
    const old = state.sliceDoc(from, state.doc.line(last).to);
    const fresh = [...after.iterLines(newFirst, newLast + 1)].map(shownText).join('\n');
    // Another device's words may land on both sides of the caret.
    return toChangeSpec(isRemote ? changesBetween(old, fresh) : [changeBetween(old, fresh)], from);
  });
}
