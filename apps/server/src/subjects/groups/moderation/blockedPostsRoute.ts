import type { BlockedPost } from '@notebook/model';
import Joi from 'joi';
import type { Context } from '../../../foundations/Context';
import { pageQuerySchema, type Api } from '../../../foundations/http';
import { pageResponse, text, textOrNull } from '../../../foundations/http/responseParts';
import { requireOwner, requireSeat } from '../access';
import { personResponse } from '../responseSchemas';
import { idsNamed } from '../routeParts';
import { listBlockedPosts } from './listBlockedPosts';

const pageSize = 20;

const blockedPost = Joi.object<BlockedPost, true>({
  kind: text.valid('note', 'reply', 'prayer'),
  id: text,
  shareId: textOrNull,
  author: personResponse,
  text: text.allow(''),
  createdAt: text,
});

export function blockedPostsRoute(api: Api, { db }: Context): void {
  api.get(
    '/groups/:id/blocked-posts',
    {
      schema: {
        summary: 'List what people whom you blocked have posted in your group',
        reply: pageResponse(blockedPost),
        params: idsNamed('id'),
        querystring: pageQuerySchema(pageSize),
      },
    },
    async ({ session, params, query }) => {
      const seat = await requireSeat(db, params.id, session.userId);
      requireOwner(seat);
      return listBlockedPosts(db, seat, { ...query, limit: Math.min(query.limit, pageSize) });
    },
  );
}
