export * from './NewPlanScreen';
export * from './PlanBrowserScreen';
export * from './PlanScreen';
export * from './ReadingCompanion';
export * from './ReadingLayout';
