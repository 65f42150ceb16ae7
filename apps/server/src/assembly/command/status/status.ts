import { dayInMs, timestampOf } from '@notebook/model';
import { sql } from 'kysely';
import { existsSync, readdirSync } from 'node:fs';
import { freeBytes, isWritable } from '../../../foundations/disk/isWritable';
import { Mailer } from '../../../foundations/mail';
import { version } from '../../../foundations/version';
import { operatorEmailOf } from '../../../subjects/safety/reportMail';
import { dailyBackupsIn } from '../../backup/daily/dailyBackups';
import { accountsIn } from '../people/findAccounts';
import { megabytes, printable } from '../printable';
import type { CommandContext } from '../withContext';
import { unsafeSettings } from './unsafeSettings';

interface Finding {
  facts: Record<string, string | number | boolean>;
  warnings: (string | false)[];
}

const littleRoomBytes = 1e9;
const count = sql<number>`count(*)`.as('count');

export async function status(context: CommandContext): Promise<string> {
  const findings: Finding[] = [];
  for (const look of [setUp, people, disk, backups, mail, reports])
    findings.push(await look(context));
  const facts = findings.flatMap((finding) => Object.entries(finding.facts));
  const warnings = findings.flatMap((finding) => finding.warnings).filter(Boolean);
  return [
    ...facts.map(([name, value]) => `${name}: ${value}`),
    '',
    warnings.length > 0 ? 'Unsafe, or waiting for you:' : 'Nothing unsafe was found.',
    ...warnings.map((warning) => `- ${warning}`),
  ].join('\n');
}

function setUp({ settings, publicUrl }: CommandContext): Finding {
  return {
    facts: { version, address: publicUrl(), 'sign-up': settings.SIGN_UP },
    warnings: unsafeSettings(settings),
  };
}

async function people({ db }: CommandContext): Promise<Finding> {
  const users = await accountsIn(db)
    .select([count, db.fn.count<number>('suspended_at').as('suspended')])
    .executeTakeFirstOrThrow();
  const groups = await db
    .selectFrom('groups')
    .select([count, db.fn.count<number>('awaits').as('waiting')])
    .where('kind', '=', 'group')
    .executeTakeFirstOrThrow();
  return {
    facts: { people: users.count, suspended: users.suspended, groups: groups.count },
    warnings: [
      groups.waiting > 0 && 'Some groups are unconfirmed since a restore: see waiting-groups.',
    ],
  };
}

async function disk({ db, settings, databaseKind }: CommandContext): Promise<Finding> {
  const { DATA_DIR, S3_BUCKET_URL } = settings;
  const sizeQuery =
    databaseKind === 'postgres'
      ? sql<{ size: number }>`select pg_database_size(current_database()) as size`
      : sql<{
          size: number;
        }>`select page_count * page_size as size from pragma_page_count, pragma_page_size`;
  const { size } = (await sizeQuery.execute(db)).rows[0]!;
  const photos = await db
    .selectFrom('attachments')
    .select([count, db.fn.sum<number | null>('size').as('size')])
    .executeTakeFirstOrThrow();
  const free = existsSync(DATA_DIR) ? freeBytes(DATA_DIR) : null;
  const writable = await isWritable(db, settings);
  return {
    facts: {
      database: `${megabytes(size)} in ${databaseKind === 'postgres' ? 'PostgreSQL' : DATA_DIR}`,
      photos: `${photos.count}, ${megabytes(Number(photos.size))} in ${S3_BUCKET_URL ? 'the bucket' : DATA_DIR}`,
      ...(free !== null && { disk: `${megabytes(free)} free` }),
      writable,
    },
    warnings: [
      !writable && 'Nothing new can be stored: the disk is full, or the database is read-only.',
      free !== null && free < littleRoomBytes && 'The disk is nearly full.',
    ],
  };
}

function backups({ settings, clock }: CommandContext): Finding {
  const { DATA_DIR, DATABASE_URL, BACKUP_DAYS } = settings;
  if (DATABASE_URL) {
    return {
      facts: { 'last backup': 'unknown' },
      warnings: ['This server does not back up PostgreSQL. See that pg_dump runs daily.'],
    };
  }
  const kept = dailyBackupsIn(DATA_DIR);
  const [newest] = kept;
  const isRecent = newest !== undefined && clock.now() - newest.madeAt < 2 * dayInMs;
  const setAside = readdirSync(DATA_DIR).filter((name) => /\.before-restore-\d+$/.test(name));
  return {
    facts: {
      'last backup': newest
        ? `${timestampOf(newest.madeAt).slice(0, 10)}, in ${newest.folder} (${kept.length} kept)`
        : 'none',
    },
    warnings: [
      BACKUP_DAYS === 0
        ? 'BACKUP_DAYS is 0, so daily backups are neither made nor removed.'
        : !isRecent &&
          'No backup is from the last two days. Run daily-backup, which says if it fails.',
      ...setAside.map(
        (name) =>
          `${name} keeps what people have since deleted. Remove it from DATA_DIR once the restore has proved good.`,
      ),
    ],
  };
}

async function mail(context: CommandContext): Promise<Finding> {
  if (!context.settings.SMTP_URL) {
    return {
      facts: { mail: 'not set up' },
      warnings: [
        'SMTP_URL is not set, so no report reaches you, and a forgotten password needs reset-link.',
      ],
    };
  }
  const problem = await new Mailer(context, (ms) => context.background.wait(ms)).findProblem();
  return {
    facts: { mail: problem ? 'failing' : 'the mail server answers' },
    warnings: [problem !== null && `The mail server at SMTP_URL fails: ${printable(problem)}`],
  };
}

async function reports({ db, settings }: CommandContext): Promise<Finding> {
  const open = await db
    .selectFrom('reports')
    .select(count)
    .where('resolved_at', 'is', null)
    .executeTakeFirstOrThrow();
  return {
    facts: { 'open reports': open.count },
    warnings: [
      open.count > 0 && 'Reports are open: see reports.',
      !operatorEmailOf(settings) && 'Reports are mailed to nobody. Set OPERATOR_EMAIL.',
    ],
  };
}
