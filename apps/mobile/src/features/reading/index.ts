export * from './newPlan/NewPlanScreen';
export * from './PlanBrowserScreen';
export * from './PlanScreen';
export * from './ReadingCompanion';
export * from './ReadingLayout';
