import { newReplySchema } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import { pageQuerySchema, type Api } from '../../../foundations/http';
import { asMember, requireSeat } from '../access';
import { listOwnReplies } from './ownReplies';
import { addReply, deleteReply, listReplies } from './replies';
import { ownRepliesResponse, repliesResponse } from '../responseSchemas';
import { done, idsNamed } from '../routeParts';

const replying = { name: 'reply', max: 60, windowMs: 60_000 };
const params = idsNamed('id', 'shareId', 'replyId');

export function replyRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/replies',
    {
      schema: {
        summary: 'List your own replies, hidden ones too',
        reply: ownRepliesResponse,
        querystring: pageQuerySchema(200),
      },
    },
    ({ session, query }) => listOwnReplies(db, session.userId, query),
  );

  api.get(
    '/groups/:id/shares/:shareId/replies',
    {
      schema: {
        summary: 'List the replies to a shared note',
        reply: repliesResponse,
        params: idsNamed('id', 'shareId'),
        querystring: pageQuerySchema(200),
      },
    },
    async ({ session, params, query }) =>
      listReplies(db, await requireSeat(db, params.id, session.userId), params.shareId, query),
  );

  api.put(
    '/groups/:id/shares/:shareId/replies/:replyId',
    { schema: { summary: 'Reply to a shared note', params, body: newReplySchema.required() } },
    async (request, reply) => {
      await context.limits.take(replying, request.session.userId);
      const adding = asMember(context, request, (tx, seat) =>
        addReply(context, tx, seat, request.params, request.body),
      );
      return done(reply, adding);
    },
  );

  api.delete(
    '/groups/:id/shares/:shareId/replies/:replyId',
    { schema: { summary: 'Delete your reply, or any in your group', params } },
    (request, reply) =>
      done(
        reply,
        asMember(context, request, (tx, seat) => deleteReply(context, tx, seat, request.params)),
      ),
  );
}
