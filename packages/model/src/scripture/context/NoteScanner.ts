import type { Language } from '../../text';
import type { PsalmNumbering } from '../psalms/psalmNumbering';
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
  private psalms: PsalmNumbering | undefined;

  /** As `scanNote`. */
  scan(note: ScannedNote): FoundReference[][] {
    const readsAlike = note.language === this.language && note.psalmNumbering === this.psalms;
    const previous = readsAlike ? this.known : undefined;
    const lines = [note.title, ...note.body.split('\n')].map(
      (text) => previous?.get(text) ?? readLine(text, note.language, note.psalmNumbering),
    );
    this.known = new Map(lines.map((line) => [line.text, line]));
    this.language = note.language;
    this.psalms = note.psalmNumbering;
    return placeReferences(lines, note);
  }
}

/** The references of the title, then of each line of the body, with offsets into their line. */
export function scanNote(note: ScannedNote): FoundReference[][] {
  const { title, body, language, psalmNumbering: psalms } = note;
  return placeReferences(
    [readLine(title, language, psalms)].concat(readLines(body, language, psalms)),
    note,
  );
}
