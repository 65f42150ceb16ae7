import { newReplySchema } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import { pageQuerySchema, type Api } from '../../../foundations/http';
import { asMember, requireSeat } from '../access';
import { listOwnReplies } from './ownReplies';
import { addReply, deleteReply, editReply, setAmen } from './replies';
import { listReplies, readThread } from './replyQueries';
import { speaking } from './speaking';
import { listQuerySchema } from '../feed/readListChanges';
import { ownRepliesResponse, repliesResponse, threadResponse } from '../responseSchemas';
import { done, idsNamed } from '../routeParts';

const path = '/groups/:id/shares/:shareId/replies/:replyId';
const body = newReplySchema.required();
const params = idsNamed('id', 'shareId', 'replyId');

export function replyRoutes(api: Api, context: Context): void {
  const { db } = context;
  const write = speaking(context, 'words');
  const tap = speaking(context, 'tap');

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

  api.get(
    '/groups/:id/shares/:shareId/thread',
    {
      schema: {
        summary: "Read a shared note's replies, or those changed since a cursor",
        reply: threadResponse,
        params: idsNamed('id', 'shareId'),
        querystring: listQuerySchema,
      },
    },
    async ({ session, params, query }) =>
      readThread(db, await requireSeat(db, params.id, session.userId), params.shareId, query),
  );

  api.put(
    path,
    { schema: { summary: 'Reply to a shared note, or answer its question', params, body } },
    (request, reply) =>
      write(request, reply, (tx, seat) =>
        addReply(context, tx, seat, request.params, request.body),
      ),
  );

  api.patch(
    path,
    { schema: { summary: 'Edit your reply or answer', params, body } },
    (request, reply) =>
      write(request, reply, (tx, seat) =>
        editReply(context, tx, seat, request.params, request.body),
      ),
  );

  for (const [method, summary] of [
    ['put', 'Say Amen to a reply'],
    ['delete', 'Take back your Amen'],
  ] as const) {
    api[method](`${path}/amen`, { schema: { summary, params } }, (request, reply) =>
      tap(request, reply, (tx, seat) =>
        setAmen(context, tx, seat, request.params, method === 'put'),
      ),
    );
  }

  api.delete(
    path,
    { schema: { summary: 'Delete your reply, or any in your group', params } },
    (request, reply) =>
      done(
        reply,
        asMember(context, request, (tx, seat) => deleteReply(context, tx, seat, request.params)),
      ),
  );
}
