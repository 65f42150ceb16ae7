import { idSchema, photoIdPattern, photoLimits } from '@notebook/model';
import Joi from 'joi';
import type { Context } from '../../foundations/Context';
import { BackgroundTasks, notFound, type Api } from '../../foundations/http';
import { pageOf, pageQuerySchema, readPosition } from '../../foundations/http';
import { count, pageResponse, text } from '../../foundations/http/responseParts';
import { removeLooseFiles } from './files/looseFiles';
import { notJpeg, receiveJpeg, tooLarge } from './files/receiveJpeg';
import { missingIds } from './mentions/mentionQueries';
import { openAttachment, type SharedThrough } from './openAttachment';
import { storeAttachment, usageOf } from './storeAttachment';

const jpeg = 'image/jpeg';
const params = Joi.object<{ id: string }>({ id: Joi.string().pattern(photoIdPattern).required() });

/** With `nosniff`, which every reply has, these leave a browser no way to run what a user sent. */
const inertHeaders = {
  'content-type': jpeg,
  'content-disposition': 'attachment; filename="photo.jpg"',
  'content-security-policy': "default-src 'none'; sandbox",
};

export function attachmentRoutes(api: Api, context: Context): void {
  const background = new BackgroundTasks(api, context.log);
  // The handler streams the body itself.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));

  api.put(
    '/attachments/:id',
    {
      schema: {
        summary: 'Store a photo, sent as image/jpeg. It can be repeated',
        params,
        bodyType: jpeg,
        reply: Joi.object({ id: text, size: count }),
      },
    },
    async ({ session, params: { id }, mediaType, headers, raw }) => {
      if (mediaType !== jpeg) throw notJpeg();
      if (Number(headers['content-length']) > photoLimits.bytes) throw tooLarge();
      return receiveJpeg(raw, async (upload) => {
        await storeAttachment(context, session.userId, id, upload);
        background.run('Removing photos', () => removeLooseFiles(context));
        return { id, size: upload.content.size };
      });
    },
  );

  api.get(
    '/attachments/:id',
    {
      schema: {
        summary: 'Fetch a photo of yours, or of a note that is shared with you',
        params,
        querystring: Joi.object<SharedThrough>({ groupId: idSchema, noteId: idSchema }).and(
          'groupId',
          'noteId',
        ),
        replyType: jpeg,
      },
    },
    async ({ session, params, query }, reply) => {
      const file = await openAttachment(context, session.userId, params.id, query);
      if (!file) throw notFound();
      // By the length a device tells a photo that was cut off.
      return reply.headers({ ...inertHeaders, 'content-length': file.size }).send(file.content);
    },
  );

  api.get(
    '/storage',
    {
      schema: {
        summary: 'What the account stores, and may store, in bytes',
        reply: Joi.object({ used: count, photos: count, quota: count, photoQuota: count }),
      },
    },
    ({ session }) => usageOf(context, context.db, session.userId),
  );

  api.get(
    '/storage/missing',
    {
      schema: {
        summary: 'List the photos that your notes and their history name, and the server lacks',
        querystring: pageQuerySchema(1000),
        reply: pageResponse(text),
      },
    },
    async ({ session, query: { after, limit } }) => {
      const [afterId] = after ? readPosition<[string]>(after, Joi.string()) : [''];
      const ids = await missingIds(context.db, session.userId, afterId, limit + 1);
      return pageOf(ids, limit, (id) => [id]);
    },
  );
}
