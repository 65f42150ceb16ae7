export * from './app';
export * from './thumb';
export { system } from './system';
