import { existsSync, renameSync, rmSync } from 'node:fs';
import { OperatorError } from '../../foundations/OperatorError';
import type { Settings } from '../../foundations/settings';
import { copySqlite, existingSqliteFile } from './sqliteFiles';

export function backUp({ DATABASE_URL, DATA_DIR }: Settings, file: string): string {
  if (DATABASE_URL)
    throw new OperatorError('DATABASE_URL is set. Back up PostgreSQL with pg_dump.');
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);
  // Only a whole backup ever has the name that was asked for.
  const partial = `${file}.partial`;
  rmSync(partial, { force: true });
  copySqlite(existingSqliteFile(DATA_DIR), partial);
  renameSync(partial, file);
  return `Backed up to ${file}`;
}
