import type { WordsRow } from '../GroupTables';

export interface PrayerRow extends WordsRow {
  group_id: string;
  id: string;
  author_id: string;
  /** `PrayerUpdate`s as JSON. */
  updates: string;
  /** 1 from a restore until its author confirms it. */
  suspended: number;
  created_at: string;
  answered_at: string | null;
  /** The group's `seq` at its latest news. */
  seq: number;
  /** The group's `seq` when anything that members see of it last changed. */
  changed_seq: number;
}

declare module '../../../foundations/db/Tables' {
  interface Tables {
    prayers: PrayerRow;
    /** Who has prayed. */
    prayer_marks: { group_id: string; prayer_id: string; user_id: string };
  }
}
