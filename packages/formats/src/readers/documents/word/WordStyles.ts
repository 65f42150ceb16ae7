import { formatOfStyleName, withoutOwnLook } from '../Format';
import { childOf, elementsIn, type XmlElement } from '../readXml';
import { StyleSheet } from '../StyleSheet';
import { valueOf, wordFormat, type WordFormat } from './wordFormat';

export class WordStyles {
  private readonly sheet = new StyleSheet<WordFormat>();
  private readonly defaults: WordFormat;
  private readonly paragraphStyles = new Map<string, WordFormat>();
  private normalId: string | undefined;

  constructor(styles: XmlElement) {
    const defaults = childOf(childOf(styles, 'docDefaults'), 'pPrDefault');
    this.defaults = wordFormat(childOf(defaults, 'pPr'));
    for (const style of elementsIn(styles, 'style')) {
      const { styleId = '', type, default: isDefault = '' } = style.attributes;
      const own = {
        ...wordFormat(childOf(style, 'pPr')),
        ...wordFormat(childOf(style, 'rPr')),
        ...formatOfStyleName(valueOf(style, 'name') ?? ''),
      };
      this.sheet.define(styleId, own, valueOf(style, 'basedOn'));
      if (type === 'paragraph' && /^(?:1|true|on)$/.test(isDefault)) this.normalId = styleId;
    }
  }

  ofParagraph(properties: XmlElement | undefined): WordFormat {
    const id = valueOf(properties, 'pStyle') ?? this.normalId ?? '';
    if (!this.paragraphStyles.has(id)) {
      // Some programs use "Heading1" without defining it.
      const styled = { ...formatOfStyleName(id.replace(/\d/, ' $&')), ...this.sheet.resolve(id) };
      this.paragraphStyles.set(id, { ...this.defaults, ...withoutOwnLook(styled) });
    }
    return { ...this.paragraphStyles.get(id), ...wordFormat(properties) };
  }

  ofRun(properties: XmlElement | undefined, paragraph: WordFormat): WordFormat {
    if (!properties) return paragraph;
    const styled = this.sheet.resolve(valueOf(properties, 'rStyle'));
    return { ...paragraph, ...styled, ...wordFormat(properties) };
  }
}
