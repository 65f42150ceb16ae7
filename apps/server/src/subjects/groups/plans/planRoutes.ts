import { groupPlanSchema } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Api } from '../../../foundations/http';
import { asMember, asOwner } from '../access';
import { announceChange } from '../announceChange';
import { followPlan, setChaptersRead, setPlan } from './groupPlans';
import { done, idsNamed } from '../routeParts';

const params = idsNamed('id');

export function planRoutes(api: Api, context: Context): void {
  api.put(
    '/groups/:id/plan',
    { schema: { summary: "Set your group's plan", params, body: groupPlanSchema.required() } },
    (request, reply) =>
      done(
        reply,
        asOwner(context, request, (tx, seat) => setPlan(context, tx, seat, request.body)),
      ),
  );

  api.delete(
    '/groups/:id/plan',
    { schema: { summary: "End your group's plan", params } },
    (request, reply) =>
      done(
        reply,
        asOwner(context, request, (tx, seat) => setPlan(context, tx, seat, null)),
      ),
  );

  api.put(
    '/groups/:id/plan/following',
    {
      schema: {
        summary: "Join a group's plan, which shows your progress to the others who have",
        params,
        body: idsNamed('planId').required(),
      },
    },
    (request, reply) => done(reply, followPlan(context, request, request.body.planId)),
  );

  api.delete(
    '/groups/:id/plan/following',
    { schema: { summary: 'Stop showing your progress', params } },
    (request, reply) => {
      const leaving = asMember(context, request, async (tx, seat) => {
        await setChaptersRead(tx, seat, null);
        await announceChange(context, tx, seat.id);
      });
      return done(reply, leaving);
    },
  );
}
