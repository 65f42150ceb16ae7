import { idSchema, readMarksSchema, type ReadMark } from '@notebook/model';
import Joi from 'joi';
import type { Context } from '../../../foundations/Context';
import { headParameter } from '../../documents';
import { pageQuerySchema, type Api } from '../../../foundations/http';
import { asMember, requireSeat } from '../access';
import { readFeed, readFeedChanges } from './readFeed';
import { markRead } from './readMarks';
import { feedChangesResponse, feedResponse } from '../responseSchemas';
import { done, idsNamed } from '../routeParts';
import { shareNote, unshareNote } from '../shares/sharing';

const params = idsNamed('id');
const noteParams = idsNamed('id', 'noteId');

export function feedRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.put(
    '/groups/:id/notes/:noteId',
    {
      schema: {
        summary: 'Share a note of yours',
        params: noteParams,
        querystring: Joi.object<{ head: string | null }>({ head: headParameter }),
      },
    },
    ({ session: { userId }, params: { id, noteId }, query }, reply) =>
      done(reply, shareNote(context, { userId, groupId: id, noteId }, query.head)),
  );

  api.delete(
    '/groups/:id/notes/:noteId',
    {
      schema: {
        summary: "Unshare your note, or remove a member's from your group",
        params: noteParams,
        querystring: Joi.object<{ authorId?: string }>({ authorId: idSchema }),
      },
    },
    ({ session: { userId }, params: { id, noteId }, query }, reply) =>
      done(reply, unshareNote(context, { userId, groupId: id, noteId }, query.authorId)),
  );

  api.get(
    '/groups/:id/feed',
    {
      schema: {
        summary: "List a group's notes",
        reply: feedResponse,
        params,
        querystring: pageQuerySchema(100),
      },
    },
    async ({ session, params, query }) =>
      readFeed(db, await requireSeat(db, params.id, session.userId), query),
  );

  api.get(
    '/groups/:id/changes',
    {
      schema: {
        summary: "Read what changed in a group's feed since a cursor",
        reply: feedChangesResponse,
        params,
        querystring: Joi.object<{ after: string }>({ after: Joi.string().max(200).required() }),
      },
    },
    async ({ session, params, query }) =>
      readFeedChanges(db, await requireSeat(db, params.id, session.userId), query.after),
  );

  api.post(
    '/groups/:id/reads',
    {
      schema: {
        summary: "Mark a group's notes as read",
        params,
        body: Joi.object<{ marks: ReadMark[] }>({ marks: readMarksSchema.required() }).required(),
      },
    },
    (request, reply) =>
      done(
        reply,
        asMember(context, request, (tx, seat) => markRead(context, tx, seat, request.body.marks)),
      ),
  );
}
