import { Facet, type Range } from '@codemirror/state';
import { Decoration, ViewPlugin, type EditorView, type ViewUpdate } from '@codemirror/view';
import {
  isListItem,
  styleLine,
  type ReferenceReading,
  type StyledSpan,
  type StyledLine,
} from '@notebook/model';

export const referenceReading = Facet.define<ReferenceReading, ReferenceReading | undefined>({
  combine: (values) => values[0],
});

const spanStyles = ['bold', 'italic', 'struck', 'code', 'mark', 'href', 'reference'] as const;

/** Styles only the lines on screen, and parses only those that changed: a note's length costs nothing. */
class MarkdownStyling {
  decorations = Decoration.none;
  private parsed = new Map<string, StyledLine>();

  constructor(view: EditorView) {
    this.decorate(view);
  }

  update(update: ViewUpdate): void {
    const reread =
      update.state.facet(referenceReading) !== update.startState.facet(referenceReading);
    if (reread) this.parsed.clear();
    if (reread || update.docChanged || update.viewportChanged) this.decorate(update.view);
  }

  private decorate({ state, visibleRanges }: EditorView): void {
    const reading = state.facet(referenceReading);
    const parsed = new Map<string, StyledLine>();
    const ranges: Range<Decoration>[] = [];
    for (const { from, to } of visibleRanges) {
      for (let position = from; position <= to;) {
        const line = state.doc.lineAt(position);
        const whole = line.from >= from && line.to <= to;
        const styled =
          this.parsed.get(line.text) ??
          styleLine(line.text, reading, from - line.from, to - line.from);
        if (whole) parsed.set(line.text, styled);
        if (line.from >= from) ranges.push(...lineDecoration(line.text, styled, line.from));
        for (const span of styled.spans) {
          const classes = spanClasses(span, styled);
          const [start, end] = [line.from + span.start, line.from + span.end];
          if (classes && end > from && start < to) {
            ranges.push(Decoration.mark({ class: classes }).range(start, end));
          }
        }
        position = line.to + 1;
      }
    }
    this.parsed = parsed;
    this.decorations = Decoration.set(ranges, true);
  }
}

export const markdownStyling = ViewPlugin.fromClass(MarkdownStyling, {
  decorations: (plugin) => plugin.decorations,
});

function spanClasses(span: StyledSpan, line: StyledLine): string {
  const classes = spanStyles.filter((style) => span[style]).map((style) => `md-${style}`);
  if (span.start === 0 && isListItem(line)) classes.push('md-marker');
  if (span.start === 0 && line.kind === 'task') classes.push('md-box');
  return classes.join(' ');
}

function lineDecoration(text: string, line: StyledLine, from: number): Range<Decoration>[] {
  const classes = [
    line.kind === 'heading' && `md-heading md-heading${line.level}`,
    line.quoted && 'md-quote',
    line.checked && 'md-done',
    isListItem(line) && 'md-item',
  ].filter(Boolean);
  if (classes.length === 0) return [];
  const attributes = { style: `--marker: ${markerWidth(text.slice(0, line.contentStart))}em` };
  return [Decoration.line({ class: classes.join(' '), attributes }).range(from)];
}

/** In ems of Literata, so that an item's wrapped lines start under its first word. */
function markerWidth(marker: string): number {
  const widths: Record<string, number> = { ' ': 0.4, '-': 0.39, '.': 0.26, '[': 0.36, ']': 0.36 };
  return Math.min(
    8,
    [...marker].reduce((width, letter) => width + (widths[letter] ?? 0.55), 0),
  );
}
