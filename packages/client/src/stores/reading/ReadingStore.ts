import {
  chapterKeysOf,
  newProgress,
  startPuttingDayOn,
  timestampOf,
  withChaptersMarked,
  type CalendarDate,
  type ChapterKey,
  type Plan,
  type PlanProgress,
} from '@notebook/model';
import { computed, makeObservable } from 'mobx';
import type { Ports } from '../../ports';
import type { Replica } from '../../replica';
import type { PlanLibrary, PlanOutline } from './PlanLibrary';
import { PlanReading } from './PlanReading';
import { Today } from './Today';

type Undo = () => void;

/** Progress through plans. An undo takes back only its own change, sparing later ticks. */
export class ReadingStore {
  readonly today: Today;

  constructor(
    readonly library: PlanLibrary,
    private readonly replica: Replica,
    private readonly ports: Pick<Ports, 'clock' | 'lifecycle'>,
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
      b.updatedAt.localeCompare(a.updatedAt),
    );
    const byPlan = new Map<string, PlanReading>();
    for (const progress of newestFirst) {
      const plan = this.library.find(progress.planId);
      if (!plan || byPlan.has(plan.id)) continue;
      byPlan.set(plan.id, new PlanReading(plan, progress, this.today));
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

  /** Moves the dates so that the first unread day is today. */
  pickUpFromToday(planId: string): Undo {
    const reading = this.find(planId);
    return reading ? this.change(planId, { startedAt: this.startCatchingUp(reading) }) : () => {};
  }

  startAgain(planId: string, startedAt: CalendarDate = this.today.date): Undo {
    if (!this.find(planId)) this.start(planId);
    const undoTicks = this.mark(planId, this.find(planId)?.progress.readKeys ?? [], false);
    const undoDates = this.change(planId, { status: 'active', startedAt });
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

  private startCatchingUp({ standing, daysBehind, progress }: PlanReading): CalendarDate {
    if (!standing.next || daysBehind <= 0) return progress.startedAt;
    return startPuttingDayOn(standing.next.day, this.today.date);
  }

  private change(planId: string, changes: Partial<PlanProgress>): Undo {
    const before = this.find(planId)?.progress;
    if (!before) return () => {};
    this.replica.save('planProgress', { ...before, ...changes });
    const fields = Object.keys(changes) as (keyof PlanProgress)[];
    return () => void this.change(planId, Object.fromEntries(fields.map((f) => [f, before[f]])));
  }
}
