export * from './Api';
export * from './errors/ApiError';
export * from './paging';
export * from './errors/errorSchema';
export * from './BackgroundTasks';
