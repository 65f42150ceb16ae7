import { HtmlReader, type PhotoLineFor, type ReadHtml } from '../../html/HtmlReader';
import type { Attributes } from '../../html/styleOf';

type LexicalNode = Record<string, unknown>;

const elements = new Map(
  Object.entries({
    paragraph: 'div',
    quote: 'blockquote',
    code: 'pre',
    listitem: 'li',
    link: 'a',
    autolink: 'a',
    linebreak: 'br',
    horizontalrule: 'hr',
    table: 'table',
    tablerow: 'tr',
    tablecell: 'td',
    'collapsible-title': 'div',
    'unencrypted-image': 'img',
    'inline-file': 'img',
    snfile: 'img',
    youtube: 'img',
    tweet: 'img',
  }),
);
const formatBits = Object.entries({ b: 1, i: 2, s: 4, sup: 64, mark: 128 });

/** A "Super" note of Standard Notes is the Lexical editor's tree, which mirrors HTML. */
export function lexicalToMarkdown(root: unknown, photoLineFor: PhotoLineFor): ReadHtml {
  const reader = new HtmlReader(photoLineFor);

  function visit(node: LexicalNode, parent: LexicalNode) {
    const names = elementsOf(node);
    const children = Array.isArray(node.children) ? node.children : [];
    for (const name of names) reader.onopentag(name, attributesOf(node, parent));
    if (typeof node.text === 'string') reader.ontext(node.text);
    if (node.type === 'paragraph' && children.length === 0) visit({ type: 'linebreak' }, node);
    for (const child of children) visit(Object(child), node);
    for (const name of names.reverse()) reader.onclosetag(name);
  }

  visit(Object(root), {});
  return reader.result;
}

function elementsOf({ type, tag, text, format }: LexicalNode): string[] {
  const bits = typeof text === 'string' && typeof format === 'number' ? format : 0;
  const styles = formatBits.filter(([, bit]) => bits & bit).map(([name]) => name);
  return [textOf(tag) ?? elements.get(textOf(type) ?? '') ?? 'span', ...styles];
}

function attributesOf(node: LexicalNode, parent: LexicalNode): Attributes {
  return {
    href: textOf(node.url),
    src: textOf(node.src),
    start: textOf(node.start),
    style: node.indent ? `padding-left:${Number(textOf(node.indent)) * 40}px` : undefined,
    'aria-checked': parent.listType === 'check' ? `${node.checked === true}` : undefined,
  };
}

function textOf(value: unknown): string | undefined {
  return typeof value === 'string' || typeof value === 'number' ? `${value}` : undefined;
}
