import { groupLimits, timestampOf, type Group, type NewGroup } from '@notebook/model';
import { createHash, randomUUID } from 'node:crypto';
import type { Context } from '../../../foundations/Context';
import type { Db, Transaction } from '../../../foundations/db';
import { lockDocuments } from '../../documents';
import { findSeat, lockGroup, requireSeat, seatsOf } from '../access';
import { announceChange } from '../announceChange';
import { newEpoch } from '../feed/feedCursor';
import { countMembers, groupWithCode, presentGroup } from '../groupQueries';
import type { GroupRow } from '../GroupTables';
import { removeInvitation } from './invitations';
import { unusedCode } from './inviteCodes';
import { refusal } from '../refusal';

export function unusedGroupCode(db: Db): Promise<string> {
  return unusedCode((code) => groupWithCode(db, code));
}

/** The id follows from `requestId`, so a request that is sent again finds the group that it made. */
export function createGroup(
  context: Context,
  userId: string,
  { name, requestId = randomUUID() }: NewGroup,
): Promise<Group> {
  const id = createHash('sha256').update(`${userId} ${requestId}`).digest('hex').slice(0, 32);
  return context.transaction(async (tx) => {
    await lockDocuments(tx, userId);
    if (await lockGroup(tx, id)) return presentGroup(tx, await requireSeat(tx, id, userId));
    const invite_code = await unusedGroupCode(tx);
    await insertGroup(context, tx, {
      id,
      kind: 'group',
      name,
      owner_id: userId,
      invite_code,
    });
    return admit(context, tx, id, userId);
  });
}

/** The group through which two friends share. Returns its id. */
export async function createPair(
  context: Context,
  tx: Transaction,
  userIds: string[],
): Promise<string> {
  const pair = { kind: 'pair', name: '', owner_id: null, invite_code: null } as const;
  const id = randomUUID();
  await insertGroup(context, tx, { ...pair, id });
  for (const userId of userIds) await insertMember(context, tx, id, userId, 0);
  return id;
}

/** `checkTicket` runs under the group's lock, so a code that was just renewed admits nobody. */
export function joinGroup(
  context: Context,
  groupId: string,
  userId: string,
  checkTicket: (tx: Transaction, group: GroupRow | undefined) => Promise<void>,
): Promise<Group> {
  return context.transaction(async (tx) => {
    await lockDocuments(tx, userId);
    const group = await lockGroup(tx, groupId);
    await checkTicket(tx, group);
    const seat = await findSeat(tx, groupId, userId);
    return seat ? presentGroup(tx, seat) : admit(context, tx, groupId, userId);
  });
}

async function admit(context: Context, tx: Transaction, groupId: string, userId: string) {
  const joined = await seatsOf(tx, userId).where('kind', '=', 'group').execute();
  if (joined.length >= groupLimits.groupsPerPerson) throw refusal('too-many-groups');
  if ((await countMembers(tx, groupId)) >= groupLimits.members) throw refusal('group-full');
  await removeInvitation(context, tx, groupId, userId);
  await insertMember(context, tx, groupId, userId, await announceChange(context, tx, groupId));
  context.live.publish(tx, [userId], { type: 'social' });
  return presentGroup(tx, await requireSeat(tx, groupId, userId));
}

async function insertGroup(
  { clock }: Context,
  tx: Transaction,
  fields: Pick<GroupRow, 'id' | 'kind' | 'name' | 'owner_id' | 'invite_code'>,
) {
  await tx
    .insertInto('groups')
    .values({
      ...fields,
      plan: null,
      seq: 0,
      roster_seq: 0,
      prayer_seq: 0,
      created_at: timestampOf(clock.now()),
    })
    .execute();
}

async function insertMember(
  { clock }: Context,
  tx: Transaction,
  group_id: string,
  user_id: string,
  position: number,
) {
  const joined_at = timestampOf(clock.now());
  await tx
    .insertInto('memberships')
    .values({ group_id, user_id, position, joined_at, epoch: newEpoch(), reads_seq: 0 })
    .execute();
}
