export * from '../lists';
export * from '../themes';
export * from './AlertStore';
export * from './createReadingStores';
export * from './PlanLibrary';
export * from './PlanReading';
export * from './ReadingPrompt';
export * from './ReadingStore';
