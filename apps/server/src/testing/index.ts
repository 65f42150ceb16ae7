export * from './describeServer';
export * from './postgresCluster';
export * from './startTestServer';
export * from './TestCaller';
export * from './testDatabases';
export * from './ops';
export * from './testBuckets';
export * from './photos';
