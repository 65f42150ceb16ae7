export { storageState } from './syncState';
export { SyncAlert } from './SyncAlert';
export { SyncMark } from './SyncMark';
