export * from './createTransferStores';
