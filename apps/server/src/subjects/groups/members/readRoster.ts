import type { Roster } from '@notebook/model';
import type { Db } from '../../../foundations/db';
import type { Seat } from '../access';
import { inviteesOf } from './invitations';
import { isInDoubt } from '../suspension/confirming';

export async function readRoster(db: Db, reader: Seat): Promise<Roster> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select(['user_id', 'display_name', 'joined_at', 'chapters_read'])
    .where('group_id', '=', reader.id)
    .orderBy('position')
    .execute();
  const isShown = ({ user_id }: { user_id: string }) =>
    !isInDoubt(reader) || [reader.user_id, reader.owner_id].includes(user_id);
  const showsProgress = reader.chapters_read !== null && reader.awaits === null;
  return {
    members: rows.filter(isShown).map((row) => ({
      id: row.user_id,
      displayName: row.display_name,
      role: row.user_id === reader.owner_id ? 'owner' : 'member',
      joinedAt: row.joined_at,
      chaptersRead: showsProgress ? row.chapters_read : null,
    })),
    invited: reader.user_id === reader.owner_id ? await inviteesOf(db, reader.id) : [],
  };
}
