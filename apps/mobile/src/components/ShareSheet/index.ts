export * from './ShareSheet';
export * from './ShareToggle';
