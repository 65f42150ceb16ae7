import type { Localized } from '../text';
import table from './bundledPlans.json';
import { divideIntoDays, type Plan, type PlanBooks } from './plan';

export interface BundledPlan extends Plan {
  description: Localized;
}

// The days are stored, not worked out, so that a plan never changes under its id.
interface StoredPlan extends Omit<BundledPlan, 'days'>, PlanBooks {
  chaptersPerDay: number[];
}

export const bundledPlans: readonly BundledPlan[] = (table as StoredPlan[]).map((stored) => ({
  id: stored.id,
  title: stored.title,
  description: stored.description,
  days: divideIntoDays(stored, stored.chaptersPerDay),
}));

export function findBundledPlan(id: string): BundledPlan | undefined {
  return bundledPlans.find((plan) => plan.id === id);
}
