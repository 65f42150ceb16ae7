export * from './collections';
export * from './personalDocument';
