import type { GroupStore, PlanReading } from '@notebook/client';
import {
  chapterKeyOf,
  dateOfDay,
  dayNumberOn,
  restsOn,
  type Plan,
  type Reference,
} from '@notebook/model';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { useTranslation } from '@/i18n/useTranslation';

export interface GroupDay {
  plan: Plan;
  /** "Today, day 3 of 30", or when the plan starts or ended. */
  when: string;
  isToday: boolean;
  /** Today's chapters, or the next after a rest; outside the plan's dates, those of its first or last day. */
  chapters: Reference[];
  /** The user's own progress, once they have joined. */
  reading: PlanReading | undefined;
  unread: Reference[];
}

/** Where a group's plan stands on the reader's local day. Call it in an observer. */
export function useGroupDay({ plan, details }: GroupStore): GroupDay | null {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const store = useWorkspace().reading;
  if (!plan || !details.plan) return null;
  const { startDate } = details.plan;
  const total = plan.days.length;
  const rests = restsOn(plan, store.today.date);
  const today = dayNumberOn(startDate, store.today.date, plan);
  const day = Math.min(Math.max(today + Number(rests), 1), total);
  const { chapters } = plan.days[day - 1]!;
  const reading = details.followsPlan ? store.find(plan.id) : undefined;
  const date = dates.full(dateOfDay(startDate, day, plan));
  const isToday = today === day && !rests;
  const outside =
    today < 1 ? 'groups.plan.starts' : today < day ? 'reading.pace.restUntil' : 'groups.plan.ended';
  return {
    plan,
    when: isToday ? t('groups.plan.today', { day, total }) : t(outside, { date }),
    isToday,
    chapters,
    reading,
    unread: chapters.filter((chapter) => !reading?.isRead(chapterKeyOf(chapter))),
  };
}
