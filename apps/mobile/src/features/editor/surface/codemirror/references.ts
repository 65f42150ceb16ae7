import {
  RangeSet,
  RangeValue,
  StateEffect,
  StateField,
  type EditorState,
  type Extension,
  type Line,
} from '@codemirror/state';
import { ViewPlugin, type EditorView, type ViewUpdate } from '@codemirror/view';
import { NoteScanner, styleLine, type FoundReference, type StyledLine } from '@notebook/model';
import { settings, source, sourceStep } from './source';

/*
 * A reference that names its book is read from its own line, at each key. One such as "v. 22"
 * depends on the whole note, so it is read in a pause and carried along with the text until the next.
 */

const pauseMs = 600;

class InContext extends RangeValue {
  // What is typed at either end is no part of it until the note has been read again.
  override startSide = 1;
  override endSide = -1;

  constructor(readonly found: FoundReference) {
    super();
  }
}

const setInContext = StateEffect.define<RangeSet<InContext>>();

/** With positions in the source. */
export const referencesInContext = StateField.define<RangeSet<InContext>>({
  create: () => RangeSet.empty,
  update(value, transaction) {
    for (const effect of transaction.effects) if (effect.is(setInContext)) return effect.value;
    const step = transaction.annotation(sourceStep);
    return step ? value.map(step.changes) : value;
  },
});

class Rereading {
  private readonly scanner = new NoteScanner();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly view: EditorView) {
    this.schedule(0);
  }

  update({ state, startState }: ViewUpdate): void {
    if (state.facet(settings).reading !== startState.facet(settings).reading) this.schedule(0);
    else if (state.field(source).doc !== startState.field(source).doc) this.schedule(pauseMs);
  }

  destroy(): void {
    clearTimeout(this.timer);
  }

  private schedule(ms: number) {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.read(), ms);
  }

  private read() {
    const { state } = this.view;
    const { doc } = state.field(source);
    const note = { title: '', ...state.facet(settings).reading, body: doc.toString() };
    const ranges = this.scanner.scan(note).flatMap((line, number) =>
      line
        .filter((found) => found.inContext && number > 0)
        .map((found) => {
          const { from } = doc.line(number);
          return new InContext(found).range(from + found.start, from + found.end);
        }),
    );
    if (ranges.length === 0 && state.field(referencesInContext).size === 0) return;
    this.view.dispatch({ effects: setInContext.of(RangeSet.of(ranges, true)) });
  }
}

export const references: Extension = [referencesInContext, ViewPlugin.fromClass(Rereading)];

/** Those on a line of the source, with offsets into it. */
export function inContextOn(state: EditorState, line: Line): FoundReference[] {
  const onLine: FoundReference[] = [];
  state.field(referencesInContext).between(line.from, line.to, (from, to, { found }) => {
    onLine.push({ ...found, start: from - line.from, end: to - line.from });
  });
  return onLine;
}

/** With a window, the spans may leave out what lies far from it. */
export function styleSourceLine(
  state: EditorState,
  line: Line,
  from = 0,
  to = line.length,
): StyledLine {
  const { reading } = state.facet(settings);
  return styleLine(line.text, reading, from, to, inContextOn(state, line));
}
