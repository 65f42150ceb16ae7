import type { Credentials } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { RateRule } from '../../../foundations/limits';
import type { Session } from '../../../foundations/http';
import type { Argon2 } from './Argon2';
import { authLimits } from '../authLimits';
import type { UserRow } from '../AuthTables';
import { requireFreshProof } from '../proof/freshProof';
import { refusal } from '../refusal';
import { findUser } from '../userQueries';

/** Compares passwords, and counts the wrong ones. */
export class PasswordChecks {
  private readonly lastTurns = new Map<string, Promise<unknown>>();

  constructor(
    private readonly context: Context,
    private readonly argon2: Argon2,
  ) {}

  /** An address without an account takes as long, and meets the same limits and refusal. */
  identify({ email, password }: Credentials, network: string): Promise<UserRow> {
    const limits: [RateRule, string][] = [
      [authLimits.guessesByEmailAndNetwork, `${email} ${network}`],
      [authLimits.guessesByNetwork, network],
      [authLimits.guessesByEmail, email],
    ];
    return this.inTurn(email, () =>
      this.countingFailure(limits, async () => {
        const user = await findUser(this.context.db, 'email', email);
        if (!user?.password_hash) await this.argon2.hash(password);
        else if (await this.argon2.verify(user.password_hash, password)) return user;
        throw refusal('wrong-credentials');
      }),
    );
  }

  /** Resolves to the hash that the password matched. An account without one needs a fresh proof. */
  async confirm(session: Session, password = ''): Promise<string | null> {
    const stored = (await findUser(this.context.db, 'id', session.userId))?.password_hash;
    if (!stored) return requireFreshProof(this.context, session).then(() => null);
    return this.countingFailure([[authLimits.guessesBySession, session.tokenHash]], async () => {
      if (await this.argon2.verify(stored, password)) return stored;
      throw refusal('wrong-password');
    });
  }

  private async countingFailure<T>(limits: [RateRule, string][], check: () => Promise<T>) {
    for (const limit of limits) await this.context.limits.take(...limit);
    const result = await check();
    await Promise.all(limits.map((limit) => this.context.limits.giveBack(...limit)));
    return result;
  }

  /** A check counts as a guess while it runs, so many right ones at once would meet the limit. */
  private inTurn<T>(email: string, check: () => Promise<T>): Promise<T> {
    const turn = (this.lastTurns.get(email) ?? Promise.resolve()).then(check, check);
    this.lastTurns.set(email, turn);
    return turn.finally(() => this.lastTurns.get(email) === turn && this.lastTurns.delete(email));
  }
}
