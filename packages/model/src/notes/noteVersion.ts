import Joi from 'joi';
import { documentSchema, idSchema, type PersonalDocument } from '../documents/personalDocument';
import { textSchema } from '../text';
import { noteLimits } from './note';

export const versionsKeptPerNote = 50;

const versionReasons = ['sitting', 'deletion', 'merge', 'restore'] as const;

/** What a note said just before the event named by `reason`, which happened at `updatedAt`. */
export interface NoteVersion extends PersonalDocument {
  noteId: string;
  title: string;
  body: string;
  reason: (typeof versionReasons)[number];
}

export const noteVersionSchema = documentSchema<NoteVersion>({
  noteId: idSchema.required(),
  title: textSchema(noteLimits.title).allow('').default(''),
  body: textSchema(noteLimits.body).allow('').default(''),
  reason: Joi.string()
    .valid(...versionReasons)
    .required(),
});
