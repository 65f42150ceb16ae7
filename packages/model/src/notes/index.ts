export * from './fitNoteText';
export * from './label';
export * from './note';
export * from './noteMergeRules';
export * from './noteVersion';
