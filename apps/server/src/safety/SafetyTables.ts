export interface ReportRow {
  id: string;
  created_at: string;
  /** Null once the reporter has deleted their account. */
  reporter_id: string | null;
  reported_id: string;
  kind: 'note' | 'reply' | 'member';
  group_id: string;
  share_id: string | null;
  reply_id: string | null;
  reason: string;
  details: string;
  /** What was reported, as it then stood: its author may edit or delete it. */
  content: string;
  /** Set by the operator. */
  resolved_at: string | null;
}

export interface SafetyTables {
  blocks: { user_id: string; blocked_id: string };
  reports: ReportRow;
}
