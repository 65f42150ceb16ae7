import { sql } from 'kysely';
import type { Transaction } from '../../../foundations/db';
import { touchNotes } from '../../documents';
import type { Live } from '../announceChange';
import { changesRemembered } from '../feed/feedCursor';
import type { ShareRow } from '../GroupTables';

type Unshared = Pick<ShareRow, 'owner_id' | 'note_id'>;

/** Removes a group's matching shares, with their replies, and leaves word of it for devices. */
export async function removeShares(
  tx: Transaction,
  groupId: string,
  seq: number,
  match: Pick<ShareRow, 'id'> | Pick<ShareRow, 'owner_id'>,
): Promise<Unshared[]> {
  const filter = { group_id: groupId, ...match };
  await tx
    .deleteFrom('share_removals')
    .where('group_id', '=', groupId)
    // Twice as old, so that a reader whose cursor was just accepted still finds all it needs.
    .where('seq', '<', seq - 2 * changesRemembered)
    .execute();
  await tx
    .insertInto('share_removals')
    .columns(['group_id', 'seq', 'share_id'])
    .expression(
      tx
        .selectFrom('shares')
        .select(['group_id', sql.lit(seq).as('seq'), 'id'])
        .where((eb) => eb.and(filter)),
    )
    .execute();
  return tx
    .deleteFrom('shares')
    .where((eb) => eb.and(filter))
    .returning(['owner_id', 'note_id'])
    .execute();
}

/** Lets each author's devices learn that their notes have lost a group. */
export async function touchUnshared(
  context: Live,
  tx: Transaction,
  shares: Unshared[],
): Promise<void> {
  const byOwner = new Map<string, Set<string>>();
  for (const { owner_id, note_id } of shares) {
    byOwner.set(owner_id, (byOwner.get(owner_id) ?? new Set<string>()).add(note_id));
  }
  for (const ownerId of [...byOwner.keys()].sort()) {
    await touchNotes(context, tx, ownerId, [...byOwner.get(ownerId)!]);
  }
}

/**
 * A writer locks their account and then the group. Whatever takes notes out of a group needs
 * both locks too, and calls this first, so that the two never wait for each other.
 */
export async function lockAuthors(
  tx: Transaction,
  groupId: string,
  authorId?: string,
): Promise<void> {
  const authors = await tx
    .selectFrom('shares')
    .select('owner_id')
    .distinct()
    .where((eb) => eb.and({ group_id: groupId, owner_id: authorId }))
    .execute();
  for (const ownerId of authors.map((author) => author.owner_id).sort()) {
    await tx
      .updateTable('change_counters')
      .set((eb) => ({ seq: eb.ref('seq') }))
      .where('owner_id', '=', ownerId)
      .execute();
  }
}
