export * from './createReadingStores';
