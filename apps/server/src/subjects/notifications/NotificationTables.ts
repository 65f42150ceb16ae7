import type { Language, NewsLevel } from '@notebook/model';

export interface SubscriptionRow {
  /** A session has at most one, and takes it along when it ends. */
  session_hash: string;
  user_id: string;
  /** A browser's endpoint, or a phone's token. */
  address: string;
  /** A browser's keys as JSON. Null for a phone. */
  keys: string | null;
  news: number;
  language: Language;
  time_zone: string | null;
  alert_at: number | null;
  saved_at: number;
  /** Expo's ticket for a message whose fate is not known yet, and when to ask. */
  ticket_id: string | null;
  receipt_at: number | null;
}

export interface ListenerRow {
  user_id: string;
  friend_requests: number;
  /** What happened after this is still to be told. Null when there is nothing. */
  untold_since: number | null;
  /** Nothing is told before this, which ends a pause of `quiet_ms`. */
  quiet_until: number;
  quiet_ms: number;
}

/** A device shows one notification of each topic: a later one replaces it. */
export type Topic = 'news' | 'reading';

export interface OutboxRow {
  session_hash: string;
  topic: Topic;
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  attempts: number;
  due_at: number;
}

declare module '../../foundations/db/Tables' {
  interface Tables {
    /** One row. Its lock lets one instance at a time decide who is told. */
    push_state: { id: number; public_key: string; private_key: string; noticed_until: number };
    push_subscriptions: SubscriptionRow;
    push_outbox: OutboxRow;
    listeners: ListenerRow;
    news_levels: { group_id: string; user_id: string; level: NewsLevel };
  }
}
