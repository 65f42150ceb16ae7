export { markConflicts } from './conflicts/mergeConflicts';
export { conflictKey, type NoteConflict } from './conflicts/noteConflict';
export * from './conflicts/openConflicts';
export * from './conflicts/settleConflict';
export * from './fitNoteText';
export * from './label';
export * from './note';
export * from './noteMergeRules';
export * from './noteVersion';
