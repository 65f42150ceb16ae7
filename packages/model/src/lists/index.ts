export * from './list';
export * from './listItems';
