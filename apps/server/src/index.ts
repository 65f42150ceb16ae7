export * from './createServer';
export { readSettings, type Settings } from './settings';
