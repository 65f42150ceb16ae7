export { documentsIn, readDocuments } from './documentQueries';
export type { NoteSharing, WrittenDocument } from './NoteSharing';
export { headParameter } from './requestSchemas';
export * from './touchNotes';
