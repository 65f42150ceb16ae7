export type * from './FileStore';
export * from './FolderStore';
export * from './openFileStore';
