import { timestampOf } from '@notebook/model';
import type { Db } from '../../../foundations/db';
import { OperatorError } from '../../../foundations/OperatorError';
import { findUser } from '../../../subjects/auth/userQueries';
import type { ReportRow } from '../../../subjects/safety/SafetyTables';
import { takeDownReported } from '../../../subjects/safety/takeDownReported';
import { printable } from '../printable';
import type { CommandContext } from '../withContext';
import { nameOf } from './findAccounts';

const excerptLength = 500;

export async function listReports({ db }: CommandContext): Promise<string> {
  const open = db.selectFrom('reports').selectAll().where('resolved_at', 'is', null);
  const parts = [];
  for (const report of await open.orderBy('created_at').execute()) {
    const { id, content } = report;
    const rest = content.length > excerptLength ? `… (for the rest, run: report ${id})` : '';
    parts.push(await describe(db, { ...report, content: content.slice(0, excerptLength) + rest }));
  }
  return parts.join('\n\n') || 'No report is open.';
}

export async function showReport({ db }: CommandContext, id: string): Promise<string> {
  return describe(db, await requireReport(db, id));
}

export async function resolveReport({ db, clock }: CommandContext, id: string): Promise<string> {
  const resolved_at = (await requireReport(db, id)).resolved_at ?? timestampOf(clock.now());
  await db.updateTable('reports').set({ resolved_at }).where('id', '=', id).execute();
  return 'The report is resolved.';
}

export async function takeDown(context: CommandContext, id: string): Promise<string> {
  const report = await requireReport(context.db, id);
  if (report.kind === 'member') {
    throw new OperatorError('That report is about a person. Use suspend, close or resolve.');
  }
  const consequence =
    report.kind === 'note'
      ? 'This takes the note out of every group and deletes its replies. Its author keeps it, and cannot share it again.'
      : `This deletes the ${report.kind}.`;
  await context.confirm(`${await describe(context.db, report)}\n\n${consequence}`);
  await takeDownReported(context, report);
  return `The ${report.kind} is taken down, and its reports are resolved.`;
}

export async function allowAgain({ db }: CommandContext, id: string): Promise<string> {
  const { numDeletedRows } = await db
    .deleteFrom('takedowns')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw new OperatorError(`No note is taken down for the report ${id}.`);
  return 'Its author may share the note again.';
}

async function requireReport(db: Db, id: string): Promise<ReportRow> {
  const report = await db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();
  if (!report) throw new OperatorError(`There is no report ${id}. See reports.`);
  return report;
}

async function describe(db: Db, report: ReportRow): Promise<string> {
  const person = async (id: string | null) => {
    const user = id && (await findUser(db, 'id', id));
    return user ? nameOf(user) : 'a deleted account';
  };
  const group = await db
    .selectFrom('groups')
    .select('name')
    .where('id', '=', report.group_id)
    .executeTakeFirst();
  return [
    `${report.id}${report.resolved_at ? ' (resolved)' : ''}`,
    `A ${report.kind}, reported for ${report.reason} on ${report.created_at.slice(0, 10)}`,
    `About: ${await person(report.reported_id)}`,
    `Group: ${group ? group.name || 'two friends' : 'deleted'}`,
    `From: ${await person(report.reporter_id)}`,
    ...(report.details ? [`Says: ${report.details}`] : []),
    ...report.content.split('\n').map((line) => `| ${line}`),
  ]
    .map(printable)
    .join('\n  ');
}
