import { isHighlighterColor } from '../../../html/styleOf';
import { formatOfStyleName, withoutOwnLook, type Format } from '../Format';
import { countIn, deepestListLevel, type ListLevel } from '../ListCounter';
import { childOf, elementsIn, type XmlElement } from '../readXml';
import { StyleSheet } from '../StyleSheet';

const pointsIn: Record<string, number> = { in: 72, cm: 28.35, mm: 2.835 };

/** The styles of an OpenDocument file, where direct formatting is a style too. */
export class OpenStyles {
  /** How the headings are numbered. */
  outline: ListLevel[] = [];
  readonly lists = new Map<string | undefined, ListLevel[]>();
  private readonly sheet = new StyleSheet<Format>();

  add(styles: XmlElement | undefined): void {
    for (const style of elementsIn(styles)) {
      const { name = '', family, 'parent-style-name': parent } = style.attributes;
      if (style.name === 'list-style') this.lists.set(name, levelsOf(style));
      if (style.name === 'outline-style') this.outline = levelsOf(style);
      if (style.name !== 'style') continue;
      const own = { ...formatOf(style), ...formatOfStyleName(name.replaceAll('_20_', ' ')) };
      this.sheet.define(`${family} ${name}`, withoutOwnLook(own), `${family} ${parent}`);
    }
  }

  of({ attributes }: XmlElement, family: 'paragraph' | 'text'): Format {
    return this.sheet.resolve(`${family} ${attributes['style-name']}`);
  }
}

function formatOf(style: XmlElement): Format {
  const format: Format = {};
  const propertiesOf = (kind: string) => Object.entries(childOf(style, kind)?.attributes ?? {});
  for (const [name, value = ''] of propertiesOf('text-properties')) {
    if (name === 'font-weight') format.bold = /^(?:bold|[6-9]00)/.test(value);
    else if (name === 'font-style') format.italic = value !== 'normal';
    else if (name === 'text-underline-style') format.underlined = value !== 'none';
    else if (name === 'text-line-through-style') format.struck = value !== 'none';
    else if (name === 'background-color') format.highlight = isHighlighterColor(value);
    else if (name === 'text-position') format.raised = /^(?:super|[1-9])/.test(value);
    else if (name === 'display') format.hidden = value === 'none';
  }
  for (const [name, value = ''] of propertiesOf('paragraph-properties')) {
    const points = (parseFloat(value) || 0) * (pointsIn[value.slice(-2)] ?? 1);
    if (name === 'margin-left') format.indent = points;
    else if (name === 'margin-right') format.rightIndent = points;
    else if (name === 'margin-bottom') format.spaceAfter = points;
  }
  return format;
}

function levelsOf(style: XmlElement): ListLevel[] {
  const levels: ListLevel[] = [];
  for (const { attributes } of elementsIn(style)) {
    const { 'num-prefix': prefix = '', 'num-suffix': suffix = '' } = attributes;
    const level = countIn(attributes.level) || 1;
    if (level > deepestListLevel + 1) continue;
    const places = Array.from({ length: level }, (_, depth) => `%${depth + 1}`);
    const shown = places.slice(-(countIn(attributes['display-levels']) || 1));
    levels[level - 1] = {
      numerals: attributes['num-format'] ?? '',
      pattern: prefix + shown.join('.') + suffix,
      start: countIn(attributes['start-value']) ?? 1,
    };
  }
  return levels;
}
