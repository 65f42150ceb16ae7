import { existsSync, unwatchFile, utimesSync, watchFile } from 'node:fs';
import type { Context } from '../../foundations/Context';
import type { Settings } from '../../foundations/settings';
import { lockFileIn } from '../backup/lockFolder';

// PostgreSQL carries a command's live updates to the servers. On SQLite a file's time stands in.

export function nudgeServer({ DATA_DIR }: Settings): void {
  const file = lockFileIn(DATA_DIR);
  if (existsSync(file)) utimesSync(file, new Date(), new Date());
}

/** Returns the function that stops it. */
export function heedNudges({ settings, live }: Context): () => void {
  const file = lockFileIn(settings.DATA_DIR);
  watchFile(file, { interval: 1000 }, () => live.deliverToAll({ type: 'missed' }));
  return () => unwatchFile(file);
}
