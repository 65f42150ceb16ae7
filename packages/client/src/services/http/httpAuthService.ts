import { deliveryStates, signUpPolicies, type AdmissionTerms } from '@notebook/model';
import type { MailDelivery, ProofStanding, ResetLink, Session, User } from '@notebook/model';
import type { AccountService, AuthService } from '../../ports';
import { HttpApi, ours } from './HttpApi';

const deletionTimeoutMs = 60_000;

export function httpAuthService(api: HttpApi): AuthService {
  const openSession = async (path: string, body: object) => {
    const session = await api.request<Session>('POST', path, { body });
    return ours(session, typeof session?.token === 'string' && isUser(session.user));
  };
  return {
    signUp: (body) => openSession('/auth/sign-up', body),
    signIn: (body) => openSession('/auth/sign-in', body),
    async admissionTerms() {
      const terms = await api.request<AdmissionTerms>('GET', '/auth/admission');
      return ours(terms, signUpPolicies.includes(terms?.signUp));
    },
    offeredProviders: () => api.list('/auth/providers'),
    beginAttempt: (body) => api.request('POST', '/auth/attempts', { body }),
    signInWithProvider: (body) => openSession('/auth/provider-sign-in', body),
    requestPasswordReset: (body) => api.request('POST', '/auth/request-password-reset', { body }),
    resetDelivery: (receipt) => deliveryFrom(api, `/auth/reset-mails/${receipt}`),
    async readResetLink(body) {
      const link = await api.request<ResetLink>('POST', '/auth/reset-link', { body });
      return ours(link, Array.isArray(link?.identities));
    },
    resetPassword: (body) => openSession('/auth/reset-password', body),
    verifyEmail: (body) => api.request('POST', '/auth/verify-email', { body }),
    account: (token) => httpAccountService(new HttpApi(api.network, () => token)),
  };
}

function httpAccountService(api: HttpApi): AccountService {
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
    delete: () => api.command('DELETE', '/account', { timeoutMs: deletionTimeoutMs }),
  };
}

async function deliveryFrom(api: HttpApi, path: string): Promise<MailDelivery> {
  const delivery = await api.request<MailDelivery>('GET', path);
  return ours(delivery, deliveryStates.includes(delivery?.state));
}

function isUser(user: User | undefined): boolean {
  return typeof user?.id === 'string' && Array.isArray(user.providers);
}
