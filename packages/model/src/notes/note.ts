import Joi from 'joi';
import {
  calendarDateSchema,
  timestampSchema,
  type CalendarDate,
  type Timestamp,
} from '../calendar';
import { documentSchema, idSchema, type PersonalDocument } from '../documents/personalDocument';
import {
  psalmNumberingSchema,
  referenceSchema,
  type PsalmNumbering,
  type Reference,
} from '../scripture';
import { languageSchema, textSchema, type Language } from '../text';
import { askedQuestionSchema, type AskedQuestion } from './askedQuestion';
import { noteConflictSchema, type NoteConflict } from './conflicts/noteConflict';

export const noteLimits = {
  title: 200,
  body: 100_000,
  references: 100,
  dismissedReferences: 1000,
  tags: 200,
  speakers: 200,
  series: 1,
  shares: 1000,
} as const;

export type NoteTheme = 'auto' | 'light';

export interface Note extends PersonalDocument {
  title: string;
  body: string;
  /** What a merge left for the writer to settle. Absent when there is nothing. */
  conflicts?: NoteConflict[];
  /** Decides what the abbreviations in the text mean, whatever the interface language. */
  language: Language;
  /** How the psalms typed in it are numbered. Absent is `hebrew`. */
  psalmNumbering?: PsalmNumbering;
  studyDate: CalendarDate;
  speakerIds: string[];
  tagIds: string[];
  /** One at most, so a merge takes it as a single value. */
  seriesIds?: string[];
  /** What it was started from, which the next part of its series starts from too. */
  templateId?: string | null;
  /** The picked references. Typed ones are derived from the title and body. */
  references: Reference[];
  /** `referenceKey`s of typed references that the writer said are none. */
  dismissedReferences: string[];
  /** Where the writer chose one. Otherwise `notePassages` derives it. */
  mainPassage?: Reference | null;
  /** Groups see its numbered lines as questions, each with its own answers. */
  asksQuestions?: boolean;
  /** It is the writer's private answer to a question in a group's post. */
  answerTo?: { shareId: string; question: AskedQuestion };
  theme: NoteTheme;
  pinned: boolean;
  /** A read-only view of the server's share rows. Writing it shares nothing. */
  sharedGroupIds: string[];
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
}

export const noteThemeSchema = Joi.string().valid('auto', 'light').default('auto');

export const noteSchema = documentSchema<Note>({
  title: textSchema(noteLimits.title).allow('').default(''),
  // `allow('')` would hash the whole text, to look it up among the allowed values.
  body: textSchema(noteLimits.body).min(0).default(''),
  conflicts: Joi.array().items(noteConflictSchema),
  language: languageSchema.default('en'),
  psalmNumbering: psalmNumberingSchema,
  studyDate: calendarDateSchema.default(Joi.ref('createdAt', { adjust: (at) => at.slice(0, 10) })),
  speakerIds: Joi.array().items(idSchema).max(noteLimits.speakers).default([]),
  tagIds: Joi.array().items(idSchema).max(noteLimits.tags).default([]),
  seriesIds: Joi.array().items(idSchema).max(noteLimits.series),
  templateId: idSchema.allow(null),
  references: Joi.array().items(referenceSchema).max(noteLimits.references).default([]),
  dismissedReferences: Joi.array()
    .items(textSchema(40))
    .max(noteLimits.dismissedReferences)
    .default([]),
  mainPassage: referenceSchema.allow(null),
  asksQuestions: Joi.boolean(),
  answerTo: Joi.object({ shareId: idSchema.required(), question: askedQuestionSchema.required() }),
  theme: noteThemeSchema,
  pinned: Joi.boolean().default(false),
  sharedGroupIds: Joi.array().items(idSchema).max(noteLimits.shares).default([]),
  createdAt: timestampSchema.default(Joi.ref('updatedAt')),
  deletedAt: timestampSchema.allow(null).default(null),
});
