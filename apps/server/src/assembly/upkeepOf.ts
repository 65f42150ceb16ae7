import type { FastifyInstance } from 'fastify';
import { statSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../foundations/Context';
import { sqliteFileIn } from '../foundations/db';
import { SqliteUpkeep } from '../foundations/db/sqlite/SqliteUpkeep';
import { freeBytes } from '../foundations/disk';
import { Turns } from '../foundations/limits';
import type { Settings } from '../foundations/settings';

type Upkeep = Pick<Context, 'turns' | 'closing' | 'writeSlice' | 'eraseDeleted' | 'shrinkDatabase'>;

/** The context's long work. PostgreSQL looks after its own files. */
export function upkeepOf(app: FastifyInstance, { DATABASE_URL, DATA_DIR }: Settings): Upkeep {
  const turns = new Turns();
  const closing = new AbortController();
  app.addHook('preClose', async () => closing.abort());
  const file = sqliteFileIn(DATA_DIR);
  const sqlite = DATABASE_URL
    ? null
    : new SqliteUpkeep(file, (err) => app.log.warn({ err }, 'Could not tidy the database file'));
  // It takes a temporary copy, and another in the journal.
  if (sqlite && freeBytes(DATA_DIR) > 3 * statSync(file).size) sqlite.allowShrinking();

  async function writeSlice<T>(accountId: string, work: () => Promise<T>): Promise<T> {
    const result = await turns.slice(accountId, work);
    if (sqlite && turns.isUsedByOthers(accountId)) {
      await turns.slice(accountId, async () => sqlite.copyJournal());
    }
    return result;
  }

  return {
    turns,
    closing,
    writeSlice,
    eraseDeleted: () => sqlite?.emptyJournal(),
    async shrinkDatabase() {
      while (sqlite && !closing.signal.aborted) {
        const outcome = await writeSlice('upkeep', async () => sqlite.shrink());
        if (outcome === 'busy') await pause(20);
        else if (outcome !== 'shrunk') return sqlite.emptyJournal();
      }
    },
  };
}
