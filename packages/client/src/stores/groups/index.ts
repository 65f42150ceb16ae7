export * from './createGroupStores';
