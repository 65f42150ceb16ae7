import { batchLimits, type KnownReply, type KnownRequest } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Db } from '../../../foundations/db';
import { ApiError, type Api } from '../../../foundations/http';
import { knownOps } from '../log/AppliedOps';
import { expandPatches } from '../writing/expandPatches';
import { knownRevs, positionOf } from '../writing/knownWrites';
import type { DocumentHooks } from '../DocumentHooks';
import { readChanges } from '../reading/readChanges';
import { changesResponse, knownResponse, pushResponse } from './responseSchemas';
import { changesQuerySchema, knownSchema, largestWriteRequest, pushSchema } from './requestSchemas';
import { writeDocuments } from '../writing/writeDocuments';

export function changeRoutes(api: Api, context: Context, hooks: DocumentHooks): void {
  api.post(
    '/changes',
    {
      bodyLimit: largestWriteRequest,
      config: { screensOwnBody: true },
      schema: { summary: 'Write a batch of documents', body: pushSchema, reply: pushResponse },
      preValidation: refuseLongBatch,
    },
    async ({ session: { userId, tokenHash }, body }) => {
      const ops = await expandPatches(context.db, hooks, userId, body.ops);
      return writeDocuments(context, hooks, userId, { device: tokenHash, ...body, ops });
    },
  );

  api.get(
    '/changes',
    {
      schema: {
        summary: 'Read what changed after a cursor',
        querystring: changesQuerySchema,
        reply: changesResponse,
      },
    },
    async ({ session, query }, reply) => {
      const page = await readChanges(context, hooks, session.userId, query);
      return reply.type('application/json; charset=utf-8').send(page);
    },
  );

  api.post(
    '/changes/known',
    {
      bodyLimit: largestWriteRequest,
      schema: {
        summary: 'Ask which revisions and ops survived a restore',
        body: knownSchema,
        reply: knownResponse,
      },
    },
    ({ session, body }) => findKnown(context.db, session.userId, body),
  );
}

// Before the schema, which would check every op before counting them.
async function refuseLongBatch({ body }: { body: unknown }): Promise<void> {
  const { ops } = (body ?? {}) as { ops?: unknown };
  if (Array.isArray(ops) && ops.length > batchLimits.ops) {
    throw new ApiError(413, 'too-large', `A batch holds at most ${batchLimits.ops} ops`);
  }
}

async function findKnown(db: Db, ownerId: string, asked: KnownRequest): Promise<KnownReply> {
  const position = await positionOf(db, ownerId);
  const revs = await knownRevs(db, ownerId, position, asked.revs);
  const opIds = [...(await knownOps(db, ownerId, asked.opIds)).keys()];
  return { revs, opIds, head: position.head };
}
