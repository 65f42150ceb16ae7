import { scanNote, type NoteScanner, type ScannedNote } from './context/NoteScanner';
import { referenceKey, type Reference } from './reference';
import { referenceSpan } from './referenceSpan';
import type { FoundReference } from './scanner/scanText';

export interface ReferencedText extends ScannedNote {
  references: readonly Reference[];
}

export interface NotePassages {
  /** What the note is about: picked, else from the title, else its first reference. */
  main: Reference | null;
  /** What it shows, the main passage first. The verses of a run are one chip. */
  chips: Reference[];
  /** What finds it: every reference once, the main passage first. */
  cited: Reference[];
}

/** With a `scanner`, only the lines that changed since its last scan are read. */
export function notePassages(note: ReferencedText, scanner?: NoteScanner): NotePassages {
  const lines = scanner ? scanner.scan(note) : scanNote(note);
  const typed = lines.flat();
  const named = typed.filter(({ inContext }) => !inContext);
  const inTitle = lines[0]![0];
  const first = named[0] ?? typed[0];
  const main =
    note.mainPassage ??
    (inTitle ? chipOf(inTitle) : (note.references[0] ?? (first && chipOf(first))));
  const leading = main ? [main, ...note.references] : [];
  const own = [...leading, ...named.map(chipOf)];
  const inContext = typed.filter((found) => found.inContext).map(chipOf);
  const chips = eachOnce(inContext.length > 0 ? [...own, ...outlying(own, inContext)] : own);
  const cited = eachOnce([...leading, ...typed.map(({ reference }) => reference)]);
  return { main: main ?? null, chips, cited };
}

/** The note's chips. */
export function noteReferences(note: ReferencedText, scanner?: NoteScanner): Reference[] {
  return notePassages(note, scanner).chips;
}

function chipOf({ reference, run }: FoundReference): Reference {
  return run ?? reference;
}

/** A reference in context gets a chip only where no other holds it. */
function outlying(chips: Reference[], inContext: Reference[]): Reference[] {
  const widestFirst = [...chips, ...inContext]
    .map((reference) => ({ reference, ...referenceSpan(reference) }))
    .sort((a, b) => a.from - b.from || b.to - a.to);
  const outermost = new Set<Reference>();
  let covered = 0;
  for (const { reference, to } of widestFirst) {
    if (to > covered) outermost.add(reference);
    covered = Math.max(covered, to);
  }
  return inContext.filter((reference) => outermost.has(reference));
}

function eachOnce(references: Reference[]): Reference[] {
  return [...new Map(references.map((each) => [referenceKey(each), each])).values()];
}
