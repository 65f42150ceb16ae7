import { prayerWordsSchema } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import { pageQuerySchema, type Api } from '../../../foundations/http';
import { asMember, requireSeat } from '../access';
import { listQuerySchema } from '../feed/readListChanges';
import { speaking } from '../replies/speaking';
import { ownPrayersResponse, prayersResponse } from '../responseSchemas';
import { done, idsNamed } from '../routeParts';
import { listOwnPrayers, readPrayers } from './prayerQueries';
import {
  addPrayer,
  addUpdate,
  confirmPrayer,
  deletePrayer,
  setAnswered,
  setPrayed,
} from './praying';

const path = '/groups/:id/prayers/:prayerId';
const params = idsNamed('id', 'prayerId');
const body = prayerWordsSchema.required();

export function prayerRoutes(api: Api, context: Context): void {
  const { db } = context;
  const write = speaking(context, 'words');
  const tap = speaking(context, 'tap');

  api.get(
    '/prayers',
    {
      schema: {
        summary: 'List your own prayer requests, hidden ones too',
        reply: ownPrayersResponse,
        querystring: pageQuerySchema(200),
      },
    },
    ({ session, query }) => listOwnPrayers(db, session.userId, query),
  );

  api.get(
    '/groups/:id/prayers',
    {
      schema: {
        summary: "Read a group's prayer requests, or those changed since a cursor",
        reply: prayersResponse,
        params: idsNamed('id'),
        querystring: listQuerySchema,
      },
    },
    async ({ session, params, query }) =>
      readPrayers(context, await requireSeat(db, params.id, session.userId), query),
  );

  api.put(path, { schema: { summary: 'Ask a group for prayer', params, body } }, (request, reply) =>
    write(request, reply, (tx, seat) =>
      addPrayer(context, tx, seat, request.params.prayerId, request.body),
    ),
  );

  api.delete(
    path,
    { schema: { summary: 'Remove your prayer request, or any in your group', params } },
    (request, reply) =>
      done(
        reply,
        asMember(context, request, (tx, seat) =>
          deletePrayer(context, tx, seat, request.params.prayerId),
        ),
      ),
  );

  api.put(
    `${path}/updates/:updateId`,
    {
      schema: {
        summary: 'Add an update to your prayer request',
        params: idsNamed('id', 'prayerId', 'updateId'),
        body,
      },
    },
    (request, reply) =>
      write(request, reply, (tx, seat) =>
        addUpdate(context, tx, seat, request.params, request.body),
      ),
  );

  api.put(
    `${path}/confirmation`,
    { schema: { summary: 'Show your prayer request again after a restore', params } },
    (request, reply) =>
      tap(request, reply, (tx, seat) => confirmPrayer(context, tx, seat, request.params.prayerId)),
  );

  for (const [method, mark, set, summary] of [
    ['put', 'answered', setAnswered, 'Mark your prayer request as answered'],
    ['delete', 'answered', setAnswered, 'Open your prayer request again'],
    ['put', 'prayed', setPrayed, 'Say that you prayed'],
    ['delete', 'prayed', setPrayed, 'Take back that you prayed'],
  ] as const) {
    api[method](`${path}/${mark}`, { schema: { summary, params } }, (request, reply) =>
      tap(request, reply, (tx, seat) =>
        set(context, tx, seat, request.params.prayerId, method === 'put'),
      ),
    );
  }
}
