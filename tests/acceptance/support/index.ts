export { expect } from '@playwright/test';
export * from './expectAccessible';
export * from './RunningServer';
export * from './signIn';
export * from './test';
