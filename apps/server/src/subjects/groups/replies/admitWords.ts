import type { Context } from '../../../foundations/Context';
import type { Db } from '../../../foundations/db';
import { documentBytesOf, readQuota } from '../../documents';
import { isBlocked } from '../../relations/blockQueries';
import type { Seat } from '../access';
import { requireAllowedWords } from '../moderation/blockedWords';
import { refusal } from '../refusal';
import { replyBytesOf } from './ownReplies';

/** Every reply, answer, edit, prayer request and update passes here. It replaces `before`. */
export async function admitWords(
  context: Context,
  db: Db,
  seat: Seat,
  texts: string[],
  before = '',
): Promise<void> {
  requireAllowedWords(context.settings, ...texts);
  const growth = Buffer.byteLength(texts.join('')) - Buffer.byteLength(before);
  if (growth <= 0) return;
  const words = (await documentBytesOf(db, seat.user_id)) + (await replyBytesOf(db, seat.user_id));
  const { quota } = await readQuota(context.settings, db, seat.user_id);
  if (words + growth > quota) throw refusal('quota-exceeded');
}

/** Nobody writes under the words of someone who has blocked them. The refusal does not say why. */
export async function requireWelcome(db: Db, seat: Seat, authorId: string): Promise<void> {
  if (await isBlocked(db, authorId, seat.user_id)) throw refusal('closed-to-replies');
}
