import type { Language, OwnReply } from '@notebook/model';
import type { Db } from '../../../foundations/db';
import { seatsOf } from '../access';

/** All that someone has replied, a group at a time. Hidden replies are theirs too. */
export async function* ownReplies(db: Db, userId: string): AsyncGenerator<OwnReply[]> {
  for (const { id: groupId } of await seatsOf(db, userId).execute()) {
    const rows = await db
      .selectFrom('replies')
      .selectAll()
      .where((eb) => eb.and({ group_id: groupId, author_id: userId }))
      .orderBy('seq')
      .execute();
    yield rows.map(({ id, share_id, body, language, created_at }) => ({
      id,
      groupId,
      shareId: share_id,
      body,
      language: language as Language,
      createdAt: created_at,
    }));
  }
}
