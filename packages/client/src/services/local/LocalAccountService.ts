import {
  confirmationSchema,
  emailChangeSchema,
  nameChangeSchema,
  passwordChangeSchema,
  userOf,
  type EmailChange,
  type IdentityProof,
  type MailDelivery,
  type NameChange,
  type PasswordChange,
  type ProofStanding,
  type SignInMethod,
  type User,
} from '@notebook/model';
import type { AccountService } from '../../ports';
import { acceptForm } from './acceptForm';
import {
  hashLocalPassword,
  refusal,
  withoutMail,
  type LocalAccount,
  type LocalAccounts,
} from './LocalAccounts';

export class LocalAccountService implements AccountService {
  constructor(
    private readonly accounts: Promise<LocalAccounts>,
    private readonly token: string | null,
  ) {}

  async currentUser(): Promise<User> {
    const accounts = await this.accounts;
    if (accounts.wasDeleted(this.token)) throw refusal('account-gone');
    return userOf(accounts.withToken(this.token).profile);
  }

  async proofStanding(): Promise<ProofStanding> {
    return { freshForMs: (await this.accounts).proofFreshForMs(this.token) };
  }

  async prove(proof: IdentityProof): Promise<ProofStanding> {
    await this.change((account, accounts) => {
      if ('provider' in proof) throw refusal('provider-not-offered');
      confirmPassword(account, acceptForm(confirmationSchema, proof).currentPassword);
      accounts.markProved(this.token);
    });
    return this.proofStanding();
  }

  rename(change: NameChange): Promise<User> {
    return this.change(({ profile }) => {
      profile.displayName = acceptForm(nameChangeSchema, change).displayName;
    });
  }

  changeEmail(change: EmailChange): Promise<User> {
    return this.change((account, accounts) => {
      const { email, currentPassword } = acceptForm(emailChangeSchema, change);
      confirmPassword(account, currentPassword);
      if (email === account.profile.email) return;
      if (accounts.withEmail(email)) throw refusal('email-in-use');
      account.profile = { ...account.profile, email, emailVerified: false };
      account.links = {};
      accounts.sendLink(account, 'verify-email');
    });
  }

  async resendVerification(): Promise<void> {
    await this.change((account, accounts) => {
      if (!account.profile.emailVerified) accounts.sendLink(account, 'verify-email');
    });
  }

  async verificationDelivery(): Promise<MailDelivery> {
    await this.currentUser();
    return withoutMail;
  }

  setPassword(change: PasswordChange): Promise<User> {
    return this.change((account) => {
      const { password, currentPassword } = acceptForm(passwordChangeSchema, change);
      confirmPassword(account, currentPassword);
      account.passwordHash = hashLocalPassword(password, account.profile.id);
      delete account.links['reset-password'];
      this.endOtherSessions(account);
    });
  }

  async link(): Promise<User> {
    throw refusal('provider-not-offered');
  }

  unlink(method: SignInMethod): Promise<User> {
    return this.change(() => {
      if (method === 'password') throw refusal('last-method');
    });
  }

  async signOut(): Promise<void> {
    await this.change((account) => {
      account.tokens = account.tokens.filter((token) => token !== this.token);
    });
  }

  async signOutOthers(): Promise<void> {
    await this.change((account) => this.endOtherSessions(account));
  }

  async delete(): Promise<void> {
    const accounts = await this.accounts;
    if (accounts.proofFreshForMs(this.token) === 0) throw refusal('proof-needed');
    await accounts.remove(accounts.withToken(this.token));
  }

  private endOtherSessions(account: LocalAccount) {
    account.tokens = account.tokens.filter((token) => token === this.token);
  }

  private async change(apply: (account: LocalAccount, accounts: LocalAccounts) => void) {
    const accounts = await this.accounts;
    const account = accounts.withToken(this.token);
    apply(account, accounts);
    await accounts.save();
    return userOf(account.profile);
  }
}

function confirmPassword({ passwordHash, profile }: LocalAccount, password = '') {
  if (hashLocalPassword(password, profile.id) !== passwordHash) throw refusal('wrong-password');
}
