export * from './lectionary';
export * from './withoutTables';
