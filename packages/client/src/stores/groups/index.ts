export * from './CommunityStore';
export * from './createGroupStores';
export type { GroupStore } from './GroupStore';
export type { Thread } from './Thread';
export type { ShareState } from './SharingStore';
