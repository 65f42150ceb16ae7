export { SyncAlert } from './SyncAlert';
export { SyncMark } from './SyncMark';
