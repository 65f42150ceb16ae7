import Joi from 'joi';
import type { TextConflict } from '../../merge';
import { cleanText } from '../../text';

/** A title's forms are the one that the note has and the one that lost to it. */
export type NoteConflict = TextConflict | { kind: 'title'; forms: [string, string] };

/** The parts of a note that a conflict concerns. */
export interface MarkedText {
  title: string;
  body: string;
  conflicts?: NoteConflict[];
}

// No sizes: a merge keeps the marks small, and none may stop a note from being uploaded.
const formSchema = Joi.string().min(0).custom(cleanText);

export const noteConflictSchema = Joi.object<NoteConflict>({
  kind: Joi.string().valid('pair', 'joined', 'deleted', 'title').required(),
  forms: Joi.array().items(formSchema).length(2).required(),
  text: formSchema.when('kind', { is: 'joined', then: Joi.required() }),
}).unknown();

export function conflictKey({ kind, forms }: NoteConflict): string {
  return JSON.stringify([kind, forms]);
}

/** A note without conflicts has no such field, and so is the same to every release. */
export function withConflicts<T extends MarkedText>(note: T, conflicts: NoteConflict[]): T {
  const { conflicts: _, ...rest } = note;
  return (conflicts.length > 0 ? { ...rest, conflicts } : rest) as T;
}
