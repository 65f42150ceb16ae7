import { sharedNoteOf, type GroupNote, type SharedNote } from '@notebook/model';
import { sql, type RawBuilder } from 'kysely';
import { prepared, type Db, type Operand, type Place } from '../../../foundations/db';
import { blockedBy } from '../../relations/blockQueries';
import { refusal } from '../refusal';

/** Less those in unconfirmed groups. */
export function sharesWithNotes(db: Db) {
  return db
    .selectFrom('shares')
    .innerJoin('documents', (join) =>
      join
        .onRef('documents.owner_id', '=', 'shares.owner_id')
        .on('documents.collection', '=', 'notes')
        .onRef('documents.id', '=', 'shares.note_id'),
    )
    .innerJoin('groups', 'groups.id', 'shares.group_id')
    .where('groups.awaits', 'is', null);
}

export function sharesFor(db: Db, readerId: Operand<string>) {
  return sharesWithNotes(db).where('shares.owner_id', 'not in', blockedBy(db, readerId));
}

/** Those whose notes the reader may read now, in any group. */
export function sharesVisibleTo(db: Db, readerId: string) {
  return sharesFor(db, readerId)
    .where('shares.hidden', '=', 0)
    .where('shares.group_id', 'in', groupsJoinedBy(db, readerId));
}

export function groupsJoinedBy(db: Db, userId: string) {
  return db.selectFrom('memberships').select('group_id').where('user_id', '=', userId);
}

/** The notes that a reader may see, whichever group they are in. Narrow it by a checked group. */
function notesFor(db: Db, readerId: Operand<string>) {
  const ofReplies = <T>(aggregate: RawBuilder<T>) =>
    db
      .selectFrom('replies')
      .select(aggregate.as('value'))
      .whereRef('replies.share_id', '=', sql.ref('shares.id'))
      .where('replies.author_id', 'not in', blockedBy(db, readerId));
  return sharesFor(db, readerId)
    .innerJoin('users', 'users.id', 'shares.owner_id')
    .leftJoin('share_reads', (join) =>
      join.onRef('share_reads.share_id', '=', 'shares.id').on('share_reads.user_id', '=', readerId),
    )
    .where('shares.hidden', '=', 0)
    .select(['shares.id', 'shares.group_id', 'shares.owner_id', 'speakers', 'shared_at'])
    .select(['shared_seq', 'documents.body', 'display_name', 'share_reads.seen'])
    .select(ofReplies(sql<number>`count(*)`).as('reply_count'))
    .select(
      ofReplies(sql<number>`count(distinct replies.author_id)`)
        .where('question', 'is not', null)
        .as('answered_by'),
    )
    .select(ofReplies(sql<number>`max(replies.changed_seq)`).as('thread_seq'))
    .select(ofReplies(sql<number>`max(replies.seq)`).as('replied_seq'))
    .select(ofReplies(sql<string>`max(replies.created_at)`).as('replied_at'));
}

type NoteRow = Awaited<ReturnType<ReturnType<typeof notesFor>['execute']>>[number];

const notesWithIds = prepared((db, readerId: Place<string>, shareIds: Place<string>[]) =>
  notesFor(db, readerId).where('shares.id', 'in', shareIds),
);

export async function groupNotesIn(
  db: Db,
  readerId: string,
  shareIds: string[],
): Promise<GroupNote[]> {
  if (shareIds.length === 0) return [];
  return (await notesWithIds(db, readerId, shareIds))
    .sort((a, b) => b.shared_seq - a.shared_seq)
    .map((row) => ({
      ...sharedNoteIn(row),
      groupId: row.group_id,
      shareId: row.id,
      sharedAt: row.shared_at,
      replyCount: row.reply_count ?? 0,
      answeredBy: row.answered_by ?? 0,
      threadVersion: row.thread_seq ?? 0,
      activity: row.replied_seq ?? row.shared_seq,
      activeAt: row.replied_at ?? row.shared_at,
      seen: row.seen ?? (row.owner_id === readerId ? row.shared_seq : 0),
    }));
}

/** A note that is shared, but not with the reader, is refused as its group would be. */
export async function readAsMember(
  db: Db,
  readerId: string,
  noteId: string,
): Promise<SharedNote | null> {
  const joined = groupsJoinedBy(db, readerId);
  const row = await notesFor(db, readerId)
    .where('note_id', '=', noteId)
    .where('shares.group_id', 'in', joined)
    .orderBy('shared_at')
    .limit(1)
    .executeTakeFirst();
  if (row) return sharedNoteIn(row);
  const elsewhere = await db
    .selectFrom('shares')
    .select('id')
    .where('note_id', '=', noteId)
    .where('suspension', 'is', null)
    .where('group_id', 'not in', joined)
    .limit(1)
    .executeTakeFirst();
  if (elsewhere) throw refusal('no-access');
  return null;
}

function sharedNoteIn(row: NoteRow): SharedNote {
  const author = { id: row.owner_id, displayName: row.display_name };
  return sharedNoteOf(JSON.parse(row.body!), author, JSON.parse(row.speakers));
}
