import { openFileStore } from '../../foundations/files';
import { OperatorError } from '../../foundations/OperatorError';
import { backUp } from '../backup/backUp';
import { makeDailyBackup } from '../backup/daily/makeDailyBackup';
import { movePhotosToS3 } from '../backup/movePhotosToS3';
import { moveToPostgres } from '../backup/moveToPostgres';
import { restore } from '../backup/restore';
import { withdrawRevived } from '../backup/withdrawRevived';
import type { Command } from './Command';
import { confirmGroup, handOverGroup, listWaitingGroups } from './groupCommands';
import { withContext, withDevicesTold } from './withContext';

const afterRestore = 'Everyone will be signed out, and groups will wait to be confirmed.';

// The two restores ask only a person: scripts have always run them without --yes.
export const dataCommands: Command[] = [
  {
    name: 'backup',
    operands: ['FILE'],
    summary: 'Copy the SQLite database and the photos to a new file; the server may be running',
    run: ({ settings }, file) => backUp(settings, file),
  },
  {
    name: 'daily-backup',
    summary: 'Make one of the backups in DATA_DIR now; the server does it daily',
    run: ({ settings }) => makeDailyBackup(settings),
  },
  {
    name: 'restore',
    operands: ['FILE'],
    summary: 'Replace the SQLite database with a backup; stop the server first',
    details: 'FILE may also be a folder in DATA_DIR/backups. The old database is kept.',
    run: ({ settings, terminal, confirm }, backup) =>
      restore(settings, backup, async () => {
        if (terminal) await confirm(`This replaces the database with ${backup}. ${afterRestore}`);
      }),
  },
  {
    name: 'after-restore',
    summary: 'End the sessions and suspend the groups that pg_restore brought back',
    async run({ settings, terminal, confirm }) {
      if (!settings.DATABASE_URL)
        throw new OperatorError('Set DATABASE_URL to the restored database.');
      if (terminal) await confirm(afterRestore);
      return withdrawRevived(settings, await openFileStore(settings));
    },
  },
  {
    name: 'waiting-groups',
    summary: 'List the groups whose members are unconfirmed since a restore',
    run: withContext(listWaitingGroups),
  },
  {
    name: 'confirm-group',
    operands: ['ID'],
    summary: "Confirm a waiting group's members in its owner's place",
    run: withDevicesTold(confirmGroup),
  },
  {
    name: 'hand-over',
    operands: ['ID', 'EMAIL'],
    summary: 'Make a member the owner of a waiting group',
    run: withDevicesTold(handOverGroup),
  },
  {
    name: 'move-to-postgres',
    summary: 'Copy the SQLite database into the empty one at DATABASE_URL',
    run: ({ settings }) => moveToPostgres(settings),
  },
  {
    name: 'move-photos-to-s3',
    summary: 'Copy the photos in DATA_DIR into the bucket at S3_BUCKET_URL',
    run: ({ settings }) => movePhotosToS3(settings),
  },
];
