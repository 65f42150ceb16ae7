import type { ReplyRow } from '../GroupTables';
import { updatesIn } from '../prayers/prayerQueries';
import type { PrayerRow } from '../prayers/PrayerTables';
import { sentReplyIn } from '../replies/storedWords';

/** The question's wording is the writer's too: their device sent it. */
export function replyText(row: ReplyRow): string {
  const { question, body } = sentReplyIn(row);
  return question ? `${question.text}\n${body}` : body;
}

export function prayerText(row: PrayerRow): string {
  return [row, ...updatesIn(row)].map(({ body }) => body).join('\n');
}
