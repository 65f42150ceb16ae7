import { expressionBuilder } from 'kysely';
import type { Db, Tables } from '../../../foundations/db';
import type { MentionRow } from '../AttachmentTables';
import { leastCharge } from '../files/fileKeys';

const ofAttachment = expressionBuilder<Tables, 'attachments'>();

/** A subquery, for the attachment that the query around it is at. */
export const mentionsOfIt = ofAttachment
  .selectFrom('mentions')
  .select('mentions.note_id')
  .whereRef('mentions.attachment_id', '=', 'attachments.id')
  .whereRef('mentions.owner_id', '=', 'attachments.owner_id');

export function isMentionedIn(...places: MentionRow['place'][]) {
  return ofAttachment.exists(mentionsOfIt.where('mentions.place', 'in', places));
}

export function attachmentsOf(db: Db, ownerId: string) {
  return db.selectFrom('attachments').where('attachments.owner_id', '=', ownerId);
}

/** A photo that is only in History uses no quota, so that taking it out of a note makes room. */
export async function photoBytesOf(db: Db, ownerId: string): Promise<number> {
  const charge = ofAttachment
    .case()
    .when('size', '<', leastCharge)
    .then(leastCharge)
    .else(ofAttachment.ref('size'))
    .end();
  const { bytes } = await attachmentsOf(db, ownerId)
    .select(db.fn.sum<number | null>(charge).as('bytes'))
    .where(isMentionedIn('note'))
    .executeTakeFirstOrThrow();
  return bytes ?? 0;
}

/** In order. */
export async function missingIds(db: Db, ownerId: string, after: string, limit: number) {
  const stored = attachmentsOf(db, ownerId).select('id').where('is_lost', '=', 0);
  const rows = await db
    .selectFrom('mentions')
    .select('attachment_id')
    .distinct()
    .where('owner_id', '=', ownerId)
    .where('place', '!=', 'past')
    .where('attachment_id', '>', after)
    .where('attachment_id', 'not in', stored)
    .orderBy('attachment_id')
    .limit(limit)
    .execute();
  return rows.map(({ attachment_id }) => attachment_id);
}
