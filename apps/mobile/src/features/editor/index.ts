export * from './NoteScreen';
export * from './photos/AwaitedPhoto';
