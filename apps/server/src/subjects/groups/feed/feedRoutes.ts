import { cutLongNotes, idSchema, readMarksSchema, type ReadMark } from '@notebook/model';
import Joi from 'joi';
import type { Context } from '../../../foundations/Context';
import { headParameter } from '../../documents';
import { pageQuerySchema, type Api, type PageQuery } from '../../../foundations/http';
import { asMember, requireSeat } from '../access';
import { readFeed, readFeedChanges } from './readFeed';
import { markRead } from './readMarks';
import { feedChangesResponse, feedResponse } from '../responseSchemas';
import { done, idsNamed } from '../routeParts';
import { shareNote, unshareNote } from '../shares/sharing';

const params = idsNamed('id');
const noteParams = idsNamed('id', 'noteId');
const longest = Joi.number()
  .integer()
  .min(0)
  .empty('')
  .description('A longer note comes as its opening, marked `partial`');

type Bounded = { longest?: number };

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
        querystring: pageQuerySchema(100).append<PageQuery & Bounded & { shareId?: string }>({
          longest,
          shareId: idSchema.description('Only this note'),
        }),
      },
    },
    async ({ session, params, query }) =>
      cutLongNotes(
        await readFeed(db, await requireSeat(db, params.id, session.userId), query),
        query.longest,
      ),
  );

  api.get(
    '/groups/:id/changes',
    {
      schema: {
        summary: "Read what changed in a group's feed since a cursor",
        reply: feedChangesResponse,
        params,
        querystring: Joi.object<{ after: string } & Bounded>({
          after: Joi.string().max(200).required(),
          longest,
        }),
      },
    },
    async ({ session, params, query }) =>
      cutLongNotes(
        await readFeedChanges(db, await requireSeat(db, params.id, session.userId), query.after),
        query.longest,
      ),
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
