export interface AttachmentRow {
  owner_id: string;
  id: string;
  /** In the file store. Every upload gets a new one, so a late removal never takes a new file. */
  file_key: string;
  /** What it counts for. */
  size: number;
  stored_at: string;
  /** 1 once the store was found to lack it. */
  is_lost: number;
}

export interface MentionRow {
  owner_id: string;
  note_id: string;
  attachment_id: string;
  /** `history`: only a version of the note names it. `past`: not even one does any more. */
  place: 'note' | 'history' | 'past';
  since: string;
}

declare module '../../foundations/db/Tables' {
  interface Tables {
    attachments: AttachmentRow;
    mentions: MentionRow;
    /** Files to remove. The row outlives a crash, and the account. */
    loose_files: { file_key: string; due_at: string };
  }
}
