export * from './createSearchStores';
export * from './highlight';
export * from './list/notePreview';
export * from './NoteFinder';
export { noFilters, type NoteFilters } from './noteMatcher';
export { noteSorts, type NoteSection, type NoteSort } from './noteOrder';
export type { ListedItem, OnPassage, Tally } from './PassageStore';
export { parseQuery, type Query } from './query';
export { Searchable } from './Searchable';
