import Joi from 'joi';
import type { Timestamp } from '../calendar';
import { psalmNumberingSchema, type PsalmNumbering } from '../scripture';
import { languageSchema, textSchema, type Language } from '../text';
import type { Person } from './group';

export const replyLimits = { body: 4000, perNote: 1000 } as const;

export interface NewReply {
  body: string;
  /** Decides what the abbreviations in it mean, as a note's language does. */
  language: Language;
  /** How the psalms typed in it are numbered. Absent is `hebrew`. */
  psalmNumbering?: PsalmNumbering;
}

export interface Reply extends NewReply {
  /** Chosen by the device, so that sending again after a lost answer adds no second reply. */
  id: string;
  author: Person;
  createdAt: Timestamp;
}

/** A reply in its author's export. */
export interface OwnReply extends Omit<Reply, 'author'> {
  groupId: string;
  shareId: string;
}

export const newReplySchema = Joi.object<NewReply>({
  body: textSchema(replyLimits.body).trim().required(),
  language: languageSchema.default('en'),
  psalmNumbering: psalmNumberingSchema,
});
