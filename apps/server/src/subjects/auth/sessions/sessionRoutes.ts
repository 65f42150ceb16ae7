import { signInSchema, signUpSchema } from '@notebook/model';
import { unauthorized, type Api } from '../../../foundations/http';
import { objectionToSignUp } from '../admission/admission';
import { requireNotClosed } from '../admission/closedAccounts';
import { isOfSuspendedAccount } from '../admission/suspending';
import type { AuthContext } from '../AuthContext';
import { authLimits } from '../authLimits';
import { networkOf } from '../../../foundations/limits/networkOf';
import { refusal } from '../refusal';
import { admissionResponse, sessionResponse, userResponse } from '../responseSchemas';
import { authenticate, bearerToken, endSessions, wasOfDeletedAccount } from './sessions';
import { insertUser, lockUser, readUser, signInUser } from '../userQueries';

export function sessionRoutes(api: Api, context: AuthContext): void {
  const { db, clock, limits, argon2, passwords, mail, settings } = context;
  const config = { public: true };

  api.get(
    '/auth/admission',
    {
      config,
      schema: { summary: 'Who may make an account, and whom to ask', reply: admissionResponse },
    },
    () => ({ signUp: settings.SIGN_UP, contact: settings.OPERATOR_CONTACT ?? null }),
  );

  api.post(
    '/auth/sign-up',
    {
      config,
      schema: {
        summary: 'Makes an account and signs in',
        body: signUpSchema,
        reply: sessionResponse,
      },
    },
    async (request) => {
      await limits.take(authLimits.signUpsByNetwork, networkOf(request));
      const { email, password, displayName = '', locale = 'en', inviteCode } = request.body;
      const objection = await objectionToSignUp(context, networkOf(request), inviteCode);
      if (objection) throw objection;
      await requireNotClosed(db, { email });
      const password_hash = await argon2.hash(password);
      const session = await context.transaction(async (tx) => {
        const user = { email, password_hash, display_name: displayName, locale };
        const userId = await insertUser(tx, user, clock.now());
        if (!userId) throw refusal('email-in-use');
        return signInUser(tx, userId, clock.now());
      });
      await mail.announceAddress(session.user);
      return session;
    },
  );

  api.post(
    '/auth/sign-in',
    {
      config,
      schema: {
        summary: 'Signs in with email and password',
        body: signInSchema,
        reply: sessionResponse,
      },
    },
    async (request) => {
      const { id, password_hash } = await passwords.identify(request.body, networkOf(request));
      return context.transaction(async (tx) => {
        // A reset may have replaced the password while it was being compared.
        const user = await lockUser(tx, id);
        if (user?.password_hash !== password_hash) throw refusal('wrong-credentials');
        return signInUser(tx, id, clock.now());
      });
    },
  );

  api.get(
    '/auth/session',
    {
      config,
      schema: {
        summary: "The token's user, or a 401 that says why there is none",
        reply: userResponse,
      },
    },
    async ({ headers }) => {
      const token = bearerToken(headers.authorization);
      if (!token) throw unauthorized();
      const session = await authenticate(context, token);
      if (session) return readUser(db, session.userId);
      if (await isOfSuspendedAccount(db, token)) throw refusal('account-suspended');
      throw (await wasOfDeletedAccount(db, token)) ? refusal('account-gone') : unauthorized();
    },
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'Ends this session' } },
    async ({ session }, reply) => {
      await context.transaction((tx) =>
        endSessions(context, tx, session.userId, { only: session }),
      );
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/sign-out-others',
    { schema: { summary: "Ends the user's other sessions" } },
    async ({ session }, reply) => {
      await context.transaction((tx) => endSessions(context, tx, session.userId, { but: session }));
      return reply.status(204).send();
    },
  );
}
