import { prayerLimits, timestampOf, type GroupWords } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Transaction } from '../../../foundations/db';
import type { Seat } from '../access';
import { announcePost, type Live } from '../announceChange';
import { refusal } from '../refusal';
import { admitWords, requireWelcome } from '../replies/admitWords';
import { wordsRowOf } from '../replies/storedWords';
import { requirePrayer, updatesIn } from './prayerQueries';
import type { PrayerRow } from './PrayerTables';

// The caller of each holds the group's lock, and each can be repeated.

export async function addPrayer(
  context: Context,
  tx: Transaction,
  seat: Seat,
  id: string,
  words: GroupWords,
): Promise<void> {
  const authorId = await authorOf(tx, seat, id);
  if (authorId === seat.user_id) return;
  if (authorId) throw refusal('author-only');
  await requireRoom(tx, seat);
  await admitWords(context, tx, seat, [words.body]);
  const seq = await announcePrayer(context, tx, seat.id);
  await tx
    .insertInto('prayers')
    .values({
      ...wordsRowOf(words),
      group_id: seat.id,
      id,
      author_id: seat.user_id,
      updates: '[]',
      suspended: 0,
      created_at: timestampOf(context.clock.now()),
      seq,
      changed_seq: seq,
    })
    .execute();
}

export async function addUpdate(
  context: Context,
  tx: Transaction,
  seat: Seat,
  { prayerId, updateId }: { prayerId: string; updateId: string },
  words: GroupWords,
): Promise<void> {
  const prayer = await requireOwnPrayer(tx, seat, prayerId);
  const updates = updatesIn(prayer);
  if (updates.some(({ id }) => id === updateId)) return;
  if (updates.length >= prayerLimits.updates) throw refusal('too-many-updates');
  await admitWords(context, tx, seat, [words.body]);
  updates.push({ ...words, id: updateId, createdAt: timestampOf(context.clock.now()) });
  await change(context, tx, prayer, (seq) => ({ updates: JSON.stringify(updates), seq }));
}

export async function setAnswered(
  context: Context,
  tx: Transaction,
  seat: Seat,
  id: string,
  isAnswered: boolean,
): Promise<void> {
  const prayer = await requireOwnPrayer(tx, seat, id);
  if (isAnswered === (prayer.answered_at !== null)) return;
  if (!isAnswered) await requireRoom(tx, seat);
  await change(context, tx, prayer, (seq) =>
    isAnswered ? { answered_at: timestampOf(context.clock.now()), seq } : { answered_at: null },
  );
}

export async function setPrayed(
  context: Context,
  tx: Transaction,
  seat: Seat,
  id: string,
  hasPrayed: boolean,
): Promise<void> {
  const prayer = await requirePrayer(tx, seat, id);
  if (hasPrayed) await requireWelcome(tx, seat, prayer.author_id);
  const mark = { group_id: seat.id, prayer_id: id, user_id: seat.user_id };
  const query = hasPrayed
    ? tx
        .insertInto('prayer_marks')
        .values(mark)
        .onConflict((conflict) => conflict.doNothing())
        .returning('user_id')
    : tx
        .deleteFrom('prayer_marks')
        .where((eb) => eb.and(mark))
        .returning('user_id');
  if (await query.executeTakeFirst()) await change(context, tx, prayer);
}

export async function confirmPrayer(
  context: Context,
  tx: Transaction,
  seat: Seat,
  id: string,
): Promise<void> {
  const prayer = await requireOwnPrayer(tx, seat, id);
  if (prayer.suspended) await change(context, tx, prayer, () => ({ suspended: 0 }));
}

export async function deletePrayer(
  context: Context,
  tx: Transaction,
  seat: Seat,
  id: string,
): Promise<void> {
  const authorId = await authorOf(tx, seat, id);
  if (!authorId) return;
  if (![authorId, seat.owner_id].includes(seat.user_id)) throw refusal('author-only');
  await removePrayer(context, tx, seat.id, id);
}

/** Asks nobody's leave. */
export async function removePrayer(
  context: Live,
  tx: Transaction,
  groupId: string,
  id: string,
): Promise<void> {
  await announcePrayer(context, tx, groupId);
  await tx
    .deleteFrom('prayers')
    .where((eb) => eb.and({ group_id: groupId, id }))
    .execute();
}

async function authorOf(tx: Transaction, seat: Seat, id: string) {
  const row = await tx
    .selectFrom('prayers')
    .select('author_id')
    .where((eb) => eb.and({ group_id: seat.id, id }))
    .executeTakeFirst();
  return row?.author_id;
}

async function requireOwnPrayer(tx: Transaction, seat: Seat, id: string) {
  const prayer = await requirePrayer(tx, seat, id);
  if (prayer.author_id !== seat.user_id) throw refusal('author-only');
  return prayer;
}

async function requireRoom(tx: Transaction, seat: Seat) {
  const { count } = await tx
    .selectFrom('prayers')
    .select(tx.fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ group_id: seat.id, author_id: seat.user_id }))
    .where('answered_at', 'is', null)
    .executeTakeFirstOrThrow();
  if (count >= prayerLimits.openPerMember) throw refusal('too-many-prayers');
}

async function change(
  context: Live,
  tx: Transaction,
  { group_id, id }: PrayerRow,
  fields?: (seq: number) => Partial<PrayerRow>,
) {
  const seq = await announcePrayer(context, tx, group_id);
  await tx
    .updateTable('prayers')
    .set({ ...fields?.(seq), changed_seq: seq })
    .where((eb) => eb.and({ group_id, id }))
    .execute();
}

async function announcePrayer(context: Live, tx: Transaction, groupId: string) {
  const seq = await announcePost(context, tx, groupId);
  await tx.updateTable('groups').set({ prayer_seq: seq }).where('id', '=', groupId).execute();
  return seq;
}
