import type { ExportedCollection, PersonalDocument } from '@notebook/model';
import { importLimits } from './importLimits';
import { shorten } from './notes/cutText';
import { readDate, type DateOrder } from './notes/readDate';
import type { SourceDate, SourceNote } from './notes/SourceNote';
import { PictureFiles } from './pictures/PictureFiles';
import { Pictures, type TakePicture } from './pictures/Pictures';
import type { XmlElement } from './readers/documents/XmlElement';
import { Unreadable, type Skip, type SkipReason } from './Skip';

export type SourceApp =
  | 'notebook'
  | 'word'
  | 'openDocument'
  | 'webPage'
  | 'evernote'
  | 'keep'
  | 'markdown'
  | 'apple'
  | 'simplenote'
  | 'standardNotes'
  | 'bear'
  | 'oliveTree'
  | 'andBible'
  | 'table';

export interface RestoredDocument {
  collection: Exclude<ExportedCollection, 'notes'>;
  doc: PersonalDocument;
}

export interface ImportContents {
  apps: SourceApp[];
  notes: SourceNote[];
  /** All else that our own export holds. */
  documents: RestoredDocument[];
  skipped: Skip[];
  /** The name of each picture, by the id that stands in for it in the notes' photo lines. */
  pictureNames: ReadonlyMap<string, string>;
}

export interface ReadOptions {
  /** How to read a date such as 01/02/2024. Without it, such a note is skipped, saying why. */
  dateOrder?: DateOrder;
  /** Awaited between short steps, to let a screen paint. It stops the reading by throwing. */
  pace?(): Promise<void> | void;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
  /** Without it, no picture is read. */
  takePicture?: TakePicture;
}

/** Not an `Unreadable`, so it passes every reader and ends the import. */
export class ImportTooLarge extends Error {}

/** What the readers have seen so far. Every note of a file ends in `notes` or in `skipped`. */
export class Findings {
  readonly apps: SourceApp[] = [];
  readonly notes: SourceNote[] = [];
  readonly documents: RestoredDocument[] = [];
  readonly skipped: Skip[] = [];
  readonly pictures: Pictures;
  readonly pictureFiles: PictureFiles;
  readonly templateParts = new Map<string, XmlElement>();
  private characters = 0;

  constructor(readonly options: ReadOptions) {
    this.pictures = new Pictures(options.takePicture);
    this.pictureFiles = new PictureFiles(this.pictures);
  }

  async pace(): Promise<void> {
    await this.pictures.handOver();
    await this.options.pace?.();
  }

  recognise(app: SourceApp): void {
    if (!this.apps.includes(app)) this.apps.push(app);
  }

  /** Adds the note that `read` returns, or skips it for the reason that `read` throws. */
  readNote(name: string, read: () => SourceNote): void {
    this.attempt(name, () => {
      const note = read();
      if (!note.own && !note.title.trim() && !note.body.trim()) throw new Unreadable('empty');
      this.characters += note.title.length + note.body.length;
      if (this.characters > importLimits.characters || this.notes.length >= importLimits.notes) {
        throw new ImportTooLarge();
      }
      this.notes.push(note);
    });
  }

  attempt(name: string, read: () => void): void {
    try {
      read();
    } catch (error) {
      this.skipFor(name, error);
    }
  }

  skipFor(name: string, error: unknown): void {
    if (!(error instanceof Unreadable)) throw error;
    this.skip(name, error.reason, error.detail);
  }

  skip(name: string, reason: SkipReason, detail?: string): void {
    if (this.skipped.length >= importLimits.skipped) throw new ImportTooLarge();
    const skip = { name: shorten(name, 300), reason };
    this.skipped.push(detail ? { ...skip, detail: shorten(detail, 300) } : skip);
  }

  /** A date that cannot be read is reported, and its note goes on without it. */
  date(noteName: string, text = '', order = this.options.dateOrder): SourceDate | undefined {
    if (!text.trim()) return undefined;
    const date = readDate(text, order);
    if (!date) this.skip(noteName, 'unreadable-date', text);
    return date;
  }
}
