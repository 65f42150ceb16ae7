export * from './networkOf';
export * from './RateLimits';
export * from './Tally';
export * from './Turns';
