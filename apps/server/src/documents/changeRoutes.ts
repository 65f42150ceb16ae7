import type { KnownReply, KnownRequest } from '@notebook/model';
import type { Context } from '../Context';
import type { Db } from '../db';
import type { Api } from '../http';
import type { NoteSharing } from './NoteSharing';
import { readChanges } from './readChanges';
import { changesQuerySchema, knownSchema, largestWriteRequest, pushSchema } from './requestSchemas';
import { writeDocuments } from './writeDocuments';
import { knownOps, knownRevs, positionOf } from './WriteLog';

const askedAtOnce = 1000;

export function changeRoutes(api: Api, context: Context, sharing: NoteSharing): void {
  api.post(
    '/changes',
    {
      bodyLimit: largestWriteRequest,
      config: { screensOwnBody: true },
      schema: { summary: 'Write a batch of documents', body: pushSchema },
    },
    ({ session, body }) => writeDocuments(context, sharing, session.userId, body),
  );

  api.get(
    '/changes',
    { schema: { summary: 'Read what changed after a cursor', querystring: changesQuerySchema } },
    async ({ session, query }, reply) => {
      const page = await readChanges(context.db, sharing, session.userId, query);
      return reply.type('application/json').send(page);
    },
  );

  api.post(
    '/changes/known',
    {
      bodyLimit: largestWriteRequest,
      schema: { summary: 'Ask which revisions and ops survived a restore', body: knownSchema },
    },
    ({ session, body }) => findKnown(context.db, session.userId, body),
  );
}

async function findKnown(db: Db, ownerId: string, asked: KnownRequest): Promise<KnownReply> {
  const revs: string[] = [];
  const opIds: string[] = [];
  for (let at = 0; at < Math.max(asked.revs.length, asked.opIds.length); at += askedAtOnce) {
    const some = (all: string[]) => all.slice(at, at + askedAtOnce);
    revs.push(...(await knownRevs(db, ownerId, some(asked.revs))));
    opIds.push(...(await knownOps(db, ownerId, some(asked.opIds))).keys());
  }
  // Read last, so that it is no older than anything reported as known.
  const { head } = await positionOf(db, ownerId);
  return { revs, opIds, head };
}
