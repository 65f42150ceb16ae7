import type { Language } from '../../text';
import { placeReferences } from '../context/placeReferences';
import { readLines } from '../context/readLine';
import type { PsalmNumbering } from '../psalms/psalmNumbering';
import type { FoundReference } from './scanText';

export type { FoundReference };

/**
 * The references in a whole note whose first line is its title, in order and with offsets into
 * the text: those that name a book, and those such as "v. 22" whose passage the note makes sure.
 */
export function findReferences(
  text: string,
  language: Language,
  psalms?: PsalmNumbering,
): FoundReference[] {
  const lines = readLines(text, language, psalms);
  const all: FoundReference[] = [];
  let offset = 0;
  placeReferences(lines, { language, psalmNumbering: psalms }).forEach((inLine, at) => {
    inLine.forEach((found) =>
      all.push({ ...found, start: offset + found.start, end: offset + found.end }),
    );
    offset += lines[at]!.text.length + 1;
  });
  return all;
}
