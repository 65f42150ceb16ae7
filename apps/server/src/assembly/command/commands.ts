import { backUp } from '../backup/backUp';
import { movePhotosToS3 } from '../backup/movePhotosToS3';
import { moveToPostgres } from '../backup/moveToPostgres';
import { restore } from '../backup/restore';
import { withdrawRevived } from '../backup/withdrawRevived';
import { confirmGroup, handOverGroup, listWaitingGroups } from './groupCommands';
import { openFileStore } from '../../foundations/files';
import { OperatorError } from '../../foundations/OperatorError';
import type { Settings } from '../../foundations/settings';
import { serve } from './serve';

export interface Command {
  name: string;
  operands?: string[];
  summary: string;
  /** Gives the line to print at the end. */
  run(settings: Settings, ...operands: string[]): string | Promise<string>;
}

export const commands: Command[] = [
  { name: 'serve', summary: 'Serve the app and its API (the default)', run: serve },
  {
    name: 'backup',
    operands: ['FILE'],
    summary: 'Copy the SQLite database and the photos to a new file; the server may be running',
    run: backUp,
  },
  {
    name: 'restore',
    operands: ['FILE'],
    summary: 'Replace the SQLite database with a backup; stop the server first',
    run: restore,
  },
  {
    name: 'after-restore',
    summary: 'End the sessions and suspend the groups that pg_restore brought back',
    async run(settings) {
      if (!settings.DATABASE_URL)
        throw new OperatorError('Set DATABASE_URL to the restored database.');
      return withdrawRevived(settings, await openFileStore(settings));
    },
  },
  {
    name: 'waiting-groups',
    summary: 'List the groups whose members are unconfirmed since a restore',
    run: listWaitingGroups,
  },
  {
    name: 'confirm-group',
    operands: ['ID'],
    summary: "Confirm a waiting group's members in its owner's place",
    run: confirmGroup,
  },
  {
    name: 'hand-over',
    operands: ['ID', 'EMAIL'],
    summary: 'Make a member the owner of a waiting group',
    run: handOverGroup,
  },
  {
    name: 'move-to-postgres',
    summary: 'Copy the SQLite database into the empty one at DATABASE_URL',
    run: moveToPostgres,
  },
  {
    name: 'move-photos-to-s3',
    summary: 'Copy the photos in DATA_DIR into the bucket at S3_BUCKET_URL',
    run: movePhotosToS3,
  },
];
