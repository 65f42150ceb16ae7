import type { SyntaxNode } from '@lezer/common';
import { Autolink, parser, Strikethrough } from '@lezer/markdown';
import type { Reference } from '../scripture';
import { highlightSyntax } from './highlightSyntax';
import { noteIdIn } from './noteLinks';

export interface SpanStyle {
  bold?: boolean;
  italic?: boolean;
  struck?: boolean;
  highlight?: boolean;
  code?: boolean;
  /** Markup, such as `**`, which is left out when the text is shown. */
  mark?: boolean;
  /** Always http or https. */
  href?: string;
  /** Another of the writer's notes, which the words link to. */
  noteId?: string;
  reference?: Reference;
}

export interface StyledSpan extends SpanStyle {
  start: number;
  end: number;
  /** On a link's label: its marks as they were written, whatever kind of address they hold. */
  link?: { open: string; close: string };
}

// Blocks are `lineShape`'s job, so this reads any text as one paragraph.
const inlineParser = parser.configure([
  Strikethrough,
  highlightSyntax,
  Autolink,
  {
    remove: [
      ...['LinkReference', 'IndentedCode', 'FencedCode', 'Blockquote', 'HorizontalRule'],
      ...['BulletList', 'OrderedList', 'ATXHeading', 'HTMLBlock', 'SetextHeading'],
      ...['Entity', 'HardBreak'],
    ],
  },
]);

const markup = /\\.?|==|\*\*?|[_~`[\]<)]|https?:|www\./g;

/** Pairing delimiters is quadratic and nests by recursion. No prose has this many. */
const mostDelimiters = 600;

const styleOfNode: Record<string, SpanStyle | undefined> = {
  StrongEmphasis: { bold: true },
  Emphasis: { italic: true },
  Strikethrough: { struck: true },
  Highlight: { highlight: true },
  InlineCode: { code: true },
  EmphasisMark: { mark: true },
  StrikethroughMark: { mark: true },
  HighlightMark: { mark: true },
  CodeMark: { mark: true },
};

/** Spans that cover the text from end to end, in order, with offsets moved on by `offset`. */
export function inlineSpans(text: string, offset = 0): StyledSpan[] {
  const delimiters = text.match(markup)?.length ?? 0;
  if (delimiters === 0 || delimiters > mostDelimiters) {
    return text ? [{ start: offset, end: offset + text.length }] : [];
  }

  const spans: StyledSpan[] = [];
  let position = 0;
  const textOf = (node: SyntaxNode) => text.slice(node.from, node.to);

  function advance(to: number, style: SpanStyle) {
    if (to <= position) return;
    spans.push({ ...style, start: offset + position, end: offset + to });
    position = to;
  }

  function visitChildren(node: SyntaxNode, style: SpanStyle, end = node.to) {
    for (let child = node.firstChild; child && child.from < end; child = child.nextSibling) {
      visit(child, style);
    }
    advance(end, style);
  }

  function visitLink(node: SyntaxNode, style: SpanStyle) {
    const [open, close, parenthesis] = node.getChildren('LinkMark');
    const url = node.getChildren('URL').at(-1);
    // Brackets that lead nowhere, as in "[sic]", are the writer's own.
    if (!open || !close || !parenthesis || !url || url.from < close.to) {
      return visitChildren(node, style);
    }
    const link = { open: textOf(open), close: text.slice(close.from, node.to) };
    const noteId = noteIdIn(link.close);
    const linked = { ...style, link, href: webAddress(textOf(url)), ...(noteId && { noteId }) };
    const mark = { ...style, mark: true };
    const labelled = close.from > open.to;
    advance(labelled ? open.to : url.from, mark);
    if (labelled) visitChildren(node, linked, close.from);
    else advance(url.to, linked);
    advance(node.to, mark);
  }

  function visit(node: SyntaxNode, style: SpanStyle) {
    const { name } = node;
    if (name === 'Link' || name === 'Image') {
      advance(node.from, style);
      visitLink(node, style);
    } else if (name === 'Escape') {
      advance(node.from, style);
      advance(node.from + 1, { ...style, mark: true });
    } else if (name === 'URL') {
      advance(node.from, style);
      advance(node.to, { ...style, href: style.href ?? webAddress(textOf(node)) });
    } else if (styleOfNode[name]) {
      advance(node.from, style);
      visitChildren(node, { ...style, ...styleOfNode[name] });
    } else {
      for (let child = node.firstChild; child; child = child.nextSibling) visit(child, style);
    }
  }

  visitChildren(inlineParser.parse(text).topNode, {}, text.length);
  return spans;
}

function webAddress(written: string): string | undefined {
  const address = written.replace(/^<|>$/g, '').replace(/^www\./i, 'https://$&');
  return /^https?:\/\/[^\s/\\]\S*$/i.test(address) ? address : undefined;
}
