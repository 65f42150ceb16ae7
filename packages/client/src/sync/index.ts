export { obstacleIn, type SyncObstacle } from './Connection';
export type { UnsentDocument } from './Outbox';
export type { RefusedShare, ShareCommand } from './ShareQueue';
export * from './SyncEngine';
