export * from './compareTexts';
export * from './describeVersions';
