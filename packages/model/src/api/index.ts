export * from './allPages';
export * from './changes';
export * from './revisions';
