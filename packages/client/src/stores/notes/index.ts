export * from './createNoteStores';
