import type { SpanStyle } from '@notebook/model';
import { importLimits } from '../importLimits';
import { checklistLine } from '../notes/checklist';
import { Unreadable } from '../Skip';
import { MarkdownLines } from './MarkdownLines';
import { raised } from './raised';
import { indentOf, isRaised, styleOf, type Attributes } from './styleOf';

export interface ReadHtml {
  markdown: string;
  /** Places where the text shows a picture or a file that has been left out. */
  media: number;
  encrypted: number;
}

/** The photo line for an `img` or `en-media` element, or undefined to leave it out. */
export type PhotoLineFor = (attributes: Attributes) => string | undefined;

/** What an element inherits from those around it. */
interface Scope {
  style: SpanStyle;
  margin: string;
  /** What its start and its end do to the lines. */
  breaks?: 'line' | 'paragraph';
  /** It has set the marker of its first line. */
  marks?: 'heading' | 'item';
  inHeading?: boolean;
  list?: { next: number | null; margin: string; checklist: boolean };
  /** How many lines came before the table row that this is in. */
  rowStart?: number;
  /** Word writes out a list item's bullet or number, in an element of its own. */
  isWordMarker?: boolean;
  /** In tab stops. */
  indent?: number;
  raised?: boolean;
  preformatted?: boolean;
  hidden?: boolean;
}

const lineElements =
  /^(?:div|li|tr|td|th|dt|dd|caption|section|article|center|address|figcaption|header|footer)$/;
const paragraphElements = /^(?:p|h[1-6]|ul|ol|dl|blockquote|table|pre|hr)$/;
const hiddenElements = /^(?:en-crypt|style|script|title|template|noscript|xml)$/;
const deepestMargin = 40;
const deepestIndent = 8;
/** Em spaces, since Markdown shows ordinary ones only under a list item. */
const tabStop = '\u2003\u2003';

/**
 * Turns HTML from Evernote, Word, Google Docs or a web page into the Markdown that someone would
 * have typed. It is fed by htmlparser2, or by a browser's own parser.
 */
export class HtmlReader {
  private readonly lines = new MarkdownLines();
  private readonly scopes: Scope[] = [{ style: {}, margin: '' }];
  private readonly counts = { media: 0, encrypted: 0 };
  private markerMargin = '';

  constructor(private readonly photoLineFor?: PhotoLineFor) {}

  get result(): ReadHtml {
    return { markdown: this.lines.toString(), ...this.counts };
  }

  onopentag(name: string, attributes: Attributes): void {
    if (this.scopes.length > importLimits.markupDepth) throw new Unreadable('broken');
    const outer = this.scopes.at(-1)!;
    const css = attributes.style ?? '';
    const level = headingLevel(name, attributes);
    const inHeading = outer.inHeading || level > 0;
    const style = styleOf(name, attributes, outer.style);
    const scope: Scope = {
      ...outer,
      style: inHeading ? { ...style, bold: false } : style,
      breaks: breaksOf(name, css, outer),
      marks: undefined,
      inHeading,
    };
    scope.hidden ||= hiddenElements.test(name);
    scope.preformatted ||= name === 'pre';
    scope.raised ||= isRaised(name, css);
    if ((name === 'p' || name === 'div') && !isCompact(outer)) {
      scope.indent = Math.min(deepestIndent, (outer.indent ?? 0) + indentOf(css));
    }
    scope.isWordMarker ||= /mso-list:\s*ignore/i.test(css);
    this.scopes.push(scope);
    this.separate(scope);

    const wordLevel = Number(/mso-list:\s*l\d+\s+level(\d)/.exec(css)?.[1]);
    if (level && !this.lines.marker) this.mark(scope, `${'#'.repeat(level)} `, 'heading');
    else if (wordLevel) this.mark(scope, '- ', 'item', indentation(outer.margin, wordLevel));
    else if (name === 'ul' || name === 'ol') this.openList(name, attributes, scope);
    else if (name === 'li') this.openItem(attributes, scope);
    else this.openOther(name, attributes, scope);
  }

  onclosetag(name: string): void {
    if (this.scopes.length === 1) return;
    const scope = this.scopes.pop()!;
    if (scope.marks) this.lines.marker = '';
    this.separate(scope);
    if (name === 'tr') this.lines.joint = '';
  }

  ontext(written: string): void {
    const scope = this.scopes.at(-1)!;
    if (scope.hidden) return;
    const text = scope.raised ? raised(written) : written;
    if (scope.isWordMarker) return this.takeWordMarker(text);
    if (!scope.preformatted) return this.write(text.replace(/[ \t\r\n]+/g, ' '), scope);
    text.split(/\r?\n/).forEach((line, index) => {
      if (index > 0) this.lines.endLine();
      this.write(line.replaceAll(' ', '\u00a0'), scope);
    });
  }

