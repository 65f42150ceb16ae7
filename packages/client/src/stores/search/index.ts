export * from './createSearchStores';
