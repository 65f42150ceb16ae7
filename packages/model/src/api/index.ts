export * from './allPages';
export * from './changes';
export * from './live';
export * from './revisions';
