import {
  isListItem,
  listMarker,
  plainLine,
  type MarkdownBlock,
  type PhotoLine,
  type TextRun,
} from '@notebook/model';
import type { PhotoFiles } from '../../handouts/handoutPage';
import { drawingSchemas, escapeXml, type NumberedList, type Relation } from './wordParts';

/** In Word's unit for drawings, of which an inch has 914,400. */
const photoBox = { pixel: 9525, width: 5_400_000, height: 3_960_000 };
const rule = '<w:pBdr><w:bottom w:val="single" w:sz="4" w:space="1" w:color="DDD5C5"/></w:pBdr>';

/** Writes a note's lines as Word's paragraphs, and collects what they point to. */
export class WordParagraphs {
  readonly relations: Relation[] = [];
  readonly lists: NumberedList[] = [];
  /** By depth. */
  private readonly counting: ({ listId: number; next: number } | undefined)[] = [];

  constructor(private readonly photoFiles: PhotoFiles) {}

  ofBlock(block: MarkdownBlock): string {
    const { kind, level, quoted, photo, runs } = block;
    if (photo && this.photoFiles.has(photo.id)) return this.ofPhoto(photo);
    if (photo) return this.ofRuns([{ text: plainLine(block) }]);
    if (kind === 'rule') return this.ofRuns([], '', rule);
    const style = kind === 'heading' ? `Heading${level}` : quoted ? 'Quote' : '';
    const box = kind === 'task' ? [{ text: `${listMarker(block)} ` }] : [];
    return this.ofRuns([...box, ...runs], style, isListItem(block) ? this.numberOf(block) : '');
  }

  ofRuns(runs: TextRun[], style = '', properties = ''): string {
    const content = runs.map((run) => this.ofRun(run)).join('');
    return `<w:p><w:pPr>${style && `<w:pStyle w:val="${style}"/>`}${properties}</w:pPr>${content}</w:p>`;
  }

  private ofRun({ text, href, bold, italic, struck, highlight, code, reference }: TextRun): string {
    // In the order that the schema demands.
    const properties = [
      href && '<w:rStyle w:val="Hyperlink"/>',
      code && '<w:rFonts w:ascii="Courier New" w:hAnsi="Courier New"/>',
      bold && '<w:b/>',
      italic && '<w:i/>',
      struck && '<w:strike/>',
      reference && '<w:color w:val="8A3B1C"/>',
      highlight && '<w:highlight w:val="yellow"/>',
    ];
    const pieces = text
      .split('\t')
      .map((each) => `<w:t xml:space="preserve">${escapeXml(each)}</w:t>`);
    const run = `<w:r><w:rPr>${properties.filter(Boolean).join('')}</w:rPr>${pieces.join('<w:tab/>')}</w:r>`;
    return href
      ? `<w:hyperlink r:id="rId${this.relate('hyperlink', href)}">${run}</w:hyperlink>`
      : run;
  }

  /** Word does the counting, so wherever the note's numbers do not run on, a new list starts. */
  private numberOf({ kind, depth, level: number }: MarkdownBlock): string {
    let listId = 1;
    this.counting.length = depth + 1;
    if (kind === 'numbered') {
      const open = this.counting[depth];
      listId = open?.next === number ? open.listId : this.lists.push({ depth, start: number }) + 1;
      this.counting[depth] = { listId, next: number + 1 };
    }
    return `<w:numPr><w:ilvl w:val="${depth}"/><w:numId w:val="${listId}"/></w:numPr>`;
  }

  private ofPhoto({ id, width, height, caption }: PhotoLine): string {
    const number = this.relate('image', `media/${id}.jpg`);
    const scale = Math.min(photoBox.pixel, photoBox.width / width, photoBox.height / height);
    const size = `cx="${Math.round(width * scale)}" cy="${Math.round(height * scale)}"`;
    const names = `id="${number}" name="${number}.jpg"`;
    const picture = `<pic:pic><pic:nvPicPr><pic:cNvPr ${names}/><pic:cNvPicPr/></pic:nvPicPr><pic:blipFill><a:blip r:embed="rId${number}"/><a:stretch><a:fillRect/></a:stretch></pic:blipFill><pic:spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${size}/></a:xfrm><a:prstGeom prst="rect"/></pic:spPr></pic:pic>`;
    const drawing = `<wp:inline><wp:extent ${size}/><wp:docPr ${names}/><a:graphic><a:graphicData uri="${drawingSchemas}/picture">${picture}</a:graphicData></a:graphic></wp:inline>`;
    return `<w:p><w:r><w:drawing>${drawing}</w:drawing></w:r></w:p>${caption && this.ofRuns([{ text: caption }], 'Caption')}`;
  }

  private relate(kind: string, target: string): number {
    return this.relations.push({ kind, target });
  }
}
