import { timestampOf, type Report } from '@notebook/model';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../foundations/Context';
import type { Db } from '../../foundations/db';
import { lockSeat, type Seat } from '../groups/access';
import { groupNotesIn } from '../groups/feed/feedQueries';
import { readRoster } from '../groups/members/readRoster';
import { prayerText, replyText } from '../groups/moderation/wholeText';
import { requirePrayer } from '../groups/prayers/prayerQueries';
import { refusal } from '../groups/refusal';
import { findReply } from '../groups/replies/replies';
import type { ReportRow } from './SafetyTables';

type Evidence = Pick<ReportRow, 'reported_id' | 'content'> &
  Partial<Pick<ReportRow, 'share_id' | 'note_id' | 'reply_id'>>;

export async function fileReport(context: Context, userId: string, report: Report): Promise<void> {
  const id = randomUUID();
  await context.transaction(async (tx) => {
    const evidence = await evidenceOf(tx, await lockSeat(tx, report.groupId, userId), report);
    if (!evidence) throw refusal('not-found');
    const { kind, groupId, reason, details } = report;
    await tx
      .insertInto('reports')
      .values({
        ...evidence,
        id,
        created_at: timestampOf(context.clock.now()),
        reporter_id: userId,
        kind,
        group_id: groupId,
        reason,
        details,
      })
      .execute();
  });
  context.log.warn({ reportId: id }, 'A report awaits the operator');
}

/** Only what the reporter can see in this group can be reported. */
async function evidenceOf(db: Db, seat: Seat, report: Report): Promise<Evidence | undefined> {
  if (report.kind === 'member') {
    const member = (await readRoster(db, seat)).members.find(({ id }) => id === report.userId);
    return member && { reported_id: member.id, content: member.displayName };
  }
  if (report.kind === 'prayer') {
    const prayer = await requirePrayer(db, seat, report.prayerId);
    return { reported_id: prayer.author_id, content: prayerText(prayer), reply_id: prayer.id };
  }
  const share_id = report.shareId;
  if (report.kind === 'reply') {
    const reply = await findReply(db, seat, report);
    if (!reply) return undefined;
    const content = replyText(reply);
    return { reported_id: reply.author_id, content, share_id, reply_id: report.replyId };
  }
  const [note] = await groupNotesIn(db, seat.user_id, [share_id]);
  if (note?.groupId !== seat.id) return undefined;
  const content = [note.title, ...note.speakers, note.body].join('\n');
  return { reported_id: note.author.id, content, share_id, note_id: note.id };
}
