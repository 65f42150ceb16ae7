import { readPhotoLine, type PhotoLine } from '../photos';
import { scanNote } from '../scripture';
import type { SpanStyle, StyledSpan } from './inlineSpans';
import type { LineKind } from './lineShape';
import { Nesting } from './Nesting';
import { splitterAt } from './splitterAt';
import { styleLine, type ReferenceReading } from './styleLine';
import type { TextRange } from './textChange';

/** Text as it is read: without its markup, and never HTML. */
export interface TextRun extends Omit<SpanStyle, 'mark'> {
  text: string;
  /** Which of the marked ranges it lies in. */
  match?: number;
}

/** One line of a note. A run of empty lines is one `blank` block. */
export interface MarkdownBlock {
  kind: LineKind;
  /** The line's offset in the text. */
  start: number;
  quoted: boolean;
  /** How many list items it is nested under. */
  depth: number;
  /** A heading's level, or a numbered item's number as written. */
  level: number;
  checked: boolean;
  runs: TextRun[];
  photo?: PhotoLine;
}

/** The `marked` ranges are in order, and do not overlap. */
export function parseMarkdown(
  text: string,
  reading?: ReferenceReading,
  marked: readonly TextRange[] = [],
): MarkdownBlock[] {
  const blocks: MarkdownBlock[] = [];
  const nesting = new Nesting();
  const splitAtMarked = splitterAt(marked);
  let start = 0;
  const inNote =
    reading?.title === undefined ? [] : scanNote({ ...reading, title: reading.title, body: text });
  for (const [at, line] of text.split('\n').entries()) {
    const bare = line.endsWith('\r') ? line.slice(0, -1) : line;
    const styled = styleLine(bare, reading, 0, bare.length, inNote[at + 1]);
    const { kind, quoted, level, checked } = styled;
    const depth = nesting.depthOf(styled);
    if (kind !== 'blank' || (blocks.at(-1)?.kind ?? 'blank') !== 'blank') {
      const block = {
        kind,
        start,
        quoted,
        depth,
        level,
        checked,
        runs: runsOf(line, splitAtMarked(styled.spans, start)),
      };
      blocks.push(kind === 'photo' ? { ...block, photo: readPhotoLine(bare) } : block);
    }
    start += line.length + 1;
  }
  if (blocks.at(-1)?.kind === 'blank') blocks.pop();
  return blocks;
}

function runsOf(line: string, spans: StyledSpan[]): TextRun[] {
  return spans
    .filter((span) => !span.mark)
    .map(({ start, end, link: _link, ...style }) => ({ ...style, text: line.slice(start, end) }));
}

/** What stands before a list item when it is read. Empty for any other block. */
export function listMarker({ kind, level, checked }: MarkdownBlock): string {
  if (kind === 'numbered') return `${level}.`;
  if (kind === 'task') return checked ? '☑' : '☐';
  return kind === 'bullet' ? '•' : '';
}
