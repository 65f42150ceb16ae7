import type { Group, GroupPlan, GroupPreview } from '@notebook/model';
import { prepared, type Db, type Place } from '../../foundations/db';
import { findSeat, seatsOf, type Seat } from './access';
import { writeCursor } from './feed/feedCursor';
import type { GroupRow } from './GroupTables';
import { awaitedBy, isInDoubt } from './suspension/confirming';

export async function groupsOf(db: Db, userId: string): Promise<Group[]> {
  const seats = await seatsOf(db, userId)
    .select((eb) =>
      eb
        .selectFrom('memberships as others')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('others.group_id', '=', 'groups.id')
        .as('member_count'),
    )
    .orderBy('groups.created_at')
    .execute();
  return seats.map((seat) => groupOf(seat, seat.member_count!));
}

export async function presentGroup(db: Db, seat: Seat): Promise<Group> {
  return groupOf(seat, await countMembers(db, seat.id));
}

export function groupWithCode(db: Db, code: string): Promise<GroupRow | undefined> {
  return db.selectFrom('groups').selectAll().where('invite_code', '=', code).executeTakeFirst();
}

export async function previewGroup(db: Db, group: GroupRow, userId: string): Promise<GroupPreview> {
  const owner = await db
    .selectFrom('users')
    .select('display_name')
    .where('id', '=', group.owner_id)
    .executeTakeFirst();
  return {
    name: group.name,
    ownerName: owner?.display_name ?? '',
    memberCount: await countMembers(db, group.id),
    joinedId: (await findSeat(db, group.id, userId))?.id ?? null,
  };
}

const memberCounts = prepared((db, groupId: Place<string>) =>
  db
    .selectFrom('memberships')
    .select(db.fn.countAll<number>().as('count'))
    .where('group_id', '=', groupId),
);

export async function countMembers(db: Db, groupId: string): Promise<number> {
  return (await memberCounts(db, groupId))[0]!.count;
}

export function planOf(group: GroupRow): GroupPlan | null {
  return group.plan === null ? null : JSON.parse(group.plan);
}

function groupOf(seat: Seat, memberCount: number): Group {
  return {
    id: seat.id,
    kind: seat.kind,
    name: seat.name,
    ownerId: seat.owner_id,
    inviteCode: seat.owner_id === seat.user_id ? seat.invite_code : null,
    createdAt: seat.created_at,
    memberCount,
    plan: isInDoubt(seat) ? null : planOf(seat),
    followsPlan: seat.chapters_read !== null,
    awaits: awaitedBy(seat),
    pinnedShareId: seat.pinned_share_id,
    cursor: writeCursor(seat),
    prayerVersion: `${seat.epoch}.${seat.prayer_seq}`,
    rosterVersion: `${seat.epoch}.${seat.roster_seq}`,
  };
}
