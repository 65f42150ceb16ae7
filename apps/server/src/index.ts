export * from './assembly/createServer';
export { readSettings, type Settings } from './foundations/settings';
