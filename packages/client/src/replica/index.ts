export type { StoredTest } from './Backlog';
export type { Damage } from './damage';
export { shelfLimits } from './history/VersionShelf';
export type { ChangeListener } from './RecordStore';
export * from './Replica';
export type { Notice } from './ReplicaRecord';
export { NewerFormatError } from './storedFormat';
