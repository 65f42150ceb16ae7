import { isHighlighterColor } from '../../../html/styleOf';
import type { Format } from '../Format';
import { countIn, deepestListLevel } from '../ListCounter';
import { childOf, elementsIn, type XmlElement } from '../readXml';

export interface WordFormat extends Format {
  listId?: string;
  listLevel?: number;
}

const twipsInPoint = 20;

export function valueOf(parent: XmlElement | undefined, name: string): string | undefined {
  return childOf(parent, name)?.attributes.val;
}

/** What the properties of a paragraph (`pPr`) or of a run (`rPr`) say. */
export function wordFormat(properties: XmlElement | undefined): WordFormat {
  const format: WordFormat = {};
  for (const property of elementsIn(properties)) {
    const { name, attributes } = property;
    const { val } = attributes;
    const isOn = val !== '0' && val !== 'false' && val !== 'off' && val !== 'none';
    if (name === 'b') format.bold = isOn;
    else if (name === 'i') format.italic = isOn;
    else if (name === 'u') format.underlined = isOn && val !== undefined;
    else if (name === 'strike' || name === 'dstrike') format.struck ||= isOn;
    else if (name === 'vanish') format.hidden = isOn;
    else if (name === 'highlight') format.highlight ||= isOn && val !== 'white';
    else if (name === 'vertAlign') format.raised = val === 'superscript';
    else if (name === 'outlineLvl') format.heading = ((countIn(val) ?? 9) + 1) % 10;
    else if (name === 'numPr') Object.assign(format, wordFormat(property));
    else if (name === 'numId') format.listId = val;
    else if (name === 'ilvl') format.listLevel = Math.min(countIn(val) ?? 0, deepestListLevel);
    else if (name === 'spacing' && attributes.after) format.spaceAfter = points(attributes.after);
    else if (name === 'shd' && properties?.name === 'rPr') {
      // Google Docs writes most of its highlights as shading.
      format.highlight ||= isHighlighterColor(`#${attributes.fill}`);
    } else if (name === 'ind') {
      const { start, end, left = start, right = end, hanging = '0' } = attributes;
      if (left) format.indent = points(left) - points(hanging);
      if (right) format.rightIndent = points(right);
    }
  }
  return format;
}

function points(length: string): number {
  return (parseFloat(length) || 0) / (length.endsWith('pt') ? 1 : twipsInPoint);
}
