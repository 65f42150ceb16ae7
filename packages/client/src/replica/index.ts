export type { Damage } from './loading/damage';
export { shelfLimits } from './history/VersionShelf';
export { KeyedAtoms } from './KeyedAtoms';
export type { ChangeListener } from './RecordStore';
export * from './Replica';
export type { Notice } from './ReplicaRecord';
export { NewerFormatError } from './storage/storedFormat';
