export { HistoryScreen } from './HistoryScreen';
export { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
