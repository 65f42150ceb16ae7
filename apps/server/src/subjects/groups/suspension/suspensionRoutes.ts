import Joi from 'joi';
import type { Context } from '../../../foundations/Context';
import { headParameter } from '../../documents';
import type { Api } from '../../../foundations/http';
import { asMember } from '../access';
import { done, idsNamed } from '../routeParts';
import { confirmMembers } from './confirming';
import { undoWithdrawal, withdrawNote } from './withdrawing';

const params = idsNamed('id');

export function suspensionRoutes(api: Api, context: Context): void {
  api.put(
    '/groups/:id/confirmation',
    { schema: { summary: "Confirm a group's members, or a friend, after a restore", params } },
    (request, reply) =>
      done(
        reply,
        asMember(context, request, (tx, seat) => confirmMembers(context, tx, seat)),
      ),
  );

  api.put(
    '/notes/:id/withdrawal',
    { schema: { summary: 'Take your note out of its groups, keeping the replies', params } },
    ({ session, params }, reply) => done(reply, withdrawNote(context, session.userId, params.id)),
  );

  api.delete(
    '/notes/:id/withdrawal',
    {
      schema: {
        summary: 'Undo the withdrawal of your note',
        params,
        querystring: Joi.object<{ head: string | null }>({ head: headParameter }),
      },
    },
    ({ session, params, query }, reply) =>
      done(reply, undoWithdrawal(context, session.userId, params.id, query.head)),
  );
}
