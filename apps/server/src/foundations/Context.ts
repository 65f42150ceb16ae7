import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './Clock';
import type { DatabaseKind, Db, Transaction } from './db';
import type { FileStore } from './files';
import type { RateLimits, Turns } from './limits';
import type { LiveHub } from './live';
import type { Settings } from './settings';

export interface Context {
  /** Never use it inside a transaction: a write would wait for that transaction forever. */
  db: Db;
  databaseKind: DatabaseKind;
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Clears SQLite's journal of deleted text. It also runs hourly, in case it was busy. */
  eraseDeleted(): void;
  /** Gives the room that deleted rows took in SQLite's file back to the disk. */
  shrinkDatabase(): Promise<void>;
  turns: Turns;
  /** As `turns.slice`, for work that writes. */
  writeSlice<T>(accountId: string, work: () => Promise<T>): Promise<T>;
  /** Long work that can be taken up later stops once this is aborted. */
  closing: AbortController;
  files: FileStore;
  clock: Clock;
  settings: Settings;
  live: LiveHub;
  limits: RateLimits;
  /** Ids only: never text, emails or tokens. */
  log: FastifyBaseLogger;
  /** Where people reach this server, without a trailing slash. Links are built from it. */
  publicUrl(): string;
}
