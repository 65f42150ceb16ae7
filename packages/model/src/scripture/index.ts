export * from './canon';
export * from './noteReferences';
export * from './readPassage';
export * from './reference';
export * from './referenceLabel';
export * from './referenceSpan';
export * from './scanner/findReferences';
export * from './suggestBooks';
