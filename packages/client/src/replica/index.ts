export type { StoredTest } from './loading/Backlog';
export type { Damage } from './loading/damage';
export { shelfLimits } from './history/VersionShelf';
export type { ChangeListener } from './RecordStore';
export * from './Replica';
export type { Notice } from './ReplicaRecord';
export { NewerFormatError } from './storage/storedFormat';
