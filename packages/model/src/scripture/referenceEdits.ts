import { NoteScanner } from './context/NoteScanner';
import { notePassages, type ReferencedText } from './noteReferences';
import { referenceKey, type Reference } from './reference';
import { referenceLabel } from './referenceLabel';

/** The fields by which a writer overrules the scanner. */
export interface ReferenceChoices {
  references: Reference[];
  dismissedReferences: string[];
  mainPassage: Reference | null;
}

/** Takes a reference and its chip away, whether it was picked, typed or both. */
export function withoutChip(note: ReferencedText, chip: Reference): ReferenceChoices {
  const key = referenceKey(chip);
  const isOther = (reference: Reference) => referenceKey(reference) !== key;
  const unpicked = {
    references: note.references.filter(isOther),
    dismissedReferences: dismissedExcept(note, [chip]),
    mainPassage: note.mainPassage && isOther(note.mainPassage) ? note.mainPassage : null,
  };
  const { chips, cited } = notePassages({ ...note, ...unpicked });
  if ([...chips, ...cited].every(isOther)) return unpicked;
  return { ...unpicked, dismissedReferences: [...unpicked.dismissedReferences, key] };
}

export function dismissedExcept(note: ReferencedText, wanted: readonly Reference[]): string[] {
  const keys = wanted.map(referenceKey);
  return (note.dismissedReferences ?? []).filter((key) => !keys.includes(key));
}

/** Those that stand whole in the body, unpicked and undismissed, and are not read because of the words around them. */
export function unreadIn(
  note: ReferencedText,
  written: readonly Reference[],
  scanner: NoteScanner,
): Reference[] {
  const settled = [...note.references.map(referenceKey), ...(note.dismissedReferences ?? [])];
  const known = new Set([...typedKeys(note, scanner), ...settled]);
  const byKey = new Map(written.map((reference) => [referenceKey(reference), reference]));
  return [...byKey].flatMap(([key, each]) =>
    !known.has(key) && isWrittenIn(note, each) ? each : [],
  );
}

/** As the picker writes it, and not as part of another, such as "John 3:1" in "John 3:16". */
export function isWrittenIn(
  { body, language, psalmNumbering }: ReferencedText,
  reference: Reference,
): boolean {
  const label = referenceLabel(reference, language, psalmNumbering).replace(/[.()]/g, '\\$&');
  return new RegExp(`${label}(?!\\d|[:.,–-]\\d)`).test(body);
}

function typedKeys(note: ReferencedText, scanner = new NoteScanner()): Set<string> {
  const found = scanner.scan(note).flat();
  return new Set(
    found.flatMap(({ reference, run }) => [reference, run ?? reference].map(referenceKey)),
  );
}
