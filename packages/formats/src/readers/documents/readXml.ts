import { importLimits } from '../../importLimits';
import { Unreadable } from '../../Skip';
import { decodeEntities, XmlElement } from './XmlElement';

export { XmlElement };

/** Called as each element ends. One that it takes is not kept, so a long text is never held whole. */
export type TakeElement = (element: XmlElement, parent: XmlElement) => boolean;

// Two thirds of a Word file are typefaces and spelling marks, which no reader asks for.
const unread = String.raw`(?:<w:(?:lsdException|rFonts|sz|szCs|bCs|iCs|color|lang|noProof|proofErr|rtl|bookmark[SE]\w{2,4})\b[^<>]*/>){1,99}`;
const skipped = String.raw`${unread}|<w:rPr>${unread}</w:rPr>|<!--[^]*?-->|<(?:\?|![A-Z])[^>]*>`;
// Most of a sermon is runs that add no format to their paragraph's. Only their `t` is kept.
const plainRun = String.raw`<w:r(?: [^<>/]*)?>(?:<w:rPr>${unread}</w:rPr>)?<w:t(?: [^<>/]*)?>([^<]+)</w:t></w:r>`;
const word = String.raw`[^\s<>/=:!?]+`;
const attributes = String.raw`(?:\s+[^\s<>/=]+\s*=\s*(?:"[^"]*"|'[^']*')){0,999}`;
const tag = String.raw`<(/?)(?:${word}:)?(${word})(${attributes})\s*(/?)>`;
/** Text, and the markup that ends it. One native step for each, where a parser takes one a character. */
const token = new RegExp(
  String.raw`([^<]*)(?:${plainRun}|${skipped}|${tag}|<!\[CDATA\[([^]*?)\]\]>)`,
  'y',
);
const group = { text: 1, run: 2, closes: 3, name: 4, attributes: 5, isEmpty: 6, cdata: 7 } as const;

/** The root element. Nothing that the file points to is fetched. */
export async function readXml(
  pieces: AsyncIterable<string>,
  take?: TakeElement,
): Promise<XmlElement> {
  const open = [new XmlElement()];
  let [rest, unfinishedLength] = ['', 0];
  for await (const piece of pieces) {
    rest += piece;
    // A token of many pieces is not read again for each of them.
    if (rest.length < 2 * unfinishedLength) continue;
    rest = readTokens(rest, open, take);
    unfinishedLength = rest.length;
  }
  readTokens(rest, open, take);
  const [root] = elementsIn(open[0]);
  if (open.length > 1 || !root) throw new Unreadable('damaged');
  return root;
}

/** Adds to the `open` elements, and returns what is not yet a whole token. */
function readTokens(xml: string, open: XmlElement[], take?: TakeElement): string {
  let current = open.at(-1)!;
  for (let at = 0; ;) {
    token.lastIndex = at;
    const found = token.exec(xml);
    if (!found) return xml.slice(at);
    at = token.lastIndex;
    if (found[group.text]) current.children.push(decodeEntities(found[group.text]!));
    if (found[group.cdata]) current.children.push(found[group.cdata]!);
    const run = found[group.run];
    if (run) current.children.push(new XmlElement('t', '', [decodeEntities(run)]));
    const name = found[group.name];
    if (!name) continue;
    if (!found[group.closes]) {
      current = new XmlElement(name, found[group.attributes]);
      if (open.push(current) > importLimits.markupDepth) throw new Unreadable('damaged');
      if (!found[group.isEmpty]) continue;
    }
    const ended = open.pop()!;
    if (ended.name !== name) throw new Unreadable('damaged');
    current = open.at(-1)!;
    if (!take?.(ended, current)) current.children.push(ended);
  }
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
