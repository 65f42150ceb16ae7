import { existsSync, renameSync, rmSync } from 'node:fs';
import { openFileStore } from '../../foundations/files';
import { OperatorError } from '../../foundations/OperatorError';
import type { Settings } from '../../foundations/settings';
import { packPhotos } from './backupPhotos';
import { copySqlite, existingSqliteFile } from './sqliteFiles';

export async function backUp(settings: Settings, file: string): Promise<string> {
  const { DATABASE_URL, DATA_DIR } = settings;
  if (DATABASE_URL)
    throw new OperatorError(
      "DATABASE_URL is set. Back up PostgreSQL with pg_dump, then copy the photos' folder or bucket.",
    );
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);
  const files = await openFileStore(settings);
  // Only a whole backup ever has the name that was asked for.
  const partial = `${file}.partial`;
  rmSync(partial, { force: true });
  copySqlite(existingSqliteFile(DATA_DIR), partial);
  try {
    const { packed, absent } = await packPhotos(partial, files);
    renameSync(partial, file);
    const photos = packed + absent > 0 ? `, with ${packed} of ${packed + absent} photos` : '';
    return `Backed up to ${file}${photos}`;
  } finally {
    rmSync(partial, { force: true });
  }
}
