import type { Roster } from '@notebook/model';
import type { Db } from '../db';
import type { Seat } from './access';
import { inviteesOf } from './invitations';

export async function readRoster(db: Db, reader: Seat): Promise<Roster> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select(['user_id', 'display_name', 'joined_at', 'chapters_read'])
    .where('group_id', '=', reader.id)
    .orderBy('position')
    .execute();
  return {
    members: rows.map((row) => ({
      id: row.user_id,
      displayName: row.display_name,
      role: row.user_id === reader.owner_id ? 'owner' : 'member',
      joinedAt: row.joined_at,
      chaptersRead: reader.chapters_read === null ? null : row.chapters_read,
    })),
    invited: reader.user_id === reader.owner_id ? await inviteesOf(db, reader.id) : [],
  };
}
