export * from './newPlan/NewPlanScreen';
export * from './PlanBrowserScreen';
export * from './PlanScreen';
export * from './ReadingLayout';
