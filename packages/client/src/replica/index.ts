export * from './inSlices';
export type { ChangeListener } from './RecordStore';
export * from './Replica';
export type { Notice } from './ReplicaRecord';
export { NewerFormatError } from './storedFormat';
