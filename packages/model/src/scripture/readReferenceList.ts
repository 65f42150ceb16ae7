import type { Language } from '../text';
import type { PsalmNumbering } from './psalms/psalmNumbering';
import { referenceProblem, type Reference } from './reference';
import { findNamedReferences } from './scanner/findNamedReferences';
import { lenientScan } from './scanner/Scan';
import { scanText, type FoundReference } from './scanner/scanText';

export interface ReferenceList {
  references: Reference[];
  /** What held no reference, an impossible one, or one to a book that does not exist. */
  unread: string[];
}

const link = /\b(?:[a-z]{2,20}:\/\/|www\.)[^\s)]+/gi;
const bullet = /^[\s*_>•·[(-]*(?:\d{1,3}[.)]\s)?[\s*_]*(?:(?:s[aã]o|san|st)[\s.]+)?$/i;
const joint = /^[\s.,&/]*(?:(?:and|e|y)\s+)?$/i;
const ending = /^[\s*_.,)\]]*(?:$|[A-Z]{3,5}\d{0,4}\b|[:(–—-])/;
const unknownBook =
  /(?:[1-3] )?[A-ZÀ-Ú][a-zà-ú]{2,20}\.? \d{1,3}(?:[:.]\d{1,3}(?:[-–]\d{1,3})?|(?=\s*(?:,|$)))/g;

/**
 * For a pasted list. A piece between semicolons or line breaks that is only references is read as
 * leniently as `readPassage` reads, and a sentence as it would be in a note. Links are not read.
 */
export function readReferenceList(
  text: string,
  language: Language,
  psalms?: PsalmNumbering,
): ReferenceList {
  const list: ReferenceList = { references: [], unread: [] };
  let paragraphStart = 0;
  for (const line of text.split(/\r\n?|\n/)) {
    if (line.trim() === '') paragraphStart = list.references.length;
    readLine(line.replace(link, ''), list, language, psalms);
    // A shared list gives each passage its link, which says nothing new.
    if (list.references.length === paragraphStart)
      for (const [address] of line.matchAll(link)) list.unread.push(address);
  }
  return list;
}

function readLine(
  line: string,
  list: ReferenceList,
  language: Language,
  psalms?: PsalmNumbering,
): void {
  const listedUpTo = inTurn(scanText(lenientScan(line, language, psalms)));
  const writtenUpTo = inTurn(findNamedReferences(line, language, psalms));
  for (const { 0: piece, index } of line.matchAll(/[^;]+/g)) {
    const end = index + piece.length;
    const [listed, written] = [listedUpTo(end), writtenUpTo(end)];
    const gapsOf = (found: FoundReference[]) =>
      [...found, null].map((next, at) =>
        line.slice(found[at - 1]?.end ?? index, next?.start ?? end),
      );
    const found = isOnlyReferences(gapsOf(listed)) ? listed : written;
    const valid = found.filter(({ reference }) => !referenceProblem(reference));
    for (const { reference } of valid) list.references.push(reference);
    if (valid.length === 0 || valid.length < found.length) {
      if (piece.trim() !== '') list.unread.push(piece.trim());
    } else {
      for (const gap of gapsOf(found))
        for (const [typed] of gap.matchAll(unknownBook)) list.unread.push(typed);
    }
  }
}

/** A bullet may come before them, and a translation or a remark after. */
function isOnlyReferences([first, ...others]: string[]): boolean {
  const last = others.pop();
  if (last === undefined || first!.length > 20 || !bullet.test(first!)) return false;
  return others.every((gap) => joint.test(gap)) && ending.test(last);
}

/** Hands out the references that start before a position, each once. */
function inTurn(found: FoundReference[]): (end: number) => FoundReference[] {
  let next = 0;
  return (end) => {
    const from = next;
    while (found[next] && found[next]!.start < end) next++;
    return found.slice(from, next);
  };
}
