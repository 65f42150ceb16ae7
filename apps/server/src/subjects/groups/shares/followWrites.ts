import type { CollectionName, Documents } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Transaction } from '../../../foundations/db';
import type { WrittenDocument } from '../../documents';
import { seatsOf } from '../access';
import { announcePost } from '../announceChange';
import { countRead, setChaptersRead } from '../plans/groupPlans';
import { planOf } from '../groupQueries';
import type { ShareRow } from '../GroupTables';
import { sharesOfNotes } from './shareQueries';
import { shareFieldsOf } from './sharing';
import { speakerNames } from './speakerNames';
import { suspendShare } from '../suspension/suspendedShares';

interface GroupChange {
  groupId: string;
  /** Only words changed, which a member who is not looking need not hear of. */
  isEdit?: boolean;
  apply(seq: number): Promise<unknown>;
}

/** Carries someone's writes to their notes, speakers and progress on to the groups that show them. */
export async function followWrites(
  context: Context,
  tx: Transaction,
  ownerId: string,
  written: WrittenDocument[],
): Promise<void> {
  const sharedNotes = latest(
    // A deleted note may have suspended shares, whose 30 days now begin.
    written.filter(({ isShared, body }) => isShared || body === null),
    'notes',
  );
  const changes = [
    ...(latest(written, 'speakers').size > 0 ? await speakerChanges(tx, ownerId) : []),
    ...(await noteChanges(context, tx, ownerId, sharedNotes)),
    ...(await progressChanges(tx, ownerId, latest(written, 'planProgress'))),
  ];
  // Groups are locked in one order, so that two writers never wait for each other.
  for (const groupId of [...new Set(changes.map((change) => change.groupId))].sort()) {
    const own = changes.filter((change) => change.groupId === groupId);
    const detail = own.every(({ isEdit }) => isEdit) ? ({ edited: true } as const) : {};
    const seq = await announcePost(context, tx, groupId, detail);
    for (const change of own) await change.apply(seq);
  }
}

function latest<C extends CollectionName>(written: WrittenDocument[], collection: C) {
  const ofCollection = written.filter((write) => write.collection === collection);
  return new Map<string, Documents[C] | null>(
    ofCollection.map(({ id, body }) => [id, body && JSON.parse(body)]),
  );
}

type Latest<C extends CollectionName> = ReturnType<typeof latest<C>>;

function stamp(tx: Transaction, shareId: string, fields: Partial<ShareRow>) {
  return tx.updateTable('shares').set(fields).where('id', '=', shareId).execute();
}

async function noteChanges(
  context: Context,
  tx: Transaction,
  ownerId: string,
  notes: Latest<'notes'>,
) {
  const shares = await sharesOfNotes(tx, ownerId, [...notes.keys()]);
  const changes: GroupChange[] = [];
  for (const share of shares) {
    const note = notes.get(share.note_id);
    if (note && share.suspension !== null) continue;
    const fields = note && (await shareFieldsOf(context, tx, ownerId, note));
    const isEdit = fields?.hidden === share.hidden;
    const apply = async (seq: number) => {
      if (!fields) return suspendShare(context, tx, { ...share, seq }, 'deletion');
      // An edit is never refused for a blocked word. The note is hidden, and its author told.
      if (!isEdit) context.live.publish(tx, [ownerId], { type: 'social' });
      return stamp(tx, share.id, { ...fields, seq });
    };
    changes.push({ groupId: share.group_id, isEdit, apply });
  }
  return changes;
}

async function speakerChanges(tx: Transaction, ownerId: string) {
  const shares = await tx
    .selectFrom('shares')
    .select(['id', 'group_id', 'speaker_ids', 'speakers'])
    .where('owner_id', '=', ownerId)
    .where('suspension', 'is', null)
    .where('speaker_ids', '!=', '[]')
    .execute();
  const namesByIds = new Map<string, string>();
  for (const ids of new Set(shares.map((share) => share.speaker_ids))) {
    namesByIds.set(ids, JSON.stringify(await speakerNames(tx, ownerId, JSON.parse(ids))));
  }
  return shares.flatMap((share): GroupChange[] => {
    const speakers = namesByIds.get(share.speaker_ids);
    if (speakers === share.speakers) return [];
    return [{ groupId: share.group_id, apply: (seq) => stamp(tx, share.id, { speakers, seq }) }];
  });
}

async function progressChanges(tx: Transaction, userId: string, plans: Latest<'planProgress'>) {
  if (plans.size === 0) return [];
  const following = () => seatsOf(tx, userId).where('chapters_read', 'is not', null);
  return (await following().execute()).flatMap((seat): GroupChange[] => {
    const progress = plans.get(planOf(seat)!.planId);
    if (progress === undefined || countRead(progress) === seat.chapters_read) return [];
    async function apply() {
      // Read again under the lock: the owner may just have changed the plan, which ends consent.
      const still = await following().where('groups.id', '=', seat.id).executeTakeFirst();
      if (still) await setChaptersRead(tx, still, countRead(progress));
    }
    return [{ groupId: seat.id, apply }];
  });
}
