import { emailChangeSchema, mailTokenSchema } from '@notebook/model';
import type { Api } from '../../../foundations/http';
import type { AuthContext } from '../AuthContext';
import { authLimits } from '../authLimits';
import type { UserRow } from '../AuthTables';
import { changeAccount } from '../changeAccount';
import { readDelivery } from './deliveryQueries';
import { lockByMailToken, voidMailTokens } from './mailTokenQueries';
import { networkOf } from '../../../foundations/limits/networkOf';
import { refusal, refuseDuplicateAs } from '../refusal';
import { deliveryResponse, userResponse } from '../responseSchemas';
import { readUser, updateUser } from '../userQueries';

export function emailRoutes(api: Api, context: AuthContext): void {
  const { db, clock, live, limits, passwords, mail } = context;

  api.post(
    '/auth/verify-email',
    {
      config: { public: true },
      schema: { summary: 'Confirms an address from a link', body: mailTokenSchema },
    },
    async (request, reply) => {
      await limits.take(authLimits.linkRequestsByNetwork, networkOf(request));
      await context.transaction(async (tx) => {
        // The link is not used up: people open it twice, and so do mail scanners before them.
        const user = await lockByMailToken(tx, 'verify-email', request.body.token, clock.now());
        if (user.email_verified) return;
        await updateUser(tx, user.id, { email_verified: 1 });
        // Friend requests that waited for this address now reach it.
        live.publish(tx, [user.id], { type: 'social' });
      });
      return reply.status(204).send();
    },
  );

  api.put(
    '/account/email',
    {
      schema: {
        summary: 'Changes the address, or adds one',
        body: emailChangeSchema,
        reply: userResponse,
      },
    },
    async ({ session, body: { email, currentPassword } }) => {
      const confirmed = await passwords.confirm(session, currentPassword);
      await limits.take(authLimits.emailChangesByUser, session.userId);
      let before!: UserRow;
      const user = await changeAccount(context, session, async (tx, row) => {
        before = row;
        if (row.password_hash !== confirmed) throw refusal('wrong-password');
        if (row.email === email) return;
        await updateUser(tx, row.id, { email, email_verified: 0 });
        await voidMailTokens(tx, row.id);
      }).catch(refuseDuplicateAs('email-in-use'));
      if (before.email === email) return user;
      await mail.announceAddress(user);
      // An address that is replaced unconfirmed is likely a stranger's, and hears nothing more.
      if (before.email_verified) mail.notify({ ...user, email: before.email }, 'email-changed');
      return user;
    },
  );

  api.get(
    '/account/email/delivery',
    { schema: { summary: 'What became of the last confirmation mail', reply: deliveryResponse } },
    async ({ session: { userId } }) => {
      const { email } = await readUser(db, userId);
      return readDelivery(context, { purpose: 'verify-email', userId, email });
    },
  );

  api.post(
    '/account/email/resend',
    { schema: { summary: 'Mails a new link to confirm the address' } },
    async ({ session }, reply) => {
      await mail.sendVerification(await readUser(db, session.userId));
      return reply.status(204).send();
    },
  );
}
