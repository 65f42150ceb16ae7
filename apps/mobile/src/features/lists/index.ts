export * from './ListScreen';
export * from './ListsLayout';
