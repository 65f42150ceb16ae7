import { EntryText } from '../../files/EntryText';
import { baseName, type Entry } from '../../files/ImportFile';
import type { Findings } from '../../Findings';
import { importLimits } from '../../importLimits';
import { isPicture, pathKey, pictureBytes } from '../../pictures/PictureFiles';
import { Unreadable } from '../../Skip';
import { emptyElement, readXml, type TakeElement, type XmlElement } from './readXml';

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
    if (!entry) return emptyElement();
    try {
      const text = await EntryText.open(entry, () => this.findings.pace());
      return await readXml(text.pieces(importLimits.wholeBytes), take);
    } catch (error) {
      const isGarbled = error instanceof Unreadable && error.reason === 'not-utf8';
      throw isGarbled ? new Unreadable('damaged') : error;
    }
  }

  /** Undefined, and listed, for a drawing or for a picture that lies outside the file. */
  photoLine(part: string, caption = ''): string | undefined {
    const entry = this.parts.get(pathKey(part));
    if (!entry || !isPicture(part)) return void this.leaveOut(part);
    // By its content, so that the letterhead of a thousand sermons is one photo.
    const picture = { key: `${entry.size} ${entry.crc}`, name: baseName(part), caption };
    return this.findings.pictures.add(picture, () => pictureBytes(entry));
  }

  leaveOut(part: string): void {
    this.findings.skip(baseName(part) || this.path, 'embedded', this.path);
  }
}
