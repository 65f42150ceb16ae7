import { rememberedBlockSchema, reportSchema, type Report } from '@notebook/model';
import Joi from 'joi';
import type { Context } from '../../foundations/Context';
import { done, idsNamed } from '../groups/routeParts';
import { BackgroundTasks, type Api } from '../../foundations/http';
import { Mailer } from '../../foundations/mail';
import { textOrNull } from '../../foundations/http/responseParts';
import { block, restoreBlock, unblock } from './blocking';
import { fileReport } from './reporting';
import { mailOperator } from './reportMail';

const reporting = { name: 'report', max: 30, windowMs: 3_600_000 };
const params = idsNamed('userId');

export function safetyRoutes(api: Api, context: Context): void {
  const background = new BackgroundTasks(api, context.log);
  const mailer = new Mailer(context, (ms) => background.wait(ms));

  api.put(
    '/blocks/:userId',
    { schema: { summary: 'Block someone', params } },
    ({ session, params }, reply) => done(reply, block(context, session.userId, params.userId)),
  );

  api.delete(
    '/blocks/:userId',
    { schema: { summary: 'Unblock someone', params } },
    ({ session, params }, reply) => done(reply, unblock(context, session.userId, params.userId)),
  );

  api.post(
    '/blocks/:userId/restore',
    {
      schema: {
        summary: 'Put back a block that a restore of the server lost',
        params,
        body: rememberedBlockSchema.required(),
      },
    },
    ({ session, params, body }, reply) =>
      done(reply, restoreBlock(context, session.userId, params.userId, body)),
  );

  api.post(
    '/reports',
    { schema: { summary: 'Report a note, reply or member', body: reportSchema.required() } },
    async ({ session, body }, reply) => {
      await context.limits.take(reporting, session.userId);
      await fileReport(context, session.userId, body as Report);
      background.run('Mailing the operator', () => mailOperator(context, mailer));
      return reply.status(204).send();
    },
  );

  api.get(
    '/contact',
    {
      config: { public: true },
      schema: {
        summary: "Read the operator's contact",
        reply: Joi.object({ contact: textOrNull }),
      },
    },
    () => ({ contact: context.settings.OPERATOR_CONTACT ?? null }),
  );
}
