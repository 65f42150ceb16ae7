export * from './bibleApp';
export * from './bibleApps';
export * from './bibleLink';
export * from './customLink';
