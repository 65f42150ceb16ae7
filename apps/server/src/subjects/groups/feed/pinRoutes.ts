import type { Context } from '../../../foundations/Context';
import type { Transaction } from '../../../foundations/db';
import type { Api } from '../../../foundations/http';
import { asOwner, type Seat } from '../access';
import { announcePost } from '../announceChange';
import { requireShare } from '../replies/replyQueries';
import { done, idsNamed } from '../routeParts';

const params = idsNamed('id');

export function pinRoutes(api: Api, context: Context): void {
  const pinning = (shareId: string | null) => async (tx: Transaction, seat: Seat) => {
    if (shareId !== null) await requireShare(tx, seat, shareId);
    await tx
      .updateTable('groups')
      .set({ pinned_share_id: shareId })
      .where('id', '=', seat.id)
      .execute();
    await announcePost(context, tx, seat.id);
  };

  api.put(
    '/groups/:id/pin',
    {
      schema: {
        summary: "Pin one post to the top of your group's feed",
        params,
        body: idsNamed('shareId').required(),
      },
    },
    (request, reply) => done(reply, asOwner(context, request, pinning(request.body.shareId))),
  );

  api.delete(
    '/groups/:id/pin',
    { schema: { summary: "Unpin your group's post", params } },
    (request, reply) => done(reply, asOwner(context, request, pinning(null))),
  );
}
