import type { Context } from '../../foundations/Context';
import type { Mailer } from '../../foundations/mail';
import type { Settings } from '../../foundations/settings';
import { findUser } from '../auth/userQueries';

const reportMails = { name: 'report-mails', max: 10, windowMs: 3_600_000 };

export function operatorEmailOf({
  OPERATOR_EMAIL,
  OPERATOR_CONTACT,
}: Settings): string | undefined {
  return (
    OPERATOR_EMAIL ?? OPERATOR_CONTACT?.match(/[\p{L}\d_.+'-]+@[\p{L}\d-]+(\.[\p{L}\d-]+)+/u)?.[0]
  );
}

/** It holds nothing of the report, which a mailbox would keep for good. */
export async function mailOperator(context: Context, mailer: Mailer): Promise<void> {
  const email = operatorEmailOf(context.settings);
  if (!email) return;
  await context.limits.take(reportMails, email);
  const account = await findUser(context.db, 'email', email.toLowerCase());
  await mailer.send({ id: 'operator', email, locale: account?.locale ?? 'en' }, 'report-filed');
}
