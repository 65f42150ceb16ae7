export * from '../lists';
export * from '../themes';
export * from './AlertStore';
export * from './createReadingStores';
export * from './PlanForm';
export * from './PlanLibrary';
export { PlanReading, type GroupSchedule } from '@notebook/model';
export * from './ReadingPrompt';
export * from './ReadingStore';
