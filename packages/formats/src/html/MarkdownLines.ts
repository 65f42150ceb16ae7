import { lettersOf, noteLimits, writeLine, type SpanStyle, type TextRun } from '@notebook/model';
import { importLimits } from '../importLimits';
import { markEmphasis } from '../notes/markEmphasis';
import { withTimesSigns } from '../notes/withTimesSigns';
import { Unreadable } from '../Skip';

/** A longer address might not be read back as a link, so it follows its label as text. */
const longestLink = 1000;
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
  private countAtPhoto = -1;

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
    const marked = this.lead + markRuns(this.runs);
    const line = marked.replaceAll('\u00a0', ' ').trimEnd();
    this.runs = [];
    // A link around many lines is written once for each, so the text can outgrow its markup.
    if ((this.size += line.length) > importLimits.noteBytes) throw new Unreadable('too-long');
    if (!line) return this.joint ? undefined : this.endParagraph();
    const joins = this.joint && this.count !== this.countAtPhoto;
    this.lines.push(joins ? this.lines.pop() + this.joint + line : line);
    this.joint = '';
  }

  /** A photo has a line to itself, also in a list or a table. */
  writePhoto(line: string): void {
    this.endLine();
    this.countAtPhoto = this.lines.push(line);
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

/** Where nothing is styled, any marks are the writer's own Markdown, and stay as they were typed. */
function markRuns(runs: TextRun[]): string {
  if (runs.every(standsApart)) return markEmphasis(runs, marks, (label) => label);
  const styled = runs.map(({ text, href, ...style }, at) => {
    const isBare = !href || href === text.trim() || href === `https://${text.trim()}`;
    const isLink = !isBare && href.length <= longestLink;
    const address = isBare || isLink || runs[at + 1]?.href === href ? '' : ` (${href})`;
    return { text: text + address, style: { ...style, link: isLink ? linkTo(href) : undefined } };
  });
  const plain = styled.map(({ text }) => text).join('');
  const isStyled = styled.some(({ style }) => Object.values(style).some(Boolean));
  if (!isStyled || plain.length > noteLimits.body) return withTimesSigns(plain);
  const letters = styled.flatMap(({ text, style }) => lettersOf(text, style));
  return writeLine({ prefix: '', letters });
}

/** One plain emphasis on whole words is nearly all there is, and needs no parsing to be sure of. */
function standsApart(run: TextRun, at: number, runs: TextRun[]): boolean {
  const { text, bold, italic, struck } = run;
  const before = runs[at - 1];
  const count = [bold, italic, struck].filter(Boolean).length;
  if (run.href || run.highlight || count > 1 || /[\\*_~=`[\]<>/]|www\./.test(text)) return false;
  if (!before || before.text.endsWith(' ')) return true;
  if (before.bold === bold && before.italic === italic && before.struck === struck) return true;
  return (count > 0 ? /^ / : /^[ .,;:!?)]/).test(text);
}

function linkTo(href: string) {
  const address = href.replaceAll(' ', '%20').replaceAll('(', '%28').replaceAll(')', '%29');
  return { open: '[', close: `](${address})` };
}
