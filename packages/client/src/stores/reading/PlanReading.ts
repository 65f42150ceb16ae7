import {
  dateOfDay,
  dayNumberOn,
  standingOf,
  statusAfter,
  type CalendarDate,
  type ChapterKey,
  type Plan,
  type PlanProgress,
  type PlanStanding,
  type PlanStatus,
} from '@notebook/model';
import type { Today } from './Today';

/** One plan as this reader has it. A change of progress makes a new one. */
export class PlanReading {
  readonly standing: PlanStanding;
  /** From the ticks, whatever a merge or an import left in the document. */
  readonly status: PlanStatus;
  private readonly readKeys: Set<ChapterKey>;

  constructor(
    readonly plan: Plan,
    readonly progress: PlanProgress,
    private readonly today: Today,
  ) {
    this.readKeys = new Set(progress.readKeys);
    this.standing = standingOf(plan, this.readKeys);
    this.status = statusAfter(progress.status, this.standing.next === null);
  }

  isRead(key: ChapterKey): boolean {
    return this.readKeys.has(key);
  }

  /** Below 1 before the start, and past the last day after the end. */
  get todayNumber(): number {
    return dayNumberOn(this.progress.startedAt, this.today.date);
  }

  /** Negative for a reader who is ahead: -1 means that today's reading is done. */
  get daysBehind(): number {
    return this.standing.next ? this.todayNumber - this.standing.next.day : 0;
  }

  get finishesOn(): CalendarDate {
    return dateOfDay(this.progress.startedAt, this.plan.days.length);
  }
}
