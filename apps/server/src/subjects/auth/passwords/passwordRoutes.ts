import {
  identityProviders,
  mailTokenSchema,
  passwordChangeSchema,
  passwordResetSchema,
  receiptSchema,
  resetRequestSchema,
} from '@notebook/model';
import Joi from 'joi';
import type { Api } from '../../../foundations/http';
import type { AuthContext } from '../AuthContext';
import { authLimits } from '../authLimits';
import { changeAccount } from '../changeAccount';
import { readDelivery } from '../mail/deliveryQueries';
import { lockByMailToken, readMailToken, voidMailTokens } from '../mail/mailTokenQueries';
import { networkOf } from '../../../foundations/limits/networkOf';
import { identitiesOf } from '../providers/identityQueries';
import { removeIdentities } from '../providers/revocations';
import { refusal } from '../refusal';
import {
  deliveryResponse,
  resetLinkResponse,
  sessionResponse,
  userResponse,
} from '../responseSchemas';
import { endSessions } from '../sessions/sessions';
import { signInUser, updateUser } from '../userQueries';

export function passwordRoutes(api: Api, context: AuthContext): void {
  const { db, clock, limits, argon2, passwords, mail } = context;
  const config = { public: true };

  api.post(
    '/auth/request-password-reset',
    {
      config,
      schema: { summary: 'Mails a link, and answers alike to anyone', body: resetRequestSchema },
    },
    async (request, reply) => {
      await limits.take(authLimits.linkRequestsByNetwork, networkOf(request));
      await mail.sendReset(request.body);
      return reply.status(204).send();
    },
  );

  api.get(
    '/auth/reset-mails/:receipt',
    {
      config,
      schema: {
        summary: 'What became of the mail that a reset request named',
        params: Joi.object<{ receipt: string }>({ receipt: receiptSchema.required() }),
        reply: deliveryResponse,
      },
    },
    ({ params: { receipt } }) => readDelivery(context, { purpose: 'reset-password', receipt }),
  );

  api.post(
    '/auth/reset-link',
    {
      config,
      schema: {
        summary: "Names a reset link's account and its linked providers, without using the link",
        body: mailTokenSchema,
        reply: resetLinkResponse,
      },
    },
    async (request) => {
      await limits.take(authLimits.linkRequestsByNetwork, networkOf(request));
      const user = await readMailToken(db, 'reset-password', request.body.token, clock.now());
      const identities = await identitiesOf(db, user.id);
      return { email: user.email, emailVerified: user.email_verified === 1, identities };
    },
  );

  api.post(
    '/auth/reset-password',
    {
      config,
      schema: {
        summary: 'Sets a password from a link, and signs in',
        body: passwordResetSchema,
        reply: sessionResponse,
      },
    },
    async (request) => {
      await limits.take(authLimits.linkRequestsByNetwork, networkOf(request));
      const { token, password, keep = [...identityProviders] } = request.body;
      const password_hash = await argon2.hash(password);
      return context.transaction(async (tx) => {
        const user = await lockByMailToken(tx, 'reset-password', token, clock.now());
        if (user.password_hash === null) throw refusal('link-expired');
        // Whoever signed up with this address may not be its owner, and must not keep a way in.
        const dropped = (await identitiesOf(tx, user.id))
          .map(({ provider }) => provider)
          .filter((provider) => !user.email_verified || !keep.includes(provider));
        if (dropped.length > 0) await removeIdentities(context, tx, user.id, dropped);
        await voidMailTokens(tx, user.id, ['reset-password']);
        await updateUser(tx, user.id, { password_hash, email_verified: 1 });
        await endSessions(context, tx, user.id);
        const session = await signInUser(tx, user.id, clock.now());
        for (const provider of dropped) {
          tx.afterCommit(() => mail.notify(session.user, 'method-removed', provider));
        }
        return session;
      });
    },
  );

  api.put(
    '/account/password',
    {
      schema: {
        summary: 'Changes the password, or adds one',
        body: passwordChangeSchema,
        reply: userResponse,
      },
    },
    async ({ session, body }) => {
      const confirmed = await passwords.confirm(session, body.currentPassword);
      const password_hash = await argon2.hash(body.password);
      const changed = await changeAccount(context, session, async (tx, user) => {
        if (user.password_hash !== confirmed) throw refusal('wrong-password');
        if (user.email === null) throw refusal('email-needed');
        await updateUser(tx, user.id, { password_hash });
        await voidMailTokens(tx, user.id, ['reset-password']);
        if (confirmed) await endSessions(context, tx, user.id, { but: session });
      });
      mail.notify(changed, confirmed ? 'password-changed' : 'method-added', 'password');
      return changed;
    },
  );
}
