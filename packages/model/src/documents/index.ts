export * from './collections';
export * from './mergeDocuments';
export * from './personalDocument';
