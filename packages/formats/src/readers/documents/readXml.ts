import { Parser } from 'htmlparser2';
import { importLimits } from '../../importLimits';
import { Unreadable } from '../../Skip';

/** Names are without their prefixes, which each program is free to choose. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: (XmlElement | string)[];
}

/** Called as each element ends. One that it takes is not kept, so a long text is never held whole. */
export type TakeElement = (element: XmlElement, parent: XmlElement) => boolean;

// Two thirds of a Word file are typefaces, spelling marks and revision ids, which no reader asks
// for. The parser takes a step for each character, so they are dropped before it sees them.
const unreadElement =
  /<w:(?:lsdException|rFonts|sz|szCs|bCs|iCs|color|lang|noProof|proofErr|rtl|bookmark[SE]\w{2,4})\b[^<>]*\/>/g;
const unreadAttributes = /(<w:[prt]) [^<>/]*(?=\/?>)/g;

export function emptyElement(name = ''): XmlElement {
  return { name, attributes: {}, children: [] };
}

/** The root element. No entity that the file declares is expanded, and nothing is fetched. */
export async function readXml(
  pieces: AsyncIterable<string>,
  take?: TakeElement,
): Promise<XmlElement> {
  const open: XmlElement[] = [];
  let current = emptyElement();
  const parser = new Parser(
    {
      onopentagname(name) {
        if (open.push(current) > importLimits.markupDepth) throw new Unreadable('damaged');
        current = emptyElement(localName(name));
      },
      onattribute: (name, value) => (current.attributes[localName(name)] = value),
      ontext: (text) => current.children.push(text),
      onclosetag() {
        const element = current;
        current = open.pop()!;
        if (!take?.(element, current)) current.children.push(element);
      },
    },
    { xmlMode: true },
  );
  for await (const piece of pieces) {
    const lean = piece.replace(unreadElement, '').replaceAll('<w:rPr></w:rPr>', '');
    parser.write(lean.replace(unreadAttributes, '$1'));
  }
  const [root] = elementsIn(current);
  if (open.length > 0 || !root) throw new Unreadable('damaged');
  return root;
}

export function elementsIn(parent: XmlElement | undefined, name?: string): XmlElement[] {
  return (parent?.children ?? []).filter(
    (child): child is XmlElement => typeof child !== 'string' && (!name || child.name === name),
  );
}

export function childOf(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find(
    (child): child is XmlElement => typeof child !== 'string' && child.name === name,
  );
}

export function textIn(element: XmlElement | undefined): string {
  return element?.children.filter((child) => typeof child === 'string').join('') ?? '';
}

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}
