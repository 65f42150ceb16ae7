import type { GroupWords, SentReply } from '@notebook/model';
import type { ReplyRow, WordsRow } from '../GroupTables';

export function wordsRowOf({ body, language, psalmNumbering }: GroupWords): WordsRow {
  return { body, language, psalm_numbering: psalmNumbering ?? null };
}

export function wordsIn({ body, language, psalm_numbering }: WordsRow): GroupWords {
  return { body, language, ...(psalm_numbering && { psalmNumbering: psalm_numbering }) };
}

export function sentReplyIn(row: ReplyRow): SentReply {
  return {
    id: row.id,
    ...wordsIn(row),
    ...(row.question && { question: JSON.parse(row.question) }),
    revision: row.revision,
    createdAt: row.created_at,
  };
}
