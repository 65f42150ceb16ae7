export * from './Api';
export * from './ApiError';
export * from './paging';
export * from './errorSchema';
