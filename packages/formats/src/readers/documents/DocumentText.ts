import type { TextRun } from '@notebook/model';
import { MarkdownLines } from '../../html/MarkdownLines';
import { raised } from '../../html/raised';
import type { Format } from './Format';
import { deepestListLevel } from './ListCounter';

export interface ListItem {
  label: string;
  level: number;
  /** Tells one list from another. */
  list?: string;
}

type Line = TextRun[] | { photo: string };

/** In points: half an inch, which is what the Tab key and the indent button give. */
const indentStep = 36;
/** A title further down than this many lines is only a heading. */
const titleReach = 12;
/** Em spaces, since ordinary ones show only under a list item. */
const tabStop = '\u2003\u2003';
const runStyles = ['bold', 'italic', 'struck', 'highlight', 'href'] as const;

/** Turns a word processor's paragraphs into the Markdown that someone would have typed. */
export class DocumentText {
  title = '';
  private readonly lines = new MarkdownLines();
  private paragraph: Line[] = [];
  private readonly boxes: (() => void)[] = [];
  private readonly footnotes: (() => void)[] = [];
  private footnoteMark = '';
  private readonly openItems: (ListItem & { indent: number })[] = [];
  private tableDepth = 0;

  write(written: string, format: Format): void {
    if (format.hidden || !written) return;
    const href = format.href && /^(?:https?|mailto):/i.test(format.href) ? format.href : undefined;
    const text = written.replace(/[\r\n]/g, ' ');
    // A note has no underline, and italics are what it stands for.
    const isStressed = format.italic || (format.underlined && format.href === undefined);
    const run: TextRun = {
      text: format.raised ? raised(text) : text,
      bold: (format.bold && !format.heading) || undefined,
      italic: isStressed || undefined,
      struck: format.struck || undefined,
      highlight: format.highlight || undefined,
      href,
    };
    const line = this.paragraph.at(-1);
    if (!Array.isArray(line)) return void this.paragraph.push([run]);
    // Word cuts its runs wherever the writer paused, also within a word.
    const last = line.at(-1);
    if (last && runStyles.every((style) => last[style] === run[style])) last.text += run.text;
    else line.push(run);
  }

  breakLine(format: Format): void {
    if (format.heading) this.write(' ', format);
    else this.paragraph.push([]);
  }

  writePhoto(photo: string | undefined): void {
    if (photo) this.paragraph.push({ photo });
  }

  /** A text box follows the paragraph that it is anchored in. */
  writeBox(writeParagraphs: () => void): void {
    this.boxes.push(writeParagraphs);
  }

  /** Its number goes here, and its text at the end. */
  writeFootnote(writeParagraphs: () => void): void {
    this.write(`[${this.footnotes.push(writeParagraphs)}]`, {});
  }

  writeRow<Cell>(cells: Cell[], writeCell: (cell: Cell) => void): void {
    const start = this.lines.count;
    this.tableDepth++;
    for (const cell of cells) {
      if (this.lines.count > start) this.lines.joint = ' | ';
      writeCell(cell);
    }
    this.tableDepth--;
    this.lines.joint = '';
  }

  /** An empty line, but not within a table, which it would break in two. */
  leaveSpace(): void {
    if (this.tableDepth === 0) this.lines.endParagraph();
  }

  endParagraph(format: Format, item?: ListItem): void {
    const paragraph = this.paragraph.splice(0);
    const isTitle = format.role === 'title' && !this.title && this.lines.count < titleReach;
    const title = isTitle && paragraph.map(wordsOf).join(' ').trim();
    if (title) {
      this.title = title.replace(/\s+/g, ' ');
      for (const line of paragraph) if ('photo' in line) this.lines.writePhoto(line.photo);
    } else if (paragraph.length === 0) {
      if (!item) this.leaveSpace();
    } else if (format.role !== 'contents') this.writeParagraph(paragraph, format, item);
    for (const writeBox of this.boxes.splice(0)) writeBox();
  }

  finish(): string {
    this.endParagraph({});
    for (const [index, writeParagraphs] of this.footnotes.entries()) {
      this.footnoteMark = `[${index + 1}] `;
      writeParagraphs();
    }
    return this.lines.toString();
  }

  private writeParagraph(paragraph: Line[], format: Format, item?: ListItem) {
    const { lines } = this;
    const standsApart = format.heading || (!item && format.spaceAfter);
    if (standsApart) this.leaveSpace();
    const marker = markerOf(format, item);
    let margin = this.marginOf(format, item);
    if (marker) lines.joint = '';
    lines.marker = marker + this.footnoteMark;
    for (const line of paragraph) {
      const words = wordsOf(line);
      if ('photo' in line) lines.writePhoto(line.photo);
      else if (!words.trim()) this.leaveSpace();
      else {
        // Many outlines are indented with the Tab key.
        const tabs = marker || this.footnoteMark ? 0 : /^\t*/.exec(words)![0].length;
        const lead = lines.joint ? '' : margin + indentation(tabs, tabStop);
        for (const run of line) lines.write(singleSpaced(run.text), run, lead);
        lines.endLine();
        this.footnoteMark = '';
        if (item && line === paragraph[0]) margin += indentation(1);
      }
    }
    lines.marker = '';
    if (standsApart) this.leaveSpace();
  }

  private marginOf({ role, heading, indent = 0, rightIndent = 0 }: Format, item?: ListItem) {
    const steps = Math.round(indent / indentStep);
    const isQuote = role === 'quote' || (!item && steps > 0 && rightIndent >= indentStep / 2);
    if (item && !heading) return (isQuote ? '> ' : '') + indentation(this.depthOf(item, indent));
    if (heading || steps <= 0) this.openItems.length = 0;
    if (heading || isQuote) return heading ? '' : '> ';
    const depth = Math.min(steps, this.openItems.length);
    return depth > 0 ? indentation(depth) : indentation(steps, tabStop);
  }

  /** Bullets under a numbered point are often a list of their own, only set further in. */
  private depthOf(item: ListItem, indent: number): number {
    const open = this.openItems;
    for (let outer = open.at(-1); outer; outer = open.at(-1)) {
      const isFurtherIn = outer.list !== item.list && indent - outer.indent > indentStep / 4;
      if (outer.level < item.level || isFurtherIn) break;
      open.pop();
    }
    return open.push({ ...item, indent }) - 1;
  }
}

/** Markdown counts only in digits, so "a)" and "IV." stay as words after a bullet. */
function markerOf({ heading }: Format, item?: ListItem): string {
  const label = item?.label.trim() ?? '';
  const words = label && `${label} `;
  if (heading) return `${'#'.repeat(Math.min(6, heading))} ${words}`;
  if (!item) return '';
  const number = /^\(?(\d+)[.)]?$/.exec(label)?.[1];
  return number ? `${number}. ` : `- ${words}`;
}

function wordsOf(line: Line): string {
  return 'photo' in line ? '' : line.map(({ text }) => text).join('');
}

function singleSpaced(text: string): string {
  return text.replace(/[ \t]{2,}|\t/g, ' ');
}

function indentation(steps: number, step = '   '): string {
  return step.repeat(Math.max(0, Math.min(deepestListLevel, steps)));
}
