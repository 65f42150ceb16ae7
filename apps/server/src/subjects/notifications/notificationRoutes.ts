import type { PushAddress, PushWishes } from '@notebook/model';
import Joi from 'joi';
import type { Context } from '../../foundations/Context';
import type { Api, Session } from '../../foundations/http';
import { flag, listOf, text } from '../../foundations/http/responseParts';
import { lockSignedInUser } from '../auth';
import { asMember } from '../groups/access';
import { done, idsNamed } from '../groups/routeParts';
import { readSettingsOf, setFriendRequests, setLevel } from './news/newsSettings';
import { browserSubscription, chosenLevel, levelSchema, phoneSubscription } from './requestSchemas';
import { removeSubscription, saveSubscription } from './subscriptions';

const rate = { name: 'push-subscription', max: 60, windowMs: 60_000 };

export function notificationRoutes(api: Api, context: Context): void {
  const { db } = context;

  async function subscribe(session: Session, body: PushAddress & PushWishes) {
    await context.limits.take(rate, session.userId);
    await saveSubscription(context, session, body);
  }

  api.get(
    '/push-key',
    {
      schema: {
        summary: 'Get the key that a browser subscribes with',
        reply: Joi.object({ publicKey: text }),
      },
    },
    () => db.selectFrom('push_state').select('public_key as publicKey').executeTakeFirstOrThrow(),
  );

  api.put(
    '/push-subscriptions',
    {
      schema: {
        summary: "Send notifications to this session's browser",
        body: browserSubscription,
      },
    },
    ({ session, body }, reply) => done(reply, subscribe(session, body)),
  );

  api.put(
    '/push-subscriptions/expo',
    { schema: { summary: "Send notifications to this session's phone", body: phoneSubscription } },
    ({ session, body }, reply) => done(reply, subscribe(session, body)),
  );

  api.delete(
    '/push-subscriptions',
    { schema: { summary: 'Send this session no more notifications' } },
    ({ session }, reply) =>
      done(reply, removeSubscription(db, { session_hash: session.tokenHash })),
  );

  api.get(
    '/notification-settings',
    {
      schema: {
        summary: 'See what you are told of',
        reply: Joi.object({
          groups: listOf(Joi.object({ id: text, level: levelSchema })),
          friendRequests: flag,
        }),
      },
    },
    ({ session }) => readSettingsOf(db, session.userId),
  );

  api.patch(
    '/notification-settings',
    {
      schema: {
        summary: 'Choose whether you are told of friend requests',
        body: Joi.object<{ friendRequests: boolean }>({ friendRequests: flag }).required(),
      },
    },
    ({ session, body }, reply) => {
      const saving = context.transaction(async (tx) => {
        await lockSignedInUser(tx, session);
        await setFriendRequests(tx, session.userId, body.friendRequests);
      });
      return done(reply, saving);
    },
  );

  api.put(
    '/groups/:id/notifications',
    {
      schema: {
        summary: 'Choose what you are told of in a group',
        params: idsNamed('id'),
        body: chosenLevel,
      },
    },
    (request, reply) =>
      done(
        reply,
        asMember(context, request, (tx, seat) => setLevel(tx, seat, request.body.level)),
      ),
  );
}
