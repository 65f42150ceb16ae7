import { emailSchema, typedCodeSchema, type FriendAddress } from '@notebook/model';
import Joi from 'joi';
import type { Context } from '../../foundations/Context';
import { lookUpCode } from '../groups/members/inviteCodes';
import { refusal } from '../groups/refusal';
import { done, idsNamed } from '../groups/routeParts';
import type { Api } from '../../foundations/http';
import { answerRequest, askFriend, endFriendship, withdrawRequest } from './befriending';
import { holderOfFriendCode, renewFriendCode } from './friendCodes';
import { lockPeople } from '../relations/friendshipQueries';
import { readCommunity } from './readCommunity';
import { communityResponse, outcomeResponse } from './responseSchemas';

const asking = { name: 'friend-request', max: 60, windowMs: 3_600_000 };
const params = idsNamed('id');

const addressSchema = Joi.object<FriendAddress>({
  code: typedCodeSchema,
  email: emailSchema.optional(),
})
  .xor('code', 'email')
  .required();

export function friendRoutes(api: Api, context: Context): void {
  api.get(
    '/community',
    {
      schema: {
        summary: 'Read your groups, friends, requests and blocks',
        reply: communityResponse,
      },
    },
    ({ session }) => readCommunity(context, session.userId),
  );

  api.post(
    '/friends/requests',
    {
      schema: {
        summary: 'Ask someone to be your friend',
        reply: outcomeResponse,
        body: addressSchema,
      },
    },
    async (request) => {
      const { userId } = request.session;
      const body = request.body as FriendAddress;
      await context.limits.take(asking, userId);
      if ('email' in body) return askFriend(context, userId, { address: body.email });
      const holderOf = (code: string) => holderOfFriendCode(context.db, code);
      const addressee_id = await lookUpCode(context, request, body.code, holderOf);
      return askFriend(context, userId, { addressee_id });
    },
  );

  for (const [answer, summary] of [
    ['accept', 'Accept a friend request'],
    ['decline', 'Decline a friend request'],
  ] as const) {
    api.post(
      `/friends/requests/:id/${answer}`,
      { schema: { summary, params } },
      ({ session, params }, reply) =>
        done(reply, answerRequest(context, session.userId, params.id, answer)),
    );
  }

  api.delete(
    '/friends/requests/:id',
    { schema: { summary: 'Withdraw your friend request', params } },
    ({ session, params }, reply) =>
      done(reply, withdrawRequest(context, session.userId, params.id)),
  );

  api.delete(
    '/friends/:id',
    { schema: { summary: 'End a friendship, and the sharing in it', params } },
    ({ session: { userId }, params: { id } }, reply) => {
      const ending = context.transaction(async (tx) => {
        await lockPeople(tx, [userId, id]);
        if (!(await endFriendship(context, tx, userId, id))) throw refusal('not-found');
      });
      return done(reply, ending);
    },
  );

  api.post('/friends/code', { schema: { summary: 'Renew your friend code' } }, (request, reply) =>
    done(reply, renewFriendCode(context, request.session.userId)),
  );
}
