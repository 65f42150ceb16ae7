export { documentsIn, readDocuments } from './documentQueries';
export type { SharingHooks, WrittenDocument } from './SharingHooks';
export { headParameter } from './routes/requestSchemas';
export { withServerFields } from './ServerFields';
export * from './writing/touchNotes';
export type { PhotoHooks } from './DocumentHooks';
export type { DocumentRow } from './DocumentTables';
export * from './quota/quota';
