import {
  addDays,
  calendarDateOf,
  chapterKeyOf,
  chapterKeysOf,
  compareTimes,
  newProgress,
  planLimits,
  PlanReading,
  referenceSpan,
  startPuttingDayOn,
  timestampOf,
  withChaptersMarked,
  type CalendarDate,
  type ChapterKey,
  type GroupSchedule,
  type Plan,
  type PlanProgress,
  type Reference,
} from '@notebook/model';
import { computed, makeObservable } from 'mobx';
import type { Ports } from '../../ports';
import type { Replica } from '../../replica';
import type { PlanLibrary, PlanOutline } from './PlanLibrary';
import { Today } from './Today';

type Undo = () => void;

/** Progress through plans. An undo takes back only its own change, sparing later ticks. */
export class ReadingStore {
  readonly today: Today;

  constructor(
    readonly library: PlanLibrary,
    private readonly replica: Replica,
    private readonly ports: Pick<Ports, 'clock' | 'lifecycle'>,
    private readonly groupOf: (planId: string) => GroupSchedule | undefined,
  ) {
    this.today = new Today(ports);
    makeObservable(this, { all: computed, active: computed });
  }

  get plans(): Plan[] {
    return this.library.all;
  }

  /** Every plan that was ever started, the one touched last first. */
  get all(): PlanReading[] {
    const newestFirst = [...this.replica.all('planProgress')].sort((a, b) =>
      compareTimes(b.updatedAt, a.updatedAt),
    );
    const byPlan = new Map<string, PlanReading>();
    for (const progress of newestFirst) {
      const plan = this.library.find(progress.planId);
      if (!plan || byPlan.has(plan.id)) continue;
      byPlan.set(plan.id, new PlanReading(plan, progress, this.today, this.groupOf(plan.id)));
    }
    return [...byPlan.values()];
  }

  get active(): PlanReading[] {
    return this.all.filter((reading) => reading.status === 'active');
  }

  find(planId: string): PlanReading | undefined {
    return this.all.find((reading) => reading.plan.id === planId);
  }

  /** Makes a plan of the reader's own, and starts it today. */
  createPlan(outline: PlanOutline): Plan {
    const plan = this.library.create(outline);
    this.start(plan.id);
    return plan;
  }

  /** Starts or resumes, keeping every tick. With no date, no one resumes already behind. */
  start(planId: string, startedAt?: CalendarDate): void {
    const reading = this.find(planId);
    if (!reading) {
      const now = timestampOf(this.ports.clock.now());
      this.replica.save('planProgress', newProgress(planId, startedAt ?? this.today.date, now));
      return;
    }
    this.change(planId, {
      status: reading.status === 'done' ? 'done' : 'active',
      startedAt: startedAt ?? this.startCatchingUp(reading),
    });
  }

  stop(planId: string): Undo {
    if (this.find(planId)?.status !== 'active') return () => {};
    return this.change(planId, { status: 'stopped' });
  }

  setStartDate(planId: string, startedAt: CalendarDate): Undo {
    return this.change(planId, { startedAt });
  }

  /** Moves the dates so that the first unread day is today. */
  pickUpFromToday(planId: string): Undo {
    const reading = this.find(planId);
    return reading ? this.change(planId, { startedAt: this.startCatchingUp(reading) }) : () => {};
  }

  startAgain(planId: string, startedAt: CalendarDate = this.today.date): Undo {
    if (!this.find(planId)) this.start(planId);
    const reading = this.find(planId);
    if (!reading) return () => {};
    const { readKeys, finishedOn = [], updatedAt } = reading.progress;
    const finished = calendarDateOf(Date.parse(updatedAt));
    const undoTicks = this.mark(planId, readKeys, false);
    const undoDates = this.change(planId, {
      status: 'active',
      startedAt: reading.group?.startDate ?? startedAt,
      ...(reading.status === 'done' && {
        finishedOn: [...finishedOn, finished].slice(-planLimits.runs),
      }),
    });
    return () => {
      undoDates();
      undoTicks();
    };
  }

  mark(planId: string, keys: readonly ChapterKey[], read: boolean): Undo {
    const reading = this.find(planId);
    const changed = keys.filter((key) => reading?.isRead(key) !== read);
    if (!reading || changed.length === 0) return () => {};
    this.replica.save(
      'planProgress',
      withChaptersMarked(reading.progress, reading.plan, changed, read),
    );
    if (reading.plan.repeats && !reading.group && this.find(planId)?.status === 'done') {
      this.startAgain(planId, addDays(this.today.date, 1));
      return () => void this.change(planId, { finishedOn: undefined, ...reading.progress });
    }
    return () => {
      this.mark(planId, changed, !read);
      const { lastKey } = reading.progress;
      if (lastKey && this.find(planId)?.isRead(lastKey)) this.change(planId, { lastKey });
    };
  }

  /** For someone who has been reading on paper: everything as far as `key`, and `key` itself. */
  markUpTo(planId: string, key: ChapterKey): Undo {
    const plan = this.library.find(planId);
    const keys = plan ? chapterKeysOf(plan) : [];
    return this.mark(planId, keys.slice(0, keys.indexOf(key) + 1), true);
  }

  /** Where the plan comes to the end of a passage: of two readings of it, the first that is unread. */
  keyReaching(planId: string, passage: Reference): ChapterKey | undefined {
    const reading = this.find(planId);
    const { bookCode, chapter, chapterEnd = chapter } = passage;
    const { to } = referenceSpan(passage);
    const parts = (reading?.plan.days ?? [])
      .flatMap((day) => day.chapters)
      .filter((part) => part.bookCode === bookCode && part.chapter === chapterEnd)
      .filter((part) => referenceSpan(part).from <= to);
    const { turn } = parts.find((part) => !reading?.isRead(chapterKeyOf(part))) ?? {};
    const last = parts.filter((part) => part.turn === turn).at(-1);
    return last && chapterKeyOf(last);
  }

  private startCatchingUp({
    plan,
    standing,
    daysBehind,
    startedAt,
    group,
  }: PlanReading): CalendarDate {
    if (group || !standing.next || daysBehind <= 0) return startedAt;
    return startPuttingDayOn(standing.next.day, this.today.date, plan);
  }

  private change(planId: string, changes: Partial<PlanProgress>): Undo {
    const before = this.find(planId)?.progress;
    if (!before) return () => {};
    const after = { ...before, ...changes };
    if (!after.finishedOn) delete after.finishedOn;
    this.replica.save('planProgress', after);
    const fields = Object.keys(changes) as (keyof PlanProgress)[];
    return () => void this.change(planId, Object.fromEntries(fields.map((f) => [f, before[f]])));
  }
}
