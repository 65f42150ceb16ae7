export * from './canon';
export * from './reference';
export * from './referenceLabel';
