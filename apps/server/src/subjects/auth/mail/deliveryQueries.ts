import { mailLinkLifetimesMs } from '@notebook/model';
import type { DeliveryState, MailDelivery, MailPurpose } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import { longestSendingMs, type Report } from '../../../foundations/mail';
import { hashToken } from '../tokens';

/** A confirmation is asked after by its user, and a reset by a receipt that names nobody. */
export type AwaitedMail =
  | { purpose: 'verify-email'; userId: string; email: string | null }
  | { purpose: 'reset-password'; receipt: string };

function keyOf(mail: AwaitedMail): string {
  const names = mail.purpose === 'verify-email' ? [mail.userId, mail.email] : [mail.receipt];
  return hashToken([mail.purpose, ...names].join('\n'));
}

/** A mail that a restart dropped is soon forgotten, and one that arrived goes with its link. */
function keptForMs(purpose: MailPurpose, state: DeliveryState): number {
  return state === 'sending' || state === 'delayed'
    ? longestSendingMs
    : mailLinkLifetimesMs[purpose];
}

/** Records the mail as on its way. What is reported later counts until a newer one replaces it. */
export async function trackDelivery({ db, clock }: Context, mail: AwaitedMail): Promise<Report> {
  const key_hash = keyOf(mail);
  const user_id = mail.purpose === 'verify-email' ? mail.userId : null;
  const begun = clock.now();
  const rowFor = (state: DeliveryState) => ({
    state,
    expires_at: begun + keptForMs(mail.purpose, state),
  });
  const first = rowFor('sending');
  await db
    .insertInto('mail_deliveries')
    .values({ key_hash, user_id, ...first })
    .onConflict((conflict) => conflict.column('key_hash').doUpdateSet(first))
    .execute();
  return (state) =>
    db
      .updateTable('mail_deliveries')
      .set(rowFor(state))
      .where('key_hash', '=', key_hash)
      .where('expires_at', '=', first.expires_at)
      .execute();
}

export async function readDelivery(
  { db, clock, settings }: Context,
  mail: AwaitedMail,
): Promise<MailDelivery> {
  const row = await db
    .selectFrom('mail_deliveries')
    .select('state')
    .where('key_hash', '=', keyOf(mail))
    .where('expires_at', '>', clock.now())
    .executeTakeFirst();
  const state = settings.SMTP_URL ? (row?.state ?? 'unknown') : 'no-mail';
  return { state, contact: settings.OPERATOR_CONTACT ?? null };
}
