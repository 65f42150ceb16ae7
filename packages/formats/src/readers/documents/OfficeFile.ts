import { EntryText } from '../../files/EntryText';
import { baseName, type Entry } from '../../files/ImportFile';
import type { Findings } from '../../Findings';
import { importLimits } from '../../importLimits';
import { isPicture, pathKey, pictureBytes } from '../../pictures/PictureFiles';
import { Unreadable } from '../../Skip';
import { readXml, XmlElement, type TakeElement } from './readXml';

const keptParts = { count: 40, bytesEach: 250_000 };

/** A Word or OpenDocument file, which is a zip of XML parts and pictures. */
export class OfficeFile {
  private readonly parts: Map<string, Entry>;

  constructor(
    private readonly path: string,
    parts: Entry[],
    private readonly findings: Findings,
  ) {
    this.parts = new Map(parts.map((part) => [pathKey(part.path), part]));
  }

  get hasPictures(): boolean {
    return [...this.parts.keys()].some((path) => isPicture(path) && !path.includes('thumbnail'));
  }

  has(part: string): boolean {
    return this.parts.has(pathKey(part));
  }

  /** A part that the file lacks is empty. */
  async xml(part: string, take?: TakeElement): Promise<XmlElement> {
    const entry = this.parts.get(pathKey(part));
    if (!entry) return new XmlElement();
    try {
      const text = await EntryText.open(entry, () => this.findings.pace());
      return await readXml(text.pieces(importLimits.wholeBytes), take);
    } catch (error) {
      const isGarbled = error instanceof Unreadable && error.reason === 'not-utf8';
      throw isGarbled ? new Unreadable('damaged') : error;
    }
  }

  /** Styles and numbering, which the files made from one template share, are read once for all. */
  async templateXml(part: string): Promise<XmlElement> {
    const entry = this.parts.get(pathKey(part));
    if (!entry || entry.size > keptParts.bytesEach) return this.xml(part);
    const known = this.findings.templateParts;
    const root = known.get(contentKey(entry)) ?? (await this.xml(part));
    if (known.size === keptParts.count) known.clear();
    known.set(contentKey(entry), root);
    return root;
  }

  /** Undefined, and listed, for a drawing or for a picture that lies outside the file. */
  photoLine(part: string, caption = ''): string | undefined {
    const entry = this.parts.get(pathKey(part));
    if (!entry || !isPicture(part)) return void this.leaveOut(part);
    // By its content, so that the letterhead of a thousand sermons is one photo.
    const picture = { key: contentKey(entry), name: baseName(part), caption };
    return this.findings.pictures.add(picture, () => pictureBytes(entry));
  }

  leaveOut(part: string): void {
    this.findings.skip(baseName(part) || this.path, 'embedded', this.path);
  }
}

function contentKey({ size, crc }: Entry): string {
  return `${size} ${crc}`;
}
