import { isWordless } from '../lineShape';
import { endOf } from '../linesIn';
import type { TextRange } from '../textChange';
import {
  columnOf,
  positionOf,
  readLineAt,
  type Letter,
  type LetterStyle,
  type ShownLine,
} from './readLine';
import { replaceLines, type NewLine, type Place, type TextEdit } from './replaceLines';

/** The lines at the two ends of a selection, and what is left of them without it. */
export class Cut {
  readonly first: ShownLine;
  readonly last: ShownLine;
  readonly head: Letter[];
  readonly tail: Letter[];
  /** The first letter that goes, if it is on the first line. */
  readonly removed: Letter | undefined;

  constructor(
    private readonly text: string,
    { start, end }: TextRange,
  ) {
    this.first = readLineAt(text, start);
    this.last = end > endOf(this.first) ? readLineAt(text, end) : this.first;
    this.head = this.first.letters.slice(0, columnOf(this.first, start));
    this.tail = this.last.letters.slice(columnOf(this.last, end));
    const next = this.first.letters[this.head.length];
    this.removed = next === this.tail[0] ? undefined : next;
  }

  /** A line that goes whole takes its marker along, and the line below keeps its own. */
  get prefix(): string {
    const { first, last, head, tail } = this;
    const isEmptyItem = first.letters.length === 0 && first.prefix !== '' && !isWordless(first);
    if (first === last || head.length > 0 || isEmptyItem) return first.prefix;
    return tail.length > 0 || (last.prefix && last.letters.length === 0) ? last.prefix : '';
  }

  /** What a letter typed here looks like. A link or code goes on only from within. */
  get style(): LetterStyle {
    if (this.removed) return this.removed.style;
    const [before, after] = [this.head.at(-1)?.style, this.tail[0]?.style];
    const link = before?.link?.close === after?.link?.close ? before?.link : undefined;
    return { ...(before ?? after), link, code: before?.code && after?.code };
  }

  /** One line, with these letters in place of the selection. */
  joined(letters: Letter[], written: string): NewLine {
    const { text, first, last, head, tail } = this;
    const inner = positionOf(first, head.length);
    const outer = first.letters[head.length]?.at ?? endOf(first);
    const resumed = positionOf(last, last.letters.length - tail.length);
    const ranges = [
      [inner, resumed],
      [outer, Math.max(outer, resumed)],
    ];
    const preferred = ranges.map(
      ([from, to]) => text.slice(first.start, from) + written + text.slice(to, endOf(last)),
    );
    return { prefix: this.prefix, letters: head.concat(letters, tail), preferred };
  }

  replaceWith(lines: NewLine[], caret: Place): TextEdit {
    return replaceLines(this.text, [this.first, this.last], lines, caret);
  }
}
