import { findBundledPlan, type GroupPlan, type PlanProgress } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Transaction } from '../../../foundations/db';
import { lockDocuments, readDocuments } from '../../documents';
import { invalidRequest } from '../../../foundations/http';
import { lockSeat, type GroupRequest, type Seat } from '../access';
import { announceChange, outdateRoster, type Live } from '../announceChange';
import { planOf } from '../groupQueries';
import { refusal } from '../refusal';

export async function setPlan(
  context: Live,
  tx: Transaction,
  owner: Seat,
  plan: GroupPlan | null,
): Promise<void> {
  if (plan && !isDefinedOnce(plan)) {
    throw invalidRequest('"planId" must name either a bundled plan or "custom"');
  }
  // Members agreed to show their progress in one plan, not in whichever comes next.
  if (plan?.planId !== planOf(owner)?.planId) {
    await tx
      .updateTable('memberships')
      .set({ chapters_read: null })
      .where('group_id', '=', owner.id)
      .execute();
  }
  await announceChange(context, tx, owner.id, { plan: plan && JSON.stringify(plan) });
}

function isDefinedOnce({ planId, custom }: GroupPlan): boolean {
  return findBundledPlan(planId) ? custom === null : custom?.id === planId;
}

export function followPlan(
  context: Context,
  { session: { userId }, params }: GroupRequest,
  planId: string,
): Promise<void> {
  return context.transaction(async (tx) => {
    await lockDocuments(tx, userId);
    const seat = await lockSeat(tx, params.id, userId);
    if (planOf(seat)?.planId !== planId) throw refusal('no-plan');
    const [progress] = await readDocuments(tx, userId, 'planProgress', [planId]);
    await setChaptersRead(tx, seat, countRead(progress));
    await announceChange(context, tx, seat.id);
  });
}

export function countRead(progress: PlanProgress | null | undefined): number {
  return new Set(progress?.readKeys).size;
}

export async function setChaptersRead(
  tx: Transaction,
  seat: Seat,
  count: number | null,
): Promise<void> {
  await tx
    .updateTable('memberships')
    .set({ chapters_read: count })
    .where('group_id', '=', seat.id)
    .where('user_id', '=', seat.user_id)
    .execute();
  await outdateRoster(tx, seat.id);
}
