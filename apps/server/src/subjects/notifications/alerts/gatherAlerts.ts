import { findBundledPlan, planOfCustom, PlanReading, type CalendarDate } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Db } from '../../../foundations/db';
import { readDocuments } from '../../documents';
import { seatsOf } from '../../groups/access';
import { planOf } from '../../groups/groupQueries';
import { inTurn, perTurn } from '../inTurn';
import { notificationWords } from '../notificationWords';
import { lifetimeSeconds } from '../sending/Courier';
import { enqueue } from '../sending/outbox';
import { liveSubscriptions } from '../subscriptions';
import { alertTimeOf, setNextAlert } from './alertTimes';
import { dateIn } from './zonedTime';

/** Words some of the daily alerts whose time has come. Resolves to whether more may wait. */
export function gatherAlerts(context: Context): Promise<boolean> {
  return inTurn(context, async (tx) => {
    const now = context.clock.now();
    const due = await liveSubscriptions(tx, now)
      .where('alert_at', '<=', now)
      .limit(perTurn)
      .execute();
    for (const device of due) {
      const { user_id, alert_at, time_zone, language } = device;
      const time = await alertTimeOf(tx, user_id);
      await setNextAlert(tx, device, time, now);
      // A server that was down all day does not send the morning's alert at night.
      if (!time || !time_zone || now - alert_at! > lifetimeSeconds.reading * 1000) continue;
      if (!(await hasReadingOn(tx, user_id, dateIn(time_zone, alert_at!)))) continue;
      const words = notificationWords[language].reading;
      await enqueue(tx, device.session_hash, { ...words, topic: 'reading', path: '/reading' }, now);
    }
    return due.length === perTurn;
  });
}

async function hasReadingOn(db: Db, userId: string, date: CalendarDate): Promise<boolean> {
  const seats = await seatsOf(db, userId).where('chapters_read', 'is not', null).execute();
  for (const progress of await readDocuments(db, userId, 'planProgress')) {
    const plan = progress.status !== 'stopped' && (await findPlan(db, userId, progress.planId));
    const seat = seats.find((each) => planOf(each)?.planId === progress.planId);
    const group = seat && { id: seat.id, name: seat.name, startDate: planOf(seat)!.startDate };
    if (plan && new PlanReading(plan, progress, { date }, group).isDueToday) return true;
  }
  return false;
}

async function findPlan(db: Db, userId: string, planId: string) {
  const own = async () =>
    (await readDocuments(db, userId, 'customPlans', [planId])).map(planOfCustom);
  return findBundledPlan(planId) ?? (await own())[0];
}
