import { groupNameSchema, idSchema, typedCodeSchema, type NewGroup } from '@notebook/model';
import Joi from 'joi';
import type { Context } from '../../foundations/Context';
import type { Api } from '../../foundations/http';
import { text } from '../../foundations/http/responseParts';
import { asOwner, requireSeat } from './access';
import { announceChange } from './announceChange';
import { groupsOf, groupWithCode, presentGroup, previewGroup } from './groupQueries';
import { lookUpCode, type Guesser } from './members/inviteCodes';
import { createGroup, joinGroup, unusedGroupCode } from './members/joining';
import { deleteOwnGroup } from './members/leaving';
import { refusal } from './refusal';
import { groupResponse, groupsResponse, previewResponse } from './responseSchemas';
import { done, idsNamed } from './routeParts';

const params = idsNamed('id');
const named = Joi.object<{ name: string }>({ name: groupNameSchema.required() }).required();
const newGroup = Joi.object<NewGroup>({
  name: groupNameSchema.required(),
  requestId: idSchema,
}).required();
const coded = Joi.object<{ inviteCode: string }>({
  inviteCode: typedCodeSchema.required(),
}).required();

export function groupRoutes(api: Api, context: Context): void {
  const { db } = context;
  const groupByCode = (request: Guesser, typed: string) =>
    lookUpCode(context, request, typed, (code) => groupWithCode(db, code));

  api.get(
    '/groups',
    { schema: { summary: 'List your groups', reply: groupsResponse } },
    async ({ session }) => ({
      items: (await groupsOf(db, session.userId)).filter((group) => group.kind === 'group'),
      next: null,
    }),
  );

  api.post(
    '/groups',
    { schema: { summary: 'Create a group', reply: groupResponse, body: newGroup } },
    ({ session, body }) => createGroup(context, session.userId, body),
  );

  api.post(
    '/groups/preview',
    {
      schema: {
        summary: 'See which group an invite code opens',
        reply: previewResponse,
        body: coded,
      },
    },
    async (request) =>
      previewGroup(db, await groupByCode(request, request.body.inviteCode), request.session.userId),
  );

  api.post(
    '/groups/invitation',
    {
      config: { public: true },
      schema: {
        summary: 'See the name of the group that an invite code opens, before signing up',
        reply: Joi.object({ name: text }),
        body: coded,
      },
    },
    async (request) => ({ name: (await groupByCode(request, request.body.inviteCode)).name }),
  );

  api.post(
    '/groups/join',
    { schema: { summary: 'Join a group by its invite code', reply: groupResponse, body: coded } },
    async (request) => {
      const { id, invite_code } = await groupByCode(request, request.body.inviteCode);
      return joinGroup(context, id, request.session.userId, async (_, group) => {
        if (group?.invite_code !== invite_code) throw refusal('unknown-code');
      });
    },
  );

  api.get(
    '/groups/:id',
    { schema: { summary: 'Read a group', reply: groupResponse, params } },
    async (request) =>
      presentGroup(db, await requireSeat(db, request.params.id, request.session.userId)),
  );

  api.patch(
    '/groups/:id',
    { schema: { summary: 'Rename your group', params, body: named } },
    (request, reply) =>
      done(
        reply,
        asOwner(context, request, (tx, { id }) => announceChange(context, tx, id, request.body)),
      ),
  );

  api.post(
    '/groups/:id/invite-code',
    { schema: { summary: "Renew your group's invite code", params } },
    (request, reply) =>
      done(
        reply,
        asOwner(context, request, async (tx, { id }) =>
          announceChange(context, tx, id, { invite_code: await unusedGroupCode(tx) }),
        ),
      ),
  );

  api.delete(
    '/groups/:id',
    { schema: { summary: 'Delete your group', params } },
    ({ session, params }, reply) => done(reply, deleteOwnGroup(context, params.id, session.userId)),
  );
}
