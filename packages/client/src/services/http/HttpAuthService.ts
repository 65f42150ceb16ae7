import { deliveryStates } from '@notebook/model';
import type {
  AttemptRequest,
  Credentials,
  MailDelivery,
  MailToken,
  Page,
  PasswordReset,
  ProofStanding,
  ProviderAttempt,
  ProviderOffer,
  ProviderSignIn,
  ResetLink,
  ResetRequest,
  Session,
  SignUp,
  User,
} from '@notebook/model';
import type { AccountService, AuthService } from '../../ports';
import { HttpApi, ours } from './HttpApi';

const deletionTimeoutMs = 60_000;

export class HttpAuthService implements AuthService {
  constructor(private readonly api: HttpApi) {}

  signUp(body: SignUp): Promise<Session> {
    return this.openSession('/auth/sign-up', body);
  }

  signIn(body: Credentials): Promise<Session> {
    return this.openSession('/auth/sign-in', body);
  }

  async offeredProviders(): Promise<ProviderOffer[]> {
    const page = await this.api.request<Page<ProviderOffer>>('GET', '/auth/providers');
    return ours(page, Array.isArray(page?.items)).items;
  }

  beginAttempt(body: AttemptRequest): Promise<ProviderAttempt> {
    return this.api.request('POST', '/auth/attempts', { body });
  }

  signInWithProvider(body: ProviderSignIn): Promise<Session> {
    return this.openSession('/auth/provider-sign-in', body);
  }

  requestPasswordReset(body: ResetRequest): Promise<void> {
    return this.api.request('POST', '/auth/request-password-reset', { body });
  }

  resetDelivery(receipt: string): Promise<MailDelivery> {
    return deliveryFrom(this.api, `/auth/reset-mails/${receipt}`);
  }

  async readResetLink(body: MailToken): Promise<ResetLink> {
    const link = await this.api.request<ResetLink>('POST', '/auth/reset-link', { body });
    return ours(link, Array.isArray(link?.identities));
  }

  resetPassword(body: PasswordReset): Promise<Session> {
    return this.openSession('/auth/reset-password', body);
  }

  verifyEmail(body: MailToken): Promise<void> {
    return this.api.request('POST', '/auth/verify-email', { body });
  }

  account(token: string | null): AccountService {
    const api = new HttpApi(this.api.network, () => token);
    const userFrom = async (...request: Parameters<HttpApi['request']>) => {
      const user = await api.request<User>(...request);
      return ours(user, isUser(user));
    };
    const standingFrom = async (...request: Parameters<HttpApi['request']>) => {
      const standing = await api.request<ProofStanding>(...request);
      return ours(standing, typeof standing?.freshForMs === 'number');
    };
    return {
      currentUser: () => userFrom('GET', '/auth/session'),
      proofStanding: () => standingFrom('GET', '/account/proof'),
      prove: (body) => standingFrom('POST', '/account/proof', { body }),
      rename: (body) => userFrom('PATCH', '/account', { body }),
      changeEmail: (body) => userFrom('PUT', '/account/email', { body }),
      resendVerification: () => api.request('POST', '/account/email/resend'),
      verificationDelivery: () => deliveryFrom(api, '/account/email/delivery'),
      setPassword: (body) => userFrom('PUT', '/account/password', { body }),
      link: (body) => userFrom('POST', '/account/methods', { body }),
      unlink: (method, body) => userFrom('DELETE', `/account/methods/${method}`, { body }),
      signOut: () => api.request('POST', '/auth/sign-out'),
      signOutOthers: () => api.request('POST', '/auth/sign-out-others'),
      async delete() {
        const reply = await api.request('DELETE', '/account', { timeoutMs: deletionTimeoutMs });
        ours(reply, reply === undefined);
      },
    };
  }

  private async openSession(path: string, body: object): Promise<Session> {
    const session = await this.api.request<Session>('POST', path, { body });
    return ours(session, typeof session?.token === 'string' && isUser(session.user));
  }
}

async function deliveryFrom(api: HttpApi, path: string): Promise<MailDelivery> {
  const delivery = await api.request<MailDelivery>('GET', path);
  return ours(delivery, deliveryStates.includes(delivery?.state));
}

function isUser(user: User | undefined): boolean {
  return typeof user?.id === 'string' && Array.isArray(user.providers);
}
