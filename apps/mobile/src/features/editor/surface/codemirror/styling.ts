import type { Range, Text } from '@codemirror/state';
import { Decoration, ViewPlugin, type EditorView, type ViewUpdate } from '@codemirror/view';
import { isListItem, lineShape, Nesting, shownSpans, type StyledLine } from '@notebook/model';
import { inContextOn, referencesInContext, styleSourceLine } from './references';
import { settings, source } from './source';

const spanStyles = [
  'bold',
  'italic',
  'struck',
  'highlight',
  'code',
  'mark',
  'href',
  'noteId',
  'reference',
] as const;

/** How far above the screen a nested item's parents are looked for. */
const longestList = 200;

/** Styles only the lines on screen, and parses only those that changed: a note's length costs nothing. */
class Styling {
  decorations = Decoration.none;
  private parsed = new Map<string, StyledLine>();

  constructor(view: EditorView) {
    this.decorate(view);
  }

  update({ state, startState, viewportChanged, view }: ViewUpdate): void {
    const isReset = state.facet(settings) !== startState.facet(settings);
    const isEdited = state.field(source).doc !== startState.field(source).doc;
    const isReread = state.field(referencesInContext) !== startState.field(referencesInContext);
    if (isReset) this.parsed.clear();
    if (isReset || isEdited || isReread || viewportChanged) this.decorate(view);
  }

  private decorate({ state, viewport }: EditorView): void {
    const { showMarks } = state.facet(settings);
    const { doc } = state.field(source);
    const first = state.doc.lineAt(viewport.from).number;
    const last = state.doc.lineAt(viewport.to).number;
    const nesting = nestingBefore(doc, first);
    const parsed = new Map<string, StyledLine>();
    const ranges: Range<Decoration>[] = [];
    for (let number = first; number <= last; number++) {
      const line = doc.line(number);
      const key = [line.text, ...inContextOn(state, line).map((at) => [at.start, at.end])].join(
        '\n',
      );
      const styled = this.parsed.get(key) ?? styleSourceLine(state, line);
      parsed.set(key, styled);

      let position = state.doc.line(number).from;
      ranges.push(lineDecoration(styled, nesting.depthOf(styled), showMarks).range(position));
      for (const span of showMarks ? styled.spans : shownSpans(line.text, styled)) {
        const end = position + span.end - span.start;
        const classes = spanStyles.filter((style) => span[style]).map((style) => `md-${style}`);
        if (classes.length > 0) {
          ranges.push(Decoration.mark({ class: classes.join(' ') }).range(position, end));
        }
        position = end;
      }
    }
    this.parsed = parsed;
    this.decorations = Decoration.set(ranges, true);
  }
}

export const styling = ViewPlugin.fromClass(Styling, {
  decorations: (plugin) => plugin.decorations,
});

function nestingBefore(doc: Text, number: number): Nesting {
  const above = [];
  for (let at = number - 1; at > 0 && above.length < longestList; at--) {
    const shape = lineShape(doc.line(at).text);
    above.unshift(shape);
    if (shape.indent === 0 && shape.kind !== 'blank') break;
  }
  const nesting = new Nesting();
  for (const shape of above) nesting.depthOf(shape);
  return nesting;
}

/** The theme draws a line's bullet, number or box from these. */
function lineDecoration(line: StyledLine, depth: number, showMarks: boolean): Decoration {
  const { kind, level, quoted, checked } = line;
  const isItem = isListItem(line) && !showMarks;
  const classes = [
    (kind === 'heading' || !showMarks) && `md-${kind}`,
    kind === 'heading' && `md-heading${level}`,
    quoted && 'md-quote',
    checked && 'md-done',
    isItem && 'md-item',
  ];
  const digits = kind === 'numbered' ? `${level}`.length : 1;
  const attributes = {
    style: `--depth: ${depth}; --digits: ${digits}`,
    ...(kind === 'numbered' && { 'data-number': `${level}.` }),
  };
  return Decoration.line({
    class: classes.filter(Boolean).join(' '),
    ...(isItem && { attributes }),
  });
}
