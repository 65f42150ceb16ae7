import {
  bundledPlans,
  cleanText,
  compareNames,
  findBundledPlan,
  planOfCustom,
  timestampOf,
  type CustomPlan,
  type Plan,
} from '@notebook/model';
import { reaction, runInAction } from 'mobx';
import type { Ports } from '../../ports';
import type { Replica } from '../../replica';

export type PlanOutline = Omit<CustomPlan, 'id' | 'updatedAt'>;

/** The plans that there are to read: the bundled ones and the reader's own. */
export class PlanLibrary {
  private readonly balanced = new WeakMap<CustomPlan, Plan>();

  constructor(
    private readonly replica: Replica,
    private readonly ports: Pick<Ports, 'clock' | 'newId'>,
  ) {}

  get own(): Plan[] {
    return this.replica
      .all('customPlans')
      .map((custom) => this.planOf(custom))
      .sort((a, b) => compareNames(a.title.en, b.title.en));
  }

  get all(): Plan[] {
    return [...bundledPlans, ...this.own];
  }

  findOwn(id: string): CustomPlan | undefined {
    return this.replica.get('customPlans', id);
  }

  find(id: string): Plan | undefined {
    const custom = this.findOwn(id);
    return findBundledPlan(id) ?? (custom && this.planOf(custom));
  }

  create(outline: PlanOutline): Plan {
    const custom = {
      ...outline,
      id: this.ports.newId(),
      title: cleanText(outline.title.trim()),
      updatedAt: timestampOf(this.ports.clock.now()),
    };
    this.replica.save('customPlans', custom);
    return this.find(custom.id)!;
  }

  /** Removes one of the reader's own plans, with its progress. Returns the way to undo. */
  remove(id: string): () => void {
    const { replica } = this;
    const custom = replica.get('customPlans', id);
    const progress = replica.all('planProgress').filter(({ planId }) => planId === id);
    if (!custom) return () => {};
    runInAction(() => {
      progress.forEach((doc) => replica.remove('planProgress', doc.id));
      replica.remove('customPlans', id);
    });
    return () =>
      runInAction(() => {
        replica.save('customPlans', custom);
        progress.forEach((doc) => replica.save('planProgress', doc));
      });
  }

  /**
   * A tick beats a deletion made elsewhere, and the progress that so returns is nothing without its
   * plan. Returns the way to stop.
   */
  keepPlansWithProgress(): () => void {
    const { replica } = this;
    return reaction(
      () => [...replica.all('customPlans')],
      (_, before) => {
        const isRead = ({ id }: CustomPlan) =>
          replica.all('planProgress').some(({ planId }) => planId === id);
        for (const plan of before)
          if (!this.findOwn(plan.id) && isRead(plan)) replica.save('customPlans', plan);
      },
    );
  }

  private planOf(custom: CustomPlan): Plan {
    if (!this.balanced.has(custom)) this.balanced.set(custom, planOfCustom(custom));
    return this.balanced.get(custom)!;
  }
}
