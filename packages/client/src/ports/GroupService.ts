export type GroupService = object;
