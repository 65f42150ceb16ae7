export type SafetyTables = object;
