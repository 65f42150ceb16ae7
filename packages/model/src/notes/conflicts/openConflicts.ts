import { ConflictFinder } from './ConflictFinder';
import { withConflicts, type MarkedText, type NoteConflict } from './noteConflict';

/** Those whose text the note still has. */
export function openConflicts(note: MarkedText): NoteConflict[] {
  if (!note.conflicts) return [];
  const finder = new ConflictFinder(note);
  return note.conflicts.filter((conflict) => finder.find(conflict));
}

/** The edited note, whose marks follow their text or go with it. */
export function followConflicts<T extends MarkedText>(before: MarkedText, edited: T): T {
  if (!edited.conflicts) return edited;
  const finder = new ConflictFinder(edited);
  let earlier: ConflictFinder | undefined;
  const earlierBody = () => (earlier ??= new ConflictFinder(before));
  return withConflicts(
    edited,
    edited.conflicts.flatMap((conflict) => finder.follow(conflict, earlierBody) ?? []),
  );
}
