import { backUp } from '../backup/backUp';
import { moveToPostgres } from '../backup/moveToPostgres';
import { restore } from '../backup/restore';
import { withdrawRevived } from '../backup/withdrawRevived';
import { OperatorError } from '../OperatorError';
import type { Settings } from '../settings';
import { serve } from './serve';

export interface Command {
  name: string;
  takesFile?: true;
  summary: string;
  /** Gives the line to print at the end. */
  run(settings: Settings, file: string): string | Promise<string>;
}

export const commands: Command[] = [
  { name: 'serve', summary: 'Serve the app and its API (the default)', run: serve },
  {
    name: 'backup',
    takesFile: true,
    summary: 'Copy the SQLite database to a new file; the server may be running',
    run: backUp,
  },
  {
    name: 'restore',
    takesFile: true,
    summary: 'Replace the SQLite database with a backup; stop the server first',
    run: restore,
  },
  {
    name: 'after-restore',
    summary: 'End the sessions and shares that pg_restore brought back',
    run(settings) {
      if (!settings.DATABASE_URL)
        throw new OperatorError('Set DATABASE_URL to the restored database.');
      return withdrawRevived(settings);
    },
  },
  {
    name: 'move-to-postgres',
    summary: 'Copy the SQLite database into the empty one at DATABASE_URL',
    run: moveToPostgres,
  },
];
