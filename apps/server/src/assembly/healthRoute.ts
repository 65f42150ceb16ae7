import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { sql } from 'kysely';
import type { Context } from '../foundations/Context';
import { isStorageFailure } from '../foundations/db';
import { isWritable } from '../foundations/disk';
import { ApiError } from '../foundations/http';
import { flag, text } from '../foundations/http/responseParts';

/** Anyone may ask, so asking must not cost a write each time. */
const probeLastsMs = 2000;
/** A nearly full disk can take the probe's one small row, and still refuse a note. */
const failureLastsMs = 30_000;

/** Mount it before the other routes, whose failures it watches. */
export function healthRoute(api: FastifyInstance, { db, settings, clock }: Context): void {
  let known = { writable: Promise.resolve(true), until: -Infinity };
  api.addHook('onError', async (_request, _reply, error) => {
    if (!isStorageFailure(error)) return;
    known = { writable: Promise.resolve(false), until: clock.now() + failureLastsMs };
  });

  api.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Answers 200 while the database can be read, and says if it can be written',
        reply: Joi.object({ status: text, writable: flag }),
      },
    },
    async () => {
      await sql`select 1`.execute(db).catch(() => {
        throw new ApiError(503, 'database-unavailable', 'The database does not answer');
      });
      if (clock.now() >= known.until) {
        known = { writable: isWritable(db, settings), until: clock.now() + probeLastsMs };
      }
      return { status: 'ok', writable: await known.writable };
    },
  );
}
