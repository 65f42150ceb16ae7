import type { SpanStyle } from '@notebook/model';
import { Parser } from 'htmlparser2';
import { importLimits } from '../../importLimits';
import { checklistLine } from '../../notes/checklist';
import { Unreadable } from '../../Skip';
import { MarkdownLines } from './MarkdownLines';

export interface EnmlText {
  markdown: string;
  /** Places where the note shows a picture or a file. */
  media: number;
  encrypted: number;
}

/** What an element inherits from those around it. */
interface Scope {
  style: SpanStyle;
  margin: string;
  list?: { next: number | null; margin: string; checklist: boolean };
  /** How many lines came before the table row that this is in. */
  rowStart?: number;
  preformatted?: boolean;
  hidden?: boolean;
}

const lineElements =
  /^(?:div|li|tr|td|th|dt|dd|caption|section|article|center|address|figcaption)$/;
const paragraphElements = /^(?:p|h[1-6]|ul|ol|dl|blockquote|table|pre|hr)$/;
const hiddenElements = /^(?:en-crypt|style|script|title)$/;
const deepestMargin = 40;

/** Evernote's XHTML as the Markdown that someone would have typed. */
export function enmlToMarkdown(enml: string): EnmlText {
  const lines = new MarkdownLines();
  const scopes: Scope[] = [{ style: {}, margin: '' }];
  const counts = { media: 0, encrypted: 0 };
  let margin = '';

  function write(text: string, { style, margin: scopeMargin }: Scope) {
    lines.write(text, style, lines.marker ? margin : scopeMargin);
  }

  function mark(marker: string, at: string) {
    lines.marker = marker;
    margin = at;
  }

  function separate(name: string, outer: Scope) {
    const isParagraph = paragraphElements.test(name);
    if (!isParagraph && !lineElements.test(name)) return;
    if (isParagraph && !isCompact(outer)) lines.endParagraph();
    else lines.endLine();
  }

  function open(name: string, attributes: Record<string, string>, outer: Scope): Scope {
    const css = attributes.style ?? '';
    const scope = { ...outer, style: styleOf(name, attributes, outer.style) };
    separate(name, outer);
    if (name === 'ul' || name === 'ol') {
      // Evernote puts a nested list beside its parent item, not inside it.
      const indent = outer.list?.next == null ? '  ' : '   ';
      scope.margin = outer.list ? deeper(outer.list.margin, indent) : outer.margin;
      const next = name === 'ol' ? Number(attributes.start) || 1 : null;
      scope.list = { next, margin: scope.margin, checklist: /--en-todo:\s*true/.test(css) };
    } else if (name === 'li') {
      const bullet = outer.list?.next == null ? '- ' : `${outer.list.next++}. `;
      const checked = /--en-checked:\s*(true|false)/.exec(css)?.[1];
      mark(checked || outer.list?.checklist ? checkbox(checked) : bullet, outer.margin);
      scope.margin = deeper(outer.margin, ' '.repeat(bullet.length));
    } else if (name === 'en-todo') {
      if (lines.hasText) write(checkbox(attributes.checked).slice(2), scope);
      else mark(checkbox(attributes.checked), lines.marker ? margin : scope.margin);
    } else if (/^h[1-6]$/.test(name) && !lines.marker) {
      mark(`${'#'.repeat(Number(name[1]))} `, scope.margin);
    } else if (name === 'br') {
      if (lines.hasText) separate('div', scope);
      else if (!isCompact(scope)) lines.endParagraph();
    } else if (name === 'td' || name === 'th') {
      if (lines.count > (outer.rowStart ?? Infinity)) lines.joint = ' | ';
    } else if (name === 'tr') scope.rowStart = lines.count;
    else if (name === 'hr') write('---', { ...scope, style: {} });
    else if (name === 'blockquote') scope.margin = deeper(outer.margin, '> ');
    else if (name === 'en-media' || name === 'img') counts.media++;
    else if (name === 'en-crypt') counts.encrypted++;
    scope.hidden ||= hiddenElements.test(name);
    scope.preformatted ||= name === 'pre';
    return scope;
  }

  new Parser(
    {
      onopentag(name, attributes) {
        if (scopes.length > importLimits.markupDepth) throw new Unreadable('broken');
        scopes.push(open(name, attributes, scopes.at(-1)!));
      },
      onclosetag(name) {
        if (scopes.length > 1) scopes.pop();
        if (name === 'li' || /^h[1-6]$/.test(name)) lines.marker = '';
        separate(name, scopes.at(-1)!);
        if (name === 'tr') lines.joint = '';
      },
      ontext(text) {
        const scope = scopes.at(-1)!;
        if (scope.hidden) return;
        if (!scope.preformatted) return write(text.replace(/[ \t\r\n]+/g, ' '), scope);
        text.split(/\r?\n/).forEach((line, index) => {
          if (index > 0) lines.endLine();
          write(line.replaceAll(' ', '\u00a0'), scope);
        });
      },
    },
    { recognizeSelfClosing: true, recognizeCDATA: true },
  ).end(enml);
  return { markdown: lines.toString(), ...counts };
}

function styleOf(name: string, attributes: Record<string, string>, outer: SpanStyle) {
  const { style: css = '', href = '' } = attributes;
  const style = { ...outer };
  if (/^(?:b|strong)$/.test(name) || /font-weight:\s*(?:bold|[6-9]00)/.test(css)) style.bold = true;
  if (/^(?:i|em)$/.test(name) || /font-style:\s*italic/.test(css)) style.italic = true;
  if (/^(?:s|strike|del)$/.test(name) || css.includes('line-through')) style.struck = true;
  // An evernote:/// link leads nowhere outside Evernote, so only its text stays.
  if (name === 'a' && /^(?:https?|mailto):/i.test(href)) style.href = href;
  return style;
}

/** An empty line would break a list or a table in two. */
function isCompact({ list, rowStart }: Scope): boolean {
  return list !== undefined || rowStart !== undefined;
}

function checkbox(checked = ''): string {
  return checklistLine('', checked.toLowerCase() === 'true');
}

function deeper(margin: string, step: string): string {
  return margin.length < deepestMargin ? margin + step : margin;
}
