export * from './createTestPorts';
export * from './MemoryStorage';
