export interface ReportRow {
  id: string;
  created_at: string;
  /** Null once the reporter has deleted their account. */
  reporter_id: string | null;
  reported_id: string;
  kind: 'note' | 'reply' | 'prayer' | 'member';
  group_id: string;
  share_id: string | null;
  note_id: string | null;
  /** A reply's id, or a prayer request's. */
  reply_id: string | null;
  reason: string;
  details: string;
  /** What was reported, as it then stood: its author may edit or delete it. */
  content: string;
  /** Set by the operator. */
  resolved_at: string | null;
}

declare module '../../foundations/db/Tables' {
  interface Tables {
    /** `known_as` is the name that a device gave when it restored the block of a stranger. */
    blocks: { user_id: string; blocked_id: string; known_as: string | null };
    /** These two tell a block that a restore lost from one that a device has not seen lifted. */
    lifted_blocks: { user_id: string; blocked_id: string; lifted_at: string };
    restores: { restored_at: string };
    reports: ReportRow;
  }
}
