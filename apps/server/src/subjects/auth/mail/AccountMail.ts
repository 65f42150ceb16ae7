import { mailLinkPath } from '@notebook/model';
import type { Language, MailPurpose, ResetRequest, SignInMethod, User } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import { Mailer, type NoticeKind, type Recipient, type Report } from '../../../foundations/mail';
import { authLimits } from '../authLimits';
import type { BackgroundTasks } from '../../../foundations/http/BackgroundTasks';
import { refusal } from '../refusal';
import { findUser, readUser } from '../userQueries';
import { trackDelivery } from './deliveryQueries';
import { issueMailToken } from './mailTokenQueries';

/** No reply waits for mail: the wait would tell whether an address has an account. */
export class AccountMail {
  private readonly mailer: Mailer;

  constructor(
    private readonly context: Context,
    private readonly background: BackgroundTasks,
  ) {
    this.mailer = new Mailer(context, (ms) => background.wait(ms));
  }

  /** Throws when the address has had too many. */
  async sendVerification({ id, email, emailVerified, locale }: User): Promise<void> {
    if (email === null) throw refusal('email-needed');
    if (emailVerified) return;
    const purpose = 'verify-email';
    await this.context.limits.take(authLimits.verificationMailsByEmail, email);
    const report = await trackDelivery(this.context, { purpose, userId: id, email });
    this.later(() => this.sendLink({ id, email, locale }, purpose, report));
  }

  /** For a change that has been made, and stands whether or not its mail goes out. */
  async announceAddress(user: User): Promise<void> {
    await this.sendVerification(user).catch(({ code }) =>
      this.context.log.warn({ code }, 'No confirmation was mailed'),
    );
  }

  /** Tells the owner of a change to the ways into the account, in case someone else made it. */
  notify({ id, email, locale }: User, kind: NoticeKind, method?: SignInMethod): void {
    if (email === null) return;
    this.later(async () => {
      await this.context.limits.take(authLimits.noticesByEmail, email);
      await this.mailer.send({ id, email, locale }, kind, { method });
    });
  }

  /** Only by a mail server: a file in the mail folder would keep the address on this one. */
  notifyOfDeletion(user: User): void {
    if (this.mailer.hasServer) this.notify(user, 'account-deleted');
  }

  async sendReset({ email, receipt, locale: language = 'en' }: ResetRequest): Promise<void> {
    const { db, limits } = this.context;
    const purpose = 'reset-password';
    await limits.take(authLimits.resetMailsByEmail, email);
    const report = receipt ? await trackDelivery(this.context, { purpose, receipt }) : undefined;
    this.later(async () => {
      const row = await findUser(db, 'email', email);
      if (!row) return this.sendNoAccount(email, language, report);
      const recipient = { ...(await readUser(db, row.id)), email };
      // A reset must not add a sign-in method: only someone signed in may do that.
      if (row.password_hash === null) await this.mailer.send(recipient, 'no-password', { report });
      else await this.sendLink(recipient, purpose, report);
    });
  }

  /** The asker may learn a mail's fate only because every address gets one. */
  private async sendNoAccount(email: string, locale: Language, report: Report | undefined) {
    if (!report || !this.mailer.hasServer) return;
    await this.mailer.send({ id: 'nobody', email, locale }, 'no-account', { report });
  }

  private async sendLink(recipient: Recipient, purpose: MailPurpose, report: Report | undefined) {
    const { db, clock } = this.context;
    const token = await issueMailToken(db, recipient, purpose, clock.now());
    await this.mailer.send(recipient, purpose, { path: mailLinkPath(purpose, token), report });
  }

  private later(send: () => Promise<void>) {
    this.background.run('Sending a mail', send);
  }
}
