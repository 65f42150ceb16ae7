import type { Language } from '../../text';
import type { FoundReference } from '../scanner/scanText';
import { placeReferences, type NoteContext } from './placeReferences';
import { readLine, readLines, type Line } from './readLine';

export interface ScannedNote extends NoteContext {
  title: string;
  body: string;
}

/** For a note that is being written: it reads again only the lines that have changed. */
export class NoteScanner {
  private known = new Map<string, Line>();
  private language: Language | undefined;

  /** As `scanNote`. */
  scan(note: ScannedNote): FoundReference[][] {
    const previous = note.language === this.language ? this.known : undefined;
    const lines = [note.title, ...note.body.split('\n')].map(
      (text) => previous?.get(text) ?? readLine(text, note.language),
    );
    this.known = new Map(lines.map((line) => [line.text, line]));
    this.language = note.language;
    return placeReferences(lines, note);
  }
}

/** The references of the title, then of each line of the body, with offsets into their line. */
export function scanNote(note: ScannedNote): FoundReference[][] {
  const { title, body, language } = note;
  return placeReferences([readLine(title, language)].concat(readLines(body, language)), note);
}