  private openList(name: string, attributes: Attributes, scope: Scope) {
    const outer = scope.list;
    // An item that only holds this list gives its number back.
    if (outer?.next && this.lines.marker === `${outer.next - 1}. `) outer.next--;
    scope.indent = 0;
    // Evernote puts a nested list beside its parent item, not inside it.
    if (outer) scope.margin = deeper(outer.margin, outer.next === null ? '  ' : '   ');
    const next = name === 'ol' ? Number(attributes.start) || 1 : null;
    const checklist = /--en-todo:\s*true/.test(attributes.style ?? '');
    scope.list = { next, margin: scope.margin, checklist };
  }

  private openItem(attributes: Attributes, scope: Scope) {
    const { style: css = '', 'data-aria-level': level } = attributes;
    const checked = /--en-checked:\s*(true|false)/.exec(css)?.[1] ?? attributes['aria-checked'];
    // An item without a marker only holds a nested list, and takes no number.
    if (!checked && /list-style(?:-type)?:\s*none/.test(css)) return;
    const bullet = scope.list?.next == null ? '- ' : `${scope.list.next++}. `;
    // Word Online has a list for each item, and says how deep it is.
    if (level) scope.margin = indentation('', Number(level));
    // Google Docs strikes out what is ticked.
    if (checked === 'true') scope.style = { ...scope.style, struck: false };
    this.mark(scope, checked || scope.list?.checklist ? checkbox(checked) : bullet, 'item');
    scope.margin = deeper(scope.margin, ' '.repeat(bullet.length));
  }

  private openOther(name: string, attributes: Attributes, scope: Scope) {
    const { lines } = this;
    if (name === 'en-todo' || (name === 'input' && attributes.type === 'checkbox')) {
      const box = checkbox(name === 'input' ? `${'checked' in attributes}` : attributes.checked);
      if (lines.hasText) return this.write(box.slice(2), scope);
      if (!lines.marker) this.markerMargin = scope.margin;
      lines.marker = box;
    } else if (name === 'br') {
      if (lines.hasText) lines.endLine();
      else if (!isCompact(scope)) lines.endParagraph();
    } else if (name === 'td' || name === 'th') {
      if (lines.count > (scope.rowStart ?? Infinity)) lines.joint = ' | ';
    } else if (name === 'tr') scope.rowStart = lines.count;
    else if (name === 'hr') this.write('---', { ...scope, style: {}, indent: 0 });
    else if (name === 'blockquote') scope.margin = deeper(scope.margin, '> ');
    else if (name === 'en-media' || name === 'img') this.openMedia(attributes, scope);
    else if (name === 'en-crypt') this.counts.encrypted++;
  }

  private openMedia(attributes: Attributes, { hidden }: Scope) {
    const line = hidden ? undefined : this.photoLineFor?.(attributes);
    if (line) this.lines.writePhoto(line);
    else this.counts.media++;
  }

  /** Markdown counts only in digits, so "a)" and "IV." stay as words after a bullet. */
  private takeWordMarker(text: string) {
    const label = text.trim();
    if (/^\d{1,9}[.)]?$/.test(label) && this.lines.marker === '- ') {
      this.lines.marker = `${parseInt(label)}. `;
    } else if (/^\(?[\p{L}\d.]+[.)]$|^\d[\d.]*$/u.test(label)) this.lines.marker += `${label} `;
  }

  private mark(scope: Scope, marker: string, marks: Scope['marks'], margin = scope.margin) {
    scope.marks = marks;
    this.lines.marker = marker;
    this.markerMargin = margin;
  }

  private write(text: string, { style, margin, indent = 0 }: Scope) {
    const lead = this.lines.marker ? this.markerMargin : margin + tabStop.repeat(indent);
    this.lines.write(text, style, lead);
  }

  private separate({ breaks }: Scope) {
    if (breaks === 'paragraph') this.lines.endParagraph();
    else if (breaks) this.lines.endLine();
  }
}

function headingLevel(name: string, attributes: Attributes): number {
  if (attributes.role === 'heading') return Math.min(6, Number(attributes['aria-level']) || 2);
  if (attributes.class === 'MsoTitle') return 1;
  return Number(/^h([1-6])$/.exec(name)?.[1] ?? 0);
}

function breaksOf(name: string, css: string, outer: Scope): Scope['breaks'] {
  if (!paragraphElements.test(name)) return lineElements.test(name) ? 'line' : undefined;
  // A word processor's lines are paragraphs with no space between them.
  const isTight = /^[pou]l?$/.test(name) && tightStyle.test(css);
  return isTight || isCompact(outer) ? 'line' : 'paragraph';
}

const tightStyle = /mso-list:|(?:^|[;\s])margin(?:-bottom)?:\s*0[a-z]*\s*(?:;|$)/;

/** An empty line would break a list or a table in two. */
function isCompact({ list, rowStart }: Scope): boolean {
  return list !== undefined || rowStart !== undefined;
}

function checkbox(checked = ''): string {
  return checklistLine('', checked.toLowerCase() === 'true');
}

function indentation(margin: string, level: number): string {
  return margin + '   '.repeat(Math.min(8, Math.max(0, level - 1 || 0)));
}

function deeper(margin: string, step: string): string {
  return margin.length < deepestMargin ? margin + step : margin;
}
