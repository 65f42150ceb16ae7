import { mailLinkLifetimesMs } from '@notebook/model';
import { MailFolder } from '../../foundations/mail';
import type { Subject } from '../../foundations/Subject';
import { Argon2 } from './passwords/Argon2';
import { emailRoutes } from './mail/emailRoutes';
import { BackgroundTasks } from '../../foundations/http/BackgroundTasks';
import { AccountMail } from './mail/AccountMail';
import { addAdmission } from './migrations/addAdmission';
import { addProofsAndDeliveries } from './migrations/addProofsAndDeliveries';
import { createAuthTables } from './migrations/createAuthTables';
import { PasswordChecks } from './passwords/PasswordChecks';
import { passwordRoutes } from './passwords/passwordRoutes';
import { proofRoutes } from './proof/proofRoutes';
import { identityRoutes } from './providers/identityRoutes';
import { Providers } from './providers/Providers';
import { revokeWaiting } from './providers/revocations';
import { webFlowRoutes } from './providers/webFlowRoutes';
import { sessionRoutes } from './sessions/sessionRoutes';

export { changeAccount, lockSignedInUser } from './changeAccount';
export { AccountMail } from './mail/AccountMail';
export { requireFreshProof } from './proof/freshProof';
export { removeUser } from './removeUser';
export { authenticate, bearerToken, startSession } from './sessions/sessions';
export { lockUser, readUser, updateUser } from './userQueries';

const expiringTables = [
  'sessions',
  'suspended_sessions',
  'mail_tokens',
  'mail_deliveries',
  'provider_attempts',
  'spent_tokens',
  'revocations',
] as const;

export const auth: Subject = {
  name: 'auth',
  order: 20,
  migrations: [createAuthTables, addProofsAndDeliveries, addAdmission],

  async routes(api, serverContext) {
    const background = new BackgroundTasks(api, serverContext.log);
    const argon2 = new Argon2();
    const context = {
      ...serverContext,
      background,
      argon2,
      passwords: new PasswordChecks(serverContext, argon2),
      providers: new Providers(serverContext),
      mail: new AccountMail(serverContext, background),
    };
    sessionRoutes(api, context);
    passwordRoutes(api, context);
    emailRoutes(api, context);
    proofRoutes(api, context);
    identityRoutes(api, context);
    await api.register((scope) => webFlowRoutes(scope, context));
  },

  async afterRestore(tx) {
    await tx.deleteFrom('sessions').execute();
    await tx.deleteFrom('suspended_sessions').execute();
    await tx.deleteFrom('sign_up_codes').execute();
    await tx.deleteFrom('mail_tokens').execute();
    await tx.deleteFrom('mail_deliveries').execute();
    await tx.deleteFrom('provider_attempts').execute();
  },

  async sweep(context) {
    const { db, clock, settings } = context;
    for (const table of expiringTables) {
      await db.deleteFrom(table).where('expires_at', '<', clock.now()).execute();
    }
    const longestLink = Math.max(...Object.values(mailLinkLifetimesMs));
    await new MailFolder(settings.DATA_DIR).removeBefore(clock.now() - longestLink);
    await revokeWaiting(context);
  },
};
