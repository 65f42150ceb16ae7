import Joi from 'joi';
import type { Timestamp } from '../calendar';
import { documentSchema, idSchema, type PersonalDocument } from '../documents/personalDocument';
import { compareTimes, textSchema } from '../text';
import { fitNoteText } from './fitNoteText';
import { noteLimits, type Note } from './note';

export const versionsKeptPerNote = 50;

const versionReasons = ['sitting', 'deletion', 'merge', 'restore'] as const;

/** What a note said just before the event named by `reason`, which happened at `updatedAt`. */
export interface NoteVersion extends PersonalDocument {
  noteId: string;
  title: string;
  body: string;
  reason: (typeof versionReasons)[number];
  /** How many sentences, deleted earlier in the same sitting, were added at the end of `body`. */
  gathers?: number;
  /** It is what an imported file said of the note. */
  imported?: boolean;
}

export const noteVersionSchema = documentSchema<NoteVersion>({
  noteId: idSchema.required(),
  title: textSchema(noteLimits.title).allow('').default(''),
  body: textSchema(noteLimits.body).min(0).default(''),
  reason: Joi.string()
    .valid(...versionReasons)
    .required(),
  gathers: Joi.number().integer().min(1),
  imported: Joi.boolean(),
});

/** Each id once, as it was last written. Of two from the same moment, the first given stays first. */
export function newestFirst<V extends PersonalDocument>(versions: readonly V[]): V[] {
  const ids = new Set<string>();
  return [...versions]
    .sort((a, b) => compareTimes(b.updatedAt, a.updatedAt))
    .filter(({ id }) => !ids.has(id) && ids.add(id));
}

/** One version, unless the text is past the limit and needs more. None for an empty note. */
export function newVersions(
  note: Pick<Note, 'id' | 'title' | 'body'>,
  reason: NoteVersion['reason'],
  now: Timestamp,
  newId: () => string,
): NoteVersion[] {
  if (note.title === '' && note.body === '') return [];
  const { title, bodies } = fitNoteText(note.title, note.body);
  return bodies.map((body) => ({
    id: newId(),
    noteId: note.id,
    title,
    body,
    reason,
    updatedAt: now,
  }));
}
