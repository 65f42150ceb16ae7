import { DocumentText } from '../DocumentText';
import type { OfficeFile } from '../OfficeFile';
import { childOf, elementsIn, textIn, type XmlElement } from '../readXml';
import type { WordFormat } from './wordFormat';
import type { WordLists } from './WordLists';
import type { WordStyles } from './WordStyles';

/** By id, the addresses and the other parts that one part points to. */
export type Targets = ReadonlyMap<string | undefined, string>;

export interface WordParts {
  file: OfficeFile;
  styles: WordStyles;
  lists: WordLists;
  /** Footnotes, endnotes and comments, by keys such as `footnoteReference 2`. */
  notes: Map<string, { element: XmlElement; targets: Targets }>;
}

/** Tracked deletions, properties, and the copy of a text box that is there for older programs. */
const unread = new Set(['del', 'moveFrom', 'pPr', 'rPr', 'sdtPr', 'tcPr', 'sectPr', 'Fallback']);
const longestField = 4000;
const characters = new Map([
  ['tab', '\t'],
  ['ptab', '\t'],
  ['noBreakHyphen', '-'],
]);
/** What AutoCorrect makes of `-->` and `:)`, as places in the Wingdings font. */
const wingdings: Record<number, string> = {
  0x4a: '☺',
  0x4c: '☹',
  0xdf: '←',
  0xe0: '→',
  0xe7: '⇐',
  0xe8: '⇒',
  0xf3: '⇔',
  0xfc: '✓',
};

/** Reads the paragraphs and tables of a Word file, with its tracked changes accepted. */
export class WordBody {
  readonly text = new DocumentText();
  /** The instructions of the fields that have begun, such as `HYPERLINK "…"`. */
  private readonly fields: string[] = [];
  private pictureCaption = '';

  constructor(
    private readonly parts: WordParts,
    private targets: Targets,
  ) {}

  read(element: XmlElement, format: WordFormat = {}): void {
    const { name } = element;
    if (name === 'p') this.readParagraph(element);
    else if (name === 't') this.text.write(textIn(element), inField(format, this.fields.at(-1)));
    else if (name === 'r') {
      this.readAll(element, this.parts.styles.ofRun(childOf(element, 'rPr'), format));
    } else if (!unread.has(name)) this.readOther(element, format);
  }

  private readOther(element: XmlElement, format: WordFormat): void {
    const { name, attributes } = element;
    const { text } = this;
    switch (name) {
      case 'br':
      case 'cr':
        return text.breakLine(format);
      case 'sym':
        return text.write(symbolOf(element), format);
      case 'hyperlink': {
        const anchor = attributes.anchor ? `#${attributes.anchor}` : '';
        return this.readAll(element, { ...format, href: this.targetOf(attributes.id) + anchor });
      }
      case 'fldSimple':
        return this.readAll(element, inField(format, attributes.instr));
      case 'fldChar':
        if (attributes.fldCharType === 'begin') this.fields.push('');
        if (attributes.fldCharType === 'end') this.fields.pop();
        return;
      case 'instrText':
        if (this.fields.length === 0) return;
        this.fields.push((this.fields.pop() + textIn(element)).trimStart().slice(0, longestField));
        return;
      case 'tbl':
        text.leaveSpace();
        this.readAll(element);
        return text.leaveSpace();
      case 'tr':
        if (childOf(childOf(element, 'trPr'), 'del')) return;
        return text.writeRow(elementsIn(element), (cell) => this.read(cell));
      case 'txbxContent':
        return text.writeBox(() => this.readAll(element));
      case 'footnoteReference':
      case 'endnoteReference':
      case 'commentReference':
        return this.readNote(`${name} ${attributes.id}`);
      default:
        text.write(characters.get(name) ?? '', format);
        if (!format.hidden) this.readEmbedded(element);
        return this.readAll(element, format);
    }
  }

  private readAll(parent: XmlElement, format?: WordFormat) {
    for (const child of parent.children) if (typeof child !== 'string') this.read(child, format);
  }

  private readParagraph(paragraph: XmlElement) {
    const properties = childOf(paragraph, 'pPr');
    const format = this.parts.styles.ofParagraph(properties);
    this.readAll(paragraph, format);
    // With its end deleted, what is left of it runs on into the next.
    const end = childOf(properties, 'rPr');
    if (childOf(end, 'del') ?? childOf(end, 'moveFrom')) return;
    const item = this.parts.lists.next(format);
    format.indent = indentOf(properties, format, item);
    this.text.endParagraph(format, item);
  }

  private readNote(key: string) {
    const note = this.parts.notes.get(key);
    if (!note) return;
    // Once only, so that a note that cites itself comes to an end.
    this.parts.notes.delete(key);
    this.text.writeFootnote(() => {
      this.targets = note.targets;
      this.readAll(note.element);
    });
  }

  private readEmbedded({ name, attributes }: XmlElement) {
    const { file } = this.parts;
    const { embed, link, id, dm, descr = '' } = attributes;
    // Word's own guess at a description comes with a second paragraph that says so.
    if (name === 'docPr') this.pictureCaption = descr.includes('\n\n') ? '' : descr;
    else if (name === 'blip') {
      this.text.writePhoto(file.photoLine(this.targetOf(embed ?? link), this.pictureCaption));
    } else if (name === 'imagedata' && id) this.text.writePhoto(file.photoLine(this.targetOf(id)));
    else if (/^(?:chart|relIds|OLEObject|altChunk|contentPart)$/.test(name)) {
      file.leaveOut(this.targetOf(dm ?? id));
    }
  }

  private targetOf(id: string | undefined): string {
    return this.targets.get(id) ?? '';
  }
}

/** A list's indent wins over the style's, and the paragraph's own over both. */
function indentOf(properties: XmlElement | undefined, format: WordFormat, item?: WordFormat) {
  return childOf(properties, 'ind') ? format.indent : (item?.indent ?? format.indent);
}

function inField(format: WordFormat, instruction?: string): WordFormat {
  const href = instruction && /^\s*HYPERLINK\s+"?([^"\s]+)/i.exec(instruction)?.[1];
  return href ? { ...format, href } : format;
}

function symbolOf({ attributes: { font = '', char = '' } }: XmlElement): string {
  const code = parseInt(char, 16) || 0x20;
  return (/^wingdings$/i.test(font) && wingdings[code & 0xff]) || String.fromCharCode(code);
}
