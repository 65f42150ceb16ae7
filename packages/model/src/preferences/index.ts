export * from './notifications';
export * from './preferences';
