import type { Timestamp } from '../calendar';
import type { Person } from './group';

/** What a group reads from someone whom its owner has blocked. The owner still answers for it. */
export interface BlockedPost {
  kind: 'note' | 'reply' | 'prayer';
  id: string;
  /** Null for a prayer request. */
  shareId: string | null;
  author: Person;
  text: string;
  createdAt: Timestamp;
}
