import { collections, type CollectionName, type PersonalDocument } from '@notebook/model';
import Joi from 'joi';
import type { Context } from '../../../foundations/Context';
import { ApiError, forbidden, notFound, type Api } from '../../../foundations/http';
import { readDocuments } from '../documentQueries';
import { listDocuments } from '../reading/listDocuments';
import type { DocumentHooks } from '../DocumentHooks';
import { listResponse, singleWriteResponse } from './responseSchemas';
import {
  documentParams as params,
  largestWriteRequest,
  listQuerySchema,
  singleWriteSchema,
} from './requestSchemas';
import { withServerFields } from '../ServerFields';
import { writeDocuments } from '../writing/writeDocuments';

export function collectionRoutes(
  api: Api,
  context: Context,
  hooks: DocumentHooks,
  collection: CollectionName,
): void {
  const { db } = context;
  const { schema, history, shareable } = collections[collection];

  async function present(ownerId: string, docs: PersonalDocument[]): Promise<object[]> {
    const whole = await withServerFields(hooks, db, ownerId, collection, docs);
    return whole.map((doc) => ({ ...doc, ownerId }));
  }

  api.get(
    history ? `/${history.of}/:id/versions` : `/${collection}`,
    {
      schema: {
        summary: history
          ? `List the earlier versions of one of ${history.of}`
          : `List your ${collection}`,
        querystring: listQuerySchema,
        reply: listResponse(collection),
        ...(history && { params }),
      },
    },
    async ({ session: { userId }, query, params }) => {
      if ((query.ownerId ?? userId) !== userId) throw forbidden();
      const noteId = (params as { id?: string }).id;
      const { items, next } = await listDocuments(db, userId, collection, { ...query, noteId });
      return { items: await present(userId, items), next };
    },
  );

  api.get(
    `/${collection}/:id`,
    { schema: { summary: `Read one of ${collection}`, params, reply: schema } },
    async ({ session: { userId }, params: { id } }) => {
      const [own] = await present(userId, await readDocuments(db, userId, collection, [id]));
      const doc = own ?? (shareable && (await hooks.readAsMember(context, userId, id)));
      if (!doc) throw notFound();
      return doc;
    },
  );

  for (const [method, op, verb, payload] of [
    ['PUT', 'upsert', 'Write', schema.fork('id', (id) => id.optional()).required()],
    ['DELETE', 'delete', 'Delete', Joi.valid(null)],
  ] as const) {
    api.route({
      method,
      url: `/${collection}/:id`,
      bodyLimit: largestWriteRequest,
      config: { screensOwnBody: true },
      schema: {
        summary: `${verb} one of ${collection}`,
        params,
        body: singleWriteSchema,
        wholeBody: singleWriteSchema.keys({ payload }),
        reply: singleWriteResponse,
      },
      async handler({ session, params, body: { opId, baseRev, payload, head } }) {
        const ops = [{ opId, collection, docId: params.id, op, baseRev, payload }];
        const request = { device: session.tokenHash, head, ops };
        const reply = await writeDocuments(context, hooks, session.userId, request);
        const result = reply.results[0]!;
        if (!result.refusal) return { ...result, head: reply.head };
        const { status, code, message, ...details } = result.refusal;
        throw new ApiError(status, code, message, details);
      },
    });
  }
}
