import type { Localized } from '../text';
import table from './bundledPlans.json';
import listedPlans from './listedPlans.json';
import { daysOfKeys, divideIntoDays, type Plan, type PlanBooks } from './plan';

export interface BundledPlan extends Plan {
  description: Localized;
  credit?: Localized;
}

// The days are stored, not worked out, so that a plan never changes under its id.
interface StoredPlan extends Omit<BundledPlan, 'days'>, PlanBooks {
  chaptersPerDay: number[];
}

const inBookOrder = (table as StoredPlan[]).map((stored) => ({
  id: stored.id,
  title: stored.title,
  description: stored.description,
  days: divideIntoDays(stored, stored.chaptersPerDay),
}));

export const bundledPlans: readonly BundledPlan[] = [
  ...inBookOrder,
  ...listedPlans.map((listed) => ({ ...listed, days: daysOfKeys(listed.days) })),
];

export function findBundledPlan(id: string): BundledPlan | undefined {
  return bundledPlans.find((plan) => plan.id === id);
}
