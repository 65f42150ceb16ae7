import { exportFileName, nameChangeSchema, timestampOf, writeExport } from '@notebook/model';
import { Readable } from 'node:stream';
import {
  AccountMail,
  changeAccount,
  lockSignedInUser,
  readUser,
  requireFreshProof,
  updateUser,
} from '../auth';
import { exportResponse, userResponse } from '../auth/responseSchemas';
import type { Context } from '../../foundations/Context';
import { ownWords } from '../groups';
import { exportedWords } from '../groups/responseSchemas';
import { BackgroundTasks, type Api } from '../../foundations/http';
import { authorRenamed } from './communityChanges';
import { deleteAccount } from './deleteAccount';
import { erasureRoute } from './erasureRoute';
import { exportPages } from './exportPages';

export function accountRoutes(api: Api, context: Context): void {
  const { db, clock } = context;
  const background = new BackgroundTasks(api, context.log);
  const mail = new AccountMail(context, background);
  erasureRoute(api, context, background);

  api.patch(
    '/account',
    {
      schema: { summary: 'Changes the display name', body: nameChangeSchema, reply: userResponse },
    },
    ({ session, body }) =>
      changeAccount(context, session, async (tx, { id }) => {
        await updateUser(tx, id, { display_name: body.displayName });
        await authorRenamed(tx, context, id);
      }),
  );

  api.get(
    '/account/export',
    {
      config: { holdsBytes: 10_000_000 },
      schema: {
        summary: 'All personal data, as one JSON file',
        reply: exportResponse.keys(exportedWords),
      },
    },
    async ({ session: { userId } }, reply) => {
      const exportedAt = timestampOf(clock.now());
      const text = writeExport({
        user: await readUser(db, userId),
        exportedAt,
        pagesOf: (collection) => exportPages(context, userId, collection),
        ...ownWords(db, userId),
      });
      const name = exportFileName(exportedAt.slice(0, 10));
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', `attachment; filename="${name}"`)
        .send(Readable.from(text, { objectMode: false }));
    },
  );

  api.delete(
    '/account',
    { schema: { summary: 'Deletes the account and all that it owns' } },
    async ({ session }, reply) => {
      await requireFreshProof(context, session);
      const owner = await readUser(db, session.userId);
      await deleteAccount({ ...context, background }, session.userId, (tx) =>
        lockSignedInUser(tx, session),
      );
      mail.notifyOfDeletion(owner);
      return reply.status(204).send();
    },
  );
}
