export type GroupTables = object;
