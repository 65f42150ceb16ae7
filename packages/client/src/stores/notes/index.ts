export * from './createNoteStores';
export { daysInTrash } from './daysLeftInTrash';
export * from './history/NoteHistory';
export * from './NoteDraft';
export * from './NoteStore';
export * from './Trash';
export * from './references/InsertedReferences';
