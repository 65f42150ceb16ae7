import { mailLinkPath, type MailPurpose, type User } from '@notebook/model';
import type { Context } from '../Context';
import { Mailer, type Recipient } from '../mail';
import { authLimits } from './authLimits';
import type { Errands } from './Errands';
import { issueMailToken } from './mailTokenQueries';
import { refusal } from './refusal';
import { findUser, readUser } from './userQueries';

/** No reply waits for mail: the wait would tell whether an address has an account. */
export class AccountMail {
  private readonly mailer: Mailer;

  constructor(
    private readonly context: Context,
    private readonly errands: Errands,
  ) {
    this.mailer = new Mailer(context, (ms) => errands.wait(ms));
  }

  /** Throws when the address has had too many. */
  async sendVerification({ id, email, emailVerified, locale }: User): Promise<void> {
    if (email === null) throw refusal('email-needed');
    if (emailVerified) return;
    await this.context.limits.take(authLimits.verificationMailsByEmail, email);
    this.later(() => this.sendLink({ id, email, locale }, 'verify-email'));
  }

  /** For a change that has been made, and stands whether or not its mail goes out. */
  announceAddress(user: User, verifiedBefore: string | null = null): void {
    this.later(() => this.sendVerification(user));
    if (verifiedBefore === null) return;
    this.later(() => this.mailer.send({ ...user, email: verifiedBefore }, 'email-changed'));
  }

  async sendReset(email: string): Promise<void> {
    const { db, limits } = this.context;
    await limits.take(authLimits.resetMailsByEmail, email);
    this.later(async () => {
      const row = await findUser(db, 'email', email);
      if (!row) return;
      const recipient = { ...(await readUser(db, row.id)), email };
      // A reset must not add a sign-in method: only someone signed in may do that.
      if (row.password_hash === null) await this.mailer.send(recipient, 'no-password');
      else await this.sendLink(recipient, 'reset-password');
    });
  }

  private async sendLink(recipient: Recipient, purpose: MailPurpose) {
    const { db, clock } = this.context;
    const token = await issueMailToken(db, recipient, purpose, clock.now());
    await this.mailer.send(recipient, purpose, mailLinkPath(purpose, token));
  }

  private later(send: () => Promise<void>) {
    this.errands.run('Sending a mail', send);
  }
}
