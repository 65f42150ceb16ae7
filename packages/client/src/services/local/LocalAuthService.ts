import {
  passwordResetSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
  type AdmissionTerms,
  timestampOf,
  userOf,
  type Credentials,
  type MailDelivery,
  type MailToken,
  type PasswordReset,
  type ProviderAttempt,
  type ProviderOffer,
  type ResetLink,
  type ResetRequest,
  type Session,
  type SignUp,
} from '@notebook/model';
import type { AccountService, AuthService, StorageArea } from '../../ports';
import { acceptForm } from './acceptForm';
import { hashLocalPassword, LocalAccounts, refusal, withoutMail } from './LocalAccounts';
import type { LinkDelivery, LocalAccount, LocalPorts } from './LocalAccounts';
import { LocalAccountService } from './LocalAccountService';

/** Accounts without a server. It offers no provider, since only a server can verify one. */
export class LocalAuthService implements AuthService {
  private opened?: Promise<LocalAccounts>;

  constructor(
    private readonly ports: LocalPorts,
    private readonly deliver: LinkDelivery = () => {},
  ) {}

  async signUp(form: SignUp): Promise<Session> {
    const { email, password, displayName = '', locale = 'en' } = acceptForm(signUpSchema, form);
    const accounts = await this.accounts;
    if (accounts.withEmail(email)) throw refusal('email-in-use');
    const id = this.ports.newId();
    const createdAt = timestampOf(this.ports.clock.now());
    const profile = { id, displayName, email, emailVerified: false, locale, createdAt };
    const account: LocalAccount = {
      profile: { ...profile, providers: ['password'] },
      passwordHash: hashLocalPassword(password, id),
      tokens: [],
      links: {},
    };
    accounts.add(account);
    accounts.sendLink(account, 'verify-email');
    return this.openSession(account);
  }

  async signIn(credentials: Credentials): Promise<Session> {
    const { email, password } = acceptForm<Credentials>(signInSchema, credentials);
    const account = (await this.accounts).withEmail(email);
    if (!account || account.passwordHash !== hashLocalPassword(password, account.profile.id)) {
      throw refusal('wrong-credentials');
    }
    return this.openSession(account);
  }

  async admissionTerms(): Promise<AdmissionTerms> {
    return { signUp: 'open', contact: null };
  }

  async offeredProviders(): Promise<ProviderOffer[]> {
    return [];
  }

  async beginAttempt(): Promise<ProviderAttempt> {
    throw refusal('provider-not-offered');
  }

  async signInWithProvider(): Promise<Session> {
    throw refusal('provider-not-offered');
  }

  async requestPasswordReset(request: ResetRequest): Promise<void> {
    const accounts = await this.accounts;
    const account = accounts.withEmail(acceptForm(resetRequestSchema, request).email);
    if (account) accounts.sendLink(account, 'reset-password');
    await accounts.save();
  }

  async resetDelivery(): Promise<MailDelivery> {
    return withoutMail;
  }

  async readResetLink({ token }: MailToken): Promise<ResetLink> {
    const { email, emailVerified } = (await this.accounts).withLink(
      'reset-password',
      token,
    ).profile;
    return { email, emailVerified, identities: [] };
  }

  async resetPassword(reset: PasswordReset): Promise<Session> {
    const { token, password } = acceptForm(passwordResetSchema, reset);
    const account = (await this.accounts).withLink('reset-password', token);
    delete account.links['reset-password'];
    account.profile.emailVerified = true;
    account.passwordHash = hashLocalPassword(password, account.profile.id);
    account.tokens = [];
    return this.openSession(account);
  }

  async verifyEmail({ token }: MailToken): Promise<void> {
    const accounts = await this.accounts;
    accounts.withLink('verify-email', token).profile.emailVerified = true;
    await accounts.save();
  }

  account(token: string | null): AccountService {
    return new LocalAccountService(this.accounts, token);
  }

  /** Where the token's account keeps its documents. Throws a 401 for an unknown token. */
  async areaOf(token: string | null): Promise<StorageArea> {
    const accounts = await this.accounts;
    return accounts.documentsOf(accounts.withToken(token));
  }

  private get accounts() {
    return (this.opened ??= LocalAccounts.open(this.ports, this.deliver));
  }

  private async openSession(account: LocalAccount) {
    const token = this.ports.newId();
    const accounts = await this.accounts;
    account.tokens.push(token);
    accounts.markProved(token);
    await accounts.save();
    return { token, user: userOf(account.profile) };
  }
}
