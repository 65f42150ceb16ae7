import { EditorState, Transaction, type Extension } from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';
import { changesBetween, cleanText, mapPosition } from '@notebook/model';
import { reaction } from 'mobx';
import type { TextSource } from '../surfaceTypes';

/** Keeps the document and the source equal, whichever of them changes. */
export function bindSource(source: TextSource): Extension {
  let shown = source.text;

  // Runs as part of the change itself, so no keystroke can fall between a merge and its showing.
  function receive(view: EditorView, text: string) {
    if (text === shown) return;
    const changes = changesBetween(shown, text);
    const { anchor, head } = view.state.selection.main;
    shown = text;
    view.dispatch({
      changes: changes.map(({ start, end, text }) => ({ from: start, to: end, insert: text })),
      selection: { anchor: mapPosition(anchor, changes), head: mapPosition(head, changes) },
      annotations: [Transaction.remote.of(true), Transaction.addToHistory.of(false)],
    });
  }

  return [
    // Offsets must match the stored text, even if that holds carriage returns.
    EditorState.lineSeparator.of('\n'),
    EditorView.clipboardInputFilter.of((text) => cleanText(text).replace(/\r\n?/g, '\n')),
    ViewPlugin.define((view) => ({
      destroy: reaction(
        () => source.text,
        (text) => receive(view, text),
      ),
    })),
    EditorView.updateListener.of(({ transactions, state }) => {
      if (transactions.some((step) => step.docChanged && !step.annotation(Transaction.remote))) {
        shown = state.doc.toString();
        source.write(shown);
      }
    }),
  ];
}
