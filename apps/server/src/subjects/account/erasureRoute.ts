import { idSchema, notesPerErasure } from '@notebook/model';
import Joi from 'joi';
import type { Context } from '../../foundations/Context';
import type { Api, BackgroundTasks } from '../../foundations/http';
import { eraseAttachments, removeLooseFiles } from '../attachments';
import { eraseKeptShares } from '../groups';

export function erasureRoute(api: Api, context: Context, background: BackgroundTasks): void {
  api.post(
    '/shares/erase',
    {
      schema: {
        summary: 'Erase the replies and photos that are kept for notes you have deleted',
        body: Joi.object<{ noteIds: string[] }>({
          noteIds: Joi.array().items(idSchema).max(notesPerErasure).required(),
        }).required(),
      },
    },
    async ({ session: { userId }, body: { noteIds } }, reply) => {
      await eraseKeptShares(context, userId, noteIds);
      await eraseAttachments(context, userId, noteIds);
      background.run('Removing photos', () => removeLooseFiles(context));
      return reply.status(204).send();
    },
  );
}
