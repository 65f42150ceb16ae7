export * from './NoteScreen';
