import Joi from 'joi';
import { displayNameSchema } from '../accounts';
import { timestampSchema, type Timestamp } from '../calendar';

/** How long the replies to a deleted note are kept, hidden: as long as a device keeps the note. */
export const daysRepliesAreKept = 30;

export const notesPerErasure = 500;

/** One of the user's own shares that nobody sees. Sharing the note again brings its replies back. */
export interface SuspendedShare {
  noteId: string;
  groupId: string;
  /** The server was restored from a backup, or the note was deleted. */
  cause: 'restore' | 'deletion';
  replyCount: number;
}

/** One of the user's shared notes, hidden from its groups while it holds a blocked word. */
export interface HeldNote {
  noteId: string;
  word: string;
}

/** A block that a device remembers and the server does not list. */
export interface RememberedBlock {
  displayName: string;
  /** The `asOf` of the last community that listed it. */
  seenAt: Timestamp | null;
}

export const rememberedBlockSchema = Joi.object<RememberedBlock>({
  displayName: displayNameSchema.allow('').default(''),
  seenAt: timestampSchema.allow(null).default(null),
});
