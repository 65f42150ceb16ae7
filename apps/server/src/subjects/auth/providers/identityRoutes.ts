import { attemptRequestSchema, providerProofSchema, providerSignInSchema } from '@notebook/model';
import { confirmationSchema, signInMethods, type SignInMethod } from '@notebook/model';
import Joi from 'joi';
import { isUniqueViolation } from '../../../foundations/db';
import type { Api } from '../../../foundations/http';
import { objectionToSignUp } from '../admission/admission';
import { requireNotClosed } from '../admission/closedAccounts';
import type { AuthContext } from '../AuthContext';
import { authLimits } from '../authLimits';
import { changeAccount } from '../changeAccount';
import { voidMailTokens } from '../mail/mailTokenQueries';
import { networkOf } from '../../../foundations/limits/networkOf';
import { requireFreshProof } from '../proof/freshProof';
import { refusal, refuseDuplicateAs } from '../refusal';
import {
  attemptResponse,
  providersResponse,
  sessionResponse,
  userResponse,
} from '../responseSchemas';
import { methodsOf, readUser, signInUser, updateUser } from '../userQueries';
import { insertIdentity, insertUserWithIdentity, renewIdentity } from './identityQueries';
import { removeIdentities } from './revocations';

const methodParams = Joi.object<{ method: SignInMethod }>({
  method: Joi.string()
    .valid(...signInMethods)
    .required(),
});

export function identityRoutes(api: Api, context: AuthContext): void {
  const { clock, limits, providers, mail } = context;
  const config = { public: true };
  const count = (request: { ip: string }) =>
    limits.take(authLimits.providerCallsByNetwork, networkOf(request));

  api.get(
    '/auth/providers',
    {
      config,
      schema: {
        summary: 'The identity providers that this server offers',
        reply: providersResponse,
      },
    },
    async () => ({ items: providers.offered, next: null }),
  );

  api.post(
    '/auth/attempts',
    {
      config,
      schema: {
        summary: 'Issues a single-use nonce',
        body: attemptRequestSchema,
        reply: attemptResponse,
      },
    },
    async (request) => {
      await count(request);
      return providers.beginAttempt(request.body);
    },
  );

  api.post(
    '/auth/provider-sign-in',
    {
      config,
      schema: {
        summary: 'Signs in with Apple or Google',
        body: providerSignInSchema,
        reply: sessionResponse,
      },
    },
    async (request) => {
      await count(request);
      const { locale = 'en', existingOnly, inviteCode } = request.body;
      const identity = await providers.identify(request.body);
      const objection = await objectionToSignUp(context, networkOf(request), inviteCode);
      const signIn = () =>
        context.transaction(async (tx) => {
          const knownId = await renewIdentity(tx, identity);
          if (!knownId && existingOnly) throw refusal('identity-unknown');
          if (!knownId && objection) throw objection;
          if (!knownId) await requireNotClosed(tx, identity);
          const userId =
            knownId ?? (await insertUserWithIdentity(tx, identity, locale, clock.now()));
          return signInUser(tx, userId, clock.now());
        });
      // Of two first sign-ins at once, the second finds the account that the first made.
      return signIn().catch((error) =>
        isUniqueViolation(error) ? signIn() : Promise.reject(error),
      );
    },
  );

  api.post(
    '/account/methods',
    {
      schema: {
        summary: 'Links Apple or Google to the account',
        body: providerProofSchema,
        reply: userResponse,
      },
    },
    async (request) => {
      await count(request);
      await requireFreshProof(context, request.session);
      const identity = await providers.identify(request.body);
      return changeAccount(context, request.session, async (tx, user) => {
        const holderId = await renewIdentity(tx, identity);
        if (holderId === user.id) return;
        if (holderId) throw refusal('identity-in-use');
        if ((await methodsOf(tx, user)).includes(identity.provider))
          throw refusal('already-linked');
        await insertIdentity(tx, user.id, identity);
        if (user.email && user.email === identity.email) {
          await updateUser(tx, user.id, { email_verified: 1 });
        }
        const owner = await readUser(tx, user.id);
        tx.afterCommit(() => mail.notify(owner, 'method-added', identity.provider));
      }).catch(refuseDuplicateAs('identity-in-use'));
    },
  );

  api.delete(
    '/account/methods/:method',
    {
      schema: {
        summary: 'Unlinks a sign-in method, unless it is the last',
        params: methodParams,
        body: confirmationSchema.allow(null),
        reply: userResponse,
      },
    },
    async ({ session, params: { method }, body }) => {
      const refuseLast = (methods: SignInMethod[]) => {
        if (methods.every((linked) => linked === method)) throw refusal('last-method');
      };
      const linked = (await readUser(context.db, session.userId)).providers;
      refuseLast(linked);
      // Otherwise a borrowed session could drop the password, and with it every later question.
      const confirmed =
        method === 'password' || body?.currentPassword
          ? await context.passwords.confirm(session, body?.currentPassword)
          : await requireFreshProof(context, session);
      const changed = await changeAccount(context, session, async (tx, user) => {
        refuseLast(await methodsOf(tx, user));
        if (method !== 'password') return removeIdentities(context, tx, user.id, [method]);
        if (user.password_hash !== confirmed) throw refusal('wrong-password');
        await updateUser(tx, user.id, { password_hash: null });
        await voidMailTokens(tx, user.id, ['reset-password']);
      });
      if (linked.includes(method)) mail.notify(changed, 'method-removed', method);
      return changed;
    },
  );
}
