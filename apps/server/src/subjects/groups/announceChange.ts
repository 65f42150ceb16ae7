import type { Context } from '../../foundations/Context';
import type { Transaction } from '../../foundations/db';
import type { GroupRow } from './GroupTables';

export type Live = Pick<Context, 'live'>;

/**
 * Counts a change to a group, with any `fields` that it sets, and tells whoever is a member
 * at this point. Returns the number to stamp changed shares with.
 */
export async function announceChange(
  context: Live,
  tx: Transaction,
  groupId: string,
  fields: Partial<GroupRow> = {},
): Promise<number> {
  await outdateRoster(tx, groupId, fields);
  return announcePost(context, tx, groupId);
}

export async function outdateRoster(
  tx: Transaction,
  groupId: string,
  fields: Partial<GroupRow> = {},
): Promise<void> {
  await tx
    .updateTable('groups')
    .set((eb) => ({ ...fields, roster_seq: eb('roster_seq', '+', 1) }))
    .where('id', '=', groupId)
    .execute();
}

/** Like `announceChange`, for a change to the feed alone: no open member list is fetched again. */
export async function announcePost(
  { live }: Live,
  tx: Transaction,
  groupId: string,
  detail: { edited?: true } = {},
): Promise<number> {
  const group = await tx
    .updateTable('groups')
    .set((eb) => ({ seq: eb('seq', '+', 1) }))
    .where('id', '=', groupId)
    .returning('seq')
    .executeTakeFirst();
  live.publish(tx, await memberIdsOf(tx, groupId), { type: 'group', groupId, ...detail });
  // A group deleted while this waited for its lock has no shares left to stamp.
  return group?.seq ?? 0;
}

export async function memberIdsOf(tx: Transaction, groupId: string): Promise<string[]> {
  const rows = await tx
    .selectFrom('memberships')
    .select('user_id')
    .where('group_id', '=', groupId)
    .execute();
  return rows.map((row) => row.user_id);
}
