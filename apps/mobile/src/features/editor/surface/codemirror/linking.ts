import { Prec, StateEffect, StateField, type EditorState, type Extension } from '@codemirror/state';
import { keymap, type EditorView } from '@codemirror/view';
import { linkToNote, soughtLink, type LinkTarget } from '@notebook/model';
import type { LinkOffer } from '../bridge/messages';
import { editing } from './commands';

export const offerLink = StateEffect.define<LinkOffer | null>();

const offered = StateField.define<LinkOffer | null>({
  create: () => null,
  update: (offer, { effects }) =>
    effects.reduce((last, effect) => (effect.is(offerLink) ? effect.value : last), offer),
});

/** What was typed after an open `[[` before the caret. */
export function linkSoughtIn(state: EditorState): string | undefined {
  const { head, empty } = state.selection.main;
  return empty ? soughtLink(state.sliceDoc(state.doc.lineAt(head).from, head)) : undefined;
}

export function link(view: EditorView, note: LinkTarget): boolean {
  return editing((text, selection) => linkToNote(text, selection, note))(view);
}

/** An offer that was made for fewer letters is not taken. */
function takeOffer(view: EditorView): boolean {
  const offer = view.state.field(offered);
  return offer !== null && offer.sought === linkSoughtIn(view.state) && link(view, offer.note);
}

export const linking: Extension = [
  offered,
  Prec.high(keymap.of([{ key: 'Enter', run: takeOffer }])),
];
