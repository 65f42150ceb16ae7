import type { Context } from './Context';
import type { Transaction } from './db';
import type { TableOwner } from './db/migrate';
import type { FileStore } from './files';
import type { Api } from './http';
import type { Settings } from './settings';

/** One part of the server, with its own tables and routes. */
export interface Subject extends TableOwner {
  /** Mounted under `/api`. A route needs a session unless it has `config: { public: true }`. */
  routes?(api: Api, context: Context): void | Promise<void>;
  /** Withdraws what a backup may have revived, such as sessions and shares. */
  afterRestore?(tx: Transaction, files: FileStore): Promise<void>;
  /** Removes what has expired. Every instance runs it hourly. */
  sweep?(context: Context): Promise<void>;
  /** What the web app's content security policy must also allow, as in `{ 'script-src': [url] }`. */
  contentSources?(settings: Settings): Record<string, string[]>;
}
