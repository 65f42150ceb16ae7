export { HistoryScreen } from './HistoryScreen';
export { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
export { UndoDeletion } from './UndoDeletion';
