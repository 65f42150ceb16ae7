import type { Context } from '../../../foundations/Context';
import type { Api } from '../../../foundations/http';
import { asOwner, findSeat, lockGroup, requireOwner, requireSeat } from '../access';
import { announceChange } from '../announceChange';
import { inviteFriend, isInvited, removeInvitation } from './invitations';
import { joinGroup } from './joining';
import { leaveOrRemove } from './leaving';
import { readRoster } from './readRoster';
import { refusal } from '../refusal';
import { groupResponse, rosterResponse } from '../responseSchemas';
import { done, idsNamed } from '../routeParts';

const params = idsNamed('id');
const personParams = idsNamed('id', 'userId');

export function memberRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/groups/:id/members',
    { schema: { summary: "List a group's members", reply: rosterResponse, params } },
    async ({ session, params }) => readRoster(db, await requireSeat(db, params.id, session.userId)),
  );

  api.delete(
    '/groups/:id/members/:userId',
    { schema: { summary: 'Leave a group, or remove a member of yours', params: personParams } },
    ({ session, params }, reply) =>
      done(reply, leaveOrRemove(context, params.id, session.userId, params.userId)),
  );

  api.put(
    '/groups/:id/owner',
    {
      schema: {
        summary: 'Hand your group to a member',
        params,
        body: idsNamed('userId').required(),
      },
    },
    (request, reply) => {
      const handing = asOwner(context, request, async (tx, { id }) => {
        if (!(await findSeat(tx, id, request.body.userId))) throw refusal('not-found');
        await announceChange(context, tx, id, { owner_id: request.body.userId });
      });
      return done(reply, handing);
    },
  );

  api.put(
    '/groups/:id/invitations/:userId',
    { schema: { summary: 'Invite a friend to your group', params: personParams } },
    (request, reply) => {
      const { userId } = request.params;
      return done(
        reply,
        asOwner(context, request, (tx, seat) => inviteFriend(context, tx, seat, userId)),
      );
    },
  );

  api.delete(
    '/groups/:id/invitations/:userId',
    { schema: { summary: 'Decline an invitation, or withdraw one', params: personParams } },
    ({ session, params: { id, userId } }, reply) => {
      const removing = context.transaction(async (tx) => {
        await lockGroup(tx, id);
        const isDeclining = userId === session.userId && (await isInvited(tx, id, userId));
        if (!isDeclining) requireOwner(await requireSeat(tx, id, session.userId));
        await removeInvitation(context, tx, id, userId);
        await announceChange(context, tx, id);
      });
      return done(reply, removing);
    },
  );

  api.post(
    '/groups/:id/accept',
    { schema: { summary: 'Accept an invitation', reply: groupResponse, params } },
    ({ session: { userId }, params: { id } }) =>
      joinGroup(context, id, userId, async (tx) => {
        if (!(await isInvited(tx, id, userId))) await requireSeat(tx, id, userId);
      }),
  );
}
