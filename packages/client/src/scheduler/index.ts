export * from './Scheduler';
export * from './Task';
