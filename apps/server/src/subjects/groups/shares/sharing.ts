import { groupLimits, timestampOf, type Note } from '@notebook/model';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../../foundations/Context';
import type { Db, Transaction } from '../../../foundations/db';
import { hasNoteChangedSince, lockDocuments, readDocuments, touchNotes } from '../../documents';
import { ApiError } from '../../../foundations/http';
import { lockSeat, type Seat } from '../access';
import { announcePost } from '../announceChange';
import type { ShareRow } from '../GroupTables';
import { blockedWordIn, requireAllowedWords } from '../moderation/blockedWords';
import { requireNotTakenDown } from '../moderation/takedowns';
import { refusal } from '../refusal';
import { removeShares } from './shareRemoval';
import { speakerNames } from './speakerNames';

export interface NoteInGroup {
  userId: string;
  groupId: string;
  noteId: string;
}

/** The columns of a share that follow its note. */
export async function shareFieldsOf(
  { settings }: Pick<Context, 'settings'>,
  db: Db,
  ownerId: string,
  note: Note,
): Promise<Pick<ShareRow, 'speaker_ids' | 'speakers' | 'hidden'>> {
  return {
    speaker_ids: JSON.stringify(note.speakerIds),
    speakers: JSON.stringify(await speakerNames(db, ownerId, note.speakerIds)),
    hidden: note.deletedAt === null && !blockedWordIn(settings, note.title, note.body) ? 0 : 1,
  };
}

/**
 * A request that its device gave up on can arrive after the unshare that followed it. Every
 * unshare touches the note, so the request's `head` gives it away.
 */
export function shareNote(
  context: Context,
  target: NoteInGroup,
  head: string | null,
): Promise<void> {
  const { userId, groupId, noteId } = target;
  return withNoteAndSeat(context, target, async (tx) => {
    const [note] = await readDocuments(tx, userId, 'notes', [noteId]);
    if (!note) throw refusal('not-found');
    const own = (await sharesOfNote(tx, target)).find((share) => share.owner_id === userId);
    if (own?.suspension === null) return;
    await requireUnchanged(tx, userId, noteId, head);
    await requireNotTakenDown(tx, userId, noteId);
    requireAllowedWords(context.settings, note.title, note.body);
    await touchNotes(context, tx, userId, [noteId]);
    if (own) return resumeShare(context, tx, own, note);
    await requireRoomInGroup(tx, target);
    const seq = await announcePost(context, tx, groupId);
    await tx
      .insertInto('shares')
      .values({
        id: randomUUID(),
        group_id: groupId,
        owner_id: userId,
        note_id: noteId,
        ...(await shareFieldsOf(context, tx, userId, note)),
        shared_at: timestampOf(context.clock.now()),
        shared_seq: seq,
        seq,
      })
      .execute();
  });
}

export async function requireUnchanged(
  tx: Transaction,
  userId: string,
  noteId: string,
  head: string | null,
): Promise<void> {
  if (head !== null && (await hasNoteChangedSince(tx, userId, noteId, head))) {
    throw new ApiError(409, 'stale-share', 'The note has changed since this head; pull first');
  }
}

/** The note takes its old place in the feed, with its replies and read marks. */
export async function resumeShare(
  context: Context,
  tx: Transaction,
  share: Pick<ShareRow, 'id' | 'group_id' | 'owner_id'>,
  note: Note,
): Promise<void> {
  const seq = await announcePost(context, tx, share.group_id);
  const fields = await shareFieldsOf(context, tx, share.owner_id, note);
  await tx
    .updateTable('shares')
    .set({ ...fields, suspension: null, expires_at: null, seq })
    .where('id', '=', share.id)
    .execute();
  context.live.publish(tx, [share.owner_id], { type: 'social' });
}

/**
 * Two members can hold notes with one id. Without `authorId` the caller's own note is meant,
 * unless they never had one with this id.
 */
export function unshareNote(
  context: Context,
  target: NoteInGroup,
  authorId?: string,
): Promise<void> {
  return withNoteAndSeat(context, target, async (tx, seat) => {
    const meant = authorId ?? ((await hasHeldNote(tx, target)) ? target.userId : undefined);
    const shares = await sharesOfNote(tx, target);
    const share = shares.find(({ owner_id }) => owner_id === (meant ?? owner_id));
    // A share may still be on its way, or the device may show one that the operator took down.
    if (!share)
      return touchNotes(context, tx, target.userId, meant === target.userId ? [target.noteId] : []);
    if (![share.owner_id, seat.owner_id].includes(target.userId)) throw refusal('author-only');
    await removeShares(tx, seat.id, await announcePost(context, tx, seat.id), { id: share.id });
    await touchNotes(context, tx, share.owner_id, [target.noteId]);
    if (share.suspension !== null) context.live.publish(tx, [share.owner_id], { type: 'social' });
  });
}

// The account is locked before the group, as when a shared note is written.
function withNoteAndSeat(
  context: Context,
  { userId, groupId }: NoteInGroup,
  change: (tx: Transaction, seat: Seat) => Promise<void>,
) {
  return context.transaction(async (tx) => {
    await lockDocuments(tx, userId);
    await change(tx, await lockSeat(tx, groupId, userId));
  });
}

async function requireRoomInGroup(db: Db, { userId, groupId }: NoteInGroup) {
  const { count } = await db
    .selectFrom('shares')
    .select(db.fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ group_id: groupId, owner_id: userId }))
    .executeTakeFirstOrThrow();
  if (count >= groupLimits.notesPerMember) throw refusal('too-many-shares');
}

function sharesOfNote(db: Db, { groupId, noteId }: NoteInGroup) {
  return db
    .selectFrom('shares')
    .select(['id', 'group_id', 'owner_id', 'suspension'])
    .where('note_id', '=', noteId)
    .where('group_id', '=', groupId)
    .orderBy('shared_seq')
    .execute();
}

function hasHeldNote(db: Db, { userId, noteId }: NoteInGroup) {
  return db
    .selectFrom('documents')
    .select('id')
    .where((eb) => eb.and({ owner_id: userId, collection: 'notes', id: noteId }))
    .executeTakeFirst();
}
