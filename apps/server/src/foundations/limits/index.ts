export * from './networkOf';
export * from './RateLimits';
