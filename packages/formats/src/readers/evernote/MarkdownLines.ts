import type { SpanStyle, TextRun } from '@notebook/model';
import { importLimits } from '../../importLimits';
import { markEmphasis } from '../../notes/markEmphasis';
import { Unreadable } from '../../Skip';

const marks = { bold: '**', italic: '*', struck: '~~' };

/** Collects styled text into lines of Markdown. Emphasis never spans two of them. */
export class MarkdownLines {
  /** Goes before the next line that has text, once: a bullet, a box or a heading's marks. */
  marker = '';
  /** Set to join the next line that has text to the one before, as a table's cells are. */
  joint = '';
  private readonly lines: string[] = [];
  private runs: TextRun[] = [];
  private lead = '';
  private size = 0;

  get count(): number {
    return this.lines.length;
  }

  get hasText(): boolean {
    return this.runs.length > 0;
  }

  /** `margin` holds the quote marks and the indentation of the lists around the line. */
  write(text: string, style: SpanStyle, margin: string): void {
    const afterSpace = this.runs.at(-1)?.text.endsWith(' ') ?? true;
    const words = afterSpace && text.startsWith(' ') ? text.slice(1) : text;
    if (!words) return;
    if (!this.hasText) {
      this.lead = margin + this.marker;
      this.marker = '';
    }
    this.runs.push({ ...style, text: words });
  }

  endLine(): void {
    if (!this.hasText) return;
    const marked = this.lead + markEmphasis(this.runs, marks, link);
    const line = marked.replaceAll('\u00a0', ' ').trimEnd();
    this.runs = [];
    // A link around many lines is written once for each, so the text can outgrow its markup.
    if ((this.size += line.length) > importLimits.noteBytes) throw new Unreadable('too-long');
    if (!line) return this.joint ? undefined : this.endParagraph();
    this.lines.push(this.joint ? this.lines.pop() + this.joint + line : line);
    this.joint = '';
  }

  endParagraph(): void {
    this.endLine();
    if (this.lines.at(-1)) this.lines.push('');
  }

  toString(): string {
    this.endLine();
    return this.lines.join('\n').trimEnd();
  }
}

function link(label: string, href: string): string {
  const address = href.replaceAll(' ', '%20').replaceAll('(', '%28').replaceAll(')', '%29');
  return `[${label}](${address})`;
}
