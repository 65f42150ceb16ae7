export type { AsideStep } from '../links/Aside';
export { NoteChoices } from '../links/NoteChoices';
export * from './createSearchStores';
export * from './matching/highlight';
export * from './list/notePreview';
export { matchesQuery } from './matching/matchesQuery';
export type { Landed } from './Landing';
export * from './NoteFinder';
export { noFilters, type NoteFilters } from './matching/noteMatcher';
export { noteSorts, type NoteSection, type NoteSort } from './noteOrder';
export type { ListedItem, OnPassage, Tally } from './PassageStore';
export {
  foldForSearch,
  parseQuery,
  passageQuery,
  soughtPassages,
  type Query,
} from './matching/query';
export { Searchable } from './matching/Searchable';
