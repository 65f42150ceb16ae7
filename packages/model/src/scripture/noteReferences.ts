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
  const chips = eachOnce([...leading, ...named.map(chipOf)]);
  if (named.length < typed.length) addOutlying(chips, typed);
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
function addOutlying(chips: Reference[], typed: FoundReference[]): void {
  const spansByBook = new Map<string, ReturnType<typeof referenceSpan>[]>();
  const spansOf = ({ bookCode }: Reference) =>
    spansByBook.get(bookCode) ?? spansByBook.set(bookCode, []).get(bookCode)!;
  for (const chip of chips) spansOf(chip).push(referenceSpan(chip));
  for (const reference of eachOnce(typed.filter((each) => each.inContext).map(chipOf))) {
    const span = referenceSpan(reference);
    const spans = spansOf(reference);
    if (spans.some(({ from, to }) => from <= span.from && span.to <= to)) continue;
    spans.push(span);
    chips.push(reference);
  }
}

function eachOnce(references: Reference[]): Reference[] {
  return [...new Map(references.map((each) => [referenceKey(each), each])).values()];
}
