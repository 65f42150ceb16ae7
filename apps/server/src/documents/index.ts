export { documentsIn, readDocuments } from './documentQueries';
export type { NoteSharing, WrittenDocument } from './NoteSharing';
export { headParameter } from './requestSchemas';
export { withServerFields } from './ServerFields';
export * from './touchNotes';
