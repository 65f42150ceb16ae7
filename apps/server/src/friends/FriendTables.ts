export type FriendTables = object;
