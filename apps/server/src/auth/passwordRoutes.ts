import {
  identityProviders,
  passwordChangeSchema,
  passwordResetSchema,
  resetRequestSchema,
} from '@notebook/model';
import type { Api } from '../http';
import type { AuthContext } from './AuthContext';
import { authLimits } from './authLimits';
import { changeAccount } from './changeAccount';
import { spendMailToken, voidMailTokens } from './mailTokenQueries';
import { networkOf } from './networkOf';
import { removeIdentities } from './providers/revocations';
import { refusal } from './refusal';
import { sessionReply, userReply } from './replySchemas';
import { endSessions } from './sessions';
import { signInUser, updateUser } from './userQueries';

export function passwordRoutes(api: Api, context: AuthContext): void {
  const { clock, limits, argon2, passwords, mail } = context;
  const config = { public: true };

  api.post(
    '/auth/request-password-reset',
    {
      config,
      schema: { summary: 'Mails a link, and answers alike to anyone', body: resetRequestSchema },
    },
    async (request, reply) => {
      await limits.take(authLimits.linkRequestsByNetwork, networkOf(request));
      await mail.sendReset(request.body.email);
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/reset-password',
    {
      config,
      schema: {
        summary: 'Sets a password from a link, and signs in',
        body: passwordResetSchema,
        reply: sessionReply,
      },
    },
    async (request) => {
      await limits.take(authLimits.linkRequestsByNetwork, networkOf(request));
      const password_hash = await argon2.hash(request.body.password);
      return context.transaction(async (tx) => {
        const user = await spendMailToken(tx, 'reset-password', request.body.token, clock.now());
        if (user.password_hash === null) throw refusal('link-expired');
        // Whoever signed up with this address may not be its owner, and must not keep a way in.
        if (!user.email_verified) await removeIdentities(context, tx, user.id, identityProviders);
        await updateUser(tx, user.id, { password_hash, email_verified: 1 });
        await endSessions(context, tx, user.id);
        return signInUser(tx, user.id, clock.now());
      });
    },
  );

  api.put(
    '/account/password',
    {
      schema: {
        summary: 'Changes the password, or adds one',
        body: passwordChangeSchema,
        reply: userReply,
      },
    },
    async ({ session, body }) => {
      const confirmed = await passwords.confirm(session, body.currentPassword);
      const password_hash = await argon2.hash(body.password);
      return changeAccount(context, session, async (tx, user) => {
        if (user.password_hash !== confirmed) throw refusal('wrong-password');
        if (user.email === null) throw refusal('email-needed');
        await updateUser(tx, user.id, { password_hash });
        await voidMailTokens(tx, user.id, ['reset-password']);
        if (confirmed) await endSessions(context, tx, user.id, { but: session });
      });
    },
  );
}
