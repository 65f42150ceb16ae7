export * from './createNoteStores';
export * from './NoteDraft';
export * from './NoteHistory';
export * from './NoteStore';
export * from './Trash';
