import { DocumentText, type ListItem } from '../DocumentText';
import type { Format } from '../Format';
import { countIn, deepestListLevel, ListCounter, type ListLevel } from '../ListCounter';
import type { OfficeFile } from '../OfficeFile';
import { childOf, elementsIn, textIn, type XmlElement } from '../readXml';
import type { OpenStyles } from './OpenStyles';

interface OpenList {
  levels: ListLevel[];
  counter: ListCounter;
  level: number;
}

/** Deleted text is kept in `tracked-changes`, and `number` repeats a list's label. */
const unread = new Set(['tracked-changes', 'table-of-content', 'number', 'desc']);

/** Reads the paragraphs and tables of an OpenDocument text, with its tracked changes accepted. */
export class OpenBody {
  readonly text = new DocumentText();
  private list: OpenList | undefined;
  /** Waits for its first paragraph. */
  private item: ListItem | undefined;
  /** By a list's id, and by its style for the last list that had it. */
  private readonly counters = new Map<string | undefined, ListCounter>();
  private readonly headings = new ListCounter();

  constructor(
    private readonly file: OfficeFile,
    private readonly styles: OpenStyles,
  ) {}

  /** There is a `format` only within a paragraph. */
  read(element: XmlElement, format?: Format): void {
    const { name, attributes } = element;
    const { text } = this;
    if (unread.has(name)) return;
    switch (name) {
      case 'p':
      case 'h':
        return this.readParagraph(element, format);
      case 'span':
        return this.readAll(element, { ...format, ...this.styles.of(element, 'text') });
      case 'a':
        return this.readAll(element, format && { ...format, href: attributes.href });
      case 's':
      case 'tab':
        return text.write(name === 's' ? ' ' : '\t', format ?? {});
      case 'line-break':
        return text.breakLine(format ?? {});
      case 'list':
        return this.readList(element);
      case 'table':
        text.leaveSpace();
        this.readAll(element);
        return text.leaveSpace();
      case 'table-row':
        return text.writeRow(elementsIn(element), (cell) => this.readAll(cell));
      case 'note':
      case 'annotation':
        return text.writeFootnote(() => this.readAll(element));
      case 'frame':
        return this.readFrame(element);
      default:
        return this.readAll(element, format);
    }
  }

  private readAll(parent: XmlElement, format?: Format) {
    for (const child of parent.children) {
      if (typeof child !== 'string') this.read(child, format);
      else if (format) this.text.write(child.replaceAll('\t', ' '), format);
    }
  }

  private readParagraph(paragraph: XmlElement, outer?: Format): void {
    // Within another paragraph, it is the text of a shape.
    if (outer) return this.text.writeBox(() => this.readParagraph(paragraph));
    const format = this.styles.of(paragraph, 'paragraph');
    let { item } = this;
    this.item = undefined;
    if (paragraph.name === 'h') {
      format.heading = Math.min(countIn(paragraph.attributes['outline-level']) || 1, 9);
      const level = format.heading - 1;
      item ??= { level, label: this.headings.next(this.styles.outline, level) };
    }
    this.readAll(paragraph, format);
    this.text.endParagraph(format, item);
  }

  private readList(element: XmlElement) {
    const outer = this.list;
    const levels = this.styles.lists.get(element.attributes['style-name']) ?? outer?.levels ?? [];
    const counter = outer?.counter ?? this.counterOf(element);
    const level = outer ? Math.min(outer.level + 1, deepestListLevel) : 0;
    this.list = { levels, counter, level };
    for (const item of elementsIn(element)) {
      // An item that only holds a deeper list takes no number.
      if (item.name === 'list-item' && elementsIn(item)[0]?.name !== 'list') {
        const restartAt = countIn(item.attributes['start-value']);
        this.item = { level, label: counter.next(levels, level, restartAt) };
      }
      this.readAll(item);
      this.item = undefined;
    }
    this.list = outer;
  }

  private counterOf({ attributes }: XmlElement): ListCounter {
    const style = `style ${attributes['style-name']}`;
    const goesOn = attributes['continue-numbering'] === 'true';
    const earlier = this.counters.get(attributes['continue-list'] ?? (goesOn ? style : ''));
    const counter = earlier ?? new ListCounter();
    this.counters.set(style, counter).set(attributes.id, counter);
    return counter;
  }

  private readFrame(frame: XmlElement) {
    const { text, file } = this;
    const box = childOf(frame, 'text-box');
    const object = childOf(frame, 'object') ?? childOf(frame, 'object-ole');
    // A drawing is followed by a picture of it.
    const image = elementsIn(frame, 'image').at(-1);
    const caption = textIn(childOf(frame, 'title') ?? childOf(frame, 'desc'));
    if (box) text.writeBox(() => this.readAll(box));
    else if (object) file.leaveOut(object.attributes.href ?? '');
    else if (image) text.writePhoto(file.photoLine(image.attributes.href ?? '', caption));
  }
}
