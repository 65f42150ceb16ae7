export * from './Api';
export * from './ApiError';
export * from './paging';
export * from './storageProblem';
export * from './errorSchema';
export * from './someContainer';
