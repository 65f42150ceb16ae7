export * from './changes';
export * from './revisions';
