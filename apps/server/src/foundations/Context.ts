import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './Clock';
import type { DatabaseKind, Db, Transaction } from './db';
import type { FileStore } from './files';
import type { RateLimits } from './limits';
import type { LiveHub } from './live';
import type { Settings } from './settings';

export interface Context {
  /** Never use it inside a transaction: a write would wait for that transaction forever. */
  db: Db;
  databaseKind: DatabaseKind;
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Clears SQLite's journal of deleted text. It also runs hourly, in case it was busy. */
  eraseDeleted(): void;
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
