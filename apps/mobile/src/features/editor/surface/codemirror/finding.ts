import { StateEffect, StateField, type EditorState } from '@codemirror/state';
import { Decoration, EditorView, type Command } from '@codemirror/view';
import { findTerms, type TextRange } from '@notebook/model';
import type { Sought } from '../bridge/messages';
import { source, toShown } from './source';

interface Finding {
  sought: Sought;
  matches: TextRange[];
  current: number;
}

const setFinding = StateEffect.define<Finding | null>();
const match = Decoration.mark({ class: 'md-match' });
const currentMatch = Decoration.mark({ class: 'md-match md-current' });

export const finding = StateField.define<Finding | null>({
  create: () => null,
  update(value, { effects, docChanged, changes, newDoc }) {
    for (const effect of effects) if (effect.is(setFinding)) return effect.value;
    if (!value || !docChanged) return value;
    const { sought } = value;
    const moved = ({ start, end }: TextRange) => ({
      start: changes.mapPos(start, 1),
      end: changes.mapPos(end),
    });
    const matches =
      'terms' in sought
        ? findTerms(newDoc.toString(), sought.terms)
        : value.matches.map(moved).filter(isWritten);
    return { sought, matches, current: Math.max(0, Math.min(value.current, matches.length - 1)) };
  },
  provide: (field) =>
    EditorView.decorations.from(field, (value) =>
      Decoration.set(
        (value?.matches ?? []).map(({ start, end }, at) =>
          (at === value!.current ? currentMatch : match).range(start, end),
        ),
      ),
    ),
});

export function find(view: EditorView, sought: Sought | null): void {
  if (!sought) return show(view, null);
  const matches = matchesOf(view.state, sought);
  const current = 'first' in sought && sought.first < matches.length ? sought.first : 0;
  show(view, { sought, matches, current });
}

export function stepToMatch(step: 1 | -1): Command {
  return (view) => {
    const value = view.state.field(finding);
    const count = value?.matches.length;
    if (count) show(view, { ...value, current: (value.current + step + count) % count });
    return true;
  };
}

function matchesOf(state: EditorState, sought: Sought): TextRange[] {
  if ('terms' in sought) return findTerms(state.doc.toString(), sought.terms);
  const { length } = state.field(source).doc;
  const place = (position: number) => toShown(state, Math.max(0, Math.min(position, length)));
  return sought.ranges
    .map(({ start, end }) => ({ start: place(start), end: place(end) }))
    .filter(isWritten)
    .sort((a, b) => a.start - b.start);
}

/** The caret goes to the match, so that writing can go on from there. */
function show(view: EditorView, value: Finding | null) {
  const found = value?.matches[value.current];
  const scroll = found ? [EditorView.scrollIntoView(found.start, { y: 'center' })] : [];
  view.dispatch({
    effects: [setFinding.of(value), ...scroll],
    selection: found && { anchor: found.end },
  });
}

function isWritten({ start, end }: TextRange): boolean {
  return start < end;
}
