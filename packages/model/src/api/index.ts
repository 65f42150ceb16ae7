export * from './allPages';
export * from './appLinkPaths';
export * from './changes';
export * from './live';
export * from './revisions';
