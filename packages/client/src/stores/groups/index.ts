export * from './CommunityStore';
export * from './createGroupStores';
export type { GroupStore } from './group/GroupStore';
export type { Thread } from './group/Thread';
export type { ShareState } from './SharingStore';
