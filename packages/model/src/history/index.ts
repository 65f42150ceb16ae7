export * from './compareTexts';
export * from './describeVersions';
export * from './restyledLines';
