import Joi from 'joi';
import type { Timestamp } from '../calendar';
import { askedQuestionSchema, type AskedQuestion } from '../notes/askedQuestion';
import type { Person } from './group';
import { wordsKeys, type GroupWords } from './words';

export const replyLimits = { body: 4000, perNote: 1000 } as const;

export interface NewReply extends GroupWords {
  /** With one, the reply is an answer. */
  question?: AskedQuestion;
  /** Rises with each edit, so that a request that arrives late undoes none. */
  revision: number;
}

export interface SentReply extends NewReply {
  /** Chosen by the device, so that sending again after a lost answer adds no second reply. */
  id: string;
  createdAt: Timestamp;
}

export interface Reply extends SentReply {
  author: Person;
  /** Orders a post's replies. Edits leave it alone. */
  position: number;
  amenCount: number;
  /** Whether the reader is among them. Nobody is told who the others are. */
  saidAmen: boolean;
}

/** A reply in its author's export. */
export interface OwnReply extends SentReply {
  groupId: string;
  shareId: string;
}

export const newReplySchema = Joi.object<NewReply>({
  ...wordsKeys(replyLimits.body),
  question: askedQuestionSchema,
  revision: Joi.number().integer().min(0).max(1_000_000).default(0),
});
