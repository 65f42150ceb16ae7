export * from './AsideView';
export * from './NoteChooser';
export * from './useNoteChoices';
