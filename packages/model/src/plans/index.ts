export * from './customPlan';
export * from './planProgress';
