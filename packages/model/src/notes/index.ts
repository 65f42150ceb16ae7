export * from './label';
export * from './note';
export * from './noteVersion';
