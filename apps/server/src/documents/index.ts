export { documentsIn, readDocuments } from './documentQueries';
export type { NoteSharing, WrittenDocument } from './NoteSharing';
export * from './touchNotes';
