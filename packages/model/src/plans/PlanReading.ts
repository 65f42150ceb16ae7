import type { CalendarDate } from '../calendar';
import type { ChapterKey } from './chapterKey';
import type { Plan } from './plan';
import { dateOfDay, dayNumberOn, restsOn } from './planCalendar';
import { statusAfter, type PlanProgress, type PlanStatus } from './planProgress';
import { standingOf, type PlanStanding } from './planStanding';

/** The group that a plan is read with. */
export interface GroupSchedule {
  id: string;
  name: string;
  startDate: CalendarDate;
}

/** One plan as this reader has it. A change of progress makes a new one. */
export class PlanReading {
  readonly standing: PlanStanding;
  /** From the ticks, whatever a merge or an import left in the document. */
  readonly status: PlanStatus;
  private readonly readKeys: Set<ChapterKey>;

  constructor(
    readonly plan: Plan,
    readonly progress: PlanProgress,
    private readonly today: { readonly date: CalendarDate },
    readonly group?: GroupSchedule,
  ) {
    this.readKeys = new Set(progress.readKeys);
    this.standing = standingOf(plan, this.readKeys);
    this.status = statusAfter(progress.status, this.standing.next === null);
  }

  isRead(key: ChapterKey): boolean {
    return this.readKeys.has(key);
  }

  /** A group has one schedule, which its leader sets. */
  get startedAt(): CalendarDate {
    return this.group?.startDate ?? this.progress.startedAt;
  }

  /** The group's dates are not those that the reader last saw. */
  get wasMoved(): boolean {
    return this.startedAt !== this.progress.startedAt;
  }

  /** Below 1 before the start, and past the last day after the end. */
  get todayNumber(): number {
    return dayNumberOn(this.startedAt, this.today.date, this.plan);
  }

  get restsToday(): boolean {
    return restsOn(this.plan, this.today.date);
  }

  /** Negative for a reader who is ahead: -1 means that today's reading is done. */
  get daysBehind(): number {
    if (!this.standing.next) return 0;
    const behind = this.todayNumber - this.standing.next.day;
    return behind >= 0 && this.restsToday ? behind + 1 : behind;
  }

  get isDueToday(): boolean {
    return this.status === 'active' && !this.restsToday && this.daysBehind >= 0;
  }

  dateOfDay(day: number): CalendarDate {
    return dateOfDay(this.startedAt, day, this.plan);
  }

  get finishesOn(): CalendarDate {
    return this.dateOfDay(this.plan.days.length);
  }
}
