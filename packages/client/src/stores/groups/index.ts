export * from './CommunityStore';
export * from './createGroupStores';
export type { GroupStore } from './GroupStore';
export * from './PendingInvite';
export type { Thread } from './Thread';
export type { ShareState } from './NoteSharing';
